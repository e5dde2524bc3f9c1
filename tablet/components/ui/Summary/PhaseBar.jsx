import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';

/** How the time divided between lifting and lowering. */
export function PhaseBar({ concentricPercent, eccentricPercent }) {
  const { t } = useLocale();
  return (
    <View style={styles.phases}>
      <View style={styles.labels}>
        <AppText variant="label">{t('summary.lifting', { percent: concentricPercent })}</AppText>
        <AppText variant="label">{t('summary.lowering', { percent: eccentricPercent })}</AppText>
      </View>
      <View style={styles.bar}>
        <View style={[styles.part, { flex: concentricPercent, backgroundColor: colors.blue }]} />
        <View style={[styles.part, { flex: eccentricPercent, backgroundColor: colors.night }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  phases: { gap: space.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  bar: { flexDirection: 'row', gap: space.xs },
  part: { height: 12, borderRadius: radius.pill },
});
