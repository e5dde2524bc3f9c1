import { round } from '@gym-station/core/numbers';
import { matching } from '../sessions/filters.js';
import { groupedBy, subtotals, total, totalsBy } from './totals.js';

const MACHINE_HOUR = ['day', 'hour', 'machineId'];

const usageIn = (groups) => ({
  sessions: total(groups, 'sessions'),
  anonymousSessions: total(groups, 'sessions') - total(groups, 'identified'),
  sets: total(groups, 'sets'),
  reps: total(groups, 'reps'),
  workJ: round(total(groups, 'workJ'), 1),
  activeMs: round(total(groups, 'activeMs')),
});

/** How a gym's machines were used. Idle machines are listed too; idle days and hours are not. */
export async function readUsage({ db }, filters) {
  const [groups, machines] = await Promise.all([
    db
      .selectFrom('sessions')
      .select([...MACHINE_HOUR, db.fn.count('userId').as('identified')])
      .select(subtotals(['sets', 'reps', 'workJ', 'activeMs']))
      .where(matching(filters))
      .groupBy(MACHINE_HOUR)
      .orderBy('day', 'desc')
      .execute(),
    db
      .selectFrom('machines')
      .select(['id', 'name'])
      .where('gymId', '=', filters.gymId)
      .orderBy('name')
      .execute(),
  ]);

  const used = groupedBy(groups, 'machineId');
  return {
    byMachine: machines
      .map(({ id, name }) => ({ machineId: id, machineName: name, ...usageIn(used.get(id) ?? []) }))
      .sort((a, b) => b.sessions - a.sessions),
    byDay: totalsBy(groups, 'day', usageIn),
    byHour: totalsBy(groups, 'hour', usageIn).sort((a, b) => a.hour - b.hour),
    totals: usageIn(groups),
  };
}
