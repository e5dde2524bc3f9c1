import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AjvCompiler } from '@fastify/ajv-compiler';
import { FEEDBACK_CODES, LOADS_PER_SET, UPLOAD, WORKOUT_SETS } from '../../src/limits.js';
import { REP_FIELDS, SET_FIELDS, wholeSets } from '../../src/workout/index.js';
import { assertNear } from '../truth.js';
import { createRig, planOf, setsOf } from './rig.js';

const schemaOf = ({ required, optional }, more) => ({
  type: 'object',
  properties: { ...required, ...optional, ...more },
  required: Object.keys(required),
  additionalProperties: false,
});
const reps = { type: 'array', items: schemaOf(REP_FIELDS), maxItems: UPLOAD.repsPerSet.max };
const compile = AjvCompiler()(
  {},
  { customOptions: { coerceTypes: false, removeAdditional: false } },
);
const isValidSet = compile({ schema: schemaOf(SET_FIELDS, { reps }) });

function assertValid({ sets }) {
  for (const set of sets) assert.ok(isValidSet(set), JSON.stringify(isValidSet.errors));
}

test('a record keeps the plan that it was done against, and only the declared fields', () => {
  const { sets } = planOf([
    [2, 20, 'warmup'],
    [8, 42.5],
    [6, 45],
  ]);
  const targets = { tempo: { liftS: 1, holdS: 0, lowerS: 1 }, stopAtSpeedLossPercent: 25 };
  const rig = createRig();
  rig.start({ id: 'plan', sets, ...targets, note: 'Seat at 4', author: { name: 'Tom' } });
  rig.lift(2);
  rig.nextSet();
  rig.lift(3, { pinKg: 42.5 });

  const session = rig.finish();
  const { planId, plannedSets, tempo, stopAtSpeedLossPercent, targetSets, targetReps } = session;
  assert.deepEqual([planId, plannedSets, targetSets, targetReps], ['plan', sets, 2, 8]);
  assert.deepEqual({ tempo, stopAtSpeedLossPercent }, targets);
  assert.deepEqual(
    session.sets.flatMap((set) => [set.kind, set.targetReps, set.targetLoadKg]),
    ['warmup', 2, 20, 'work', 8, 42.5],
  );
  assert.doesNotMatch(JSON.stringify([session, rig.now()]), /Seat at 4|Tom/);
  assertValid(session);
});

test('the average range is weighted by rep, not by set', () => {
  const rig = createRig();
  rig.start();
  rig.lift(3, { rangeCm: 40 });
  rig.nextSet();
  rig.lift(1, { rangeCm: 20 });
  assertNear(rig.finish().avgRangeCm, 35, 0.2);
});

test('a set with more reps than an upload takes is stored in parts', () => {
  const rig = createRig();
  rig.start();
  for (let rep = 0; rep < 205; rep += 1) rig.rep({ liftMs: 600, lowerMs: 600, pauseMs: 100 });
  const session = rig.finish();
  assert.deepEqual(setsOf(session).flat(), [200, 20, 5, 20]);
  assert.equal(wholeSets(session.sets).length, 1);
  assertValid(session);
});

test('a load cell that reads another weight on every rep cannot outgrow an upload', () => {
  const rig = createRig();
  rig.start();
  for (let rep = 0; rep < 30; rep += 1) rig.lift(1, { pinKg: 20 + 5 * rep });
  const { sets, totalReps } = rig.finish();
  assert.deepEqual([sets.length, totalReps], [LOADS_PER_SET, 30]);

  const partsForLength = UPLOAD.totalReps.max / UPLOAD.repsPerSet.max;
  assert.ok(WORKOUT_SETS.max * sets.length + partsForLength <= UPLOAD.sets.max);
});

test('the largest session fits the body of an upload', () => {
  function longestValue({ type, enum: codes, maximum }) {
    if (codes) return codes.toSorted((a, b) => b.length - a.length)[0];
    return {
      integer: maximum,
      number: 0.000001234567890123456,
      boolean: false,
      array: FEEDBACK_CODES,
    }[type];
  }
  function longestBytes({ required, optional }) {
    const fields = Object.entries({ ...required, ...optional });
    const longest = fields.map(([name, schema]) => [name, longestValue(schema)]);
    return `${JSON.stringify(Object.fromEntries(longest))},`.length;
  }
  const bytes =
    UPLOAD.totalReps.max * longestBytes(REP_FIELDS) + UPLOAD.sets.max * longestBytes(SET_FIELDS);
  const bytesForTheRest = 100_000;
  assert.ok(bytes + bytesForTheRest <= UPLOAD.bodyBytes, `${bytes} bytes`);
});
