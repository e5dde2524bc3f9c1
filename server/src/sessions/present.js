/*
 * An upload is validated once and stored as JSON, and that text goes into answers as it is.
 * Parsing a page of sessions only to write it out again takes longer than all the rest.
 */
import { sql } from 'kysely';
import { nameAtGym } from '../access.js';
import { findUser } from '../accounts/users.js';
import { preparedForRows } from '../database/prepared.js';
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

const selecting = (json) =>
  preparedForRows(({ db }, wanted) =>
    db
      .selectFrom('sessions')
      .leftJoin('gyms', 'gyms.id', 'sessions.gymId')
      .select(['position', 'userId', 'machineId', 'functionId', 'muscleGroup', json.as('json')])
      .select(['startedAt', 'receivedAt', 'wrongClock', 'gyms.name as gymName', 'timeZone'])
      .select(nameAtGym('sessions.userId', 'sessions.gymId').as('userName'))
      .where(
        'position',
        'in',
        wanted.map(({ position }) => position),
      )
      .where('receivedAt', 'is not', null),
  );

const selectWhole = selecting(sql`recorded`);
const selectSummaries = selecting(sql`coalesce(summary, recorded)`);

/** One JSON object with the members of both the JSON object `json` and `fields`. */
const withFields = (json, fields) => `${JSON.stringify(fields).slice(0, -1)},${json.slice(1)}`;

export const pageJson = (itemJsons, fields) =>
  `{"items":[${itemJsons.join()}],${JSON.stringify(fields).slice(1)}`;

/** A Map from position to Session as JSON, for those of the `wanted` rows that are not deleted. */
export async function sessionJsons(context, readerId, wanted, select = selectWhole) {
  const rows = await select(
    context,
    wanted.map(({ position }) => ({ position })),
  );
  const namesOf = await loadNames(context, rows);

  // A pending member's name is hidden from their gym, but not from them.
  const ownHidden = rows.filter(({ userId, userName }) => userId === readerId && userName === null);
  if (ownHidden.length > 0) {
    const { name } = await findUser(context, readerId);
    for (const row of ownHidden) row.userName = name;
  }

  const jsonOf = (row) =>
    withFields(row.json, {
      userId: row.userId,
      userName: row.userName,
      anonymous: row.userId === null,
      gymName: row.gymName,
      day: localTime(row.startedAt, row.timeZone).day,
      receivedAt: toIso(row.receivedAt),
      syncState: 'synced',
      wrongClock: row.wrongClock ? true : undefined,
      ...namesOf(row),
    });
  return new Map(rows.map((row) => [row.position, jsonOf(row)]));
}

/** The sessions at these positions as the API shows them to the reader, without their sets. */
export async function summariesAt(context, readerId, positions) {
  const wanted = positions.map((position) => ({ position }));
  const jsons = await sessionJsons(context, readerId, wanted, selectSummaries);
  return Array.from(jsons.values(), (json) => Object.assign(JSON.parse(json), { sets: undefined }));
}
