import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedbackFor } from '@gym-station/core/motion';
import { LIFT_STYLES, scriptSet } from '@gym-station/core/simulation';
import { assertNear, assertRanges } from '../truth.js';
import { detect } from '../motion/lifting.js';

function play(options) {
  const { durationMs, cmAt } = scriptSet({ reps: 6, rangeCm: 40, ...options });
  const samples = Array.from({ length: durationMs / 10 + 200 }, (_, index) => ({
    tMs: index * 10,
    cm: cmAt(index * 10 - 1000),
    kg: 20,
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
  });
}

test('constant tension never touches down between reps', () => {
  assertRanges(play({ style: 'constant_tension', reps: 3 }), [40, 32, 32]);
});
