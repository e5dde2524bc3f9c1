import { IDLE_SET_MS, SENSOR_RETRY } from '../limits.js';
import { addReps, addSpareWork, beginNextSet, lastRepOf, leaveRunOut } from './log.js';

/** A workout before Start. Times are on the steady clock. */
export const newWorkout = ({ identity, machineFunction, ownerName = null }) => ({
  identity,
  machineFunction,
  ownerName,
  state: 'configured',
  log: null,
  rest: null,
  notice: null,
  // The run under way, and the one that was under way when the newest set closed.
  runId: null,
  closingRunId: null,
  nextRepAwaitedAtMs: null,
  idleAtMs: null,
  isSensorLost: false,
  abortsAtMs: null,
  hasLoadReading: true,
  startedAtMs: null,
  endedAtMs: null,
  endReason: null,
  repsAfterEnd: 0,
});

/**
 * The only ways in which a workout changes state:
 *
 *   configured, resting ── beginSet ── active ── closeSet ── resting, or finished after the last
 *   any of those under way ── finish ── over, as finished or aborted
 */
export function createTransitions({ workout, runs, clock }) {
  const is = (state) => workout.state === state;
  const isOver = () => workout.endedAtMs !== null;
  const isUnderWay = () => !is('configured') && !isOver();
  const isClosingRunOn = () => workout.runId !== null && workout.runId === workout.closingRunId;
  /** Whether what is lifted now belongs to the newest set. */
  const isInSet = () => isUnderWay() && (is('active') || isClosingRunOn());
  const currentSet = () => workout.log.sets.at(-1);
  const isAtTarget = () => currentSet().reps.length >= currentSet().target.reps;
  const abortDeadline = () => clock.nowMs() + SENSOR_RETRY.giveUpMs;

  function update(changes) {
    Object.assign(workout, changes);
  }

  function write(edit, ...details) {
    workout.log = edit(workout.log, ...details);
  }

  /** A lift that became no rep is work too, if it was made in a set. Says whether there was any. */
  function bankSpareWork() {
    const spare = runs.spareWork();
    const isEarned = (spare.workJ > 0 || spare.unweighedCm > 0) && isInSet();
    runs.clearSpareWork();
    if (isEarned) write(addSpareWork, spare);
    return isEarned;
  }

  function awaitNextRep() {
    const nowMs = clock.nowMs();
    update({ nextRepAwaitedAtMs: nowMs, idleAtMs: nowMs + IDLE_SET_MS });
  }

  function openSet() {
    const abortsAtMs = workout.isSensorLost ? abortDeadline() : null;
    update({ state: 'active', abortsAtMs });
    update({ rest: null, notice: null, closingRunId: null, endReason: null });
    awaitNextRep();
  }

  function beginSet() {
    // The work of a lift under way goes wherever its rep does.
    if (runs.isAtRest()) bankSpareWork();
    write(beginNextSet);
    openSet();
  }

  /** The run under way still belongs to the set, and each of its reps closes the set again. */
  function closeSet() {
    update({ closingRunId: workout.runId, abortsAtMs: null });
    if (workout.log.upcoming.length === 0) {
      update({ state: 'finished', endReason: 'completed' });
    } else {
      const durationMs = workout.rest?.durationMs ?? currentSet().target.restS * 1000;
      const rest = { durationMs, endsAtMs: clock.nowMs() + durationMs };
      update({ state: 'resting', rest, endReason: null });
    }
  }

  function addToSet(reps) {
    write(addReps, reps);
    awaitNextRep();
    if (!is('active') || isAtTarget()) closeSet();
  }

  return {
    is,
    isOver,
    isUnderWay,
    isClosingRunOn,
    isInSet,
    isAtTarget,
    currentSet,
    update,
    write,
    bankSpareWork,
    openSet,
    beginSet,
    closeSet,
    addToSet,

    countRun(run) {
      write(leaveRunOut, run);
      addToSet(run);
    },

    finish(ending) {
      runs.detector.settle();
      bankSpareWork();
      update({ endedAtMs: clock.nowMs(), rest: null, abortsAtMs: null, ...ending });
    },

    pause() {
      update({ isSensorLost: true, abortsAtMs: is('active') ? abortDeadline() : null });
    },

    /** Nobody could lift without the sensor, so that time makes no one late or idle. */
    resume() {
      if (is('active')) {
        const pausedMs = abortDeadline() - workout.abortsAtMs;
        workout.idleAtMs += pausedMs;
        workout.nextRepAwaitedAtMs += pausedMs;
      }
      update({ isSensorLost: false, abortsAtMs: null });
    },
  };
}

/** The ending of a workout that its lifter did not end: it was over at their last rep. */
export const abandoned = ({ log, startedAtMs }, endReason) => ({
  state: 'aborted',
  endReason,
  endedAtMs: lastRepOf(log)?.endedAtMs ?? startedAtMs,
});
