import { sql } from 'kysely';
import { searchable } from '../spelling.js';

/** The condition that a row of `table` holds what was typed, in which % and _ are only text. */
export function matchesSearch(table, typed) {
  const pattern = `%${searchable(typed).replace(/[!%_]/g, '!$&')}%`;
  return sql`${sql.ref(`${table}.searchText`)} like ${pattern} escape '!'`;
}

/** For an insert's `onConflict`: a row with the same `key` takes these `columns` from the new. */
export const replacing = (key, columns) => (conflict) =>
  conflict
    .columns(key)
    .doUpdateSet((eb) =>
      Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)])),
    );

/**
 * The rows of `table` whose `column` is one of `values`, where `narrow` leaves at most one for each.
 * With `in`, PostgreSQL would go on scanning a table that was small when an import began.
 */
export async function lookUpEach({ db, engine }, table, column, values, narrow) {
  if (values.length === 0) return [];
  const wanted = sql`(values (${sql.join(values, sql`), (`)}))`.as('wanted');
  const rowsOfOne = (rows) =>
    narrow(rows).whereRef(column, '=', 'wanted.column1').limit(values.length);
  return engine.firstRowsOfEach(db, wanted, table, rowsOfOne).execute();
}
