import { LIFT } from './segmenter.js';
import { GRAVITY_MPS2 } from './thresholds.js';

const JOULES_PER_KCAL = 4184;
const MUSCLE_EFFICIENCY = 0.25;

export const joulesToLift = (kg, cm) => (kg * GRAVITY_MPS2 * cm) / 100;

/** An estimate of what the body spends to do this much mechanical work. */
export const kcalFor = (workJ) => workJ / JOULES_PER_KCAL / MUSCLE_EFFICIENCY;

/**
 * Adds the work of each lift to its segment and to `totals`. Only new height is paid for, so noise
 * earns nothing. Height gained with no load reading goes to `unweighedCm`.
 */
export function createWorkMeter(trace, totals) {
  let lift = null;
  let paidIndex = 0;
  let paidCm = 0;

  function follow(segment) {
    payUntil(Infinity);
    lift = segment.direction === LIFT ? segment : null;
    paidIndex = segment.start.index;
    paidCm = segment.start.cm;
  }

  function payUntil(tMs) {
    if (lift === null || lift.mayBeRebound) return;
    while (paidIndex < trace.last && trace.msAt(paidIndex + 1) <= tMs) {
      paidIndex += 1;
      const gainedCm = trace.cmAt(paidIndex) - paidCm;
      if (gainedCm > 0) pay((trace.kgAt(paidIndex - 1) + trace.kgAt(paidIndex)) / 2, gainedCm);
    }
  }

  function pay(kg, cm) {
    paidCm += cm;
    if (Number.isNaN(kg)) {
      lift.unweighedCm += cm;
      totals.unweighedCm += cm;
    } else {
      const joules = joulesToLift(kg, cm);
      lift.workJ += joules;
      totals.workJ += joules;
    }
  }

  return { follow, payUntil };
}
