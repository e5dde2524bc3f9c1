import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet } from './support/browser.js';
import { findMachine, openAdmin, setMachine, takeReadings, type } from './support/technician.js';
import { press, see, simulate } from './support/workout.js';

test('a reading that cannot be used names its cause, and nothing is saved', async (t) => {
  const { page, server } = await openTablet(t);
  await openAdmin(page, server.demo);
  await see(page, /on the server/);
  const before = (await findMachine(server)).calibration;
  await press(page, 'Calibrate');

  await setMachine(page, 'setLoadCell', false);
  await press(page, 'Read the tare');
  await see(page, /The load cell sends nothing/);
  await checkAccessibility(page);
  await setMachine(page, 'setLoadCell', true);
  await setMachine(page, 'setWeightKg', 0);
  await press(page, 'Read the tare');

  await type(page, 'Known weight', '200,5');
  await press(page, 'Read the weight');
  await see(page, 'Enter a number from 1 to 200 kg.');
  await type(page, 'Known weight', '20');
  await press(page, 'Read the weight');
  await see(page, /No change in load/);
  await setMachine(page, 'setWeightKg', 1_000);
  await press(page, 'Read the weight');
  await see(page, /The load cell is overloaded/);
  await setMachine(page, 'setWeightKg', 20);
  await press(page, 'Read the weight');

  await press(page, 'Mark the start');
  await type(page, 'Distance lifted', '40');
  await press(page, 'Read the distance');
  await see(page, /No movement since the start/);
  await simulate(page, 'setPower', false);
  await see(page, /Connection lost/);
  await press(page, 'Read the distance');
  await see(page, /The sensor is not connected/);
  await simulate(page, 'setPower', true);
  await see(page, /The sensor dropped out and lost count/);

  await press(page, 'Cancel');
  await press(page, 'Leave');
  await see(page, 'Admin menu');
  assert.deepEqual((await findMachine(server)).calibration, before);
});

test('an offline calibration outlives a restart and an older server copy, then uploads', async (t) => {
  const { page, server } = await openTablet(t);
  const cmPerCountOnServer = async () => (await findMachine(server)).calibration.cmPerCount;
  await openAdmin(page, server.demo);
  await see(page, /on the server/);
  await simulate(page, 'setNetwork', false);
  await simulate(page, 'setHardware', { cmPerCount: 0.05 });
  await page.clock.setSystemTime(new Date('2020-01-01'));
  await press(page, 'Calibrate');
  await takeReadings(page);
  await press(page, 'Save');
  await see(page, /waiting to upload/);

  // The network returns for reading only, so the tablet is shown the server's older copy.
  await page.route('**/calibrations/*', (route) => route.abort());
  await simulate(page, 'setNetwork', true);
  await Promise.all([page.waitForResponse('**/machines/*'), page.reload()]);
  await openAdmin(page, server.demo);
  await see(page, /waiting to upload/);
  assert.equal(await cmPerCountOnServer(), 0.025);

  await page.unroute('**/calibrations/*');
  await page.clock.fastForward('00:30');
  await see(page, /on the server/);
  assert.ok(Math.abs((await cmPerCountOnServer()) - 0.05) < 0.0001);
});
