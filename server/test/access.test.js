import assert from 'node:assert/strict';
import { test } from 'node:test';
import { accessFixture, accessTable, addressOf, EVERYONE } from './support/accessTable.js';
import { startApi } from './support/api.js';
import { assertRefused, bearer } from './support/client.js';

const PREFLIGHT = { origin: 'https://app.example', 'access-control-request-method': 'PUT' };
const served = new Set();
const api = await startApi({
  beforeListen(app) {
    app.get('/forgotten', async () => 'secret');
    app.addHook('onRoute', ({ method, url }) => {
      for (const each of [method].flat()) if (each !== 'HEAD') served.add(`${each} ${url}`);
    });
  },
});

async function everyKindOfCaller({ gym, owner, coach, student, tablet }) {
  const other = await api.newGym();
  async function lapsed(role) {
    const person = await gym.newMember(role);
    if (role === 'trainer') await owner.put(`/me/trainers/${person.id}`);
    return gym.setMember(person, { active: false });
  }
  const signedOut = await api.signIn(gym.admin.loginId);
  await signedOut.post('/auth/logout');
  const revokedTablet = await gym.newTablet(tablet.machine);
  await gym.admin.delete(`/tablets/${revokedTablet.id}`);
  const workoutToken = bearer((await tablet.logIn(gym.admin)).token);

  return {
    owner,
    student,
    coach,
    trainer: await gym.newMember('trainer'),
    instructor: await gym.newMember('instructor'),
    admin: await gym.newMember('admin'),
    lapsedStudent: await lapsed('student'),
    lapsedCoach: await lapsed('trainer'),
    lapsedInstructor: await lapsed('instructor'),
    lapsedAdmin: await lapsed('admin'),
    otherStudent: await other.newMember('student'),
    otherTrainer: await other.newMember('trainer'),
    otherInstructor: await other.newMember('instructor'),
    otherAdmin: await other.newMember('admin'),
    stranger: await api.newPerson(),
    tablet,
    neighbourTablet: await gym.newTablet(),
    tabletWithWorkoutToken: { headers: { ...tablet.headers, ...workoutToken } },
    otherTablet: await other.newTablet(),
    nobody: api.anyone,
    signedOut,
    revokedTablet,
    workoutTokenAlone: { headers: workoutToken },
  };
}

const fixture = await accessFixture(api);
const callers = await everyKindOfCaller(fixture);
const table = accessTable(fixture);

test('the table has every route that the server has', () => {
  assert.deepEqual(Object.keys(table).sort(), [...served].sort());
});

test('a route that names no caller is closed to all', async () => {
  await assertRefused(callers.admin.send('GET', '/forgotten'), 403, 'forbidden');
});

for (const [route, rule] of Object.entries(table)) {
  const { allowed, known, refusal, success = 'success', request, endsToken } = rule;

  test(`who may ${route}`, async () => {
    const actual = {};
    const expected = {};
    for (const name of EVERYONE) {
      const own = callers[name];
      const caller = endsToken && own.email ? await api.signIn(own.loginId) : own;
      const { params, body } = (await request?.()) ?? {};
      const [method, path] = addressOf(route, params);
      const headers = { ...caller.headers, ...(method === 'OPTIONS' && PREFLIGHT) };
      const { status, text } = await api.anyone.send(method, path, body, headers);

      actual[name] = success === 'success' && status < 300 ? success : status;
      expected[name] = allowed.includes(name) ? success : known.includes(name) ? refusal : 401;
      const emails = text.match(/(person|admin)-\w+@example\.com/g) ?? [];
      assert.deepEqual(emails, route === 'GET /me' && own.email ? [own.email] : [], name);
    }
    assert.deepEqual(actual, expected);
  });
}
