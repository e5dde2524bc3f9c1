import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTablet } from '../support/browser.js';
import { findMachine, listMachines, onboard } from '../support/technician.js';
import { press, see } from '../support/workout.js';

test('1. After onboarding, Splash shows the machine name and "Connected"', async (t) => {
  const { page, server } = await openTablet(t, { unboxed: true });
  const exercise = { name: 'Leg press', muscleGroup: 'Legs' };
  await onboard(page, server.demo, { machine: 'Leg press 07', exercise });
  await press(page, 'Later');

  await page
    .getByRole('main')
    .filter({ has: page.getByRole('heading', { name: 'Leg press 07' }) })
    .filter({ hasText: 'Northside Strength' })
    .getByText('Connected', { exact: true })
    .waitFor();
  await see(page, 'Anonymous');

  const { id } = (await listMachines(server)).find(({ name }) => name === 'Leg press 07');
  const { functions, calibration } = await findMachine(server, id);
  assert.deepEqual(
    functions.map(({ name, muscleGroup }) => [name, muscleGroup]),
    [['Leg press', 'legs']],
  );
  assert.equal(calibration, null);
});
