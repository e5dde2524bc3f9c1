import { clamp } from '../numbers.js';
import { TURN_CM } from './strokes.js';
import { findIndex, indexOfMax } from './trace.js';

// A stroke has stalled once it gains under 1% of its length in 15% of its time. Judged by its own
// pace, the crawl that ends a slow lift belongs to the stroke, and the sag of a held load does not.
const STALL = { shareOfLength: 0.01, shareOfTime: 0.15, minMs: 100, maxMs: 1000 };
// Readings this close to the furthest one are the same position, scattered by noise.
const SCATTER_CM = 0.08;
// The least travel that stands clear of that scatter.
const CLEAR_CM = 0.2;

/**
 * A stroke is known roughly, as the samples from `inner` to `outer`, in either order of time. This
 * follows it past `outer` to where it turns or stalls, and returns that end: `{ index, cm, tMs }`.
 */
export function findStrokeEnd(trace, inner, outer) {
  const { step, heading, lengthCm, durationMs } = courseOf(trace, inner, outer);
  const stallCm = Math.max(SCATTER_CM, STALL.shareOfLength * lengthCm);
  const stallMs = clamp(STALL.shareOfTime * durationMs, STALL.minMs, STALL.maxMs);
  const lastIndex = step > 0 ? trace.last : trace.first();
  const beyondCm = (index, mark) => (trace.cmAt(index) - trace.cmAt(mark)) * heading;

  let furthest = outer;
  let lastGain = outer;
  const stop = findIndex(outer, lastIndex, (index) => {
    if (beyondCm(index, furthest) > 0) furthest = index;
    if (beyondCm(index, lastGain) > stallCm) lastGain = index;
    const hasStalled = Math.abs(trace.msAt(index) - trace.msAt(lastGain)) > stallMs;
    return hasStalled || beyondCm(index, furthest) < -TURN_CM;
  });

  const cm = meanNear(trace, trace.cmAt(furthest), outer, stop);
  const restMs = extrapolateRest(trace, { inner, outer: furthest, cm, heading }, CLEAR_CM);
  const tMs = step > 0 ? Math.min(restMs, trace.msAt(stop)) : Math.max(restMs, trace.msAt(stop));
  return { index: furthest, cm: trace.cmAt(furthest), tMs };
}

/** Predicts the end of a stroke that is still on its way down from `inner` to `restCm`. */
export function predictStrokeEnd(trace, inner, restCm) {
  const outer = indexOfMax(inner, trace.last, (index) => -trace.cmAt(index));
  const cm = Math.min(restCm, trace.cmAt(outer));
  const leftCm = Math.max(CLEAR_CM, trace.cmAt(outer) - cm);
  return {
    index: outer,
    cm,
    tMs: extrapolateRest(trace, { inner, outer, cm, heading: -1 }, leftCm),
  };
}

function courseOf(trace, inner, outer) {
  const travelCm = trace.cmAt(outer) - trace.cmAt(inner);
  return {
    step: Math.sign(outer - inner),
    heading: Math.sign(travelCm),
    lengthCm: Math.abs(travelCm),
    durationMs: Math.abs(trace.msAt(outer) - trace.msAt(inner)),
  };
}

function meanNear(trace, cm, from, to) {
  let sumCm = 0;
  let count = 0;
  for (let index = Math.min(from, to); index <= Math.max(from, to); index += 1) {
    if (Math.abs(trace.cmAt(index) - cm) > SCATTER_CM) continue;
    sumCm += trace.cmAt(index);
    count += 1;
  }
  return sumCm / count;
}

/**
 * The first and last millimetres of a stroke are lost in noise. But under a steady force, travel
 * grows with the square of time: four times as far from rest is twice as long from it.
 */
function extrapolateRest(trace, { inner, outer, cm, heading }, nearCm) {
  const distanceAt = (index) => (cm - trace.cmAt(index)) * heading;

  function crossingMs(distanceCm) {
    const far = findIndex(outer, inner, (index) => distanceAt(index) > distanceCm);
    if (far === outer || distanceAt(far) <= distanceCm) return trace.msAt(far);
    const near = far + Math.sign(outer - inner);
    const share = (distanceAt(far) - distanceCm) / (distanceAt(far) - distanceAt(near));
    return trace.msAt(far) + share * (trace.msAt(near) - trace.msAt(far));
  }

  return 2 * crossingMs(nearCm) - crossingMs(4 * nearCm);
}
