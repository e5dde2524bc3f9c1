/*
 * An upload is validated once and stored as JSON, and that text goes into answers as it is.
 * Parsing a page of sessions only to write it out again would take longer than finding it.
 */
import { toIso } from '../time.js';

// Subqueries, since PostgreSQL takes longer to weigh the orders of four joins than to run them.
const nameFrom = (db, table, idColumn) =>
  db.selectFrom(table).select('name').whereRef(`${table}.id`, '=', `sessions.${idColumn}`);

/** Sessions with the present names of their user, gym, machine and function. */
export const namedSessions = (db) =>
  db
    .selectFrom('sessions')
    .select(['id', 'position', 'startedAt', 'userId', 'day', 'receivedAt', 'recorded'])
    .select([
      nameFrom(db, 'users', 'userId').as('userName'),
      nameFrom(db, 'gyms', 'gymId').as('gymName'),
      nameFrom(db, 'machines', 'machineId').as('machineName'),
      nameFrom(db, 'functions', 'functionId')
        .whereRef('functions.machineId', '=', 'sessions.machineId')
        .as('functionName'),
    ]);

/** One JSON object with the members of both `fields` and the JSON object `json`. */
export const mergedJson = (fields, json) =>
  `${JSON.stringify(fields).slice(0, -1)},${json.slice(1)}`;

export const pageJson = (itemJsons, fields) =>
  mergedJson(fields, `{"items":[${itemJsons.join()}]}`);

export function sessionJson(row) {
  const added = {
    userId: row.userId,
    userName: row.userName,
    anonymous: row.userId === null,
    gymName: row.gymName,
    machineName: row.machineName,
    functionName: row.functionName,
    day: row.day,
    receivedAt: toIso(row.receivedAt),
    syncState: 'synced',
  };
  return mergedJson(added, row.recorded);
}
