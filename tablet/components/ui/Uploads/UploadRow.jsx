import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';

function reasonFor({ refusal, isStored }, outage, { t, describeError }) {
  if (refusal?.code === 'tablet_revoked') return t('uploads.reason.revoked');
  if (refusal?.field) return t('uploads.reason.badField', { field: refusal.field });
  if (refusal) return t('uploads.reason.refused', { reason: describeError(refusal) });
  if (!isStored) return t('uploads.reason.unstored');
  return outage ? describeError(outage) : t('uploads.reason.waiting');
}

/** One workout in the queue. It names nobody: the PIN gives no right to people's history. */
export function UploadRow({ entry, outage }) {
  const locale = useLocale();
  const { t, format } = locale;
  const { startedAt, totalReps, anonymous } = entry.session;
  const isProblem = Boolean(entry.refusal) || !entry.isStored;
  const color = isProblem ? colors.coralDeep : colors.muted;
  const facts = [
    format.dateAndTime(startedAt),
    t('uploads.reps', { count: totalReps }),
    anonymous ? t('uploads.anonymous') : t('uploads.loggedIn'),
  ];
  return (
    <View role="listitem" style={styles.row}>
      <Icon name={isProblem ? 'alert-circle' : 'time-outline'} size={28} color={color} />
      <View style={styles.words}>
        <AppText variant="strong">{facts.join(' · ')}</AppText>
        <AppText variant="caption" color={color}>
          {reasonFor(entry, outage, locale)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
