import { PAGE_SIZE } from '@gym-station/core/limits';
import { sql } from 'kysely';
import { readableBy } from '../access.js';
import { findUser } from '../accounts/users.js';
import { preparedByShape } from '../database/prepared.js';
import { notFound } from '../http/errors.js';
import { longRead } from '../http/longRead.js';
import { beganIn, periodOf } from './period.js';
import { pageJson, pageLength, sessionJsons, sizesAt } from './present.js';
import { filtersIn, firstReadable, having } from './search.js';

const NEWEST_KEYS = ['sessions.startedAt', 'sessions.position'];
const LIST = NEWEST_KEYS.join();

/** For finding someone's last session. */
export const latestFirst = () => (sessions) =>
  sessions
    .where('sessions.startedAt', 'is not', null)
    .orderBy('sessions.startedAt', 'desc')
    .orderBy('sessions.position', 'desc');

export const readSession = longRead(import.meta, async (context, readerId, { id }) => {
  const found = await context.db
    .selectFrom('sessions')
    .select('position')
    .where('id', '=', id)
    .where(readableBy(context, readerId))
    .execute();
  const [json] = (await sessionJsons(context, readerId, found)).values();
  if (!json) throw notFound('session');
  return json;
});

/** A query for one person's sessions that pass the filters and that the reader may see. */
export const readableSessionsOf = (context, { readerId, filters, period }) =>
  context.db
    .selectFrom('sessions')
    .where(having(filters, ['userId']))
    .where(beganIn(period))
    .where(readableBy(context, readerId));

const findPage = preparedByShape((context, { after, count, ...wanted }) => {
  const narrow = (sessions) =>
    sessions
      .$if(Boolean(after), (all) =>
        all.where(sql`(sessions."startedAt", sessions.position) < (${sql.join(after)})`),
      )
      .$call(latestFirst())
      .limit(count);

  // One person's sessions are few, so checking each is cheaper than searching every scope.
  const { readerId, filters, period } = wanted;
  const positions = filters.userId
    ? narrow(readableSessionsOf(context, wanted).select('position'))
    : firstReadable(context, readerId, {
        filters,
        condition: beganIn(period),
        keys: NEWEST_KEYS,
        narrow,
      });
  return narrow(sizesAt(context.db, positions));
});

export const listSessions = longRead(import.meta, async (context, readerId, query) => {
  const { cursors } = context;
  const { limit, cursor } = query;
  const userId = query.userId && ((await findUser(context, query.userId))?.id ?? '');
  const found = await findPage(context, {
    readerId,
    filters: filtersIn({ ...query, userId }),
    period: await periodOf(context, query),
    after: cursor ? cursors.read(LIST, cursor) : undefined,
    count: limit + 1,
  });

  const rows = found.slice(0, pageLength(found, limit));
  const jsons = await sessionJsons(context, readerId, rows);
  const last = found.length > rows.length ? rows.at(-1) : null;
  return pageJson(
    rows.flatMap(({ position }) => jsons.get(position) ?? []),
    { nextCursor: last && cursors.write(LIST, [last.startedAt, last.position]) },
  );
});

/** All of a person's sessions, newest first, with one page of them in memory at a time. */
export async function* sessionsOf(context, userId) {
  let cursor;
  do {
    const query = { userId, limit: PAGE_SIZE.initial, cursor };
    const page = JSON.parse(await listSessions(context, userId, query));
    yield* page.items;
    cursor = page.nextCursor;
  } while (cursor);
}
