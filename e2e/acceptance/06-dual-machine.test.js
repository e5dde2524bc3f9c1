import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet } from '../support/browser.js';
import { storedSessions, trainBriefly } from '../support/login.js';
import { press, see } from '../support/workout.js';

test('6. On a dual machine, the stored session has function B’s muscle group', async (t) => {
  const { page, server } = await openTablet(t);
  const admin = await server.signIn('admin');
  const { functions } = await admin.api('GET', `/machines/${server.demo.machineId}`);
  const row = functions.find(({ name }) => name === 'Seated row');

  await press(page, 'Anonymous');
  await see(page, 'Choose your exercise');
  await checkAccessibility(page);
  await trainBriefly(page, 'Seated row');
  await see(page, 'Saved anonymously');

  const [onTablet] = await storedSessions(page);
  const onServer = await admin.api('GET', `/sessions/${onTablet.id}`);
  for (const { muscleGroup, functionId } of [onTablet, onServer]) {
    assert.deepEqual({ muscleGroup, functionId }, { muscleGroup: 'back', functionId: row.id });
  }
});
