import { firstReadable, readingScopes } from '../access.js';
import { ApiError } from '../http/errors.js';
import { hashSecret } from '../secrets.js';
import { namedSessions, presentSession } from './history.js';

/** Differs whenever the reader's access has changed, even if it has since changed back. */
async function accessFingerprint({ db }, readerId) {
  const scopes = Object.values(readingScopes(db, readerId));
  const rows = await Promise.all(scopes.map((scope) => scope.rows.execute()));
  return hashSecret(
    rows
      .flat()
      .map((row) => JSON.stringify(row))
      .sort()
      .join(),
  );
}

const presentChange = (row) =>
  row.recorded === null
    ? { id: row.id, deleted: true }
    : { id: row.id, deleted: false, session: presentSession(row) };

/** What was stored or deleted since the cursor, in that order and whatever its own date. */
export async function listChanges(context, readerId, { limit, cursor }) {
  const { db, engine, cursors } = context;
  const access = await accessFingerprint(context, readerId);
  const { settled } = await db
    .selectNoFrom(engine.feed.settledPosition.as('settled'))
    .executeTakeFirst();

  const [after, accessThen] = cursor ? cursors.read('changes', cursor) : [0, access];
  // A cursor from beyond the end means that the database was restored from a backup.
  if (accessThen !== access || after > settled) {
    const message = 'What you may read has changed. Drop your copy and start without a cursor.';
    throw new ApiError(410, 'resync', message);
  }

  const narrow = (sessions) =>
    sessions
      .where('sessions.position', '>', after)
      .where('sessions.position', '<=', settled)
      .orderBy('sessions.position')
      .limit(limit + 1);
  const candidates = firstReadable(context, readerId, ['sessions.position'], narrow);
  const positions = narrow(db.selectFrom(candidates.as('sessions')).select('position'));
  const rows = await namedSessions(db)
    .where('position', 'in', positions)
    .orderBy('position')
    .execute();

  const hasMore = rows.length > limit;
  const reached = hasMore ? rows[limit - 1].position : settled;
  return {
    items: rows.slice(0, limit).map(presentChange),
    nextCursor: cursors.write('changes', [reached, access]),
    hasMore,
  };
}
