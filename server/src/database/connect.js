/**
 * Connects to PostgreSQL at `url`, or else to SQLite in `folder`. Queries go through `db` and are
 * the same for both. All that differs is on `engine`.
 *
 * `purpose` is `requests`, `longReads` (read-only) or `maintenance` (with no time limit).
 */
export async function connect({ url, folder }, purpose, onFailure) {
  const log = onFailure && (({ error }) => error && onFailure(error));
  if (url) return (await import('./postgres.js')).connectPostgres(url, purpose, log);

  const { connectSqlite, sqliteFileIn } = await import('./sqlite.js');
  return connectSqlite(sqliteFileIn(folder), purpose, log);
}

/** Runs `work` on a connection, or the promise of one, and closes it. */
export async function using(connecting, work) {
  const database = await connecting;
  try {
    return await work(database);
  } finally {
    await database.db.destroy();
  }
}
