import { createExcursions } from './excursions.js';
import { createGlitchFilter } from './glitchFilter.js';
import { measureRep } from './measureRep.js';
import { createMovingAverage } from './movingAverage.js';
import { FALLING, RISING } from './strokes.js';
import { createTrace } from './trace.js';
import { createWorkMeter } from './workMeter.js';

// By where a machine starts: the way that a rep sets off, the least that it travels, and how far
// the resting position may give before the load has left it.
const MACHINES = {
  bottom: { outward: RISING, minReachCm: 5, slackCm: 3 },
  // Unracking and racking dip the load by up to 12 cm, and joints give more than a cable does.
  top: { outward: FALLING, minReachCm: 12, slackCm: 6 },
};
// The shortest is a free fall of 5 cm and back: anything quicker is a jolt to the sensor.
const REP_MS = { min: 200, max: 15_000 };
// Enough for the last 3 cm of a 6-second lowering.
const MAX_SETTLING_MS = 1_500;

/**
 * Turns samples into reps and work, live and in constant memory:
 *
 *   glitch filter ─┬─ moving average ── excursions ── when a rep counts
 *                  ├─ trace ─────────── measureRep ── its range, times and speed
 *                  └─ work meter ──────────────────── joules
 *
 * `onCount(rep)` comes as the load returns, with the end of the rep predicted. `onSettle(rep)`
 * follows once the load has landed, before the next count, with the final figures.
 */
export function createRepDetector({ startsAt = 'bottom', onCount, onSettle }) {
  const machine = MACHINES[startsAt];
  const { outward } = machine;
  const average = createMovingAverage();
  const trace = createTrace();
  const meter = createWorkMeter();
  const excursions = createExcursions({
    ...machine,
    onSetOff: meter.resume,
    onReturn: count,
  });
  let nowMs = -Infinity;
  let startedOver = { atMs: -Infinity, workJ: 0 };
  let settling = null;

  function takeSample(tMs, cm, kg) {
    nowMs = tMs;
    meter.push(tMs, cm, kg);
    trace.add(tMs, cm * outward, kg, meter.workJ + meter.doubtfulJ);
    excursions.push(tMs, average(cm * outward), outward === RISING && meter.rebound.isInDoubt);
    if (settling && (hasLanded() || tMs - settling.countedAtMs >= MAX_SETTLING_MS)) settle();
  }

  /** Counts one rep, from the first of these origins that gives one. */
  function count(origins, arrival) {
    for (const origin of origins.filter(isOnRecord)) {
      const excursion = { ...arrival, origin, countedAtMs: nowMs };
      const rep = measureRep(trace, excursion, machine);
      const durationMs = rep.endedAtMs - rep.startedAtMs;
      if (durationMs >= REP_MS.min && durationMs <= REP_MS.max) {
        settling = excursion;
        onCount(rep);
        return;
      }
    }
  }

  function isOnRecord({ leftAtMs }) {
    return leftAtMs > startedOver.atMs && leftAtMs >= trace.msAt(trace.first());
  }

  function settle() {
    if (!settling) return;
    const excursion = { ...settling, hasLanded: settling.hasLanded || hasLanded() };
    settling = null;
    onSettle(measureRep(trace, excursion, machine));
  }

  /** The movement under way earns nothing: work resumes when the load next sets off. */
  function startOver() {
    const mayBecomeRep = nowMs - excursions.lastSetOffMs() <= REP_MS.max;
    if (mayBecomeRep || meter.stroke.direction === RISING) meter.pause();
    startedOver = { atMs: nowMs, workJ: meter.workJ };
  }

  const hasLanded = () => excursions.stroke.direction !== FALLING;

  return {
    push: createGlitchFilter(takeSample),
    settle,
    startOver,
    get workJ() {
      return meter.workJ - startedOver.workJ;
    },
  };
}
