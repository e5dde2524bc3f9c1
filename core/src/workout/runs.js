import { createRepDetector } from '../motion/index.js';

const LONGEST_PAUSE_MS = 3_000;
// A lift shows only after its first centimetre, which a slow one takes this long to cover.
const NOTICED_WITHIN_MS = 500;
// A press goes this far down onto its stops.
const RACKING_CM = 15;

/**
 * Groups the detector's reps into runs. A run goes on while each lift starts within 3 s of the
 * last one's end. Pauses are timed by the sensor, since Bluetooth delivers samples in bursts.
 *
 * Each rep gains an `id`, a `runId` and the `pauseMs` before it (null when the sensor missed some
 * of it), and has its start and end moved onto `clock`. `onTrouble(reason)` tells of a lift that
 * will not count, or of a fault in the sensor.
 */
export function createRuns({ startsAt, clock, onCount, onSettle, onTrouble }) {
  const detector = createRepDetector({
    startsAt,
    onCount: count,
    onSettle: settle,
    onDiscard: discard,
    onFault: ({ reason }) => onTrouble(reason),
  });
  const inReps = { workJ: 0, unweighedCm: 0 };
  const lastHeard = { sensorMs: NaN, clockMs: 0 };
  let sensorMs = 0;
  let run = null;
  let runCount = 0;
  let repCount = 0;
  let latest = null;
  let lastRepEndMs = null;
  let isLanding = false;

  function runOfLiftAt(startedAtMs) {
    if (!run || (!run.hasLostLift && startedAtMs - run.pausedAtMs > LONGEST_PAUSE_MS)) {
      runCount += 1;
      run = { id: runCount, pausedAtMs: startedAtMs, hasLostLift: false };
    }
    return run;
  }

  function take(figures) {
    const { id, runId, pausedAtMs, toClockMs, workJ, unweighedCm } = latest;
    inReps.workJ += figures.workJ - workJ;
    inReps.unweighedCm += figures.unweighedCm - unweighedCm;
    latest = { ...latest, workJ: figures.workJ, unweighedCm: figures.unweighedCm };
    lastRepEndMs = figures.endedAtMs;
    if (run?.id === runId) run = { id: runId, pausedAtMs: lastRepEndMs, hasLostLift: false };
    return {
      ...figures,
      id,
      runId,
      pauseMs: pausedAtMs === null ? null : Math.max(0, figures.startedAtMs - pausedAtMs),
      startedAtMs: figures.startedAtMs + toClockMs,
      endedAtMs: figures.endedAtMs + toClockMs,
    };
  }

  function count(figures) {
    repCount += 1;
    latest = {
      id: repCount,
      runId: runOfLiftAt(figures.startedAtMs).id,
      pausedAtMs: lastRepEndMs,
      toClockMs: clock.nowMs() - sensorMs,
      workJ: 0,
      unweighedCm: 0,
    };
    isLanding = true;
    onCount(take(figures));
  }

  function settle(figures) {
    isLanding = false;
    onSettle(take(figures));
  }

  /** A lift that will not count still keeps its run going, until the load is next at rest. */
  function discard({ reason }) {
    if (run) run.hasLostLift = true;
    onTrouble(reason);
  }

  function silentMs() {
    if (lastHeard.sensorMs !== sensorMs) {
      lastHeard.sensorMs = sensorMs;
      lastHeard.clockMs = clock.nowMs();
    }
    return clock.nowMs() - lastHeard.clockMs;
  }

  const isRacked = () =>
    detector.phase === 'hold' &&
    sensorMs - detector.phaseStartedAtMs > LONGEST_PAUSE_MS &&
    startsAt === 'top' &&
    detector.positionCm > -RACKING_CM;

  const isLifting = () =>
    detector.repStartedAtMs !== null && !isRacked() && silentMs() <= LONGEST_PAUSE_MS;

  /** The id of the run under way, or null. Call it often, so that runs end on time. */
  function follow() {
    const nowMs = sensorMs + silentMs();
    if (run?.hasLostLift) {
      run.pausedAtMs = sensorMs;
      run.hasLostLift = detector.phase !== 'rest';
    }
    if (isLifting()) runOfLiftAt(detector.repStartedAtMs);
    else if (run && nowMs - run.pausedAtMs > LONGEST_PAUSE_MS + NOTICED_WITHIN_MS) run = null;
    return run?.id ?? null;
  }

  /** What has been lifted outside any rep: the lift under way, and those that came to nothing. */
  const spareWork = () => ({
    workJ: Math.max(0, detector.workJ - inReps.workJ),
    unweighedCm: Math.max(0, detector.unweighedCm - inReps.unweighedCm),
  });

  return {
    detector,
    follow,
    isLifting,
    isAtRest: () => !isLanding && !detector.isMoving && !isLifting(),
    spareWork,
    sensorMs: () => sensorMs,

    clearSpareWork() {
      inReps.workJ = detector.workJ;
      inReps.unweighedCm = detector.unweighedCm;
    },

    push(tMs, cm, kg) {
      sensorMs = tMs;
      detector.push(tMs, cm, kg);
    },

    markGap() {
      detector.markGap();
      lastRepEndMs = null;
    },
  };
}
