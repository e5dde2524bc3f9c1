import { readableBy } from '../access.js';
import { matching } from '../sessions/filters.js';
import { subtotals, totalsBy, totalsOf } from './totals.js';

const EXERCISE = ['muscleGroup', 'machineId', 'functionId'];

/** A person's training over time, from those of their sessions that the reader may see. */
export async function readProgress({ db }, readerId, { by, ...filters }) {
  const grouped = db
    .selectFrom('sessions')
    .select([`${by} as period`, ...EXERCISE])
    .select(subtotals)
    .where(matching(filters))
    .where(readableBy(db, readerId))
    .groupBy([by, ...EXERCISE]);

  const groups = await db
    .selectFrom(grouped.as('grouped'))
    .innerJoin('machines', 'machines.id', 'grouped.machineId')
    .innerJoin('functions', (join) =>
      join
        .onRef('functions.machineId', '=', 'grouped.machineId')
        .onRef('functions.id', '=', 'grouped.functionId'),
    )
    .selectAll('grouped')
    .select(['machines.gymId', 'machines.name as machineName', 'functions.name as functionName'])
    .orderBy('period', 'desc')
    .orderBy('functions.name')
    .orderBy('grouped.machineId')
    .execute();

  return {
    items: groups.map((group) => ({ ...group, ...totalsOf([group]) })),
    byPeriod: totalsBy(groups, 'period'),
    byMuscleGroup: totalsBy(groups, 'muscleGroup').sort((a, b) => b.reps - a.reps),
    totals: totalsOf(groups),
    nextCursor: null,
  };
}
