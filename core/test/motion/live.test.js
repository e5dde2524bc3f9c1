import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertNear, assertRanges, joules } from '../truth.js';
import { detect, hold, lift, move, record, rep } from './lifting.js';

describe('the present phase', () => {
  function watch(path, startsAt) {
    const seen = [];
    function afterEach({ phase, phaseStartedAtMs, repStartedAtMs, isMoving }) {
      if (phase !== seen.at(-1)?.phase)
        seen.push({ phase, phaseStartedAtMs, repStartedAtMs, isMoving });
    }
    lift(path, { startsAt, afterEach });
    return seen;
  }

  for (const [startsAt, cm, out, back] of [
    ['bottom', 40, 'lift', 'lower'],
    ['top', -40, 'lower', 'lift'],
  ]) {
    test(`follows a rep from the ${startsAt}, dated from when each really began`, () => {
      const seen = watch([move(cm, 1000), hold(1000), move(0, 2000)], startsAt);
      assert.deepEqual(
        seen.map(({ phase }) => phase),
        ['rest', out, 'hold', back, 'rest'],
      );
      [0, 1000, 2000, 3000, 5000].forEach((atMs, index) =>
        assertNear(seen[index].phaseStartedAtMs, atMs, 30),
      );
      seen.slice(1, -1).forEach(({ repStartedAtMs }) => assertNear(repStartedAtMs, 1000, 30));
      assert.deepEqual([seen[0].repStartedAtMs, seen[4].repStartedAtMs], [null, null]);
    });
  }

  test('is moving all through a 20 s rep, though that is discarded', () => {
    const stillAtMs = [];
    lift([move(30, 10_000), move(0, 10_000)], {
      afterEach: ({ isMoving }, { tMs }) => isMoving || stillAtMs.push(tMs),
    });
    // Its first centimetre each way takes 1.2 s.
    const isNearAnEnd = (tMs) =>
      [1000, 11_000, 22_000].some((endMs) => Math.abs(tMs - endMs) <= 1500);
    assert.ok(stillAtMs.every(isNearAnEnd));
  });
});

test('a count is announced just before it comes, and never while the load waits', () => {
  const dueAtMs = [];
  const { counted } = lift([move(40, 1000), move(20, 500), hold(400), move(0, 600), rep(40)], {
    afterEach: (detector, { tMs }) => detector.isHomeWithin(50) && dueAtMs.push(tMs),
  });
  const leadsMs = counted.map(({ countedAtMs }) =>
    dueAtMs.map((tMs) => countedAtMs - tMs).filter((ms) => ms >= 0 && ms < 1000),
  );
  assert.equal(leadsMs.flat().length, dueAtMs.length);
  for (const [earliestMs] of leadsMs) assertNear(earliestMs, 50, 25);
});

describe('settling', () => {
  test('follows the last rep of a set by itself, within 1.5 s', () => {
    const samples = record([hold(1000), move(60, 1000), move(0, 13_000)]);
    const { counted } = detect(samples);
    const { reps } = detect(samples.filter(({ tMs }) => tMs <= counted[0].countedAtMs + 1520));
    assert.equal(counted.length, 1);
    assert.equal(reps.length, 1);
  });

  test('can be asked for, once, while the load is still coming down', () => {
    const samples = record([hold(1000), rep(30)]).filter(({ tMs }) => tMs < 2870);
    const { detector, reps, counted } = detect(samples);
    assert.deepEqual([counted.length, reps.length], [1, 0]);
    detector.settle();
    detector.settle();
    assert.equal(reps.length, 1);
    assertNear(reps[0].eccentricMs, 1000, 30);
  });
});

describe('the first sample', () => {
  const samples = record([hold(1000), rep(40), rep(30), hold(1000)]);

  test('may come on the way down', () => {
    assertRanges(detect(samples.filter(({ tMs }) => tMs >= 2300)).reps, [30]);
  });

  test('may come on the way up, and that rep is measured from there', () => {
    assertRanges(detect(samples.filter(({ tMs }) => tMs >= 1500)).reps, [20, 30]);
  });

  test('may be wild', () => {
    const { reps, workJ } = detect(samples.with(0, { tMs: 0, cm: -80, kg: 20 }));
    assertRanges(reps, [40, 30]);
    assertNear(workJ, joules(20, 70), 0.2);
  });
});
