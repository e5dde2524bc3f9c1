import { ApiError } from '../http/errors.js';

/**
 * The admins that a gym can count on. One who never accepted may never come, and one with an end
 * date would leave the gym with nobody on that day.
 */
const lastingAdmins = (db) =>
  db
    .selectFrom('memberships')
    .where((eb) => eb.and({ role: 'admin', active: 1, pending: 0 }))
    .where('endsOn', 'is', null);

export const isLastingAdmin = ({ role, active, pending, endsOn }) =>
  role === 'admin' && Boolean(active) && !pending && endsOn === null;

/** Call it with the gym locked, or two admins could each step down counting on the other. */
export async function requireAnotherAdmin({ db }, gym, userId) {
  const other = await lastingAdmins(db)
    .select('userId')
    .where('gymId', '=', gym.id)
    .where('userId', '!=', userId)
    .executeTakeFirst();
  if (!other) {
    const message = `${gym.name} first needs another admin, who has accepted and has no end date.`;
    throw new ApiError(409, 'last_admin', message);
  }
}
