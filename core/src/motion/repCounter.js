import { areAlike, fromEachPause, fromWorkingPosition, splitEfforts, wayOut } from './attempt.js';
import { REP_STATES } from './repStates.js';
import { STILL } from './segmenter.js';
import { LANDING_MS, NEAR_CM, REP_MS } from './thresholds.js';

const durationMs = (rep) => rep.endedAtMs - rep.startedAtMs;

/** Runs REP_STATES over the segments, and carries out its actions. `measure` makes strokes a rep. */
export function createRepCounter({ machine, measure, onCount, onSettle, onDiscard }) {
  let state = 'resting';
  let attempt = [];
  let previous = null;
  let countedAtMs = null;
  let parkedAttempt = null;
  let nowMs = 0;
  let homeCm = -Infinity;
  let timeUpMs = Infinity;

  const isUnderWay = () => state === 'leaving' || state === 'away';
  const startedAtMs = () => attempt[0].start.tMs;

  const actions = {
    begin(stroke) {
      actions.settle();
      attempt = [stroke];
      if (previous && nowMs - previous.atMs > REP_MS.max) previous = null;
    },

    count() {
      const readings = [fromWorkingPosition(attempt), ...fromEachPause(attempt)];
      for (const strokes of readings) {
        const rep = measure(strokes);
        if (durationMs(rep) > REP_MS.max) continue;
        attempt = strokes;
        if (durationMs(rep) >= REP_MS.min) announce(rep);
        return;
      }
      actions.discard();
    },

    countEfforts() {
      const efforts = splitEfforts(attempt);
      for (attempt of efforts.slice(0, -1)) {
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

    park() {
      parkedAttempt = attempt;
    },

    discard: () => discard('too_slow'),
  };

  function discard(reason) {
    const [first] = state === 'parked' ? parkedAttempt : attempt;
    onDiscard?.({ reason, startedAtMs: Math.round(first.start.tMs), atMs: nowMs });
  }

  function announce(rep) {
    const way = wayOut(attempt);
    if (previous?.isCounted === false && areAlike(previous.way, way)) {
      const doubted = { ...previous.rep, countedAtMs: nowMs };
      onCount?.(doubted);
      onSettle(doubted);
    }
    previous = { way, atMs: nowMs, isCounted: true };
    countedAtMs = nowMs;
    onCount?.({ ...rep, countedAtMs });
  }

  function handle(event, stroke) {
    const now = { attempt, machine, previous, isOverdue: attempt === parkedAttempt };
    const row = REP_STATES[state].find(
      ({ on, when }) => on.includes(event) && (!when || when(now)),
    );
    if (row?.then) actions[row.then](stroke);
    state = row?.to ?? state;

    // Worked out here, so that a sample costs two comparisons.
    const isAway = state === 'away' || state === 'parked';
    homeCm =
      isAway && !attempt[0].isCut ? attempt[0].fromCm * machine.outward + NEAR_CM : -Infinity;
    if (state === 'landing') timeUpMs = (countedAtMs ?? -Infinity) + LANDING_MS;
    else timeUpMs = isUnderWay() ? startedAtMs() + REP_MS.max : Infinity;
  }

  return {
    /** A new segment has begun. */
    follow(segment) {
      nowMs = segment.toMs;
      if (segment.direction === STILL) return handle('stops');
      const isOutward = segment.direction === machine.outward;
      handle(isOutward ? 'turnsOut' : 'turnsBack');
      if (isOutward) handle('setsOff', segment);
      if (state !== 'resting' && attempt[0] !== segment) attempt.push(segment);
    },

    /** The segment under way has one more sample. */
    advance(tMs, { direction, toCm }) {
      nowMs = tMs;
      if (toCm * machine.outward <= homeCm && direction === -machine.outward) handle('comesHome');
      if (tMs >= timeUpMs) handle('timeUp');
    },

    breakOff() {
      if (isUnderWay()) discard('gap');
    },

    settle: actions.settle,
    repStartedAtMs: () => (isUnderWay() ? Math.round(startedAtMs()) : null),
  };
}
