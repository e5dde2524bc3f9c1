import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashPassword } from '../src/accounts/passwords.js';
import { connect, using } from '../src/database/connect.js';
import { startApi } from './support/api.js';
import { assertRefused } from './support/client.js';
import { installFirstRelease } from './support/firstRelease.js';
import { PASSWORD } from './support/world.js';

// As release 1.1.0 stored them: in lower case, and otherwise as typed.
const OLD_TWINS = ['İrem', 'irem', 'ırem', 'ｉｒｅｍ', 'ir\u0435m'];

const api = await startApi({
  async beforeOpen(location) {
    await installFirstRelease(location);
    const shared = { name: 'Irem', passwordHash: await hashPassword(PASSWORD) };
    const users = OLD_TWINS.map((typed, n) => ({
      ...shared,
      id: `twin-${n}`,
      loginId: typed.toLowerCase(),
      createdAt: n,
    }));
    await using(connect(location, 'maintenance'), ({ db }) =>
      db.insertInto('users').values(users).execute(),
    );
  },
});
const signUp = (fields) =>
  api.anyone.send('POST', '/users', { name: 'Ana', password: PASSWORD, ...fields });

test('look-alike accounts from release 1.1.0 stay apart, and no more can be made', async () => {
  for (const [n, typed] of OLD_TWINS.entries())
    assert.equal((await api.signIn(typed)).id, `twin-${n}`);

  await (await api.signIn(OLD_TWINS[0])).delete('/me');
  await assertRefused(signUp({ loginId: 'ｉrem' }), 409, 'login_id_taken');
});

test('login IDs that could pass for each other are one person', async () => {
  const lookAlikes = {
    İpek: ['ipek', 'IPEK', 'ıpek', 'I\u0307pek'],
    marco: [
      'ｍａｒｃｏ',
      'm\u0430r\u0441\u043e',
      '\u041cARCO',
      'marc\u03bf',
      'mar\u034fco',
      '𝐦arco',
    ],
    ﾀﾅｶ: ['タナカ'],
    straße: ['STRASSE'],
    νικος: ['ΝΙΚΟΣ'],
  };
  for (const [loginId, others] of Object.entries(lookAlikes)) {
    const { body } = await signUp({ loginId });
    for (const other of others) {
      await assertRefused(signUp({ loginId: other }), 409, 'login_id_taken', 'loginId');
      assert.equal((await api.signIn(other)).id, body.id, other);
    }
  }
  await signUp({ loginId: 'nina' });
  await assertRefused(signUp({ loginId: '\u039dina' }), 409, 'login_id_taken', 'loginId');
});

test('login IDs that people tell apart are two people', async () => {
  for (const loginId of ['rene', 'rené', 'bern', 'bem', 'al1', 'all', 'иван', 'иванов', '李明']) {
    assert.equal((await signUp({ loginId })).status, 201, loginId);
  }
});

test('a login ID that looks like someone’s id does not stand in for them', async () => {
  const { gym, ana } = await api.newStation();
  const wide = ana.id.replace(/\w/g, (each) => String.fromCharCode(each.charCodeAt(0) + 0xfee0));
  assert.equal((await signUp({ loginId: wide })).status, 201);
  assert.equal((await gym.admin.put(`/gyms/${gym.id}/members/${ana.id}`, {})).id, ana.id);
});
