import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet } from './support/browser.js';
import {
  confirmQr,
  idField,
  logIn,
  passwordField,
  qrCode,
  readQr,
  scanQr,
} from './support/login.js';
import { button, press, see } from './support/workout.js';

async function untilNewCode(page, cause) {
  const drawing = await qrCode(page).innerHTML();
  await cause();
  await page.waitForFunction((old) => !document.body.innerHTML.includes(old), drawing);
}

test('a member logs in with an ID as people type it, and "Not me" leaves', async (t) => {
  const { page, server } = await openTablet(t);
  const { user } = await server.signIn('ana');
  await press(page, 'Log in');
  await see(page, 'Enter your ID or email.');
  await see(page, 'Enter your password.');

  await idField(page).fill(' Ana ');
  await page.keyboard.press('Enter');
  await page.keyboard.type('lift-heavy');
  await page.keyboard.press('Enter');
  await see(page, user.name);
  await press(page, 'Not me');
  assert.equal(await idField(page).inputValue(), '');
});

test('a non-member’s scan is turned away, and the next member’s works', async (t) => {
  const { page, server } = await openTablet(t);
  const [bruno, ana] = await Promise.all(['bruno', 'ana'].map(server.signIn));

  const code = await readQr(page);
  await untilNewCode(page, () => assert.rejects(confirmQr(code, bruno), { status: 403 }));
  await see(page, 'Not registered at this gym');
  await scanQr(page, ana);
  await see(page, ana.user.name);
});

test('a code scanned just before it changes still logs in', async (t) => {
  const { page, server } = await openTablet(t);
  const ana = await server.signIn('ana');
  const scanned = await readQr(page);

  await untilNewCode(page, () => page.clock.fastForward(60_000));
  assert.notEqual((await readQr(page)).href, scanned.href);
  await confirmQr(scanned, ana);
  await see(page, ana.user.name);
});

test('a scan that is confirmed after someone else has begun changes nothing', async (t) => {
  const { page, server } = await openTablet(t);
  const [ana, diego] = await Promise.all(['ana', 'diego'].map(server.signIn));
  const anasCode = await readQr(page);

  await press(page, 'Anonymous');
  await confirmQr(anasCode, ana);
  await page.clock.runFor(3_000);
  await see(page, 'Training anonymously');

  await press(page, 'Log in');
  await scanQr(page, diego);
  await see(page, diego.user.name);
});

test('with the socket dropped, polling carries the scan and the socket is retried', async (t) => {
  let attempts = 0;
  const dropSockets = (page) =>
    page.routeWebSocket('**/ws', (socket) => {
      attempts += 1;
      socket.close();
    });
  const { page, server } = await openTablet(t, { beforeLoad: dropSockets });
  const ana = await server.signIn('ana');

  await readQr(page);
  await page.clock.runFor(4_000);
  await scanQr(page, ana);
  await see(page, ana.user.name);
  assert.ok(attempts > 1);
});

test('five wrong passwords lock the form, past a restart, but not the other ways in', async (t) => {
  const { page, server } = await openTablet(t);
  const ana = await server.signIn('ana');
  for (const triesLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await logIn(page, 'diego', 'wrong');
    await see(page, `${triesLeft} left.`);
  }
  await logIn(page, 'diego', 'wrong');
  await see(page, /Form locked for \d+ s/);
  await checkAccessibility(page);

  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.reload();
  await see(page, /Form locked for \d+ s/);
  assert.equal(await button(page, 'Log in').isDisabled(), true);
  await press(page, 'Anonymous');
  await press(page, 'Log in');
  await scanQr(page, ana);
  await press(page, 'Not me');

  await page.clock.fastForward(60_000);
  await logIn(page, 'ana');
  await see(page, ana.user.name);
});

test('a 429 says how long to wait, and is not taken for being offline', async (t) => {
  const { page } = await openTablet(t);
  await page.route('**/auth/login', (route) =>
    route.fulfill({ status: 429, headers: { 'retry-after': '42' }, json: { error: 'slow_down' } }),
  );
  await logIn(page, 'ana');
  await see(page, /Wait 42 s/);
  assert.equal(await page.getByText('Offline').count(), 0);
});

test('half-typed text is cleared after 60 s untouched', async (t) => {
  const { page } = await openTablet(t);
  await idField(page).fill('ana');
  await passwordField(page).fill('lift-he');
  await press(page, 'Show what is typed');

  await page.clock.fastForward(30_000);
  assert.equal(await idField(page).inputValue(), 'ana');
  await page.clock.fastForward(30_000);
  await button(page, 'Show what is typed').waitFor();
  assert.deepEqual(
    [await idField(page).inputValue(), await passwordField(page).inputValue()],
    ['', ''],
  );
});
