import { matching } from '../sessions/filters.js';
import { subtotals, totalsBy, totalsOf } from './totals.js';

const MACHINE_HOUR = ['day', 'hour', 'machineId'];

/** How a gym's machines were used. Idle machines are listed too; idle days and hours are not. */
export async function readUsage({ db }, filters) {
  const [groups, machines] = await Promise.all([
    db
      .selectFrom('sessions')
      .select(MACHINE_HOUR)
      .select(subtotals)
      .where(matching(filters))
      .groupBy(MACHINE_HOUR)
      .orderBy('day', 'desc')
      .execute(),
    db
      .selectFrom('machines')
      .select(['id as machineId', 'name as machineName'])
      .where('gymId', '=', filters.gymId)
      .orderBy('name')
      .execute(),
  ]);

  const used = new Map(totalsBy(groups, 'machineId').map((totals) => [totals.machineId, totals]));
  return {
    byMachine: machines
      .map((machine) => ({ ...machine, ...(used.get(machine.machineId) ?? totalsOf([])) }))
      .sort((a, b) => b.sessions - a.sessions),
    byDay: totalsBy(groups, 'day'),
    byHour: totalsBy(groups, 'hour').sort((a, b) => a.hour - b.hour),
    totals: totalsOf(groups),
  };
}
