import { StyleSheet, Text } from 'react-native';
import { colors, type } from '../../constants/theme.js';

// The type is already sized for reading from a distance; more would push figures off the screen.
const MOST_FONT_SCALE = 1.3;

// A style from a sheet is worked out once, and any other at every drawing.
const sheetOf = (property, values) =>
  StyleSheet.create(Object.fromEntries(values.map((value) => [value, { [property]: value }])));
const faces = StyleSheet.create(type);
const inks = sheetOf('color', Object.values(colors));
const alignments = sheetOf('textAlign', ['left', 'center', 'right']);

/** All text. `variant` names a style in the theme's `type`. */
export function AppText({ variant = 'body', color = colors.ink, align, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MOST_FONT_SCALE}
      style={[faces[variant], inks[color] ?? { color }, alignments[align], style]}
      {...props}
    />
  );
}
