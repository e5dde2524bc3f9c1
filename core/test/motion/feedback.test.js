import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedbackFor, fullRangeCm } from '@gym-station/core/motion';
import { drop, feedbackOn, hold, lift, move, press } from './lifting.js';

const rep = (figures) => ({ rangeCm: 40, concentricMs: 1000, eccentricMs: 1000, ...figures });

test('the first rep is full range, and has nothing yet to be steady against', () => {
  assert.deepEqual(feedbackFor(rep({ rangeCm: 6 }), []), ['full_range']);
});

test("range is full from 85% of the set's first rep", () => {
  const earlier = [rep({ rangeCm: 40 }), rep({ rangeCm: 60 })];
  assert.equal(feedbackFor(rep({ rangeCm: 34 }), earlier)[0], 'full_range');
  assert.equal(feedbackFor(rep({ rangeCm: 33.9 }), earlier)[0], 'short_range');
});

test('a lift is too fast under half a second', () => {
  assert.deepEqual(feedbackFor(rep({ concentricMs: 499 }), []), ['full_range', 'too_fast']);
  assert.deepEqual(feedbackFor(rep({ concentricMs: 500 }), []), ['full_range']);
});

test("a rep is steady within 20% of the set's mean duration, its own included", () => {
  const isSteady = (eccentricMs) => feedbackFor(rep({ eccentricMs }), [rep()]).includes('steady');
  // With reps of 2 s and 3 s, the mean is 2.5 s and the second is 20% over it.
  assert.deepEqual([2000, 2010, 340, 330].map(isSteady), [true, false, true, false]);
});

test('a lowering is dropped when it takes under half a second at over 0.5 m/s', () => {
  const isDropped = (figures) => feedbackFor(rep(figures), []).includes('dropped');
  assert.ok(isDropped({ eccentricMs: 2499, holdMs: 2000 }));
  assert.ok(!isDropped({ eccentricMs: 2500, holdMs: 2000 }));
  assert.ok(isDropped({ eccentricMs: 400, loweredCm: 20.1 }));
  assert.ok(!isDropped({ eccentricMs: 400, loweredCm: 20 }));
});

test('a squeeze and then letting go is dropped from the moment it counts', () => {
  for (const hz of [20, 50, 200]) {
    const { counted, reps } = lift([move(40, 1000), hold(1000), drop(40)], { hz });
    assert.deepEqual([counted, reps].flatMap(feedbackOn), Array(2).fill(['full_range', 'dropped']));
  }
});

test('the first rep asks for the travel that its strokes share, if it gave back most', () => {
  assert.equal(fullRangeCm(rep({ sharedCm: 32 })), 32);
  assert.equal(fullRangeCm(rep({ sharedCm: 12 })), 40);
});

test('a push that reaches 26 of 40 cm and sinks back is short', () => {
  const { counted, reps } = press([-40, 0, -40, -14, -40].map((cm) => move(cm, 1000)));
  for (const set of [counted, reps]) {
    assert.deepEqual(
      feedbackOn(set).map(([range]) => range),
      ['full_range', 'short_range'],
    );
  }
});

test('a rep can be short, too fast and steady at once', () => {
  const hurried = rep({ rangeCm: 20, concentricMs: 400, eccentricMs: 1500 });
  assert.deepEqual(feedbackFor(hurried, [rep()]), ['short_range', 'too_fast', 'steady']);
});
