import { clamp } from '../numbers.js';
import { extrapolateRestMs, predictRestMs } from './restTime.js';
import { TURN_CM } from './strokes.js';
import { findIndex, indexOfMax } from './trace.js';

// A stroke has stalled once it gains under 1% of its length in 15% of its time. Judged by its own
// pace, the crawl that ends a slow lift belongs to the stroke, and the sag of a held load does not.
const STALL = { shareOfLength: 0.01, minCm: 0.08, shareOfTime: 0.15, minMs: 100, maxMs: 1000 };

/**
 * A stroke to or from `farCm` is known roughly, as the samples from `inner` to `outer`, in either
 * order of time. This follows it past `outer` to where it turns or stalls: `{ index, cm, tMs }`.
 */
export function findStrokeEnd(trace, inner, outer, farCm) {
  const { furthest, stop, scatterCm } = followStroke(trace, inner, outer);
  // The furthest reading is the edge of the scatter, and the load itself is in the middle of it.
  const heading = Math.sign(trace.cmAt(outer) - trace.cmAt(inner));
  const cm = trace.cmAt(furthest) - (heading * scatterCm) / 2;
  const restMs = extrapolateRestMs(trace, { inner, outer: furthest, cm, farCm }, scatterCm);
  const tMs = (outer > inner ? Math.min : Math.max)(restMs, trace.msAt(stop));
  return { index: furthest, cm, tMs };
}

/** Predicts the end of a stroke that is still on its way down from `inner` to `restCm`. */
export function predictStrokeEnd(trace, inner, restCm, farCm) {
  const outer = indexOfMax(inner, trace.last, (index) => -trace.cmAt(index));
  const cm = Math.min(restCm, trace.cmAt(outer));
  return { index: outer, cm, tMs: predictRestMs(trace, { inner, outer, cm, farCm }) };
}

/** `scatterCm` is the most ground lost and won again on the way: noise, flicker or tremor. */
function followStroke({ cmAt, msAt, first, last }, inner, outer) {
  const travelCm = cmAt(outer) - cmAt(inner);
  const heading = Math.sign(travelCm);
  const durationMs = Math.abs(msAt(outer) - msAt(inner));
  const stallCm = Math.max(STALL.minCm, STALL.shareOfLength * Math.abs(travelCm));
  const stallMs = clamp(STALL.shareOfTime * durationMs, STALL.minMs, STALL.maxMs);

  let furthest = outer;
  let furthestCm = cmAt(outer) * heading;
  let setbackCm = furthestCm;
  let gainedCm = furthestCm;
  let gainedMs = msAt(outer);
  let scatterCm = 0;
  const stop = findIndex(outer, outer > inner ? last : first(), (index) => {
    const cm = cmAt(index) * heading;
    scatterCm = Math.max(scatterCm, Math.min(cm, furthestCm) - setbackCm);
    if (cm > furthestCm) {
      furthest = index;
      furthestCm = setbackCm = cm;
    } else if (cm < setbackCm) setbackCm = cm;
    if (cm - gainedCm > stallCm) {
      gainedCm = cm;
      gainedMs = msAt(index);
    }
    return Math.abs(msAt(index) - gainedMs) > stallMs || furthestCm - cm > TURN_CM;
  });
  return { furthest, stop, scatterCm };
}
