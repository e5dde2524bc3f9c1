import { joulesToLift } from '../motion/index.js';
import { median, round } from '../numbers.js';

/** How far apart two readings of one pin can be. */
export const readingErrorKg = (loadKg) => Math.max(0.25, loadKg / 100);

// Work and range are each rounded, so their quotient is less sure than one reading.
const INFLATED_FROM_SHARE = 1.02;
const PEAK_ROUNDING_KG = 0.051;

/**
 * The weight that a set lifted. Reps with no `peakForceN` have the force that sped the stack up in
 * their `peakKg`, and so has a load that is their median. Work over range is free of it.
 */
export function trueLoadKg({ loadKg, reps }) {
  if (reps.some((rep) => rep.peakForceN !== undefined)) return loadKg;
  const wasEntered = Math.abs(loadKg - median(reps.map((rep) => rep.peakKg))) > PEAK_ROUNDING_KG;
  const weighed = reps.filter(({ workJ, rangeCm }) => workJ > 0 && rangeCm > 0);
  if (wasEntered || weighed.length === 0) return loadKg;

  const liftedKg = median(weighed.map(({ workJ, rangeCm }) => workJ / joulesToLift(1, rangeCm)));
  return loadKg > liftedKg * INFLATED_FROM_SHARE ? round(liftedKg, 1) : loadKg;
}

/** The loads that a session shows its machine to have. */
export function loadsOf({ sets }) {
  const loadsKg = sets.map((set) => round(Math.round(trueLoadKg(set) * 20) / 20, 2));
  return [...new Set(loadsKg)].filter((loadKg) => loadKg > 0);
}

/** The heaviest load of a session, or of a "last time"; 0 if none is known. */
export const topLoadKg = ({ sets = [] }) => Math.max(0, ...sets.map((set) => set.loadKg));
