import { after } from 'node:test';
import { buildApp } from '../../src/app.js';
import { openDatabase } from '../../src/database/open.js';
import { watchRefusals } from './contract.js';
import { emptyDatabase } from './database.js';
import { worldAt } from './world.js';

/** The real app on a free port and a database of its own, until the file's tests have run. */
export async function startApi({ beforeOpen, beforeListen, ...appOptions } = {}) {
  const location = await emptyDatabase();
  await beforeOpen?.(location);
  const database = await openDatabase(location);
  let skippedMs = 0;
  const now = () => Date.now() + skippedMs;

  const app = buildApp({ database, now, ...appOptions });
  const assertRefusalsDocumented = watchRefusals(app);
  beforeListen?.(app);
  const origin = await app.listen({ port: 0, host: '127.0.0.1' });
  after(async () => {
    await app.close();
    await database.close();
    await location.remove();
    assertRefusalsDocumented();
  });

  return {
    ...worldAt(origin, database),
    location,
    context: { ...database, now },
    /** Every row of every table, as one text. */
    async everythingStored() {
      const { db } = database;
      const tables = await db.introspection.getTables();
      const rows = tables.map(({ name }) => db.selectFrom(name).selectAll().execute());
      return JSON.stringify(await Promise.all(rows));
    },
    skipTime: (ms) => void (skippedMs += ms),
  };
}
