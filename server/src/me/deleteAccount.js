import { inTransaction } from '../database/transaction.js';
import { isLastingAdmin, requireAnotherAdmin } from '../gyms/admins.js';
import { lockGym, membershipsOf } from '../gyms/memberships.js';
import { eraseSessionsOf } from '../sessions/erase.js';

/** Memberships, grants and sign-ins go with the user's row. */
export const deleteAccount = (outer, userId) =>
  inTransaction(outer, async (context) => {
    const { db, engine } = context;
    const adminOf = (await membershipsOf(context, userId)).filter(isLastingAdmin);
    for (const gymId of adminOf.map((membership) => membership.gymId).sort()) {
      await requireAnotherAdmin(context, await lockGym(context, gymId), userId);
    }

    // The lock holds back an upload that would otherwise slip in after the erasing.
    await engine.lockRows(db.selectFrom('users').select('id').where('id', '=', userId)).execute();
    await eraseSessionsOf(context, userId);
    await db.deleteFrom('users').where('id', '=', userId).execute();
  });
