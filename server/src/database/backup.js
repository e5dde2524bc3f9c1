// A backup is a SQLite database, whichever kind it was taken from.
import { existsSync } from 'node:fs';
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { connect, using } from './connect.js';
import { copyTables, tablesInOrder } from './copyTables.js';
import { endEpoch } from './feedEpoch.js';
import { lastMigrationOf, migrate } from './migrate.js';
import { connectSqlite, sqliteFileIn } from './sqlite.js';
import { inSnapshot, inTransaction } from './transaction.js';

const reading = (file, work) => using(connectSqlite(file, 'longReads'), work);
const writing = (file, work) => using(connectSqlite(file, 'maintenance'), work);

/** Gives `work` an empty file that only its owner can read, in a folder that is removed afterwards. */
async function withScratchFile(folderPrefix, work) {
  const folder = await mkdtemp(folderPrefix);
  try {
    const file = path.join(folder, 'unfinished');
    await writeFile(file, '', { mode: 0o600 });
    return await work(file);
  } finally {
    await rm(folder, { recursive: true });
  }
}

const copySqlite = ({ db }, file) => sql`vacuum into ${file}`.execute(db);

const copyPostgres = (database, file) =>
  inSnapshot(database, (source) =>
    writing(file, async (copy) => {
      await sql`pragma journal_mode = delete`.execute(copy.db);
      await migrate(copy, await lastMigrationOf(source));
      const tables = await tablesInOrder(copy);
      await inTransaction(copy, (target) => copyTables(tables, source, target));
    }),
  );

/** Copies one snapshot of the database, without upgrading it or holding up the server's writes. */
export async function backUp(location, file) {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose a new name.`);
  if (!existsSync(path.dirname(file))) throw new Error(`There is no folder ${path.dirname(file)}.`);
  if (!location.url && !existsSync(sqliteFileIn(location.folder))) {
    throw new Error(`There is no database at ${sqliteFileIn(location.folder)}.`);
  }

  // It gets its name last, so that half a backup never passes for a whole one.
  await withScratchFile(`${file}.`, async (unfinished) => {
    await using(connect(location, 'maintenance'), async (database) => {
      if (!(await lastMigrationOf(database))) {
        throw new Error(`There is no database of Gym Station’s in ${database.description}.`);
      }
      await (location.url ? copyPostgres : copySqlite)(database, unfinished);
    });
    await writing(unfinished, async (copy) => {
      await sql`pragma journal_mode = delete`.execute(copy.db); // It opens on a read-only disk too.
      await endEpoch(copy);
    });
    await rename(unfinished, file);
  });
}

async function requireEmpty(database) {
  const { db, description } = database;
  if (!(await lastMigrationOf(database))) return;
  const anyOf = (table) => db.selectFrom(table).select('id').limit(1).executeTakeFirst();
  if ((await anyOf('users')) || (await anyOf('gyms'))) {
    throw new Error(`${description} is not empty. Restore into a new database.`);
  }
}

async function load(backup, database) {
  const tables = await tablesInOrder(backup);
  await inSnapshot(backup, (source) =>
    inTransaction(database, async (target) => {
      await requireEmpty(target);
      await copyTables(tables, source, target);
      await endEpoch(target);
    }),
  );
}

/** The backup itself is never changed, so one from an earlier release is upgraded in a copy. */
const loadUpgraded = (backup, database) =>
  withScratchFile(path.join(tmpdir(), 'gym-station-'), async (copy) => {
    await copySqlite(backup, copy);
    await writing(copy, (older) => migrate({ ...older, description: backup.description }));
    await reading(copy, (upgraded) => load(upgraded, database));
  });

/** Fills an empty database of either kind from a backup: all of it, or nothing. */
export async function restore(file, location) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);

  await reading(file, async (backup) => {
    const version = await lastMigrationOf(backup);
    if (!version) throw new Error(`${file} is not a backup that gym-station made.`);

    await using(connect(location, 'maintenance'), async (database) => {
      await requireEmpty(database);
      await migrate(database);
      const isCurrent = version === (await lastMigrationOf(database));
      await (isCurrent ? load : loadUpgraded)(backup, database);
    });
  });
}
