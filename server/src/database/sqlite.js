import { EventEmitter } from 'node:events';
import { appendFileSync, existsSync, mkdirSync, statfsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect } from 'kysely';

const BUSY_TIMEOUT_MS = 5_000;
const MAINTENANCE_CACHE_KB = 256_000;
const MIN_FREE_BYTES = 1_048_576;
const MAX_KEPT_STATEMENTS = 1_000;

export const sqliteFileIn = (folder) => path.resolve(folder, 'gym-station.sqlite');

export function connectSqlite(file, purpose, log) {
  const database = () => (purpose === 'longReads' ? openToRead(file) : openToWrite(file, purpose));
  const db = new Kysely({ dialect: new Dialect({ database }), log });
  return { db, engine: createEngine(db, file), description: `SQLite at ${file}` };
}

const openToRead = (file) => new Connection(file, { readonly: true });

function openToWrite(file, purpose) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  // It holds password hashes, and a folder that was already there may be open to all.
  if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
  const connection = new Connection(file, { timeout: BUSY_TIMEOUT_MS });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL'); // An upload is on disk before it is acknowledged.
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  // Many uploads change the same pages, which a longer log copies to the database only once.
  connection.pragma('wal_autocheckpoint = 6000');
  connection.pragma(`journal_size_limit = ${32 * 1_048_576}`);
  // Otherwise a statement of many rows keeps what it would need to undo them in a file.
  if (purpose === 'requests') connection.pragma('temp_store = MEMORY');
  if (purpose === 'maintenance') connection.pragma(`cache_size = -${MAINTENANCE_CACHE_KB}`);
  return connection;
}

function createEngine(db, file) {
  const events = new EventEmitter();
  const lastPosition = sql`(select coalesce(max(position), 0) from sessions)`;

  return {
    serialType: 'integer',
    storedByKey: 'without rowid',
    isTransient: (error) => /^SQLITE_(BUSY|FULL|IOERR|CONSTRAINT_FOREIGNKEY)/.test(error.code),
    isSilent: () => false,
    isMissingTable: ({ code, message }) =>
      code === 'SQLITE_NOTADB' || /no such table/.test(message),
    identity: sql.lit('sqlite'),

    // The log is written over and over in place, so writes succeed for a while on a full disk.
    requireSpace() {
      const { bavail, bsize } = statfsSync(file);
      if (bavail * bsize < MIN_FREE_BYTES) {
        throw new Database.SqliteError('the disk is full', 'SQLITE_FULL');
      }
    },

    dropDeletedData: () => emptyLog(db),

    // A transaction here already excludes every other writer.
    lockRows: (query) => query,
    planAfresh() {},

    // SQLite itself stops reading a scope's index once the limit is out of its reach.
    firstRowsOfEach: (db, scopes, table, narrow) => narrow(db.selectFrom(scopes).crossJoin(table)),

    // With one writer at a time, positions commit in order.
    feed: {
      definitions: [],
      positionColumn: 'integer primary key',
      nextPositions: sql`${lastPosition} + row_number() over ()`,
      settledPosition: lastPosition,
    },

    streamTable: (db, table) => db.selectFrom(table).selectAll().stream(),
    finishLoading() {},

    publish: async (event) => void events.emit('event', event),
    async subscribe({ onEvent }) {
      events.on('event', onEvent);
      return async () => void events.off('event', onEvent);
    },
  };
}

/** The log holds old copies of deleted rows. Waiting inside SQLite for its readers would block. */
async function emptyLog(db) {
  const tryOnce = () =>
    db.connection().execute(async (held) => {
      await sql`pragma busy_timeout = 0`.execute(held);
      const { rows } = await sql`pragma wal_checkpoint(truncate)`
        .execute(held)
        .finally(() => sql`pragma busy_timeout = ${sql.lit(BUSY_TIMEOUT_MS)}`.execute(held));
      return !rows[0].busy;
    });
  for (let tries = 0; tries < 100 && !(await tryOnce()); tries += 1) await sleep(20);
}

/** Keeps its statements, which Kysely would prepare anew for each query. */
class Connection extends Database {
  #statements = new Map();

  prepare(text) {
    if (text.startsWith('pragma')) return super.prepare(text); // Some act as they are prepared.
    if (!this.#statements.has(text)) {
      if (this.#statements.size === MAX_KEPT_STATEMENTS) this.#statements.clear();
      // A plain BEGIN fails, rather than waits, if an operator's command writes meanwhile.
      const isWriteBeginning = text === 'begin' && !this.readonly;
      const statement = super.prepare(isWriteBeginning ? 'begin immediate' : text);
      this.#statements.set(text, statement.reader ? withCheapRows(statement) : statement);
    }
    return this.#statements.get(text);
  }
}

/** The driver takes twice as long to build a row's object as JavaScript does from its array. */
function withCheapRows(statement) {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values) {
    const row = { ...blank };
    for (let column = 0; column < names.length; column += 1) row[names[column]] = values[column];
    return row;
  }
  return {
    reader: true,
    all: (parameters) => statement.raw().all(parameters).map(toRow),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
}

/** Migrates inside a transaction, so that a crash or a second process never sees half a schema. */
class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  createAdapter() {
    return new Adapter();
  }
}
