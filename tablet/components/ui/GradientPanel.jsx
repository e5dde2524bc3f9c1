import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors, gradients, radius, shadow, space } from '../../constants/theme.js';

const FROM = { x: 0, y: 0 };
const TO = { x: 0.7, y: 0.9 };

/** The dark ground behind the figure that matters most on a screen. */
export function GradientPanel({ style, ...props }) {
  return (
    <LinearGradient
      colors={gradients.workout}
      start={FROM}
      end={TO}
      style={[styles.panel, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.night, borderRadius: radius.card, padding: space.lg, ...shadow },
});
