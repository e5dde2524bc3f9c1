import { round } from '../numbers.js';
import { AVERAGE_LAG } from './movingAverage.js';
import { findStrokeEnd, predictStrokeEnd } from './strokeEnds.js';
import { RISING } from './strokes.js';
import { findIndex, indexOfMax } from './trace.js';

// A pause this near to either end of the range is part of resting or holding, not of the stroke.
const NEAR_REST_SHARE = 0.1;
const NEAR_PEAK_SHARE = 0.05;

/** The figures of an excursion, from the unsmoothed trace, on which "away from rest" is up. */
export function measureRep(trace, excursion, machine) {
  const { start, lift, peakCm, end } = findLandmarks(trace, excursion, machine);
  const [restCm, farCm] = [start.cm, peakCm].map((cm) => cm * machine.outward);
  const startedAtMs = Math.round(start.tMs);
  const endedAtMs = Math.round(end.tMs);
  const concentricMs = Math.max(1, Math.round(lift.to.tMs - lift.from.tMs));
  const liftedM = Math.abs(lift.to.cm - lift.from.cm) / 100;
  const workJ = Math.max(0, trace.workJAt(end.index) - trace.workJAt(start.index));

  return {
    rangeCm: round(peakCm - start.cm, 1),
    concentricMs,
    // A hold at the far end falls in this phase, which leaves the concentric one as the lift alone.
    eccentricMs: Math.max(1, endedAtMs - startedAtMs - concentricMs),
    peakKg: round(trace.kgAt(indexOfMax(start.index, end.index, trace.kgAt)), 1),
    workJ: round(workJ, 1),
    meanSpeedMps: round(liftedM / (concentricMs / 1000), 2),
    meanPowerW: round(workJ / (concentricMs / 1000), 1),
    lowCm: round(Math.min(restCm, farCm), 1),
    highCm: round(Math.max(restCm, farCm), 1),
    startedAtMs,
    countedAtMs: excursion.countedAtMs,
    endedAtMs,
  };
}

/** Finds each stroke roughly, between near rest and near the peak, and then its true ends. */
function findLandmarks(trace, excursion, { outward, slackCm }) {
  const { origin, returnCm, returnedAtMs, hasLanded } = excursion;
  const { cmAt, msAt, last } = trace;
  const first = trace.first();
  const returned = findIndex(last, first, (index) => msAt(index) <= returnedAtMs);
  const setOff = findIndex(returned, first, (index) => msAt(index) <= origin.leftAtMs);
  const peak = indexOfMax(setOff, returned - AVERAGE_LAG, cmAt);
  const peakCm = cmAt(peak);

  const reachCm = peakCm - origin.cm;
  const nearRestCm = Math.min(slackCm, NEAR_REST_SHARE * reachCm);
  const isNearPeak = (index) => cmAt(index) >= peakCm - NEAR_PEAK_SHARE * reachCm;
  const leaves = findIndex(peak, first, (index) => cmAt(index) <= origin.cm + nearRestCm);
  const returns = findIndex(peak, last, (index) => cmAt(index) <= returnCm + nearRestCm);
  const arrives = findIndex(leaves, peak, isNearPeak);
  const turnsBack = findIndex(returns, peak, isNearPeak);

  const start = findStrokeEnd(trace, arrives, leaves, peakCm);
  const end = hasLanded
    ? findStrokeEnd(trace, turnsBack, returns, peakCm)
    : predictStrokeEnd(trace, turnsBack, origin.cm, peakCm);
  const lift =
    outward === RISING
      ? { from: start, to: findStrokeEnd(trace, leaves, arrives, start.cm) }
      : { from: findStrokeEnd(trace, returns, turnsBack, end.cm), to: end };
  return { start, lift, peakCm, end };
}
