import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertNear, assertRanges, joules } from '../truth.js';
import { bounce, drop, hold, lift, move, press, rep, repeat } from './lifting.js';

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
    assertRanges(lift([move(8, 60), move(0, 60)], { hz: 200 }).reps, []);
  });

  test('counts however slowly it moves', () => {
    assertRanges(lift(repeat(2, [move(6, 7000), move(0, 7000)])).reps, [6, 6]);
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

  test('moves to a held position whenever the 15 s run out', () => {
    for (let holdMs = 11_500; holdMs <= 14_500; holdMs += 50) {
      const { reps, discards } = lift([move(20, 1000), hold(holdMs), repeat(2, rep(50, 20))]);
      assertRanges(reps, [30, 30]);
      assert.deepEqual(discards, []);
    }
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

describe('short reps at the far end after a full stroke', () => {
  test('all count, and so does the full one', () => {
    assertRanges(lift([repeat(5, rep(55, 30)), move(0, 1000)]).reps, [55, 25, 25, 25, 25]);
    assertRanges(lift([rep(40, 28), rep(41, 33), rep(39, 30), rep(40)]).reps, [40, 13, 6, 10]);
    assertRanges(press([repeat(3, rep(-40, -32)), rep(-40)]).reps, [40, 8, 8, 8]);
  });

  test('count with a pause at either end', () => {
    const paused = [move(40, 800), hold(1000), move(28, 800), hold(1000)];
    assertRanges(lift([repeat(4, paused), move(0, 1000)]).reps, [40, 12, 12, 12]);
  });

  test('count when the first two take over 15 s between them', () => {
    const slow = [move(40, 4500), move(25, 4500)];
    assertRanges(lift(repeat(3, slow)).reps, [40, 15, 15]);
  });
});

describe('a rep that takes over 15 s', () => {
  const toldAt = ({ discards }) =>
    discards.map(({ reason, atMs }) => [reason, Math.round(atMs / 1000)]);

  test('is reported at once while it is moving, and the next one counts', () => {
    const result = lift([move(40, 10_000), move(0, 10_000), rep(30)]);
    assert.deepEqual(toldAt(result), [['too_slow', 16]]);
    assertNear(result.discards[0].startedAtMs, 1000, 100);
    assertRanges(result.reps, [30]);
  });

  test('is reported at once while it is held where the last rep turned', () => {
    const held = lift([rep(40), move(40, 1000), hold(30_000), move(0, 1000)]);
    assert.deepEqual(toldAt(held), [['too_slow', 18]]);
  });

  test('is reported as it comes down, if it could have been a wait in position', () => {
    assert.deepEqual(toldAt(lift([move(40, 1000), hold(30_000), move(0, 1000)])), [
      ['too_slow', 33],
    ]);
  });

  test('is not a press that rests on its rack between sets', () => {
    const set = [move(9, 800), repeat(2, rep(-31, 9)), move(0, 800)];
    const result = press([set, hold(60_000), set]);
    assert.deepEqual(toldAt(result), []);
    assertRanges(result.reps, [40, 40, 40, 40]);
  });
});

test('a quick short pull after a soft landing counts', () => {
  assertRanges(lift([move(70, 1200), move(0, 1400), move(12, 230), move(0, 230)]).reps, [70, 12]);
});

test('a bounce is no rep at any sample rate', () => {
  for (const hz of [20, 30, 50, 80, 200]) {
    const { reps, faults } = lift(
      repeat(5, [move(50, 1000), drop(50), bounce(14), bounce(5), hold(713)]),
      { hz },
    );
    assertRanges(reps, Array(5).fill(50));
    assert.deepEqual(faults, []);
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
    assertRanges(press([rep(-11), hold(8000), rep(-11)]).reps, []);
    assertRanges(press(rep(-13)).reps, [13]);
  });

  test('counts calf raises, the first as soon as the second shows that it was one', () => {
    const { reps } = press([rep(-9), rep(-7), move(-9, 1000), hold(2000), move(0, 1000)]);
    assertRanges(reps, [9, 7, 9]);
    assertNear(reps[0].countedAtMs, 5000, 300);
  });

  test('counts calf raises from a held position, and not the racking after them', () => {
    const path = [move(-8, 800), hold(2000), repeat(4, rep(-16, -8)), move(4, 800), move(0, 500)];
    assertRanges(press(path).reps, [8, 8, 8, 8]);
  });

  test('counts the rep after a sled is thrown past its start', () => {
    const { reps } = press([rep(-35, 20), rep(-40, -5)]);
    assert.deepEqual(
      reps.map(({ sharedCm }) => sharedCm),
      [35, 35],
    );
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
