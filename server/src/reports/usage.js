import { round, sum } from '@gym-station/core/numbers';
import { sql } from 'kysely';
import { matching } from '../sessions/filters.js';
import { groupedBy, totalsBy } from './totals.js';

const KEYS = ['day', 'hour', 'machineId'];
const SUMMED = ['sets', 'reps', 'workJ', 'activeMs'];

function usageIn(subtotals) {
  const total = (name) => sum(subtotals.map((subtotal) => subtotal[name]));
  return {
    sessions: total('sessions'),
    anonymousSessions: total('sessions') - total('identified'),
    sets: total('sets'),
    reps: total('reps'),
    workJ: round(total('workJ'), 1),
    activeMs: round(total('activeMs')),
  };
}

/** A row for each hour of each day, then one for each machine. The keys of the other are null. */
function readSubtotals(db, filters) {
  const subtotalsBy = (keys) =>
    db
      .selectFrom('chosen')
      .select(KEYS.map((key) => (keys.includes(key) ? key : sql.lit(null).as(key))))
      .select([db.fn.countAll().as('sessions'), db.fn.count('userId').as('identified')])
      .select(SUMMED.map((column) => db.fn.sum(column).as(column)))
      .groupBy(keys);

  // One statement, so that both see the same sessions and the table is read once.
  return db
    .with('chosen', (query) =>
      query
        .selectFrom('sessions')
        .select([...KEYS, ...SUMMED, 'userId'])
        .where(matching(filters)),
    )
    .selectFrom(
      subtotalsBy(['day', 'hour'])
        .unionAll(subtotalsBy(['machineId']))
        .as('subtotals'),
    )
    .selectAll()
    .orderBy('day', 'desc')
    .execute();
}

/** How a gym's machines were used. Idle machines are listed too; idle days and hours are not. */
export async function readUsage({ db }, filters) {
  const [subtotals, machines] = await Promise.all([
    readSubtotals(db, filters),
    db
      .selectFrom('machines')
      .select(['id', 'name'])
      .where('gymId', '=', filters.gymId)
      .orderBy('name')
      .execute(),
  ]);

  const used = groupedBy(subtotals, ({ machineId }) => machineId);
  const hours = used.get(null) ?? [];
  return {
    byMachine: machines
      .map(({ id, name }) => ({ machineId: id, machineName: name, ...usageIn(used.get(id) ?? []) }))
      .sort((a, b) => b.sessions - a.sessions),
    byDay: totalsBy(hours, 'day', usageIn),
    byHour: totalsBy(hours, 'hour', usageIn).sort((a, b) => a.hour - b.hour),
    totals: usageIn(hours),
  };
}
