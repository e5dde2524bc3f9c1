import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

/** An admin connection. When it is set the tests run on PostgreSQL, and otherwise on SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

export async function runSql(url, statement) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/** The location of a database that nothing has used: `{ folder, url }`, and `remove()`. */
export async function emptyDatabase(
  { adminUrl, template = 'template1' } = { adminUrl: POSTGRES_URL },
) {
  const folder = await mkdtemp(path.join(tmpdir(), 'gym-station-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (adminUrl) await runSql(adminUrl, `create database ${name} template ${template}`);

  return {
    name,
    folder,
    url: adminUrl && Object.assign(new URL(adminUrl), { pathname: name }).href,
    async remove() {
      if (adminUrl) await runSql(adminUrl, `drop database ${name} with (force)`);
      await rm(folder, { recursive: true });
    },
  };
}
