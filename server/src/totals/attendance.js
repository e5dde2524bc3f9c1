// Each person's first and last session at each gym. Different people cannot be added up day by day.
import { sql } from 'kysely';
import { preparedForRows } from '../database/prepared.js';
import { unindexed } from '../database/unindexed.js';
import { groupedBy } from '../groupedBy.js';

const extreme = (column, operator) =>
  sql.raw(`case when excluded."${column}" ${operator} attendance."${column}"
    then excluded."${column}" else attendance."${column}" end`);

const widening = (db) =>
  db.insertInto('attendance').onConflict((conflict) =>
    conflict.columns(['gymId', 'userId']).doUpdateSet({
      firstAt: extreme('firstAt', '<'),
      lastAt: extreme('lastAt', '>'),
    }),
  );

const widen = preparedForRows(({ db }, rows) => widening(db).values(rows));

/** A Map of sessions, with one key for each person at each gym. */
export const byVisitor = (sessions) =>
  groupedBy(sessions, ({ gymId, userId }) => `${gymId} ${userId}`);

function attendanceIn(sessions) {
  const [{ gymId, userId }] = sessions;
  const startsMs = sessions.map(({ startedAt }) => startedAt);
  return { gymId, userId, firstAt: Math.min(...startsMs), lastAt: Math.max(...startsMs) };
}

export function addAttendance(context, sessions) {
  const visits = byVisitor(sessions);
  const inLockOrder = [...visits.keys()].sort().map((key) => attendanceIn(visits.get(key)));
  return widen(context, inLockOrder);
}

/** Looks again for one person's first and last session at a gym. */
export async function recountAttendance(context, { gymId, userId }) {
  const { db } = context;
  await db
    .deleteFrom('attendance')
    .where((eb) => eb.and({ gymId, userId }))
    .execute();

  const theirs = db
    .selectFrom('sessions')
    .select(['gymId', 'userId', 'startedAt'])
    .where('userId', '=', userId)
    .where(unindexed('gymId'), '=', gymId)
    .where('startedAt', 'is not', null)
    .limit(1);
  await addAttendance(context, [
    ...(await theirs.orderBy('startedAt').execute()),
    ...(await theirs.orderBy('startedAt', 'desc').execute()),
  ]);
}

export async function rebuildAttendance({ db }) {
  await db.deleteFrom('attendance').execute();
  const found = db
    .selectFrom('sessions')
    .select([
      'gymId',
      'userId',
      db.fn.min('startedAt').as('firstAt'),
      db.fn.max('startedAt').as('lastAt'),
    ])
    .where('userId', 'is not', null)
    .where('startedAt', 'is not', null)
    .groupBy(['userId', 'gymId']);
  await db
    .insertInto('attendance')
    .columns(['gymId', 'userId', 'firstAt', 'lastAt'])
    .expression(found)
    .execute();
}

/** How many different people trained at a gym between two instants. */
export async function countMembers({ db }, { gymId, fromMs, toMs }) {
  const sessionInRange = db
    .selectFrom('sessions')
    .select('startedAt')
    .whereRef('sessions.userId', '=', 'attendance.userId')
    .whereRef(unindexed('sessions.gymId'), '=', 'attendance.gymId')
    .where((eb) => eb.between('startedAt', fromMs, toMs))
    .limit(sql.lit(1));

  const { members } = await db
    .selectFrom('attendance')
    .select(db.fn.countAll().as('members'))
    .where('gymId', '=', gymId)
    .where('firstAt', '<=', toMs)
    .where('lastAt', '>=', fromMs)
    // Only those who came both before and after the range need looking up.
    .where((eb) =>
      eb.or([
        eb('firstAt', '>=', fromMs),
        eb('lastAt', '<=', toMs),
        eb(sessionInRange, 'is not', null),
      ]),
    )
    .executeTakeFirstOrThrow();
  return members;
}
