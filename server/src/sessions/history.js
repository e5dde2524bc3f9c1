import { PAGE_SIZE } from '@gym-station/core/limits';
import { readableBy } from '../access.js';
import { findUser } from '../accounts/users.js';
import { notFound } from '../http/errors.js';
import { longAnswer, longRead } from '../http/longRead.js';
import { pager } from '../http/pages.js';
import { beganIn } from './period.js';
import { pageLength, sessionsAt, sizesAt } from './present.js';
import { firstReadable, having } from './search.js';

const NEWEST_KEYS = ['sessions.startedAt', 'sessions.position'];

/** For finding someone's last session. */
export const latestFirst = () => (sessions) =>
  sessions
    .where('sessions.startedAt', 'is not', null)
    .orderBy('sessions.startedAt', 'desc')
    .orderBy('sessions.position', 'desc');

async function readSession(context, readerId, { id }) {
  const found = await context.db
    .selectFrom('sessions')
    .select('position')
    .where('id', '=', id)
    .where(readableBy(context, readerId))
    .executeTakeFirst();
  const [session] = await sessionsAt(context, readerId, found ? [found.position] : []);
  if (!session) throw notFound('session');
  return session;
}

/** A query for one person's sessions that pass the filters and that the reader may see. */
export const readableSessionsOf = (context, readerId, filters) =>
  context.db
    .selectFrom('sessions')
    .where(having(filters, ['userId']))
    .where(readableBy(context, readerId));

async function listSessions(context, readerId, { limit, cursor, ...filters }) {
  const { narrow } = pager(context, NEWEST_KEYS, { limit, cursor });
  if (filters.userId) filters.userId = (await findUser(context, filters.userId))?.id ?? '';
  const condition = await beganIn(context, filters);

  // One person's sessions are few, so checking each is cheaper than searching every scope.
  const positions =
    filters.userId === undefined
      ? firstReadable(context, readerId, { filters, condition, keys: NEWEST_KEYS, narrow })
      : narrow(readableSessionsOf(context, readerId, filters).select('position').where(condition));

  const rows = await narrow(sizesAt(context.db, positions)).execute();
  const { items, nextCursor } = pager(context, NEWEST_KEYS, {
    limit: pageLength(rows, limit),
  }).finish(rows);
  const onPage = items.map(({ position }) => position);
  return { items: await sessionsAt(context, readerId, onPage), nextCursor };
}

export const answerSession = longAnswer(import.meta, readSession);
export const answerSessions = longAnswer(import.meta, listSessions);

const readOwnPage = longRead(import.meta, (context, userId, cursor) =>
  listSessions(context, userId, { userId, limit: PAGE_SIZE.initial, cursor }),
);

/** All of a person's sessions, newest first, with one page of them in memory at a time. */
export async function* sessionsOf(context, userId) {
  let cursor;
  do {
    const page = await readOwnPage(context, userId, cursor);
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}
