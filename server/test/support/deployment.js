import { openDatabase } from '../../src/database/open.js';
import { startServer } from './command.js';
import { emptyDatabase } from './database.js';
import { worldAt } from './world.js';

/** A database, and `serve()` to run server processes on it. All end with the test `t`. */
export async function deploy(t, databaseOptions) {
  const location = await emptyDatabase(databaseOptions);
  const endings = [location.remove];
  t.after(async () => {
    for (const end of endings.reverse()) await end();
  });

  async function serve(args) {
    const server = await startServer(location, args);
    endings.push(server.stop);
    const database = await openDatabase(location);
    endings.push(database.close);
    return { ...server, ...worldAt(server.origin, database) };
  }
  return { location, serve };
}
