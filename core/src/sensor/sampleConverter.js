/**
 * Turns raw samples into `{ tMs, cm, kg, afterGap }`, with cm measured from the first sample and
 * rising as the load is lifted. `kg` is null when the load cell is silent or overloaded, since a
 * pinned reading is not a weight.
 */
export function createSampleConverter(calibration, { reversed = false } = {}) {
  const { tareRaw, kgPerRaw, cmPerCount, direction } = calibration;
  const liftCmPerCount = cmPerCount * (reversed ? -direction : direction);
  let startCounts = null;

  return ({ tMs, counts, raw, overloaded, afterGap }) => {
    startCounts ??= counts;
    return {
      tMs,
      cm: (counts - startCounts) * liftCmPerCount,
      kg: raw === null || overloaded ? null : (raw - tareRaw) * kgPerRaw,
      afterGap,
    };
  };
}
