// A plan is `{ sets: [{ kind, reps, loadKg, restS }] }`, in which each load is a target. It may also
// have an `id`, a `tempo`, a `stopAtSpeedLossPercent`, and `enteredKg` if the lifter gave the load.
import { REST_S, TARGET_REPS, TARGET_SETS, WORKOUT_SETS } from '../limits.js';
import { clamp } from '../numbers.js';
import { stepLoad } from '../units.js';
import { toPlannedSet } from './fields.js';

const WARM_UP = { shareOfLoad: 0.5, reps: 10, longestRestS: 45 };

/** Setup's four steppers. */
export const DEFAULT_SETUP = {
  targetSets: TARGET_SETS.initial,
  targetReps: TARGET_REPS.initial,
  restS: REST_S.initial,
  loadKg: null,
};

const isWarmUp = (set) => set.kind === 'warmup';

export const planFromSetup = ({ targetSets, targetReps: reps, restS, loadKg }) => ({
  sets: Array.from({ length: targetSets }, () => ({ kind: 'work', reps, loadKg, restS })),
  enteredKg: loadKg,
});

/** The plan with every default filled in, and without what a workout has no use for. */
export const completePlan = ({ id, sets, tempo, stopAtSpeedLossPercent }) => ({
  id: id ?? null,
  sets: sets.map((set) => ({
    kind: 'work',
    loadKg: null,
    restS: REST_S.initial,
    ...toPlannedSet(set),
  })),
  tempo: tempo ?? null,
  stopAtSpeedLossPercent: stopAtSpeedLossPercent ?? null,
});

const nearestStep = (value, { min, max, step }) => clamp(Math.round(value / step) * step, min, max);

/** The steppers that come nearest to a plan's work sets. */
export function setupFromPlan(plan) {
  const { sets } = completePlan(plan);
  const workSets = sets.filter((set) => set.kind === 'work');
  const { reps, restS, loadKg } = workSets[0] ?? sets[0];
  return {
    targetSets: nearestStep(workSets.length, TARGET_SETS),
    targetReps: nearestStep(reps, TARGET_REPS),
    restS: nearestStep(restS, REST_S),
    loadKg,
  };
}

function plateAtOrUnder(loadKg, weightUnit) {
  const aboveKg = stepLoad(loadKg, 1, weightUnit);
  return stepLoad(aboveKg, -1, weightUnit);
}

/** The plan with a light set before its first. */
export function withWarmUp(plan, weightUnit) {
  const [first] = completePlan(plan).sets;
  if (isWarmUp(first) || plan.sets.length >= WORKOUT_SETS.max) return plan;
  const warmUp = {
    kind: 'warmup',
    reps: WARM_UP.reps,
    loadKg: first.loadKg && plateAtOrUnder(first.loadKg * WARM_UP.shareOfLoad, weightUnit),
    restS: Math.min(first.restS, WARM_UP.longestRestS),
  };
  return { ...plan, sets: [warmUp, ...plan.sets] };
}
