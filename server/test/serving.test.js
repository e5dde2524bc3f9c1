import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import { createConnection, createServer } from 'node:net';
import { test } from 'node:test';
import { REQUEST_TIMEOUT_MS } from '@gym-station/core/limits';
import { sql } from 'kysely';
import WebSocket from 'ws';
import { defaultProxyFor } from '../src/cli/serve.js';
import { connect, using } from '../src/database/connect.js';
import { startApi } from './support/api.js';
import { newCertificate } from './support/certificate.js';
import { assertRefused, countStatuses, times } from './support/client.js';
import { runCommand } from './support/command.js';
import { POSTGRES_URL } from './support/database.js';
import { deploy } from './support/deployment.js';
import { sessionOn } from './support/sessions.js';
import { PASSWORD } from './support/world.js';

test('with a certificate it serves HTTPS and WSS', async (t) => {
  const { location, serve } = await deploy(t);
  const { cert, key } = newCertificate(location, 'ours');
  const { tablet } = await (await serve()).newStation();
  const { origin } = await serve(['serve', '--tls-cert', cert, '--tls-key', key]);
  const trusting = { ca: readFileSync(cert) };

  const [response] = await once(https.get(`${origin}/health`, trusting), 'response');
  assert.equal(response.resume().statusCode, 200);

  const socket = new WebSocket(`${origin.replace('https', 'wss')}/ws`, trusting);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token: tablet.token }));
  assert.deepEqual(JSON.parse((await once(socket, 'message'))[0]), { type: 'ready' });
  socket.close();
});

test('a certificate that cannot be served is explained', async (t) => {
  const { location } = await deploy(t);
  const { cert, key } = newCertificate(location, 'ours');
  const otherKey = newCertificate(location, 'other').key;
  const complaint = (...options) =>
    runCommand(location, ['serve', '--port', '0', ...options]).stderr;

  assert.match(complaint('--tls-cert', cert), /both --tls-cert and --tls-key/);
  assert.match(complaint('--tls-cert', 'absent.pem', '--tls-key', key), /no such file.*absent/);
  assert.match(complaint('--tls-cert', cert, '--tls-key', otherKey), /do not match/);
});

test('behind a proxy on this computer, one phone’s guesses hold up no other', async (t) => {
  const server = await (await deploy(t)).serve();
  const { loginId } = await server.newPerson();
  const signIn = (forwardedFor, password) =>
    server.anyone.send(
      'POST',
      '/auth/login',
      { id: loginId, password },
      { 'x-forwarded-for': forwardedFor },
    );

  // The proxy adds the last address. Whatever comes before it is the guesser's own invention.
  await times(10, (n) => signIn(`192.0.2.${n}, 203.0.113.9`, 'a wrong guess'));

  await assertRefused(signIn('192.0.2.99, 203.0.113.9', PASSWORD), 429, 'too_many_attempts');
  assert.equal((await signIn('203.0.113.10', PASSWORD)).status, 200);
});

test('a server that others can reach trusts no proxy unless it is told to', async () => {
  for (const host of ['127.0.0.1', '::1', 'localhost'])
    assert.equal(await defaultProxyFor(host), 'loopback');
  for (const host of ['0.0.0.0', '::', '192.0.2.1'])
    assert.equal(await defaultProxyFor(host), false);
});

test(
  'with no room for an upload, /health is 503 until there is',
  { skip: POSTGRES_URL && 'is for SQLite' },
  async () => {
    const api = await startApi();
    const { tablet } = await api.newStation();
    const limitPages = (count) =>
      sql`pragma max_page_count = ${sql.lit(count)}`.execute(api.context.db);
    const session = sessionOn(tablet.machine, { setCount: 10, repCount: 50 });
    await api.anyone.get('/health');

    await limitPages(1);
    await assertRefused(tablet.upload(session), 503, 'unavailable');
    await assertRefused(api.anyone.send('GET', '/health'), 503, 'unavailable');

    await limitPages(1_000_000);
    await api.anyone.get('/health');
    assert.equal((await tablet.upload(session)).status, 201);
  },
);

/** A relay to PostgreSQL that can pass nothing on, while every connection stays open. */
async function startRelay() {
  const { hostname, port } = new URL(POSTGRES_URL);
  const relay = { isHung: false };
  const server = createServer((near) => {
    const far = createConnection(port || 5432, hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => relay.isHung || to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  return Object.assign(relay, { url: Object.assign(new URL(POSTGRES_URL), { host }).href });
}

test(
  'a database that hangs gives 503 before a tablet gives up',
  { skip: !POSTGRES_URL && 'needs PostgreSQL' },
  async (t) => {
    const relay = await startRelay();
    const server = await (await deploy(t, { adminUrl: relay.url })).serve();
    const { gym, ana, tablet } = await server.newStation();
    const session = sessionOn(tablet.machine);
    await ana.get('/sessions');

    relay.isHung = true;
    const askedAt = performance.now();
    const answers = await Promise.all([
      server.anyone.send('GET', '/health'),
      tablet.tryLogIn(ana),
      ...Array.from({ length: 15 }, () => [
        tablet.upload(session),
        ana.send('GET', '/sessions'),
      ]).flat(),
    ]).finally(() => (relay.isHung = false));

    assert.ok(performance.now() - askedAt < REQUEST_TIMEOUT_MS);
    assert.deepEqual(countStatuses(answers), { 503: 32 });
    assert.equal((await tablet.upload(session)).status, 201);
    assert.equal((await gym.admin.get(`/gyms/${gym.id}/usage`)).totals.sessions, 1);
  },
);

test(
  'a connection that went unanswered is not given to the next query',
  { skip: !POSTGRES_URL && 'needs PostgreSQL' },
  async () => {
    const relay = await startRelay();
    await using(connect({ url: relay.url }, 'requests'), async ({ db }) => {
      const ask = () => sql`select 1 as answer`.execute(db);
      await ask();

      relay.isHung = true;
      await assert.rejects(ask(), /timeout/);
      relay.isHung = false;

      assert.deepEqual((await ask()).rows, [{ answer: 1 }]);
    });
  },
);
