import { feedbackFor } from '../../src/motion/index.js';
import { mean, median, round } from '../../src/numbers.js';

const rangesOf = (reps) => (Array.isArray(reps) ? reps : Array(reps).fill(30));

/** A set with only the spec's fields. `reps` is a count of 30 cm reps, or each one's range. */
function basicSet(reps, weightKg, peakKg) {
  return {
    reps: rangesOf(reps).map((rangeCm, at) => ({
      index: at + 1,
      rangeCm,
      concentricMs: 1000,
      eccentricMs: 1500,
      peakKg: peakKg(at),
      workJ: round((weightKg * 9.81 * rangeCm) / 100, 1),
    })),
    durationMs: rangesOf(reps).length * 2500,
    avgRangeCm: mean(rangesOf(reps)),
  };
}

export function set(reps, loadKg, fields) {
  const basic = basicSet(reps, loadKg, () => loadKg);
  const measured = basic.reps.map((rep, at) => ({
    ...rep,
    peakForceN: loadKg * 12,
    feedback: feedbackFor(rep, basic.reps.slice(0, at)),
  }));
  return { ...basic, reps: measured, loadKg, ...fields };
}

/** A set as it was stored before `peakForceN`: its measured load is the median of the raw peaks. */
export function olderSet(weightKg, peaksKg, fields) {
  const basic = basicSet(peaksKg.length, weightKg, (at) => peaksKg[at]);
  return { ...basic, loadKg: round(median(peaksKg), 2), ...fields };
}

export const session = (sets, fields) => ({
  targetSets: sets.length,
  targetReps: 8,
  sets: sets.map((each, at) => ({ index: at + 1, ...each })),
  ...fields,
});
