// A workout keeps the names from its day, so every name that a machine and function have had is kept.
import { allFunctions } from '../access.js';
import { preparedForRows } from '../database/prepared.js';
import { groupedBy } from '../groupedBy.js';

const NAMED = ['machineName', 'functionName', 'muscleGroup'];

const functionKey = ({ machineId, functionId }) => `${machineId}\n${functionId}`;

const selectHistory = preparedForRows(({ db }, machines) =>
  db
    .selectFrom('nameHistory')
    .select(['machineId', 'functionId', 'since', ...NAMED])
    .where(
      'machineId',
      'in',
      machines.map(({ id }) => id),
    )
    .orderBy('number'),
);

/** For each function of these machines, the names that it has had, oldest first. */
async function historiesOf(context, machineIds) {
  const rows = await selectHistory(
    context,
    Array.from(new Set(machineIds), (id) => ({ id })),
  );
  return groupedBy(rows, functionKey);
}

/** Call at the end of each transaction that makes or renames a machine or one of its functions. */
export async function noteNames(context, machineId) {
  const { db, now } = context;
  const histories = await historiesOf(context, [machineId]);
  const present = await allFunctions(db)
    .select(['machineId', 'functions.id as functionId', 'muscleGroup'])
    .select(['machines.name as machineName', 'functions.name as functionName'])
    .where('machineId', '=', machineId)
    .execute();

  for (const names of present) {
    const noted = histories.get(functionKey(names))?.at(-1);
    if (NAMED.every((field) => names[field] === noted?.[field])) continue;
    await db
      .insertInto('nameHistory')
      .values({ ...names, since: now() })
      .execute();
  }
}

/*
 * The names that held when the session began, or when it arrived if its clock puts it before them
 * all. A tablet that was offline may have missed an edit, which the muscle group gives away.
 */
function namesDuring({ startedAt, receivedAt, muscleGroup }, history) {
  const onArrival = history.filter(({ since }, n) => n === 0 || since <= receivedAt);
  const fitting = onArrival.filter((names) => names.muscleGroup === muscleGroup);
  const candidates = fitting.length > 0 ? fitting : onArrival;
  return candidates.findLast(({ since }) => since <= startedAt) ?? candidates.at(-1);
}

/** Gives `namesOf(session)`, the `machineName` and `functionName` of any of these sessions' rows. */
export async function loadNames(context, sessions) {
  const histories = await historiesOf(
    context,
    sessions.map(({ machineId }) => machineId),
  );
  return (session) => {
    const { machineName, functionName } = namesDuring(session, histories.get(functionKey(session)));
    return { machineName, functionName };
  };
}
