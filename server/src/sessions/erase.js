import { notFound } from '../http/errors.js';

/** A session's content. Its id, gym and owner outlive it, so that a retry cannot bring it back. */
export const NO_CONTENT = {
  receivedAt: null,
  startedAt: null,
  machineId: null,
  functionId: null,
  muscleGroup: null,
  day: null,
  week: null,
  hour: null,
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
};

/** Empties the sessions with these column values, and moves them to the end of the feed. */
function erase({ db, engine }, values) {
  const moved = db
    .selectFrom('sessions')
    .select(['id as movedId', engine.feed.nextPositions.as('newPosition')])
    .where((eb) => eb.and(values));
  return db
    .updateTable('sessions')
    .from(moved.as('moved'))
    .set((eb) => ({ ...NO_CONTENT, position: eb.ref('newPosition') }))
    .whereRef('id', '=', 'movedId')
    .where('recorded', 'is not', null)
    .executeTakeFirst();
}

export async function eraseOwnSession(context, id, userId) {
  const { numUpdatedRows } = await erase(context, { id, userId });
  if (numUpdatedRows === 0n) throw notFound('session');
}

/** Erases all of a person's sessions, and then that they were theirs. */
export async function eraseSessionsOf(context, userId) {
  const { db } = context;
  await erase(context, { userId });
  await db.updateTable('sessions').set({ userId: null }).where('userId', '=', userId).execute();
}
