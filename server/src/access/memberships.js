import { forbidden } from '../http/errors.js';

export const ROLES = ['student', 'trainer', 'instructor', 'admin'];
export const STAFF_ROLES = ['instructor', 'admin'];

export const activeMemberships = (db, userId, roles) =>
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
