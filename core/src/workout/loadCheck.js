import { ENTERED_LOAD_KG } from '../limits.js';
import { joulesToLift } from '../motion/energy.js';
import { median } from '../numbers.js';

const TOLERATED_SHARE = 0.2;

// The mean over the lift, since the peak also holds the force that sped the stack up.
const liftedKg = ({ workJ, rangeCm }) => workJ / joulesToLift(1, rangeCm);

/** What is wrong with the load cell's reading in a set, or null. */
export function checkLoad({ enteredKg, reps }, hasLoadReading) {
  if (!hasLoadReading) return { problem: 'absent' };
  if (reps.length === 0) return null;
  const measuredKg = median(reps.map(liftedKg));
  if (measuredKg < ENTERED_LOAD_KG.min) return { problem: 'absent' };
  if (enteredKg === null || Math.abs(measuredKg / enteredKg - 1) <= TOLERATED_SHARE) return null;
  return { problem: 'differs', measuredKg, enteredKg };
}
