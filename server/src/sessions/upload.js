import { sum } from '@gym-station/core/numbers';
import { millisecondsInDay } from 'date-fns/constants';
import { allFunctions } from '../access.js';
import { ApiError, invalidField } from '../http/errors.js';
import { invalidWorkoutToken } from '../tablets/tabletTokens.js';
import { NO_CONTENT } from './erase.js';
import { figuresOf } from './figures.js';
import { createSessionInserter } from './insert.js';
import { SUMMARY_FIELDS } from './schemas.js';

const EARLIEST_TRUE_START_MS = Date.parse('2020-01-01');
// Unknown fields are kept, and every app that reads the session must be able to parse them.
const MAX_DEPTH = 16;

/**
 * Gives `store(caller, session)`, which resolves once the session is on disk: to true, or to false
 * for a harmless repeat. Unique indexes turn away a known id or a spent token, so no race can double
 * a session.
 */
export function createSessionStore(context) {
  const insert = createSessionInserter(context);
  const requireKnownPlace = placeChecker(context);

  return async function store({ tablet, workout }, session) {
    requireTrueRepCount(session);
    if (isDeeperThan(MAX_DEPTH, session))
      throw invalidField('body', `is nested over ${MAX_DEPTH} deep`);
    if (session.gymId !== tablet.gymId) throw wrongGym('gymId');
    await requireKnownPlace(session);

    const isOwnerDeleted = workout?.userId === null;
    const row = {
      id: session.id,
      gymId: tablet.gymId,
      userId: workout?.userId ?? null,
      workoutTokenHash: workout?.tokenHash ?? null,
      ...(isOwnerDeleted ? NO_CONTENT : contentOf(session, context.now())),
    };
    if (await insert({ row, session })) return !isOwnerDeleted;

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

function isDeeperThan(depth, value) {
  if (depth === 0) return true;
  for (const name in value) {
    const inner = value[name];
    if (typeof inner === 'object' && inner !== null && isDeeperThan(depth - 1, inner)) return true;
  }
  return false;
}

const wrongGym = (field) =>
  new ApiError(403, 'wrong_gym', `${field} is not of this tablet’s gym.`, { field });

/** A machine never leaves its gym nor a function's row its machine, so one check holds for ever. */
function placeChecker({ db }) {
  const checked = new Set();

  return async ({ gymId, machineId, functionId }) => {
    const place = [gymId, machineId, functionId].join('\n');
    if (checked.has(place)) return;

    const functions = await allFunctions(db)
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

function contentOf(session, receivedAt) {
  const { machineId, functionId, muscleGroup } = session;
  const claimedMs = Date.parse(session.startedAt);
  const isClockWrong =
    claimedMs < EARLIEST_TRUE_START_MS || claimedMs > receivedAt + millisecondsInDay;
  return {
    receivedAt,
    startedAt: isClockWrong ? receivedAt : claimedMs,
    wrongClock: isClockWrong ? 1 : null,
    machineId,
    functionId,
    muscleGroup,
    recorded: JSON.stringify(session),
    summary: JSON.stringify(session, SUMMARY_FIELDS),
    ...figuresOf(session),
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

function isRepeat(stored, row) {
  if (stored.gymId !== row.gymId) return false;
  // An erased session loses its owner's id when their account is deleted.
  if (stored.recorded === null) return [row.userId, null].includes(stored.userId);
  return (
    stored.userId === row.userId &&
    holdsAllOf(JSON.parse(row.recorded), JSON.parse(stored.recorded))
  );
}

/** A repeat may have more fields, since an older server kept only those that it knew. */
function holdsAllOf(sent, kept) {
  if (typeof kept !== 'object' || kept === null) return sent === kept;
  if (Array.isArray(kept) && sent?.length !== kept.length) return false;
  return Object.entries(kept).every(([name, value]) => holdsAllOf(sent?.[name], value));
}
