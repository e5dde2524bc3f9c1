import { IDLE_SET_MS } from '../limits.js';
import { NOTICES } from './cues.js';
import { isAnotherLoad, isWeighed, roughKgOf } from './loads.js';
import { addUncountedRep, settleRep } from './log.js';
import { abandoned } from './transitions.js';

// Long enough to read, even if the next rep comes at once.
const NOTICE_MS = 3_000;

/** What the movement and the passing of time do to a workout, with no tap from anyone. */
export function createCounting({ workout, transitions, runs, clock, getSnapshot, publish }) {
  const { is, isInSet, isUnderWay, update, write } = transitions;

  /** A run begun in rest belongs whole to the set that it goes on into. */
  function countRunBegunInRest() {
    const run = workout.log.uncountedRuns.at(-1);
    const goesOn = is('active') && run?.[0].runId === workout.runId;
    if (goesOn) transitions.countRun(run);
    return goesOn;
  }

  /** A planned drop set has no rest before it: it begins when the pin goes down. */
  function beginsDropSet(rep) {
    const { sets, next } = getSnapshot();
    const { measuredKg } = sets.at(-1);
    const isLighter = rep.peakKg < measuredKg && isAnotherLoad(rep.peakKg, measuredKg);
    return next?.kind === 'drop' && isWeighed(rep) && isLighter;
  }

  function place(counted) {
    const rep = { ...counted, peakKg: roughKgOf(counted, getSnapshot().sets.at(-1)) };
    if (beginsDropSet(rep)) transitions.beginSet();
    countRunBegunInRest();
    if (workout.notice && clock.nowMs() > workout.notice.untilMs) update({ notice: null });

    if (!isInSet()) {
      write(addUncountedRep, rep);
      return 'rep_uncounted';
    }
    transitions.addToSet([{ ...rep, lateMs: rep.startedAtMs - workout.nextRepAwaitedAtMs }]);
    return 'rep_counted';
  }

  function followRuns() {
    const runId = runs.follow();
    const hasEarned = runId === null && runs.isAtRest() && transitions.bankSpareWork();
    const hasRunEnded = runId !== workout.runId && getSnapshot().isRunOn;
    workout.runId = runId;
    if (hasEarned || hasRunEnded) publish('run_ended');
    if (is('active') && runs.isLifting() && countRunBegunInRest()) publish('run_counted');
  }

  function endRest() {
    transitions.beginSet();
    publish(runs.isLifting() && countRunBegunInRest() ? 'run_counted' : 'set_started');
  }

  function end(ending) {
    transitions.finish(ending);
    publish('ended');
  }

  return {
    followRuns,
    endRest,
    end,

    count(rep) {
      update({ runId: rep.runId });
      if (isUnderWay()) publish(place(rep));
      else if (transitions.isOver()) {
        workout.repsAfterEnd += 1;
        publish('rep_uncounted');
      }
    },

    settle(rep) {
      if (!isUnderWay()) return;
      write(settleRep, rep);
      publish('rep_settled');
    },

    giveNotice(reason) {
      if (!isInSet()) return;
      update({ notice: { code: NOTICES[reason], untilMs: clock.nowMs() + NOTICE_MS } });
      publish('notice_given');
    },

    tick() {
      followRuns();
      if (!isUnderWay() || transitions.isClosingRunOn()) return;
      const nowMs = clock.nowMs();
      if (runs.detector.isMoving && !workout.isSensorLost) workout.idleAtMs = nowMs + IDLE_SET_MS;

      if (is('resting') && nowMs >= workout.rest.endsAtMs) endRest();
      else if (is('finished') && workout.runId === null) end();
      else if (is('active') && nowMs >= (workout.abortsAtMs ?? workout.idleAtMs)) {
        end(abandoned(workout, workout.isSensorLost ? 'sensor_lost' : 'idle'));
      }
    },
  };
}
