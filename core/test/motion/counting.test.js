import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertNear, assertRanges, joules } from '../truth.js';
import { bounce, drop, hold, lift, move, rep, repeat } from './lifting.js';

describe('a lift that leaves rest and returns', () => {
  test('counts from 5 cm', () => {
    assertRanges(lift([rep(4.8), hold(300), rep(5.2), rep(30)]).reps, [5.2, 30]);
  });

  test('counts as it comes within 3 cm of rest', () => {
    // Down 1 cm every 100 ms from 2 s, so 3 cm is passed at 4.7 s.
    const { reps } = lift([move(30, 1000), move(0, 3000, 'constantSpeed')]);
    assertNear(reps[0].countedAtMs, 4725, 25);
  });

  test('is discarded past 15 s', () => {
    const heldFor = (ms) => lift([move(30, 1000), hold(ms), move(0, 1000)]).reps.length;
    assert.deepEqual([12_800, 13_200, 120_000].map(heldFor), [1, 0, 0]);
  });

  test('is not a jolt of a few samples', () => {
    assertRanges(lift([move(20, 20), hold(30), move(0, 20)]).reps, []);
  });

  test('does not include the rest before it, however long', () => {
    const { reps } = lift([hold(120_000), rep(30)]);
    assertNear(reps[0].concentricMs, 1000, 30);
  });
});

describe('the baseline', () => {
  test('moves to where a lifter turns without letting the stack touch down', () => {
    assertRanges(lift([rep(40, 10), rep(40, 12), rep(40, 0)]).reps, [40, 30, 28]);
  });

  test('moves to where a lifter stops most of the way down', () => {
    const { reps } = lift([rep(40, 12), hold(5000), rep(40, 12)]);
    assertRanges(reps, [40, 28]);
    assertNear(reps[0].countedAtMs, 3500, 200);
  });

  for (const holdMs of [1000, 60_000]) {
    test(`moves to a position that is held for ${holdMs} ms and then worked from`, () => {
      const { reps } = lift([move(20, 1000), hold(holdMs), repeat(3, rep(30, 20)), move(0, 1000)]);
      assertRanges(reps, [10, 10, 10]);
      assertNear(reps[0].concentricMs, 1000, 50);
    });
  }

  test('moves to a position that is held unsteadily', () => {
    const sway = repeat(3, [move(31.5, 400), move(30, 400)]);
    const { reps } = lift([move(30, 1000), sway, repeat(3, rep(55, 30)), move(0, 1000)]);
    assertRanges(reps, [25, 25, 25]);
  });

  test('moves to where a lifter who never paused turns twice, far below the top', () => {
    const { reps } = lift([repeat(5, rep(55, 30)), move(0, 1000)]);
    assertRanges(reps, [55, 25, 25, 25, 25]);
  });

  test('is where a lifter waited, though the first rep then goes all the way down', () => {
    assertRanges(lift([move(8, 500), hold(20_000), repeat(2, rep(40))]).reps, [32, 40]);
  });

  test('moves down at once', () => {
    assertRanges(lift([move(-25, 1000), rep(-15, -25)]).reps, [10]);
  });

  test('follows slack that is taken up at rest', () => {
    const { reps } = lift([move(2.5, 400), hold(2000), rep(32.5, 2.5)]);
    assertRanges(reps, [30]);
    assertNear(reps[0].concentricMs, 1000, 50);
  });

  test('follows slow drift', () => {
    assertRanges(lift([move(12, 120_000, 'constantSpeed'), rep(42, 12)]).reps, [30]);
  });
});

describe('one rep, not two:', () => {
  const lifts = {
    'a false start': [move(14, 600), move(7, 500), rep(40)],
    'a dip at the sticking point': [move(25, 800), move(19, 400), rep(40)],
    'two dips at the same place': [repeat(2, [move(28, 800), move(21, 400)]), rep(40)],
    'a second effort from halfway down': [rep(40, 20), rep(40)],
    'a pause on the way up': [move(15, 800), hold(2000), rep(40)],
    'a pause at the same height both ways': [
      [move(22, 800), hold(1500), move(40, 800)],
      [move(22, 800), hold(1500), move(0, 800)],
    ],
    'a stack that is dropped and bounces twice': [move(40, 1000), drop(40), bounce(12), bounce(6)],
  };
  for (const [name, path] of Object.entries(lifts)) {
    test(name, () => assertRanges(lift(path).reps, [40]));
  }
});

test('a real partial lift straight after a dropped stack counts', () => {
  assertRanges(lift([move(40, 1000), drop(40), move(6, 400), move(0, 500)]).reps, [40, 6]);
});

test('quick pulses after a full rep do not die away, so they are not its bounces', () => {
  const pulses = repeat(10, [move(10, 250), move(0, 250)]);
  const { reps, workJ } = lift([rep(40), pulses]);
  assertRanges(reps, [40, ...Array(10).fill(10)]);
  assertNear(workJ, joules(20, 140), 0.5);
});

describe('a machine that starts at the top', () => {
  const press = (path) => lift(path, { startsAt: 'top' });

  test('is lowered first, and the push is concentric', () => {
    const [{ concentricMs, eccentricMs, lowCm, highCm }] = press([
      [move(-40, 2000), hold(500), move(0, 800)],
    ]).reps;
    assertNear(concentricMs, 800, 30);
    assertNear(eccentricMs, 2500, 50);
    assertNear(lowCm, -40, 0.05);
    assertNear(highCm, 0, 0.05);
  });

  test('takes a lone dip under 12 cm for unracking or racking', () => {
    assertRanges(press([rep(-11), hold(500), rep(-40), hold(500), rep(-11)]).reps, [40]);
    assertRanges(press(rep(-13)).reps, [13]);
  });

  test('works from where the load is held after unracking', () => {
    const { reps } = press([move(4, 500), move(-9, 800), hold(20_000), rep(-49, -4), rep(-49, -9)]);
    assertRanges(reps, [40, 45]);
  });

  test('keeps the rep after a long hold, though the push overshoots to the rack', () => {
    assertRanges(press([move(-9, 800), hold(20_000), rep(-49, 0)]).reps, [40]);
  });

  test('works from a deep hold, though the lifter bobs before lowering', () => {
    const { reps } = press([move(-15, 800), hold(5000), move(-13, 400), rep(-53, -14)]);
    assertRanges(reps, [40]);
  });

  test('counts pushes that stop short of lockout', () => {
    assertRanges(press([rep(-45, -10), rep(-45, -10), rep(-45, 0)]).reps, [45, 35, 35]);
  });
});
