import { kcalFor } from '@gym-station/core/motion';
import { round } from '@gym-station/core/numbers';
import { readableBy } from '../access.js';
import { matching } from '../sessions/filters.js';
import { subtotals, total, totalsBy } from './totals.js';

const EXERCISE = ['machineId', 'functionId', 'muscleGroup'];
const SUMMED = ['sets', 'reps', 'fullRangeReps', 'workJ', 'loadKgSum', 'rangeCmSum', 'speedMpsSum'];

function trainingIn(groups) {
  const [reps, workJ] = [total(groups, 'reps'), total(groups, 'workJ')];
  const perRep = (name, decimals) => (reps > 0 ? round(total(groups, name) / reps, decimals) : 0);
  return {
    sessions: total(groups, 'sessions'),
    sets: total(groups, 'sets'),
    reps,
    workJ: round(workJ, 1),
    kcal: round(kcalFor(workJ), 2),
    maxLoadKg: groups.reduce((max, { maxLoadKg }) => Math.max(max, maxLoadKg), 0),
    avgLoadKg: perRep('loadKgSum', 1),
    avgRangeCm: perRep('rangeCmSum', 1),
    avgSpeedMps: perRep('speedMpsSum', 3),
    fullRangeShare: perRep('fullRangeReps', 3),
  };
}

/** A year has a thousand groups and few machines, so names are fetched once and not joined. */
async function withNames(db, groups) {
  if (groups.length === 0) return [];
  const functions = await db
    .selectFrom('functions')
    .innerJoin('machines', 'machines.id', 'functions.machineId')
    .select(['gymId', 'machineId', 'machines.name as machineName'])
    .select(['functions.id as functionId', 'functions.name as functionName'])
    .where('machineId', 'in', [...new Set(groups.map(({ machineId }) => machineId))])
    .execute();
  const keyOf = ({ machineId, functionId }) => `${machineId}\n${functionId}`;
  const names = new Map(functions.map((each) => [keyOf(each), each]));

  return groups.map((group) => {
    const { period, muscleGroup } = group;
    return Object.assign(trainingIn([group]), { period, muscleGroup }, names.get(keyOf(group)));
  });
}

/** A person's training over time, from those of their sessions that the reader may see. */
export async function readProgress({ db }, readerId, { by, ...filters }) {
  const groups = await db
    .selectFrom('sessions')
    .select([`${by} as period`, ...EXERCISE, db.fn.max('maxLoadKg').as('maxLoadKg')])
    .select(subtotals(SUMMED))
    .where(matching(filters))
    .where(readableBy(db, readerId))
    .groupBy([by, ...EXERCISE])
    .orderBy(by, 'desc')
    .execute();

  return {
    items: await withNames(db, groups),
    byPeriod: totalsBy(groups, 'period', trainingIn),
    byMuscleGroup: totalsBy(groups, 'muscleGroup', trainingIn).sort((a, b) => b.reps - a.reps),
    totals: trainingIn(groups),
    nextCursor: null,
  };
}
