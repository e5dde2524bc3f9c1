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

const erase = ({ db, engine }, id, userId) =>
  db
    .updateTable('sessions')
    .set({ ...NO_CONTENT, position: engine.feed.nextPosition })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .where('recorded', 'is not', null)
    .returning('id')
    .executeTakeFirst();

export async function eraseOwnSession(context, id, userId) {
  if (!(await erase(context, id, userId))) throw notFound('session');
}

/** Erases all of a person's sessions, and then that they were theirs. */
export async function eraseSessionsOf(context, userId) {
  const { db } = context;
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  for (const { id } of sessions) await erase(context, id, userId);
  await db.updateTable('sessions').set({ userId: null }).where('userId', '=', userId).execute();
}
