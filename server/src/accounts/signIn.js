import { GUESSES_PER_LOGIN, GUESSES_PER_SOURCE } from '@gym-station/core/limits';
import { ApiError } from '../http/errors.js';
import { isPasswordOf } from './passwords.js';
import { throttle } from './throttle.js';
import { canonical, findAccount } from './users.js';

/**
 * Gives the user whose ID and password these are. Wrong guesses count against their `source`, a
 * tablet or an address, and never against the account, so a stranger locks out only themselves.
 */
export async function verifyCredentials(context, { id, password }, source) {
  const forLogin = throttle(context, ['login', source, canonical(id)], GUESSES_PER_LOGIN);
  const forSource = throttle(context, ['login', source], GUESSES_PER_SOURCE);
  const refuseIfSpent = () => Promise.all([forLogin.refuseIfSpent(), forSource.refuseIfSpent()]);

  await refuseIfSpent();
  const user = await findAccount(context, id);
  if (!(await isPasswordOf(user, password))) {
    await Promise.all([forLogin.spend(), forSource.spend()]);
    throw new ApiError(401, 'invalid_credentials', 'Wrong ID or password.');
  }
  // Guesses sent all at once pass the first check together. This one hides which was right.
  await refuseIfSpent();
  await forLogin.reset();
  return user;
}
