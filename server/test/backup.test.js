import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFile, readdir, stat, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { backUp, restore } from '../src/database/backup.js';
import { connect, using } from '../src/database/connect.js';
import { connectSqlite, sqliteFileIn } from '../src/database/sqlite.js';
import { markTotalsStale } from '../src/totals/rebuild.js';
import { startApi } from './support/api.js';
import { assertRefused, bearer, clientFor, idsOf, times } from './support/client.js';
import { runCommand } from './support/command.js';
import { emptyDatabase, POSTGRES_URL } from './support/database.js';
import { deploy } from './support/deployment.js';
import { isPostgresInstalled, programPath } from './support/postgres.js';
import { sessionOn } from './support/sessions.js';

const CALIBRATION = {
  tareRaw: 8_123,
  kgPerRaw: 0.1 + 0.2,
  cmPerCount: 0.025,
  updatedAt: '2025-03-04T18:00:00Z',
};

// Something in every table, and more sessions than are copied at once.
const api = await startApi();
const { gym, tablet } = await api.newStation();
const ana = await gym.setMember(await api.newPerson(`Zoë "O'Brien" \\ 🏋️‍♀️`), { role: 'student' });
const { machine } = tablet;
await ana.put(`/me/trainers/${(await gym.newMember('trainer')).id}`);
await tablet.put(`/calibrations/${machine.id}`, CALIBRATION);
await ana.put(`/users/${ana.id}/plans/${machine.id}/${machine.functions[0].id}`, {
  sets: [{ reps: 8 }],
});
await tablet.showCode();
await tablet.tryLogIn({ loginId: 'nobody' }, 'a wrong password');
const saved = await tablet.train(ana);
await times(230, () => tablet.train(null));
await gym.admin.post(`/gyms/${gym.id}/roster`, { members: [{ externalId: '007', name: 'Eva' }] });
await gym.admin.post(`/gyms/${gym.id}/keys`, { name: 'Billing' });
await gym.admin.post(`/gyms/${gym.id}/members/${ana.id}/reset-code`);
await markTotalsStale(api.context, gym.id);
const { token: waitingToken } = await tablet.logIn(ana);

const scratch = await emptyDatabase({});
after(scratch.remove);
const inScratch = (name) => path.join(scratch.folder, name);
const file = inScratch("tonight's copy");
const backedUp = runCommand(api.location, ['backup', file]);
const contentThen = await contentOf(api.location);

await tablet.train(ana);
const { nextCursor } = await ana.get('/sessions/changes');

function contentOf(location) {
  return using(connect(location, 'maintenance'), async ({ db }) => {
    const content = {};
    for (const { name } of await db.introspection.getTables()) {
      const rows = await db.selectFrom(name).selectAll().execute();
      const lasting = rows.filter((row) => name !== 'settings' || row.name !== 'feedEpoch');
      content[name] = lasting.map((row) => JSON.stringify(row)).sort();
    }
    return content;
  });
}

const assertAsksForResync = ({ origin }, cursor = nextCursor) =>
  assertRefused(
    clientFor(origin, ana.headers).send('GET', `/sessions/changes?cursor=${cursor}`),
    410,
    'resync',
  );

test('a backup is one file that only its owner can read', async () => {
  assert.equal(backedUp.status, 0, backedUp.stderr);
  assert.deepEqual(await readdir(scratch.folder), [path.basename(file)]);
  assert.equal((await stat(file)).mode & 0o777, 0o600);
});

for (const [kind, adminUrl] of [
  ['SQLite'],
  ...(POSTGRES_URL ? [['PostgreSQL', POSTGRES_URL]] : []),
]) {
  test(`a restore into ${kind} brings every row, and the server goes on from there`, async (t) => {
    const { location, serve } = await deploy(t, { adminUrl });
    const { status, stderr } = runCommand(location, ['restore', file]);
    assert.equal(status, 0, stderr);

    assert.deepEqual(await contentOf(location), contentThen);
    for (const [table, rows] of Object.entries(contentThen))
      assert.ok(rows.length > 0, `${table} is untried`);

    const server = await serve();
    await assertAsksForResync(server);
    const [anaThere, tabletThere] = [ana, tablet].map(({ headers }) =>
      clientFor(server.origin, headers),
    );
    const fresh = await anaThere.get('/sessions/changes');
    assert.deepEqual(idsOf(fresh), [saved.id]);

    const { id } = await tabletThere.post('/sessions', sessionOn(machine), bearer(waitingToken));
    assert.deepEqual(idsOf(await anaThere.get(`/sessions/changes?cursor=${fresh.nextCursor}`)), [
      id,
    ]);
    await tabletThere.put(`/calibrations/${machine.id}`, {
      ...CALIBRATION,
      tareRaw: 1,
      updatedAt: new Date().toISOString(),
    });
    await tabletThere.patch(`/machines/${machine.id}`, { name: 'Renamed' });
  });
}

test('a backup that is served as it is asks for a resync, each time that it is', async (t) => {
  let cursor = nextCursor;
  for (const spare of [await deploy(t, {}), await deploy(t, {})]) {
    await copyFile(file, sqliteFileIn(spare.location.folder));
    const server = await spare.serve();
    await assertAsksForResync(server, cursor);
    cursor = (await clientFor(server.origin, ana.headers).get('/sessions/changes')).nextCursor;
  }
});

const skip = !(POSTGRES_URL && isPostgresInstalled()) && 'needs PostgreSQL’s own programs';

test('a database that pg_restore made asks for a resync too', { skip }, async (t) => {
  const { location, serve } = await deploy(t);
  const dump = execFileSync(programPath('pg_dump'), ['-Fc', api.location.url]);
  execFileSync(programPath('pg_restore'), ['-d', location.url], { input: dump });
  await assertAsksForResync(await serve());
});

test('a backup overwrites nothing, and says when there is nothing to copy', async (t) => {
  const { location: unused } = await deploy(t);
  await assert.rejects(backUp(api.location, file), /already exists/);
  await assert.rejects(backUp(api.location, inScratch('absent/copy')), /no folder/);
  await assert.rejects(backUp(unused, path.join(unused.folder, 'copy')), /no database/);
  assert.deepEqual(await readdir(unused.folder), []);
});

test('a restore refuses a database in use, and a bad file leaves an empty one empty', async (t) => {
  await assert.rejects(restore(file, api.location), /not empty/);
  assert.equal((await ana.get('/sessions')).items.length, 2);

  const { location } = await deploy(t);
  const [text, cut, newer] = ['notes.txt', 'cut', 'newer'].map((name) =>
    path.join(location.folder, name),
  );
  await writeFile(text, 'Remember the backups.\n'.repeat(100));
  await copyFile(file, cut);
  await truncate(cut, (await stat(cut)).size / 2);
  await copyFile(file, newer);
  await using(connectSqlite(newer, 'maintenance'), ({ db }) =>
    db.insertInto('kysely_migration').values({ name: '999-future', timestamp: '2999' }).execute(),
  );

  await assert.rejects(restore(inScratch('absent'), location), /no file/);
  await assert.rejects(restore(text, location), /not a backup/);
  await assert.rejects(restore(cut, location), /cut: .*malformed/);
  await assert.rejects(restore(newer, location), /newer release/);
  await restore(file, location);
  assert.deepEqual(await contentOf(location), contentThen);
});
