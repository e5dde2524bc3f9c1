import { allFunctions, nameAtGym, offeredFunctions, readableBy } from '../access.js';
import { unindexed } from '../database/unindexed.js';
import { readPage } from '../http/pages.js';
import { toIso } from '../time.js';
import { onItsFunction, withNames } from './exercises.js';

const RESULT_FIELDS = ['sessionId', 'plannedReps', 'doneReps', 'metTargets'];

/** A query for a person's plans in force. One for a function that is gone cannot be followed. */
export function plansFor({ db }, userId, functions = offeredFunctions) {
  const lastResult = db
    .selectFrom('results')
    .whereRef('results.planId', '=', 'plans.id')
    .whereRef('results.userId', '=', 'plans.userId')
    .whereRef(unindexed('results.gymId'), '=', 'plans.gymId')
    .orderBy('results.startedAt', 'desc')
    .orderBy('results.position', 'desc')
    .limit(1);
  return functions(db)
    .$call(withNames)
    .innerJoin('plans', onItsFunction('plans'))
    .select(['plans.id', 'sets', 'guidance', 'authorId', 'plans.updatedAt'])
    .select(nameAtGym('plans.authorId', 'plans.gymId').as('authorName'))
    .select(RESULT_FIELDS.map((field) => lastResult.select(field).as(field)))
    .where('plans.userId', '=', userId)
    .where('plans.withdrawnAt', 'is', null);
}

export function presentPlan({ sets, guidance, authorId, authorName, updatedAt, ...row }) {
  const { sessionId, plannedReps, doneReps, metTargets, ...plan } = row;
  return {
    ...plan,
    sets: JSON.parse(sets),
    ...JSON.parse(guidance),
    author: { id: authorId, name: authorName },
    updatedAt: toIso(updatedAt),
    lastResult: sessionId && { sessionId, plannedReps, doneReps, metTargets: Boolean(metTargets) },
  };
}

export const listPlans = (context, readerId, userId, paging) =>
  readPage(context, {
    query: plansFor(context, userId).where(readableBy(context, readerId, 'plans')),
    keys: ['plans.updatedAt', 'plans.id'],
    paging,
    present: (rows) => rows.map(presentPlan),
  });

/** All that is kept of a person's plans: `{ plans, earlierPlans }`. */
export async function plansOf(context, userId) {
  const earlier = await context.db
    .selectFrom('plans')
    .select(['id', 'machineId', 'functionId', 'sets', 'updatedAt', 'withdrawnAt'])
    .where('userId', '=', userId)
    .where('withdrawnAt', 'is not', null)
    .orderBy('withdrawnAt', 'desc')
    .execute();
  return {
    plans: (await plansFor(context, userId, allFunctions).execute()).map(presentPlan),
    earlierPlans: earlier.map((plan) => ({
      ...plan,
      sets: JSON.parse(plan.sets),
      updatedAt: toIso(plan.updatedAt),
      withdrawnAt: toIso(plan.withdrawnAt),
    })),
  };
}
