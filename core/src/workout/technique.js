import { phaseShares } from './summary.js';

// One slip in ten is ordinary. One in five is a habit worth a word.
const HABIT_SHARE = 0.2;
const DROPPED_BELOW_PERCENT = 40;

const having = (reps, code) => reps.filter((rep) => rep.feedback.includes(code));
const isHabit = (some, all) => some.length / all.length >= HABIT_SHARE;
const advise = (sentence) => ({ isPraise: false, sentence });

/** One sentence on what most needs work in a session's sets, or on what went well. */
export function describeTechnique(sets) {
  const reps = sets.flatMap((set) => set.reps);
  const ofAll = (some) => `${some.length} of ${reps.length} reps`;
  if (reps.length === 1) return advise('One rep is too few to judge technique by.');

  const short = having(reps, 'short_range');
  const fast = having(reps, 'too_fast');
  if (isHabit(short, reps) && short.length >= fast.length) {
    return advise(`Range fell short on ${ofAll(short)}: pick a load you can move all the way.`);
  }
  if (isHabit(fast, reps)) {
    return advise(`The lift took under half a second on ${ofAll(fast)}: slow it down.`);
  }

  const { eccentricPercent } = phaseShares(reps);
  if (eccentricPercent < DROPPED_BELOW_PERCENT) {
    return advise(`Lowering took only ${eccentricPercent}% of the time: control the way down.`);
  }

  // A set's first rep has no tempo to match.
  const laterReps = sets.flatMap((set) => set.reps.slice(1));
  const uneven = laterReps.filter((rep) => !rep.feedback.includes('steady'));
  if (isHabit(uneven, laterReps)) {
    return advise(`The tempo strayed on ${ofAll(uneven)}: keep one rhythm through the set.`);
  }
  const full = having(reps, 'full_range');
  return { isPraise: true, sentence: `Full range on ${ofAll(full)}, lowered under control.` };
}
