import { sql } from 'kysely';
import { nameAtGym } from '../access.js';
import { loadNames } from '../machines/names.js';
import { localTime, toIso } from '../time.js';

const PAGE_BYTES = 4 * 1_048_576;

/** What a page is cut from: the places and sizes of sessions, without their content. */
export const sizesAt = (db, positions) =>
  db
    .selectFrom('sessions')
    .select(['id', 'position', 'startedAt', sql`octet_length(recorded)`.as('bytes')])
    .where('position', 'in', positions);

/** How many of those rows make a page. The first always does, however large it is. */
export function pageLength(rows, limit) {
  let total = 0;
  const tooMany = rows.findIndex(({ bytes }, n) => (total += bytes) > PAGE_BYTES && n > 0);
  return tooMany === -1 ? limit : Math.min(limit, tooMany);
}

/** The sessions at these positions as the API shows them to the reader, in that order. */
export async function sessionsAt(context, readerId, positions) {
  if (positions.length === 0) return [];
  const { db } = context;
  const ownName = db.selectFrom('users').select('name').where('id', '=', readerId);
  const userName = sql`case when sessions."userId" = ${readerId}
    then ${ownName} else ${nameAtGym('sessions.userId', 'sessions.gymId')} end`;
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('gyms', 'gyms.id', 'sessions.gymId')
    .select(['position', 'userId', 'machineId', 'functionId', 'muscleGroup'])
    .select(['startedAt', 'receivedAt', 'wrongClock', 'recorded'])
    .select([userName.as('userName'), 'gyms.name as gymName', 'timeZone'])
    .where('position', 'in', positions)
    .where('receivedAt', 'is not', null)
    .execute();

  const namesOf = await loadNames(context, rows);
  const byPosition = new Map(rows.map((row) => [row.position, row]));
  // One that was deleted since its position was found is left out.
  return positions
    .flatMap((position) => byPosition.get(position) ?? [])
    .map((row) =>
      Object.assign(JSON.parse(row.recorded), namesOf(row), {
        userId: row.userId,
        userName: row.userName,
        anonymous: row.userId === null,
        gymName: row.gymName,
        day: localTime(row.startedAt, row.timeZone).day,
        receivedAt: toIso(row.receivedAt),
        syncState: 'synced',
        ...(row.wrongClock && { wrongClock: true }),
      }),
    );
}
