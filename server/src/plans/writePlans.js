import { randomUUID } from 'node:crypto';
import { TEMPO_TOTAL_S } from '@gym-station/core/limits';
import { round, sum } from '@gym-station/core/numbers';
import { completePlan } from '@gym-station/core/workout';
import {
  allFunctions,
  holdsRole,
  noSuchExercise,
  offeredFunctions,
  requirePlanAuthor,
} from '../access.js';
import { inTransaction } from '../database/transaction.js';
import { ApiError, invalidField } from '../http/errors.js';
import { plansFor, presentPlan } from './readPlans.js';

function requireCountableTempo(tempo) {
  const totalS = round(sum(Object.values(tempo ?? {})), 3);
  if (totalS > TEMPO_TOTAL_S) {
    throw invalidField('tempo', `adds up to ${totalS} s, and may take ${TEMPO_TOTAL_S} s at most`);
  }
}

/** Gives the gym of an exercise that is among `functions`, if the author may plan it. */
async function requirePlannable(context, authorId, { userId, machineId, functionId }, functions) {
  const { gymId } = await functions(context.db)
    .select('gymId')
    .where((eb) => eb.and({ machineId, 'functions.id': functionId }))
    .executeTakeFirstOrThrow(noSuchExercise);
  await requirePlanAuthor(context, authorId, { userId, gymId });
  return gymId;
}

/**
 * Ends the plan in force, unless `replaces` is given and is not its id. Changes to a person's plans
 * take turns from here on.
 */
async function withdraw({ db, engine, now }, exercise, replaces) {
  await engine
    .lockRows(db.selectFrom('users').select('id').where('id', '=', exercise.userId))
    .execute();
  const withdrawn = await db
    .updateTable('plans')
    .set({ withdrawnAt: now(), guidance: null, authorId: null })
    .where((eb) => eb.and(exercise))
    .where('withdrawnAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (replaces !== undefined && replaces !== (withdrawn?.id ?? null)) {
    const message = 'The plan has changed since you read it. Read it again.';
    throw new ApiError(409, 'conflict', message, { field: 'replaces' });
  }
}

/** `exercise` is `{ userId, machineId, functionId }`. */
export async function savePlan(outer, authorId, exercise, { replaces, note, ...given }) {
  const { sets, tempo, stopAtSpeedLossPercent } = completePlan(given);
  requireCountableTempo(tempo);

  const { userId } = exercise;
  const gymId = await requirePlannable(outer, authorId, exercise, offeredFunctions);
  if (!(await holdsRole(outer, userId, gymId))) throw noSuchExercise();

  return inTransaction(outer, async (context) => {
    await withdraw(context, exercise, replaces);
    const plan = {
      id: randomUUID(),
      ...exercise,
      gymId,
      authorId,
      sets: JSON.stringify(sets),
      guidance: JSON.stringify({ tempo, stopAtSpeedLossPercent, note: note || null }),
      updatedAt: context.now(),
    };
    await context.db.insertInto('plans').values(plan).execute();
    const saved = plansFor(context, userId).where('plans.id', '=', plan.id);
    return presentPlan(await saved.executeTakeFirstOrThrow(noSuchExercise));
  });
}

/** People may delete their own plan also at a gym that they have left. */
export async function deletePlan(outer, authorId, exercise, { replaces }) {
  await requirePlannable(outer, authorId, exercise, allFunctions);
  await inTransaction(outer, (context) => withdraw(context, exercise, replaces));
}
