import { WORKOUT_TOKEN_LIFETIME_MS } from '@gym-station/core/limits';
import { toLastSession } from '@gym-station/core/workout';
import { holdsRole } from '../access.js';
import { acceptMembership } from '../gyms/memberships.js';
import { notRegistered } from '../http/errors.js';
import { functionsOf } from '../machines/functions.js';
import { coachingOnMachine } from '../plans/onMachine.js';
import { hashSecret, newSecret } from '../secrets.js';
import { latestFirst } from '../sessions/history.js';
import { having } from '../sessions/search.js';
import { toIso } from '../time.js';

/** Passes over a session whose every set is unconfirmed, since someone else may have lifted it. */
async function lastSessionOn(context, userId, { machineId, id: functionId }) {
  const theirs = context.db
    .selectFrom('sessions')
    .select(['id', 'startedAt', 'recorded'])
    .where(having({ userId, machineId, functionId }, ['userId']))
    .$call(latestFirst());

  for (let skipped = 0; ; skipped += 1) {
    const row = await theirs.limit(1).offset(skipped).executeTakeFirst();
    if (!row) return null;
    const last = toLastSession(JSON.parse(row.recorded));
    if (last) return { ...last, id: row.id, startedAt: toIso(row.startedAt) };
  }
}

async function lastSessionsOn(context, userId, machineId) {
  const functions = await functionsOf(context, [machineId]);
  const found = await Promise.all(functions.map((each) => lastSessionOn(context, userId, each)));
  return found.filter(Boolean);
}

const storeWorkoutToken = ({ db, now }, token, { userId, gymId }) =>
  db
    .insertInto('workoutTokens')
    .values({
      tokenHash: hashSecret(token),
      userId,
      gymId,
      expiresAt: now() + WORKOUT_TOKEN_LIFETIME_MS,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** Lets an active member in, with all that their workout needs should the network then fail. */
export async function logInOnTablet(context, { gymId, machineId }, user, token = newSecret()) {
  const member = { userId: user.id, gymId };
  if (!(await holdsRole(context, user.id, gymId))) throw notRegistered();

  await acceptMembership(context, member);
  const [lastSessions, coaching] = await Promise.all([
    lastSessionsOn(context, user.id, machineId),
    coachingOnMachine(context, { userId: user.id, machineId }),
    storeWorkoutToken(context, token, member),
  ]);
  return { token, user, lastSessions, ...coaching };
}
