import { kcalFor } from '@gym-station/core/motion';
import { round } from '@gym-station/core/numbers';
import { mayFollow } from '../access.js';
import { findUser } from '../accounts/users.js';
import { preparedByShape } from '../database/prepared.js';
import { groupedBy } from '../groupedBy.js';
import { notFound } from '../http/errors.js';
import { longRead } from '../http/longRead.js';
import { loadNames } from '../machines/names.js';
import { readableSessionsOf } from '../sessions/history.js';
import { periodOf } from '../sessions/period.js';
import { filtersIn } from '../sessions/search.js';
import { localTime } from '../time.js';
import { timeZonesOf } from '../totals/calendar.js';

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

/** One `{ [column]: value, ...totals }` for each value of `column`. */
const totalsBy = (rows, column) =>
  Array.from(
    groupedBy(rows, (row) => row[column]),
    ([value, group]) => ({ [column]: value, ...trainingIn(group) }),
  );

const itemKey = ({ period, muscleGroup, machineId, functionId }) =>
  `${period} ${muscleGroup} ${machineId}\n${functionId}`;

async function itemsOf(context, sessions) {
  const namesOf = await loadNames(context, sessions);
  return Array.from(groupedBy(sessions, itemKey).values(), (group) => {
    const { period, muscleGroup, gymId, machineId, functionId } = group[0];
    const place = { period, muscleGroup, gymId, machineId, functionId };
    return Object.assign(place, namesOf(group[0]), trainingIn(group));
  });
}

const selectFigures = preparedByShape((context, wanted) =>
  readableSessionsOf(context, wanted)
    .select(['gymId', 'machineId', 'functionId', 'muscleGroup', 'startedAt', 'receivedAt'])
    .select(['sets', 'reps', 'fullRangeReps', 'workJ'])
    .select(['maxLoadKg', 'loadKgSum', 'rangeCmSum', 'speedMpsSum'])
    .orderBy('startedAt', 'desc'),
);

/**
 * A person's training over time, from those of their sessions that the reader may see. Few use one
 * function twice in a day, so keeping daily totals of it would save hardly a row.
 */
export const readProgress = longRead(import.meta, async (context, readerId, query) => {
  const { user, by } = query;
  const { id: userId } = (await findUser(context, user)) ?? {};
  if (!userId || !(await mayFollow(context, readerId, userId))) throw notFound('user');

  const sessions = await selectFigures(context, {
    readerId,
    filters: filtersIn({ ...query, userId }),
    period: await periodOf(context, query),
  });
  const timeZones = await timeZonesOf(context, sessions);
  for (const session of sessions) {
    session.period = localTime(session.startedAt, timeZones.get(session.gymId))[by];
  }
  // Between gyms in different time zones, a later start can fall on an earlier day.
  sessions.sort((a, b) => (a.period < b.period) - (a.period > b.period));

  return JSON.stringify({
    items: await itemsOf(context, sessions),
    byPeriod: totalsBy(sessions, 'period'),
    byMuscleGroup: totalsBy(sessions, 'muscleGroup').sort((a, b) => b.reps - a.reps),
    totals: trainingIn(sessions),
    nextCursor: null,
  });
});
