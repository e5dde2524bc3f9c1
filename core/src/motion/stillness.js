// Someone holding a load sways by a few millimetres, and a lifter's turn is over in half a second.
const SWAY_CM = 0.5;
const STILL_AFTER_MS = 500;

/** Returns a function that takes each sample in turn and says if the load has stopped. */
export function createStillness() {
  let anchorCm = Infinity;
  let stillFromMs = 0;

  return function isStill(tMs, cm) {
    if (cm - anchorCm > SWAY_CM || anchorCm - cm > SWAY_CM) {
      anchorCm = cm;
      stillFromMs = tMs + STILL_AFTER_MS;
    }
    return tMs >= stillFromMs;
  };
}
