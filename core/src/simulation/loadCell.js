import { GRAVITY_MPS2 } from '../motion/index.js';

/**
 * What a load cell reads of a stack that passes three positions, `stepMs` apart: m × (g + a), in
 * kilograms. A cable cannot push, so a stack in free fall reads nothing.
 */
export function loadCellKg(weightKg, [beforeCm, cm, afterCm], stepMs) {
  const accelerationMps2 = (beforeCm - 2 * cm + afterCm) / 100 / (stepMs / 1000) ** 2;
  return weightKg * Math.max(0, 1 + accelerationMps2 / GRAVITY_MPS2);
}
