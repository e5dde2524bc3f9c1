import { firstReadable, readingScopes } from '../access.js';
import { ApiError } from '../http/errors.js';
import { hashSecret } from '../secrets.js';
import { mergedJson, namedSessions, pageJson, sessionJson } from './present.js';

/** Differs whenever the reader's access has changed, even if it has since changed back. */
async function describeAccess({ db }, readerId) {
  const scopes = Object.values(readingScopes(db, readerId));
  const rows = await Promise.all(scopes.map((scope) => scope.rows.execute()));
  return rows
    .flat()
    .map((row) => JSON.stringify(row))
    .sort()
    .join();
}

const changeJson = (row) =>
  row.recorded === null
    ? JSON.stringify({ id: row.id, deleted: true })
    : mergedJson({ id: row.id, deleted: false }, `{"session":${sessionJson(row)}}`);

/** What was stored or deleted since the cursor, in that order and whatever its own date. */
export async function listChanges(context, readerId, { limit, cursor }) {
  const { db, engine, cursors } = context;
  const access = await describeAccess(context, readerId);
  const { epoch, settled } = await db
    .selectFrom('settings')
    .select(['value as epoch', engine.feed.settledPosition.as('settled')])
    .where('name', '=', 'feedEpoch')
    .executeTakeFirstOrThrow();

  // The epoch differs in a restored backup, where positions are given out a second time.
  const view = hashSecret(epoch + access);
  const [after, viewThen] = cursor ? cursors.read('changes', cursor) : [0, view];
  if (viewThen !== view) {
    const message = 'What you may read has changed. Drop your copy and start without a cursor.';
    throw new ApiError(410, 'resync', message);
  }

  const positions = firstReadable(context, readerId, {
    condition: (eb) => eb.between('sessions.position', after + 1, settled),
    keys: ['sessions.position'],
    narrow: (sessions) => sessions.orderBy('sessions.position').limit(limit + 1),
  });
  const rows = await namedSessions(db)
    .where('position', 'in', positions)
    .orderBy('position')
    .execute();

  const hasMore = rows.length > limit;
  const reached = hasMore ? rows[limit - 1].position : settled;
  const nextCursor = cursors.write('changes', [reached, view]);
  return pageJson(rows.slice(0, limit).map(changeJson), { nextCursor, hasMore });
}
