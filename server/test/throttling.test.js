import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verifyCredentials } from '../src/accounts/signIn.js';
import { startApi } from './support/api.js';
import { assertRefused, countStatuses, times } from './support/client.js';
import { sessionOn } from './support/sessions.js';
import { PASSWORD } from './support/world.js';

// The tests stand in for the proxy, so the addresses below are only ever header text.
const api = await startApi({ trustProxy: '127.0.0.1' });
const direct = await startApi();

const WIFI = '203.0.113.1';
const logInFrom = (address, id, password, server = api) =>
  server.anyone.send('POST', '/auth/login', { id, password }, { 'x-forwarded-for': address });

test('ten wrong guesses stop the guesser for a while, and not the member', async () => {
  const { ana, tablet } = await api.newStation();
  const guesses = await times(30, (n) => logInFrom('192.0.2.1', ana.loginId, `guess ${n}`));
  assert.deepEqual(countStatuses(guesses), { 401: 10, 429: 20 });

  const rightGuess = await logInFrom('192.0.2.1', ana.loginId.toUpperCase(), PASSWORD);
  await assertRefused(rightGuess, 429, 'too_many_attempts');

  assert.equal((await logInFrom('192.0.2.2', ana.loginId, PASSWORD)).status, 200);
  await tablet.logIn(ana);
  await ana.get('/me');

  api.skipTime(Number(rightGuess.headers.get('retry-after')) * 1000);
  assert.equal((await logInFrom('192.0.2.1', ana.loginId, PASSWORD)).status, 200);
});

test('a guesser on the same Wi-Fi cannot hold up a phone that has signed in before', async () => {
  const [ana, guesser] = [await api.newPerson(), await api.newPerson()];
  const logIn = ({ loginId: id }, password, deviceKey) =>
    api.anyone.send(
      'POST',
      '/auth/login',
      { id, password, deviceKey },
      { 'x-forwarded-for': WIFI },
    );
  const { deviceKey } = (await logIn(ana, PASSWORD)).body;
  const { deviceKey: guessersKey } = (await logIn(guesser, PASSWORD)).body;

  const guesses = await times(12, () => logIn(ana, 'a guess', guessersKey));
  assert.deepEqual(countStatuses(guesses), { 401: 10, 429: 2 });
  await assertRefused(logIn(ana, PASSWORD), 429, 'too_many_attempts');
  assert.equal((await logIn(ana, PASSWORD, deviceKey)).status, 200);

  // The key earns no more guesses than an address does, and a new password ends it.
  const withKey = await times(12, () => logIn(ana, 'a guess', deviceKey));
  assert.deepEqual(countStatuses(withKey), { 401: 10, 429: 2 });
  await guesser.put('/me/password', { currentPassword: PASSWORD, newPassword: PASSWORD });
  await times(10, () => logIn(guesser, 'a guess'));
  await assertRefused(logIn(guesser, PASSWORD, guessersKey), 429, 'too_many_attempts');
});

test('guessing at one tablet leaves the others, and other members, alone', async () => {
  const { gym, ana, tablet } = await api.newStation();
  await times(10, () => tablet.tryLogIn(ana, 'a guess'));

  await assertRefused(tablet.tryLogIn(ana), 429, 'too_many_attempts');
  await tablet.logIn(await gym.newMember());
  await (await gym.newTablet()).logIn(ana);
});

test('trying one password on many IDs is stopped, across a whole IPv6 network', async () => {
  const guesses = await times(105, (n) => logInFrom(`2001:db8::${n + 1}`, `id${n}`, 'password'));
  assert.deepEqual(countStatuses(guesses), { 401: 100, 429: 5 });
  assert.equal((await logInFrom('2001:db8:0:1::1', 'id0', 'password')).status, 401);
});

test('X-Forwarded-For is believed only from a trusted proxy', async () => {
  const guesses = await times(12, (n) => logInFrom(`192.0.2.${n}`, 'ana', 'a guess', direct));
  assert.deepEqual(countStatuses(guesses), { 401: 10, 429: 2 });

  // The proxy appends the true address to whatever the client claimed.
  const claims = await times(12, (n) => logInFrom(`192.0.2.${n}, 198.51.100.7`, 'ana', 'a guess'));
  assert.deepEqual(countStatuses(claims), { 401: 10, 429: 2 });
});

test('a flood is hashed only until it is throttled', async () => {
  const { loginId: id } = await api.newPerson();
  let hashes = 0;
  // A password is normalised once on its way into the hash, and nowhere else.
  const password = { normalize: () => `guess ${(hashes += 1)}` };
  const guess = () => verifyCredentials(api.context, { id, password }, 'a flood').catch((e) => e);

  assert.deepEqual(countStatuses(await times(60, guess)), { 401: 10, 429: 50 });
  assert.deepEqual(countStatuses(await times(60, guess)), { 429: 60 });
  // One more may already be under way when the tenth is counted.
  assert.ok([10, 11].includes(hashes), `${hashes} hashes`);
});

test('another spelling of an ID earns no more guesses', async () => {
  const spellings = ['ipek', 'İpek', 'ıpek', 'ｉpek'];
  const guesses = await times(12, (n) => logInFrom('192.0.2.10', spellings[n % 4], 'a guess'));
  assert.deepEqual(countStatuses(guesses), { 401: 10, 429: 2 });
});

test('right passwords are never throttled', async () => {
  const { ana, tablet } = await api.newStation();
  assert.deepEqual(countStatuses(await times(25, () => tablet.tryLogIn(ana))), { 200: 25 });
});

test('forty tablets behind one address poll and drain their queues unthrottled', async () => {
  const gym = await api.newGym();
  const answers = await times(40, async () => {
    const tablet = await gym.newTablet();
    const { id } = await tablet.showCode();
    const own = [];
    for (let turn = 0; turn < 30; turn += 1) {
      own.push(await tablet.send('GET', `/challenges/${id}`));
      own.push(await tablet.upload(sessionOn(tablet.machine)));
    }
    return own;
  });
  assert.deepEqual(countStatuses(answers.flat()), { 200: 1200, 201: 1200 });
});
