import { GUESSES_PER_LOGIN, GUESSES_PER_SOURCE } from '@gym-station/core/limits';
import { ApiError } from '../http/errors.js';
import { hashSecret } from '../secrets.js';
import { isPasswordOf } from './passwords.js';
import { throttle } from './throttle.js';
import { canonical, findAccount } from './users.js';

/** Marks a device that has known the password. It opens nothing, and changes with the password. */
export const deviceKeyOf = (user) => hashSecret(`device ${user.passwordHash}`);

/**
 * Gives the user whose ID and password these are. Wrong guesses count against their `source`, a
 * tablet or an address, and never against the account, so a stranger locks out only themselves.
 * A gym's Wi-Fi is one address, so the member's own devices are a source apart from it.
 */
export async function verifyCredentials(context, { id, password, deviceKey }, sharedSource) {
  const user = await findAccount(context, id);
  const source = user && deviceKey === deviceKeyOf(user) ? deviceKey : sharedSource;
  const forLogin = throttle(context, ['login', source, canonical(id)], GUESSES_PER_LOGIN);
  const forSource = throttle(context, ['login', source], GUESSES_PER_SOURCE);
  const refuseIfSpent = () => Promise.all([forLogin.refuseIfSpent(), forSource.refuseIfSpent()]);

  await refuseIfSpent();
  if (!(await isPasswordOf(user, password))) {
    await Promise.all([forLogin.spend(), forSource.spend()]);
    throw new ApiError(401, 'invalid_credentials', 'Wrong ID or password.');
  }
  // Guesses sent all at once pass the first check together. This one hides which was right.
  await refuseIfSpent();
  await forLogin.reset();
  return user;
}
