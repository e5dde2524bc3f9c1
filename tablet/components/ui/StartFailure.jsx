import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme.js';
import { Button } from './Button.jsx';
import { Notice } from './Notice.jsx';

export function StartFailure({ error, onRetry }) {
  return (
    <View style={styles.page}>
      <Notice tone="error" title="The tablet could not read its storage" detail={error.message} />
      <Button label="Try again" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xxl,
    backgroundColor: colors.page,
  },
});
