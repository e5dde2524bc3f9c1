import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { KNOWN_WEIGHT_KG } from '../src/limits.js';
import { fromKg, readLoad, stepLoad, toKg } from '../src/units.js';

test('every load typed in either unit comes back as typed, also through JSON', () => {
  const typedLoads = fc.oneof(
    fc.tuple(fc.constant('kg'), fc.integer({ min: 50, max: 100_000 })),
    fc.tuple(fc.constant('lb'), fc.integer({ min: 120, max: 220_460 })),
  );
  const comesBack = fc.property(typedLoads, ([unit, hundredths]) => {
    const typed = String(hundredths / 100);
    const { loadKg } = JSON.parse(JSON.stringify(readLoad(typed, unit)));
    assert.equal(String(fromKg(loadKg, unit)), typed);
  });
  fc.assert(comesBack, { numRuns: 20_000, seed: 135, examples: [[['lb', 13_500]]] });
});

test('a pound is 453.59237 g', () => {
  assert.equal(toKg(100, 'lb'), 45.359);
  assert.equal(fromKg(20, 'lb'), 44.09);
});

test('a load is read as people type it', () => {
  for (const [text, unit, loadKg] of [
    ['13.75', 'kg', 13.75],
    [' 12,5 ', 'kg', 12.5],
    ['40 KG', 'kg', 40],
    ['40kg', 'lb', 40],
    ['100 lbs', 'kg', 45.359],
    ['  ', 'kg', null],
  ]) {
    assert.deepEqual(readLoad(text, unit), { loadKg }, text);
  }
});

test('a refusal names its cause, and the range in the unit in use', () => {
  assert.deepEqual(readLoad('3555', 'kg'), { problem: 'out_of_range', min: 0.5, max: 1000 });
  assert.deepEqual(readLoad('1', 'lb'), { problem: 'out_of_range', min: 1.2, max: 2204.6 });
  assert.deepEqual(readLoad('441', 'lb', KNOWN_WEIGHT_KG), {
    problem: 'out_of_range',
    min: 2.3,
    max: 440.9,
  });
  assert.equal(readLoad('heavy', 'kg').problem, 'not_a_number');
  assert.equal(readLoad('1,000', 'lb').problem, 'too_many_decimals');
});

test('steps are plates of the unit in use, and stop at both ends', () => {
  assert.equal(stepLoad(null, 1, 'kg'), 2.5);
  assert.equal(stepLoad(13.75, 1, 'kg'), 15);
  assert.equal(stepLoad(13.75, -1, 'kg'), 12.5);
  assert.equal(fromKg(stepLoad(toKg(135, 'lb'), 1, 'lb'), 'lb'), 140);
  assert.equal(fromKg(stepLoad(toKg(135, 'lb'), -1, 'lb'), 'lb'), 130);
  assert.equal(stepLoad(2.5, -1, 'kg'), null);
  assert.equal(stepLoad(null, -1, 'kg'), null);
  assert.equal(stepLoad(1000, 1, 'kg'), 1000);
});
