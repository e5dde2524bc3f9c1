import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { assertRefused, countStatuses, times } from './support/client.js';
import { sessionOn } from './support/sessions.js';
import { connectTablet, openSocket } from './support/socket.js';
import { scan } from './support/world.js';

const api = await startApi();
const poll = (tablet, { id }) => tablet.send('GET', `/challenges/${id}`);
const preview = ({ id, nonce }) => api.anyone.send('POST', `/challenges/${id}/preview`, { nonce });
const ask = (person, { id, nonce }) => person.send('POST', `/challenges/${id}/outcome`, { nonce });
const outcome = async (person, code) => (await ask(person, code)).body.outcome;

test('a scanned code logs the scanner in, with one token however often it is polled', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const code = await tablet.showCode();
  assert.deepEqual((await poll(tablet, code)).body, { status: 'pending', userId: null });

  await tablet.showCode();
  await ana.post(`/challenges/${code.id}/confirm`, { nonce: code.nonce, userId: gym.admin.id });

  const [{ body }, again] = await times(2, () => poll(tablet, code));
  assert.deepEqual([body.status, body.userId, body.user.name], ['confirmed', ana.id, ana.name]);
  assert.equal(again.body.token, body.token);

  const session = sessionOn(tablet.machine);
  await tablet.upload(session, body.token);
  assert.equal((await ana.get(`/sessions/${session.id}`)).userId, ana.id);
});

test('no cache may keep a poll’s answer, nor a refusal', async () => {
  const { tablet } = await api.newStation();
  for (const id of [(await tablet.showCode()).id, 'unknown']) {
    const { headers } = await tablet.send('GET', `/challenges/${id}`);
    assert.equal(headers.get('cache-control'), 'no-store');
  }
});

test('of 50 simultaneous confirmations, one wins', async () => {
  const { gym, tablet } = await api.newStation();
  const members = await times(5, () => gym.newMember());
  const code = await tablet.showCode();

  const answers = await times(50, (n) => scan(members[n % 5], code));

  assert.deepEqual(countStatuses(answers), { 200: 1, 410: 49 });
  const winner = members[answers.findIndex(({ status }) => status === 200) % 5];
  assert.equal((await poll(tablet, code)).body.userId, winner.id);
});

test('a wrong nonce neither confirms a code nor uses it up', async () => {
  const { ana, tablet } = await api.newStation();
  const code = await tablet.showCode();
  await assertRefused(scan(ana, { ...code, nonce: 'a guess' }), 410, 'challenge_expired');
  assert.equal((await scan(ana, code)).status, 200);
});

test('a code lives 75 s, and its first scan alone adds two minutes', async () => {
  const { ana, tablet } = await api.newStation();
  const [typedFor, lingeredOver, ignored] = await times(3, tablet.showCode);

  api.skipTime(60_000);
  await times(3, () => Promise.all([typedFor, lingeredOver].map(preview)));
  const { expiresAt } = (await preview(typedFor)).body;
  assert.equal(Date.parse(expiresAt) - Date.parse(typedFor.expiresAt), 120_000);

  api.skipTime(15_000);
  await assertRefused(preview(ignored), 410, 'challenge_expired');
  await assertRefused(scan(ana, ignored), 410, 'challenge_expired');
  await assertRefused(poll(tablet, ignored), 410, 'challenge_expired');
  api.skipTime(105_000);
  assert.equal((await scan(ana, typedFor)).status, 200);
  api.skipTime(15_000);
  await assertRefused(scan(ana, lingeredOver), 410, 'challenge_expired');
});

test('the phone learns what the tablet did, and a stale confirmation gives no login', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const codes = await times(4, () =>
    tablet.post('/challenges', { tabletId: tablet.id, reportsOpening: true }),
  );
  const [opened, withdrawn, unknown, missed] = codes;
  const outcomes = () => Promise.all(codes.map((code) => outcome(ana, code)));
  assert.equal(await outcome(ana, opened), 'unconfirmed');

  await Promise.all(codes.map((code) => scan(ana, code)));
  await Promise.all([opened, withdrawn, unknown].map((code) => poll(tablet, code)));
  assert.deepEqual(await outcomes(), ['waiting', 'waiting', 'waiting', 'waiting']);

  await tablet.put(`/challenges/${opened.id}/opened`);
  await tablet.delete(`/challenges/${opened.id}`);
  await tablet.delete(`/challenges/${withdrawn.id}`);
  api.skipTime(12_000);
  assert.deepEqual(await outcomes(), ['opened', 'withdrawn', 'unknown', 'missed']);
  await assertRefused(poll(tablet, missed), 410, 'challenge_expired');
  await assertRefused(ask(gym.admin, opened), 410, 'challenge_expired');
});

test('on a tablet that reports no opening, reading the login counts as one', async () => {
  const { ana, tablet } = await api.newStation();
  const code = await tablet.showCode();
  await scan(ana, code);
  await poll(tablet, code);
  assert.equal(await outcome(ana, code), 'opened');
});

test('a code dies when its tablet withdraws it', async () => {
  const { ana, tablet } = await api.newStation();
  const code = await tablet.showCode();
  await tablet.delete(`/challenges/${code.id}`);
  await assertRefused(preview(code), 410, 'challenge_expired');
  await assertRefused(scan(ana, code), 410, 'challenge_expired');
});

test('a non-member’s scan uses the code up, but for them once they have joined', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const newcomer = await api.newPerson();
  const code = await tablet.showCode();
  await assertRefused(scan(newcomer, code), 403, 'not_registered');
  await assertRefused(ask(newcomer, code), 403, 'not_registered');
  await assertRefused(scan(newcomer, code), 410, 'challenge_expired');
  await assertRefused(scan(ana, code), 410, 'challenge_expired');

  await gym.setMember(newcomer, {});
  assert.equal((await scan(newcomer, code)).status, 200);
  assert.equal((await poll(tablet, code)).body.userId, newcomer.id);
});

test('a non-member’s scan is refused on the phone, the poll and the socket', async () => {
  const { tablet } = await api.newStation();
  const { ana: outsider } = await api.newStation();
  const socket = await connectTablet(api.origin, tablet);
  const code = await tablet.showCode();

  await assertRefused(scan(outsider, code), 403, 'not_registered');
  await assertRefused(poll(tablet, code), 403, 'not_registered');
  assert.deepEqual(await socket.next(), { type: 'challenge.refused', challengeId: code.id });
});

test('a membership that lapses between the scan and the poll gets no token', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const code = await tablet.showCode();
  await scan(ana, code);
  await gym.setMember(ana, { active: false });
  await assertRefused(poll(tablet, code), 403, 'not_registered');
});

test('a confirmation reaches its own tablet’s socket and no other', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const own = await connectTablet(api.origin, tablet);
  const neighbour = await connectTablet(api.origin, await gym.newTablet(tablet.machine));
  const code = await tablet.showCode();

  await scan(ana, code);

  const event = { type: 'challenge.confirmed', challengeId: code.id, userId: ana.id };
  assert.deepEqual(await own.next(), event);
  neighbour.send({ type: 'ping' });
  assert.deepEqual(await neighbour.next(), { type: 'pong' });
});

test('revoking a tablet closes its socket and ends its codes', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const socket = await connectTablet(api.origin, tablet);
  const code = await tablet.showCode();

  await gym.admin.delete(`/tablets/${tablet.id}`);

  assert.equal(await socket.closed, 4401);
  await assertRefused(scan(ana, code), 410, 'challenge_expired');
  await assert.rejects(connectTablet(api.origin, tablet), /closed/);
});

test('a socket that does not begin with a tablet’s token is closed', async () => {
  const { token } = await api.newPerson();
  const openings = [
    '{broken',
    'null',
    { type: 'ping' },
    { type: 'auth', token: 7 },
    { type: 'auth', token },
  ];
  for (const opening of openings) {
    const socket = await openSocket(api.origin);
    socket.send(opening);
    assert.equal(await socket.closed, 4401);
  }
});

test('a socket ignores noise, and closes on a message over the limit', async () => {
  const socket = await connectTablet(api.origin, (await api.newStation()).tablet);
  socket.send('{broken');
  socket.send({ type: 'ping' });
  assert.deepEqual(await socket.next(), { type: 'pong' });

  socket.send('x'.repeat(4_097));
  assert.equal(await socket.closed, 1009);
});
