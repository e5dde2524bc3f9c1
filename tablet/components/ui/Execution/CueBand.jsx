import { useLocale } from '../../../hooks/useLocale.js';
import { useTimeLeftMs } from '../../../hooks/usePolled.js';
import { Band } from './Band.jsx';
import { describeCue } from './verdicts.js';

/** The one thing to tell the lifter now. With nothing to correct, it says how far there is to go. */
export function CueBand({ workout }) {
  const locale = useLocale();
  const { cue, plan, isSensorLost, abortsAtMs } = workout;

  if (abortsAtMs !== null) return <PausedSet abortsAtMs={abortsAtMs} />;
  if (isSensorLost) return <Reconnecting detail={locale.t('execution.setsSafe')} />;
  const needsWork = cue && !cue.isPraise;
  const words = needsWork
    ? describeCue(cue, plan.tempo, locale)
    : describeProgress(workout, locale);
  return <Band testID="cue" {...words} />;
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
    if (plan.tempo && state === 'active') return t('execution.tempoPhases', plan.tempo);
    return reps.length === 0 ? t('execution.machineCounts') : null;
  }

  const look = count > 0 ? { tone: 'info', icon: 'flag' } : { tone: 'success', icon: 'trophy' };
  const noReading = { tone: 'warning', icon: 'barbell' };
  return { ...(hasLoadReading ? look : noReading), title: title(), detail: detail() };
}

function PausedSet({ abortsAtMs }) {
  const { t } = useLocale();
  const seconds = Math.round(useTimeLeftMs(abortsAtMs) / 1000);
  return <Reconnecting detail={t('execution.setPaused', { seconds })} />;
}

function Reconnecting({ detail }) {
  const title = useLocale().t('execution.reconnecting');
  return <Band testID="cue" tone="error" icon="bluetooth" title={title} detail={detail} />;
}
