import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { clearExpired } from '../src/housekeeping.js';
import { startApi } from './support/api.js';
import { assertRefused, countStatuses, times } from './support/client.js';
import { rosterOf } from './support/roster.js';
import { PASSWORD, uniqueName } from './support/world.js';

const DAY_MS = 86_400_000;
const api = await startApi();
const { anyone } = api;
const signUp = (fields) =>
  anyone.send('POST', '/users', { name: 'Ana', password: PASSWORD, ...fields });
const logIn = (id, password = PASSWORD) => anyone.send('POST', '/auth/login', { id, password });

test('a login ID and an email ignore letter case and surrounding spaces', async () => {
  const { status, body } = await signUp({ loginId: ' José.A ', email: 'Jose@Example.com ' });
  assert.equal(status, 201);

  for (const typed of ['josé.a', '  JOSÉ.A', 'jose\u0301.a', ' jose@EXAMPLE.com']) {
    assert.equal((await logIn(typed)).body.user.id, body.id, typed);
  }
  await assertRefused(signUp({ loginId: 'JOSÉ.a' }), 409, 'login_id_taken', 'loginId');
  const sameEmail = signUp({ loginId: 'other', email: 'JOSE@example.com' });
  await assertRefused(sameEmail, 409, 'email_taken', 'email');
});

test('a login ID cannot pass for an email or an id', async () => {
  for (const loginId of [
    'ana@example.com',
    randomUUID(),
    randomUUID().toUpperCase(),
    'a b',
    '  ',
  ]) {
    await assertRefused(signUp({ loginId }), 400, 'invalid_request', 'loginId');
  }
});

test('of simultaneous sign-ups for one login ID, one succeeds', async () => {
  const loginId = uniqueName('popular');
  assert.deepEqual(
    countStatuses(
      await times(8, (n) => signUp({ loginId: loginId.replace('o', 'oｏ\u043e\u03bf'[n % 4]) })),
    ),
    { 201: 1, 409: 7 },
  );
});

test('a wrong password and an unknown ID get the same answer', async () => {
  const ana = await api.newPerson();
  const wrongPassword = await logIn(ana.loginId, 'not the password');
  await assertRefused(wrongPassword, 401, 'invalid_credentials');
  assert.equal((await logIn('nobody')).text, wrongPassword.text);
});

test('/me lists memberships at every gym', async () => {
  const { gym: north, ana } = await api.newStation();
  const harbour = await api.newGym({ name: 'Harbour Fitness' });
  await harbour.setMember(ana, { role: 'trainer', active: false });

  const me = await ana.get('/me');
  assert.equal(me.email, ana.email);
  assert.deepEqual(
    me.memberships.map(({ gymId, gymName, role, active }) => [gymId, gymName, role, active]),
    [
      [harbour.id, 'Harbour Fitness', 'trainer', false],
      [north.id, 'Northside Strength', 'student', true],
    ],
  );
});

test('a person chooses their name, language and unit, and null follows the gym again', async () => {
  const ana = await api.newPerson();
  const chosen = ({ name, language, weightUnit }) => [name, language, weightUnit];
  assert.deepEqual(chosen(await ana.patch('/me', {})), ['Ana Souza', null, null]);

  await ana.patch('/me', { name: ' Ana Lima ', language: 'pt', weightUnit: 'lb' });
  assert.deepEqual(chosen(await ana.patch('/me', { language: null })), ['Ana Lima', null, 'lb']);
  await assertRefused(
    ana.send('PATCH', '/me', { language: 'xx' }),
    400,
    'invalid_request',
    'language',
  );
});

test('logging out ends one token, and a new password ends all the others', async () => {
  const phone = await api.newPerson();
  const [laptop, watch] = await times(2, () => api.signIn(phone.loginId));

  await watch.post('/auth/logout');
  await assertRefused(watch.send('GET', '/me'), 401, 'invalid_token');
  await laptop.get('/me');

  const change = (currentPassword) =>
    phone.send('PUT', '/me/password', { currentPassword, newPassword: 'a new password' });
  await assertRefused(change('a guess'), 401, 'invalid_credentials');
  assert.equal((await change(PASSWORD)).status, 204);

  await phone.get('/me');
  await assertRefused(laptop.send('GET', '/me'), 401, 'invalid_token');
  await assertRefused(logIn(phone.loginId), 401, 'invalid_credentials');
  await api.signIn(phone.loginId, 'a new password');
});

test('the database holds no password, token, code or nonce', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const key = await rosterOf(api, gym).newKey();
  const { joinCode } = await rosterOf(api, gym).newEntry();
  const { code } = await gym.admin.post(`/gyms/${gym.id}/members/${ana.id}/reset-code`);
  const codes = [joinCode, code].flatMap((each) => [each, each.replaceAll('-', '')]);
  await logIn(PASSWORD, 'typed into the wrong field');
  const { token } = await tablet.logIn(ana);
  const { nonce } = await tablet.showCode();

  const everything = await api.everythingStored();
  assert.match(everything, /\$argon2id\$/);
  for (const secret of [PASSWORD, ana.token, tablet.token, token, nonce, key.token, ...codes]) {
    assert.ok(!everything.includes(secret));
  }
});

test('an account token lasts 30 days from its last use', async () => {
  const ana = await api.newPerson();
  for (let use = 0; use < 2; use += 1) {
    api.skipTime(29.9 * DAY_MS);
    await ana.get('/me');
  }
  api.skipTime(30 * DAY_MS);
  await assertRefused(ana.send('GET', '/me'), 401, 'invalid_token');
});

test('expired tokens, challenges and counts of guesses are cleared, and live ones kept', async () => {
  async function useEverything() {
    const { ana, tablet } = await api.newStation();
    await Promise.all([tablet.logIn(ana), tablet.showCode()]);
  }
  async function rowsIn(table) {
    return (await api.context.db.selectFrom(table).selectAll().execute()).length;
  }
  await useEverything();
  api.skipTime(366 * DAY_MS);
  await useEverything();

  await clearExpired(api.context);

  const tables = ['accountTokens', 'workoutTokens', 'challenges', 'attempts'];
  // An admin's and a member's sign-in, one tablet login, one code, and the count of sign-ups.
  assert.deepEqual(await Promise.all(tables.map(rowsIn)), [2, 1, 1, 1]);
});
