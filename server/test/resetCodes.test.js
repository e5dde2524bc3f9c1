import assert from 'node:assert/strict';
import { test } from 'node:test';
import { issueAccountToken } from '../src/accounts/accountTokens.js';
import { verifyCredentials } from '../src/accounts/signIn.js';
import { startApi } from './support/api.js';
import { assertRefused, countStatuses, times } from './support/client.js';
import { PASSWORD } from './support/world.js';

const api = await startApi({ trustProxy: '127.0.0.1' });
const [gym, other] = [await api.newGym(), await api.newStation()];

const ask = (person, admin = gym.admin) =>
  admin.send('POST', `/gyms/${gym.id}/members/${person.id}/reset-code`);
const codeFor = async (person, admin) => (await ask(person, admin)).body.code;
const use = (code, password = 'a new password', from = '192.0.2.1') =>
  api.anyone.send('POST', '/auth/reset', { code, password }, { 'x-forwarded-for': from });

test('a reset code sets the password once, and signs the account out everywhere', async () => {
  const ana = await gym.newMember();
  const [replaced, code] = [await codeFor(ana), await codeFor(ana)];
  await assertRefused(use(replaced), 410, 'code_expired');
  await assertRefused(use(code, 'short'), 400, 'invalid_request', 'password');

  assert.equal((await use(code.toLowerCase().replaceAll('-', ' '))).body.user.loginId, ana.loginId);
  await assertRefused(ana.send('GET', '/me'), 401, 'invalid_token');
  await api.signIn(ana.loginId, 'a new password');
  await assertRefused(use(code), 410, 'code_expired');
});

test('a sign-in with the old password that is under way does not outlive the reset', async () => {
  const ana = await gym.newMember();
  const code = await codeFor(ana);
  const checked = await verifyCredentials(api.context, { id: ana.loginId, password: PASSWORD }, '');
  await use(code);
  await assert.rejects(issueAccountToken(api.context, checked), { code: 'invalid_credentials' });
});

const OUT_OF_REACH = {
  'an admin': (ana) => gym.setMember(ana, { role: 'admin' }),
  'another gym’s member': (ana) => other.gym.setMember(ana),
  'another gym’s lapsed member': (ana) => other.gym.setMember(ana, { active: false }),
  'another gym’s pending instructor': (ana) => other.gym.invite(ana, { role: 'instructor' }),
  'someone who trained at another gym and left': async (ana) => {
    await other.tablet.train(await other.gym.setMember(ana));
    await ana.delete(`/me/gyms/${other.gym.id}`);
  },
};

for (const [who, become] of Object.entries(OUT_OF_REACH)) {
  test(`a gym cannot reset ${who}, not even with a code from before`, async () => {
    const ana = await gym.newMember();
    const code = await codeFor(ana);
    await become(ana);

    await assertRefused(ask(ana), 403, 'forbidden');
    await assertRefused(use(code), 403, 'forbidden');
    await api.signIn(ana.loginId, PASSWORD);
  });
}

test('adding a stranger does not let a gym reset them', async () => {
  const stranger = await api.newPerson();
  await assertRefused(ask(stranger), 404, 'not_found');
  await assertRefused(ask(await gym.invite(stranger)), 403, 'forbidden');
});

test('another gym cannot block a reset by adding the member, nor does one that the admin runs', async () => {
  const ana = await other.gym.invite(await gym.newMember());
  const branch = await api.newStation();
  await branch.gym.setMember(gym.admin, { role: 'admin' });
  await branch.tablet.train(await branch.gym.setMember(ana));
  assert.equal((await use(await codeFor(ana))).status, 200);
});

test('a code dies with the membership, the old password and its issuer’s role', async () => {
  const [leaver, rememberer, third] = await times(3, () => gym.newMember());
  const issuer = await gym.newMember('admin');
  const codes = await Promise.all([leaver, rememberer, third].map((each) => codeFor(each, issuer)));

  await leaver.delete(`/me/gyms/${gym.id}`);
  await assertRefused(use(codes[0]), 410, 'code_expired');
  await rememberer.put('/me/password', { currentPassword: PASSWORD, newPassword: PASSWORD });
  await assertRefused(use(codes[1]), 410, 'code_expired');
  await issuer.delete(`/me/gyms/${gym.id}`);
  await assertRefused(use(codes[2]), 403, 'forbidden');
});

test('of simultaneous uses of a code, one sets its password', async () => {
  const ana = await gym.newMember();
  const code = await codeFor(ana);
  const answers = await times(8, (n) => use(code, `password ${n}`, `198.51.100.${n}`));

  assert.deepEqual(countStatuses(answers), { 200: 1, 410: 7 });
  await api.signIn(ana.loginId, `password ${answers.findIndex(({ status }) => status === 200)}`);
});

test('a code lasts an hour', async () => {
  const [early, late] = await times(2, async () => codeFor(await gym.newMember()));
  api.skipTime(55 * 60_000);
  assert.equal((await use(early)).status, 200);
  api.skipTime(5 * 60_000);
  await assertRefused(use(late), 410, 'code_expired');
});
