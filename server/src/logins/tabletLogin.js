import { WORKOUT_TOKEN_LIFETIME_MS } from '@gym-station/core/limits';
import { holdsRole } from '../access.js';
import { notRegistered } from '../http/errors.js';
import { functionsOf } from '../machines/functions.js';
import { hashSecret, newSecret } from '../secrets.js';
import { latestFirst } from '../sessions/history.js';

async function lastFigures(context, userId, { machineId, id: functionId }) {
  const row = await context.db
    .selectFrom('sessions')
    .select('recorded')
    .where((eb) => eb.and({ userId, machineId, functionId }))
    .$call(latestFirst(context))
    .limit(1)
    .executeTakeFirst();
  if (!row) return [];

  const { sets, ...session } = JSON.parse(row.recorded);
  return [{ ...session, totalSets: sets.length, loadKg: sets.at(-1).loadKg }];
}

/** Lets an active member in: a workout token, and how they last did on this machine. */
export async function logInOnTablet(context, tablet, user, token = newSecret()) {
  if (!(await holdsRole(context, user.id, tablet.gymId))) throw notRegistered();

  await context.db
    .insertInto('workoutTokens')
    .values({
      tokenHash: hashSecret(token),
      userId: user.id,
      gymId: tablet.gymId,
      expiresAt: context.now() + WORKOUT_TOKEN_LIFETIME_MS,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const functions = await functionsOf(context, [tablet.machineId]);
  const figures = await Promise.all(functions.map((each) => lastFigures(context, user.id, each)));
  return { token, user, lastSessions: figures.flat() };
}
