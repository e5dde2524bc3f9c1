import { coaching, nameInGrant, trainersAndStudents } from '../access.js';
import { groupedBy } from '../groupedBy.js';
import { notFound } from '../http/errors.js';
import { readPage } from '../http/pages.js';
import { toIso } from '../time.js';

const OTHER_SIDE = { studentId: 'trainerId', trainerId: 'studentId' };

/** The grants in which `side` (studentId or trainerId) is the other person, with their names. */
export const grantsNaming = ({ db }, side, readerId) =>
  db
    .selectFrom('grants')
    .innerJoin('users', 'users.id', `grants.${side}`)
    .select(['users.id', 'loginId', 'grantedAt', 'studentId', 'trainerId'])
    .select(nameInGrant(readerId, 'users.id').as('name'));

/** Adds the gyms at which each grant is in force. `ownSide` is what all the rows share. */
export async function withGyms(context, grants, ownSide) {
  const gyms = await coaching(context)
    .innerJoin('gyms', 'gyms.id', 'trainer.gymId')
    .select(['gyms.id', 'gyms.name', 'studentId', 'trainerId'])
    .where(ownSide, '=', grants[0][ownSide])
    .orderBy('gyms.name')
    .execute();

  const byPerson = groupedBy(gyms, (gym) => gym[OTHER_SIDE[ownSide]]);
  return grants.map(({ id, loginId, name, grantedAt }) => ({
    id,
    loginId,
    name,
    grantedAt: toIso(grantedAt),
    gyms: (byPerson.get(id) ?? []).map((gym) => ({ id: gym.id, name: gym.name })),
  }));
}

const trainersOf = (context, studentId) =>
  grantsNaming(context, 'trainerId', studentId).where('studentId', '=', studentId);

/** Dormant grants are listed too, with no gyms, since a renewed membership would wake them. */
export const listTrainers = (context, studentId, paging) =>
  readPage(context, {
    query: trainersOf(context, studentId),
    keys: ['grants.grantedAt', 'grants.trainerId'],
    paging,
    present: (rows) => withGyms(context, rows, 'studentId'),
  });

async function requireTrainerAtSharedGym(context, studentId, trainerId) {
  const shared = await trainersAndStudents(context)
    .select('trainer.gymId')
    .where('trainer.userId', '=', trainerId)
    .where('student.userId', '=', studentId)
    .executeTakeFirst();
  if (!shared || studentId === trainerId) throw notFound('trainer');
}

export async function grantAccess(context, studentId, trainerId) {
  const { db, now } = context;
  await requireTrainerAtSharedGym(context, studentId, trainerId);
  await db
    .insertInto('grants')
    .values({ studentId, trainerId, grantedAt: now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const grant = await trainersOf(context, studentId)
    .where('trainerId', '=', trainerId)
    .executeTakeFirst();
  if (!grant) throw notFound('trainer');
  return (await withGyms(context, [grant], 'studentId'))[0];
}

const deleteGrant = ({ db }, grant) =>
  db
    .deleteFrom('grants')
    .where((eb) => eb.and(grant))
    .returning('trainerId')
    .executeTakeFirst();

/** A grant can always be withdrawn, also from someone who is no longer a trainer. */
export async function withdrawAccess(context, studentId, trainerId) {
  const withdrawn = await deleteGrant(context, { studentId, trainerId });
  if (!withdrawn) await requireTrainerAtSharedGym(context, studentId, trainerId);
}

/** With no grant it is 404 whoever is named, since a trainer may not ask who is a member. */
export async function giveUpAccess(context, trainerId, studentId) {
  if (!(await deleteGrant(context, { studentId, trainerId }))) throw notFound('student');
}
