import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTablet } from '../support/browser.js';
import {
  beginAnonymously,
  lift,
  see,
  simulate,
  startWorkout,
  stopClock,
} from '../support/workout.js';

test('10. A sensor powered off in mid-set shows "Reconnecting…", then aborts after 30 s', async (t) => {
  const { page, server } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page);
  await lift(page, { reps: 2 });
  await stopClock(page);

  await simulate(page, 'setPower', false);
  await page.clock.runFor(2_000);
  await see(page, 'Reconnecting…');
  await page.clock.runFor(28_000);
  await see(page, 'Reconnecting…');

  await page.clock.runFor(2_000);
  await page.clock.resume();
  await see(page, 'Workout ended: the sensor was lost');
  await see(page, 'Saved anonymously');
  const admin = await server.signIn('admin');
  const [newest] = (await admin.api('GET', '/sessions?limit=1')).items;
  assert.deepEqual([newest.state, newest.totalReps], ['aborted', 2]);
});
