import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';

const FOLDER = new URL('migrations/', import.meta.url);

async function migrationsFor(engine) {
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const { up } = await import(new URL(file, FOLDER));
    migrations[path.parse(file).name] = { up: (db) => up(db, engine) };
  }
  return migrations;
}

const cannotOpen = ({ description }, cause) =>
  new Error(`Cannot open ${description}: ${cause.message || cause.code}`, { cause });

/** The name of the last migration that has run. Undefined where none has, or it is no database. */
export async function lastMigrationOf(database) {
  const { db, engine } = database;
  try {
    const applied = db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').orderBy('name', 'desc');
    return (await applied.executeTakeFirst())?.name;
  } catch (error) {
    if (!engine.isMissingTable(error)) throw cannotOpen(database, error);
  }
}

/**
 * Runs the migrations that have not run, in the order of their names, up to the one named `last`
 * or else to the end. A released one is never edited.
 */
export async function migrate(database, last) {
  const migrations = await migrationsFor(database.engine);
  const newest = last ?? (await lastMigrationOf(database));
  if (newest && !migrations[newest]) {
    throw cannotOpen(database, new Error('a newer release of Gym Station wrote its data.'));
  }
  const migrator = new Migrator({ db: database.db, provider: { getMigrations: () => migrations } });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw cannotOpen(database, error);
}
