import {
  GUESSES_PER_LOGIN,
  GUESSES_PER_LOGIN_AT_A_GYM,
  GUESSES_PER_SOURCE,
  LOGIN_LOCKOUT,
} from '@gym-station/core/limits';
import { hashSecret } from '../secrets.js';
import { loginKeyOf } from '../spelling.js';
import { invalidCredentials } from './accountTokens.js';
import { isPasswordOf } from './passwords.js';
import { refuseIfAnySpent, throttle, unlessThrottled } from './throttle.js';
import { findAccount } from './users.js';

/** Marks a device that has known the password. It opens nothing, and changes with the password. */
export const deviceKeyOf = (user) => hashSecret(`device ${user.passwordHash}`);

/** A wrong password counts against each of the `throttles`, and a right one clears the first. */
const checkPassword = (user, password, source, throttles) =>
  unlessThrottled(source, throttles, async () => {
    if (!(await isPasswordOf(user, password))) {
      await Promise.all(throttles.map((each) => each.spend()));
      throw invalidCredentials();
    }
    // Guesses sent to several processes pass the first check together. This hides which was right.
    await refuseIfAnySpent(throttles);
    await throttles[0].reset();
    return user;
  });

/**
 * Gives the user whose ID and password these are. Wrong guesses count against where they came from
 * and never against the account, so a stranger locks out only themselves. A gym's Wi-Fi is one
 * address, so the member's own devices are a source apart from it.
 */
export async function verifyCredentials(context, { id, password, deviceKey }, sharedSource) {
  const user = await findAccount(context, id);
  const source = user && deviceKey === deviceKeyOf(user) ? deviceKey : sharedSource;
  return checkPassword(user, password, source, [
    throttle(context, ['login', source, loginKeyOf(id)], GUESSES_PER_LOGIN),
    throttle(context, ['login', source], GUESSES_PER_SOURCE),
  ]);
}

/**
 * The same on a tablet, where a count lasts no longer than the lock that its screen shows. A gym
 * can enrol any number of tablets, so its guesses at one ID are also counted together.
 */
export async function verifyOnTablet(context, { id, password }, tablet) {
  const count = (key, limit) =>
    throttle(context, ['login', ...key], { ...limit, windowMs: LOGIN_LOCKOUT.lockMs });
  return checkPassword(await findAccount(context, id), password, tablet.id, [
    count([tablet.id, loginKeyOf(id)], GUESSES_PER_LOGIN),
    count([tablet.id], GUESSES_PER_SOURCE),
    count([tablet.gymId, loginKeyOf(id)], GUESSES_PER_LOGIN_AT_A_GYM),
  ]);
}
