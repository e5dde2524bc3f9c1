import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSampleConverter } from '@gym-station/core/sensor';

const CALIBRATION = { tareRaw: 1000, kgPerRaw: 0.5, cmPerCount: 0.25, direction: 1 };
const AT_REST = { tMs: 0, counts: 400, raw: 1040, overloaded: false, afterGap: false };

test('measures cm from the first sample and kg from the tare', () => {
  const convert = createSampleConverter(CALIBRATION);

  assert.deepEqual(convert(AT_REST), { tMs: 0, cm: 0, kg: 20, afterGap: false });
  assert.deepEqual(convert({ ...AT_REST, tMs: 10, counts: 520, afterGap: true }), {
    tMs: 10,
    cm: 30,
    kg: 20,
    afterGap: true,
  });
});

for (const [direction, reversed, liftCounts] of [
  [1, true, -120],
  [-1, false, -120],
  [-1, true, 120],
]) {
  test(`a lift is positive with direction ${direction} and reversed ${reversed}`, () => {
    const convert = createSampleConverter({ ...CALIBRATION, direction }, { reversed });
    convert(AT_REST);

    assert.equal(convert({ ...AT_REST, counts: AT_REST.counts + liftCounts }).cm, 30);
  });
}

test('a silent or overloaded load cell gives no weight', () => {
  const convert = createSampleConverter(CALIBRATION);

  assert.equal(convert({ ...AT_REST, raw: null }).kg, null);
  assert.equal(convert({ ...AT_REST, overloaded: true }).kg, null);
});
