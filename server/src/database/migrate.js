import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Migrator } from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);

async function migrationsFor(engine) {
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[path.parse(file).name] = { up: (db) => up(db, engine) };
  }
  return migrations;
}

/**
 * Runs the migrations that have not run, in the order of their names, up to the one named `last`
 * or else to the end. A released one is never edited.
 */
export async function migrate({ db, engine, description }, last) {
  const migrator = new Migrator({ db, provider: { getMigrations: () => migrationsFor(engine) } });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) {
    throw new Error(`Cannot open ${description}: ${error.message || error.code}`, { cause: error });
  }
}
