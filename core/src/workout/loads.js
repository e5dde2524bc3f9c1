// A set can have three loads: a target, one that the lifter entered, and the one measured.
// A target is never recorded as lifted. An entered load is, until the measured one changes.
import { ENTERED_LOAD_KG, LOADS_PER_SET, SMALL_PLATE_KG } from '../limits.js';
import { joulesToLift } from '../motion/index.js';
import { median } from '../numbers.js';
import { fromKg, toKg } from '../units.js';

// How far two readings of one pin can differ: of whole sets, of single reps, and rough ones, taken
// from a single stroke or from a jerked rep.
const NOISE_SHARE = { set: 0.015, rep: 0.03, rough: 0.05 };
const JERKED_UNDER_MS = 520;
const PIN_MOVE_MS = 1_000;
// No load cell tells finer, and further digits would only show its noise.
const MEASURED_STEP = { kg: 0.1, lb: 0.5 };

const differ = (aKg, bKg, noiseShare) =>
  Math.abs(aKg - bKg) > Math.max(SMALL_PLATE_KG, noiseShare * Math.min(aKg, bKg));

export const isAnotherLoad = (aKg, bKg, isRough = false) =>
  differ(aKg, bKg, isRough ? NOISE_SHARE.rough : NOISE_SHARE.set);

export const isJerked = ({ concentricMs, eccentricMs, holdMs }) =>
  Math.min(concentricMs, eccentricMs - holdMs) < JERKED_UNDER_MS;

/** An unknown load is stored as 0, and a badly calibrated machine can measure any. */
export const asTarget = (loadKg) =>
  loadKg >= ENTERED_LOAD_KG.min && loadKg <= ENTERED_LOAD_KG.max ? loadKg : null;

const nearest = (step, unit, loadKg) => toKg(Math.round(fromKg(loadKg, unit) / step) * step, unit);

/** A measured load as a pin is marked: in halves of its unit at the finest. */
export const nearestPinKg = (loadKg, weightUnit) => nearest(0.5, weightUnit, loadKg);

export const isWeighed = (rep) => rep.peakKg >= ENTERED_LOAD_KG.min;

const readsNothing = (rep) =>
  rep?.unweighedCm === 0 &&
  !isWeighed(rep) &&
  rep.workJ < joulesToLift(ENTERED_LOAD_KG.min, rep.rangeCm);

/** A load cell that comes loose reads nothing, and too little in the rep where it fails. */
function withoutFailedReadings(reps) {
  if (!reps.some(readsNothing)) return reps;
  const heaviestKg = Math.max(...reps.map((rep) => rep.peakKg));
  return reps.map((rep, position) => {
    const isAtFailure = readsNothing(reps[position - 1]) || readsNothing(reps[position + 1]);
    const hasFailed = readsNothing(rep) || (isAtFailure && isAnotherLoad(rep.peakKg, heaviestKg));
    return hasFailed ? { ...rep, peakKg: 0, workJ: 0, unweighedCm: rep.rangeCm } : rep;
  });
}

/** At its count a rep is weighed only roughly, so until it settles a near miss raises no alarm. */
export function roughKgOf(rep, { measuredKg, enteredKg, targetLoadKg }) {
  const likelyKg = measuredKg ?? enteredKg ?? targetLoadKg;
  if (likelyKg === null || !isWeighed(rep)) return rep.peakKg;
  return isJerked(rep) || !isAnotherLoad(rep.peakKg, likelyKg, true) ? likelyKg : rep.peakKg;
}

/** The median weight of those reps that have one, or null. */
export function measuredKgOf(reps, weightUnit) {
  const weightsKg = reps.filter(isWeighed).map((rep) => rep.peakKg);
  if (weightsKg.length === 0) return null;
  return nearest(MEASURED_STEP[weightUnit], weightUnit, median(weightsKg));
}

const isOff = (rep, loadKg) =>
  differ(rep.peakKg, loadKg, NOISE_SHARE.rep) &&
  (!isJerked(rep) || differ(rep.peakKg, loadKg, NOISE_SHARE.rough));

/** One odd reading, with no time to move the pin before it, is believed only if the next agrees. */
function isPinMoved(earlierKg, rep, next) {
  if (earlierKg.length === 0 || !isOff(rep, earlierKg.at(-1))) return false;
  const beforeKg = median(earlierKg);
  const hadTime = (rep.pauseMs ?? Infinity) >= PIN_MOVE_MS;
  return isOff(rep, beforeKg) && (hadTime || (next !== undefined && isOff(next, beforeKg)));
}

/** A set's reps as `{ reps, measuredKg, isRough }` parts, split wherever the pin was moved. */
function splitByLoad(reps, weightUnit) {
  const starts = reps.length === 0 ? [] : [0];
  let earlierKg = [];
  reps.filter(isWeighed).forEach((rep, position, weighed) => {
    if (starts.length < LOADS_PER_SET && isPinMoved(earlierKg, rep, weighed[position + 1])) {
      starts.push(reps.indexOf(rep));
      earlierKg = [];
    }
    earlierKg.push(rep.peakKg);
  });
  return starts
    .map((start, index) => reps.slice(start, starts[index + 1]))
    .map((partReps) => ({
      reps: partReps,
      measuredKg: measuredKgOf(partReps, weightUnit),
      isRough: partReps.filter(isJerked).length >= partReps.length / 2,
    }));
}

/** The entry that a set begins under: its own, or the one still in force from an earlier set. */
function entryAtStart({ id, target, entry: own }, earlier, hasReading) {
  if (own) {
    const entry = { ...own, setId: id, targetKg: target.loadKg, measuredKg: null };
    return own.loadKg === null ? null : entry;
  }
  // With nothing measured to compare, a new target is the only sign that the pin has moved.
  const canCompare = hasReading && earlier?.measuredKg !== null;
  return canCompare || earlier?.targetKg === target.loadKg ? earlier : null;
}

function entryAfter({ measuredKg, isRough }, entry) {
  if (!entry || measuredKg === null) return entry;
  if (entry.measuredKg === null) return { ...entry, measuredKg, isRough };
  return isAnotherLoad(measuredKg, entry.measuredKg, isRough || entry.isRough) ? null : entry;
}

function withLoad(part, entry) {
  if (entry) return { ...part, loadKg: entry.loadKg, loadSource: 'entered' };
  if (part.measuredKg === null) return { ...part, loadKg: 0, loadSource: 'unknown' };
  return { ...part, loadKg: part.measuredKg, loadSource: 'measured' };
}

/**
 * Splits a logged set into parts and gives each its load. An entry is an entered `loadKg` with the
 * first `measuredKg` under it: `firstEntry` is that of the first part, and `entry` is what is left
 * in force for the next set.
 */
export function weighSet(set, earlierEntry, weightUnit) {
  const parts = splitByLoad(withoutFailedReadings(set.reps), weightUnit);
  let entry = entryAtStart(set, earlierEntry, set.reps.some(isWeighed));
  let firstEntry = null;

  // Someone who begins on the wrong pin and then moves it entered the load of the later reps.
  const matchesEntry = ({ measuredKg }) =>
    measuredKg !== null && !isAnotherLoad(measuredKg, entry.loadKg);
  const enteredFrom = set.entry && entry ? parts.findIndex(matchesEntry) : 0;

  const weighed = parts.map((part, position) => {
    if (position < enteredFrom) return withLoad(part, null);
    entry = entryAfter(part, entry);
    if (position === 0) firstEntry = entry;
    return withLoad(part, entry);
  });
  return { parts: weighed, firstEntry, entry };
}
