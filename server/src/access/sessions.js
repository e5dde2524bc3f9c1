import { sql } from 'kysely';
import { activeMemberships, coaching, STAFF_ROLES } from './memberships.js';

/**
 * The three ways to read a session. A session is readable when it equals one of a scope's `rows`
 * in the scope's `columns`. Lists, totals and the change feed are all built from these.
 */
export const readingScopes = (context, readerId) => ({
  own: {
    columns: ['userId'],
    rows: context.db.selectFrom('users').where('id', '=', readerId).select('id as userId'),
  },
  staff: {
    columns: ['gymId'],
    rows: activeMemberships(context, readerId, STAFF_ROLES).select(['gymId', 'revision']),
  },
  coached: {
    columns: ['userId', 'gymId'],
    rows: coaching(context)
      .where('trainer.userId', '=', readerId)
      .select(['student.userId', 'student.gymId', 'grants.grantedAt'])
      .select(sql`trainer.revision + student.revision`.as('revision')),
  },
});

const tuple = (table, columns) => sql.join(columns.map((column) => sql.ref(`${table}.${column}`)));

/** A condition on `table`, which has a userId and a gymId. */
export function readableBy(context, readerId, table = 'sessions') {
  const conditions = Object.values(readingScopes(context, readerId)).map(
    ({ columns, rows }) =>
      sql`(${tuple(table, columns)}) in (select ${tuple('scope', columns)} from ${rows} as scope)`,
  );
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** A condition for the sessions that someone may erase: their own, and their gyms' anonymous ones. */
export const erasableBy = (context, userId) => (eb) =>
  eb.or([
    eb('sessions.userId', '=', userId),
    eb.and([
      eb('sessions.userId', 'is', null),
      eb('sessions.gymId', 'in', activeMemberships(context, userId, ['admin']).select('gymId')),
    ]),
  ]);

/** Whether any of this person's sessions, past or future, could be the reader's to see. */
export async function mayFollow(context, readerId, userId) {
  if (readerId === userId) return true;
  const gymsIn = (table) =>
    context.db
      .selectFrom(`${table} as theirs`)
      .select('theirs.gymId')
      .where('theirs.userId', '=', userId);
  const asMember = gymsIn('memberships').where(readableBy(context, readerId, 'theirs'));
  if (await asMember.executeTakeFirst()) return true;

  // A gym's staff go on reading what was done there by someone who has left.
  const staffedGyms = activeMemberships(context, readerId, STAFF_ROLES).select('gymId');
  const asVisitor = gymsIn('attendance').where('theirs.gymId', 'in', staffedGyms);
  return Boolean(await asVisitor.executeTakeFirst());
}
