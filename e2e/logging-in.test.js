import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { checkAccessibility, openTablet } from './support/browser.js';
import {
  confirmQr,
  idField,
  logIn,
  logInOnPhone,
  openOnPhone,
  passwordField,
  qrCode,
  readQr,
  scanQr,
  seeHeading,
  untilNewCode,
} from './support/login.js';
import { button, press, see } from './support/workout.js';

test('the form takes an ID as people type it, and says how long a 429 lasts', async (t) => {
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

  await page.route('**/auth/login', (route) =>
    route.fulfill({ status: 429, headers: { 'retry-after': '42' }, json: { error: 'slow_down' } }),
  );
  await logIn(page, 'ana');
  await see(page, /Wait [234]\d s/);
  assert.equal(await page.getByText('Offline').count(), 0);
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

test('a scan outlasts the next code, and dies when someone else begins', async (t) => {
  const { page, server } = await openTablet(t);
  const { user } = await server.signIn('ana');
  const phone = await openOnPhone(page.context().browser(), await readQr(page));

  await untilNewCode(page, () => page.clock.fastForward(60_000));
  await logInOnPhone(phone, 'ana');
  await seeHeading(phone, `You’re in, ${user.name}`);
  await see(page, user.name);
  await press(page, 'Not me');

  await phone.goto((await readQr(page)).href);
  await button(phone, 'Log in on this machine').waitFor();
  const withdrawn = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await press(page, 'Anonymous');
  await withdrawn;
  await logInOnPhone(phone, 'ana');
  await seeHeading(phone, 'This code has expired');
  await see(page, 'Training anonymously');
});

test('with the socket dropped, polling carries the scan and the socket is retried', async (t) => {
  const sockets = new EventEmitter();
  const dropSockets = (page) =>
    page.routeWebSocket('**/ws', (socket) => {
      sockets.emit('attempt');
      socket.close();
    });
  const { page, server } = await openTablet(t, { beforeLoad: dropSockets });
  const ana = await server.signIn('ana');

  await readQr(page);
  await once(sockets, 'attempt', { signal: AbortSignal.timeout(60_000) });
  await once(sockets, 'attempt', { signal: AbortSignal.timeout(60_000) });
  await scanQr(page, ana);
  await see(page, ana.user.name);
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

test('a password leaves the form as it is sent, whatever becomes of the call', async (t) => {
  const { page } = await openTablet(t);
  const requested = new Promise((resolve) => page.route('**/auth/login', resolve));
  await passwordField(page).fill('lift');
  await press(page, 'Show what is typed');
  await logIn(page, 'ana');
  await requested;
  await button(page, 'Show what is typed').waitFor();
  assert.equal(await passwordField(page).inputValue(), '');

  await page.route('**/challenges', (route) => route.abort());
  await passwordField(page).fill('typed again');
  await page.clock.fastForward(10_000);
  await see(page, 'Offline – anonymous only');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await qrCode(page).waitFor();
  assert.equal(await passwordField(page).inputValue(), '');
});

test('a minute after someone leaves, their typing, tries and language are gone', async (t) => {
  const { page } = await openTablet(t);
  await logIn(page, 'ana', 'wrong');
  await see(page, '4 tries left.');
  await passwordField(page).fill('lift-he');
  await press(page, 'Show what is typed');
  await page.getByRole('radio', { name: 'Español' }).click();

  await page.clock.fastForward(30_000);
  assert.equal(await page.getByLabel('ID o correo').inputValue(), 'ana');
  await page.clock.fastForward(30_000);
  await button(page, 'Show what is typed').waitFor();
  assert.deepEqual(
    [await idField(page).inputValue(), await passwordField(page).inputValue()],
    ['', ''],
  );
  await logIn(page, 'diego', 'a typo');
  await see(page, '4 tries left.');
});
