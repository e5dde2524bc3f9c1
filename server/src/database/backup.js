import { existsSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { sqliteFileIn } from './sqlite.js';

/** Copies one snapshot of the database, without holding up the server's writes. */
export function backUpSqlite(folder, copy) {
  const file = sqliteFileIn(folder);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}.`);
  if (existsSync(copy)) throw new Error(`${copy} already exists. Choose a new name.`);

  writeFileSync(copy, '', { mode: 0o600 });
  const connection = new Database(file);
  try {
    connection.prepare('vacuum into ?').run(copy);
  } finally {
    connection.close();
  }
}
