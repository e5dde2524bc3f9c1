import { SIGN_UPS_PER_SOURCE } from '@gym-station/core/limits';
import { throttle, unlessThrottled } from '../accounts/throttle.js';
import { createUser, findUser } from '../accounts/users.js';
import { inTransaction } from '../database/transaction.js';
import { membershipsOf, refreshSearchText } from '../gyms/memberships.js';

export function signUp(context, details, source) {
  const signUps = throttle(context, ['sign-up', source], SIGN_UPS_PER_SOURCE);
  return unlessThrottled(source, [signUps], async () => {
    await signUps.spend();
    return createUser(context, details);
  });
}

export const readAccount = async (context, userId) => ({
  ...(await findUser(context, userId)),
  memberships: await membershipsOf(context, userId),
});

export const changeAccount = (outer, userId, change) =>
  inTransaction(outer, async (context) => {
    if (Object.keys(change).length > 0) {
      await context.db.updateTable('users').set(change).where('id', '=', userId).execute();
      await refreshSearchText(context, userId);
    }
    return readAccount(context, userId);
  });
