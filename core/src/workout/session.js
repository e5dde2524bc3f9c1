import { kcalFor } from '../motion/index.js';
import { mean, median, round, sum } from '../numbers.js';

export const averageRangeCm = (reps) => round(mean(reps.map((rep) => rep.rangeCm)), 2);

const toRepRecord = (rep) => ({
  index: rep.index,
  rangeCm: rep.rangeCm,
  concentricMs: rep.concentricMs,
  eccentricMs: rep.eccentricMs,
  peakKg: rep.peakKg,
  workJ: rep.workJ,
  meanSpeedMps: rep.meanSpeedMps,
  meanPowerW: rep.meanPowerW,
  feedback: rep.feedback,
});

export const toSetRecord = ({ index, enteredKg, reps }) => ({
  index,
  reps: reps.map(toRepRecord),
  durationMs: Math.round(sum(reps.map((rep) => rep.spanMs))),
  loadKg: enteredKg ?? round(median(reps.map((rep) => rep.peakKg)), 2),
  avgRangeCm: averageRangeCm(reps),
});

/** Rounded once, here, so that the live screen and the record agree to the last digit. */
export const workTotals = (workJ) => ({
  totalWorkJ: round(workJ, 2),
  kcal: round(kcalFor(workJ), 4),
});

/** The Session that the tablet stores and the API takes. A set with no rep is left out. */
export function toSession({ identity, machineFunction, plan, sets, workJ, ...course }) {
  const reps = sets.flatMap((set) => set.reps);
  return {
    ...identity,
    anonymous: identity.userId === null,
    functionId: machineFunction.id,
    muscleGroup: machineFunction.muscleGroup,
    targetSets: plan.targetSets,
    targetReps: plan.targetReps,
    restS: plan.restS,
    sets: sets.filter((set) => set.reps.length > 0).map(toSetRecord),
    ...workTotals(workJ),
    avgRangeCm: averageRangeCm(reps),
    totalReps: reps.length,
    startedAt: new Date(course.startedAtMs).toISOString(),
    endedAt: new Date(course.endedAtMs).toISOString(),
    state: course.state,
    ...(course.endReason && { endReason: course.endReason }),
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
