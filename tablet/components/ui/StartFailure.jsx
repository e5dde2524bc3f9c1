import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme.js';
import { Button } from './Button.jsx';
import { Notice } from './Notice.jsx';

export function StartFailure({ t, error, onRetry }) {
  return (
    <View style={styles.page}>
      <Notice tone="error" title={t('common.storageUnreadable')} detail={error.message} />
      <Button label={t('common.tryAgain')} onPress={onRetry} />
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
