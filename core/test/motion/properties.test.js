import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '@gym-station/core/numbers';
import fc from 'fast-check';
import { assertNear, assertRanges, joules } from '../truth.js';
import { detect, hold, move, record } from './lifting.js';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 20_270_106, numRuns: 300 });
const between = (min, max) => fc.integer({ min, max });

const startPositions = fc.constantFrom('bottom', 'top');
const sensors = fc.record({
  hz: between(20, 200),
  kg: between(10, 300),
  noiseCm: fc.constantFrom(0, 0.03),
  stepCm: fc.constantFrom(0.01, 0.05),
  seed: fc.nat(),
});
const sets = fc.array(
  fc.record({
    rangeCm: between(15, 80),
    outMs: between(700, 4000),
    backMs: between(700, 4000),
    restMs: fc.constantFrom(0, 150, 600, 3000),
  }),
  { minLength: 1, maxLength: 6 },
);

function recordSet(set, startsAt, sensor, profile) {
  const path = set.map(({ rangeCm, outMs, backMs, restMs }) => [
    move(startsAt === 'top' ? -rangeCm : rangeCm, outMs, profile),
    move(0, backMs, profile),
    hold(restMs),
  ]);
  return record([hold(1000), path, hold(2000)], sensor);
}

function assertTrueTo(set, { reps, workJ }, { startsAt, kg, timeShare = 0.05 }) {
  const rangesCm = set.map(({ rangeCm }) => rangeCm);
  assertRanges(reps, rangesCm);
  set.forEach(({ rangeCm, outMs, backMs }, index) => {
    const [liftMs, lowerMs] = startsAt === 'top' ? [backMs, outMs] : [outMs, backMs];
    const { concentricMs, eccentricMs } = reps[index];
    assertNear(concentricMs, liftMs, Math.max(80, liftMs * timeShare), 'concentric');
    assertNear(
      concentricMs + eccentricMs,
      liftMs + lowerMs,
      (liftMs + lowerMs) * timeShare,
      'time',
    );
    assertNear(reps[index].workJ, joules(kg, rangeCm), joules(kg, 0.5), "a rep's work");
  });
  assertNear(workJ, joules(kg, sum(rangesCm)), joules(kg, 0.5 * set.length), 'work');
}

test('any set reads true from 20 to 200 Hz, from either end of a machine', () => {
  check(sets, startPositions, sensors, (set, startsAt, sensor) => {
    const result = detect(recordSet(set, startsAt, sensor), { startsAt });
    assertTrueTo(set, result, { startsAt, ...sensor });
  });
});

test('a lift reads true whatever the shape of its strokes', () => {
  const profiles = fc.constantFrom('constantSpeed', 'minimumJerk', 'trapezoid');
  check(sets, startPositions, sensors, profiles, (set, startsAt, sensor, profile) => {
    // A slower sensor misses the instant of a turn at full speed.
    const hz = profile === 'constantSpeed' ? 200 : sensor.hz;
    const samples = recordSet(set, startsAt, { ...sensor, hz }, profile);
    // With the least jerk, the first and last twentieth of a stroke cover only 0.1% of its length.
    assertTrueTo(set, detect(samples, { startsAt }), { startsAt, ...sensor, timeShare: 0.08 });
  });
});

test('a stack with mass weighs what is on the pin, however it is lifted', () => {
  const profiles = fc.constantFrom('smooth', 'minimumJerk', 'trapezoid');
  check(sets, startPositions, sensors, profiles, (set, startsAt, sensor, profile) => {
    const withMass = { ...sensor, hz: Math.max(80, sensor.hz), hasMass: true };
    const { reps } = detect(recordSet(set, startsAt, withMass, profile), { startsAt });
    assert.equal(reps.length, set.length);
    reps.forEach(({ peakKg }) => assertNear(peakKg, sensor.kg, 0.05 + 0.02 * sensor.kg));
  });
});

test('lost, repeated and single wild samples change nothing that matters', () => {
  const faults = fc.record({
    loseEvery: between(5, 40),
    repeatEvery: between(2, 40),
    wildEvery: between(20, 200),
    wildCm: fc.constantFrom(-500, -10, 10, 40, 1e9, NaN),
  });
  check(sets, startPositions, sensors, faults, (set, startsAt, sensor, fault) => {
    const hz = Math.max(50, sensor.hz);
    const samples = recordSet(set, startsAt, { ...sensor, hz }).flatMap((sample, index) => {
      if (index % fault.wildEvery === 7) return { ...sample, cm: sample.cm + fault.wildCm };
      if (index % fault.loseEvery === 3) return [];
      return index % fault.repeatEvery === 1 ? [sample, sample] : sample;
    });
    assertTrueTo(set, detect(samples, { startsAt }), { startsAt, ...sensor });
  });
});

test("it does not matter where the sensor's clock and counter start", () => {
  check(sets, sensors, between(0, 2 ** 31), between(-5000, 5000), (set, sensor, byMs, byCm) => {
    const samples = recordSet(set, 'bottom', sensor).map(({ tMs, cm, kg }) => ({
      tMs: tMs + byMs,
      cm: cm + byCm,
      kg,
    }));
    assertTrueTo(set, detect(samples), sensor);
  });
});

test('whatever the load does, work never falls and each count settles into a sound rep', () => {
  const anyMove = fc.oneof(
    fc.tuple(between(-60, 60), between(20, 3000)).map(([cm, ms]) => move(cm, ms)),
    between(100, 20_000).map(hold),
  );
  check(
    fc.array(anyMove, { maxLength: 30, size: 'max' }),
    startPositions,
    sensors,
    (path, startsAt, sensor) => {
      let earlierJ = 0;
      const { counted, reps, workJ } = detect(record([path, hold(3000)], sensor), {
        startsAt,
        afterEach(detector) {
          assert.ok(detector.workJ >= earlierJ);
          earlierJ = detector.workJ;
        },
      });
      assert.equal(reps.length, counted.length);
      for (const rep of [...counted, ...reps]) {
        const { lowCm, highCm, ...amounts } = rep;
        assert.ok(
          Object.values(amounts).every((amount) => amount >= 0),
          JSON.stringify(rep),
        );
        assertNear(highCm - lowCm, rep.rangeCm, 0.11);
        assert.ok(rep.rangeCm >= 4.5, JSON.stringify(rep));
        assert.equal(rep.concentricMs + rep.eccentricMs, rep.endedAtMs - rep.startedAtMs);
      }
      assert.ok(sum(reps.map((rep) => rep.workJ)) <= workJ + 0.05 * reps.length);
    },
  );
});
