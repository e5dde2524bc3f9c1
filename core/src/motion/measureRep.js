import { round } from '../numbers.js';
import { EARLIER, findStrokeEnd, LATER, predictStrokeEnd } from './strokeEnds.js';
import { FALLING, RISING, TURN_CM } from './strokes.js';

// A lifter who holds the load may creep a little further. The lift ended when it first got there.
const NEAR_PEAK_SHARE = 0.05;

/**
 * Measures a trip in the unsmoothed trace, on which "away from rest" is up. While the load is
 * still coming back (`hasLanded` is false), its return to the origin is predicted.
 */
export function measureRep(trace, { origin, returnCm, countedAtMs }, { outward, hasLanded }) {
  let leftAt = trace.last;
  while (leftAt > trace.first() && trace.msAt(leftAt) > origin.leftAtMs) leftAt -= 1;
  const start = findStrokeEnd(trace, leftAt, EARLIER, FALLING);
  const peakAt = indexOfMax(trace.cmAt, start.index, trace.last);
  const peakCm = trace.cmAt(peakAt);
  const rangeCm = peakCm - start.cm;

  const backAt = findIndex(peakAt, trace.last, (at) => trace.cmAt(at) <= returnCm + TURN_CM);
  const end = hasLanded
    ? findStrokeEnd(trace, backAt, LATER, FALLING)
    : predictStrokeEnd(trace, origin.cm);

  // A hold at the far end belongs to the eccentric phase, so the concentric one is the lift alone.
  const isNearPeak = (at) => trace.cmAt(at) >= peakCm - NEAR_PEAK_SHARE * rangeCm;
  const liftsFirst = outward === RISING;
  const [liftFrom, liftTo] = liftsFirst
    ? [start, findStrokeEnd(trace, findIndex(start.index, peakAt, isNearPeak), LATER, RISING)]
    : [findStrokeEnd(trace, findIndex(backAt, peakAt, isNearPeak), EARLIER, RISING), end];

  const startedAtMs = Math.round(start.tMs);
  const endedAtMs = Math.round(end.tMs);
  const concentricMs = Math.max(1, Math.round(liftTo.tMs - liftFrom.tMs));
  const liftedCm = liftsFirst ? rangeCm : peakCm - end.cm;
  const workJ = Math.max(0, trace.workJAt(end.index) - trace.workJAt(start.index));
  return {
    rangeCm: round(rangeCm, 1),
    concentricMs,
    eccentricMs: Math.max(1, endedAtMs - startedAtMs - concentricMs),
    peakKg: round(trace.kgAt(indexOfMax(trace.kgAt, start.index, end.index)), 1),
    workJ: round(workJ, 1),
    meanSpeedMps: round(liftedCm / 100 / (concentricMs / 1000), 2),
    meanPowerW: round(workJ / (concentricMs / 1000), 1),
    lowCm: round(liftsFirst ? start.cm : -peakCm, 1),
    highCm: round(liftsFirst ? peakCm : -start.cm, 1),
    startedAtMs,
    countedAtMs,
    endedAtMs,
  };
}

/** The first index that passes, going from `from` towards `to`; `to` when none does. */
function findIndex(from, to, passes) {
  const step = Math.sign(to - from);
  let index = from;
  while (index !== to && !passes(index)) index += step;
  return index;
}

function indexOfMax(valueAt, from, to) {
  let best = from;
  let max = -Infinity;
  for (let index = from; index <= to; index += 1) {
    const value = valueAt(index);
    if (value > max) {
      best = index;
      max = value;
    }
  }
  return best;
}
