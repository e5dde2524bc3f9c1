// What only the lifter can settle. No question stops the count: each is worked out from the log,
// and stays open until its answer is written there.
import { changeTargets, editSet, insertRun, leaveRunOut, setsBefore } from './log.js';
import { asTarget, isAnotherLoad, measuredKgOf } from './loads.js';

const question = (code, subjectId, details) => ({
  id: `${code}:${subjectId}`,
  code,
  subjectId,
  ...details,
});

function stillYou(sets) {
  const first = sets.find((set) => set.carried.firstUnconfirmedRepId !== null);
  return first ? [question('still_you', first.logged.id, { setNumber: first.number })] : [];
}

const uncountedRuns = (log) =>
  log.uncountedRuns.map((run) =>
    question('uncounted_run', run[0].id, {
      setNumber: setsBefore(log, run) + 1,
      repCount: run.length,
      loadKg: measuredKgOf(run, log.weightUnit),
    }),
  );

/** One for each entered load, however many sets were lifted under it. */
function differingLoads(sets) {
  const isInDoubt = (entry) =>
    entry?.measuredKg &&
    !entry.isConfirmed &&
    isAnotherLoad(entry.loadKg, entry.measuredKg, entry.isRough);
  return sets
    .filter(({ firstEntry }) => isInDoubt(firstEntry))
    .filter((set, index, all) => set.firstEntry.setId !== all[index - 1]?.firstEntry.setId)
    .map(({ number, firstEntry: { setId, loadKg, measuredKg } }) =>
      question('load_differs', setId, { setNumber: number, enteredKg: loadKg, measuredKg }),
    );
}

/** One for each stretch of unweighed sets that ask the same load, as one answer covers them all. */
function unknownLoads(sets) {
  return sets.flatMap((set, position) => {
    const { number, reps, loadKg, targetLoadKg, logged } = set;
    if (reps.length === 0 || loadKg !== null || logged.entry?.isConfirmed) return [];
    const previous = sets[position - 1];
    const isLikePrevious = previous?.targetLoadKg === targetLoadKg;
    const laterKg = sets.slice(position).find((later) => later.loadKg !== null)?.loadKg;
    const likelyKg = isLikePrevious ? previous.loadKg : (targetLoadKg ?? laterKg);
    return likelyKg
      ? [question('load_unknown', logged.id, { setNumber: number, loadKg: likelyKg })]
      : [];
  });
}

/** The most pressing kind first. */
export const openQuestions = (log, sets) => [
  ...stillYou(sets),
  ...uncountedRuns(log),
  ...differingLoads(sets),
  ...unknownLoads(sets),
];

/** The one to ask during the workout. A run that a later set has passed waits for the Summary. */
export function questionForNow(questions, sets) {
  const waitingNumber = sets.filter((set) => set.reps.length > 0).length + 1;
  const timely = questions.filter(
    ({ code, setNumber }) => code !== 'uncounted_run' || setNumber === waitingNumber,
  );
  return timely.findLast(({ code }) => code === timely[0].code) ?? null;
}

export const runAskedAbout = (log, { subjectId }) =>
  log.uncountedRuns.find(([first]) => first.id === subjectId);

const ANSWERS = {
  // "Not me" ends the workout, which is more than the log can say.
  still_you: (log) => ({ ...log, sets: log.sets.map((set) => ({ ...set, isVouchedFor: true })) }),

  uncounted_run: (log, asked, isYes) =>
    (isYes ? insertRun : leaveRunOut)(log, runAskedAbout(log, asked)),

  load_differs(log, { subjectId, enteredKg, measuredKg }, isYes) {
    const entry = { loadKg: isYes ? null : enteredKg, isConfirmed: !isYes };
    const answered = editSet(log, subjectId, { entry });
    return isYes ? changeTargets(answered, enteredKg, asTarget(measuredKg)) : answered;
  },

  load_unknown: (log, { subjectId, loadKg }, isYes) =>
    editSet(log, subjectId, { entry: { loadKg: isYes ? loadKg : null, isConfirmed: true } }),
};

export const withAnswer = (log, asked, isYes) => ANSWERS[asked.code](log, asked, isYes);
