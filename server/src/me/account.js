import { findUser } from '../accounts/users.js';
import { inTransaction } from '../database/transaction.js';
import { membershipsOf, refreshSearchText } from '../gyms/memberships.js';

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
