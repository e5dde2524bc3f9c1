import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertNear, assertRanges, joules } from '../truth.js';
import { detect, hold, move, record, rep } from './lifting.js';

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
