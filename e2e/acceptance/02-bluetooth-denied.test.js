import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet } from '../support/browser.js';
import { button, see, simulate } from '../support/workout.js';

test('2. With Bluetooth denied, the app opens on the locked message and a settings button', async (t) => {
  const { page } = await openTablet(t);
  await simulate(page, 'setBluetooth', 'denied');
  await page.reload();

  await see(page, 'Locked: Bluetooth permission is needed');
  await page.clock.runFor(10_000);
  assert.equal(await button(page, 'Open settings').count(), 1);
  assert.equal(await button(page, 'Anonymous').count(), 0);
  await checkAccessibility(page);

  await simulate(page, 'setBluetooth', 'on');
  await see(page, 'Anonymous');
});
