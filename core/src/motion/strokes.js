export const RISING = 1;
export const STILL = 0;
export const FALLING = -1;

/** Noise and tremor stay under this, so travel beyond it is a real change of direction. */
export const TURN_CM = 1;

/**
 * Splits a path into strokes: rising, falling or still. A stroke runs from `fromCm` to `toCm`, its
 * furthest point so far, reached at `toMs`. `onChange(direction)` is called while the stroke that
 * ends can still be read; the next one starts from its `toCm`.
 */
export function createStrokes(onChange) {
  const stroke = { direction: STILL, fromCm: NaN, toCm: NaN, toMs: 0, push };

  function begin(direction, tMs, cm) {
    onChange(direction);
    stroke.direction = direction;
    stroke.fromCm = stroke.toCm;
    reach(tMs, cm);
  }

  function reach(tMs, cm) {
    stroke.toCm = cm;
    stroke.toMs = tMs;
  }

  function push(tMs, cm, restingCm) {
    const { direction } = stroke;
    const travelCm = cm - stroke.toCm;
    if (restingCm !== null && Math.abs(cm - restingCm) <= TURN_CM) {
      // Following the resting position keeps drift from adding up to a stroke.
      if (direction === STILL) reach(tMs, restingCm);
      else begin(STILL, tMs, restingCm);
    } else if (travelCm * direction > 0 || Number.isNaN(travelCm)) {
      reach(tMs, cm);
    } else if (Math.abs(travelCm) > TURN_CM) {
      begin(Math.sign(travelCm), tMs, cm);
    }
  }

  return stroke;
}
