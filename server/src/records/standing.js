// Where a person stands on a function. It follows from a few of their results: the bests so far,
// and the newest five.
import {
  keepBest,
  newRecords,
  USUAL_RANGE_SESSIONS,
  usualRangeOf,
} from '@gym-station/core/progress';
import { sql } from 'kysely';
import { preparedForRows } from '../database/prepared.js';

/** One person on one function. */
export const EXERCISE = ['userId', 'machineId', 'functionId'];
export const RESULT_KEY = [...EXERCISE, 'startedAt', 'position'];
export const STANDING_COLUMNS = [
  ...RESULT_KEY,
  ...['sessionId', 'avgRangeCm', 'heaviestKg', 'heaviestReps', 'oneRepMaxKg'],
  ...['isBest', 'isNewRecord'],
];

export const pick = (row, columns) => Object.fromEntries(columns.map((name) => [name, row[name]]));
export const exerciseKeyOf = (row) => EXERCISE.map((name) => row[name]).join('\n');
export const exercisesOf = (rows) => [
  ...new Map(rows.map((row) => [exerciseKeyOf(row), pick(row, EXERCISE)])).values(),
];

const columnsOf = (table, columns) => columns.map((name) => `${table}.${name}`);
const tupleOf = (table, columns) => sql`(${sql.join(columnsOf(table, columns).map(sql.ref))})`;
const isWanted = (table) => sql`${tupleOf(table, EXERCISE)} = ${tupleOf('wanted', EXERCISE)}`;

const selectTellingResults = preparedForRows(({ db, engine }, exercises) => {
  const newest = db
    .selectFrom('results as newest')
    .select(columnsOf('newest', RESULT_KEY))
    .where(isWanted('newest'))
    .orderBy('newest.startedAt', 'desc')
    .orderBy('newest.position', 'desc')
    .limit(sql.lit(USUAL_RANGE_SESSIONS));
  const resultsWhere = (condition) =>
    engine.firstRowsOfEach(db, 'wanted', 'results', (results) =>
      results.select(columnsOf('results', STANDING_COLUMNS)).where(condition),
    );
  const telling = resultsWhere(sql`${tupleOf('results', RESULT_KEY)} in ${newest}`).union(
    resultsWhere(sql`${isWanted('results')} and results."isBest" = 1`),
  );

  const rows = exercises.map((exercise) => sql`(${sql.join(Object.values(exercise))})`);
  return db
    .with(`wanted(${EXERCISE})`, () => sql`(values ${sql.join(rows)})`)
    .selectFrom(telling.as('telling'))
    .selectAll();
});

/** Gives `resultsOn(exercise)`: the results that decide the standing on each of these exercises. */
export async function loadTellingResults(context, rows) {
  const exercises = exercisesOf(rows);
  const byExercise = new Map(exercises.map((exercise) => [exerciseKeyOf(exercise), []]));
  const resultsOn = (exercise) => byExercise.get(exerciseKeyOf(exercise));
  for (const result of await selectTellingResults(context, exercises))
    resultsOn(result).push(result);
  return resultsOn;
}

const oldestFirst = (results) =>
  results.toSorted((a, b) => a.startedAt - b.startedAt || a.position - b.position);

const bestsIn = ({ sessionId, heaviestKg, heaviestReps, oneRepMaxKg }) => ({
  heaviest: heaviestKg === null ? null : { loadKg: heaviestKg, reps: heaviestReps, sessionId },
  bestEstimate: oneRepMaxKg === null ? null : { oneRepMaxKg, sessionId },
});

export const usualRangeIn = (results) =>
  usualRangeOf(
    oldestFirst(results)
      .map(({ avgRangeCm }) => avgRangeCm)
      .reverse(),
  );

/** Gives the results whose marks are not what the results before them call for, with the right ones. */
export function remark(results) {
  let standing = null;
  return oldestFirst(results).flatMap((result) => {
    const bests = bestsIn(result);
    const isNewRecord = Number(newRecords(bests, standing).length > 0);
    standing = keepBest(standing, bests);
    const isBest = Number(
      Object.values(standing).some((best) => best?.sessionId === result.sessionId),
    );
    const isRight = isBest === result.isBest && isNewRecord === result.isNewRecord;
    return isRight ? [] : { ...result, isBest, isNewRecord };
  });
}

/** The records on each of these exercises that has a session. */
export async function recordsOn(context, exercises) {
  const resultsOn = await loadTellingResults(context, exercises);
  return exercises
    .filter((exercise) => resultsOn(exercise).length > 0)
    .map((exercise) => ({
      ...exercise,
      ...oldestFirst(resultsOn(exercise)).map(bestsIn).reduce(keepBest, null),
      usualRangeCm: usualRangeIn(resultsOn(exercise)),
    }));
}
