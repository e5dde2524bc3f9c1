import { Pressable, StyleSheet } from 'react-native';
import { colors, radius, space, target } from '../../constants/theme.js';

/** One option of a radio group. */
export function Choice({ isChosen, style, ...props }) {
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      style={({ pressed }) => [
        styles.choice,
        isChosen && styles.chosen,
        pressed && styles.pressed,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: target.regular,
    paddingHorizontal: space.md,
    backgroundColor: colors.field,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.line,
  },
  chosen: { backgroundColor: colors.blueTint, borderColor: colors.blue },
  pressed: { opacity: 0.7 },
});
