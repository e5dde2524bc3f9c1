import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';

/** A white surface, with an optional title and something beside that title. */
export function Card({ title, aside, style, children, ...props }) {
  return (
    <View style={[styles.card, style]} {...props}>
      {title && (
        <View style={styles.top}>
          <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </AppText>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.lg,
    gap: space.md,
    ...shadow,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { flexShrink: 1 },
});
