// Who may see and change what. Every rule reads the memberships as they are at that moment.
import { sql } from 'kysely';
import { ROLES, STAFF_ROLES } from './gyms/roles.js';
import { forbidden, notFound } from './http/errors.js';

const activeMemberships = (db, userId, roles) =>
  db
    .selectFrom('memberships')
    .where('memberships.userId', '=', userId)
    .where('memberships.active', '=', 1)
    .where('memberships.role', 'in', roles);

export async function holdsRole({ db }, userId, gymId, roles = ROLES) {
  const query = activeMemberships(db, userId, roles).where('gymId', '=', gymId);
  return Boolean(await query.select('role').executeTakeFirst());
}

export async function requireRole(context, { account }, gymId, roles) {
  if (!(await holdsRole(context, account.userId, gymId, roles))) {
    throw forbidden(`This needs an active membership of the gym as ${roles.join(' or ')}.`);
  }
}

/** A machine is open to its own tablets and its gym's admins, and unknown to everyone else. */
export async function requireMachine(context, { account, tablet }, machineId) {
  const machines = context.db.selectFrom('machines').where('id', '=', machineId);
  const machine = await machines.select('gymId').executeTakeFirst();
  const isOpen = tablet
    ? tablet.machineId === machineId
    : machine && (await holdsRole(context, account.userId, machine.gymId, ['admin']));
  if (!isOpen) throw notFound('machine');
}

/** Rows of `trainer` and `student` memberships: both active, at the same gym. */
export const trainersAndStudents = (db) =>
  db
    .selectFrom('memberships as trainer')
    .innerJoin('memberships as student', 'student.gymId', 'trainer.gymId')
    .where('trainer.role', '=', 'trainer')
    .where('trainer.active', '=', 1)
    .where('student.active', '=', 1);

/** Those pairs in which the student has granted the trainer access. */
export const coaching = (db) =>
  trainersAndStudents(db).innerJoin('grants', (join) =>
    join
      .onRef('grants.trainerId', '=', 'trainer.userId')
      .onRef('grants.studentId', '=', 'student.userId'),
  );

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
