import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../core/test/truth.js';
import { checkAccessibility, openTablet } from './support/browser.js';
import {
  changeGym,
  enterPin,
  findMachine,
  listMachines,
  openAdmin,
  read,
  setMachine,
  takeReadings,
  type,
} from './support/technician.js';
import { hurry, press, readFigure, see, simulate } from './support/workout.js';

test('a reading that cannot be used names its cause, and nothing is saved', async (t) => {
  const { page, server } = await openTablet(t);
  await openAdmin(page, server.demo);
  await see(page, /on the server/);
  const before = (await findMachine(server)).calibration;
  await press(page, 'Calibrate');

  await setMachine(page, 'setLoadCell', false);
  await read(page, 'Read the tare');
  await see(page, /The load cell sends nothing/);
  await checkAccessibility(page);
  await setMachine(page, 'setLoadCell', true);
  await setMachine(page, 'setWeightKg', 0);
  await read(page, 'Read the tare');

  await type(page, 'Known weight', '200,5');
  await read(page, 'Read the weight');
  await see(page, 'Type a load from 1 to 200 kg');
  await type(page, 'Known weight', '20');
  await read(page, 'Read the weight');
  await see(page, /No change in load/);
  await setMachine(page, 'setWeightKg', 1_000);
  await read(page, 'Read the weight');
  await see(page, /The load cell is overloaded/);
  await setMachine(page, 'setWeightKg', 20);
  await read(page, 'Read the weight');

  await read(page, 'Mark the start');
  await type(page, 'Distance lifted', '40');
  await read(page, 'Read the distance');
  await see(page, /No movement since the start/);
  await simulate(page, 'setPower', false);
  await see(page, /Connection lost/);
  await read(page, 'Read the distance');
  await see(page, /The sensor is not connected/);
  await simulate(page, 'setPower', true);
  await see(page, /The sensor dropped out and lost count/);

  await press(page, 'Cancel');
  await press(page, 'Leave');
  await see(page, 'Admin menu');
  assert.deepEqual((await findMachine(server)).calibration, before);
});

test('in pounds, offline and with a long pause, it still reaches the server, sensor or no', async (t) => {
  const beforeLoad = (_, server) => changeGym(server, { weightUnit: 'lb' });
  const { page, server } = await openTablet(t, { beforeLoad, locale: 'pt-BR' });
  const admin = await server.signIn('admin');
  const countStored = async () =>
    (await admin.api('GET', `/calibrations/${server.demo.machineId}`)).items.length;
  await openAdmin(page, server.demo);
  await see(page, /on the server/);
  const countBefore = await countStored();

  // With no network it starts in the gym's language and unit, and not in the device's.
  await simulate(page, 'setNetwork', false);
  await page.reload();
  await openAdmin(page, server.demo);
  await simulate(page, 'setHardware', { cmPerCount: 0.05, kgPerRaw: 0.0002 });
  await page.clock.setSystemTime(new Date('2020-01-01'));
  await press(page, 'Calibrate');
  await takeReadings(page, { typed: '45', kg: 20.412 });

  await page.clock.fastForward('05:00');
  await see(page, 'Its readings are kept. Unlock to go on.');
  await enterPin(page, server.demo.pin);
  await page.getByRole('group', { name: 'Load', exact: true }).getByText(/\d lb/).waitFor();
  assertNear(await readFigure(page, 'Load'), 45, 0.2);
  await press(page, 'Save');
  await see(page, /waiting to upload/);

  await simulate(page, 'setBluetooth', 'off');
  await page.reload();
  await see(page, 'Bluetooth is switched off');
  const reporting = page.waitForResponse('**/report');
  await simulate(page, 'setNetwork', true);
  await hurry(page, 2_000);
  await reporting;

  const machines = await listMachines(server);
  const { calibration, problems, tablets } = machines.find(
    ({ id }) => id === server.demo.machineId,
  );
  assert.equal(await countStored(), countBefore + 1);
  assertNear(calibration.cmPerCount, 0.05, 0.0001);
  assertNear(calibration.kgPerRaw / 0.0002, 1, 0.002);
  assert.deepEqual(problems, ['sensor_lost']);
  assert.equal(tablets[0].appVersion, (await server.api('GET', '/health')).version);
});
