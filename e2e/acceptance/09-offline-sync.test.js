import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTablet } from '../support/browser.js';
import { qrCode, storedSessions, trainBriefly } from '../support/login.js';
import { press, see } from '../support/workout.js';

test('9. A session finished offline goes from pending to synced on reconnection', async (t) => {
  const { page, server } = await openTablet(t);
  const admin = await server.signIn('admin');
  await qrCode(page).waitFor();

  await page.context().setOffline(true);
  await press(page, 'Anonymous');
  await trainBriefly(page);
  await see(page, 'Kept here, waiting for the network');
  const [{ id, syncState }] = await storedSessions(page);
  assert.equal(syncState, 'pending');
  await assert.rejects(admin.api('GET', `/sessions/${id}`), { status: 404 });

  await page.context().setOffline(false);
  await see(page, 'Saved anonymously');
  assert.equal((await storedSessions(page))[0].syncState, 'synced');
  const { userId, anonymous, totalReps } = await admin.api('GET', `/sessions/${id}`);
  assert.deepEqual(
    { userId, anonymous, totalReps },
    { userId: null, anonymous: true, totalReps: 2 },
  );
});
