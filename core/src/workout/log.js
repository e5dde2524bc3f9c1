// The log is what was lifted and what the lifter said about it. All else is worked out from it.
//   sets           those begun: `{ id, target, lastTime, entry, isVouchedFor, reps, spareWork }`
//   upcoming       the sets still to come, in the same shape
//   uncountedRuns  the reps of each run that was lifted wholly outside a set
// An `entry` is `{ loadKg, isConfirmed }`, where a null load means "measure it".
import { feedbackFor } from '../motion/index.js';
import { lastTimeFor } from './lastSession.js';
import { completePlan, DEFAULT_SETUP, planFromSetup } from './plan.js';
import { judgeTempo } from './tempo.js';

const NO_WORK = { workJ: 0, unweighedCm: 0 };

const newSet = (id, target, details) => ({
  id,
  target,
  lastTime: null,
  entry: null,
  isVouchedFor: false,
  reps: [],
  spareWork: NO_WORK,
  ...details,
});

const everySet = ({ sets, upcoming }) => [...sets, ...upcoming];
const unusedId = (log) => everySet(log).length + 1;
const entryOf = (loadKg) => ({ loadKg, isConfirmed: false });

export const lastRepOf = ({ sets }) => sets.findLast((set) => set.reps.length > 0)?.reps.at(-1);

export function startLog(plannedWorkout, lifter = {}) {
  const { lastSession = null, usualRangeCm = null, weightUnit = 'kg' } = lifter;
  const plan = completePlan(plannedWorkout);
  const { enteredKg = null } = plannedWorkout;
  const lastTimes = lastTimeFor(plan.sets, lastSession);
  const enteredAt = enteredKg === null ? -1 : plan.sets.findIndex((set) => set.kind !== 'warmup');
  const upcoming = plan.sets.map((target, position) =>
    newSet(position + 1, target, {
      lastTime: lastTimes[position],
      entry: position === enteredAt ? entryOf(enteredKg) : null,
    }),
  );
  return { plan, lastSession, usualRangeCm, weightUnit, sets: [], upcoming, uncountedRuns: [] };
}

export function beginNextSet(log) {
  const [next, ...upcoming] = log.upcoming;
  return { ...log, sets: [...log.sets, next], upcoming };
}

export function editSet(log, setId, changes) {
  const edit = (set) => (set.id === setId ? { ...set, ...changes } : set);
  return { ...log, sets: log.sets.map(edit), upcoming: log.upcoming.map(edit) };
}

/** One more like the last work set. */
export function addSet(log) {
  const targets = everySet(log).map((set) => set.target);
  const target = targets.findLast(({ kind }) => kind === 'work') ?? targets.at(-1);
  const lastTime = lastTimeFor([...targets, target], log.lastSession).at(-1);
  return { ...log, upcoming: [...log.upcoming, newSet(unusedId(log), target, { lastTime })] };
}

function withJudged(earlierReps, newReps, { tempo }) {
  const reps = [...earlierReps];
  for (const rep of newReps) {
    reps.push({
      ...rep,
      index: reps.length + 1,
      feedback: feedbackFor(rep, reps),
      tempo: tempo ? judgeTempo(rep, tempo) : undefined,
    });
  }
  return reps;
}

/** Adds reps to the newest set. */
export function addReps(log, reps) {
  const set = log.sets.at(-1);
  return editSet(log, set.id, { reps: withJudged(set.reps, reps, log.plan) });
}

export function addUncountedRep(log, rep) {
  const runs = log.uncountedRuns;
  const goesOn = runs.at(-1)?.[0].runId === rep.runId;
  const uncountedRuns = goesOn ? [...runs.slice(0, -1), [...runs.at(-1), rep]] : [...runs, [rep]];
  return { ...log, uncountedRuns };
}

/** Gives the newest rep its final figures, wherever it went. */
export function settleRep(log, rep) {
  const endsWithIt = (reps) => reps.at(-1)?.id === rep.id;
  const set = log.sets.find(({ reps }) => endsWithIt(reps));
  if (set) {
    const settled = { ...set.reps.at(-1), ...rep };
    return editSet(log, set.id, { reps: withJudged(set.reps.slice(0, -1), [settled], log.plan) });
  }
  const settle = (run) => (endsWithIt(run) ? [...run.slice(0, -1), rep] : run);
  return { ...log, uncountedRuns: log.uncountedRuns.map(settle) };
}

export function addSpareWork(log, { workJ, unweighedCm }) {
  const { id, spareWork } = log.sets.at(-1);
  return editSet(log, id, {
    spareWork: {
      workJ: spareWork.workJ + Math.max(0, workJ),
      unweighedCm: spareWork.unweighedCm + Math.max(0, unweighedCm),
    },
  });
}

/** In a plan that the lifter made at the machine, a new load is also what the sets to come ask. */
export function changeTargets(log, fromKg, loadKg) {
  if (log.plan.id !== null) return log;
  const change = (set) =>
    set.target.loadKg === fromKg ? { ...set, target: { ...set.target, loadKg } } : set;
  return { ...log, upcoming: log.upcoming.map(change) };
}

export function enterLoad(log, { id, target }, loadKg) {
  const entered = editSet(log, id, { entry: entryOf(loadKg) });
  if (log.plan.id !== null) return entered;
  const asked = editSet(entered, id, { target: { ...target, loadKg } });
  return target.kind === 'work' ? changeTargets(asked, target.loadKg, loadKg) : asked;
}

export const leaveRunOut = (log, run) => ({
  ...log,
  uncountedRuns: log.uncountedRuns.filter((each) => each !== run),
});

export const setsBefore = ({ sets }, run) =>
  sets.filter(({ reps }) => reps.length > 0 && reps[0].id < run[0].id).length;

/** Makes an earlier run a set of its own, in its place, and leaves every other set its target. */
export function insertRun(log, run) {
  const position = setsBefore(log, run);
  const { target, lastTime } = everySet(log)[position] ?? log.sets.at(-1);
  const reps = withJudged([], run, log.plan);
  const set = newSet(unusedId(log), target, { lastTime, reps, isVouchedFor: true });
  const sets = [...log.sets.slice(0, position), set, ...log.sets.slice(position)];
  return { ...leaveRunOut(log, run), sets };
}

/**
 * Divides a log between its owner and a stranger, who lifted every rep from `firstRepId` on, and
 * every uncounted run since the owner's last rep. The stranger gets nothing of the owner's plan,
 * and has begun a first set even with no rep.
 */
export function divideLog(log, firstRepId) {
  const isStrangers = (rep) => rep.id >= firstRepId;
  const ownersPart = (set) =>
    set.reps.some(isStrangers)
      ? { ...set, reps: set.reps.filter((rep) => !isStrangers(rep)), spareWork: NO_WORK }
      : set;
  const sets = log.sets.map(ownersPart).filter((set) => set.reps.length > 0);
  const ownersLastId = lastRepOf({ sets })?.id ?? 0;

  const strangersSets = [
    ...log.sets.map((set) => set.reps.filter(isStrangers)).filter((reps) => reps.length > 0),
    ...log.uncountedRuns.filter(([first]) => first.id > ownersLastId),
  ].sort(([a], [b]) => a.id - b.id);
  const targetSets = Math.max(DEFAULT_SETUP.targetSets, strangersSets.length + 1);
  return {
    owners: { ...log, sets },
    strangers: (strangersSets.length > 0 ? strangersSets : [[]]).reduce(
      (strangers, reps) => addReps(beginNextSet(strangers), reps),
      startLog(planFromSetup({ ...DEFAULT_SETUP, targetSets }), { weightUnit: log.weightUnit }),
    ),
  };
}
