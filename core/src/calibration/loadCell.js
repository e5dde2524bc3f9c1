import { KNOWN_WEIGHT_KG } from '../limits.js';
import { CalibrationError, requireWithin } from './CalibrationError.js';
import { hasEnoughValues, isDrifting, isShaky, isUnchanged, readingOf } from './reading.js';

const PROBLEMS = {
  no_load_cell: 'The load cell sends nothing. Check its cable.',
  overload: 'The load cell is overloaded. Take weight off, or check its wiring.',
  unsteady: 'The load kept changing. Let the machine settle, then read again.',
  no_change: 'No change in load since the tare. Check that the weight hangs on the load cell.',
  unsteady_tare:
    'The tare was too unsteady for so light a weight. Use a heavier one, or start again.',
  load_fell:
    'The load fell when the weight went on. Start again with no weight; if it still falls, the load cell is wired backwards.',
};

const problem = (code) => new CalibrationError(code, PROBLEMS[code]);

function readLoad(samples) {
  if (samples.some(({ overloaded }) => overloaded)) throw problem('overload');
  const raws = samples.map(({ raw }) => raw).filter((raw) => raw !== null);
  if (!hasEnoughValues(raws)) throw problem('no_load_cell');
  return readingOf(raws);
}

/** The reading of the load cell with no weight on it. */
export function measureTare(samples) {
  const tare = readLoad(samples);
  if (isDrifting(tare)) throw problem('unsteady');
  return tare;
}

/** The load cell's part of a calibration, from its tare and `samples` under a known weight. */
export function measureScale(tare, samples, knownKg) {
  requireWithin(knownKg, KNOWN_WEIGHT_KG, 'The weight', 'kg');
  const loaded = readLoad(samples);
  const tareRaw = Math.round(tare.value);
  const change = loaded.value - tareRaw;

  if (isUnchanged(tare, loaded)) throw problem('no_change');
  if (isShaky(loaded, change)) throw problem('unsteady');
  if (isShaky(tare, change)) throw problem('unsteady_tare');
  if (change < 0) throw problem('load_fell');
  return { tareRaw, kgPerRaw: knownKg / change };
}
