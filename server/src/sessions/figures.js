import { feedbackFor } from '@gym-station/core/motion';
import { sum } from '@gym-station/core/numbers';

// A rep may come with the six basic fields only. The rest follows from them.
const speedMpsOf = ({ meanSpeedMps, rangeCm, concentricMs }) =>
  meanSpeedMps ?? (concentricMs >= 1 ? rangeCm / 100 / (concentricMs / 1_000) : 0);

const isFullRange = (rep, index, reps) =>
  (rep.feedback ?? feedbackFor(rep, reps.slice(0, index))).includes('full_range');

/**
 * What reports need from a session, worked out once on arrival. Averages are kept as sums over
 * the reps, so that any group of sessions can be added up and divided by its reps.
 */
export function figuresOf({ sets, totalReps, totalWorkJ }) {
  const overSets = (figure) => sum(sets.map(figure));
  return {
    sets: sets.length,
    reps: totalReps,
    fullRangeReps: overSets(({ reps }) => reps.filter(isFullRange).length),
    workJ: totalWorkJ,
    activeMs: overSets(({ durationMs }) => durationMs),
    maxLoadKg: Math.max(...sets.map(({ loadKg }) => loadKg)),
    loadKgSum: overSets(({ loadKg, reps }) => loadKg * reps.length),
    rangeCmSum: overSets(({ reps }) => sum(reps.map(({ rangeCm }) => rangeCm))),
    speedMpsSum: overSets(({ reps }) => sum(reps.map(speedMpsOf))),
  };
}
