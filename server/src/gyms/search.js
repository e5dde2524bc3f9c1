import { sql } from 'kysely';
import { searchable } from '../spelling.js';

/** The condition that a row of `table` holds what was typed, in which % and _ are only text. */
export function matchesSearch(table, typed) {
  const pattern = `%${searchable(typed).replace(/[!%_]/g, '!$&')}%`;
  return sql`${sql.ref(`${table}.searchText`)} like ${pattern} escape '!'`;
}
