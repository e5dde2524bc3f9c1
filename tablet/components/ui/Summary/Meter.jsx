import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';

/** The share of reps, of those that could be judged, that got one thing right. */
export function Meter({ label, count, outOf, needsWork }) {
  const share = `${Math.round((100 * count) / outOf)}%`;
  const fill = {
    width: share,
    backgroundColor: needsWork ? colors.amber : colors.green,
  };
  return (
    <View role="group" aria-label={label} style={styles.meter}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, fill]} />
      </View>
      <AppText variant="label" align="right" style={styles.count}>
        {share}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { width: 130 },
  track: { flex: 1, backgroundColor: colors.line, borderRadius: radius.pill },
  fill: { height: 12, borderRadius: radius.pill },
  count: { minWidth: 52 },
});
