import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureStart, measureTravel } from '@gym-station/core/calibration';
import { createSampleConverter } from '@gym-station/core/sensor';
import fc from 'fast-check';
import { samplesOf } from './samples.js';

const at = (counts) => samplesOf({ counts });
const start = measureStart(at(() => 1_000));
const travel = (samples, distanceCm) =>
  measureTravel(start, samples, { distanceCm, reversed: false });

test('any encoder, held by a trembling hand, then reads a 30 cm lift as 30 ± 0.5', () => {
  const encoder = fc.record({
    countsPerCm: fc.integer({ min: 2, max: 990 }),
    sign: fc.constantFrom(1, -1),
    restCounts: fc.integer({ min: -1e6, max: 1e6 }),
    distanceCm: fc.integer({ min: 20, max: 100 }),
    reversed: fc.boolean(),
  });
  const readsTrue = ({ countsPerCm, sign, restCounts, distanceCm, reversed }) => {
    const countsAt = (cm) => restCounts + sign * cm * countsPerCm;
    const held = at((s) => countsAt(distanceCm + 0.2 * Math.sin(9 * s)));
    const found = measureTravel(measureStart(at(() => restCounts)), held, { distanceCm, reversed });

    const convert = createSampleConverter(found, { reversed });
    convert({ counts: restCounts, raw: null });
    const { cm } = convert({ counts: countsAt(30), raw: null });
    assert.ok(Math.abs(cm - 30) < 0.5, `${cm} cm`);
  };
  fc.assert(fc.property(encoder, readsTrue), { seed: 5, numRuns: 300 });
});

test('an encoder that counts down as the load rises has direction -1', () => {
  assert.deepEqual(
    travel(
      at(() => 0),
      50,
    ),
    { cmPerCount: 0.05, direction: -1 },
  );
});

test('flicker at rest is steady, and is no movement', () => {
  const flicker = at((s) => 1_000 + (s > 0.8 ? 1 : 0));
  assert.ok(Math.abs(measureStart(flicker).value - 1_000.5) < 0.5);
  assert.throws(() => travel(flicker, 50), { code: 'no_movement' });
});

test('a machine that is moving gives no reading', () => {
  const rising = at((s) => 1_500 + 400 * s);
  assert.throws(() => measureStart(rising), { code: 'unsteady_position' });
  assert.throws(() => travel(rising, 50), { code: 'unsteady_position' });
});

test('a start that swung is found out once the distance is known', () => {
  const swung = measureStart(at((s) => 60 * Math.sin(2 * Math.PI * s)));
  assert.throws(
    () =>
      measureTravel(
        swung,
        at(() => 1_000),
        { distanceCm: 50 },
      ),
    {
      code: 'unsteady_start',
    },
  );
});

test('a silent encoder is named', () => {
  assert.throws(() => measureStart([]), { code: 'no_encoder' });
});

test('the scale is 0.001 to 1 cm per count', () => {
  assert.equal(
    travel(
      at(() => 1_050),
      50,
    ).cmPerCount,
    1,
  );
  assert.equal(
    travel(
      at(() => 51_000),
      50,
    ).cmPerCount,
    0.001,
  );
  assert.throws(
    () =>
      travel(
        at(() => 1_049),
        50,
      ),
    { code: 'too_coarse' },
  );
  assert.throws(
    () =>
      travel(
        at(() => 51_001),
        50,
      ),
    { code: 'too_fine' },
  );
});

test('a distance typed in metres or millimetres is refused', () => {
  for (const distance of [0.5, 500]) {
    assert.throws(
      () =>
        travel(
          at(() => 2_000),
          distance,
        ),
      { code: 'out_of_range' },
    );
  }
});
