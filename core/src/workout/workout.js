import { EXTRA_REST_S, IDLE_SET_MS, SENSOR_RETRY } from '../limits.js';
import { sum } from '../numbers.js';
import { NOTICES } from './cues.js';
import { createGuides } from './guides.js';
import { asTarget, isAnotherLoad, isWeighed, roughKgOf } from './loads.js';
import * as logs from './log.js';
import { runAskedAbout, withAnswer } from './questions.js';
import { createRuns } from './runs.js';
import { toSession } from './session.js';
import { describeSets, joulesOf } from './sets.js';
import { toSnapshot } from './snapshot.js';

// Long enough to read, even if the next rep comes at once.
const NOTICE_MS = 3_000;

/**
 * One person's workout on one function: configured, active, resting, then finished or aborted.
 * `clock` has a steady `nowMs()` for deadlines and a calendar `dateMs()` for the record.
 * `onChange(snapshot, event)` follows every change; call `tick()` often so that deadlines pass.
 * On "Not me", `onHandOver(session)` takes the owner's record and returns an id for the stranger's.
 */
export function createWorkout({ clock, onChange, onHandOver, ownerName = null, ...whatAndWho }) {
  const workout = {
    ...whatAndWho,
    ownerName,
    state: 'configured',
    log: null,
    rest: null,
    notice: null,
    /** The run under way, and the one that was under way when the newest set closed. */
    runId: null,
    closingRunId: null,
    isSensorLost: false,
    abortsAtMs: null,
    hasLoadReading: true,
    startedAtMs: null,
    endedAtMs: null,
    endReason: null,
    repsAfterEnd: 0,
  };
  let snapshot = toSnapshot(workout);
  let awaitedSinceMs = 0;
  let idleAtMs = Infinity;

  const { startsAt } = workout.machineFunction;
  const runs = createRuns({
    startsAt,
    clock,
    onCount: countRep,
    onSettle: settleRep,
    onDiscard: giveNotice,
    onFault: ({ reason }) => giveNotice(reason),
  });
  const guides = createGuides({ ...runs, startsAt });

  const is = (state) => workout.state === state;
  const isOver = () => workout.endedAtMs !== null;
  const isUnderWay = () => !is('configured') && !isOver();
  const currentSet = () => workout.log.sets.at(-1);
  const isClosingRunOn = () => workout.runId !== null && workout.runId === workout.closingRunId;
  const isInSet = () => isUnderWay() && (is('active') || isClosingRunOn());
  const abortDeadline = () => clock.nowMs() + SENSOR_RETRY.giveUpMs;

  const set = (changes) => Object.assign(workout, changes);
  const write = (edit, ...details) => set({ log: edit(workout.log, ...details) });

  function publish(event) {
    snapshot = toSnapshot(workout, snapshot);
    onChange(snapshot, event);
  }

  /** A lift that became no rep is work too, if it was made in a set. */
  function bankSpareWork() {
    const spare = runs.spareWork();
    const isEarned = isInSet() && (spare.workJ > 0 || spare.unweighedCm > 0);
    runs.clearSpareWork();
    if (isEarned) write(logs.addSpareWork, spare);
    return isEarned;
  }

  function openSet() {
    awaitedSinceMs = clock.nowMs();
    idleAtMs = awaitedSinceMs + IDLE_SET_MS;
    const abortsAtMs = workout.isSensorLost ? abortDeadline() : null;
    set({ state: 'active', rest: null, notice: null, closingRunId: null, abortsAtMs });
  }

  function beginSet() {
    if (!runs.isLifting()) bankSpareWork();
    write(logs.beginNextSet);
    openSet();
  }

  /** Rest follows, or after the last set the end. The run under way still belongs to the set. */
  function closeSet() {
    set({ closingRunId: workout.runId, abortsAtMs: null });
    if (workout.log.upcoming.length === 0)
      return set({ state: 'finished', endReason: 'completed' });
    const durationMs = workout.rest?.durationMs ?? currentSet().target.restS * 1000;
    const rest = { durationMs, endsAtMs: clock.nowMs() + durationMs };
    return set({ state: 'resting', rest, endReason: null });
  }

  function addToSet(reps) {
    write(logs.addReps, reps);
    awaitedSinceMs = clock.nowMs();
    idleAtMs = awaitedSinceMs + IDLE_SET_MS;
    if (!is('active') || currentSet().reps.length >= currentSet().target.reps) closeSet();
  }

  function countRun(run) {
    write(logs.leaveRunOut, run);
    addToSet(run);
  }

  /** A run begun in rest belongs whole to the set that it goes on into. */
  function countRunBegunInRest() {
    const run = workout.log.uncountedRuns.at(-1);
    const goesOn = is('active') && run?.[0].runId === workout.runId;
    if (goesOn) countRun(run);
    return goesOn;
  }

  /** A planned drop set has no rest before it: it begins when the pin goes down. */
  function beginsDropSet(rep) {
    const { measuredKg } = snapshot.sets.at(-1);
    const isLighter = rep.peakKg < measuredKg && isAnotherLoad(rep.peakKg, measuredKg);
    return snapshot.next?.kind === 'drop' && isWeighed(rep) && isLighter;
  }

  function countRep(rep) {
    set({ runId: rep.runId });
    if (is('configured')) return;
    if (isOver()) {
      set({ repsAfterEnd: workout.repsAfterEnd + 1 });
      publish('rep_uncounted');
      return;
    }
    if (beginsDropSet(rep)) beginSet();
    countRunBegunInRest();
    if (clock.nowMs() - workout.notice?.atMs > NOTICE_MS) set({ notice: null });

    const counts = isInSet();
    const peakKg = roughKgOf(rep, snapshot.sets.at(-1));
    if (counts) addToSet([{ ...rep, peakKg, lateMs: rep.startedAtMs - awaitedSinceMs }]);
    else write(logs.addUncountedRep, rep);
    publish(counts ? 'rep_counted' : 'rep_uncounted');
  }

  function settleRep(rep) {
    if (!isUnderWay()) return;
    write(logs.settleRep, rep);
    publish('rep_settled');
  }

  function giveNotice(reason) {
    if (!isInSet()) return;
    set({ notice: { code: NOTICES[reason], atMs: clock.nowMs() } });
    publish('notice_given');
  }

  function endRest() {
    beginSet();
    const hasReps = runs.isLifting() && countRunBegunInRest();
    publish(hasReps ? 'run_counted' : 'set_started');
  }

  function finish(changes) {
    runs.detector.settle();
    bankSpareWork();
    set({ endedAtMs: clock.nowMs(), rest: null, abortsAtMs: null, ...changes });
    publish('ended');
  }

  const lastRepEndMs = (log) => logs.lastRepOf(log)?.endedAtMs ?? clock.nowMs();
  const aborted = (endReason, endedAtMs) => ({ state: 'aborted', endReason, endedAtMs });

  function followRuns() {
    const runId = runs.follow();
    const hasEarned = runId === null && !runs.detector.isMoving && bankSpareWork();
    const hasRunEnded = snapshot.isRunOn && runId !== workout.runId;
    set({ runId });
    if (hasEarned || hasRunEnded) publish('run_ended');
    if (is('active') && runs.isLifting() && countRunBegunInRest()) publish('run_counted');
  }

  function tick() {
    followRuns();
    if (!isUnderWay() || isClosingRunOn()) return;
    const nowMs = clock.nowMs();
    if (runs.detector.isMoving && !workout.isSensorLost) idleAtMs = nowMs + IDLE_SET_MS;

    if (is('resting') && nowMs >= workout.rest.endsAtMs) endRest();
    else if (is('finished') && workout.runId === null) finish();
    else if (is('active') && nowMs >= (workout.abortsAtMs ?? idleAtMs)) {
      finish(aborted(workout.isSensorLost ? 'sensor_lost' : 'idle', lastRepEndMs(workout.log)));
    }
  }

  /** Closes the owner's workout, and goes on as an anonymous one with the stranger's reps. */
  function notMe() {
    if (is('configured') || workout.identity.userId === null) return;
    const openRepId = is('active') ? currentSet().reps[0]?.id : undefined;
    const firstRepId = snapshot.sets.at(-1).carried.firstUnconfirmedRepId ?? openRepId;
    if (isOver() && firstRepId === undefined) return;

    const { owners, strangers: log } = logs.divideLog(workout.log, firstRepId ?? Infinity);
    const closed = { ...workout, log: owners, ...aborted('ended', lastRepEndMs(owners)) };
    const id = onHandOver(toSession(closed, describeSets(owners, { hasOwner: true })));
    const startedAtMs = log.sets[0]?.reps[0].startedAtMs ?? clock.nowMs();
    set({ identity: { ...workout.identity, id, userId: null }, ownerName: null, log, startedAtMs });

    if (isOver()) set(aborted('ended', lastRepEndMs(log)));
    else if (log.sets.length === 0) beginSet();
    else {
      const goesOn = openRepId !== undefined || logs.lastRepOf(log).runId === workout.runId;
      openSet();
      if (!goesOn || currentSet().reps.length >= currentSet().target.reps) closeSet();
    }
    publish('handed_over');
  }

  function resume() {
    if (is('active')) {
      const pausedMs = abortDeadline() - workout.abortsAtMs;
      idleAtMs += pausedMs;
      awaitedSinceMs += pausedMs;
    }
    set({ isSensorLost: false, abortsAtMs: null });
    publish('sensor_back');
  }

  return {
    getSnapshot: () => snapshot,
    positionCm: () => runs.detector.positionCm,
    usualMarkCm: () => guides.usualMarkCm(snapshot),
    tempoPath: () => (is('active') && snapshot.plan.tempo ? guides.tempoPath(snapshot) : null),

    /** Work so far, the lift under way included. */
    workJ() {
      const { sets } = snapshot;
      const spareJ = isInSet() ? joulesOf(runs.spareWork(), sets.at(-1)) : 0;
      return Math.max(0, sum(sets.map(({ workJ }) => workJ)) + spareJ);
    },

    /** The record of a workout still under way, to be saved in case the app is killed. */
    progress() {
      const state = is('resting') ? 'resting' : 'active';
      const soFar = { ...workout, state, endReason: null, endedAtMs: clock.nowMs() };
      return toSession(soFar, snapshot.sets);
    },

    tick,
    notMe,

    push({ tMs, cm, kg, afterGap }) {
      if (afterGap || workout.isSensorLost) runs.markGap();
      if (workout.isSensorLost) resume();
      if (workout.hasLoadReading === (kg === null)) {
        set({ hasLoadReading: kg !== null });
        publish('reading_changed');
      }
      runs.push(tMs, cm, kg);
    },

    loseSensor() {
      runs.detector.settle();
      if (isOver() || workout.isSensorLost) return;
      set({ isSensorLost: true, abortsAtMs: is('active') ? abortDeadline() : null });
      publish('sensor_lost');
    },

    /** `history` is the member's `{ lastSession, usualRangeCm }` on this function, if any. */
    start(plan, history) {
      if (!is('configured')) return;
      // The calendar is read once, so a clock that is set in mid-workout cannot reverse its times.
      const startedAtMs = clock.nowMs();
      set({ startedAtMs, toDateMs: clock.dateMs() - startedAtMs });
      set({ log: logs.startLog(plan, history) });
      beginSet();
      publish('set_started');
    },

    finishSet() {
      if (!is('active') || currentSet().reps.length === 0) return;
      followRuns();
      closeSet();
      publish('set_finished');
      if (is('finished') && !runs.isLifting()) finish();
    },

    skipRest() {
      if (is('resting')) endRest();
    },

    extendRest() {
      if (!is('resting')) return;
      const { durationMs, endsAtMs } = workout.rest;
      const extraMs = EXTRA_REST_S * 1000;
      set({ rest: { durationMs: durationMs + extraMs, endsAtMs: endsAtMs + extraMs } });
      publish('plan_changed');
    },

    addSet() {
      if (!snapshot.canAddSet) return;
      write(logs.addSet);
      if (is('finished')) closeSet();
      publish('plan_changed');
    },

    /** For the next set in rest, and otherwise for the one under way. Null means "measure it". */
    enterLoad(loadKg) {
      if (!isUnderWay() || asTarget(loadKg) !== loadKg) return;
      write(logs.enterLoad, is('resting') ? workout.log.upcoming[0] : currentSet(), loadKg);
      publish('load_entered');
    },

    answer(questionId, isYes) {
      const asked = snapshot.questions.find(({ id }) => id === questionId);
      if (!asked) return;
      if (asked.code === 'still_you' && !isYes) return notMe();

      const isNextSet = asked.setNumber === (snapshot.next ?? snapshot.sets.at(-1)).number;
      if (asked.code === 'uncounted_run' && isYes && snapshot.isWaiting && isNextSet) {
        if (is('resting')) beginSet();
        countRun(runAskedAbout(workout.log, asked));
        return publish('run_counted');
      }
      write(withAnswer, asked, isYes);
      publish('answered');
    },

    end() {
      if (isUnderWay()) finish(is('finished') ? {} : aborted('ended', clock.nowMs()));
    },
  };
}
