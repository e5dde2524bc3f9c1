import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../../server/test/support/api.js';
import { holdAnswer, launch, loseAnswer, newGym, spoil } from './stationRig.js';

const api = await startApi();
const gym = await newGym(api);

async function install() {
  const station = await gym.install();
  const { id, functions } = station.getState().machine;
  return { station, press: functions[0], row: functions[1], path: `/machines/${id}` };
}

async function assertFunctions(station, expected) {
  assert.deepEqual(station.getState().machine.functions, expected);
  assert.deepEqual((await gym.machineOf(station)).functions, expected);
}

test('on a slow network, deleting one function and then the other brings neither back', async (t) => {
  const { station, press, row } = await install();
  const holding = holdAnswer(t, /DELETE/);
  station.removeFunction(press.id);
  const release = await holding;
  const second = station.removeFunction(row.id);
  release();
  await assert.rejects(second, { code: 'last_function' });
  await assertFunctions(station, [row]);
});

test('an edit undoes nothing that was changed through the API', async () => {
  const { station, press, row, path } = await install();
  const functions = [
    { ...press, startsAt: 'top' },
    { ...row, name: 'Low row' },
  ];
  await gym.admin.put(path, { name: 'Renamed', functions });
  await station.changeFunction({ id: press.id, name: 'Bench press' });
  await assertFunctions(station, [{ ...functions[0], name: 'Bench press' }, functions[1]]);
  assert.equal(station.getState().machine.name, 'Renamed');
});

test('after a lost answer the tablet still stops offering the function that was replaced', async (t) => {
  const { station, press } = await install();
  spoil(t, /POST/, loseAnswer);
  const changed = new Promise(station.subscribe);
  const replacing = station.addFunction({ name: 'Curl', muscleGroup: 'arms', replaces: press.id });
  await assert.rejects(replacing, { isOffline: true });
  assert.equal((await changed).machine.functions[0].name, 'Curl');
});

async function overtakeRefresh(t, station, change) {
  const holding = holdAnswer(t, /GET \/machines/);
  const refreshing = station.refresh();
  const release = await holding;
  await change();
  release();
  await refreshing;
}

test('a slow refresh undoes neither an edit nor a reset', async (t) => {
  const { station, press, row } = await install();
  await overtakeRefresh(t, station, () => station.removeFunction(press.id));
  await assertFunctions(station, [row]);
  await overtakeRefresh(t, station, station.reset);
  assert.equal(station.getState().machine, null);
});

test('the slow answer to an edit does not hide a later change', async (t) => {
  const { station, press, row, path } = await install();
  const holding = holdAnswer(t, /PATCH/);
  const renaming = station.renameMachine('Duo');
  const release = await holding;
  await gym.admin.delete(`${path}/functions/${press.id}`);
  await station.refresh();
  release();
  await renaming;
  await new Promise(station.subscribe);
  await assertFunctions(station, [row]);
});

test('the gym’s name, language and unit are kept for a start with no network', async () => {
  const other = await newGym(api);
  const station = await other.install();
  const settings = { name: 'Academia Norte', language: 'pt', weightUnit: 'lb' };
  await other.admin.patch(`/gyms/${other.id}`, settings);
  await station.refresh();
  assert.deepEqual((await launch(station.disk)).getState().machine.gym, settings);
});

test('a refresh that brings no news tells nobody', async () => {
  const { station } = await install();
  const before = station.getState();
  await station.refresh();
  assert.equal(station.getState(), before);
});
