import { millisecondsInDay } from 'date-fns/constants';
import { firstReadable, readableBy } from '../access.js';
import { findUser } from '../accounts/users.js';
import { notFound } from '../http/errors.js';
import { pager } from '../http/pages.js';
import { toIso } from '../time.js';
import { matching } from './filters.js';

const NEWEST_KEYS = ['sessions.startedAt', 'sessions.position'];

/** Sessions with the present names of their user, gym, machine and function. */
export const namedSessions = (db) =>
  db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('gyms', 'gyms.id', 'sessions.gymId')
    .leftJoin('machines', 'machines.id', 'sessions.machineId')
    .leftJoin('functions', (join) =>
      join
        .onRef('functions.machineId', '=', 'sessions.machineId')
        .onRef('functions.id', '=', 'sessions.functionId'),
    )
    .select(['sessions.id', ...NEWEST_KEYS, 'userId', 'day', 'receivedAt', 'recorded'])
    .select(['users.name as userName', 'gyms.name as gymName'])
    .select(['machines.name as machineName', 'functions.name as functionName']);

// Object.assign, because on Node 20 a second spread in one literal costs more than the query.
export const presentSession = (row) =>
  Object.assign({}, row, JSON.parse(row.recorded), {
    anonymous: row.userId === null,
    receivedAt: toIso(row.receivedAt),
    syncState: 'synced',
  });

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
  return presentSession(row);
}

export async function listSessions(context, readerId, { limit, cursor, ...filters }) {
  const { db } = context;
  const page = pager(context, NEWEST_KEYS, { limit, cursor });
  if (filters.userId) filters.userId = (await findUser(context, filters.userId))?.id ?? '';
  const narrow = (sessions) => page.narrow(sessions.where(matching(filters)));

  // One person's sessions are few, so checking each is cheaper than searching every scope.
  const candidates =
    filters.userId === undefined
      ? firstReadable(context, readerId, NEWEST_KEYS, narrow)
      : narrow(db.selectFrom('sessions').select(NEWEST_KEYS).where(readableBy(db, readerId)));

  const positions = page.narrow(db.selectFrom(candidates.as('sessions')).select('position'));
  const rows = await page.narrow(namedSessions(db).where('position', 'in', positions)).execute();
  const { items, nextCursor } = page.finish(rows);
  return { items: items.map(presentSession), nextCursor };
}
