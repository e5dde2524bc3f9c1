import { clamp } from '../numbers.js';
import { createStillness } from './stillness.js';

export const RISING = 1;
export const STILL = 0;
export const FALLING = -1;

/** Noise and tremor stay under this, so travel beyond it is a real change of direction. */
export const TURN_CM = 1;
// A stretching cable or a tiring arm creeps more slowly than this, and no lift does.
const DRIFT_CM_PER_MS = 0.0002;

/**
 * Splits a path into strokes: rising, falling or still. A stroke runs from `fromCm` to `toCm`, its
 * furthest point so far, reached at `toMs`. `onChange(direction)` is called while the stroke that
 * ends can still be read; the next one starts from its `toCm`.
 */
export function createStrokes(onChange) {
  const stroke = { direction: STILL, fromCm: NaN, toCm: NaN, toMs: 0, push };
  const isStill = createStillness();

  function push(tMs, cm) {
    const hasStopped = isStill(tMs, cm);
    if (stroke.direction === STILL) followDrift(tMs, cm);
    const travelCm = cm - stroke.toCm;

    if (travelCm * stroke.direction > 0) {
      stroke.toCm = cm;
      stroke.toMs = tMs;
    } else if (travelCm > TURN_CM || travelCm < -TURN_CM) {
      begin(Math.sign(travelCm), tMs, cm);
      return;
    }
    if (hasStopped && stroke.direction !== STILL) begin(STILL, tMs, stroke.toCm);
  }

  function followDrift(tMs, cm) {
    const driftCm = DRIFT_CM_PER_MS * (tMs - stroke.toMs);
    const isFirstSample = Number.isNaN(stroke.toCm);
    stroke.toCm = isFirstSample ? cm : clamp(cm, stroke.toCm - driftCm, stroke.toCm + driftCm);
    stroke.toMs = tMs;
  }

  function begin(direction, tMs, cm) {
    onChange(direction);
    stroke.direction = direction;
    stroke.fromCm = stroke.toCm;
    stroke.toCm = cm;
    stroke.toMs = tMs;
  }

  return stroke;
}
