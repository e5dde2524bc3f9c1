import { sql } from 'kysely';
import { preparedForRows } from './prepared.js';

const ROWS_AT_ONCE = 100;

/** The tables of a SQLite database, each after those that it refers to. */
export async function tablesInOrder({ db }) {
  const { rows } = await sql`
    select tables.name, keys."table" as parent
    from sqlite_schema as tables left join pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and tables.name not like 'sqlite%' and tables.name not like 'kysely%'
  `.execute(db);

  const ordered = new Set();
  function add(table) {
    for (const { name, parent } of rows)
      if (name === table && parent && parent !== table) add(parent);
    ordered.add(table);
  }
  for (const { name } of rows) add(name);
  return [...ordered];
}

/** Makes the target's tables hold what the source's do. Each of the two is in a transaction. */
export async function copyTables(tables, source, target) {
  for (const table of tables.toReversed()) await target.db.deleteFrom(table).execute();

  for (const table of tables) {
    const insert = preparedForRows(({ db }, rows) => db.insertInto(table).values(rows));
    const waiting = [];
    for await (const row of source.engine.streamTable(source.db, table)) {
      if (waiting.push(row) === ROWS_AT_ONCE) await insert(target, waiting.splice(0));
    }
    await insert(target, waiting);
  }
  await target.engine.finishLoading(target.db);
}
