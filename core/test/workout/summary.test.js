import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkLoad,
  describeTechnique,
  phaseShares,
  planFrom,
  readLoad,
  scoreTechnique,
  stepLoad,
} from '../../src/workout/index.js';
import { assertNear } from '../truth.js';
import { createRig } from './rig.js';

function liftOneSet(reps, { kg = 20, loadKg = null, ...set } = {}) {
  const rig = createRig();
  rig.machine.kg = kg;
  rig.start({ targetSets: 1, targetReps: reps, loadKg });
  rig.lift(reps, set);
  rig.wait(2000);
  return rig.now();
}

test('the average range is weighted by rep, not by set', () => {
  const rig = createRig();
  rig.start();
  rig.lift(3, { rangeCm: 40 });
  rig.workout.skipRest();
  rig.lift(1, { rangeCm: 20 });
  rig.workout.end();
  assertNear(rig.now().session.avgRangeCm, 35, 0.2);
});

test('phase shares add up to 100, also when both would round up', () => {
  assert.deepEqual(phaseShares([{ concentricMs: 495, eccentricMs: 505 }]), {
    concentricPercent: 50,
    eccentricPercent: 50,
  });
});

test('the technique sentence names what the set showed', () => {
  const sentenceFor = (reps, style) => describeTechnique(liftOneSet(reps, { style }).sets).sentence;
  assert.match(sentenceFor(5, 'clean'), /^Full range on 5 of 5 reps/);
  assert.match(sentenceFor(5, 'too_fast'), /under half a second on 5 of 5 reps/);
  assert.match(sentenceFor(5, 'tiring'), /^Range fell short on 2 of 5 reps/);
  assert.match(sentenceFor(1, 'clean'), /too few/);
});

test('the technique sentence notices a dropped load and an uneven tempo', () => {
  const sentenceFor = (rep) => describeTechnique([{ reps: [rep, rep, rep] }]).sentence;
  const feedback = ['full_range'];
  assert.match(sentenceFor({ concentricMs: 1500, eccentricMs: 500, feedback }), /only 25% of/);
  assert.match(sentenceFor({ concentricMs: 900, eccentricMs: 900, feedback }), /strayed on 2 of 3/);
});

test('technique is scored over all sets, and tempo never on a first rep', () => {
  const setOf = (...feedbacks) => ({ reps: feedbacks.map((feedback) => ({ feedback })) });
  const good = ['full_range', 'steady'];
  const sets = [
    setOf(['full_range'], good, ['short_range', 'too_fast']),
    setOf(['full_range'], good, ['short_range', 'steady']),
  ];
  assert.deepEqual(scoreTechnique(sets), {
    range: { count: 4, outOf: 6, needsWork: true },
    speed: { count: 5, outOf: 6, needsWork: false },
    tempo: { count: 3, outOf: 4, needsWork: true },
  });
});

test('a load that is absent, or more than 20% from the entered one, is pointed out', () => {
  const problemWith = (set) => {
    const { sets, hasLoadReading } = liftOneSet(2, set);
    return checkLoad(sets[0], hasLoadReading)?.problem;
  };
  assert.equal(problemWith({ kg: 23.5, loadKg: 20 }), undefined);
  assert.equal(problemWith({ kg: 24.5, loadKg: 20 }), 'differs');
  assert.equal(problemWith({ kg: 15.5, loadKg: 20 }), 'differs');
  assert.equal(problemWith({ kg: null }), 'absent');
  assert.equal(problemWith({ kg: 0 }), 'absent');
});

test('a load is read as people type it', () => {
  for (const text of ['12.5', '12,5', ' 12,50 ', '12.5 kg']) {
    assert.deepEqual(readLoad(text), { loadKg: 12.5 });
  }
  assert.deepEqual(readLoad(' '), { loadKg: null });
  for (const text of ['heavy', '1,2,5', '1e2']) assert.match(readLoad(text).error, /a number/);
  for (const text of ['0', '-5', '1001']) assert.match(readLoad(text).error, /0.5 to 1000 kg/);
});

test('a load steps to the next plate, and below the lightest to measured', () => {
  assert.deepEqual(
    [stepLoad(0, 1), stepLoad(21, 1), stepLoad(21, -1), stepLoad(20, -1), stepLoad(2.5, -1)],
    [2.5, 22.5, 20, 17.5, null],
  );
});

test("a last session becomes a plan within Setup's limits", () => {
  const last = { targetSets: 4, targetReps: 8, restS: 50, loadKg: 0 };
  assert.deepEqual(planFrom(last), { targetSets: 4, targetReps: 8, restS: 45, loadKg: null });
  assert.equal(planFrom({ ...last, loadKg: 32.54 }).loadKg, 32.5);
});
