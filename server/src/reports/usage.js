import { UPLOAD } from '@gym-station/core/limits';
import { round, sum } from '@gym-station/core/numbers';
import { requireRole, STAFF_ROLES } from '../access.js';
import { inSnapshot } from '../database/transaction.js';
import { groupedBy } from '../groupedBy.js';
import { longRead } from '../http/longRead.js';
import { countMembers } from '../totals/attendance.js';
import { firstInstant, lastInstant, timeZonesOf } from '../totals/calendar.js';
import { usageBetween } from '../totals/usage.js';

const ALL_TIME = { from: `${UPLOAD.year.min}-01-01`, to: `${UPLOAD.year.max}-12-31` };

function usageIn(rows = []) {
  const total = (name) => sum(rows.map((row) => row[name]));
  return {
    sessions: total('sessions'),
    anonymousSessions: total('anonymousSessions'),
    sets: total('sets'),
    reps: total('reps'),
    workJ: round(total('workMilliJ') / 1_000, 1),
    activeMs: total('activeMs'),
  };
}

/** How a gym's machines were used. Idle machines are listed too; idle days and hours are not. */
async function usageOf(context, { id: gymId, from = ALL_TIME.from, to = ALL_TIME.to }) {
  const timeZone = (await timeZonesOf(context, [{ gymId }])).get(gymId);
  const range = {
    gymId,
    timeZone,
    fromMs: firstInstant(from, timeZone),
    toMs: lastInstant(to, timeZone),
  };
  const rows = (await usageBetween(context, range)).filter(({ sessions }) => sessions > 0);
  const machines = await context.db
    .selectFrom('machines')
    .select(['id', 'name'])
    .where('gymId', '=', gymId)
    .orderBy('name')
    .execute();

  const facets = groupedBy(rows, ({ facet }) => facet);
  const partsOf = (facet) => groupedBy(facets.get(facet) ?? [], ({ part }) => part);
  const used = partsOf('machine');
  return {
    byMachine: machines
      .map(({ id, name }) => ({ machineId: id, machineName: name, ...usageIn(used.get(id)) }))
      .sort((a, b) => b.sessions - a.sessions),
    byDay: Array.from(partsOf('day'), ([day, group]) => ({ day, ...usageIn(group) })).sort(
      (a, b) => (a.day < b.day ? 1 : -1),
    ),
    byHour: Array.from(partsOf('hour'), ([hour, group]) => ({
      hour: Number(hour),
      ...usageIn(group),
    })).sort((a, b) => a.hour - b.hour),
    totals: { ...usageIn(facets.get('hour')), members: await countMembers(context, range) },
  };
}

export const readUsage = longRead(import.meta, async (outer, userId, parameters) => {
  await requireRole(outer, { account: { userId } }, parameters.id, STAFF_ROLES);
  return JSON.stringify(await inSnapshot(outer, (context) => usageOf(context, parameters)));
});
