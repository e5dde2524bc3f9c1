import { readingScopes } from '../access.js';
import { preparedByShape } from '../database/prepared.js';
import { ApiError } from '../http/errors.js';
import { longRead } from '../http/longRead.js';
import { hashSecret } from '../secrets.js';
import { pageJson, pageLength, sessionJsons, sizesAt } from './present.js';
import { firstReadable } from './search.js';

/** Differs whenever the reader's access has changed, even if it has since changed back. */
async function describeAccess(context, readerId) {
  const scopes = Object.values(readingScopes(context, readerId));
  const rows = await Promise.all(scopes.map((scope) => scope.rows.execute()));
  return rows
    .flat()
    .map((row) => JSON.stringify(row))
    .sort()
    .join();
}

const findChanges = preparedByShape((context, { readerId, first, settled, count }) => {
  const positions = firstReadable(context, readerId, {
    condition: (eb) => eb.between('sessions.position', first, settled),
    keys: ['sessions.position'],
    narrow: (sessions) => sessions.orderBy('sessions.position').limit(count),
  });
  return sizesAt(context.db, positions).orderBy('position');
});

/** What was stored or deleted since the cursor, in that order and whatever its own date. */
export const listChanges = longRead(import.meta, async (context, readerId, { limit, cursor }) => {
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

  const found = await findChanges(context, {
    readerId,
    first: after + 1,
    settled,
    count: limit + 1,
  });
  const rows = found.slice(0, pageLength(found, limit));
  const jsons = await sessionJsons(context, readerId, rows);
  const changeJson = ({ id, position }) =>
    jsons.has(position)
      ? `{"id":${JSON.stringify(id)},"deleted":false,"session":${jsons.get(position)}}`
      : JSON.stringify({ id, deleted: true });

  const hasMore = found.length > rows.length;
  const nextCursor = cursors.write('changes', [hasMore ? rows.at(-1).position : settled, view]);
  return pageJson(rows.map(changeJson), { nextCursor, hasMore });
});
