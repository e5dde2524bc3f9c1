import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { CONFIRMED_CHALLENGE_MS, QR_CODE } from '@gym-station/core/limits';
import { holdsRole } from '../access.js';
import { findUser } from '../accounts/users.js';
import { preparedQuery } from '../database/prepared.js';
import { ApiError, notFound, notRegistered } from '../http/errors.js';
import { hashSecret } from '../secrets.js';
import { logInOnTablet } from '../logins/tabletLogin.js';
import { enrolledTablets } from '../tablets/tablets.js';
import { toIso } from '../time.js';

const gone = () =>
  new ApiError(410, 'challenge_expired', 'This code has expired or was used. Scan the new one.');

export async function createChallenge({ db, now }, tabletId) {
  // 128 bits are beyond guessing, and keep the QR coarse enough to scan from a distance.
  const [id, nonce] = [randomUUID(), randomBytes(16).toString('base64url')];
  const expiresAt = now() + QR_CODE.lifetimeMs;
  await db
    .insertInto('challenges')
    .values({ id, tabletId, nonceHash: hashSecret(nonce), status: 'pending', expiresAt })
    .execute();
  return { id, nonce, expiresAt: toIso(expiresAt) };
}

/** Where a scanned code is on show, for as long as it can be confirmed. */
export async function scannedChallenge({ db, now }, id, nonce) {
  const challenge = await enrolledTablets(db)
    .innerJoin('challenges', 'challenges.tabletId', 'tablets.id')
    .select(['tabletId', 'gymId', 'gyms.name as gymName', 'machines.name as machineName'])
    .where('challenges.id', '=', id)
    .where('nonceHash', '=', hashSecret(nonce))
    .where('status', '=', 'pending')
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (!challenge) throw gone();
  return challenge;
}

/** A non-member's scan also uses the code up, since the tablet then shows a new one. */
export async function confirmChallenge(context, id, nonce, userId) {
  const { db, engine, now } = context;
  const { tabletId, ...place } = await scannedChallenge(context, id, nonce);
  const isMember = await holdsRole(context, userId, place.gymId);
  const outcome = isMember ? { status: 'confirmed', userId } : { status: 'refused' };

  // Of simultaneous scans, only one finds the row still pending.
  const won = await db
    .updateTable('challenges')
    .set({ ...outcome, expiresAt: now() + CONFIRMED_CHALLENGE_MS })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returning('id')
    .executeTakeFirst();
  if (!won) throw gone();

  const message = { type: `challenge.${outcome.status}`, challengeId: id, userId: outcome.userId };
  await engine.publish({ tabletId, message });
  if (!isMember) throw notRegistered();
  return { ...outcome, ...place };
}

const findChallenge = preparedQuery(({ db }, slot) =>
  db
    .selectFrom('challenges')
    .select(['tabletId', 'nonceHash', 'status', 'userId', 'expiresAt'])
    .where('id', '=', slot('id')),
);

export async function pollChallenge(context, id, tablet, tabletToken) {
  const [challenge] = await findChallenge(context, { id });
  if (challenge && challenge.tabletId !== tablet.id) throw notFound('challenge');
  if (!challenge || challenge.expiresAt <= context.now()) throw gone();

  const { status, userId, nonceHash } = challenge;
  if (status === 'refused') throw notRegistered();
  if (status === 'pending') return { status, userId };

  // Derived, so that every poll gives the same token although only its hash is ever stored.
  const token = createHmac('sha256', tabletToken).update(nonceHash).digest('base64url');
  const user = await findUser(context, userId);
  if (!user) throw gone();
  return { status, userId, ...(await logInOnTablet(context, tablet, user, token)) };
}
