import { isDeepStrictEqual } from 'node:util';
import { sum } from '@gym-station/core/numbers';
import { preparedQuery } from '../database/prepared.js';
import { ApiError, invalidField } from '../http/errors.js';
import { invalidWorkoutToken } from '../tablets/tabletTokens.js';
import { NO_CONTENT } from './erase.js';
import { figuresOf } from './figures.js';

const COLUMNS = ['id', 'gymId', 'userId', 'workoutTokenHash', ...Object.keys(NO_CONTENT)];

/*
 * The whole write is this one statement. It selects nothing unless the function is on a machine of
 * the tablet's gym, and unique indexes turn away a known id or a spent token, also under races.
 */
const insertSession = preparedQuery(({ db, engine }, slot) =>
  db
    .insertInto('sessions')
    .columns(['position', ...COLUMNS])
    .expression(
      db
        .selectFrom('functions')
        .innerJoin('machines', 'machines.id', 'functions.machineId')
        .select(engine.feed.nextPosition.as('position'))
        .select(COLUMNS.map((column) => slot(column).as(column)))
        .where('machines.gymId', '=', slot('gymId'))
        .where('functions.machineId', '=', slot('onMachineId'))
        .where('functions.id', '=', slot('onFunctionId')),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('position'),
);

const wrongGym = (field) =>
  new ApiError(403, 'wrong_gym', `${field} is not of this tablet’s gym.`, { field });

function contentOf(session, tablet, receivedAt) {
  const { machineId, functionId, muscleGroup } = session;
  return {
    receivedAt,
    machineId,
    functionId,
    muscleGroup,
    ...figuresOf(session, tablet.timeZone),
    recorded: JSON.stringify(session),
  };
}

/** Stores a session for good. Resolves to whether it was new, as opposed to a harmless repeat. */
export async function storeSession(context, { tablet, workout }, session) {
  const repCount = sum(session.sets.map(({ reps }) => reps.length));
  if (session.totalReps !== repCount) {
    throw invalidField('totalReps', `is ${session.totalReps}, but the sets hold ${repCount} reps`);
  }
  if (session.gymId !== tablet.gymId) throw wrongGym('gymId');

  const isOwnerDeleted = workout?.userId === null;
  const row = {
    id: session.id,
    gymId: tablet.gymId,
    userId: workout?.userId ?? null,
    workoutTokenHash: workout?.tokenHash ?? null,
    onMachineId: session.machineId,
    onFunctionId: session.functionId,
    ...(isOwnerDeleted ? NO_CONTENT : contentOf(session, tablet, context.now())),
  };
  const [inserted] = await insertSession(context, row);
  if (inserted) return !isOwnerDeleted;

  await refuseUnlessRepeat(context, row);
  return false;
}

async function refuseUnlessRepeat({ db }, row) {
  const known = await db
    .selectFrom('sessions')
    .select(['id', 'gymId', 'userId', 'recorded'])
    .where((eb) =>
      eb.or([eb('id', '=', row.id), eb('workoutTokenHash', '=', row.workoutTokenHash)]),
    )
    .execute();

  const stored = known.find(({ id }) => id === row.id);
  if (stored && isRepeat(stored, row)) return;
  if (stored) {
    throw new ApiError(409, 'conflict', 'A different session has that id.', { field: 'id' });
  }
  if (known.length > 0) throw invalidWorkoutToken('was spent on another session');

  const machine = db.selectFrom('machines').select('gymId').where('id', '=', row.onMachineId);
  if ((await machine.executeTakeFirst())?.gymId !== row.gymId) throw wrongGym('machineId');
  throw invalidField('functionId', 'was never a function of that machine');
}

const isRepeat = (stored, row) =>
  stored.gymId === row.gymId &&
  stored.userId === row.userId &&
  (stored.recorded === null ||
    isDeepStrictEqual(JSON.parse(stored.recorded), JSON.parse(row.recorded)));
