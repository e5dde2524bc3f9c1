import { SMALL_PLATE_KG } from '../limits.js';
import { sum } from '../numbers.js';
import { wholeSets } from '../workout/index.js';
import { trueLoadKg } from './loads.js';

const kindOf = (set) => set.kind ?? 'work';
const isWork = (set) => kindOf(set) === 'work';
const countReps = (parts) => sum(parts.map(({ reps }) => reps.length));

/** Whether `set` is what a change of load left of a set that was still short of its target. */
function continues(parts, set) {
  const [first] = parts;
  if (countReps(parts) >= first.targetReps) return false;
  if (set.kind === 'drop') return true;
  const shares = (target) => (set[target] ?? first[target]) === first[target];
  return (
    first.targetReps > 0 &&
    kindOf(set) === kindOf(first) &&
    ['targetReps', 'targetLoadKg'].every(shares) &&
    set.loadKg > parts.at(-1).loadKg + SMALL_PLATE_KG
  );
}

/** An upload need not carry `setNumber`, which tells the parts of a split set. */
function withSetNumbers(sets) {
  if (sets.every((set) => set.setNumber !== undefined)) return sets;
  const wholes = [];
  for (const set of sets) {
    if (wholes.length > 0 && continues(wholes.at(-1), set)) wholes.at(-1).push(set);
    else wholes.push([set]);
  }
  return wholes.flatMap((parts, at) => parts.map((part) => ({ ...part, setNumber: at + 1 })));
}

/** What a session says was asked of it, when the plan itself is not at hand. */
function ownTargets({ plannedSets, targetSets, targetReps }, done) {
  if (plannedSets) return plannedSets;
  const work = done.filter(isWork);
  return Array.from({ length: targetSets }, (_, at) => ({
    reps: work[at]?.targetReps ?? targetReps,
    loadKg: work[at]?.targetLoadKg,
  }));
}

function judge(set, planned) {
  const targetReps = planned?.reps ?? set.targetReps;
  const targetLoadKg = (planned ? planned.loadKg : set.targetLoadKg) ?? null;
  const isAtLoad = (part) => trueLoadKg(part) >= (targetLoadKg ?? 0) - SMALL_PLATE_KG;
  return {
    ...set,
    targetReps,
    targetLoadKg,
    isPlanned: planned !== undefined,
    doneReps: countReps(set.parts.filter((part) => kindOf(part) === set.kind || isAtLoad(part))),
    isAtLoad: set.parts.every(isAtLoad),
    isMet: countReps(set.parts.filter(isAtLoad)) >= targetReps,
  };
}

/**
 * Each whole set beside what was asked of it, then the planned sets that were never begun, which
 * have no `parts`. Sets may be added on the day, so the nth of a kind answers the plan's nth.
 */
export function setResults(session, planSets) {
  const done = wholeSets(withSetNumbers(session.sets));
  const waiting = [...(planSets ?? ownTargets(session, done))];
  const begun = done.map((set) => {
    const at = waiting.findIndex((planned) => kindOf(planned) === set.kind);
    return judge(set, at < 0 ? undefined : waiting.splice(at, 1)[0]);
  });
  const lastNumber = done.at(-1)?.number ?? 0;
  const neverBegun = waiting.map((planned, at) =>
    judge({ number: lastNumber + at + 1, kind: kindOf(planned), parts: [], reps: [] }, planned),
  );
  return [...begun, ...neverBegun];
}

/** A session's work sets against its plan's. */
export function planResult(session, planSets) {
  const work = setResults(session, planSets).filter(isWork);
  const planned = work.filter((set) => set.isPlanned);
  return {
    plannedReps: sum(planned.map((set) => set.targetReps)),
    doneReps: sum(work.map((set) => set.doneReps)),
    metTargets: planned.every((set) => set.isMet),
  };
}
