import { activeMemberships, ROLES } from '../access.js';
import { issueAccountToken } from '../accounts/accountTokens.js';
import { codeExpired } from '../accounts/codes.js';
import { hashPassword } from '../accounts/passwords.js';
import { deviceKeyOf } from '../accounts/signIn.js';
import { findUser, insertUser } from '../accounts/users.js';
import { inTransaction } from '../database/transaction.js';
import { lockGym, markAccepted, saveMembership } from '../gyms/memberships.js';
import { ApiError } from '../http/errors.js';

async function entryWithCode({ db, now }, codeHash) {
  const entry = await db
    .selectFrom('rosterEntries')
    .selectAll()
    .where('codeHash', '=', codeHash)
    .where('codeExpiresAt', '>', now())
    .executeTakeFirst();
  if (!entry) throw codeExpired();
  return entry;
}

async function refuseSecondEntry({ db }, key) {
  const held = db.selectFrom('rosterEntries').where((eb) => eb.and(key));
  if (await held.select('externalId').executeTakeFirst()) {
    throw new ApiError(409, 'already_joined', 'This account has already joined that gym by code.');
  }
}

/**
 * A roster never changes an admin, and one that lists everybody as a student must not cost a
 * trainer their role. Terms are kept whole or taken whole, or a student's code could renew staff.
 */
async function keepsOwnTerms(context, { userId, gymId }, entry) {
  const present = await activeMemberships(context, userId, ROLES)
    .select('role')
    .where('gymId', '=', gymId)
    .executeTakeFirst();
  if (!present || present.role === 'student') return false;
  return present.role === 'admin' || entry.role === 'student';
}

/** `userFor(context, entry)` gives the claimant. If anything is refused, the code stays good. */
const claim = (outer, { gymId, codeHash }, userFor) =>
  inTransaction(outer, async (context) => {
    const gym = await lockGym(context, gymId);
    const entry = await entryWithCode(context, codeHash); // Of several at once, one still finds it.
    const user = await userFor(context, entry);
    const key = { gymId, userId: user.id };
    await refuseSecondEntry(context, key);

    if (!(await keepsOwnTerms(context, key, entry))) {
      const { role, active, endsOn } = entry;
      await saveMembership(context, { ...key, role, active, endsOn });
    }
    await context.db
      .updateTable('rosterEntries')
      .set({ userId: user.id, codeHash: null, codeExpiresAt: null })
      .where('codeHash', '=', codeHash)
      .execute();
    await markAccepted(context, key);
    return { user, gym };
  });

export const joinWithAccount = async (outer, codeHash, userId) =>
  claim(outer, await entryWithCode(outer, codeHash), (context) => findUser(context, userId));

export async function joinAsNewUser(outer, codeHash, { loginId, password }) {
  const entry = await entryWithCode(outer, codeHash);
  const passwordHash = await hashPassword(password);
  const { user, gym } = await claim(outer, entry, (context, { name }) =>
    insertUser(context, { loginId, name, passwordHash }),
  );
  const token = await issueAccountToken(outer, user);
  return { user, gym, token, deviceKey: deviceKeyOf(user) };
}
