import { millisecondsInDay } from 'date-fns/constants';
import { firstReadable, readableBy } from '../access.js';
import { findUser } from '../accounts/users.js';
import { notFound } from '../http/errors.js';
import { pager } from '../http/pages.js';
import { matching } from './filters.js';
import { namedSessions, pageJson, sessionJson } from './present.js';

const NEWEST_KEYS = ['sessions.startedAt', 'sessions.position'];

/** For finding someone's last session. One that a wrong clock dated in the future is not it. */
export const latestFirst =
  ({ now }) =>
  (sessions) =>
    sessions
      .where('sessions.startedAt', '<', now() + millisecondsInDay)
      .orderBy('sessions.startedAt', 'desc')
      .orderBy('sessions.position', 'desc');

export async function readSession({ db }, readerId, id) {
  const row = await namedSessions(db)
    .where(matching({}))
    .where('sessions.id', '=', id)
    .where(readableBy(db, readerId))
    .executeTakeFirst();
  if (!row) throw notFound('session');
  return sessionJson(row);
}

export async function listSessions(context, readerId, { limit, cursor, ...filters }) {
  const { db } = context;
  const { narrow, finish } = pager(context, NEWEST_KEYS, { limit, cursor });
  if (filters.userId) filters.userId = (await findUser(context, filters.userId))?.id ?? '';
  const condition = matching(filters);

  // One person's sessions are few, so checking each is cheaper than searching every scope.
  const positions =
    filters.userId === undefined
      ? firstReadable(context, readerId, { condition, keys: NEWEST_KEYS, narrow })
      : narrow(
          db
            .selectFrom('sessions')
            .select('position')
            .where(condition)
            .where(readableBy(db, readerId)),
        );

  const rows = await narrow(namedSessions(db).where('position', 'in', positions)).execute();
  const { items, nextCursor } = finish(rows);
  return pageJson(items.map(sessionJson), { nextCursor });
}
