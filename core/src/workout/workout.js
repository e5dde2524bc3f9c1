import { IDLE_SET_MS, SENSOR_RETRY } from '../limits.js';
import { toSession } from './session.js';
import { createSetTracker } from './setTracker.js';

// A sensor that goes quiet after the last rep must not hold back the summary.
const LONGEST_SETTLE_MS = 2_000;

/**
 * One person's workout on one function: configured, active, resting, then finished or aborted.
 * `clock` has a steady `nowMs()` for deadlines and a calendar `dateMs()` for the record.
 * `onChange(snapshot, event)` follows every change; call `tick()` often so that deadlines pass.
 */
export function createWorkout({ identity, machineFunction, clock, onChange }) {
  let snapshot = {
    state: 'configured',
    plan: null,
    sets: [],
    rangeMark: null,
    restEndsAtMs: null,
    isSensorLost: false,
    abortsAtMs: null,
    hasLoadReading: true,
    endReason: null,
    /** The frozen record, once the workout is over and its last rep has settled. */
    session: null,
  };
  let started = null;
  let idleAtMs = Infinity;
  let freezeAtMs = Infinity;

  const tracker = createSetTracker({
    startsAt: machineFunction.startsAt,
    onCount: countRep,
    onSettle: settleRep,
  });

  const is = (state) => snapshot.state === state;
  const isUnderWay = () => is('active') || is('resting');
  const currentSet = () => snapshot.sets.at(-1);
  const withReps = (reps) => [...snapshot.sets.slice(0, -1), { ...currentSet(), reps }];
  const abortDeadline = () => clock.nowMs() + SENSOR_RETRY.giveUpMs;

  function change(event, patch) {
    snapshot = { ...snapshot, ...patch };
    onChange(snapshot, event);
  }

  function beginSet(plan) {
    tracker.open();
    idleAtMs = clock.nowMs() + IDLE_SET_MS;
    change('set_started', {
      state: 'active',
      plan,
      sets: [
        ...snapshot.sets,
        { index: snapshot.sets.length + 1, enteredKg: plan.loadKg, reps: [] },
      ],
      rangeMark: null,
      restEndsAtMs: null,
      abortsAtMs: snapshot.isSensorLost ? abortDeadline() : null,
    });
  }

  /** Stops counting, and says what follows the set: rest, or the end after the last one. */
  function closeSet() {
    tracker.close();
    const { plan, sets } = snapshot;
    if (sets.length < plan.targetSets) {
      return {
        state: 'resting',
        restEndsAtMs: clock.nowMs() + plan.restS * 1000,
        abortsAtMs: null,
      };
    }
    freezeAtMs = clock.nowMs() + LONGEST_SETTLE_MS;
    return { state: 'finished', endReason: 'completed', abortsAtMs: null };
  }

  function countRep(reps, rangeMark) {
    idleAtMs = clock.nowMs() + IDLE_SET_MS;
    const next = reps.length === snapshot.plan.targetReps ? closeSet() : {};
    change('rep_counted', { sets: withReps(reps), rangeMark, ...next });
  }

  function settleRep(reps) {
    change('rep_settled', { sets: withReps(reps) });
    if (is('finished')) freeze();
  }

  function record(state) {
    // Elapsed time is steady, so a calendar clock set in mid-workout cannot reverse the two.
    const endedAtMs = started.dateMs + clock.nowMs() - started.atMs;
    const times = { startedAtMs: started.dateMs, endedAtMs };
    return toSession({
      ...snapshot,
      ...times,
      state,
      identity,
      machineFunction,
      workJ: tracker.workJ(),
    });
  }

  function freeze() {
    tracker.settle();
    if (!snapshot.session) change('ended', { session: record(snapshot.state) });
  }

  function abort(endReason) {
    tracker.close();
    tracker.settle();
    snapshot = { ...snapshot, state: 'aborted', endReason, restEndsAtMs: null, abortsAtMs: null };
    freeze();
  }

  function resume() {
    const pausedMs = is('active') ? abortDeadline() - snapshot.abortsAtMs : 0;
    idleAtMs += pausedMs;
    change('sensor_back', { isSensorLost: false, abortsAtMs: null, rangeMark: null });
  }

  return {
    getSnapshot: () => snapshot,
    /** Work so far, the lift under way included. */
    workJ: tracker.workJ,
    /** The record of a workout still under way, to be saved in case the app is killed. */
    progress: () => record(is('resting') ? 'resting' : 'active'),

    /** `plan` is `{ targetSets, targetReps, restS, loadKg }`; a null load means measure it. */
    start(plan) {
      if (!is('configured')) return;
      started = { atMs: clock.nowMs(), dateMs: clock.dateMs() };
      beginSet(plan);
    },

    push({ tMs, cm, kg, afterGap }) {
      if (afterGap || snapshot.isSensorLost) tracker.breakOff();
      if (snapshot.session) return;
      if (snapshot.isSensorLost) resume();
      if (snapshot.hasLoadReading === (kg === null)) {
        change('load_changed', { hasLoadReading: kg !== null });
      }
      tracker.push(tMs, cm, kg);
    },

    loseSensor() {
      tracker.settle();
      if (snapshot.session || snapshot.isSensorLost) return;
      change('sensor_lost', {
        isSensorLost: true,
        abortsAtMs: is('active') ? abortDeadline() : null,
      });
    },

    tick() {
      const nowMs = clock.nowMs();
      if (is('resting') && nowMs >= snapshot.restEndsAtMs) beginSet(snapshot.plan);
      else if (is('finished') && nowMs >= freezeAtMs) freeze();
      else if (is('active') && nowMs >= (snapshot.abortsAtMs ?? idleAtMs)) {
        abort(snapshot.isSensorLost ? 'sensor_lost' : 'idle');
      }
    },

    finishSet() {
      if (!is('active') || currentSet().reps.length === 0) return;
      tracker.settle();
      change('set_finished', closeSet());
      if (is('finished')) freeze();
    },

    skipRest() {
      if (is('resting')) beginSet(snapshot.plan);
    },

    changeLoad(loadKg) {
      if (is('resting')) change('load_changed', { plan: { ...snapshot.plan, loadKg } });
    },

    end() {
      if (isUnderWay()) abort('ended');
      else if (is('finished')) freeze();
    },
  };
}
