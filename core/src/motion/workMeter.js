import { joulesToLift } from './energy.js';
import { createReboundWatch } from './rebound.js';
import { createStrokes, FALLING, RISING } from './strokes.js';

/**
 * Adds up the work of every rising stroke, from its very bottom to its very top. `workJ` never
 * falls, so the work of what may be a rebound waits in `doubtfulJ`. A rise that ends while the
 * meter is paused adds nothing; one that outlasts the pause is paid in full.
 */
export function createWorkMeter() {
  const stroke = createStrokes(changeDirection);
  const rebound = createReboundWatch({ onBounce: dropDoubtfulWork, onLift: payDoubtfulWork });
  const meter = { workJ: 0, doubtfulJ: 0, stroke, rebound, push, pause, resume };
  let paidToCm = 0;
  let isPaused = false;

  function push(tMs, cm, kg) {
    stroke.push(tMs, cm);
    if (rebound.isInDoubt) rebound.push(tMs, cm, stroke.direction === FALLING);
    if (stroke.direction !== RISING || cm <= paidToCm || isPaused) return;

    const joules = joulesToLift(kg, cm - paidToCm);
    paidToCm = cm;
    if (rebound.isInDoubt) meter.doubtfulJ += joules;
    else meter.workJ += joules;
  }

  function changeDirection(direction) {
    if (direction !== RISING) return;
    paidToCm = stroke.toCm;
    if (stroke.direction === FALLING) rebound.takeOff(stroke);
  }

  function payDoubtfulWork() {
    meter.workJ += meter.doubtfulJ;
    meter.doubtfulJ = 0;
  }

  function dropDoubtfulWork() {
    meter.doubtfulJ = 0;
  }

  function pause() {
    isPaused = true;
    dropDoubtfulWork();
  }

  function resume() {
    isPaused = false;
  }

  return meter;
}
