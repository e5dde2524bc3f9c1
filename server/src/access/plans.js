import { notFound } from '../http/errors.js';
import { coaching } from './memberships.js';

/**
 * A plan is written by the person it is for, or by a trainer who coaches them at that gym. It is
 * read like a session, and so are records: see `readableBy`.
 */
export async function requirePlanAuthor(context, authorId, { userId, gymId }) {
  if (authorId === userId) return;
  const grant = await coaching(context)
    .select('grants.grantedAt')
    .where('trainer.userId', '=', authorId)
    .where('student.userId', '=', userId)
    .where('student.gymId', '=', gymId)
    .executeTakeFirst();
  if (!grant) throw noSuchExercise();
}

/** One answer for every cause, so that it tells nobody who or what exists. */
export const noSuchExercise = () => notFound('person or exercise');
