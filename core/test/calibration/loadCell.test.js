import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureScale, measureTare } from '@gym-station/core/calibration';
import fc from 'fast-check';
import { createNoise, samplesOf } from './samples.js';

const load = (raw) => samplesOf({ raw });
const tare = measureTare(load(() => 80_000));

test('a noisy load cell of any scale then weighs 100 kg to within half a percent', () => {
  const cell = fc.record({
    tareRaw: fc.integer({ min: -500_000, max: 500_000 }),
    rawPerKg: fc.integer({ min: 500, max: 30_000 }),
    knownKg: fc.integer({ min: 10, max: 200 }),
    loadHz: fc.constantFrom(10, 80),
    seed: fc.integer({ min: 1_000, max: 2 ** 30 }),
  });
  const weighsTrue = ({ tareRaw, rawPerKg, knownKg, loadHz, seed }) => {
    const noise = createNoise(seed);
    const under = (kg) =>
      samplesOf({ loadHz, raw: () => tareRaw + (kg + 0.02 * noise()) * rawPerKg });
    const scale = measureScale(measureTare(under(0)), under(knownKg), knownKg);
    assert.ok(Number.isInteger(scale.tareRaw));
    const kg = (tareRaw + 100 * rawPerKg - scale.tareRaw) * scale.kgPerRaw;
    assert.ok(Math.abs(kg - 100) < 0.5, `${kg} kg`);
  };
  fc.assert(fc.property(cell, weighsTrue), { seed: 5, numRuns: 300 });
});

test('a tare is refused while the weight is still coming off', () => {
  assert.throws(() => measureTare(load((s) => 200_000 - 80_000 * s)), { code: 'unsteady_load' });
  assert.throws(() => measureTare(load((s) => (s < 0.4 ? 200_000 : 80_000))), {
    code: 'unsteady_load',
  });
});

test('a slow wander that is smaller than the noise does not spoil a tare', () => {
  const humming = load((s) => 80_000 + 200 * Math.sin(2 * Math.PI * 40 * s + 1) + 100 * s);
  assert.ok(Math.abs(measureTare(humming).value - 80_075) < 50);
});

test('a silent load cell is named', () => {
  assert.throws(() => measureTare(load(() => null)), { code: 'no_load_cell' });
  assert.throws(() => measureTare([]), { code: 'no_load_cell' });
});

test('one overloaded sample spoils a reading', () => {
  const samples = load(() => 280_000);
  samples[70].overloaded = true;
  assert.throws(() => measureScale(tare, samples, 20), { code: 'overload' });
});

test('noise is not taken for a weight', () => {
  const noise = createNoise(4_242);
  const empty = () => load(() => 80_000 + 300 * noise());
  assert.throws(() => measureScale(measureTare(empty()), empty(), 20), { code: 'no_change' });
});

test('a swinging weight is refused', () => {
  const swinging = load((s) => 280_000 + 30_000 * Math.sin(2 * Math.PI * s));
  assert.throws(() => measureScale(tare, swinging, 20), { code: 'unsteady_load' });
});

test('a tare that swung is found out once the scale is known', () => {
  const swungTare = measureTare(load((s) => 80_000 + 2_000 * Math.sin(2 * Math.PI * s)));
  assert.throws(
    () =>
      measureScale(
        swungTare,
        load(() => 100_000),
        2,
      ),
    { code: 'unsteady_tare' },
  );
});

test('a load that falls under the weight never gives a negative scale', () => {
  assert.throws(
    () =>
      measureScale(
        tare,
        load(() => -120_000),
        20,
      ),
    { code: 'load_fell' },
  );
});

test('the known weight is 1 to 200 kg', () => {
  const loaded = load(() => 280_000);
  assert.equal(measureScale(tare, loaded, 1).kgPerRaw, 1 / 200_000);
  assert.equal(measureScale(tare, loaded, 200).kgPerRaw, 200 / 200_000);
  for (const kg of [0.99, 200.01, -20, NaN]) {
    assert.throws(() => measureScale(tare, loaded, kg), { code: 'out_of_range' });
  }
});
