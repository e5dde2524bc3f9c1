import { ENTERED_LOAD_KG } from '../limits.js';
import { median } from '../numbers.js';
import { fromKg, toKg } from '../units.js';
import { shortRepsOf } from '../workout/index.js';
import { loadsOf, readingErrorKg } from './loads.js';
import { setResults } from './targets.js';

// No stack has a plate lighter than this, so loads that are nearer are readings of one pin.
const LIGHTEST_PLATE_KG = 1;
// A wider gap between two loads more likely holds pins that nobody has used.
const widestStepKg = (loadKg) => Math.max(10.5, 0.15 * loadKg);
const modestStepKg = (loadKg) => Math.max(5.5, 0.1 * loadKg);

const pinWidthKg = (loadKg) => Math.max(LIGHTEST_PLATE_KG, 2 * readingErrorKg(loadKg));

/** The pins behind a list of readings, the lightest first. */
function pinsOf(loadsKg) {
  const pins = [];
  for (const loadKg of [...loadsKg].sort((a, b) => a - b)) {
    const readings = pins.at(-1);
    if (readings && loadKg - readings[0] < pinWidthKg(loadKg)) readings.push(loadKg);
    else pins.push([loadKg]);
  }
  return pins.map(median);
}

/** The commonest gap between neighbouring pins, and of equally common ones the smallest. */
function plateKg(pinsKg, mostKg) {
  const gapsKg = pinsKg.slice(1).map((pinKg, at) => pinKg - pinsKg[at]);
  const stepsKg = gapsKg.filter((gapKg) => gapKg <= mostKg).sort((a, b) => a - b);
  const commonest = stepsKg
    .map((stepKg) => stepsKg.filter((other) => Math.abs(other - stepKg) < LIGHTEST_PLATE_KG))
    .reduce((most, alike) => (alike.length > most.length ? alike : most), []);
  return commonest.length > 0 ? median(commonest) : Infinity;
}

/** The next pin that someone has used, unless the machine's plates show one on the way to it. */
function nextPinKg(loadKg, pinsKg) {
  const usedKg = pinsKg.find((pinKg) => pinKg - loadKg >= pinWidthKg(loadKg)) ?? Infinity;
  if (usedKg - loadKg <= modestStepKg(loadKg)) return usedKg;
  const steppedKg = loadKg + plateKg(pinsKg, widestStepKg(loadKg));
  const isUsedNext =
    usedKg - loadKg <= widestStepKg(loadKg) && usedKg < steppedKg + pinWidthKg(loadKg);
  return isUsedNext ? usedKg : steppedKg;
}

/** The number on the plate, for a reading a little off it. Most are whole, or go by 1.25. */
function asMarked(loadKg, unit) {
  const nearest = (step) => toKg(Math.round(fromKg(loadKg, unit) / step) * step, unit);
  const offKg = (kg) => Math.abs(kg - loadKg);
  const [likelyKg] = [nearest(1), nearest(1.25)].sort((a, b) => offKg(a) - offKg(b));
  const isLikely = offKg(nearest(0.5)) > 0 && offKg(likelyKg) <= readingErrorKg(loadKg);
  return isLikely ? likelyKg : nearest(0.5);
}

/** The heaviest load at which a set met its reps at full range, or 0. */
function masteredKg(set, usualRangeCm) {
  const shortReps = shortRepsOf(set, usualRangeCm);
  const heaviestFirst = set.parts
    .filter((part) => part.kind !== 'drop' && !part.unconfirmed)
    .flatMap((part) => part.reps.filter((rep) => !shortReps.includes(rep)).map(() => part.loadKg))
    .sort((a, b) => b - a);
  return heaviestFirst[set.targetReps - 1] ?? 0;
}

/**
 * Null unless every work set met its reps at full range. Then the `loadKg` to try next, which is
 * null while the machine's history shows no step.
 */
export function suggestNextLoad(session, { usualRangeCm, knownLoadsKg = [], weightUnit = 'kg' }) {
  const loadsKg = setResults(session)
    .filter(({ kind }) => kind === 'work')
    .map((set) => masteredKg(set, usualRangeCm));
  if (loadsKg.length === 0 || loadsKg.includes(0)) return null;

  const nextKg = nextPinKg(Math.max(...loadsKg), pinsOf([...knownLoadsKg, ...loadsOf(session)]));
  return { loadKg: nextKg <= ENTERED_LOAD_KG.max ? asMarked(nextKg, weightUnit) : null };
}
