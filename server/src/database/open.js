import { beginEpochIfRestored } from './feedEpoch.js';
import { migrate } from './migrate.js';

/**
 * Opens PostgreSQL at `url`, or else SQLite in `folder`, and brings its schema up to date.
 * Queries go through `db` and are the same for both. All that differs is on `engine`.
 */
export async function openDatabase({ url, folder }) {
  const { db, engine, description } = url
    ? (await import('./postgres.js')).openPostgres(url)
    : (await import('./sqlite.js')).openSqlite(folder);

  const { error } = await migrate(db, engine);
  if (error) {
    await db.destroy();
    throw new Error(`Cannot open ${description}: ${error.message || error.code}`, { cause: error });
  }
  await beginEpochIfRestored(db);
  return { db, engine, description, close: () => db.destroy() };
}
