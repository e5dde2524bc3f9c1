import { phaseShares } from './advice.js';

// One slip in ten is ordinary. One in five is a habit worth a word.
const HABIT_SHARE = 0.2;
const DROPPED_BELOW_PERCENT = 40;

const advise = (sentence) => ({ isPraise: false, sentence });

function score(reps, isSlip) {
  const slips = reps.filter(({ feedback }) => isSlip(feedback)).length;
  const outOf = reps.length;
  return { count: outOf - slips, outOf, needsWork: slips / outOf >= HABIT_SHARE };
}

/** For range, speed and tempo: the `count` of good reps `outOf` those that can be judged. */
export function scoreTechnique(sets) {
  const reps = sets.flatMap((set) => set.reps);
  // A set's first rep has no tempo to match.
  const laterReps = sets.flatMap((set) => set.reps.slice(1));
  return {
    range: score(reps, (feedback) => feedback.includes('short_range')),
    speed: score(reps, (feedback) => feedback.includes('too_fast')),
    tempo: score(laterReps, (feedback) => !feedback.includes('steady')),
  };
}

/** One sentence on what most needs work in a session's sets, or on what went well. */
export function describeTechnique(sets) {
  const reps = sets.flatMap((set) => set.reps);
  if (reps.length === 1) return advise('One rep is too few to judge technique by.');

  const { range, speed, tempo } = scoreTechnique(sets);
  const slips = ({ count, outOf }) => `${outOf - count} of ${reps.length} reps`;
  if (range.needsWork && range.count <= speed.count) {
    return advise(`Range fell short on ${slips(range)}: pick a load you can move all the way.`);
  }
  if (speed.needsWork) {
    return advise(`The lift took under half a second on ${slips(speed)}: slow it down.`);
  }

  const { eccentricPercent } = phaseShares(reps);
  if (eccentricPercent < DROPPED_BELOW_PERCENT) {
    return advise(`Lowering took only ${eccentricPercent}% of the time: control the way down.`);
  }
  if (tempo.needsWork) {
    return advise(`The tempo strayed on ${slips(tempo)}: keep one rhythm through the set.`);
  }
  const sentence = `Full range on ${range.count} of ${range.outOf} reps, lowered under control.`;
  return { isPraise: true, sentence };
}
