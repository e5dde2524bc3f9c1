import { giveWay, inTransaction, withSessionsHeld } from '../database/transaction.js';
import { addMissingResults } from '../records/results.js';
import { rebuildAttendance } from './attendance.js';
import { addMonths } from './calendar.js';
import { rebuildUsage, recountMonth } from './usage.js';

/** Works out all totals afresh from the sessions. */
export const rebuildTotals = (outer) =>
  withSessionsHeld(outer, async (context) => {
    await rebuildUsage(context);
    await rebuildAttendance(context);
    await addMissingResults(context);
  });

/** Builds the totals of sessions that were stored before totals were kept. */
const buildMissingTotals = (outer, onStart) =>
  inTransaction(outer, async (context) => {
    const note = context.db.deleteFrom('settings').where('name', '=', 'totalsMissing');
    if (!(await note.returning('name').executeTakeFirst())) return;
    onStart?.();
    await rebuildTotals(context);
  });

/** Call in the transaction that changes a gym's time zone, and `refreshTotals` after it. */
export const markTotalsStale = (outer, gymId) =>
  withSessionsHeld(outer, async ({ db }) => {
    const counted = await db
      .selectFrom('usageTotals')
      .select('period')
      .distinct()
      .where((eb) => eb.and({ gymId, span: 'month' }))
      .execute();
    if (counted.length === 0) return;

    // A session near a month's end may now belong to a month that had none.
    const months = counted.flatMap(({ period }) => [-1, 0, 1].map((n) => addMonths(period, n)));
    await db
      .insertInto('staleMonths')
      .values(Array.from(new Set(months), (month) => ({ gymId, month })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

async function refreshOneMonth(context) {
  const { db } = context;
  const stale = await db
    .selectFrom('staleMonths')
    .innerJoin('gyms', 'gyms.id', 'gymId')
    .select(['gymId', 'month', 'timeZone'])
    .orderBy('month', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!stale) return false;

  await recountMonth(context, stale);
  await db
    .deleteFrom('staleMonths')
    .where((eb) => eb.and({ gymId: stale.gymId, month: stale.month }))
    .execute();
  return true;
}

/** Recounts the months that are marked stale, one at a time so that uploads go on in between. */
export async function refreshTotals(context) {
  while (await withSessionsHeld(context, refreshOneMonth)) await giveWay();
}

/** Before serving: finishes what an upgrade, or a stop during a change of time zone, left to do. */
export const completeTotals = (database, onUpgrade) =>
  database.withoutTimeLimit(async (context) => {
    await buildMissingTotals(context, onUpgrade);
    await refreshTotals(context);
  });
