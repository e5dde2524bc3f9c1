import { joulesToLift } from './energy.js';
import { createReboundWatch } from './rebound.js';
import { createStrokes, FALLING, RISING, STILL } from './strokes.js';

/**
 * Adds up the work of every rising stroke, from its very bottom to its very top. `workJ` never
 * falls, so the work of what may be a rebound waits in `doubtfulJ`.
 */
export function createWorkMeter() {
  const meter = { workJ: 0, doubtfulJ: 0, push, skipRise };
  const stroke = createStrokes(changeDirection);
  const rebound = createReboundWatch({
    onBounce: () => (meter.doubtfulJ = 0),
    onLift() {
      meter.workJ += meter.doubtfulJ;
      meter.doubtfulJ = 0;
    },
  });
  let paidToCm = 0;
  let isSkipping = false;

  function changeDirection(direction) {
    const lowersAfresh = stroke.direction === STILL && direction === FALLING;
    if (stroke.direction === RISING || lowersAfresh) isSkipping = false;
    if (direction !== RISING) return;
    paidToCm = stroke.toCm;
    if (stroke.direction === FALLING) rebound.takeOff(stroke);
  }

  function push(tMs, cm, kg, restingCm) {
    stroke.push(tMs, cm, restingCm);
    if (rebound.isInDoubt) rebound.push(tMs, cm, stroke.direction === FALLING);
    if (stroke.direction !== RISING || cm <= paidToCm) return;
    const joules = isSkipping ? 0 : joulesToLift(kg, cm - paidToCm);
    paidToCm = cm;
    if (rebound.isInDoubt) meter.doubtfulJ += joules;
    else meter.workJ += joules;
  }

  /** Gives no work for the rise that is under way, or that must follow the lowering under way. */
  function skipRise() {
    isSkipping = true;
    meter.doubtfulJ = 0;
  }

  return Object.assign(meter, { stroke, rebound });
}
