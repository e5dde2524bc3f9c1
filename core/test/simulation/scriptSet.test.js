import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedbackFor } from '@gym-station/core/motion';
import { LIFT_STYLES, loadCellKg, scriptSet } from '@gym-station/core/simulation';
import { assertNear, assertRanges } from '../truth.js';
import { detect } from '../motion/lifting.js';

function play(options) {
  const { durationMs, cmAt, kgAt } = scriptSet({ reps: 6, rangeCm: 40, ...options });
  const samples = Array.from({ length: durationMs / 10 + 200 }, (_, index) => ({
    tMs: index * 10,
    cm: cmAt(index * 10 - 1000),
    kg: kgAt(index * 10 - 1000, 20),
  }));
  const { reps } = detect(samples, options);
  return reps.map((rep, index) => ({ ...rep, feedback: feedbackFor(rep, reps.slice(0, index)) }));
}

test('a clean rep is 1 s up, 1 s down and a short pause', () => {
  const { durationMs, cmAt } = scriptSet({ reps: 2, rangeCm: 30 });
  assert.equal(durationMs, 4600);
  assert.deepEqual([0, 1000, 2000, 2299, 3300, 4600].map(cmAt), [0, 30, 0, 0, 30, 0]);
  assertNear(cmAt(500), 15, 1e-9);
});

for (const startsAt of ['bottom', 'top']) {
  test(`every style from the ${startsAt} has the reps asked for, and ends where it began`, () => {
    for (const style of LIFT_STYLES) {
      for (const reps of [1, 6]) {
        const { durationMs, cmAt } = scriptSet({ style, reps, rangeCm: 40, startsAt });
        assertNear(cmAt(durationMs - 1), 0, 0.01, style);
        assert.equal(play({ style, reps, startsAt }).length, reps, style);
      }
    }
  });

  test(`each style from the ${startsAt} earns the feedback that it is named for`, () => {
    const lastFeedback = (style) => play({ style, startsAt }).at(-1).feedback;
    assert.deepEqual(lastFeedback('clean'), ['full_range', 'steady']);
    assert.deepEqual(lastFeedback('tiring'), ['short_range']);
    assert.deepEqual(lastFeedback('too_fast'), ['full_range', 'too_fast', 'steady']);
    assert.deepEqual(lastFeedback('squeeze'), ['full_range', 'steady']);
    assert.deepEqual(lastFeedback('let_go'), ['full_range', 'dropped', 'steady']);
  });

  test(`every style from the ${startsAt} weighs what is on the pin`, () => {
    for (const style of LIFT_STYLES) {
      play({ style, startsAt }).forEach(({ peakKg }, index) => {
        assertNear(peakKg, style === 'drop_set' && index >= 3 ? 15 : 20, 0.25, style);
      });
    }
  });

  test(`constant tension from the ${startsAt} is all full range`, () => {
    const reps = play({ style: 'constant_tension', reps: 10, startsAt });
    assert.deepEqual(
      reps.map(({ feedback }) => feedback[0]),
      Array(10).fill('full_range'),
    );
  });
}

test('constant tension never touches down between reps', () => {
  assertRanges(play({ style: 'constant_tension', reps: 3 }), [40, 32, 32]);
});

test('the load cell reads the inertia of the stack as well as its weight', () => {
  const { kgAt } = scriptSet({ reps: 1, rangeCm: 40 });
  // A smooth lift of 0.4 m in 1 s sets off at 0.2 × π² m/s², and brakes as hard.
  const inertiaKg = (40 * 0.2 * Math.PI ** 2) / 9.81;
  assert.equal(kgAt(-500, 40), 40);
  assertNear(kgAt(10, 40), 40 + inertiaKg, 0.05);
  assertNear(kgAt(500, 40), 40, 0.05);
  assertNear(kgAt(990, 40), 40 - inertiaKg, 0.05);
});

test('a cable cannot push', () => {
  assert.equal(loadCellKg(40, [30, 30, 29], 10), 0);
});

test('a drop set moves the pin half way through, while the stack is down', () => {
  const { durationMs, cmAt, kgAt } = scriptSet({ style: 'drop_set', reps: 6, rangeCm: 30 });
  assert.deepEqual([6600, 8600].map(cmAt), [0, 0]);
  assert.deepEqual([kgAt(6700, 40), kgAt(8500, 40), kgAt(durationMs, 40)], [40, 30, 30]);
});

test('a tempo sets the pace of each phase', () => {
  const tempo = { liftS: 2, holdS: 1, lowerS: 3 };
  const { cmAt } = scriptSet({ reps: 1, rangeCm: 30, tempo });
  assert.deepEqual([0, 2000, 3000, 6000].map(cmAt), [0, 30, 30, 0]);
  assertNear(cmAt(4500), 15, 1e-9);
});
