import { TEMPO_CODES, USUAL_RANGE_SHARE } from '../limits.js';
import { isAnotherLoad, isJerked } from './loads.js';
import { averageRangeCm } from './session.js';

/** What the detector can have to say about a movement that it could not count as it was. */
export const NOTICES = { gap: 'rep_cut', too_slow: 'rep_too_slow', jump: 'sensor_fault' };

const chip = (code) => (set) => set.reps.at(-1).feedback.includes(code) && {};

// The most useful first. Each gives its details if the set's last rep calls for it.
const CORRECTIONS = {
  wrong_load({ reps, measuredKg, enteredKg, targetLoadKg }) {
    if (reps.length > 1 || measuredKg === null || targetLoadKg === null) return false;
    // A lifter who entered this load has chosen to leave the plan.
    const isMeant = [targetLoadKg, enteredKg ?? targetLoadKg].some(
      (kg) => !isAnotherLoad(kg, measuredKg, isJerked(reps[0])),
    );
    return !isMeant && { measuredKg, targetKg: targetLoadKg };
  },

  dropped: chip('dropped'),
  speed_loss: (set) => set.isAtSpeedLimit && { percent: set.speedLossPercent },
  short_range: chip('short_range'),

  below_usual_range({ reps }, usualRangeCm) {
    const rangeCm = Math.max(reps.at(-1).rangeCm, averageRangeCm(reps));
    return rangeCm < USUAL_RANGE_SHARE * (usualRangeCm ?? 0) && { usualRangeCm };
  },

  too_fast: chip('too_fast'),
};

export const CUE_CODES = [...Object.values(NOTICES), ...Object.keys(CORRECTIONS), ...TEMPO_CODES];

export const cue = (code, details) => ({ code, isPraise: code === 'on_tempo', ...details });

/** The one thing most worth saying about a set's last rep, or null. */
export function cueFor(set, usualRangeCm) {
  const rep = set.reps.at(-1);
  if (!rep) return null;
  for (const [code, check] of Object.entries(CORRECTIONS)) {
    const details = check(set, usualRangeCm);
    if (details) return cue(code, details);
  }
  return rep.tempo ? cue(rep.tempo) : null;
}
