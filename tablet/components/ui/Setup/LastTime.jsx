import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { describeSet, describeWhen } from './wording.js';

const KIND_ICONS = { warmup: 'flame', drop: 'arrow-down' };

/** When the last session was, and its first `most` sets. */
export function LastSets({ session, most, style }) {
  const locale = useLocale();
  const { t } = locale;
  // An older server gives only the totals.
  const sets = session.sets ?? [{ reps: session.totalReps }];
  return (
    <View role="group" aria-label={t('setup.lastTime.title')} style={[styles.last, style]}>
      <AppText variant="caption" color={colors.muted}>
        {describeWhen(locale, session)}
      </AppText>
      <View style={styles.sets}>
        {sets.slice(0, most).map((set, at) => (
          <View key={at} style={styles.set}>
            {set.kind in KIND_ICONS && (
              <Icon name={KIND_ICONS[set.kind]} size={16} color={colors.blueDeep} />
            )}
            <AppText variant="label" color={colors.blueDeep}>
              {describeSet(locale, set)}
            </AppText>
          </View>
        ))}
        {sets.length > most && (
          <AppText variant="label" color={colors.muted}>
            {t('setup.lastTime.more', { sets: sets.length - most })}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function LastTime({ session, onRepeat }) {
  const { t } = useLocale();
  const { isCompact, isPortrait } = useLayout();
  return (
    <Card style={[styles.card, isCompact && !isPortrait && styles.low]}>
      <LastSets session={session} most={isCompact ? 4 : 6} style={styles.fill} />
      <Button kind="secondary" icon="repeat" label={t('setup.sameAgain')} onPress={onRepeat} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.md - space.xs,
  },
  low: { paddingVertical: space.sm },
  fill: { flex: 1 },
  last: { gap: space.xs },
  sets: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  set: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.blueTint,
    borderRadius: radius.small,
  },
});
