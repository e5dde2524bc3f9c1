import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { sessionOn } from './support/sessions.js';

const api = await startApi();
const { gym, ana, tablet } = await api.newStation();
const idle = await gym.newMachine('Idle 02');
const [press, row] = tablet.machine.functions;
const pick = (items, ...names) => items.map((item) => names.map((name) => item[name]));

// Monday: 6 reps of 30 cm at 20 kg, and 2 reps at 40 kg of which the second is short.
await tablet.train(ana, { startedAt: '2025-03-03T09:30:00Z', totalWorkJ: 350 });
const heavy = sessionOn(tablet.machine, {
  startedAt: '2025-03-03T18:00:00Z',
  setCount: 1,
  repCount: 2,
  loadKg: 40,
  totalWorkJ: 173,
});
heavy.sets[0].reps[1].rangeCm = 14;
await tablet.upload(heavy, (await tablet.logIn(ana)).token);
// Sunday: rows. Then the next Monday: someone anonymous, and a session that Ana deletes.
await tablet.train(ana, {
  startedAt: '2025-03-09T18:59:00Z',
  functionId: row.id,
  muscleGroup: 'back',
  totalWorkJ: 400,
  repFields: { meanSpeedMps: 0.5, feedback: ['short_range'] },
});
await tablet.train(null, { startedAt: '2025-03-10T07:00:00Z', totalWorkJ: 100 });
await ana.delete(
  `/sessions/${(await tablet.train(ana, { startedAt: '2025-03-10T08:00:00Z' })).id}`,
);

test('progress averages over reps, for each day and function', async () => {
  const { items } = await ana.get(`/users/${ana.loginId}/progress`);

  assert.deepEqual(pick(items, 'period', 'functionName', 'avgSpeedMps', 'fullRangeShare')[0], [
    '2025-03-09',
    'Seated row',
    0.5,
    0,
  ]);
  assert.deepEqual(items.slice(1), [
    {
      period: '2025-03-03',
      muscleGroup: 'chest',
      gymId: gym.id,
      machineId: tablet.machine.id,
      machineName: 'Press 01',
      functionId: press.id,
      functionName: 'Chest press',
      sessions: 2,
      sets: 3,
      reps: 8,
      workJ: 523,
      kcal: 523 / 4184 / 0.25,
      maxLoadKg: 40,
      avgLoadKg: (6 * 20 + 2 * 40) / 8,
      avgRangeCm: (7 * 30 + 14) / 8,
      avgSpeedMps: 0.28,
      fullRangeShare: 7 / 8,
    },
  ]);
});

test('progress adds up by week and by muscle group, and takes filters', async () => {
  const progress = (query) => ana.get(`/users/${ana.id}/progress?${query}`);
  const { byPeriod, byMuscleGroup, totals } = await progress('by=week');

  assert.deepEqual(pick(byPeriod, 'period', 'sessions', 'reps'), [['2025-03-03', 3, 14]]);
  assert.deepEqual(pick(byMuscleGroup, 'muscleGroup', 'workJ'), [
    ['chest', 523],
    ['back', 400],
  ]);
  assert.deepEqual([totals.workJ, totals.fullRangeShare], [923, 7 / 14]);

  assert.equal((await progress('muscleGroup=back')).totals.sessions, 1);
  const empty = await progress('from=2025-03-10');
  assert.deepEqual([empty.items, empty.totals.sessions, empty.totals.avgRangeCm], [[], 0, 0]);
});

test('usage counts everyone by machine, day and hour', async () => {
  const { byMachine, byDay, byHour, totals } = await gym.admin.get(`/gyms/${gym.id}/usage`);

  assert.deepEqual(pick(byMachine, 'machineId', 'sessions'), [
    [tablet.machine.id, 4],
    [idle.id, 0],
  ]);
  assert.deepEqual(pick(byDay, 'day', 'sessions'), [
    ['2025-03-10', 1],
    ['2025-03-09', 1],
    ['2025-03-03', 2],
  ]);
  assert.deepEqual(pick(byHour, 'hour', 'sessions'), [
    [7, 1],
    [9, 1],
    [18, 2],
  ]);
  assert.deepEqual(totals, {
    sessions: 4,
    anonymousSessions: 1,
    sets: 7,
    reps: 20,
    workJ: 1023,
    activeMs: 40_000,
    members: 1,
  });

  const oneDay = await gym.admin.get(`/gyms/${gym.id}/usage?from=2025-03-09&to=2025-03-09`);
  assert.equal(oneDay.totals.workJ, 400);
});

test('progress is newest first by local day, also across time zones', async () => {
  const east = await api.newStation({ timeZone: 'Pacific/Auckland' });
  const west = await api.newStation({ timeZone: 'Pacific/Honolulu' });
  const traveller = await west.gym.setMember(east.ana, {});
  await east.tablet.train(traveller, { startedAt: '2025-03-04T08:00:00+13:00' });
  await west.tablet.train(traveller, { startedAt: '2025-03-03T20:00:00-10:00' });

  const { items, byPeriod } = await traveller.get(`/users/${traveller.id}/progress`);
  assert.deepEqual(pick(items, 'period', 'gymId'), [
    ['2025-03-04', east.gym.id],
    ['2025-03-03', west.gym.id],
  ]);
  assert.deepEqual(pick(byPeriod, 'period').flat(), ['2025-03-04', '2025-03-03']);
});
