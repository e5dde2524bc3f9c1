import { isDeepStrictEqual } from 'node:util';
import { sum } from '@gym-station/core/numbers';
import { batchedInsert } from '../database/batchedInsert.js';
import { ApiError, invalidField } from '../http/errors.js';
import { invalidWorkoutToken } from '../tablets/tabletTokens.js';
import { NO_CONTENT } from './erase.js';
import { figuresOf } from './figures.js';

const COLUMNS = ['id', 'gymId', 'userId', 'workoutTokenHash', ...Object.keys(NO_CONTENT)];

/**
 * Gives `store(caller, session)`, which resolves once the session is on disk: to true, or to false
 * for a harmless repeat. The whole write is one row, and unique indexes turn away a known id or a
 * spent token, so no race can double a session or leave half of one.
 */
export function createSessionStore(context) {
  const key = ['id', 'workoutTokenHash'];
  const insert = batchedInsert(context, { table: 'sessions', columns: COLUMNS, key });
  const requireKnownPlace = placeChecker(context);

  return async function store({ tablet, workout }, session) {
    requireTrueRepCount(session);
    if (session.gymId !== tablet.gymId) throw wrongGym('gymId');
    await requireKnownPlace(session);

    const isOwnerDeleted = workout?.userId === null;
    const row = {
      id: session.id,
      gymId: tablet.gymId,
      userId: workout?.userId ?? null,
      workoutTokenHash: workout?.tokenHash ?? null,
      ...(isOwnerDeleted ? NO_CONTENT : contentOf(session, tablet.timeZone, context.now())),
    };
    if (await insert(row)) return !isOwnerDeleted;

    await refuseUnlessRepeat(context, row);
    return false;
  };
}

function requireTrueRepCount({ sets, totalReps }) {
  const repCount = sum(sets.map(({ reps }) => reps.length));
  if (totalReps !== repCount) {
    throw invalidField('totalReps', `is ${totalReps}, but the sets hold ${repCount} reps`);
  }
}

const wrongGym = (field) =>
  new ApiError(403, 'wrong_gym', `${field} is not of this tablet’s gym.`, { field });

/** A machine never leaves its gym nor a function's row its machine, so one check holds for ever. */
function placeChecker({ db }) {
  const checked = new Set();

  return async ({ gymId, machineId, functionId }) => {
    const place = [gymId, machineId, functionId].join('\n');
    if (checked.has(place)) return;

    const functions = await db
      .selectFrom('functions')
      .innerJoin('machines', 'machines.id', 'functions.machineId')
      .select('functions.id')
      .where((eb) => eb.and({ gymId, machineId }))
      .execute();
    if (functions.length === 0) throw wrongGym('machineId');
    if (!functions.some(({ id }) => id === functionId)) {
      throw invalidField('functionId', 'was never a function of that machine');
    }
    checked.add(place);
  };
}

function contentOf(session, timeZone, receivedAt) {
  const { machineId, functionId, muscleGroup } = session;
  const recorded = JSON.stringify(session);
  return {
    receivedAt,
    machineId,
    functionId,
    muscleGroup,
    recorded,
    ...figuresOf(session, timeZone),
  };
}

async function refuseUnlessRepeat({ db }, row) {
  const stored = await db
    .selectFrom('sessions')
    .select(['gymId', 'userId', 'recorded'])
    .where('id', '=', row.id)
    .executeTakeFirst();

  if (!stored) throw invalidWorkoutToken('was spent on another session');
  if (!isRepeat(stored, row)) {
    throw new ApiError(409, 'conflict', 'A different session has that id.', { field: 'id' });
  }
}

const isRepeat = (stored, row) =>
  stored.gymId === row.gymId &&
  stored.userId === row.userId &&
  (stored.recorded === null ||
    isDeepStrictEqual(JSON.parse(stored.recorded), JSON.parse(row.recorded)));
