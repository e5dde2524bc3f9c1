// Someone holding a load sways by a few millimetres. Under 1 cm a second, nobody is lifting it.
const SWAY_CM = 0.5;
const STILL_AFTER_MS = 500;

/** Returns a function that takes each sample and gives where the load rests, or null if it moves. */
export function createStillness() {
  let anchorCm = Infinity;
  let anchorMs = 0;
  let sumCm = 0;
  let count = 0;

  return function restingCm(tMs, cm) {
    if (Math.abs(cm - anchorCm) > SWAY_CM) {
      anchorCm = cm;
      anchorMs = tMs;
      sumCm = 0;
      count = 0;
    }
    sumCm += cm;
    count += 1;
    return tMs - anchorMs >= STILL_AFTER_MS ? sumCm / count : null;
  };
}
