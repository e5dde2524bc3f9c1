import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet } from '../support/browser.js';
import { confirmQr, keepOneFunction, readQr, storedSessions } from '../support/login.js';
import { button, lift, see, startWorkout } from '../support/workout.js';

test('7. A member’s scan opens Setup as them, and the session syncs with their ID', async (t) => {
  const { page, server } = await openTablet(t, { beforeLoad: keepOneFunction });
  const ana = await server.signIn('ana');

  const code = await readQr(page);
  assert.equal(code.origin + code.pathname, `${server.origin}/confirm`);
  await checkAccessibility(page);
  await confirmQr(code, ana);

  await button(page, 'Start').waitFor();
  await see(page, ana.user.name);
  await startWorkout(page, { targetSets: 1, targetReps: 2 });
  await lift(page, { reps: 2 });
  await see(page, 'Saved to your history');

  const [{ id, syncState }] = await storedSessions(page);
  const { userId, totalReps } = await ana.api('GET', `/sessions/${id}`);
  assert.deepEqual(
    { syncState, userId, totalReps },
    { syncState: 'synced', userId: ana.user.id, totalReps: 2 },
  );
});
