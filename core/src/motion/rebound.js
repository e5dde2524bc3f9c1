import { TURN_CM } from './strokes.js';

// A stack loses most of its energy when it lands, and a bounce of 20 cm is airborne for 0.4 s.
const MAX_SHARE_OF_DROP = 0.4;
const MAX_FLIGHT_MS = 500;

/**
 * Tells the bounce of a dropped stack from a lift. A rise straight after a landing is in doubt
 * until it lands again (`onBounce`), or goes too high or lasts too long for a bounce (`onLift`).
 */
export function createReboundWatch({ onBounce, onLift }) {
  const watch = { isInDoubt: false, takeOff, push };
  let floorCm = 0;
  let landedMs = -Infinity;
  let dropCm = 0;
  let bouncedMs = -Infinity;

  /** The load turns upwards at the end of this falling stroke. */
  function takeOff(fall) {
    if (watch.isInDoubt) return;
    // A second bounce is judged by the drop that caused the first.
    const earlierDropCm = fall.toMs - bouncedMs < MAX_FLIGHT_MS ? dropCm : 0;
    dropCm = Math.max(fall.fromCm - fall.toCm, earlierDropCm);
    floorCm = fall.toCm;
    landedMs = fall.toMs;
    watch.isInDoubt = true;
  }

  function push(tMs, cm, isFalling) {
    const heightCm = cm - floorCm;
    if (tMs - landedMs > MAX_FLIGHT_MS || heightCm > MAX_SHARE_OF_DROP * dropCm) {
      watch.isInDoubt = false;
      onLift();
    } else if (isFalling && heightCm <= 2 * TURN_CM) {
      watch.isInDoubt = false;
      bouncedMs = tMs;
      onBounce();
    }
  }

  return watch;
}
