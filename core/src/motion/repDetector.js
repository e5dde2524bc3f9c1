import { createExcursions } from './excursions.js';
import { createGlitchFilter } from './glitchFilter.js';
import { measureRep } from './measureRep.js';
import { createMovingAverage } from './movingAverage.js';
import { createStillness } from './stillness.js';
import { FALLING, RISING } from './strokes.js';
import { createTrace } from './trace.js';
import { createWorkMeter } from './workMeter.js';

const MACHINES = {
  bottom: { outward: RISING, minReachCm: 5, slackCm: 3 },
  // Unracking and racking dip the load by up to 12 cm, and locked-out joints give more than a cable.
  top: { outward: FALLING, minReachCm: 12, slackCm: 6 },
};
const MAX_REP_MS = 15_000;
const MAX_SETTLING_MS = 1_500;

export function createRepDetector({ startsAt = 'bottom', onCount, onSettle }) {
  const { outward, minReachCm, slackCm } = MACHINES[startsAt];
  const average = createMovingAverage();
  const restingCmAt = createStillness();
  const trace = createTrace();
  const meter = createWorkMeter();
  const excursions = createExcursions({ minReachCm, slackCm, beganMidway, onReturn: count });
  let nowMs = -Infinity;
  let settling = null;
  let earliestStartMs = -Infinity;
  let earlierWorkJ = 0;

  function step(tMs, cm, kg) {
    nowMs = tMs;
    const smoothCm = average(cm);
    const restingCm = restingCmAt(tMs, smoothCm);
    meter.push(tMs, cm, kg, restingCm);
    trace.add(tMs, cm * outward, kg, meter.workJ + meter.doubtfulJ);
    excursions.push(
      tMs,
      smoothCm * outward,
      restingCm === null ? null : restingCm * outward,
      outward === RISING && meter.rebound.isInDoubt,
    );
    if (settling && (hasLanded() || tMs - settling.countedAtMs >= MAX_SETTLING_MS)) settle();
  }

  const hasLanded = () => excursions.stroke.direction !== FALLING;

  function beganMidway() {
    if (trace.first() > 0 || nowMs - trace.msAt(0) > 500) return false;
    let index = 0;
    while (index < trace.last && trace.msAt(index) - trace.msAt(0) < 40) index += 1;
    return trace.cmAt(index) - trace.cmAt(0) > 0.005 * (trace.msAt(index) - trace.msAt(0));
  }

  function count(origin, returnCm) {
    if (nowMs - origin.leftAtMs > 2 * MAX_REP_MS) return;
    const trip = { origin, returnCm, countedAtMs: nowMs };
    const rep = measureRep(trace, trip, {
      outward,
      hasLanded: returnCm === excursions.stroke.toCm && excursions.stroke.toMs < nowMs,
    });
    if (rep.endedAtMs - rep.startedAtMs > MAX_REP_MS || rep.startedAtMs < earliestStartMs) return;
    settling = trip;
    onCount(rep);
  }

  function settle() {
    if (!settling) return;
    const trip = settling;
    settling = null;
    onSettle(measureRep(trace, trip, { outward, hasLanded: hasLanded() }));
  }

  function isLifting() {
    const origin = excursions.lastOrigin();
    return origin !== undefined && nowMs - origin.leftAtMs <= MAX_REP_MS;
  }

  function startOver() {
    const isUnderWay = isLifting() || meter.stroke.direction === outward;
    if (isUnderWay) earliestStartMs = nowMs;
    if (meter.stroke.direction === RISING || (isUnderWay && outward === FALLING)) meter.skipRise();
    earlierWorkJ = meter.workJ;
  }

  return {
    push: createGlitchFilter(step),
    settle,
    startOver,
    get workJ() {
      return meter.workJ - earlierWorkJ;
    },
    get isLifting() {
      return isLifting();
    },
  };
}
