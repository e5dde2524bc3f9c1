import assert from 'node:assert/strict';
import { test } from 'node:test';
import { VERSION_HEADER } from '@gym-station/core/limits';
import { checkAccessibility, openTablet } from './support/browser.js';
import { idField, logIn, qrCode, scanQr, storedSessions, trainBriefly } from './support/login.js';
import { openAdmin } from './support/technician.js';
import { chooseFunction, lift, press, see, simulate, startWorkout } from './support/workout.js';

const OFFLINE = 'Offline – anonymous only';

const untilAllSynced = (page) =>
  page.waitForFunction(() =>
    Object.values(localStorage).every((text) => !text.includes('"syncState":"pending"')),
  );

test('a failing server leaves only Anonymous, and its recovery needs no touch', async (t) => {
  const { page } = await openTablet(t);
  await qrCode(page).waitFor();
  await page.route(/\/(challenges|auth)/, (route) => route.fulfill({ status: 503 }));
  await logIn(page, 'ana');
  await see(page, OFFLINE);
  assert.deepEqual([await qrCode(page).count(), await idField(page).isVisible()], [0, false]);
  await checkAccessibility(page);

  await page.unrouteAll();
  await qrCode(page).waitFor();
  assert.equal(await page.getByText(OFFLINE).count(), 0);
  assert.equal(await idField(page).inputValue(), 'ana');
});

test('the tablet starts and trains with no network', async (t) => {
  const { page } = await openTablet(t);
  await simulate(page, 'setNetwork', false);
  await page.reload();
  await see(page, OFFLINE);
  await press(page, 'Anonymous');
  await trainBriefly(page);
  await see(page, 'Kept here, waiting for the network');

  await simulate(page, 'setNetwork', true);
  await see(page, 'Saved anonymously');
});

test('a waiting workout stays its owner’s through a restart and the next login', async (t) => {
  const { page, server } = await openTablet(t);
  const [ana, diego] = await Promise.all(['ana', 'diego'].map(server.signIn));
  await page.route('**/sessions', (route) => route.fulfill({ body: '<h1>Free Wi-Fi</h1>' }));
  await scanQr(page, ana);
  await trainBriefly(page);
  await see(page, 'Kept here, waiting for the network');

  await page.reload();
  await logIn(page, 'diego');
  await see(page, diego.user.name);
  await page.unrouteAll();
  await page.clock.fastForward(30_000);
  await untilAllSynced(page);

  const [{ id }] = await storedSessions(page);
  assert.equal((await ana.api('GET', `/sessions/${id}`)).userId, ana.user.id);
  await assert.rejects(diego.api('GET', `/sessions/${id}`), { status: 404 });
});

test('a workout whose app was killed mid-set reaches its owner as aborted', async (t) => {
  const { page, server } = await openTablet(t);
  const ana = await server.signIn('ana');
  await scanQr(page, ana);
  await chooseFunction(page);
  await startWorkout(page);
  await lift(page, { reps: 3 });

  await page.reload();
  await qrCode(page).waitFor();
  await untilAllSynced(page);
  const [{ id }] = await storedSessions(page);
  const { userId, totalReps, state, endReason } = await ana.api('GET', `/sessions/${id}`);
  assert.deepEqual(
    { userId, totalReps, state, endReason },
    { userId: ana.user.id, totalReps: 3, state: 'aborted', endReason: 'interrupted' },
  );
});

test('a tablet revoked mid-set lets the set end, says so, and keeps the workout', async (t) => {
  const { page, server } = await openTablet(t);
  const [ana, admin] = await Promise.all(['ana', 'admin'].map(server.signIn));
  await scanQr(page, ana);
  await chooseFunction(page);
  await startWorkout(page, { targetSets: 1, targetReps: 2 });
  const { config } = await page.evaluate(() => JSON.parse(localStorage.station).value);
  await admin.api('DELETE', `/tablets/${config.tabletId}`);
  await lift(page, { reps: 2 });

  await see(page, /did not accept your workout/);
  await see(page, 'This tablet’s access was revoked');
  await page.reload();
  await see(page, 'This tablet’s access was revoked');
  await checkAccessibility(page);
  const kept = (await storedSessions(page)).map((s) => [s.userId, s.totalReps, s.syncState]);
  assert.deepEqual(kept, [[ana.user.id, 2, 'pending']]);
});

test('a refused workout is listed for the admin with its reason, and can be retried', async (t) => {
  const { page, server } = await openTablet(t);
  const json = { error: 'invalid_request', message: 'restS is too long.', field: 'restS' };
  const headers = { [VERSION_HEADER]: (await server.api('GET', '/health')).version };
  await page.route('**/sessions', (route) => route.fulfill({ status: 400, headers, json }));
  await press(page, 'Anonymous');
  await trainBriefly(page);
  await see(page, 'Kept here but not uploaded: tell the staff');
  await press(page, 'Done');
  await page.unrouteAll();

  await openAdmin(page, server.demo);
  await see(page, /Set aside: the server did not accept restS/);
  await checkAccessibility(page);
  await page.route('**/sessions', (route) => route.fulfill({ body: '<h1>Free Wi-Fi</h1>' }));
  await press(page, 'Retry now');
  await see(page, 'Something other than the Gym Station server answered.');
  await see(page, '1 waiting');
  await page.unrouteAll();
  await see(page, 'All uploaded');
  assert.equal((await storedSessions(page))[0].syncState, 'synced');
});

test('a failed write is told while lifting, and never beside "Saved"', async (t) => {
  const { page } = await openTablet(t);
  await press(page, 'Anonymous');
  await chooseFunction(page);
  await startWorkout(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await lift(page, { reps: 1 });
  await see(page, /could not store the workout/);
  await press(page, 'End');
  await see(page, 'Saved anonymously');
  assert.equal(await page.getByText(/could not store/).count(), 0);
});
