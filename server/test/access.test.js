import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERYONE } from './support/accessRules.js';
import { accessFixture, accessTable, addressOf } from './support/accessTable.js';
import { startApi } from './support/api.js';
import { assertRefused, bearer } from './support/client.js';
import { rosterOf } from './support/roster.js';

const PREFLIGHT = { origin: 'https://app.example', 'access-control-request-method': 'PUT' };
const PENDING_NAME = 'Not For This Gym';
const OWN_ACCOUNT_ROUTES = ['GET /me', 'PATCH /me', 'GET /me/export'];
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
  async function lapsed(role, terms = { active: false }) {
    const person = await gym.newMember(role);
    if (role === 'trainer') await owner.put(`/me/trainers/${person.id}`);
    return gym.setMember(person, terms);
  }
  const signedOut = await api.signIn(gym.admin.loginId);
  await signedOut.post('/auth/logout');
  const revokedTablet = await gym.newTablet(tablet.machine);
  await gym.admin.delete(`/tablets/${revokedTablet.id}`);
  const revokedGymKey = await rosterOf(api, gym).newKey();
  await gym.admin.delete(`/gyms/${gym.id}/keys/${revokedGymKey.id}`);
  const workoutToken = bearer((await tablet.logIn(gym.admin)).token);

  return {
    owner,
    student,
    coach,
    trainer: await gym.newMember('trainer'),
    instructor: await gym.newMember('instructor'),
    admin: await gym.newMember('admin'),
    pendingStudent: await gym.invite(await api.newPerson(PENDING_NAME)),
    pendingAdmin: await gym.invite(await api.newPerson(PENDING_NAME), { role: 'admin' }),
    lapsedStudent: await lapsed('student'),
    lapsedCoach: await lapsed('trainer'),
    lapsedInstructor: await lapsed('instructor'),
    lapsedAdmin: await lapsed('admin'),
    endedCoach: await lapsed('trainer', { endsOn: '2020-01-01' }),
    endedAdmin: await lapsed('admin', { endsOn: '2020-01-01' }),
    otherStudent: await other.newMember('student'),
    otherTrainer: await other.newMember('trainer'),
    otherInstructor: await other.newMember('instructor'),
    otherAdmin: await other.newMember('admin'),
    stranger: await api.newPerson(),
    tablet,
    neighbourTablet: await gym.newTablet(),
    tabletWithWorkoutToken: { headers: { ...tablet.headers, ...workoutToken } },
    otherTablet: await other.newTablet(),
    gymKey: await rosterOf(api, gym).newKey(),
    otherGymKey: await rosterOf(api, other).newKey(),
    revokedGymKey,
    nobody: api.anyone,
    signedOut,
    revokedTablet,
    workoutTokenAlone: { headers: workoutToken },
  };
}

const fixture = await accessFixture(api);
const callers = await everyKindOfCaller(fixture);
const table = accessTable(fixture);

/** Some routes accept a membership or change a name, and each route must meet them afresh. */
async function makePendingAgain() {
  const ids = [callers.pendingStudent.id, callers.pendingAdmin.id];
  const { db } = api.context;
  await db.updateTable('memberships').set({ pending: 1 }).where('userId', 'in', ids).execute();
  await db.updateTable('users').set({ name: PENDING_NAME }).where('id', 'in', ids).execute();
}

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
      await makePendingAgain();
      const own = callers[name];
      const caller = endsToken && own.email ? await api.signIn(own.loginId) : own;
      const { params, body } = (await request?.(own)) ?? {};
      const [method, path] = addressOf(route, params);
      const headers = { ...caller.headers, ...(method === 'OPTIONS' && PREFLIGHT) };
      const { status, text } = await api.anyone.send(method, path, body, headers);

      actual[name] = success === 'success' && status < 300 ? success : status;
      expected[name] = allowed.includes(name) ? success : known.includes(name) ? refusal : 401;
      const emails = text.match(/(person|admin)-\w+@example\.com/g) ?? [];
      const isOwnAccount = OWN_ACCOUNT_ROUTES.includes(route) && own.email;
      assert.deepEqual(emails, isOwnAccount ? [own.email] : [], name);
      assert.ok(name.startsWith('pending') || !text.includes(PENDING_NAME), name);
    }
    assert.deepEqual(actual, expected);
  });
}
