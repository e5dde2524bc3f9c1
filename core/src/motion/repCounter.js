import { areAlike, fromEachPause, fromWorkingPosition, splitEfforts, wayOut } from './attempt.js';
import { REP_STATES } from './repStates.js';
import { STILL } from './segmenter.js';
import { IN_A_ROW_MS, LANDING_MS, NEAR_CM, REP_MS } from './thresholds.js';

/** Runs REP_STATES over the segments, and does what it says. `measure` makes a rep of strokes. */
export function createRepCounter({ machine, measure, onCount, onSettle, onDiscard }) {
  const { outward } = machine;
  let state = 'resting';
  let attempt = [];
  let previous = null;
  let countedAtMs = null;
  let nowMs = 0;
  // Where and when the next event can come, so that a sample costs only a few comparisons.
  let homeCm = -Infinity;
  let timeUpMs = Infinity;

  const isUnderWay = () => state === 'leaving' || state === 'away';
  const startedAtMs = () => Math.round(attempt[0].start.tMs);

  const actions = {
    begin(stroke) {
      actions.settle();
      attempt = [stroke];
      if (previous && nowMs - previous.atMs > IN_A_ROW_MS) previous = null;
    },

    count() {
      for (const strokes of [fromWorkingPosition(attempt), ...fromEachPause(attempt)]) {
        const rep = measure(strokes);
        const durationMs = rep.endedAtMs - rep.startedAtMs;
        if (durationMs > REP_MS.max) continue;
        attempt = strokes;
        if (durationMs >= REP_MS.min) announce(rep);
        return;
      }
      actions.discard();
    },

    countEfforts() {
      const efforts = splitEfforts(attempt);
      for (const effort of efforts.slice(0, -1)) {
        attempt = effort;
        actions.count();
        actions.settle();
      }
      attempt = efforts.at(-1);
    },

    settle() {
      if (countedAtMs === null) return;
      const rep = { ...measure(attempt), countedAtMs };
      countedAtMs = null;
      onSettle(rep);
    },

    keepInDoubt() {
      previous = { way: wayOut(attempt), atMs: nowMs, isCounted: false, rep: measure(attempt) };
    },

    startFromPause() {
      [attempt] = fromEachPause(attempt);
    },

    discard: () => onDiscard({ reason: 'too_slow', startedAtMs: startedAtMs(), atMs: nowMs }),
  };

  function announce(rep) {
    const way = wayOut(attempt);
    if (previous && !previous.isCounted && areAlike(previous.way, way)) {
      const doubted = { ...previous.rep, countedAtMs: nowMs };
      onCount(doubted);
      onSettle(doubted);
    }
    previous = { way, atMs: nowMs, isCounted: true };
    countedAtMs = nowMs;
    onCount({ ...rep, countedAtMs });
  }

  function handle(event, newStroke) {
    const now = { attempt, stroke: attempt.at(-1), machine, previous };
    const fits = ({ on, when }) => on.includes(event) && (!when || when(now));
    const { act, to = state } = REP_STATES[state].find(fits) ?? {};
    if (act) actions[act](newStroke);
    state = to;

    const hasHome = (state === 'away' || state === 'parked') && !attempt[0].isCut;
    homeCm = hasHome ? attempt[0].fromCm * outward + NEAR_CM : -Infinity;
    if (state === 'landing') timeUpMs = countedAtMs === null ? nowMs : countedAtMs + LANDING_MS;
    else timeUpMs = isUnderWay() ? startedAtMs() + REP_MS.max : Infinity;
  }

  return {
    /** A new segment has begun. */
    follow(segment) {
      nowMs = segment.toMs;
      if (segment.direction === STILL) {
        handle('stops');
        return;
      }
      handle(segment.direction === outward ? 'turnsOut' : 'turnsBack');
      if (segment.direction === outward) handle('setsOff', segment);
      if (state !== 'resting' && attempt[0] !== segment) attempt.push(segment);
    },

    /** The segment under way has one more sample. */
    advance(tMs, segment) {
      nowMs = tMs;
      if (segment.toCm * outward <= homeCm && segment.direction === -outward) handle('comesHome');
      if (tMs >= timeUpMs) handle('timeUp');
    },

    /** How much further the load must come back to count by returning. */
    cmToHome: ({ toCm, direction }) =>
      direction === -outward ? toCm * outward - homeCm : Infinity,
    settle: actions.settle,
    /** The strokes of the rep under way, or null. */
    attempt: () => (isUnderWay() ? attempt : null),
  };
}
