import { USUAL_RANGE_SHARE } from '../limits.js';
import { sum } from '../numbers.js';
import { averageRangeCm, wholeSets } from './session.js';

// One slip in ten is ordinary. One in five is a habit worth a word.
const HABIT_SHARE = 0.2;
const TIRING_SPEED_LOSS_PERCENT = 25;
// Not yet a drop, but gravity does most of the lowering.
const QUICK_LOWERING = { underMs: 800, overCmPerMs: 0.04 };

const has = (code) => (rep) => rep.feedback.includes(code);
// A set's first rep has no rhythm to match.
const isUnsteady = (rep, position) => position > 0 && !has('steady')(rep);
const isOffTempo = (rep) => rep.tempo !== undefined && rep.tempo !== 'on_tempo';

function isLoweredQuickly({ rangeCm, eccentricMs, holdMs = 0, tempo }) {
  const loweringMs = eccentricMs - holdMs;
  const { underMs, overCmPerMs } = QUICK_LOWERING;
  return tempo !== 'on_tempo' && loweringMs < underMs && rangeCm / loweringMs > overCmPerMs;
}

/**
 * The range that a set showed to be possible. The chips already judge by the first rep, which may
 * itself be short; and among many reps, the very longest may be a throw.
 */
function provenRangeCm(reps) {
  const longestFirst = reps
    .slice(1)
    .map((rep) => rep.rangeCm)
    .sort((a, b) => b - a);
  return longestFirst[longestFirst.length > 3 ? 1 : 0] ?? 0;
}

function isShortIn({ reps }) {
  const leastCm = USUAL_RANGE_SHARE * provenRangeCm(reps);
  return (rep) => has('short_range')(rep) || rep.rangeCm < leastCm;
}

const isBelowUsual = (rangeCm, usualRangeCm) => rangeCm < USUAL_RANGE_SHARE * (usualRangeCm ?? 0);

/** The reps of a whole set that its advice holds to be short, whatever their chips said. */
export function shortRepsOf(set, usualRangeCm) {
  const isShort = isShortIn(set);
  const isSetShort = isBelowUsual(averageRangeCm(set.reps), usualRangeCm);
  return set.reps.filter(
    (rep) => isShort(rep) || (isSetShort && isBelowUsual(rep.rangeCm, usualRangeCm)),
  );
}

/** How much slower the last of these reps was lifted than the fastest. */
export function speedLossPercent(reps) {
  const fastestMps = Math.max(...reps.map((rep) => rep.meanSpeedMps));
  return fastestMps > 0 ? Math.round(100 * (1 - reps.at(-1).meanSpeedMps / fastestMps)) : 0;
}

function slipsIn({ reps }, isSlip, leastShare = 0) {
  const repNumbers = reps.flatMap((rep, position) => (isSlip(rep, position) ? [position + 1] : []));
  return repNumbers.length > 0 && repNumbers.length / reps.length >= leastShare && { repNumbers };
}

// The most useful first. Each gives its details if the set shows it.
const FINDINGS = {
  dropped: (set) => slipsIn(set, has('dropped')),
  short_range: (set) => slipsIn(set, isShortIn(set)),

  below_usual_range({ reps }, usualRangeCm) {
    const rangeCm = averageRangeCm(reps);
    return isBelowUsual(rangeCm, usualRangeCm) && { rangeCm, usualRangeCm };
  },

  too_fast: (set) => slipsIn(set, has('too_fast'), HABIT_SHARE),
  quick_lowering: (set) => slipsIn(set, isLoweredQuickly, HABIT_SHARE),

  tiring({ parts }) {
    const percent = Math.max(...parts.map((part) => speedLossPercent(part.reps)));
    return percent >= TIRING_SPEED_LOSS_PERCENT && { speedLossPercent: percent };
  },

  off_tempo: (set) => slipsIn(set, isOffTempo, HABIT_SHARE),
  unsteady: (set) => slipsIn(set, isUnsteady, HABIT_SHARE),
};

export const ADVICE_CODES = [...Object.keys(FINDINGS), 'good', 'too_few_reps'];

const advice = (code, details) => ({
  code,
  isPraise: code === 'good',
  setNumber: null,
  repNumbers: [],
  ...details,
});

function firstFinding(set, usualRangeCm) {
  for (const [code, find] of Object.entries(FINDINGS)) {
    const details = find(set, usualRangeCm);
    if (details) return [advice(code, { setNumber: set.number, ...details })];
  }
  return [];
}

/** What most needs work in each of a session's sets, the most useful first; or else praise. */
export function adviseOn(storedSets, usualRangeCm = null) {
  const sets = wholeSets(storedSets);
  const rank = ({ code }) => ADVICE_CODES.indexOf(code);
  const findings = sets
    .flatMap((set) => firstFinding(set, usualRangeCm))
    .sort((a, b) => rank(a) - rank(b) || b.repNumbers.length - a.repNumbers.length);
  if (findings.length > 0) return findings;

  const repCount = sum(sets.map((set) => set.reps.length));
  // A set's only rep is its own yardstick.
  return [repCount > sets.length ? advice('good', { repCount }) : advice('too_few_reps')];
}

function score(reps, isGood) {
  const count = reps.filter(isGood).length;
  const outOf = reps.length;
  return { count, outOf, needsWork: (outOf - count) / outOf >= HABIT_SHARE };
}

/** For each chip: the `count` of good reps `outOf` those that can be judged. */
export function scoreTechnique(storedSets, usualRangeCm) {
  const sets = wholeSets(storedSets);
  const reps = sets.flatMap((set) => set.reps);
  const laterReps = sets.flatMap((set) => set.reps.slice(1));
  const shortReps = new Set(sets.flatMap((set) => shortRepsOf(set, usualRangeCm)));
  const lacks = (code) => (rep) => !has(code)(rep);
  return {
    range: score(reps, (rep) => !shortReps.has(rep)),
    speed: score(reps, lacks('too_fast')),
    control: score(reps, lacks('dropped')),
    tempo: score(laterReps, has('steady')),
  };
}

/** How the moving time of `reps` divides, in whole percents that add up to 100. */
export function phaseShares(reps) {
  const concentricMs = sum(reps.map((rep) => rep.concentricMs));
  const eccentricMs = sum(reps.map((rep) => rep.eccentricMs));
  const concentricPercent = Math.round((100 * concentricMs) / (concentricMs + eccentricMs));
  return { concentricPercent, eccentricPercent: 100 - concentricPercent };
}
