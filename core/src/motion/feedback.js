import { mean } from '../numbers.js';
import { MOST } from './thresholds.js';

const FULL_RANGE_SHARE = 0.85;
const TOO_FAST_UNDER_MS = 500;
const DROPPED = { underMs: 500, overMps: 0.5 };
const STEADY_WITHIN_SHARE = 0.2;

const durationMs = (rep) => rep.concentricMs + rep.eccentricMs;

/** The range that a set's first rep asks of the others. A stored rep has only `rangeCm`. */
export const fullRangeCm = ({ rangeCm, sharedCm = rangeCm }) =>
  sharedCm >= MOST * rangeCm ? sharedCm : rangeCm;

function isDropped({ rangeCm, loweredCm = rangeCm, eccentricMs, holdMs = 0 }) {
  const loweringMs = eccentricMs - holdMs;
  return loweringMs < DROPPED.underMs && loweredCm / 100 > (DROPPED.overMps * loweringMs) / 1000;
}

/** The feedback codes of a rep: one for its range, then any for its tempo. */
export function feedbackFor(rep, earlierRepsOfSet) {
  const set = [...earlierRepsOfSet, rep];
  const isFull = (rep.sharedCm ?? rep.rangeCm) >= FULL_RANGE_SHARE * fullRangeCm(set[0]);
  const meanMs = mean(set.map(durationMs));
  const isSteady = Math.abs(durationMs(rep) - meanMs) <= STEADY_WITHIN_SHARE * meanMs;

  const codes = [isFull ? 'full_range' : 'short_range'];
  if (rep.concentricMs < TOO_FAST_UNDER_MS) codes.push('too_fast');
  if (isDropped(rep)) codes.push('dropped');
  if (set.length > 1 && isSteady) codes.push('steady');
  return codes;
}
