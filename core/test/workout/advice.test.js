import assert from 'node:assert/strict';
import { test } from 'node:test';
import { adviseOn, phaseShares, scoreTechnique } from '../../src/workout/index.js';
import { assertNear } from '../truth.js';
import { createRig } from './rig.js';

/** Each set is a style for five reps, or a list of reps. */
function lift(...sets) {
  const rig = createRig();
  rig.start({ targetSets: 10, targetReps: 50 });
  for (const set of sets) {
    if (Array.isArray(set)) set.forEach((rep) => rig.rep(rep));
    else rig.lift(5, { style: set });
    rig.workout.finishSet();
    rig.nextSet();
  }
  return rig.finish().sets;
}

const adviceOn = (sets, usualRangeCm) =>
  adviseOn(sets, usualRangeCm).flatMap(({ code, setNumber, repNumbers }) => [
    code,
    setNumber,
    repNumbers,
  ]);

for (const style of ['clean', 'constant_tension', 'squeeze', 'drop_set']) {
  test(`a ${style} set is praised`, () => {
    const [{ code, isPraise, repCount }] = adviseOn(lift(style));
    assert.deepEqual([code, isPraise, repCount], ['good', true, 5]);
  });
}

test('two clean sets do not hide the short reps of a tiring one', () => {
  assert.deepEqual(adviceOn(lift('clean', 'clean', 'tiring')), ['short_range', 3, [4, 5]]);
});

test('a short first rep hides no short rep, and one long rep makes none short', () => {
  const setOf = (...rangesCm) => lift(rangesCm.map((rangeCm) => ({ rangeCm })));
  assert.deepEqual(adviceOn(setOf(8, 30, 30, 15, 12)), ['short_range', 1, [1, 4, 5]]);
  assert.deepEqual(adviceOn(setOf(12, 30)), ['short_range', 1, [1]]);
  assert.equal(adviceOn(setOf(30, 30, 37, 30, 30))[0], 'good');
});

test('a squeeze and then letting go is a warning, never control', () => {
  assert.deepEqual(adviceOn(lift('let_go')), ['dropped', 1, [1, 2, 3, 4, 5]]);
  const quick = { holdMs: 2000, lowerMs: 640 };
  assert.deepEqual(adviceOn(lift([quick, quick])), ['quick_lowering', 1, [1, 2]]);
});

test('lifts that slow down are tiring, and their lowering is fine', () => {
  const reps = [2000, 3000, 4000, 5000].map((liftMs) => ({ liftMs, lowerMs: 2000 }));
  const [{ code, speedLossPercent }] = adviseOn(lift(reps));
  assert.equal(code, 'tiring');
  assertNear(speedLossPercent, 60, 3);
});

test('each set is judged on its own, and the most useful advice comes first', () => {
  const uneven = [{}, { lowerMs: 3000 }, {}];
  const advice = adviseOn(lift(uneven, 'too_fast', 'clean', 'let_go'));
  assert.deepEqual(
    advice.flatMap(({ code, setNumber }) => [code, setNumber]),
    ['dropped', 4, 'too_fast', 2, 'unsteady', 1],
  );
});

test('a whole set under the usual range is named', () => {
  const sets = lift('clean');
  assert.deepEqual(adviceOn(sets, 40), ['below_usual_range', 1, []]);
  assert.equal(adviceOn(sets, 33)[0], 'good');
});

test('single reps are too few to praise', () => {
  assert.equal(adviceOn(lift([{}], [{}]))[0], 'too_few_reps');
});

test('technique is scored over all sets, and tempo never on a first rep', () => {
  const setOf = (...feedbacks) => ({ reps: feedbacks.map((feedback) => ({ feedback })) });
  const good = ['full_range', 'steady'];
  const sets = [
    setOf(['full_range'], good, ['short_range', 'too_fast']),
    setOf(['full_range', 'dropped'], good, ['short_range', 'steady']),
  ];
  assert.deepEqual(scoreTechnique(sets), {
    range: { count: 4, outOf: 6, needsWork: true },
    speed: { count: 5, outOf: 6, needsWork: false },
    control: { count: 5, outOf: 6, needsWork: false },
    tempo: { count: 3, outOf: 4, needsWork: true },
  });
});

test('the range score leaves out every rep that the advice calls short', () => {
  const fullReps = (rangesCm, usualRangeCm) =>
    scoreTechnique(lift(rangesCm.map((rangeCm) => ({ rangeCm }))), usualRangeCm).range.count;
  assert.equal(fullReps([8, 30, 30, 15, 12]), 2);
  assert.equal(fullReps([20, 20, 20], 30), 0);
  assert.equal(fullReps([27, 27, 25], 30), 3);
});

test('phase shares add up to 100, also when both would round up', () => {
  assert.deepEqual(phaseShares([{ concentricMs: 495, eccentricMs: 505 }]), {
    concentricPercent: 50,
    eccentricPercent: 50,
  });
});
