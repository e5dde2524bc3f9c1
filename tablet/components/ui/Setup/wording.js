// Each takes the `{ t, format }` of useLocale first.
import { differenceInCalendarDays } from 'date-fns';

/** "8 × 42.5 kg", or "8 reps" where there is no load to name. */
export const describeSet = ({ t, format }, { reps, loadKg }) =>
  loadKg > 0
    ? t('setup.repsAtLoad', { reps, load: format.load(loadKg) })
    : t('setup.repCount', { count: reps });

/** A work set is the ordinary kind, and goes unnamed. */
export const describeKind = ({ t }, kind = 'work') =>
  kind === 'work' ? null : t(`common.setKind.${kind}`);

export const describeTempo = ({ t }, tempo) =>
  tempo.holdS > 0 ? t('setup.tempo.withHold', tempo) : t('setup.tempo.withoutHold', tempo);

export function describeWhen({ t }, { startedAt }) {
  const days = differenceInCalendarDays(new Date(), startedAt);
  if (days > 1) return t('setup.lastTime.daysAgo', { days });
  // A tablet whose clock runs behind must not put the last workout in the future.
  return days === 1 ? t('setup.lastTime.yesterday') : t('setup.lastTime.today');
}
