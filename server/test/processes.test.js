import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  allPages,
  assertRefused,
  clientFor,
  countStatuses,
  idsOf,
  times,
} from './support/client.js';
import { POSTGRES_URL } from './support/database.js';
import { deploy } from './support/deployment.js';
import { isPostgresInstalled, startPostgres } from './support/postgres.js';
import { sessionOn } from './support/sessions.js';
import { connectTablet } from './support/socket.js';
import { PASSWORD, scan } from './support/world.js';

const through = (server, caller) => clientFor(server.origin, caller.headers);

/** Sixteen uploaders, until each has a failure. `interrupt` is called once 150 are acknowledged. */
async function uploadUntilInterrupted(tablet, interrupt) {
  const acknowledged = [];
  const unanswered = [];
  let interruption;

  await times(16, async () => {
    while (acknowledged.length < 5_000) {
      const session = sessionOn(tablet.machine);
      const answer = await tablet.upload(session).catch(() => null);
      if (answer?.status !== 201) return unanswered.push({ session, status: answer?.status });
      if (acknowledged.push(session.id) === 150) interruption = interrupt();
    }
  });
  assert.ok(interruption && unanswered.length === 16);
  return { acknowledged, unanswered, interruption };
}

/** Retries as a tablet does, then checks that each session is stored exactly once. */
async function assertNoneLostOrDoubled(server, { gym, tablet }, { acknowledged, unanswered }) {
  for (const { session } of unanswered) await through(server, tablet).post('/sessions', session);

  const stored = await allPages(through(server, gym.admin), '/sessions?limit=200');
  const sent = [...acknowledged, ...unanswered.map(({ session }) => session.id)];
  assert.deepEqual(stored.flatMap(idsOf).sort(), sent.sort());
}

test('kill -9 under load loses and doubles nothing', async (t) => {
  const { serve } = await deploy(t);
  const server = await serve();
  const station = await server.newStation();

  const uploads = await uploadUntilInterrupted(station.tablet, () => server.stop('SIGKILL'));

  await assertNoneLostOrDoubled(await serve(), station, uploads);
});

test('SIGTERM under load closes sockets and exits cleanly', async (t) => {
  const { serve } = await deploy(t);
  const server = await serve();
  const station = await server.newStation();
  const socket = await connectTablet(server.origin, station.tablet);

  const uploads = await uploadUntilInterrupted(station.tablet, () => server.stop('SIGTERM'));

  assert.equal(await uploads.interruption, 0);
  assert.ok(![1006, 4401].includes(await socket.closed));
  assert.doesNotMatch(server.output(), /request failed/);
  await assertNoneLostOrDoubled(await serve(), station, uploads);
});

// Left to itself, Node would wait for the request for a minute.
test(
  'a connection that sends nothing does not hold up a shutdown',
  { timeout: 45_000 },
  async (t) => {
    const server = await (await deploy(t)).serve();
    const silent = connect(new URL(server.origin).port, '127.0.0.1');
    await once(silent, 'connect');
    await server.anyone.get('/health');

    assert.equal(await server.stop(), 0);
  },
);

test('the log holds no password, token or nonce', async (t) => {
  const server = await (await deploy(t)).serve();
  const { ana, tablet } = await server.newStation();
  const { token } = await tablet.logIn(ana);
  const code = await tablet.showCode();

  await times(2, () => scan(ana, code));
  await tablet.upload({}, token);
  await server.anyone.send('POST', '/auth/login', `{"password":"${PASSWORD}"`);
  await server.anyone.send('POST', '/auth/login', { id: PASSWORD, password: PASSWORD });
  await server.anyone.send('GET', `/ws?token=${tablet.token}`);
  await server.anyone.send('GET', `/${ana.token}?nonce=${code.nonce}`);
  await server.anyone.send('GET', `/sessions/%zz${ana.token}`);
  await server.stop();

  assert.match(server.output(), /invalid_credentials/);
  for (const secret of [PASSWORD, ana.token, tablet.token, token, code.nonce]) {
    assert.ok(!server.output().includes(secret));
  }
});

test('two processes act as one', { skip: !POSTGRES_URL && 'needs PostgreSQL' }, async (t) => {
  const { serve } = await deploy(t);
  const servers = await times(2, () => serve());
  const [first, second] = servers;
  const { gym, ana, tablet } = await first.newStation();
  const socket = await connectTablet(second.origin, tablet);
  const viaBoth = async (count, caller, send) =>
    countStatuses(await times(count, (n) => send(through(servers[n % 2], caller))));

  const code = await tablet.showCode();
  await scan(ana, code);
  assert.equal((await socket.next()).challengeId, code.id);

  const contested = await tablet.showCode();
  assert.deepEqual(await viaBoth(50, ana, (phone) => scan(phone, contested)), { 200: 1, 410: 49 });

  const session = sessionOn(tablet.machine);
  const upload = (client) => client.send('POST', '/sessions', session);
  assert.deepEqual(await viaBoth(50, tablet, upload), { 200: 49, 201: 1 });

  const guess = (client) => client.send('POST', '/auth/login', { id: 'ana', password: 'a guess' });
  assert.deepEqual(await viaBoth(16, first.anyone, guess), { 401: 10, 429: 6 });

  await gym.admin.delete(`/tablets/${tablet.id}`);
  assert.equal(await socket.closed, 4401);
});

const skip = !(POSTGRES_URL && isPostgresInstalled()) && 'needs PostgreSQL’s own programs';

test('the server rides out a crash of the database', { skip }, async (t) => {
  const postgres = await startPostgres();
  const { serve } = await deploy(t, { adminUrl: postgres.url }).finally(() =>
    t.after(postgres.stop),
  );
  const server = await serve();
  const station = await server.newStation();
  const { ana, tablet } = station;
  const oldSocket = await connectTablet(server.origin, tablet);

  const uploading = uploadUntilInterrupted(tablet, () =>
    postgres.restart(async () => {
      await uploading;
      await assertRefused(server.anyone.send('GET', '/health'), 503, 'unavailable');
      await assertRefused(ana.send('GET', '/me'), 503, 'unavailable');
    }),
  );
  const uploads = await uploading;
  await uploads.interruption;

  assert.deepEqual(countStatuses(uploads.unanswered), { 503: 16 });
  while ((await server.anyone.send('GET', '/health')).status !== 200) await sleep(20);
  await assertNoneLostOrDoubled(server, station, uploads);

  assert.equal(await oldSocket.closed, 1013);
  const socket = await connectTablet(server.origin, tablet);
  await scan(ana, await tablet.showCode());
  assert.equal((await socket.next()).userId, ana.id);
});
