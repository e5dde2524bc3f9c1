import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';

// Anyone may ask, so asking often must not mean writing often.
const WRITE_EVERY_MS = 1_000;
// A disk that has refused an upload may still have room for a few bytes.
const BYTES_AFTER_FAILURE = 256 * 1_024;

/** `check(database)` throws unless the database both answers and takes a write. */
export function createHealthCheck() {
  let wroteAt = -Infinity;
  let hasFailed = false;

  return {
    noteFailure: () => void (hasFailed = true),

    async check({ db, engine }) {
      await engine.requireSpace();
      if (!hasFailed && performance.now() - wroteAt < WRITE_EVERY_MS) {
        await sql`select 1`.execute(db);
        return;
      }
      const value = randomBytes(hasFailed ? BYTES_AFTER_FAILURE : 8).toString('base64');
      await db
        .insertInto('settings')
        .values({ name: 'healthProbe', value })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
        .execute();
      wroteAt = performance.now();
      hasFailed = false;
    },
  };
}
