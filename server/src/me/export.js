import { round, sum } from '@gym-station/core/numbers';
import { toCsv } from '../csv.js';
import { plansOf } from '../plans/readPlans.js';
import { recordsOf } from '../plans/readRecords.js';
import { sessionsOf } from '../sessions/history.js';
import { toIso } from '../time.js';
import { grantsNaming } from '../trainers/trainers.js';
import { readAccount } from './account.js';

/** The grants in which this person is on `ownSide`, each as the person on the other. */
async function grantsOf(context, userId, ownSide, otherSide) {
  const grants = await grantsNaming(context, otherSide, userId)
    .where(ownSide, '=', userId)
    .orderBy('grantedAt', 'desc')
    .execute();
  return grants.map((grant) => ({ ...grant, grantedAt: toIso(grant.grantedAt) }));
}

async function allButSessions(context, userId) {
  const account = await readAccount(context, userId);
  const entries = context.db.selectFrom('rosterEntries').where('userId', '=', userId);
  return {
    exportedAt: toIso(context.now()),
    account,
    accountCreatedAt: toIso(account.createdAt),
    rosterEntries: await entries.select(['gymId', 'externalId', 'name']).execute(),
    trainers: await grantsOf(context, userId, 'studentId', 'trainerId'),
    students: await grantsOf(context, userId, 'trainerId', 'studentId'),
    ...(await plansOf(context, userId)),
    records: await recordsOf(context, userId),
  };
}

/** The text of one JSON object, a session at a time. `serialize` writes its other members. */
export async function* exportAsJson(context, userId, serialize) {
  yield `${serialize(await allButSessions(context, userId)).slice(0, -1)},"sessions":[`;
  let separator = '';
  for await (const session of sessionsOf(context, userId)) {
    yield `${separator}\n${JSON.stringify(session)}`;
    separator = ',';
  }
  yield ']}\n';
}

const COLUMNS = {
  session_id: (session) => session.id,
  day: (session) => session.day,
  started_at: (session) => session.startedAt,
  gym: (session) => session.gymName,
  machine: (session) => session.machineName,
  exercise: (session) => session.functionName,
  muscle_group: (session) => session.muscleGroup,
  set: (_, set) => set.index,
  kind: (_, set) => set.kind ?? 'work',
  reps: (_, set) => set.reps.length,
  load_kg: (_, set) => set.loadKg,
  target_reps: (session, set) => set.targetReps ?? session.targetReps,
  target_load_kg: (_, set) => set.targetLoadKg,
  avg_range_cm: (_, set) => set.avgRangeCm,
  work_j: (_, set) => round(sum(set.reps.map(({ workJ }) => workJ)), 2),
  duration_ms: (_, set) => set.durationMs,
  unconfirmed: (_, set) => set.unconfirmed ?? false,
};

export async function* exportAsCsv(context, userId) {
  const cells = Object.values(COLUMNS);
  yield toCsv([Object.keys(COLUMNS)]);
  for await (const session of sessionsOf(context, userId)) {
    yield toCsv(session.sets.map((set) => cells.map((cellOf) => cellOf(session, set))));
  }
}
