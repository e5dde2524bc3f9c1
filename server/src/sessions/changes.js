import { readingScopes } from '../access.js';
import { ApiError } from '../http/errors.js';
import { longAnswer } from '../http/longRead.js';
import { hashSecret } from '../secrets.js';
import { pageLength, sessionsAt, sizesAt } from './present.js';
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

/** What was stored or deleted since the cursor, in that order and whatever its own date. */
async function listChanges(context, readerId, { limit, cursor }) {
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
  const found = await sizesAt(db, positions).orderBy('position').execute();
  const rows = found.slice(0, pageLength(found, limit));
  const stored = await sessionsAt(
    context,
    readerId,
    rows.map(({ position }) => position),
  );
  const sessions = new Map(stored.map((session) => [session.id, session]));

  const hasMore = found.length > rows.length;
  return {
    items: rows.map(({ id }) => ({ id, deleted: !sessions.has(id), session: sessions.get(id) })),
    nextCursor: cursors.write('changes', [hasMore ? rows.at(-1).position : settled, view]),
    hasMore,
  };
}

export const answerChanges = longAnswer(import.meta, listChanges);
