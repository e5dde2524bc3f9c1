import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { assertRefused } from './support/client.js';
import { fleetOf, report, SCALE } from './support/machines.js';
import { sessionOn } from './support/sessions.js';

const api = await startApi();
const MINUTE_MS = 60_000;

const statusOf = async (gym) => (await fleetOf(gym))[0];
const problemsOf = async (gym) => (await statusOf(gym)).problems;
const retirementOf = async ({ get, machine }) => (await get(`/machines/${machine.id}`)).retirement;
const tabletIdsOf = async (gym) => (await statusOf(gym)).tablets.map(({ id }) => id);

test('each machine lists what its tablet last found wrong', async () => {
  const gym = await api.newGym();
  const machine = await gym.newMachine();
  assert.deepEqual(await problemsOf(gym), ['no_tablet', 'needs_calibration']);
  const tablet = await gym.newTablet(machine);

  for (const [changes, problems] of [
    [{}, []],
    [{ sensorState: 'scanning', queueLength: 1 }, []],
    [{ sensorState: 'lost', hasLoadReading: false }, ['sensor_lost']],
    [{ sensorState: 'bluetooth_off' }, ['sensor_lost']],
    [{ hasLoadReading: false }, ['no_load_reading']],
    [{ isCalibrated: false, areUploadsStuck: true }, ['needs_calibration', 'uploads_stuck']],
  ]) {
    await report(tablet, changes);
    assert.deepEqual(await problemsOf(gym), problems);
  }
});

test('a tablet is silent after five minutes with no call', async () => {
  const gym = await api.newGym();
  const tablet = await gym.newTablet();
  await report(tablet);
  api.skipTime(4 * MINUTE_MS);
  assert.deepEqual(await problemsOf(gym), []);
  api.skipTime(MINUTE_MS + 1);
  assert.deepEqual(await problemsOf(gym), ['silent']);
  await report(tablet);
  assert.deepEqual(await problemsOf(gym), []);
});

test('an admin sees each tablet’s contact, queue and calibration date, then its report', async () => {
  const gym = await api.newGym();
  const tablet = await gym.newTablet();
  const listed = async () => (await statusOf(gym)).tablets[0];
  assert.equal((await listed()).lastSeenAt, null);

  const beforeMs = api.context.now();
  const path = `/calibrations/${tablet.machine.id}`;
  const { updatedAt } = await tablet.put(path, SCALE, { 'x-queue-length': '7' });
  await tablet.get(path, undefined, { 'x-queue-length': 'many' });

  const { id, lastSeenAt, queueLength, calibratedAt, appVersion } = await listed();
  assert.deepEqual([id, queueLength, calibratedAt, appVersion], [tablet.id, 7, updatedAt, null]);
  assert.ok(Date.parse(lastSeenAt) >= beforeMs);
  assert.deepEqual(await problemsOf(gym), ['uploads_stuck']);

  const said = { appVersion: '1.3.0', sensorName: 'DFS-1', sensorState: 'lost', queueLength: 2 };
  await report(tablet, said);
  const reported = await listed();
  assert.deepEqual(reported, { ...reported, ...said });

  await gym.admin.delete(`/tablets/${tablet.id}`);
  assert.deepEqual(await problemsOf(gym), ['no_tablet']);
});

test('a replaced tablet hands in its workouts, edits nothing, and retires itself', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const machineId = tablet.machine.id;
  const { token } = await tablet.logIn(ana);
  const spare = await gym.newTablet(tablet.machine);
  assert.equal(await retirementOf(tablet), undefined);
  await spare.delete(`/tablets/${spare.id}`);

  const successor = await gym.admin.post('/tablets', { machineId, replace: true });
  await report(tablet, { sensorState: 'lost', areUploadsStuck: true });
  assert.equal(await retirementOf(tablet), 'tablet_replaced');
  assert.deepEqual(await tabletIdsOf(gym), [successor.id, tablet.id]);
  assert.deepEqual(await problemsOf(gym), ['needs_calibration', 'uploads_stuck']);
  const renaming = tablet.send('PATCH', `/machines/${machineId}`, { name: 'Mine' });
  await assertRefused(renaming, 403, 'tablet_replaced');
  assert.equal((await tablet.upload(sessionOn(tablet.machine), token)).status, 201);

  await tablet.delete(`/tablets/${tablet.id}`);
  assert.deepEqual(await tabletIdsOf(gym), [successor.id]);
  await assertRefused(tablet.send('GET', `/machines/${machineId}`), 401, 'tablet_revoked');
});

test('workouts on a replaced tablet that was switched off are stuck', async () => {
  const gym = await api.newGym();
  const old = await gym.newTablet();
  await report(old, { queueLength: 2 });
  const successor = await gym.newTablet(old.machine);
  await report(successor);
  assert.deepEqual(await problemsOf(gym), []);

  api.skipTime(6 * MINUTE_MS);
  await report(successor);
  assert.deepEqual(await problemsOf(gym), ['uploads_stuck']);
});

test('an enrolment that is repeated leaves one tablet, and takes over no other', async () => {
  const [gym, other] = [await api.newGym(), await api.newGym()];
  const [machine, otherMachine] = [await gym.newMachine(), await other.newMachine()];
  const wanted = { id: randomUUID(), machineId: machine.id, replace: true };
  const callWith = ({ token }) =>
    api.anyone.send('GET', `/machines/${machine.id}`, undefined, { 'x-tablet-token': token });

  const lost = await gym.admin.post('/tablets', wanted);
  const kept = await gym.admin.post('/tablets', wanted);
  const stealing = other.admin.send('POST', '/tablets', { ...wanted, machineId: otherMachine.id });
  await assertRefused(stealing, 409, 'conflict', 'id');
  await assertRefused(callWith(lost), 401, 'tablet_revoked');
  assert.equal((await callWith(kept)).status, 200);
  await assertRefused(gym.admin.send('POST', '/tablets', wanted), 409, 'conflict', 'id');
  assert.deepEqual(await tabletIdsOf(gym), [wanted.id]);
});

test('a retired machine keeps its history, takes waiting workouts, and frees its name', async () => {
  const { gym, ana, tablet } = await api.newStation();
  const { id: machineId, name } = tablet.machine;
  const path = `/machines/${machineId}`;
  await tablet.train(ana);
  const { token } = await tablet.logIn(ana);

  await gym.admin.delete(path);
  const { retiredAt } = await gym.admin.get(path);
  await gym.admin.delete(path);
  assert.equal((await tablet.get(path)).retiredAt, retiredAt);
  assert.deepEqual(await fleetOf(gym), []);
  assert.equal(await retirementOf(tablet), 'machine_retired');
  await assertRefused(gym.admin.send('PATCH', path, { name: 'Back' }), 409, 'machine_retired');
  await assertRefused(gym.admin.send('POST', '/tablets', { machineId }), 409, 'machine_retired');

  assert.equal((await tablet.upload(sessionOn(tablet.machine), token)).status, 201);
  const { items } = await ana.get(`/sessions?machineId=${machineId}`);
  assert.deepEqual(
    items.map(({ machineName }) => machineName),
    [name, name],
  );
  assert.notEqual((await gym.newMachine(name)).id, machineId);
});
