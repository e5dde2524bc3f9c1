import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedbackFor } from '@gym-station/core/motion';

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

test('a rep can be short, too fast and steady at once', () => {
  const hurried = rep({ rangeCm: 20, concentricMs: 400, eccentricMs: 1500 });
  assert.deepEqual(feedbackFor(hurried, [rep()]), ['short_range', 'too_fast', 'steady']);
});
