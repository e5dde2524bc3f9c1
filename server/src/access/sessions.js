import { sql } from 'kysely';
import { activeMemberships, coaching, STAFF_ROLES } from './memberships.js';

/**
 * The three ways to read a session. A session is readable when it equals one of a scope's `rows`
 * in the scope's `columns`. Lists, totals and the change feed are all built from these.
 */
export const readingScopes = (db, readerId) => ({
  own: {
    columns: ['userId'],
    rows: db.selectFrom('users').where('id', '=', readerId).select('id as userId'),
  },
  staff: {
    columns: ['gymId'],
    rows: activeMemberships(db, readerId, STAFF_ROLES).select(['gymId', 'revision']),
  },
  coached: {
    columns: ['userId', 'gymId'],
    rows: coaching(db)
      .where('trainer.userId', '=', readerId)
      .select(['student.userId', 'student.gymId', 'grants.grantedAt'])
      .select(sql`trainer.revision + student.revision`.as('revision')),
  },
});

const tuple = (table, columns) => sql.join(columns.map((column) => sql.ref(`${table}.${column}`)));

/** A condition on `table`, which has a userId and a gymId. */
export function readableBy(db, readerId, table = 'sessions') {
  const conditions = Object.values(readingScopes(db, readerId)).map(
    ({ columns, rows }) =>
      sql`(${tuple(table, columns)}) in (select ${tuple('scope', columns)} from ${rows} as scope)`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/**
 * A query for the positions of the first readable sessions that meet `condition`, where `narrow`
 * orders by `keys` and limits. Each scope is read from its own index, so the cost follows the size
 * of the page and not of the table.
 */
export function firstReadable({ db, engine }, readerId, { condition, keys, narrow }) {
  const firstOf = (query, columns) => narrow(db.selectFrom(query.as('sessions')).select(columns));

  const [first, ...others] = Object.values(readingScopes(db, readerId)).map(({ columns, rows }) => {
    const inScope = sql`(${tuple('sessions', columns)}) = (${tuple('scope', columns)})`;
    const found = engine.firstRowsOfEach(rows.as('scope'), 'sessions', (sessions) =>
      narrow(sessions.select(keys).where(inScope).where(condition)),
    );
    return db.selectFrom(firstOf(found, keys).as('found')).selectAll();
  });
  return firstOf(first.union(others), 'position');
}

/** Whether any of this person's sessions, past or future, could be the reader's to see. */
export async function mayFollow({ db }, readerId, userId) {
  if (readerId === userId) return true;
  const shared = await db
    .selectFrom('memberships as theirs')
    .select('theirs.gymId')
    .where('theirs.userId', '=', userId)
    .where(readableBy(db, readerId, 'theirs'))
    .executeTakeFirst();
  return Boolean(shared);
}
