import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { assertRefused } from './support/client.js';
import { sessionOn } from './support/sessions.js';
import { PASSWORD, scan } from './support/world.js';

const api = await startApi();

async function logInByScan(tablet, person) {
  const code = await tablet.showCode();
  await scan(person, code);
  return tablet.get(`/challenges/${code.id}`);
}

test('a login on a tablet needs that tablet’s own token', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const login = { id: ana.loginId, password: PASSWORD, tabletId: tablet.id };

  await assertRefused(api.anyone.send('POST', '/auth/login', login), 401, 'tablet_revoked');
  await assertRefused((await gym.newTablet()).send('POST', '/auth/login', login), 403, 'forbidden');
  await gym.admin.delete(`/tablets/${tablet.id}`);
  await assertRefused(tablet.tryLogIn(ana), 401, 'tablet_revoked');
});

test('the server holds up nobody for longer than the tablet’s 60 s lock', async () => {
  const { ana, tablet } = await api.newStation();
  for (let tries = 1; tries <= 15; tries += 1) {
    await assertRefused(tablet.tryLogIn(ana, 'a wrong one'), 401, 'invalid_credentials');
    if (tries % 5 === 0) api.skipTime(60_000);
  }
  assert.equal((await tablet.logIn(ana)).user.id, ana.id);
});

test('a login on a tablet brings the user’s last session on each function', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const startedAt = '2025-03-05T10:00:00.000Z';
  const { id } = await tablet.train(ana, { startedAt, loadKg: 25 });
  await tablet.train(ana, { startedAt: '2025-03-01T10:00:00.000Z' });
  await tablet.train(await gym.newMember(), { startedAt: '2025-03-09T10:00:00.000Z' });
  await (await gym.newTablet()).train(ana, { startedAt: '2025-03-09T10:00:00.000Z' });

  const [{ totalWorkJ, ...last }, ...others] = (await tablet.logIn(ana)).lastSessions;
  const set = { kind: 'work', reps: 3, loadKg: 25, restS: 60 };
  assert.deepEqual(others, []);
  assert.ok(Math.abs(totalWorkJ - 6 * 25 * 9.81 * 0.3) < 0.1);
  assert.deepEqual(last, {
    id,
    functionId: tablet.machine.functions[0].id,
    startedAt,
    targetSets: 2,
    targetReps: 3,
    restS: 60,
    loadKg: 25,
    totalSets: 2,
    totalReps: 6,
    avgRangeCm: 30,
    sets: [set, set],
  });
});

test('last time has each set as it was, and none that someone else may have lifted', async () => {
  const { ana, tablet } = await api.newStation();
  const setOf = (repCount, loadKg, fields) => ({
    ...sessionOn(tablet.machine, { repCount, loadKg }).sets[0],
    ...fields,
  });
  const sets = [
    setOf(4, 20, { kind: 'warmup' }),
    setOf(1, 80, { index: 2 }),
    setOf(5, 10, { index: 3, unconfirmed: true }),
  ];
  await tablet.train(ana, { sets, totalReps: 10, startedAt: '2025-03-01T10:00:00Z' });
  await tablet.train(ana, { sets: [setOf(5, 10, { unconfirmed: true })], totalReps: 5 });

  const [last] = (await tablet.logIn(ana)).lastSessions;
  assert.deepEqual([last.totalReps, last.loadKg], [5, 80]);
  assert.deepEqual(
    last.sets.map(({ kind, reps, loadKg }) => `${kind} ${reps} × ${loadKg}`),
    ['warmup 4 × 20', 'work 1 × 80'],
  );
});

test('either way in accepts a pending membership, and brings the member’s settings', async () => {
  const { gym, tablet } = await api.newStation();
  for (const logIn of [tablet.logIn, (person) => logInByScan(tablet, person)]) {
    const person = await gym.invite(await api.newPerson('Bruno Lima'), {});
    await person.patch('/me', { language: 'pt', weightUnit: 'lb' });
    const isPending = async () => (await person.get('/me')).memberships[0].pending;
    assert.equal(await isPending(), true);

    const { user } = await logIn(person);
    assert.deepEqual([user.name, user.language, user.weightUnit], ['Bruno Lima', 'pt', 'lb']);
    assert.equal(await isPending(), false);
  }
});

test('a login’s one answer has the member’s plans and records for that machine alone', async () => {
  const { gym, ana, tablet } = await api.newStation();
  for (const [each, loadKg] of [
    [tablet, 40],
    [await gym.newTablet(), 90],
  ]) {
    const { id, functions } = each.machine;
    const sets = [{ kind: 'work', reps: 8, loadKg: loadKg + 5, restS: 60 }];
    await ana.put(`/users/${ana.id}/plans/${id}/${functions[0].id}`, { sets });
    await each.train(ana, { loadKg });
  }

  for (const { plans, records } of [await tablet.logIn(ana), await logInByScan(tablet, ana)]) {
    assert.deepEqual(
      plans.map(({ sets }) => sets[0].loadKg),
      [45],
    );
    assert.deepEqual(
      records.map(({ heaviest }) => heaviest.loadKg),
      [40],
    );
  }
});
