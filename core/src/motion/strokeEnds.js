import { clamp } from '../numbers.js';
import { TURN_CM } from './strokes.js';

export const EARLIER = -1;
export const LATER = 1;

// A stroke that gains no more than this in this long has come to rest.
const STALL = { cm: 0.15, ms: 400 };
// The least travel that stands clear of the encoder's noise.
const CLEAR_CM = 0.25;

/**
 * Follows a stroke from `index`, earlier or later in time (`step`), up or down (`heading`), to where
 * it turns or stalls. Returns that end's `index`, its position and the time at which it is at rest.
 */
export function findStrokeEnd(trace, index, step, heading) {
  const lastIndex = step === LATER ? trace.last : trace.first();
  let end = index;
  let gain = index;
  let at = index;
  while (at !== lastIndex) {
    at += step;
    const cm = trace.cmAt(at);
    const beyondCm = (cm - trace.cmAt(end)) * heading;
    if (beyondCm < -TURN_CM) break;
    if (beyondCm > 0) end = at;
    if ((cm - trace.cmAt(gain)) * heading > STALL.cm) gain = at;
    else if ((trace.msAt(at) - trace.msAt(gain)) * step > STALL.ms) break;
  }
  const cm = trace.cmAt(end);
  const restMs = extrapolateRest(trace, { index: end, cm, step, heading }, CLEAR_CM);
  const limitMs = trace.msAt(at);
  return {
    index: end,
    cm,
    tMs: step === LATER ? Math.min(restMs, limitMs) : Math.max(restMs, limitMs),
  };
}

/** Predicts the end of a falling stroke that is still on its way down to `restCm`. */
export function predictStrokeEnd(trace, restCm) {
  const index = trace.last;
  const cm = Math.min(restCm, trace.cmAt(index));
  const leftCm = Math.max(CLEAR_CM, trace.cmAt(index) - cm);
  const restMs = extrapolateRest(trace, { index, cm, step: LATER, heading: -1 }, leftCm);
  return { index, cm, tMs: clamp(restMs, trace.msAt(index), trace.msAt(index) + 1500) };
}

/**
 * The first and last millimetres of a stroke are lost in noise. But under a steady force, travel
 * grows with the square of time: four times as far from rest is twice as long from it.
 */
function extrapolateRest(trace, end, nearCm) {
  const { step } = end;
  const distanceAt = (index) => (end.cm - trace.cmAt(index)) * end.heading;
  const crossingMs = (outer, distanceCm) => {
    const inner = outer + step;
    const share = (distanceAt(outer) - distanceCm) / (distanceAt(outer) - distanceAt(inner));
    return trace.msAt(outer) + share * (trace.msAt(inner) - trace.msAt(outer));
  };

  const limit = step === LATER ? trace.first() : trace.last;
  let index = end.index;
  while (distanceAt(index) <= 4 * nearCm) {
    if (index === limit) return trace.msAt(end.index);
    index -= step;
  }
  const farMs = crossingMs(index, 4 * nearCm);
  while (index + step !== end.index && distanceAt(index + step) > nearCm) index += step;
  return 2 * crossingMs(index, nearCm) - farMs;
}
