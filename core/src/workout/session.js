import { kcalFor } from '../motion/index.js';
import { mean, round, sum } from '../numbers.js';
import { setupFromPlan } from './plan.js';

export const averageRangeCm = (reps) => round(mean(reps.map((rep) => rep.rangeCm)), 2);

/** Rounded once, here, so that the live screen and the record agree to the last digit. */
export const workTotals = (workJ) => ({
  totalWorkJ: round(workJ, 2),
  kcal: round(kcalFor(workJ), 4),
});

/** What was asked at Start, which the record keeps whatever becomes of the plan. */
function targetsOf(plan) {
  const { id, sets, tempo, stopAtSpeedLossPercent } = plan;
  const { targetSets, targetReps, restS } = setupFromPlan(plan);
  return {
    targetSets,
    targetReps,
    restS,
    plannedSets: sets,
    ...(id && { planId: id }),
    ...(tempo && { tempo }),
    ...(stopAtSpeedLossPercent && { stopAtSpeedLossPercent }),
  };
}

/** The Session that the tablet stores and the API takes. A set with no rep is left out. */
export function toSession(workout, describedSets) {
  const { identity, machineFunction, log, state, endReason, toDateMs } = workout;
  const sets = describedSets.flatMap((set) => set.parts);
  const reps = sets.flatMap((set) => set.reps);
  const dateOf = (clockMs) => new Date(clockMs + toDateMs).toISOString();
  return {
    ...identity,
    anonymous: identity.userId === null,
    functionId: machineFunction.id,
    muscleGroup: machineFunction.muscleGroup,
    ...targetsOf(log.plan),
    sets,
    ...workTotals(sum(describedSets.map((set) => set.workJ))),
    avgRangeCm: averageRangeCm(reps),
    totalReps: reps.length,
    startedAt: dateOf(workout.startedAtMs),
    endedAt: dateOf(Math.max(workout.startedAtMs, workout.endedAtMs)),
    state,
    ...(endReason && { endReason }),
    syncState: 'pending',
  };
}

/** Closes the last saved record of a workout whose app was killed. */
export const asInterrupted = (session) => ({
  ...session,
  state: 'aborted',
  endReason: 'interrupted',
});

/** A session's sets as the lifter saw them: the `parts` of a split set are joined again. */
export function wholeSets(storedSets) {
  const sets = [];
  for (const part of storedSets) {
    const { setNumber, kind = 'work', targetReps = null, targetLoadKg = null } = part;
    if (setNumber === undefined || setNumber !== sets.at(-1)?.number) {
      const number = setNumber ?? sets.length + 1;
      sets.push({ number, kind, targetReps, targetLoadKg, parts: [], reps: [] });
    }
    sets.at(-1).parts.push(part);
    sets.at(-1).reps.push(...part.reps);
  }
  return sets;
}
