import { USUAL_RANGE_SHARE } from '../limits.js';
import { feedbackFor } from '../motion/index.js';
import { median, round } from '../numbers.js';
import { readingErrorKg, trueLoadKg } from './loads.js';

export const USUAL_RANGE_SESSIONS = 5;

// Past this, reps measure endurance, and Epley's formula overstates strength.
const MOST_REPS_CREDITED = 12;

const NO_RECORDS = { heaviest: null, bestEstimate: null };

/** A person's usual range on a function, from their sessions' `avgRangeCm`, newest first. */
export const usualRangeOf = (avgRangesCm) =>
  avgRangesCm.length === 0 ? null : round(median(avgRangesCm.slice(0, USUAL_RANGE_SESSIONS)), 2);

/** How many of a set's reps are neither short within it nor short of the person's usual range. */
function countFullReps({ reps }, usualRangeCm) {
  const leastCm = round(USUAL_RANGE_SHARE * (usualRangeCm ?? 0), 6);
  // An upload may leave feedback out. The first rep is the yardstick for the rest.
  const isShort = (rep) => (rep.feedback ?? feedbackFor(rep, [reps[0]])).includes('short_range');
  return reps.filter((rep) => rep.rangeCm >= leastCm && !isShort(rep)).length;
}

const epleyKg = (loadKg, reps) =>
  reps === 1 ? loadKg : round(loadKg * (1 + Math.min(reps, MOST_REPS_CREDITED) / 30), 2);

function bestsOfSet(set, usualRangeCm) {
  if (set.kind === 'warmup' || set.unconfirmed) return NO_RECORDS;
  const loadKg = trueLoadKg(set);
  const reps = countFullReps(set, usualRangeCm);
  if (loadKg === 0 || reps === 0) return NO_RECORDS;
  return { heaviest: { loadKg, reps }, bestEstimate: { oneRepMaxKg: epleyKg(loadKg, reps) } };
}

/** A session's best sets, given the usual range as it stood before that session. */
export const bestsOf = ({ sets }, usualRangeCm) =>
  sets.map((set) => bestsOfSet(set, usualRangeCm)).reduce(keepBest, NO_RECORDS);

const isClearlyMore = (kg, thanKg) => kg - thanKg >= readingErrorKg(thanKg);

// The same pin reads a little differently each day. That can lead the list, but it is not news.
const RECORDS = {
  heaviest: {
    beats: (set, record) => (set.loadKg - record.loadKg || set.reps - record.reps) > 0,
    isNews: (set, record) => isClearlyMore(set.loadKg, record.loadKg) || set.reps > record.reps,
  },
  bestEstimate: {
    beats: (set, record) => set.oneRepMaxKg > record.oneRepMaxKg,
    isNews: (set, record) => isClearlyMore(set.oneRepMaxKg, record.oneRepMaxKg),
  },
};

/** The records that stand once `bests` are counted. A tie leaves a record where it was. */
export function keepBest(standing, bests) {
  function better(name) {
    const [record, set] = [standing?.[name] ?? null, bests[name]];
    return set && (!record || RECORDS[name].beats(set, record)) ? set : record;
  }
  return { heaviest: better('heaviest'), bestEstimate: better('bestEstimate') };
}

/** The names of the records that `bests` set, or broke by more than a reading's error. */
export const newRecords = (bests, standing) =>
  Object.keys(RECORDS).filter((name) => {
    const [record, set] = [standing?.[name], bests[name]];
    const { beats, isNews } = RECORDS[name];
    return set && (!record || (beats(set, record) && isNews(set, record)));
  });
