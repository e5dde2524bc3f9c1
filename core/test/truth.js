import assert from 'node:assert/strict';

/** The true work of lifting `kg` through `cm`. */
export const joules = (kg, cm) => kg * 9.81 * (cm / 100);

export function assertNear(actual, expected, tolerance, what = 'value') {
  const message = `${what} is ${actual}, expected ${expected} ± ${tolerance}`;
  assert.ok(Math.abs(actual - expected) <= tolerance, message);
}

export function assertRanges(reps, expectedCm) {
  assert.equal(reps.length, expectedCm.length, 'number of reps');
  reps.forEach(({ rangeCm }, index) => assertNear(rangeCm, expectedCm[index], 0.5, 'range'));
}
