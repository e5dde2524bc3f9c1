import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bestsOf, keepBest, newRecords, usualRangeOf } from '../../src/progress/index.js';
import { olderSet, session, set } from './sessions.js';

const NONE = { heaviest: null, bestEstimate: null };
const bests = (sets, usualRangeCm = null) => bestsOf(session(sets), usualRangeCm);

test('the heaviest set and the best estimate may be different sets', () => {
  assert.deepEqual(bests([set(10, 45), set(2, 50), set(3, 50)]), {
    heaviest: { loadKg: 50, reps: 3 },
    bestEstimate: { oneRepMaxKg: 60 },
  });
});

test('the estimate is the load itself for one rep, and credits at most 12', () => {
  assert.equal(bests([set(1, 80)]).bestEstimate.oneRepMaxKg, 80);
  assert.equal(bests([set(12, 50)]).bestEstimate.oneRepMaxKg, 70);
  assert.deepEqual(bests([set(30, 50)]), {
    heaviest: { loadKg: 50, reps: 30 },
    bestEstimate: { oneRepMaxKg: 70 },
  });
});

test('a warm-up, an unconfirmed set, an unknown load and an empty set earn nothing', () => {
  const sets = [
    set(5, 90, { kind: 'warmup' }),
    set(5, 90, { unconfirmed: true }),
    set(5, 0),
    set(0, 90),
  ];
  assert.deepEqual(bests(sets), NONE);
  assert.deepEqual(bests([...sets, set(6, 30, { kind: 'drop' })]).heaviest, {
    loadKg: 30,
    reps: 6,
  });
});

test('short reps do not count, whether or not the upload marks them', () => {
  const unmarked = set([30, 30, 25.6, 25, 12], 40);
  for (const rep of unmarked.reps) delete rep.feedback;
  assert.equal(bests([unmarked]).heaviest.reps, 3);

  const marked = set(3, 40);
  marked.reps[1].feedback = ['short_range'];
  assert.equal(bests([marked]).heaviest.reps, 2);
});

test('a rep must reach 85% of the usual range, so half reps of a heavy load earn nothing', () => {
  const sets = [set([20, 20, 20], 100), set([36, 34, 33.9], 60)];
  assert.deepEqual(bests(sets, 40).heaviest, { loadKg: 60, reps: 2 });
  assert.deepEqual(bests(sets, null).heaviest, { loadKg: 100, reps: 3 });
});

test('an older measured load is corrected by work over range', () => {
  assert.deepEqual(bests([olderSet(40, [62.4, 61, 63.1])]), {
    heaviest: { loadKg: 40, reps: 3 },
    bestEstimate: { oneRepMaxKg: 44 },
  });

  const partlyRead = olderSet(40, [48, 48.3, 47.9, 0]);
  partlyRead.reps[3].workJ = 0;
  assert.equal(bests([partlyRead]).heaviest.loadKg, 40);
});

test('an older load stands if it was entered, has no work, or shows no inertia', () => {
  const loadKg = (older) => bests([older]).heaviest.loadKg;
  assert.equal(loadKg(olderSet(40, [48, 48, 48], { loadKg: 45 })), 45);
  assert.equal(loadKg(olderSet(0, [48, 48, 48])), 48);
  assert.equal(loadKg(olderSet(13.75, [13.75, 13.75])), 13.75);
});

test('the usual range is the median of the newest five sessions', () => {
  assert.equal(usualRangeOf([]), null);
  assert.equal(usualRangeOf([30, 31]), 30.5);
  assert.equal(usualRangeOf([12, 31, 30, 33, 32, 5, 5, 5]), 31);
});

test('a record is new when it is the first, heavier, or more reps of the same load', () => {
  const standing = bests([set(8, 40)]);
  const news = (...sets) => newRecords(bests(sets), standing);
  assert.deepEqual(newRecords(standing, undefined), ['heaviest', 'bestEstimate']);
  assert.deepEqual(news(set(9, 40)), ['heaviest', 'bestEstimate']);
  assert.deepEqual(news(set(2, 42.5)), ['heaviest']);
  assert.deepEqual(news(set(12, 37.5)), ['bestEstimate']);
  assert.deepEqual(news(set(8, 40)), []);
  assert.deepEqual(newRecords(NONE, NONE), []);
});

test('the same pin read a little higher is no news', () => {
  assert.deepEqual(newRecords(bests([set(8, 40.2)]), bests([set(8, 40)])), []);
});

test('the standing records do not depend on the order in which sessions arrive', () => {
  const aSet = fc
    .tuple(fc.integer({ min: 0, max: 15 }), fc.integer({ min: 395, max: 430 }))
    .map(([reps, tenths]) => set(reps, tenths / 10));
  fc.assert(
    fc.property(fc.array(aSet, { minLength: 1 }), (sets) => {
      const each = sets.map((one) => bests([one]));
      assert.deepEqual(each.reduceRight(keepBest, NONE), each.reduce(keepBest, NONE));
    }),
  );
});
