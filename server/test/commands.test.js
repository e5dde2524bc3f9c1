import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { chmod, stat } from 'node:fs/promises';
import { test } from 'node:test';
import { sqliteFileIn } from '../src/database/sqlite.js';
import { assertRefused, clientFor } from './support/client.js';
import { runCommand, startServer } from './support/command.js';
import { POSTGRES_URL } from './support/database.js';
import { deploy } from './support/deployment.js';
import { PASSWORD, worldAt } from './support/world.js';

const withPassword = (password) => ({ GYM_STATION_PASSWORD: password });

function createGym(location, { password = PASSWORD, ...options }) {
  const all = { name: 'North', code: 'north', 'admin-email': 'Boss@Example.com', ...options };
  const args = Object.entries(all).flatMap(([name, value]) => [`--${name}`, value]);
  return runCommand(location, ['gym', 'create', ...args], withPassword(password));
}

function assertFails({ status, stderr }, cause) {
  assert.equal(status, 1);
  assert.match(stderr, cause);
  assert.equal(stderr.trim().split('\n').length, 1, stderr);
}

test('gym create makes a gym and its admin while the server runs', async (t) => {
  const { location, serve } = await deploy(t);
  const server = await serve();
  await assertRefused(server.anyone.send('GET', '/tablet/demo.json'), 404, 'not_found');

  assert.equal(createGym(location, { 'time-zone': 'europe/lisbon' }).status, 0);
  assertFails(
    createGym(location, { code: 'B', password: 'somebody else' }),
    /code must not have fewer/,
  );
  assertFails(
    createGym(location, { code: 'south', password: 'somebody else' }),
    /not its password/,
  );
  assertFails(createGym(location, { code: ' NORTH', 'admin-email': 'new@example.com' }), /taken/);
  assertFails(createGym(location, { code: 'south', 'time-zone': 'Lisbon' }), /timeZone/);
  assertFails(createGym(location, { code: 'south', password: '' }), /GYM_STATION_PASSWORD/);
  assert.equal(createGym(location, { code: 'south', 'time-zone': 'UTC' }).status, 0);

  const { loginId, memberships } = await (await server.signIn('boss@example.com')).get('/me');
  assert.equal(loginId, 'boss');
  assert.deepEqual(
    memberships.map(({ gymCode, timeZone, role }) => [gymCode, timeZone, role]),
    [
      ['SOUTH', 'UTC', 'admin'],
      ['NORTH', 'Europe/Lisbon', 'admin'],
    ],
  );
  await assert.rejects(server.signIn('new@example.com'), /invalid_credentials/);
});

test('on a computer whose time zone has no name, a gym needs one and the demo does not', async (t) => {
  const { location } = await deploy(t);
  const create = ['gym', 'create', '--name', 'N', '--code', 'nn', '--admin-email', 'a@example.com'];
  for (const TZ of ['', 'UTC0']) {
    assertFails(runCommand(location, create, { TZ }), /timeZone is required/);
  }
  await (await startServer(location, ['demo'], { TZ: '' })).stop();
});

test('user reset-password signs the account out everywhere', async (t) => {
  const { location, serve } = await deploy(t);
  const server = await serve();
  const ana = await server.newPerson();
  const reset = (id, password) =>
    runCommand(location, ['user', 'reset-password', id], withPassword(password));

  assertFails(reset('nobody', 'a new password'), /nobody/);
  assertFails(reset(ana.loginId, 'short'), /password/);
  await ana.get('/me');

  assert.equal(reset(ana.email, 'a new password').status, 0);
  await assertRefused(ana.send('GET', '/me'), 401, 'invalid_token');
  await server.signIn(ana.loginId, 'a new password');
});

test('serve explains a port that is in use', async (t) => {
  const { location, serve } = await deploy(t);
  const { port } = new URL((await serve()).origin);
  assertFails(runCommand(location, ['serve', '--port', port]), /in use/);
});

const ON_SQLITE = { skip: POSTGRES_URL && 'is for SQLite' };

test('only its owner can read the database, also in an open folder', ON_SQLITE, async (t) => {
  const { location, serve } = await deploy(t);
  await chmod(location.folder, 0o755);
  await serve();
  for (const suffix of ['', '-wal']) {
    assert.equal((await stat(sqliteFileIn(location.folder) + suffix)).mode & 0o777, 0o600);
  }
});

test('the demo seeds its own database once, with history', async (t) => {
  const { location } = await deploy(t);
  const first = await startServer(location, ['demo']);
  t.after(() => first.stop());
  const { anyone, signIn } = worldAt(first.origin);
  const demo = await anyone.get('/tablet/demo.json');

  assert.match(first.output(), /lift-heavy[^]*\/docs[^]*\/tablet\//);
  const tomas = await signIn('tomas', 'lift-heavy');
  const { items: students } = await tomas.get('/me/students');
  assert.deepEqual(students.map(({ loginId }) => loginId).sort(), ['ana', 'diego']);

  // Twice a week for four weeks, 3 sets of 10, ending at 20 kg. The squat starts at the top.
  const { totals } = await tomas.get('/users/ana/progress?muscleGroup=chest');
  assert.deepEqual([totals.sessions, totals.reps, totals.maxLoadKg], [8, 240, 20]);
  assert.equal((await tomas.get('/users/diego/progress?muscleGroup=legs')).totals.reps, 120);
  await first.stop();

  const second = await startServer(location, ['demo', '--unboxed']);
  t.after(() => second.stop());
  assert.deepEqual(await clientFor(second.origin).get('/tablet/demo.json'), {
    ...demo,
    unboxed: true,
  });
  assert.ok(!existsSync(sqliteFileIn(location.folder)));
});
