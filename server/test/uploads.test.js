import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FEEDBACK_CODES, UPLOAD } from '@gym-station/core/limits';
import { REP_FIELDS } from '@gym-station/core/workout';
import { startApi } from './support/api.js';
import { allPages, assertRefused, bearer, countStatuses, idsOf, times } from './support/client.js';
import { sessionOn, TABLET_REP_FIELDS } from './support/sessions.js';
import { PASSWORD } from './support/world.js';

const DAY_MS = 86_400_000;
const api = await startApi();

/** A member who has logged in on a tablet and trained, but whose workout is not yet uploaded. */
async function afterWorkout(fields) {
  const station = await api.newStation();
  const { token } = await station.tablet.logIn(station.ana);
  return { ...station, token, session: sessionOn(station.tablet.machine, fields) };
}

test('a session reads back as it was sent, with its owner and names', async () => {
  const fields = { repFields: TABLET_REP_FIELDS, endReason: 'completed', totalWorkJ: 400 };
  const { ana, tablet, token, session } = await afterWorkout(fields);
  const before = Date.now();

  const { status, body } = await tablet.upload(session, token);

  assert.deepEqual([status, body], [201, { id: session.id }]);
  const { receivedAt, ...stored } = await ana.get(`/sessions/${session.id}`);
  assert.ok(Date.parse(receivedAt) >= before);
  assert.deepEqual(stored, {
    ...session,
    userId: ana.id,
    userName: ana.name,
    anonymous: false,
    syncState: 'synced',
    gymName: 'Northside Strength',
    machineName: 'Press 01',
    functionName: 'Chest press',
    day: '2025-03-04',
  });
});

test('any honest session is taken: short id, indexes from 0, no load, an empty last set', async () => {
  const { tablet, session } = await afterWorkout({ id: 's1', loadKg: 0, state: 'aborted' });
  session.sets[0].index = 0;
  session.sets[0].reps[0] = { ...session.sets[0].reps[0], index: 0, concentricMs: 0 };
  session.sets.push({ index: 2, reps: [], durationMs: 0, loadKg: 0, avgRangeCm: 0 });
  assert.equal((await tablet.upload(session)).status, 201);

  const longest = { setCount: 10, repCount: 50, repFields: TABLET_REP_FIELDS };
  const indented = JSON.stringify(sessionOn(tablet.machine, longest), null, 4);
  assert.equal((await tablet.upload(indented)).status, 201);
});

test('a session keeps its targets, a plan that is gone, and what a newer tablet adds', async () => {
  const { ana, tablet, token, session } = await afterWorkout({
    planId: 'since-deleted',
    plannedSets: [{ kind: 'work', reps: 8, loadKg: null, restS: 90 }],
    heartRate: { peak: 151, zones: [1, 2] },
    repFields: { holdMs: 400, peakForceN: 231.5, feedback: ['dropped', 'wobbly'], gripCm: 40 },
  });
  const targets = { kind: 'drop', targetReps: 8, targetLoadKg: null, unconfirmed: true };
  Object.assign(session.sets[1], targets, { effort: 'hard' });

  assert.equal((await tablet.upload(session, token)).status, 201);

  const stored = await ana.get(`/sessions/${session.id}`);
  for (const field of ['planId', 'plannedSets', 'heartRate', 'sets']) {
    assert.deepEqual(stored[field], session[field]);
  }
  assert.deepEqual((await ana.get('/sessions/changes')).items[0].session, stored);
  await assertRefused(tablet.upload({ ...session, heartRate: null }, token), 409, 'conflict');
});

test('no field that the server sets is taken from an upload', async () => {
  const { gym, tablet } = await api.newStation();
  const honest = await tablet.train(null);
  const expected = await gym.admin.get(`/sessions/${honest.id}`);
  const added = [...Object.keys(expected).filter((field) => !(field in honest)), 'wrongClock'];

  const { id } = await tablet.train(
    null,
    Object.fromEntries(added.map((field) => [field, 'forged'])),
  );

  const stored = await gym.admin.get(`/sessions/${id}`);
  assert.deepEqual(stored, { ...expected, id, receivedAt: stored.receivedAt });
  const row = await api.context.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .execute();
  assert.doesNotMatch(JSON.stringify([stored, row]), /forged/);
});

test('an unknown field too deep for other apps to parse is refused', async () => {
  const { tablet, session } = await afterWorkout();
  const nested = (depth) =>
    JSON.stringify({ ...session, extra: 'here' }).replace(
      '"here"',
      '['.repeat(depth) + ']'.repeat(depth),
    );
  await assertRefused(tablet.upload(nested(50_000)), 400, 'invalid_request', 'body');
  assert.equal((await tablet.upload(nested(10))).status, 201);
});

test('the largest session is taken, and pages of such stay small and miss none', async () => {
  const { gym, tablet } = await api.newStation();
  const numbers = Object.entries({ ...REP_FIELDS.required, ...REP_FIELDS.optional })
    .filter(([, { type }]) => type === 'number')
    .map(([name]) => [name, 100 / 3]);
  const largest = {
    setCount: UPLOAD.totalReps.max / UPLOAD.repsPerSet.max,
    repCount: UPLOAD.repsPerSet.max,
    repFields: { ...Object.fromEntries(numbers), feedback: FEEDBACK_CODES },
    targetSets: 10,
    targetReps: 50,
  };
  const ids = [];
  for (const fields of [{}, largest, largest, {}]) ids.push((await tablet.train(null, fields)).id);

  const pages = await allPages(gym.admin, '/sessions?limit=200');
  assert.deepEqual(pages.map(idsOf), [
    [ids[3], ids[2]],
    [ids[1], ids[0]],
  ]);
  const first = await gym.admin.get('/sessions/changes?limit=200');
  const second = await gym.admin.get(`/sessions/changes?cursor=${first.nextCursor}`);
  assert.deepEqual([idsOf(first), first.hasMore], [ids.slice(0, 2), true]);
  assert.deepEqual([idsOf(second), second.hasMore], [ids.slice(2), false]);
});

test('50 simultaneous copies store one session', async () => {
  const { ana, tablet, token, session } = await afterWorkout();
  const answers = await times(50, () => tablet.upload(session, token));
  assert.deepEqual(countStatuses(answers), { 200: 49, 201: 1 });
  assert.deepEqual(idsOf(await ana.get('/sessions')), [session.id]);
});

test('a repeat may differ in syncState and key order, but not in content or owner', async () => {
  const { gym, tablet, token, session } = await afterWorkout();
  await tablet.upload(session, token);
  const reordered = Object.fromEntries(Object.entries(session).reverse());
  assert.equal((await tablet.upload({ ...reordered, syncState: 'synced' }, token)).status, 200);

  const { token: othersToken } = await tablet.logIn(await gym.newMember());
  await assertRefused(tablet.upload({ ...session, kcal: 9 }, token), 409, 'conflict', 'id');
  await assertRefused(tablet.upload(session, othersToken), 409, 'conflict');
  await assertRefused(tablet.upload(session), 409, 'conflict');
  assert.equal((await tablet.upload(sessionOn(tablet.machine), othersToken)).status, 201);
});

test('a workout token uploads one session, also when several race for it', async () => {
  const { tablet, token } = await afterWorkout();
  const answers = await times(20, () => tablet.upload(sessionOn(tablet.machine), token));
  assert.deepEqual(countStatuses(answers), { 201: 1, 401: 19 });
});

test('of different sessions that race for one id, the one acknowledged is the one stored', async () => {
  const { gym, tablet, session } = await afterWorkout();
  const answers = await times(20, (kcal) => tablet.upload({ ...session, kcal }));

  assert.deepEqual(countStatuses(answers), { 201: 1, 409: 19 });
  const { kcal } = await gym.admin.get(`/sessions/${session.id}`);
  assert.equal(answers[kcal].status, 201);
});

test('the owner comes from the token, never from the body', async () => {
  const { gym, ana, tablet, token, session } = await afterWorkout();
  const claim = { userId: gym.admin.id, anonymous: false };
  const tokenless = await tablet.train(null, claim);
  await tablet.upload({ ...session, ...claim }, token);

  assert.equal((await gym.admin.get(`/sessions/${session.id}`)).userId, ana.id);
  const { userId, anonymous } = await gym.admin.get(`/sessions/${tokenless.id}`);
  assert.deepEqual([userId, anonymous], [null, true]);
});

test('a bad token is refused, and the workout is not saved as anonymous', async () => {
  const { gym, ana, tablet, session } = await afterWorkout();
  const elsewhere = await afterWorkout();
  const wrongHeaders = [
    ...['made-up', '', ana.token, elsewhere.token].map(bearer),
    { authorization: 'Basic abc' },
  ];
  for (const headers of wrongHeaders) {
    await assertRefused(tablet.send('POST', '/sessions', session, headers), 401, 'invalid_token');
  }
  assert.deepEqual((await gym.admin.get('/sessions')).items, []);
});

test('the machine must be in the tablet’s gym, and the function on the machine', async () => {
  const { gym, tablet, token, session } = await afterWorkout();
  const { session: foreign } = await afterWorkout();
  const upload = (fields) => tablet.upload({ ...session, ...fields }, token);

  await assertRefused(upload(foreign), 403, 'wrong_gym', 'gymId');
  await assertRefused(upload({ ...foreign, gymId: gym.id }), 403, 'wrong_gym', 'machineId');
  const { functionId } = foreign;
  await assertRefused(upload({ functionId }), 400, 'invalid_request', 'functionId');
  assert.equal((await upload({})).status, 201);
});

test('a wrong tablet clock never costs a workout', async () => {
  const { ana, tablet } = await api.newStation({ timeZone: 'America/Sao_Paulo' });
  const clocks = [
    { startedAt: '1970-01-01T00:00:00Z', endedAt: '1970-01-01T00:05:00Z' },
    { startedAt: '2099-12-31T23:59:00+14:00', endedAt: '2100-01-01T00:04:00+14:00' },
    { startedAt: '2025-03-04T18:00:00Z', endedAt: '2001-01-01T00:00:00Z' },
  ];
  for (const clock of clocks) {
    const { id } = await tablet.train(ana, clock);
    const { startedAt, endedAt } = await ana.get(`/sessions/${id}`);
    assert.deepEqual({ startedAt, endedAt }, clock);
  }
});

test('a session dated before 2020 or over a day ahead is filed by its arrival, and marked', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const inHours = (hours) => new Date(api.context.now() + hours * 3_600_000).toISOString();
  const starts = [
    '2020-01-01T00:00:00Z',
    '2099-01-01T00:00:00Z',
    inHours(25),
    '2019-12-31T23:59:59Z',
    inHours(23),
  ];
  for (const startedAt of starts) await tablet.train(ana, { startedAt });

  const { items } = await ana.get('/sessions');
  assert.deepEqual(
    items.map(({ startedAt }) => startedAt),
    starts.toReversed(),
  );
  assert.deepEqual(
    items.map(({ wrongClock }) => wrongClock),
    [undefined, true, true, true, undefined],
  );
  assert.equal(items[1].day, items[1].receivedAt.slice(0, 10));

  const aroundNow = `from=${inHours(-1)}&to=${inHours(1)}`;
  assert.equal((await gym.admin.get(`/gyms/${gym.id}/usage?${aroundNow}`)).totals.sessions, 3);
  assert.equal((await ana.get(`/users/${ana.id}/progress?${aroundNow}`)).totals.sessions, 3);
});

test('a deleted session stays deleted when the tablet sends it again', async () => {
  const { ana, tablet, token, session } = await afterWorkout();
  await tablet.upload(session, token);
  await ana.delete(`/sessions/${session.id}`);

  assert.equal((await tablet.upload(session, token)).status, 200);
  await assertRefused(ana.send('GET', `/sessions/${session.id}`), 404, 'not_found');
  await assertRefused(tablet.upload(sessionOn(tablet.machine), token), 401, 'invalid_token');
});

test('an offline workout reaches its owner whatever changed meanwhile, for a year', async () => {
  const { gym, ana, tablet, token, session } = await afterWorkout();
  const { token: forgotten } = await tablet.logIn(ana);
  const { machine } = tablet;

  await tablet.put(`/machines/${machine.id}`, { name: 'Row', functions: [machine.functions[1]] });
  await gym.setMember(ana, { active: false });
  await ana.put('/me/password', { currentPassword: PASSWORD, newPassword: 'a new password' });
  await ana.post('/auth/logout');
  await gym.admin.delete(`/tablets/${tablet.id}`);
  await assertRefused(tablet.upload(session, token), 401, 'tablet_revoked');
  const reEnrolled = await gym.newTablet();
  api.skipTime(364 * DAY_MS);

  assert.equal((await reEnrolled.upload(session, token)).status, 201);
  const anaNow = await api.signIn(ana.loginId, 'a new password');
  assert.equal((await anaNow.get(`/sessions/${session.id}`)).functionName, 'Chest press');

  api.skipTime(DAY_MS);
  await assertRefused(reEnrolled.upload(sessionOn(machine), forgotten), 401, 'invalid_token');
});
