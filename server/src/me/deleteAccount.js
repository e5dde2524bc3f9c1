import { inTransaction } from '../database/transaction.js';
import { isLastingAdmin } from '../gyms/admins.js';
import { membershipsOf, removeMembership } from '../gyms/memberships.js';
import { eraseSessionsOf } from '../sessions/erase.js';

/** Leaves all the gyms that count on this person as an admin, or none if one has no other. */
const stepDown = (outer, userId) =>
  inTransaction(outer, async (context) => {
    const run = (await membershipsOf(context, userId)).filter(isLastingAdmin);
    // Gyms are always locked in one order, so that two admins of a chain cannot deadlock.
    for (const gymId of run.map((membership) => membership.gymId).sort()) {
      await removeMembership(context, { gymId, userId });
    }
  });

/** What can refuse comes before anything is erased. All else that names them goes with their row. */
export async function deleteAccount(outer, userId) {
  await stepDown(outer, userId);
  await eraseSessionsOf(outer, userId);

  // That took a while, in short steps. This erases what slipped in, and holds uploads back.
  await inTransaction(outer, async (context) => {
    await stepDown(context, userId);
    await eraseSessionsOf(context, userId);
    await context.db.deleteFrom('users').where('id', '=', userId).execute();
  });
  await outer.engine.dropDeletedData();
}
