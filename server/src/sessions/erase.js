import { erasableBy } from '../access.js';
import { giveWay, withSessionsHeld } from '../database/transaction.js';
import { notFound } from '../http/errors.js';
import { removeFromTotals } from '../totals/totals.js';

const ERASED_AT_ONCE = 15;
const DISOWNED_AT_ONCE = 500;

/** A session's content. Its id, gym and owner outlive it, so that a retry cannot bring it back. */
export const NO_CONTENT = {
  receivedAt: null,
  startedAt: null,
  wrongClock: null,
  machineId: null,
  functionId: null,
  muscleGroup: null,
  sets: null,
  reps: null,
  fullRangeReps: null,
  workJ: null,
  activeMs: null,
  maxLoadKg: null,
  loadKgSum: null,
  rangeCmSum: null,
  speedMpsSum: null,
  recorded: null,
  summary: null,
};

// Only sessions that release 1.1.0 stored have these.
const NO_LOCAL_TIME = { day: null, week: null, hour: null };

const FIGURES = Object.keys(NO_CONTENT).filter((column) => column !== 'recorded');

/** Empties the sessions that `choose` selects, moves them to the end of the feed, and counts them. */
const erase = (outer, choose) =>
  withSessionsHeld(outer, async (context) => {
    const { db, engine } = context;
    const sessions = db
      .selectFrom('sessions')
      .select(['id', 'position', 'gymId', 'userId', ...FIGURES]);
    const rows = await choose(sessions.where('startedAt', 'is not', null)).execute();
    if (rows.length === 0) return 0;

    const moved = db
      .selectFrom('sessions')
      .select(['id as movedId', engine.feed.nextPositions.as('newPosition')])
      .where(
        'position',
        'in',
        rows.map(({ position }) => position),
      );
    await db
      .updateTable('sessions')
      .from(moved.as('moved'))
      .set((eb) => ({ ...NO_CONTENT, ...NO_LOCAL_TIME, position: eb.ref('newPosition') }))
      .whereRef('id', '=', 'movedId')
      .execute();
    await removeFromTotals(context, rows);
    return rows.length;
  });

export async function eraseSession(context, userId, id) {
  const count = await erase(context, (sessions) =>
    sessions.where('id', '=', id).where(erasableBy(context, userId)),
  );
  if (count === 0) throw notFound('session');
}

async function disownErased({ db }, userId) {
  const erased = db
    .selectFrom('sessions')
    .select('position')
    .where('userId', '=', userId)
    .where('startedAt', 'is', null)
    .limit(DISOWNED_AT_ONCE);
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ userId: null })
    .where('position', 'in', erased)
    .executeTakeFirst();
  return numUpdatedRows;
}

/** Erases all of a person's sessions, and then that they were theirs, a few at a time. */
export async function eraseSessionsOf(context, userId) {
  const newest = (sessions) =>
    sessions.where('userId', '=', userId).orderBy('startedAt', 'desc').limit(ERASED_AT_ONCE);
  while ((await erase(context, newest)) > 0) await giveWay();
  while ((await disownErased(context, userId)) > 0) await giveWay();
}
