import { EventEmitter } from 'node:events';
import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, sql, SqliteAdapter, SqliteDialect } from 'kysely';

export const sqliteFileIn = (folder) => path.resolve(folder, 'gym-station.sqlite');

export function openSqlite(folder) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = sqliteFileIn(folder);
  // It holds password hashes, and a folder that was already there may be open to all.
  if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL'); // An upload is on disk before it is acknowledged.
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');

  const db = new Kysely({ dialect: new Dialect({ database: reusingStatements(connection) }) });
  return { db, engine: createEngine(db), description: `SQLite at ${file}` };
}

function createEngine(db) {
  const events = new EventEmitter();
  const lastPosition = sql`(select coalesce(max(position), 0) from sessions)`;

  return {
    serialType: 'integer',
    isTransient: (error) => /^SQLITE_(BUSY|FULL|IOERR|CONSTRAINT_FOREIGNKEY)/.test(error.code),

    prepare: (query) => async (parameters) =>
      (await db.executeQuery({ ...query, parameters })).rows,

    // A transaction here already excludes every other writer.
    lockRows: (query) => query,

    // SQLite itself stops reading a scope's index once the limit is out of its reach.
    firstRowsOfEach: (scopes, table, narrow) => narrow(db.selectFrom(scopes).crossJoin(table)),

    // With one writer at a time, positions commit in order.
    feed: {
      definitions: [],
      positionColumn: 'integer primary key',
      nextPositions: sql`${lastPosition} + row_number() over ()`,
      settledPosition: lastPosition,
    },

    publish: async (event) => void events.emit('event', event),
    async subscribe({ onEvent }) {
      events.on('event', onEvent);
      return async () => void events.off('event', onEvent);
    },
  };
}

function reusingStatements(connection) {
  const statements = new Map();
  return {
    prepare(text) {
      if (!statements.has(text)) {
        // A plain BEGIN fails, rather than waits, if an operator's command writes meanwhile.
        const statement = connection.prepare(text === 'begin' ? 'begin immediate' : text);
        statements.set(text, statement.reader ? withCheapRows(statement) : statement);
      }
      return statements.get(text);
    },
    close: () => connection.close(),
  };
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
  statement.raw();
  return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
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
