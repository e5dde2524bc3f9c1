import { connect, using } from './connect.js';
import { beginEpochIfRestored } from './feedEpoch.js';
import { createHealthCheck } from './health.js';
import { migrate } from './migrate.js';
import { createReaders, createThreads } from './threads.js';

/** Opens the database at `{ url, folder }` for serving, and brings its schema up to date. */
export async function openDatabase(location) {
  const withoutTimeLimit = (work) => using(connect(location, 'maintenance'), work);
  await withoutTimeLimit(async (database) => {
    await migrate(database);
    await beginEpochIfRestored(database);
  });

  const health = createHealthCheck();
  const database = await connect(location, 'requests', health.noteFailure);
  const readers = createReaders(location, database.engine);
  const writer = createThreads(location, 'requests', 1);
  return {
    ...database,
    readers,
    writer,
    withoutTimeLimit,
    checkHealth: () => health.check(database),
    async close() {
      await Promise.all([readers.close(), writer.close()]);
      await database.db.destroy();
    },
  };
}
