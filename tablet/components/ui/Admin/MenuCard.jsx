import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';

/** Tighter than other cards, so that the whole menu fits a small tablet. */
export const MenuCard = (props) => <Card style={styles.card} {...props} />;

/** One thing that the admin looks after, with its buttons as children. */
export function Row({ title, detail, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.muted} numberOfLines={2}>
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
