import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { buildApp } from '../src/app.js';
import { backUp, restore } from '../src/database/backup.js';
import { connect, using } from '../src/database/connect.js';
import { lastMigrationOf } from '../src/database/migrate.js';
import { openDatabase } from '../src/database/open.js';
import { completeTotals } from '../src/totals/rebuild.js';
import { assertRefused, bearer, clientFor, idsOf } from './support/client.js';
import { emptyDatabase } from './support/database.js';
import { assertStillAnswers, installFirstRelease } from './support/firstRelease.js';

async function oldDatabase() {
  const location = await emptyDatabase();
  return { location, recorded: await installFirstRelease(location) };
}

/** Serves it a second after it was written, so that its tokens and QR code have not expired. */
async function serve(t, location, { writtenAt, tokens }) {
  const database = await openDatabase(location);
  await completeTotals(database);
  const aheadMs = Date.now() - (writtenAt + 1_000);
  const app = buildApp({ database, now: () => Date.now() - aheadMs });
  const origin = await app.listen({ port: 0, host: '127.0.0.1' });
  t.after(() => app.close().then(database.close).then(location.remove));
  return { origin, as: (name) => clientFor(origin, bearer(tokens[name])) };
}

test('a database of 1.1.0 gives the same answers to the same tokens and cursors', async (t) => {
  const { location, recorded } = await oldDatabase();
  const { origin, as } = await serve(t, location, recorded);

  for (const { by, path: address, answer } of recorded.reads) {
    assertStillAnswers(await as(by).get(address), answer, address);
  }
  for (const [name, cursor] of Object.entries(recorded.feedCursors)) {
    assert.deepEqual((await as(name).get(`/sessions/changes?cursor=${cursor}`)).items, []);
  }

  // It was stored without a field that 1.1.0 did not know, and the tablet missed the answer.
  const { session, token, headers } = recorded.repeat;
  const again = await clientFor(origin, headers).send('POST', '/sessions', session, bearer(token));
  assert.equal(again.status, 200);

  const arrival = `from=${new Date(recorded.writtenAt - 60_000).toISOString()}&to=2090-01-01`;
  const misdated = await as('harbourAdmin').get(`/sessions?${arrival}`);
  assert.deepEqual(idsOf(misdated).sort(), recorded.misdated.toSorted());
  assert.ok(misdated.items.every(({ wrongClock }) => wrongClock));
  const { totals } = await as('harbourAdmin').get(`/gyms/${recorded.harbourId}/usage?${arrival}`);
  assert.equal(totals.sessions, 2);
});

test('every call of 1.1.0’s tablet still works, and its upload reaches old cursors', async (t) => {
  const { location, recorded } = await oldDatabase();
  const { origin, as } = await serve(t, location, recorded);

  for (const { method, path: address, headers, body, status, answer } of recorded.tabletCalls) {
    const now = await clientFor(origin, headers).send(method, address, body);
    assert.equal(now.status, status, `${method} ${address}: ${now.text}`);
    for (const field of Object.keys(answer ?? {}))
      assert.ok(field in now.body, `${address} ${field}`);
  }

  const upload = recorded.tabletCalls.find((call) => call.path === '/sessions');
  for (const name of ['ana', 'tomas']) {
    const cursor = recorded.feedCursors[name];
    assert.deepEqual(idsOf(await as(name).get(`/sessions/changes?cursor=${cursor}`)), [
      upload.body.id,
    ]);
  }
});

test('a backup before the upgrade changes nothing, and restores whole', async (t) => {
  const { location, recorded } = await oldDatabase();
  t.after(location.remove);
  const file = path.join(location.folder, 'before-upgrade');
  await backUp(location, file);
  assert.equal(await using(connect(location, 'maintenance'), lastMigrationOf), '001-create-schema');

  const written = readFileSync(file);
  const spare = await emptyDatabase();
  await restore(file, spare);
  assert.ok(written.equals(readFileSync(file)));

  const { as } = await serve(t, spare, recorded);
  for (const { by, path: address, answer } of recorded.reads) {
    if (address.includes('/changes'))
      await assertRefused(as(by).send('GET', address), 410, 'resync');
    else assertStillAnswers(await as(by).get(address), answer, address);
  }
});
