import { kcalFor } from '../motion/index.js';
import { sum } from '../numbers.js';

/** How the moving time of `reps` divides, in whole percents that add up to 100. */
export function phaseShares(reps) {
  const concentricMs = sum(reps.map((rep) => rep.concentricMs));
  const eccentricMs = sum(reps.map((rep) => rep.eccentricMs));
  const concentricPercent = Math.round((100 * concentricMs) / (concentricMs + eccentricMs));
  return { concentricPercent, eccentricPercent: 100 - concentricPercent };
}

/** How much a session's totals exceed those of the person's last one. */
export const compareWithLast = (session, last) => ({
  sets: session.sets.length - last.totalSets,
  reps: session.totalReps - last.totalReps,
  rangeCm: session.avgRangeCm - last.avgRangeCm,
  workJ: session.totalWorkJ - last.totalWorkJ,
  kcal: kcalFor(session.totalWorkJ - last.totalWorkJ),
});
