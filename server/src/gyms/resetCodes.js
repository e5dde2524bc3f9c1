import { RESET_CODE_LIFETIME_MS } from '@gym-station/core/limits';
import { activeMemberships } from '../access.js';
import { codeExpired, hashCode, newCode } from '../accounts/codes.js';
import { hashPassword } from '../accounts/passwords.js';
import { deviceKeyOf } from '../accounts/signIn.js';
import { findUser, storePasswordHash } from '../accounts/users.js';
import { replacing } from '../database/queries.js';
import { inTransaction } from '../database/transaction.js';
import { forbidden, notFound } from '../http/errors.js';
import { toIso } from '../time.js';
import { findMembership, membershipsOf } from './memberships.js';

/**
 * Whoever holds a reset code holds the account. So the account must open nothing that its issuer,
 * as an admin, could not open already. A pending role counts too, since it has its rights at once.
 */
async function requireResettable(context, { issuerId, userId, gymId }) {
  const run = await activeMemberships(context, issuerId, ['admin']).select('gymId').execute();
  const runIds = run.map((membership) => membership.gymId);

  function standsInTheWay(membership) {
    const { role, pending } = membership;
    if (role === 'admin') return true;
    if (membership.gymId === gymId) return pending;
    return !runIds.includes(membership.gymId) && (!pending || role !== 'student');
  }
  const sessionElsewhere = context.db
    .selectFrom('sessions')
    .select('gymId')
    .where('userId', '=', userId)
    .where('startedAt', 'is not', null)
    .where('gymId', 'not in', runIds)
    .limit(1);

  if (
    !runIds.includes(gymId) ||
    (await membershipsOf(context, userId)).some(standsInTheWay) ||
    (await sessionElsewhere.executeTakeFirst())
  ) {
    // One message for every cause, which keeps the other gym's name out of it.
    throw forbidden(
      'A gym cannot reset the password of an admin, a pending member or someone who also ' +
        'belongs to another gym. Whoever runs the server can.',
    );
  }
}

/** An account has one code at a time, so a new one ends the last. */
export async function issueResetCode(context, issuerId, key) {
  if (!(await findMembership(context, key))) throw notFound('membership');
  await requireResettable(context, { ...key, issuerId });

  const [code, expiresAt] = [newCode(), context.now() + RESET_CODE_LIFETIME_MS];
  await context.db
    .insertInto('resetCodes')
    .values({ ...key, issuerId, codeHash: hashCode(code), expiresAt })
    .onConflict(replacing(['userId'], ['gymId', 'issuerId', 'codeHash', 'expiresAt']))
    .execute();
  return { code, expiresAt: toIso(expiresAt) };
}

export async function resetPassword(outer, codeHash, password) {
  const isThisCode = (eb) => eb('codeHash', '=', codeHash).and('expiresAt', '>', outer.now());
  const known = outer.db.selectFrom('resetCodes').select('userId').where(isThisCode);
  if (!(await known.executeTakeFirst())) throw codeExpired();
  const passwordHash = await hashPassword(password);

  return inTransaction(outer, async (context) => {
    // Of several uses at once, only one deletes the row.
    const deleted = context.db.deleteFrom('resetCodes').where(isThisCode).returningAll();
    const reset = await deleted.executeTakeFirst();
    if (!reset) throw codeExpired();

    await requireResettable(context, reset);
    await storePasswordHash(context, reset.userId, passwordHash);
    const user = await findUser(context, reset.userId);
    return { user, deviceKey: deviceKeyOf(user) };
  });
}
