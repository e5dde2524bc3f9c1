import { Text } from 'react-native';
import { colors, type } from '../../constants/theme.js';

// The type is already sized for reading from a distance; more would push figures off the screen.
const MOST_FONT_SCALE = 1.3;

/** All text. `variant` names a style in the theme's `type`, and `color` one of its `colors`. */
export function AppText({ variant = 'body', color = colors.ink, align, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MOST_FONT_SCALE}
      style={[type[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
