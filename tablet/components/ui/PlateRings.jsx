import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme.js';

const RINGS = [
  { diameter: 540, borderWidth: 270, opacity: 0.16 },
  { diameter: 780, borderWidth: 72, opacity: 0.16 },
];

/** The hub and rim of a weight plate, centred on the parent. */
export const PlateRings = () =>
  RINGS.map(({ diameter, ...ring }) => (
    <View
      key={diameter}
      style={[styles.ring, ring, { width: diameter, height: diameter, borderRadius: diameter / 2 }]}
    />
  ));

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderColor: colors.onDarkLine, pointerEvents: 'none' },
});
