import { KNOWN_WEIGHT_KG } from '../limits.js';
import { CalibrationError, requireWithin } from './CalibrationError.js';
import { hasEnoughValues, isDrifting, isShaky, isUnchanged, readingOf } from './reading.js';

function readLoad(samples) {
  if (samples.some(({ overloaded }) => overloaded)) throw new CalibrationError('overload');
  const raws = samples.map(({ raw }) => raw).filter((raw) => raw !== null);
  if (!hasEnoughValues(raws)) throw new CalibrationError('no_load_cell');
  return readingOf(raws);
}

/** The reading of the load cell with no weight on it. */
export function measureTare(samples) {
  const tare = readLoad(samples);
  if (isDrifting(tare)) throw new CalibrationError('unsteady_load');
  return tare;
}

/** The load cell's part of a calibration, from its tare and `samples` under a known weight. */
export function measureScale(tare, samples, knownKg) {
  requireWithin(knownKg, KNOWN_WEIGHT_KG);
  const loaded = readLoad(samples);
  const tareRaw = Math.round(tare.value);
  const change = loaded.value - tareRaw;

  if (isUnchanged(tare, loaded)) throw new CalibrationError('no_change');
  if (isShaky(loaded, change)) throw new CalibrationError('unsteady_load');
  if (isShaky(tare, change)) throw new CalibrationError('unsteady_tare');
  if (change < 0) throw new CalibrationError('load_fell');
  return { tareRaw, kgPerRaw: knownKg / change };
}
