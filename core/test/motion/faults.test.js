import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertNear, assertRanges, joules } from '../truth.js';
import { detect, feedbackOn, hold, move, recordAtRest, rep, repeat } from './lifting.js';

const MACHINES = Object.entries({ bottom: 1, top: -1 });

describe('a position that jumps', () => {
  const samples = recordAtRest(repeat(5, [rep(-40), hold(300)]), { hz: 50, noiseCm: 0.03 });

  function assertTakenOut(byCm, from, to) {
    const jumped = samples.map((sample, index) =>
      index >= from && index < to ? { ...sample, cm: sample.cm + byCm } : sample,
    );
    const { reps, faults, workJ, detector } = detect(jumped, { startsAt: 'top' });
    assertRanges(reps, Array(5).fill(40));
    assertNear(workJ, joules(20, 200), 2);
    assertNear(detector.positionCm, 0, 0.3);
    assert.deepEqual(faults, [{ reason: 'jump', atMs: samples[from].tMs }]);
  }

  test('and comes back 6 samples later is a sensor fault, wherever in the rep', () => {
    for (let at = 160; at < 280; at += 3) {
      for (const byCm of [20, -20, -7]) assertTakenOut(byCm, at, at + 6);
    }
  });

  test('and stays there is taken out too', () => {
    for (let at = 160; at < 280; at += 7) assertTakenOut(-35, at, Infinity);
  });

  test('after the encoder stuck costs at most that rep, and the zero comes right again', () => {
    const stuck = recordAtRest(repeat(4, [rep(30), hold(300)])).map((sample) =>
      sample.tMs >= 4300 && sample.tMs < 4800 ? { ...sample, cm: 30 } : sample,
    );
    const { reps, faults, detector } = detect(stuck);
    assert.deepEqual(
      reps.map(({ sharedCm }) => sharedCm),
      [30, 30, 30],
    );
    assert.equal(faults.length, 1);
    assertNear(detector.positionCm, 0, 0.1);
  });
});

describe('a gap', () => {
  /** A sensor that restarts has lost its place, so its position goes on from where it last was. */
  function withGap(samples, fromMs, toMs) {
    const before = samples.filter(({ tMs }) => tMs <= fromMs);
    const after = samples.filter(({ tMs }) => tMs >= toMs);
    const shiftCm = before.at(-1).cm - after[0].cm;
    const shifted = after.map((sample) => ({ ...sample, cm: sample.cm + shiftCm }));
    return [...before, { ...shifted[0], afterGap: true }, ...shifted.slice(1)];
  }

  for (const [startsAt, way] of MACHINES) {
    // The second rep turns at 4.3 s, and the third sets off at 5.6 s and turns at 6.6 s.
    const samples = recordAtRest(repeat(4, [rep(30 * way), hold(300)]), { hasMass: true });

    test(`at the far end from the ${startsAt} loses that rep alone, and says so`, () => {
      for (let backAtMs = 4800; backAtMs <= 6400; backAtMs += 50) {
        const { reps, discards, detector } = detect(withGap(samples, 4300, backAtMs), { startsAt });
        assertRanges(reps, [30, 30, 30]);
        assert.deepEqual(
          discards.map(({ reason }) => reason),
          ['gap'],
        );
        assert.deepEqual(feedbackOn(reps)[1], ['full_range', 'steady']);
        assertNear(reps[1].peakKg, 20, 0.25);
        assertNear(detector.positionCm, 0, 0.1);
        reps.forEach(({ lowCm, highCm }) => assertNear(way > 0 ? lowCm : highCm, 0, 0.5));
      }
    });

    test(`at rest at the ${startsAt} loses nothing`, () => {
      const { reps, discards } = detect(withGap(samples, 5350, 5550), { startsAt });
      assertRanges(reps, [30, 30, 30, 30]);
      assert.deepEqual(discards, []);
    });
  }

  test('in the middle of a lift has no height paid twice', () => {
    const samples = recordAtRest([move(30, 4000), move(0, 1000)]);
    const { reps, workJ, detector } = detect(withGap(samples, 2500, 3500));
    assertNear(workJ + joules(20, detector.unweighedCm), joules(20, 30), 1);
    assertNear(reps[0].workJ + joules(20, reps[0].unweighedCm), joules(20, 30), 1);
  });

  test('that is marked twice is reported once', () => {
    const { detector, discards } = detect(recordAtRest(move(30, 1000)));
    detector.markGap();
    detector.markGap();
    assert.equal(discards.length, 1);
    assert.deepEqual([detector.phase, detector.positionCm], ['rest', 0]);
  });
});
