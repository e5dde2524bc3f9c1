import { existsSync, rmSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { NO_EPOCH } from './feedEpoch.js';
import { sqliteFileIn } from './sqlite.js';

function runOn(file, statement, value) {
  const connection = new Database(file);
  try {
    connection.prepare(statement).run(value);
  } finally {
    connection.close();
  }
}

/** Copies one snapshot of the database, without holding up the server's writes. */
export function backUpSqlite(folder, copy) {
  const file = sqliteFileIn(folder);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}.`);
  if (existsSync(copy)) throw new Error(`${copy} already exists. Choose a new name.`);

  writeFileSync(copy, '', { mode: 0o600 });
  try {
    runOn(file, 'vacuum into ?', copy);
    runOn(copy, `update settings set value = ? where name = 'feedEpoch'`, NO_EPOCH);
  } catch (error) {
    rmSync(copy); // Half a backup must not pass for a whole one.
    throw error;
  }
}
