// What each identified session achieved, kept in the transaction that stores or erases it.
import { bestsOf, planResult } from '@gym-station/core/progress';
import { preparedForRows } from '../database/prepared.js';
import {
  EXERCISE,
  exerciseKeyOf,
  exercisesOf,
  loadTellingResults,
  pick,
  remark,
  RESULT_KEY,
  STANDING_COLUMNS,
  usualRangeIn,
} from './standing.js';

const REBUILT_AT_ONCE = 200;

const insertResults = preparedForRows(({ db }, rows) => db.insertInto('results').values(rows));

const selectPlans = preparedForRows(({ db }, rows) =>
  db
    .selectFrom('plans')
    .select(['id', 'userId', 'machineId', 'functionId', 'sets'])
    .where(
      'id',
      'in',
      rows.map(({ id }) => id),
    ),
);

/** Gives `setsFor(entry)`: those of the plan that it names, if that was a plan for its exercise. */
async function loadPlannedSets(context, entries) {
  const ids = new Set(entries.map(({ session }) => session.planId).filter(Boolean));
  const plans = await selectPlans(
    context,
    Array.from(ids, (id) => ({ id })),
  );
  return (entry) => {
    const plan = plans.find(({ id }) => id === entry.session.planId);
    return plan && exerciseKeyOf(plan) === exerciseKeyOf(entry) ? JSON.parse(plan.sets) : undefined;
  };
}

function resultOf(entry, usualRangeCm, plannedSets) {
  const { session } = entry;
  const { heaviest, bestEstimate } = bestsOf(session, usualRangeCm);
  const againstPlan = session.planId ? planResult(session, plannedSets) : null;
  return {
    ...pick(entry, [...RESULT_KEY, 'gymId']),
    sessionId: entry.id,
    reps: session.totalReps,
    avgRangeCm: session.avgRangeCm,
    heaviestKg: heaviest?.loadKg ?? null,
    heaviestReps: heaviest?.reps,
    oneRepMaxKg: bestEstimate?.oneRepMaxKg ?? null,
    planId: session.planId,
    plannedReps: againstPlan?.plannedReps,
    doneReps: againstPlan?.doneReps,
    metTargets: againstPlan && Number(againstPlan.metTargets),
  };
}

const isThisResult = (result) => (eb) => eb.and(pick(result, RESULT_KEY));

async function saveMarks({ db }, results) {
  for (const result of results) {
    const marks = pick(result, ['isBest', 'isNewRecord']);
    await db.updateTable('results').set(marks).where(isThisResult(result)).execute();
  }
}

/** `entries` are sessions' rows in order of arrival, each with its upload as `session`. */
export async function addResults(context, entries) {
  const [resultsOn, setsFor] = await Promise.all([
    loadTellingResults(context, entries),
    loadPlannedSets(context, entries),
  ]);
  for (const entry of entries) {
    const results = resultsOn(entry);
    results.push(resultOf(entry, usualRangeIn(results), setsFor(entry)));
  }

  // A session that arrives late may take the mark from one that began after it.
  const remarked = exercisesOf(entries).flatMap((exercise) => remark(resultsOn(exercise)));
  const addedIds = new Set(entries.map(({ id }) => id));
  const isAdded = ({ sessionId }) => addedIds.has(sessionId);
  await insertResults(context, remarked.filter(isAdded));
  await saveMarks(
    context,
    remarked.filter((result) => !isAdded(result)),
  );
}

/** `entries` are one person's sessions at one gym, as they were before they were erased. */
export async function removeResults(context, entries) {
  const { db } = context;
  const startsMs = entries.map(({ startedAt }) => startedAt);
  const removed = await db
    .deleteFrom('results')
    .where((eb) => eb.and(pick(entries[0], ['userId', 'gymId'])))
    .where((eb) => eb.between('startedAt', Math.min(...startsMs), Math.max(...startsMs)))
    .where(
      'position',
      'in',
      entries.map(({ position }) => position),
    )
    .returning([...EXERCISE, 'isBest'])
    .execute();

  const lostBests = removed.filter(({ isBest }) => isBest);
  for (const exercise of exercisesOf(lostBests)) {
    const left = db
      .selectFrom('results')
      .select(STANDING_COLUMNS)
      .where((eb) => eb.and(exercise));
    await saveMarks(context, remark(await left.execute()));
  }
}

/** A result that is kept stays: it was judged by the usual range of its day, which deletions blur. */
export async function addMissingResults(context) {
  const { db } = context;
  const itsResult = db
    .selectFrom('results')
    .select('sessionId')
    .where((eb) =>
      eb.and(RESULT_KEY.map((key) => eb(`results.${key}`, '=', eb.ref(`sessions.${key}`)))),
    );
  const sessions = db
    .selectFrom('sessions')
    .select(['id', 'gymId', 'recorded', ...RESULT_KEY, itsResult.as('resultId')])
    .orderBy('position')
    .limit(REBUILT_AT_ONCE);

  let rows = await sessions.execute();
  while (rows.length > 0) {
    const missing = rows.filter(
      ({ userId, recorded, resultId }) => userId && recorded && !resultId,
    );
    await addResults(
      context,
      missing.map((row) => ({ ...row, session: JSON.parse(row.recorded) })),
    );
    rows = await sessions.where('position', '>', rows.at(-1).position).execute();
  }
}
