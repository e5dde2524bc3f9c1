import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet } from './support/browser.js';
import {
  enterPin,
  holdLogo,
  pressGoTwice,
  type,
  typeAdmin,
  typeNewPin,
} from './support/technician.js';
import { button, press, see, simulate } from './support/workout.js';

test('the lock outlasts a restart and a new date, and yields to the admin’s password', async (t) => {
  const { page, server } = await openTablet(t);
  const { admin, pin } = server.demo;
  await see(page, 'Anonymous');
  await holdLogo(page);
  for (const outcome of [/2 tries left/, /1 try left/, /Locked/]) {
    await type(page, 'PIN', '0000');
    await pressGoTwice(page);
    await see(page, outcome);
  }

  await page.clock.setSystemTime(Date.now() + 7 * 86_400_000);
  await page.reload();
  await see(page, 'Anonymous');
  await holdLogo(page);
  await see(page, /Locked. Try again in 4:/);

  await press(page, 'Forgot the PIN?');
  await typeNewPin(page, '902110');
  await typeAdmin(page, { ...admin, password: 'not-the-password' });
  await press(page, 'Set the PIN');
  await see(page, 'Wrong email or password.');
  await checkAccessibility(page);
  await press(page, 'Back');
  await see(page, /Locked/);

  // The form waits for the admin, but a password that is left in it does not.
  await press(page, 'Forgot the PIN?');
  await typeNewPin(page, '902110');
  await typeAdmin(page, admin);
  await page.clock.fastForward('02:00');
  await press(page, 'Set the PIN');
  await see(page, 'Enter the admin’s password.');
  await typeAdmin(page, admin);
  await press(page, 'Set the PIN');
  await press(page, 'Close');

  await see(page, 'Anonymous');
  await holdLogo(page);
  await enterPin(page, pin);
  await see(page, 'Wrong PIN. 2 tries left.');
  await press(page, 'Back');
  await see(page, 'Anonymous');
  await holdLogo(page);
  assert.equal(await page.getByText('Wrong PIN').count(), 0);
  await enterPin(page, '902110');
  await see(page, 'Admin menu');
});

test('with no sensor or radio the Admin menu still opens, and closes when left alone', async (t) => {
  const { page, server } = await openTablet(t);
  await see(page, 'Anonymous');
  await simulate(page, 'setPower', false);
  await page.clock.runFor(7_000);
  await see(page, /Connection lost · retry [3-9]/);
  await checkAccessibility(page);

  await simulate(page, 'setBluetooth', 'off');
  await see(page, 'Bluetooth is switched off');
  await holdLogo(page);
  await enterPin(page, server.demo.pin);
  await see(page, 'Admin menu');

  await page.clock.fastForward('04:00');
  assert.ok(await button(page, 'Reset the tablet').isVisible());
  await page.clock.fastForward('01:00');
  await see(page, 'Bluetooth is switched off');
});
