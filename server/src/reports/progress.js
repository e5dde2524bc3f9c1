import { kcalFor } from '@gym-station/core/motion';
import { round } from '@gym-station/core/numbers';
import { readableBy } from '../access.js';
import { matching } from '../sessions/filters.js';
import { groupedBy, totalsBy } from './totals.js';

function trainingIn(sessions) {
  let [sets, reps, fullRangeReps, workJ] = [0, 0, 0, 0];
  let [maxLoadKg, loadKgSum, rangeCmSum, speedMpsSum] = [0, 0, 0, 0];
  for (const session of sessions) {
    sets += session.sets;
    reps += session.reps;
    fullRangeReps += session.fullRangeReps;
    workJ += session.workJ;
    maxLoadKg = Math.max(maxLoadKg, session.maxLoadKg);
    loadKgSum += session.loadKgSum;
    rangeCmSum += session.rangeCmSum;
    speedMpsSum += session.speedMpsSum;
  }

  const perRep = (sum, decimals) => (reps > 0 ? round(sum / reps, decimals) : 0);
  return {
    sessions: sessions.length,
    sets,
    reps,
    workJ: round(workJ, 1),
    kcal: round(kcalFor(workJ), 2),
    maxLoadKg,
    avgLoadKg: perRep(loadKgSum, 1),
    avgRangeCm: perRep(rangeCmSum, 1),
    avgSpeedMps: perRep(speedMpsSum, 3),
    fullRangeShare: perRep(fullRangeReps, 3),
  };
}

const functionKey = ({ machineId, functionId }) => `${machineId}\n${functionId}`;
const itemKey = (session) => `${session.period} ${session.muscleGroup} ${functionKey(session)}`;

/** A year has a thousand items and few machines, so names are fetched once and not joined. */
async function itemsOf(db, sessions) {
  if (sessions.length === 0) return [];
  const functions = await db
    .selectFrom('functions')
    .innerJoin('machines', 'machines.id', 'functions.machineId')
    .select(['gymId', 'machineId', 'machines.name as machineName'])
    .select(['functions.id as functionId', 'functions.name as functionName'])
    .where('machineId', 'in', [...new Set(sessions.map(({ machineId }) => machineId))])
    .execute();
  const names = new Map(functions.map((each) => [functionKey(each), each]));

  return Array.from(groupedBy(sessions, itemKey).values(), (group) => {
    const { period, muscleGroup } = group[0];
    const named = names.get(functionKey(group[0]));
    return Object.assign(trainingIn(group), { period, muscleGroup }, named);
  });
}

/**
 * A person's training over time, from those of their sessions that the reader may see. Few use one
 * function twice in a day, so grouping in the database would cost a sort and save hardly a row.
 */
export async function readProgress({ db }, readerId, { by, ...filters }) {
  const sessions = await db
    .selectFrom('sessions')
    .select([`${by} as period`, 'machineId', 'functionId', 'muscleGroup', 'maxLoadKg', 'workJ'])
    .select(['sets', 'reps', 'fullRangeReps', 'loadKgSum', 'rangeCmSum', 'speedMpsSum'])
    .where(matching(filters))
    .where(readableBy(db, readerId))
    .orderBy('startedAt', 'desc')
    .execute();
  // Between gyms in different time zones, a later start can fall on an earlier day.
  sessions.sort((a, b) => (a.period < b.period) - (a.period > b.period));

  return {
    items: await itemsOf(db, sessions),
    byPeriod: totalsBy(sessions, 'period', trainingIn),
    byMuscleGroup: totalsBy(sessions, 'muscleGroup', trainingIn).sort((a, b) => b.reps - a.reps),
    totals: trainingIn(sessions),
    nextCursor: null,
  };
}
