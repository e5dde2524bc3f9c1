import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planResult, setResults } from '../../src/progress/index.js';
import { session, set } from './sessions.js';

const PLAN = [
  { kind: 'warmup', reps: 12, loadKg: 20, restS: 45 },
  { kind: 'work', reps: 8, loadKg: 42.5, restS: 90 },
  { kind: 'work', reps: 8, loadKg: 42.5, restS: 90 },
];
const warmUp = (reps) => set(reps, 20, { kind: 'warmup', targetReps: 12, targetLoadKg: 20 });
const work = (reps, loadKg = 42.5, fields = {}) =>
  set(reps, loadKg, { kind: 'work', targetReps: 8, targetLoadKg: 42.5, ...fields });
const drop = (reps, loadKg) => work(reps, loadKg, { kind: 'drop' });

const CASES = [
  ['as planned', [warmUp(12), work(8), work(8)], 16, true],
  ['a short warm-up', [warmUp(3), work(8), work(8)], 16, true],
  ['no warm-up', [work(8), work(8)], 16, true],
  ['sets with neither kind nor targets', [set(8, 42.5), set(9, 45)], 17, true],
  ['extra reps, which do not make up for a short set', [work(10), work(6)], 16, false],
  ['a set never begun', [warmUp(12), work(8)], 8, false],
  ['a short set added on the day', [work(8), work(8), work(3)], 19, true],
  ['a small plate under the load', [work(8, 41.25), work(8, 42.3)], 16, true],
  ['a whole plate under the load', [work(8), work(8, 40)], 16, false],
  ['an unknown load', [work(8), work(8, 0)], 16, false],
  ['a set finished on a lighter pin', [work(5), drop(3, 30), work(8)], 13, false],
  ['a drop after the target', [work(8), drop(4, 30), work(8)], 16, true],
  ['a set finished on a heavier pin', [work(5), work(3, 47.5), work(8)], 16, true],
  ['a set begun too heavy', [work(3, 50), drop(5, 42.5), work(8)], 16, true],
  ['one split set, which is not two', [work(4), work(8, 47.5)], 12, false],
];

for (const [name, sets, doneReps, metTargets] of CASES) {
  test(`planned against done: ${name}`, () => {
    assert.deepEqual(planResult(session(sets), PLAN), { plannedReps: 16, doneReps, metTargets });
  });
}

test('a plan with no loads asks only for reps', () => {
  const plan = [{ reps: 8 }, { kind: 'work', reps: 8, loadKg: null }];
  assert.equal(planResult(session([set(8, 0), set(8, 5)]), plan).metTargets, true);
});

test('a missed step of a pyramid is not taken for a split set', () => {
  const plan = [40, 45].map((loadKg) => ({ kind: 'work', reps: 8, loadKg }));
  const sets = [work(6, 40, { targetLoadKg: 40 }), work(8, 45, { targetLoadKg: 45 })];
  const met = setResults(session(sets), plan).map(({ isMet }) => isMet);
  assert.deepEqual(met, [false, true]);
});

test('set numbers settle what is one set', () => {
  const sets = [work(6, 42.5, { setNumber: 1 }), work(8, 47.5, { setNumber: 2 })];
  const met = setResults(session(sets), PLAN.slice(1)).map(({ isMet }) => isMet);
  assert.deepEqual(met, [false, true]);
});

test('a session keeps its targets when its plan is gone', () => {
  const sets = [warmUp(12), work(8)];
  const unfinished = { plannedReps: 16, doneReps: 8, metTargets: false };
  assert.deepEqual(planResult(session(sets, { plannedSets: PLAN })), unfinished);
  assert.deepEqual(planResult(session(sets, { targetSets: 2 })), unfinished);
  assert.equal(planResult(session(sets, { targetSets: 1 })).metTargets, true);
});

test('the rows are the sets as lifted, then those never begun', () => {
  const rows = setResults(session([warmUp(12), work(5), drop(3, 30)], { plannedSets: PLAN }));
  assert.deepEqual(
    rows.map(({ number, kind, parts, targetReps, isMet }) => [
      number,
      kind,
      parts.length,
      targetReps,
      isMet,
    ]),
    [
      [1, 'warmup', 1, 12, true],
      [2, 'work', 2, 8, false],
      [3, 'work', 0, 8, false],
    ],
  );
});
