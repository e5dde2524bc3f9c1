import { EXTRA_REST_S } from '../limits.js';
import { asTarget } from './loads.js';
import { addSet, divideLog, enterLoad, lastRepOf, startLog } from './log.js';
import { runAskedAbout, withAnswer } from './questions.js';
import { toSession } from './session.js';
import { describeSets } from './sets.js';
import { abandoned } from './transitions.js';

/** What the lifter can do on the screen. Each is ignored where it makes no sense. */
export function createIntents(parts) {
  const { workout, transitions, counting, runs, clock, getSnapshot, publish, onHandOver } = parts;
  const { is, isOver, isUnderWay, currentSet, update, write, beginSet, closeSet } = transitions;

  const isOn = (rep) => rep.runId === workout.runId;

  function countAsNextSet(run) {
    if (is('resting')) beginSet();
    transitions.countRun(run);
    if (!isOn(run[0])) closeSet();
    publish('run_counted');
  }

  /** Closes the owner's workout, and goes on as an anonymous one with the stranger's reps. */
  function notMe() {
    if (is('configured') || workout.identity.userId === null) return;
    const openRepId = is('active') ? currentSet().reps[0]?.id : undefined;
    const firstRepId = getSnapshot().sets.at(-1).carried.firstUnconfirmedRepId ?? openRepId;
    if (isOver() && firstRepId === undefined) return;

    const { owners, strangers: log } = divideLog(workout.log, firstRepId ?? Infinity);
    const closed = { ...workout, log: owners };
    const ownersSets = describeSets(owners, { hasOwner: true });
    const id = onHandOver(toSession({ ...closed, ...abandoned(closed, 'ended') }, ownersSets));
    const identity = { ...workout.identity, id, userId: null };
    const startedAtMs = log.sets[0].reps[0]?.startedAtMs ?? clock.nowMs();
    update({ identity, ownerName: null, log, startedAtMs });

    if (isOver()) update(abandoned(workout, 'ended'));
    else {
      transitions.openSet();
      const lastRep = lastRepOf(log);
      const isSetOver = lastRep && openRepId === undefined && !isOn(lastRep);
      if (isSetOver || transitions.isAtTarget()) closeSet();
    }
    publish('handed_over');
  }

  return {
    notMe,

    /** `lifter` may have a `weightUnit`, and a `lastSession` and `usualRangeCm` on this function. */
    start(plan, lifter) {
      if (!is('configured')) return;
      const startedAtMs = clock.nowMs();
      // The calendar is read once, so a clock that is set in mid-workout cannot reverse its times.
      update({ log: startLog(plan, lifter), startedAtMs, toDateMs: clock.dateMs() - startedAtMs });
      beginSet();
      publish('set_started');
    },

    finishSet() {
      if (!is('active') || currentSet().reps.length === 0) return;
      counting.followRuns();
      closeSet();
      publish('set_finished');
      if (is('finished') && !runs.isLifting()) counting.end();
    },

    skipRest() {
      if (is('resting')) counting.endRest();
    },

    extendRest() {
      if (!is('resting')) return;
      const { durationMs, endsAtMs } = workout.rest;
      const extraMs = EXTRA_REST_S * 1000;
      update({ rest: { durationMs: durationMs + extraMs, endsAtMs: endsAtMs + extraMs } });
      publish('plan_changed');
    },

    addSet() {
      if (!getSnapshot().canAddSet) return;
      write(addSet);
      if (is('finished')) closeSet();
      publish('plan_changed');
    },

    /** For the next set in rest, and otherwise for the one under way. Null means "measure it". */
    enterLoad(loadKg) {
      if (!isUnderWay() || asTarget(loadKg) !== loadKg) return;
      write(enterLoad, is('resting') ? workout.log.upcoming[0] : currentSet(), loadKg);
      publish('load_entered');
    },

    answer(questionId, isYes) {
      const { questions, question, isWaiting } = getSnapshot();
      const asked = questions.find(({ id }) => id === questionId);
      if (!asked) return;

      if (asked.code === 'still_you' && !isYes) notMe();
      else if (asked.code === 'uncounted_run' && isYes && isWaiting && asked === question) {
        countAsNextSet(runAskedAbout(workout.log, asked));
      } else {
        write(withAnswer, asked, isYes);
        publish('answered');
      }
    },

    end() {
      if (isUnderWay())
        counting.end(is('finished') ? {} : { state: 'aborted', endReason: 'ended' });
    },
  };
}
