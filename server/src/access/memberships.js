import { expressionBuilder } from 'kysely';
import { forbidden } from '../http/errors.js';

export const ROLES = ['student', 'trainer', 'instructor', 'admin'];
export const STAFF_ROLES = ['instructor', 'admin'];

const eb = expressionBuilder();

/** The condition that a membership gives its role's rights: switched on, and not past its end. */
export const isActive = ({ now }, table = 'memberships') =>
  eb.and([
    eb(`${table}.active`, '=', eb.lit(1)),
    eb.or([eb(`${table}.endsAt`, 'is', null), eb(`${table}.endsAt`, '>', now())]),
  ]);

export const activeMemberships = (context, userId, roles) =>
  context.db
    .selectFrom('memberships')
    .where('memberships.userId', '=', userId)
    .where(isActive(context))
    .where('memberships.role', 'in', roles);

export async function holdsRole(context, userId, gymId, roles = ROLES) {
  const query = activeMemberships(context, userId, roles).where('gymId', '=', gymId);
  return Boolean(await query.select('role').executeTakeFirst());
}

export async function requireRole(context, { account }, gymId, roles) {
  if (!(await holdsRole(context, account.userId, gymId, roles))) {
    throw forbidden(`This needs an active membership of the gym as ${roles.join(' or ')}.`);
  }
}

/** A roster is open to its gym's admins and keys. */
export async function requireRosterKeeper(context, caller, gymId) {
  if (!caller.gymKey) await requireRole(context, caller, gymId, ['admin']);
  else if (caller.gymKey.gymId !== gymId) throw forbidden('That key is another gym’s.');
}

/** Rows of `trainer` and `student` memberships: both active, at the same gym. */
export const trainersAndStudents = (context) =>
  context.db
    .selectFrom('memberships as trainer')
    .innerJoin('memberships as student', 'student.gymId', 'trainer.gymId')
    .where('trainer.role', '=', 'trainer')
    .where(isActive(context, 'trainer'))
    .where(isActive(context, 'student'));

/** Those pairs in which the student has granted the trainer access. */
export const coaching = (context) =>
  trainersAndStudents(context).innerJoin('grants', (join) =>
    join
      .onRef('grants.trainerId', '=', 'trainer.userId')
      .onRef('grants.studentId', '=', 'student.userId'),
  );

// An admin can add any account, so being added must tell a gym nothing of who that person is.
const nameOf = (userColumn) =>
  eb.selectFrom('users as named').select('named.name').whereRef('named.id', '=', userColumn);

const membershipsOfNamed = (pending) =>
  eb
    .selectFrom('memberships as ofNamed')
    .select('ofNamed.gymId')
    .whereRef('ofNamed.userId', '=', 'named.id')
    .where('ofNamed.pending', '=', eb.lit(pending));

/** A person's name in a row that belongs to a gym: null while they are pending there. */
export const nameAtGym = (userColumn, gymColumn) =>
  nameOf(userColumn).where(
    eb.not(eb.exists(membershipsOfNamed(1).whereRef('ofNamed.gymId', '=', gymColumn))),
  );

/**
 * The name of one side of a grant, which has no gym: null unless they have accepted one that the
 * reader belongs to, and at which the grant's trainer is a trainer. Fellow students are strangers.
 */
export const nameInGrant = (readerId, userColumn) =>
  nameOf(userColumn).where(
    eb.exists(
      membershipsOfNamed(0)
        .innerJoin('memberships as ofReader', 'ofReader.gymId', 'ofNamed.gymId')
        .where('ofReader.userId', '=', readerId)
        .where(eb.or(['ofNamed', 'ofReader'].map(isGrantsTrainer))),
    ),
  );

const isGrantsTrainer = (membership) =>
  eb.and({
    [`${membership}.userId`]: eb.ref('grants.trainerId'),
    [`${membership}.role`]: 'trainer',
  });
