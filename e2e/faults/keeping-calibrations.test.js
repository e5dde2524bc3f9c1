import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startApi } from '../../server/test/support/api.js';
import { createDisk } from './disk.js';
import {
  goOffline,
  holdAnswer,
  launch,
  loseAnswer,
  newGym,
  OTHER_SENSOR,
  SCALES,
  SENSOR,
  spoil,
  unreachable,
} from './stationRig.js';

const OLD_DISK = new URL(
  '../../tablet/test/fixtures/unsent-calibration-1.1.0.json',
  import.meta.url,
);

const api = await startApi();
const gym = await newGym(api);

const pathOf = (station) => `/calibrations/${station.getState().machine.id}`;
const scaleOn = (station) => station.getState().calibration?.cmPerCount;
const scalesOnServer = async (station) =>
  (await gym.admin.get(pathOf(station))).items.map(({ cmPerCount }) => cmPerCount);

async function calibrate(station, cmPerCount) {
  await station.saveCalibration({ ...SCALES, cmPerCount });
  await station.refresh();
}

const calibrateByApi = (station, cmPerCount, rest) =>
  gym.admin.put(pathOf(station), { tareRaw: 0, kgPerRaw: 0.001, cmPerCount, ...rest });

test('a replaced tablet that comes back hands in its calibration, and the newer stays', async (t) => {
  const first = await gym.install();
  const reconnect = goOffline(t);
  await calibrate(first, 0.05);
  reconnect();
  const second = await gym.install(first.getState().machine);
  await calibrate(second, 0.025);

  await first.refresh();
  await second.refresh();
  assert.deepEqual([scaleOn(first), scaleOn(second)], [0.025, 0.025]);
  assert.deepEqual(await scalesOnServer(second), [0.025, 0.05]);
});

test('an unsent one outlasts the wrong sensor, a restart and the server’s older one', async (t) => {
  const station = await gym.install();
  await calibrateByApi(station, 0.5, { updatedAt: '2099-01-01T00:00:00.000Z' });
  const mend = spoil(t, /PUT \/calibrations/, unreachable);
  await calibrate(station, 0.025);
  await station.pairSensor(OTHER_SENSOR);
  await station.refresh();
  assert.equal(scaleOn(station), undefined);

  const restarted = await launch(station.disk);
  await restarted.pairSensor({ ...SENSOR, id: 'another id, as on an iPad' });
  assert.equal(scaleOn(restarted), 0.025);
  mend();
  await restarted.refresh();
  assert.deepEqual([scaleOn(restarted), restarted.getState().isCalibrationUnsent], [0.025, false]);
  assert.deepEqual(await scalesOnServer(restarted), [0.025, 0.5]);
});

test('lost answers and refreshes at once store it once', async (t) => {
  const station = await gym.install();
  const mend = spoil(t, /PUT \/calibrations/, loseAnswer);
  await calibrate(station, 0.025);
  mend();
  await Promise.all([station.refresh(), station.refresh()]);
  assert.deepEqual(await scalesOnServer(station), [0.025]);
});

test('one that is made while the last is on its way is sent too', async (t) => {
  const station = await gym.install();
  const holding = holdAnswer(t, /PUT \/calibrations/);
  await station.saveCalibration({ ...SCALES, cmPerCount: 0.05 });
  const release = await holding;
  await station.saveCalibration(SCALES);
  release();
  await station.refresh();
  assert.equal(scaleOn(station), 0.025);
  assert.deepEqual(await scalesOnServer(station), [0.025, 0.05]);
});

test('a first one from the API with no sensor name is used, by the paired sensor only', async () => {
  const station = await gym.install();
  await calibrateByApi(station, 0.5);
  await station.refresh();
  assert.equal(scaleOn(station), 0.5);

  const successor = await gym.install(station.getState().machine);
  assert.equal(scaleOn(successor), 0.5);
  await successor.pairSensor(OTHER_SENSOR);
  await successor.refresh();
  assert.equal(scaleOn(successor), undefined);
});

test('a newer one from the API is used, unless it names another sensor', async () => {
  const station = await gym.install();
  await calibrate(station, 0.025);
  await calibrateByApi(station, 0.5);
  await station.refresh();
  await calibrateByApi(station, 0.9, { sensorName: OTHER_SENSOR.name });
  await station.refresh();
  assert.equal(scaleOn(station), 0.5);
});

test('a server that has gone back to an older one does not take the tablet with it', async () => {
  const station = await gym.install();
  await calibrateByApi(station, 0.5);
  api.skipTime(60_000);
  await calibrate(station, 0.0321);
  await api.context.db.deleteFrom('calibrations').where('cmPerCount', '=', 0.0321).execute();
  await station.refresh();
  assert.equal(scaleOn(station), 0.0321);
});

test('a failed write is reported, and changes nothing', async () => {
  const station = await gym.install();
  station.disk.isFull = true;
  await assert.rejects(station.saveCalibration(SCALES), /disk is full/);
  assert.equal(station.getState().calibration, null);
});

test('a station that 1.1.0 stored opens whole, and sends its waiting calibration', async () => {
  let text = await readFile(OLD_DISK, 'utf8');
  const { plain, secure } = JSON.parse(text);
  const old = JSON.parse(plain.station).value;
  const { id, name, functions } = old.machine;
  const { gymName, ...config } = old.config;
  await gym.admin.post('/machines', { id, gymId: gym.id, name, functions });
  const { token } = await gym.admin.post('/tablets', { id: config.tabletId, machineId: id });
  text = text.replace(config.serverUrl, api.origin);
  text = text.replace(JSON.parse(secure['station.tabletToken']).value.token, token);
  const storeOf = (part) => new Map(Object.entries(JSON.parse(text)[part]));

  const station = await launch({
    ...createDisk(),
    plain: storeOf('plain'),
    secure: storeOf('secure'),
  });
  assert.deepEqual(station.getState(), {
    ...old,
    config: { ...config, serverUrl: api.origin },
    machine: { ...old.machine, gym: { name: gymName, language: 'en', weightUnit: 'kg' } },
    retirement: null,
  });
  assert.ok(await station.matchesPin('1234'));

  await station.refresh();
  assert.deepEqual([scaleOn(station), station.getState().isCalibrationUnsent], [0.0137, false]);
  assert.deepEqual(await scalesOnServer(station), [0.0137]);
});
