import { inTransaction } from '../database/transaction.js';
import { keepingAnAdmin, membershipsOf } from '../gyms/memberships.js';
import { eraseSessionsOf } from '../sessions/erase.js';

/** Memberships, grants and sign-ins go with the user's row. */
export const deleteAccount = (outer, userId) =>
  inTransaction(outer, async (context) => {
    const { db, engine } = context;
    const memberships = await membershipsOf(context, userId);
    const adminOf = memberships.filter(({ role, active }) => active && role === 'admin');

    await keepingAnAdmin(
      context,
      adminOf.map(({ gymId }) => gymId),
      async () => {
        // The lock holds back an upload that would otherwise slip in after the erasing.
        await engine
          .lockRows(db.selectFrom('users').select('id').where('id', '=', userId))
          .execute();
        await eraseSessionsOf(context, userId);
        await db.deleteFrom('users').where('id', '=', userId).execute();
      },
    );
  });
