// A stack loses most of its energy when it lands, and a bounce of 20 cm is airborne for 0.4 s.
const MAX_SHARE_OF_DROP = 0.4;
const MAX_FLIGHT_MS = 500;
// Bounces die away, which tells them from a lifter's quick, short pulses.
const LEFT_AFTER_BOUNCE = 0.5;
// The instant of contact usually falls between two samples.
const TOUCHDOWN_CM = 2;

/**
 * Tells the bounce of a dropped stack from a lift. A rise straight after a landing is in doubt
 * until it lands again (`onBounce`), or goes too high or lasts too long for a bounce (`onLift`).
 */
export function createReboundWatch({ onBounce, onLift }) {
  const watch = { isInDoubt: false, takeOff, push };
  let floorCm = 0;
  let dropCm = 0;
  let landedMs = -Infinity;
  let bouncedMs = -Infinity;

  /** The load turns upwards at the end of this falling stroke. */
  function takeOff(fall) {
    // A later bounce is judged by what is left of the drop that caused the first.
    const isBouncing = watch.isInDoubt || fall.toMs - bouncedMs < MAX_FLIGHT_MS;
    dropCm = Math.max(fall.fromCm - fall.toCm, isBouncing ? dropCm * LEFT_AFTER_BOUNCE : 0);
    if (watch.isInDoubt) onBounce();
    floorCm = fall.toCm;
    landedMs = fall.toMs;
    watch.isInDoubt = true;
  }

  function push(tMs, cm, isFalling) {
    const heightCm = cm - floorCm;
    if (tMs - landedMs > MAX_FLIGHT_MS || heightCm > MAX_SHARE_OF_DROP * dropCm) {
      watch.isInDoubt = false;
      onLift();
    } else if (isFalling && heightCm <= TOUCHDOWN_CM) {
      watch.isInDoubt = false;
      bouncedMs = tMs;
      onBounce();
    }
  }

  return watch;
}
