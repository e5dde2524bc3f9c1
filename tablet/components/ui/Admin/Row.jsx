import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';

/** One thing that the admin looks after, with its buttons as children. */
export function Row({ title, detail, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color={colors.muted}>
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
