import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { assertRefused, countStatuses, times } from './support/client.js';
import { rosterOf } from './support/roster.js';
import { PASSWORD } from './support/world.js';

const DAY_MS = 86_400_000;
const api = await startApi({ trustProxy: '127.0.0.1' });
const { gym, tablet } = await api.newStation();
const roster = rosterOf(api, gym);
const newCode = async (fields) => (await roster.newEntry(fields)).joinCode;

async function termsOf(person) {
  const { memberships } = await person.get('/me');
  return memberships.map(({ role, active, endsOn, pending }) => [role, active, endsOn, pending]);
}

test('a code, however it is typed, makes an account that can train at once', async () => {
  const code = await newCode({ role: 'trainer', endsOn: '2999-01-31' });
  assert.match(code, /^[0-9A-Z]{4}(-[0-9A-Z]{4}){3}$/);
  const typed = ` ${code.toLowerCase().replace('-', '').replace('-', ' ').replace('-', '–')}`;

  const { body } = await roster.tryJoin(typed.replaceAll('0', 'o').replaceAll('1', 'l'), 'Eva');
  assert.deepEqual([body.user.name, body.gym.name], ['Eva Rocha', 'Northside Strength']);
  await tablet.logIn(body.user);
  assert.deepEqual(await termsOf(await api.signIn('eva')), [
    ['trainer', true, '2999-01-31', false],
  ]);
  await assertRefused(roster.tryJoin(code), 410, 'code_expired');
});

test('a refused attempt does not use the code up', async () => {
  const [code, joined] = [await newCode(), await roster.newJoiner()];
  await assertRefused(roster.tryJoin(code, joined.loginId), 409, 'login_id_taken', 'loginId');
  await assertRefused(joined.send('POST', '/join', { code }), 409, 'already_joined');
  await assertRefused(
    api.anyone.send('POST', '/join', { code }),
    400,
    'invalid_request',
    'loginId',
  );
  assert.equal((await roster.tryJoin(code)).status, 200);
});

test('an account takes the entry’s terms, but active staff lose no role to it', async () => {
  const cases = [
    [null, 'student', ['student', true, '2999-01-31', false]],
    [{ role: 'student' }, 'trainer', ['trainer', true, '2999-01-31', false]],
    [{ role: 'trainer' }, 'student', ['trainer', true, null, false]],
    [{ role: 'admin' }, 'trainer', ['admin', true, null, false]],
    [{ role: 'admin', active: false }, 'student', ['student', true, '2999-01-31', false]],
    [
      { role: 'instructor', endsOn: '2020-01-01' },
      'student',
      ['student', true, '2999-01-31', false],
    ],
  ];
  for (const [before, role, after] of cases) {
    const person = await api.newPerson();
    if (before) await gym.invite(person, before);
    const { user } = await person.post('/join', {
      code: await newCode({ role, endsOn: '2999-01-31' }),
    });
    assert.deepEqual([user.name, await termsOf(person)], ['Ana Souza', [after]]);
  }
});

test('a new code ends the old one, and a claimed entry gets none', async () => {
  const { externalId, joinCode: old } = await roster.newEntry();
  const replace = () => gym.admin.send('POST', `${roster.path}/${externalId}/code`);
  const { joinCode } = (await replace()).body;

  await assertRefused(roster.tryJoin(old), 410, 'code_expired');
  assert.equal((await roster.tryJoin(joinCode)).status, 200);
  await assertRefused(replace(), 409, 'conflict');
});

test('of simultaneous uses of a code one succeeds, and the others make no account', async () => {
  const code = await newCode();
  const joinFrom = (n, client, body) =>
    client.send('POST', '/join', { code, ...body }, { 'x-forwarded-for': `192.0.2.${n}` });
  const answers = await times(8, (n) =>
    joinFrom(n, api.anyone, { loginId: `racer${n}`, password: PASSWORD }),
  );
  assert.deepEqual(countStatuses(answers), { 200: 1, 410: 7 });
  const racers = api.context.db.selectFrom('users').select('id').where('loginId', 'like', 'racer%');
  assert.equal((await racers.execute()).length, 1);

  const [people, another] = [await times(8, () => api.newPerson()), await newCode()];
  const claims = await times(8, (n) => joinFrom(n, people[n], { code: another }));
  assert.deepEqual(countStatuses(claims), { 200: 1, 410: 7 });
  assert.equal((await times(8, (n) => termsOf(people[n]))).flat().length, 1);
});

test('guessing at codes stops the guesser, and nobody else', async () => {
  const guess = (path, body) =>
    api.anyone.send(
      'POST',
      path,
      { password: PASSWORD, ...body },
      { 'x-forwarded-for': '203.0.113.9' },
    );
  const answers = await times(104, (n) =>
    n % 2
      ? guess('/join', { code: `X${n}`, loginId: 'guesser' })
      : guess('/auth/reset', { code: `X${n}` }),
  );
  assert.deepEqual(countStatuses(answers), { 410: 100, 429: 4 });

  const code = await newCode();
  await assertRefused(guess('/join', { code, loginId: 'guesser' }), 429, 'too_many_attempts');
  assert.equal((await roster.tryJoin(code)).status, 200);
});

test('a code lasts 30 days', async () => {
  const [early, late] = await times(2, () => newCode());
  api.skipTime(29.9 * DAY_MS);
  assert.equal((await roster.tryJoin(early)).status, 200);
  api.skipTime(0.1 * DAY_MS);
  await assertRefused(roster.tryJoin(late), 410, 'code_expired');
});
