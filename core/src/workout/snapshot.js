import { WORKOUT_SETS } from '../limits.js';
import { cue, cueFor } from './cues.js';
import { rangeMarkOf } from './guides.js';
import { openQuestions, questionForNow } from './questions.js';
import { toSession } from './session.js';
import { describeSet, describeSets } from './sets.js';

const BEFORE_START = {
  plan: null,
  sets: [],
  next: null,
  isWaiting: false,
  isRunOn: false,
  canAddSet: false,
  cue: null,
  question: null,
  questions: [],
  rangeMark: null,
  usualRangeCm: null,
  session: null,
};

/** A part that has not changed stays the same object, so that it is not drawn or saved again. */
const steady = (part, before) => (JSON.stringify(part) === JSON.stringify(before) ? before : part);

/** All that the screens show of a workout, with nothing left for them to work out. */
export function toSnapshot(workout, before = BEFORE_START) {
  const { identity, ownerName, state, rest, isSensorLost, abortsAtMs } = workout;
  return {
    id: identity.id,
    ownerName,
    state,
    restEndsAtMs: rest?.endsAtMs ?? null,
    restMs: rest?.durationMs ?? null,
    isSensorLost,
    abortsAtMs,
    hasLoadReading: workout.hasLoadReading,
    endReason: workout.endReason,
    repsAfterEnd: workout.repsAfterEnd,
    ...(workout.log ? describeLog(workout, before) : BEFORE_START),
  };
}

function describeLog(workout, before) {
  const { log, state, notice, identity, machineFunction, runId, closingRunId } = workout;
  const { plan, upcoming, usualRangeCm } = log;
  const isOver = workout.endedAtMs !== null;
  const hasOwner = identity.userId !== null;

  const sets = describeSets(log, { hasOwner, isLastOpen: state === 'active' }, before.sets);
  const set = sets.at(-1);
  const [firstRep] = set.reps;
  const next = state === 'resting' ? describeSet(upcoming[0], set, { log, hasOwner }) : null;
  const questions = steady(openQuestions(log, sets), before.questions);
  const targets = [...log.sets, ...upcoming].map(({ target }) => target);
  const isSamePlan =
    before.plan?.sets.length === targets.length &&
    targets.every((target, position) => target === before.plan.sets[position]);

  return {
    plan: isSamePlan ? before.plan : { ...plan, sets: targets },
    sets,
    next: steady(next, before.next),
    isWaiting: state === 'resting' || (state === 'active' && !firstRep),
    isRunOn: !isOver && runId !== null && [set.reps.at(-1)?.runId, closingRunId].includes(runId),
    // A load cell that reads nothing at rest may be sound, so that shows only in a rep.
    hasLoadReading: workout.hasLoadReading && (!firstRep || set.measuredKg !== null),
    canAddSet: !isOver && targets.length < WORKOUT_SETS.max,
    cue: steady(notice ? cue(notice.code) : cueFor(set, usualRangeCm), before.cue),
    question: questionForNow(questions, sets),
    questions,
    rangeMark: firstRep
      ? steady(rangeMarkOf(firstRep, machineFunction.startsAt), before.rangeMark)
      : null,
    usualRangeCm,
    session: isOver ? steady(toSession(workout, sets), before.session) : null,
  };
}
