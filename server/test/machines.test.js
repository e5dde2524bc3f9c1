import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { assertRefused, countStatuses, times } from './support/client.js';
import { FUNCTIONS, PASSWORD } from './support/world.js';

const api = await startApi();
const SCALE = { tareRaw: -8_000, kgPerRaw: 0.0005, cmPerCount: 0.025 };

test('a new machine has its functions in order, with defaults, and no calibration', async () => {
  const gym = await api.newGym();
  const functions = [FUNCTIONS[0], { ...FUNCTIONS[1], startsAt: 'top', reversed: true }];
  const machine = await gym.admin.post('/machines', { gymId: gym.id, name: ' Duo ', functions });

  assert.deepEqual(machine, {
    id: machine.id,
    gymId: gym.id,
    gymName: gym.name,
    name: 'Duo',
    functions: [
      { ...functions[0], id: machine.functions[0].id, startsAt: 'bottom', reversed: false },
      { ...functions[1], id: machine.functions[1].id },
    ],
    calibration: null,
  });
});

test('retries of one new machine make one machine, and no other gym can take its id', async () => {
  const [gym, other] = await times(2, () => api.newGym());
  const machine = { id: randomUUID(), name: 'Duo', functions: FUNCTIONS };
  const create = ({ admin, id }) => admin.send('POST', '/machines', { ...machine, gymId: id });

  const answers = await times(6, () => create(gym));
  assert.deepEqual(countStatuses(answers), { 200: 5, 201: 1 });
  assert.equal(new Set(answers.map(({ text }) => text)).size, 1);
  await assertRefused(create(other), 409, 'conflict', 'id');
});

test('an edited function keeps its id, and a bad edit changes nothing', async () => {
  const { tablet } = await api.newStation();
  const path = `/machines/${tablet.machine.id}`;
  const renamed = { ...tablet.machine.functions[1], name: 'Low row' };

  const edited = await tablet.put(path, { name: 'Row 01', functions: [renamed] });
  assert.deepEqual([edited.name, edited.functions], ['Row 01', [renamed]]);

  for (const functions of [[], [...FUNCTIONS, FUNCTIONS[0]], [renamed, renamed]]) {
    const answer = tablet.send('PUT', path, { name: 'Broken', functions });
    await assertRefused(answer, 400, 'invalid_request', 'functions');
  }
  assert.deepEqual(await tablet.get(path), edited);
});

test('the last calibration received is current, and earlier ones are kept', async () => {
  const { gym, tablet } = await api.newStation();
  const machineId = tablet.machine.id;
  const first = await gym.admin.put(`/calibrations/${machineId}`, SCALE);
  const sent = {
    ...SCALE,
    direction: -1,
    sensorName: 'DFS-7A21',
    updatedAt: '2001-01-01T00:00:00Z',
  };
  await tablet.put(`/calibrations/${machineId}`, { ...sent, byTabletId: 'someone else' });

  const current = { ...sent, machineId, byTabletId: tablet.id };
  assert.deepEqual((await tablet.get(`/machines/${machineId}`)).calibration, current);
  assert.deepEqual((await gym.admin.get(`/calibrations/${machineId}`)).items, [current, first]);
});

test('a corrected scale stays with the sensor and direction, and is dated later', async () => {
  const { gym, tablet } = await api.newStation();
  const path = `/calibrations/${tablet.machine.id}`;
  const fastClock = '2090-01-01T00:00:00.000Z';
  await tablet.put(path, { ...SCALE, direction: -1, sensorName: 'DFS-7A21', updatedAt: fastClock });

  const { tareRaw, direction, sensorName, updatedAt } = await gym.admin.put(path, {
    ...SCALE,
    tareRaw: 7,
  });
  assert.deepEqual([tareRaw, direction, sensorName], [7, -1, 'DFS-7A21']);
  assert.ok(updatedAt > fastClock);
});

test('a calibration outside its limits is refused by name', async () => {
  const { tablet } = await api.newStation();
  const wrong = {
    kgPerRaw: [0, -1],
    cmPerCount: [0.0009, 1.01],
    tareRaw: [0.5, 1e20],
    direction: [0],
  };

  for (const [field, values] of Object.entries(wrong)) {
    for (const value of values) {
      const body = { ...SCALE, [field]: value };
      const answer = tablet.send('PUT', `/calibrations/${tablet.machine.id}`, body);
      await assertRefused(answer, 400, 'invalid_request', field);
    }
  }
});

test('an admin sees each tablet’s last contact, queue and calibration date', async () => {
  const { gym, tablet } = await api.newStation();
  const status = async () => (await gym.admin.get(`/gyms/${gym.id}/machines`)).items[0].tablets;
  assert.equal((await status())[0].lastSeenAt, null);

  const before = Date.now();
  const path = `/calibrations/${tablet.machine.id}`;
  const { updatedAt } = await tablet.put(path, SCALE, { 'x-queue-length': '7' });
  await tablet.get(path, undefined, { 'x-queue-length': 'many' });

  const [{ id, lastSeenAt, queueLength, calibratedAt }] = await status();
  assert.deepEqual([id, queueLength, calibratedAt], [tablet.id, 7, updatedAt]);
  assert.ok(Date.parse(lastSeenAt) >= before);

  await gym.admin.delete(`/tablets/${tablet.id}`);
  assert.deepEqual(await status(), []);
});

test('a login on a tablet needs that tablet’s own token', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const login = { id: ana.loginId, password: PASSWORD, tabletId: tablet.id };

  await assertRefused(api.anyone.send('POST', '/auth/login', login), 401, 'tablet_revoked');
  await assertRefused((await gym.newTablet()).send('POST', '/auth/login', login), 403, 'forbidden');
  await gym.admin.delete(`/tablets/${tablet.id}`);
  await assertRefused(tablet.tryLogIn(ana), 401, 'tablet_revoked');
});

test('a login on a tablet brings the user’s last figures for each function', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const startedAt = '2025-03-05T10:00:00.000Z';
  await tablet.train(ana, { startedAt, loadKg: 25 });
  await tablet.train(ana, { startedAt: '2025-03-01T10:00:00.000Z' });
  await tablet.train(ana, { startedAt: '2099-01-01T00:00:00.000Z' });
  await tablet.train(await gym.newMember(), { startedAt: '2025-03-09T10:00:00.000Z' });
  await (await gym.newTablet()).train(ana, { startedAt: '2025-03-09T10:00:00.000Z' });

  const [{ totalWorkJ, ...last }, ...others] = (await tablet.logIn(ana)).lastSessions;
  assert.deepEqual(others, []);
  assert.ok(Math.abs(totalWorkJ - 6 * 25 * 9.81 * 0.3) < 0.1);
  assert.deepEqual(last, {
    functionId: tablet.machine.functions[0].id,
    startedAt,
    targetSets: 2,
    targetReps: 3,
    restS: 60,
    loadKg: 25,
    totalSets: 2,
    totalReps: 6,
    avgRangeCm: 30,
  });
});
