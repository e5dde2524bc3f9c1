import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useTimeLeftMs } from '../../../hooks/usePolled.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { bandHeight } from './sizes.js';
import { describeCue } from './verdicts.js';

/** The one thing to tell the lifter now. With nothing to correct, it says how far there is to go. */
export function CueBand() {
  const locale = useLocale();
  const workout = useWorkout();
  const { cue, plan, abortsAtMs } = workout;

  if (abortsAtMs !== null) return <PausedSet abortsAtMs={abortsAtMs} />;
  if (cue && !cue.isPraise) return <Band {...describeCue(cue, plan.tempo, locale)} />;
  return <Band {...describeProgress(workout, locale)} />;
}

function describeProgress({ sets, state, plan, hasLoadReading }, { t }) {
  const { reps, targetReps, enteredKg } = sets.at(-1);
  const count = targetReps - reps.length;

  function title() {
    if (reps.length === 0) return t('execution.begin');
    if (count < 0) return t('execution.extraReps', { count: -count });
    if (count === 0) return t('execution.targetReached');
    return state === 'active' ? t('execution.toGo', { count }) : t('execution.setFinished');
  }

  function detail() {
    if (!hasLoadReading) return enteredKg ? t('execution.noLoadButEntered') : t('execution.noLoad');
    if (plan.tempo) return t('execution.tempoPhases', plan.tempo);
    return reps.length === 0 ? t('execution.machineCounts') : null;
  }

  const look = count > 0 ? { tone: 'info', icon: 'flag' } : { tone: 'success', icon: 'trophy' };
  const noReading = { tone: 'warning', icon: 'barbell' };
  return { ...(hasLoadReading ? look : noReading), title: title(), detail: detail() };
}

function PausedSet({ abortsAtMs }) {
  const { t } = useLocale();
  const seconds = Math.round(useTimeLeftMs(abortsAtMs) / 1000);
  return (
    <Band
      tone="error"
      icon="bluetooth"
      title={t('execution.reconnecting')}
      detail={t('execution.setPaused', { seconds })}
    />
  );
}

const Band = memo(function Band({ tone, icon, title, detail }) {
  const layout = useLayout();
  const { text, ground } = tones[tone];
  return (
    <View
      role="status"
      testID="cue"
      style={[styles.band, bandHeight(layout), { backgroundColor: ground }]}
    >
      <Icon name={icon} color={text} size={40} />
      <View style={styles.words}>
        <AppText variant={layout.isCompact ? 'title' : 'figure'} color={text}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="strong" color={text}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
