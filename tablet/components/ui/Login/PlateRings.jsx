import { StyleSheet, View } from 'react-native';
import { colors } from '../../../constants/theme.js';

const RINGS = [
  { diameter: 520, borderWidth: 2, opacity: 0.6 },
  { diameter: 700, borderWidth: 56, opacity: 0.18 },
  { diameter: 860, borderWidth: 2, opacity: 0.4 },
];

/** The rim and grooves of a weight plate, centred on the parent. */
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
