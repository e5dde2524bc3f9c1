// A challenge's `status`, and who sets it:
//   pending    the tablet shows it
//   refused    a non-member confirmed it; they alone may again, once they are a member
//   confirmed  a member did
//   delivered  the tablet asked for the login, and has yet to say what it did with it
//   opened     the visit began
//   withdrawn  the tablet will take no login from it
import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { CONFIRMED_CHALLENGE_MS, QR_CODE } from '@gym-station/core/limits';
import { holdsRole } from '../access.js';
import { findUser } from '../accounts/users.js';
import { preparedQuery } from '../database/prepared.js';
import { ApiError, notFound, notRegistered } from '../http/errors.js';
import { logInOnTablet } from '../logins/tabletLogin.js';
import { hashSecret } from '../secrets.js';
import { enrolledTablets } from '../tablets/tablets.js';
import { toIso } from '../time.js';

// Past any deadline that a challenge can reach.
const ROW_KEPT_MS = 600_000;

const gone = () =>
  new ApiError(410, 'challenge_expired', 'This code has expired or was used. Scan the new one.');

/** Of simultaneous steps from one status, only one finds the row still in it. */
const step = ({ db }, id, fromStatuses, changes) =>
  db
    .updateTable('challenges')
    .set(changes)
    .where('id', '=', id)
    .where('status', 'in', fromStatuses)
    .returning('id')
    .executeTakeFirst();

export async function createChallenge({ db, now }, { tabletId, reportsOpening = false }) {
  // 128 bits are beyond guessing, and keep the QR coarse enough to scan from a distance.
  const [id, nonce] = [randomUUID(), randomBytes(16).toString('base64url')];
  const deadline = now() + QR_CODE.lifetimeMs;
  await db
    .insertInto('challenges')
    .values({
      id,
      tabletId,
      nonceHash: hashSecret(nonce),
      status: 'pending',
      reportsOpening: Number(reportsOpening),
      deadline,
      expiresAt: now() + ROW_KEPT_MS,
    })
    .execute();
  return { id, nonce, expiresAt: toIso(deadline) };
}

async function findByNonce({ db }, id, nonce) {
  const challenge = await enrolledTablets(db)
    .innerJoin('challenges', 'challenges.tabletId', 'tablets.id')
    .select(['tabletId', 'challenges.status', 'userId', 'deadline'])
    .select(['gymId', 'gyms.name as gymName', 'machines.name as machineName'])
    .where('challenges.id', '=', id)
    .where('nonceHash', '=', hashSecret(nonce))
    .executeTakeFirst();
  if (!challenge) throw gone();
  return challenge;
}

/** Where a scanned code is on show. Its first scan adds the time to type. */
export async function previewChallenge(context, id, nonce) {
  const challenge = await findByNonce(context, id, nonce);
  if (challenge.status !== 'pending' || challenge.deadline <= context.now()) throw gone();

  const extended = await context.db
    .updateTable('challenges')
    .set((eb) => ({ extended: 1, deadline: eb('deadline', '+', QR_CODE.typingMs) }))
    .where((eb) => eb.and({ id, status: 'pending', extended: 0 }))
    .returning('deadline')
    .executeTakeFirst();
  return { ...challenge, expiresAt: toIso((extended ?? challenge).deadline) };
}

export async function confirmChallenge(context, id, nonce, userId) {
  const challenge = await findByNonce(context, id, nonce);
  const isMember = await holdsRole(context, userId, challenge.gymId);
  const hasJoinedSince = challenge.status === 'refused' && challenge.userId === userId && isMember;
  const isOpen = challenge.status === 'pending' || hasJoinedSince;
  if (!isOpen || challenge.deadline <= context.now()) throw gone();

  const status = isMember ? 'confirmed' : 'refused';
  const deadline = context.now() + (isMember ? CONFIRMED_CHALLENGE_MS : QR_CODE.typingMs);
  if (!(await step(context, id, [challenge.status], { status, userId, deadline }))) throw gone();

  const message = { type: `challenge.${status}`, challengeId: id, ...(isMember && { userId }) };
  await context.engine.publish({ tabletId: challenge.tabletId, message });
  if (!isMember) throw notRegistered();
  return { ...challenge, status, userId };
}

/** What became of this user's confirmation. Anyone else's is none of their business. */
export async function outcomeOf(context, id, nonce, userId) {
  const { status, deadline, ...challenge } = await findByNonce(context, id, nonce);
  const isInTime = context.now() < deadline;
  if (status === 'pending' && isInTime) return 'unconfirmed';
  if (challenge.userId !== userId) throw gone();
  if (status === 'refused') throw notRegistered();
  if (status === 'opened' || status === 'withdrawn') return status;
  if (isInTime) return 'waiting';
  return status === 'delivered' ? 'unknown' : 'missed';
}

const findById = preparedQuery(({ db }, slot) =>
  db
    .selectFrom('challenges')
    .select(['tabletId', 'nonceHash', 'status', 'userId', 'deadline', 'reportsOpening'])
    .where('id', '=', slot('id')),
);

async function findOwn(context, id, tablet) {
  const [challenge] = await findById(context, { id });
  if (!challenge) throw gone();
  if (challenge.tabletId !== tablet.id) throw notFound('challenge');
  return challenge;
}

export async function pollChallenge(context, id, tablet, tabletToken) {
  const { status, userId, nonceHash, deadline, reportsOpening } = await findOwn(
    context,
    id,
    tablet,
  );
  const expiresInMs = deadline - context.now();
  if (status === 'withdrawn' || expiresInMs <= 0) throw gone();
  if (status === 'refused') throw notRegistered();
  if (status === 'pending') return { status, userId };

  // Derived, so that every poll gives the same token although only its hash is ever stored.
  const token = createHmac('sha256', tabletToken).update(nonceHash).digest('base64url');
  const user = await findUser(context, userId);
  if (!user) throw gone();
  const login = await logInOnTablet(context, tablet, user, token);
  await step(context, id, ['confirmed'], { status: reportsOpening ? 'delivered' : 'opened' });
  return { status: 'confirmed', userId, expiresInMs, ...login };
}

export async function reportOpened(context, id, tablet) {
  await findOwn(context, id, tablet);
  if (!(await step(context, id, ['delivered', 'opened'], { status: 'opened' }))) throw gone();
}

export async function withdrawChallenge(context, id, tablet) {
  await findOwn(context, id, tablet);
  const unopened = ['pending', 'refused', 'confirmed', 'delivered'];
  await step(context, id, unopened, { status: 'withdrawn' });
}
