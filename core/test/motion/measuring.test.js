import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { feedbackFor, kcalFor } from '@gym-station/core/motion';
import { assertNear, assertRanges, joules } from '../truth.js';
import { bounce, detect, drop, hold, lift, move, press, record, rep, repeat } from './lifting.js';

describe('a rep', () => {
  test('of 30 cm in 1 s at 20 kg has its true figures', () => {
    const [figures] = lift(rep(30)).reps;
    assert.equal(figures.rangeCm, 30);
    assert.equal(figures.peakKg, 20);
    assertNear(figures.workJ, 58.86, 0.1);
    assert.equal(figures.meanSpeedMps, 0.3);
    assertNear(figures.meanPowerW, 58.9, 1);
    assertNear(figures.startedAtMs, 1000, 10);
    assertNear(figures.endedAtMs, 3000, 10);
    assertNear(figures.concentricMs, figures.eccentricMs, 10);
  });

  test('is concentric until it first reaches the peak, though the hold creeps higher', () => {
    const [figures] = lift([move(40, 1000), hold(1000), move(41, 2000), move(0, 1000)]).reps;
    assertNear(figures.concentricMs, 1000, 30);
    assertNear(figures.eccentricMs, 4000, 30);
    assert.equal(figures.rangeCm, 41);
  });

  test('has its times predicted when it counts, so a push is not first called too fast', () => {
    const [figures] = lift([move(-30, 1500), move(0, 600)], { startsAt: 'top' }).counted;
    assertNear(figures.concentricMs, 600, 50);
  });

  test('is measured within a count of a coarse encoder', () => {
    const { reps } = lift(repeat(3, [rep(30.2), hold(300)]), { stepCm: 0.5, noiseCm: 0.1 });
    assertRanges(reps, [30.2, 30.2, 30.2]);
    reps.forEach(({ concentricMs }) => assertNear(concentricMs, 1000, 100));
  });

  test('that starts and ends gently in just over half a second is not too fast', () => {
    const [figures] = lift([move(30, 520, 'minimumJerk'), move(0, 1000)]).reps;
    assert.deepEqual(feedbackFor(figures, []), ['full_range']);
  });

  test('is not lengthened by 2 mm of noise', () => {
    const { reps } = lift(repeat(20, [move(40, 1000), hold(500), move(0, 1000), hold(500)]), {
      noiseCm: 0.2,
    });
    assertRanges(reps, Array(20).fill(40));
    reps.forEach(({ concentricMs }) => assertNear(concentricMs, 1000, 80));
  });

  test('that grinds through a sticking point has its whole time, from 20 to 200 Hz', () => {
    for (const hz of [20, 50, 100, 200]) {
      const path = repeat(3, [move(45, 2500, 'stickingPoint'), move(0, 1500), hold(330)]);
      const { reps } = lift(path, { hz, noiseCm: 0.03 });
      assertRanges(reps, [45, 45, 45]);
      reps.forEach(({ concentricMs }) => assertNear(concentricMs, 2500, 100, `lift at ${hz} Hz`));
    }
  });

  test('leaves out a wait with the slack taken up, long or short', () => {
    for (const waitMs of [300, 3000]) {
      const [figures] = lift([move(2, 500), hold(waitMs), rep(40)]).reps;
      assertNear(figures.concentricMs, 1000, 80);
    }
  });

  test('leaves out the racking that follows its push', () => {
    const [figures] = press([rep(-40), hold(300), move(4, 1000)]).reps;
    assertNear(figures.concentricMs, 1000, 50);
  });

  test('that pauses most of the way down is measured to its true end', () => {
    const { counted, reps } = lift([rep(40, 12), hold(600), move(0, 600)]);
    assert.deepEqual([counted[0].sharedCm, reps[0].sharedCm], [28, 40]);
    assertNear(reps[0].eccentricMs, 2200, 50);
  });
});

describe('a hold', () => {
  for (const profile of ['smooth', 'minimumJerk', 'trapezoid']) {
    test(`between ${profile} strokes is timed at either end of a machine`, () => {
      for (const heldMs of [0, 300, 2000]) {
        const path = (cm) => [move(cm, 1000, profile), hold(heldMs), move(0, 1500, profile)];
        for (const { reps } of [lift(path(40), { noiseCm: 0.03 }), press(path(-40))]) {
          assertNear(reps[0].holdMs, heldMs, heldMs === 0 ? 0 : 80);
        }
      }
    });
  }

  test('is not a pause half way', () => {
    const halfWay = [move(20, 800), hold(1500)];
    assert.equal(lift([halfWay, move(40, 800), halfWay, move(0, 800)]).reps[0].holdMs, 0);
  });

  test('goes on while the load sags', () => {
    for (const sagCm of [0.5, 2, 3]) {
      const sag = move(40 - sagCm, 2000, 'constantSpeed');
      const [figures] = lift([move(40, 1000), sag, drop(40 - sagCm)]).reps;
      assertNear(figures.holdMs, 2000, 200);
      assert.deepEqual(feedbackFor(figures, []), ['full_range', 'dropped']);
    }
  });
});

describe('work', () => {
  test('of six 30 cm reps at 20 kg is 0.35 kJ and 0.34 kcal', () => {
    const { workJ } = lift(repeat(6, [rep(30), hold(300)]), { noiseCm: 0.03 });
    assert.deepEqual([(workJ / 1000).toFixed(2), kcalFor(workJ).toFixed(2)], ['0.35', '0.34']);
  });

  test('follows a load that changes along the lift, like a band', () => {
    const samples = record([hold(1000), rep(40), hold(1000)]);
    const { workJ } = detect(samples.map((sample) => ({ ...sample, kg: 10 + sample.cm })));
    assertNear(workJ, joules(30, 40), 2);
  });

  test('includes lifts that become no rep', () => {
    const { reps, workJ } = lift([rep(4), move(30, 1000), hold(20_000), move(0, 1000)]);
    assert.equal(reps.length, 0);
    assertNear(workJ, joules(20, 34), 0.2);
  });

  test('comes from the push on a machine that starts at the top', () => {
    const push = lift([move(-40, 1000), move(-10, 1000)], { startsAt: 'top' });
    assertNear(push.workJ, joules(20, 30), 0.2);
    assertNear(push.reps[0].workJ, joules(20, 30), 0.2);
  });

  test('gains nothing from the bounces of a dropped stack, wherever its zero is', () => {
    const path = [move(40, 1000), drop(40), bounce(12), bounce(6), bounce(2)];
    const samples = record([hold(1000), path, hold(2000)]);
    const { workJ, reps } = detect(samples.map((sample) => ({ ...sample, cm: sample.cm + 70 })));
    assertNear(workJ, joules(20, 40), 0.2);
    assertNear(reps[0].workJ, joules(20, 40), 0.2);
  });

  test('gains nothing from a minute of noise, or from drift', () => {
    assert.equal(lift(hold(60_000), { noiseCm: 0.3 }).workJ, 0);
    assert.equal(lift(move(10, 100_000, 'constantSpeed')).workJ, 0);
  });

  for (const kg of [null, -3, NaN]) {
    test(`is 0 with a load of ${kg}, and the rep still counts`, () => {
      const { reps, workJ } = lift(rep(30), { kg });
      assert.deepEqual([workJ, reps[0].workJ, reps[0].peakKg, reps[0].rangeCm], [0, 0, 0, 30]);
    });
  }
});
