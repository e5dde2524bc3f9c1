import { TARGET_REPS, WORKOUT_SETS } from '../limits.js';
import { kcalFor } from '../motion/index.js';
import { clamp, round, sum } from '../numbers.js';
import { asTarget } from './loads.js';
import { planFromSetup } from './plan.js';
import { averageRangeCm } from './session.js';

const repsOf = (sets) => sets.flatMap((set) => set.reps);

/** A session as its owner's "last time", which leaves out what someone else may have lifted. */
export function toLastSession(session) {
  const { functionId, startedAt, targetSets, targetReps, restS } = session;
  const sets = session.sets.filter((set) => !set.unconfirmed && set.reps.length > 0);
  if (sets.length === 0) return null;

  const unconfirmedReps = repsOf(session.sets.filter((set) => set.unconfirmed));
  return {
    functionId,
    startedAt,
    targetSets,
    targetReps,
    restS,
    loadKg: sets.at(-1).loadKg,
    totalSets: sets.length,
    totalReps: session.totalReps - unconfirmedReps.length,
    avgRangeCm: unconfirmedReps.length === 0 ? session.avgRangeCm : averageRangeCm(repsOf(sets)),
    totalWorkJ: round(session.totalWorkJ - sum(unconfirmedReps.map((rep) => rep.workJ)), 2),
    sets: sets.map((set) => ({
      kind: set.kind ?? 'work',
      reps: set.reps.length,
      loadKg: set.loadKg,
      restS: set.restS ?? restS,
    })),
  };
}

/** The plan that repeats a last session. An older server does not tell it set by set. */
export function planFromLast(last) {
  const sets = last.sets ?? planFromSetup(last).sets;
  return {
    sets: sets.slice(0, WORKOUT_SETS.max).map((set) => ({
      ...set,
      reps: clamp(set.reps, TARGET_REPS.min, TARGET_REPS.max),
      loadKg: asTarget(set.loadKg),
    })),
  };
}

/** What was done last time for each planned set, or null. A new warm-up shifts no work set. */
export function lastTimeFor(plannedSets, last) {
  const unmatched = [...(last?.sets ?? [])];
  return plannedSets.map(({ kind = 'work' }) => {
    const position = unmatched.findIndex((set) => set.kind === kind);
    if (position < 0) return null;
    const [{ reps, loadKg }] = unmatched.splice(position, 1);
    return { reps, loadKg: asTarget(loadKg) };
  });
}

/** How much a session's totals exceed those of the person's last one. */
export const compareWithLast = (session, last) => ({
  sets: session.sets.length - last.totalSets,
  reps: session.totalReps - last.totalReps,
  rangeCm: session.avgRangeCm - last.avgRangeCm,
  workJ: session.totalWorkJ - last.totalWorkJ,
  kcal: kcalFor(session.totalWorkJ - last.totalWorkJ),
});
