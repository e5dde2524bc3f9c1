import { mean } from '../numbers.js';

const FULL_RANGE_SHARE = 0.85;
const TOO_FAST_UNDER_MS = 500;
const STEADY_WITHIN_SHARE = 0.2;

const durationMs = (rep) => rep.concentricMs + rep.eccentricMs;

/** The feedback codes of a rep: one for its range, then any for its tempo. */
export function feedbackFor(rep, earlierRepsOfSet) {
  const set = [...earlierRepsOfSet, rep];
  const meanMs = mean(set.map(durationMs));
  const isSteady = Math.abs(durationMs(rep) - meanMs) <= STEADY_WITHIN_SHARE * meanMs;

  const codes = [rep.rangeCm >= FULL_RANGE_SHARE * set[0].rangeCm ? 'full_range' : 'short_range'];
  if (rep.concentricMs < TOO_FAST_UNDER_MS) codes.push('too_fast');
  if (set.length > 1 && isSteady) codes.push('steady');
  return codes;
}
