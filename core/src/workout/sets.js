import { UPLOAD } from '../limits.js';
import { joulesToLift } from '../motion/index.js';
import { round, sum } from '../numbers.js';
import { adviseOn, speedLossPercent } from './advice.js';
import { toSetRecord } from './fields.js';
import { isAnotherLoad, isWeighed, weighSet } from './loads.js';
import { averageRangeCm } from './session.js';

const LATE_MS = 60_000;

const BEFORE_THE_FIRST = {
  number: 0,
  carried: { entry: null, measuredKg: null, storedSets: 0, firstUnconfirmedRepId: null },
};

/** Where the load cell missed some of a lift, the set's load stands in for it. */
function filledIn(rep, loadKg) {
  if (isWeighed(rep) && rep.unweighedCm === 0) return rep;
  const peakKg = isWeighed(rep) ? rep.peakKg : loadKg;
  const workJ = round(rep.workJ + joulesToLift(peakKg, rep.unweighedCm), 1);
  return { ...rep, peakKg, workJ, meanPowerW: round(workJ / (rep.concentricMs / 1000), 1) };
}

function durationMsOf(reps) {
  const movingMs = sum(reps.map((rep) => rep.concentricMs + rep.eccentricMs));
  return Math.round(movingMs + sum(reps.slice(1).map((rep) => rep.pauseMs ?? 0)));
}

/** A part with more reps than an upload takes in one set is stored as several. */
function inStorableLengths(part) {
  const { max } = UPLOAD.repsPerSet;
  return Array.from({ length: Math.ceil(part.reps.length / max) }, (_, index) => ({
    ...part,
    reps: part.reps.slice(index * max, (index + 1) * max),
  }));
}

function kindOf(part, earlierParts, target) {
  const isLighter = earlierParts.some(
    ({ measuredKg }) => measuredKg > part.measuredKg && isAnotherLoad(measuredKg, part.measuredKg),
  );
  return isLighter && target.kind === 'work' ? 'drop' : target.kind;
}

/** The first rep that began over a minute late, at a load that nothing of the owner's explains. */
function firstDoubtfulRep({ target, entry, lastTime, isVouchedFor }, parts, earlierKg) {
  if (isVouchedFor) return undefined;
  const isDoubtful = ({ reps, measuredKg }, position) => {
    const latestKg = parts[position - 1]?.measuredKg ?? earlierKg ?? lastTime?.loadKg;
    const knownKg = [latestKg, target.loadKg, entry?.loadKg].filter(Boolean);
    const isStrange = knownKg.length > 0 && knownKg.every((kg) => isAnotherLoad(kg, measuredKg));
    return reps[0].lateMs > LATE_MS && measuredKg !== null && isStrange;
  };
  return parts.find(isDoubtful)?.reps[0];
}

/** A logged set as the screens show it, with its `parts` as they will be stored. */
export function describeSet(set, previous = BEFORE_THE_FIRST, { log, hasOwner, isClosed }) {
  const { target, lastTime, reps, spareWork } = set;
  const { carried } = previous;
  const number = previous.number + 1;
  const asked = { targetReps: target.reps, targetLoadKg: target.loadKg };
  const { parts, entry, firstEntry } = weighSet(set, carried.entry, log.weightUnit);
  const doubtfulRep = hasOwner ? firstDoubtfulRep(set, parts, carried.measuredKg) : undefined;
  const firstUnconfirmedRepId = carried.firstUnconfirmedRepId ?? doubtfulRep?.id ?? null;

  const records = parts.flatMap(inStorableLengths).map((part, position, all) =>
    toSetRecord({
      ...part,
      ...asked,
      index: carried.storedSets + position + 1,
      setNumber: number,
      kind: kindOf(part, all.slice(0, position), target),
      restS: target.restS,
      reps: part.reps.map((rep) => filledIn(rep, part.measuredKg ?? part.loadKg)),
      durationMs: durationMsOf(part.reps),
      avgRangeCm: averageRangeCm(part.reps),
      ...(part.reps[0].id >= (firstUnconfirmedRepId ?? Infinity) && { unconfirmed: true }),
    }),
  );

  const last = parts.at(-1);
  const enteredKg = entry?.loadKg ?? null;
  const measuredKg = last?.measuredKg ?? null;
  const lossPercent = last?.reps.length > 1 ? speedLossPercent(last.reps) : null;
  const repsJ = sum(records.flatMap((record) => record.reps.map((rep) => rep.workJ)));
  return {
    number,
    kind: target.kind,
    ...asked,
    lastTime,
    reps,
    parts: records,
    loadKg: enteredKg ?? measuredKg,
    enteredKg,
    measuredKg,
    workJ: repsJ + joulesOf(spareWork, { measuredKg, enteredKg }),
    speedLossPercent: lossPercent,
    isAtSpeedLimit: lossPercent >= (log.plan.stopAtSpeedLossPercent ?? Infinity),
    advice: isClosed && last ? adviseOn(records, log.usualRangeCm)[0] : null,
    isClosed,
    // For the questions and the sets that follow, not for the screens.
    logged: set,
    firstEntry,
    carried: {
      entry,
      measuredKg: measuredKg ?? carried.measuredKg,
      storedSets: carried.storedSets + records.length,
      firstUnconfirmedRepId,
    },
  };
}

/** The work of a movement in a set, with the set's load standing in for a missing reading. */
export const joulesOf = ({ workJ, unweighedCm }, { measuredKg, enteredKg }) =>
  workJ + joulesToLift(measuredKg ?? enteredKg ?? 0, unweighedCm);

/** Each set depends only on those before it, so the unchanged ones among `described` are kept. */
export function describeSets(log, { hasOwner, isLastOpen }, described = []) {
  const sets = [];
  log.sets.forEach((set, position) => {
    const isClosed = !isLastOpen || position < log.sets.length - 1;
    const known = described[position];
    const isUnchanged =
      known?.logged === set &&
      known.isClosed === isClosed &&
      sets.at(-1) === described[position - 1];
    sets.push(isUnchanged ? known : describeSet(set, sets.at(-1), { log, hasOwner, isClosed }));
  });
  return sets.at(-1) === described.at(-1) ? described : sets;
}
