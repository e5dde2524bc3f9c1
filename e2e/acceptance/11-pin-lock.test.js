import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet } from '../support/browser.js';
import { enterPin, holdLogo } from '../support/technician.js';
import { button, see } from '../support/workout.js';

test('11. Three wrong PINs lock the pad for 5 minutes', async (t) => {
  const { page, server } = await openTablet(t);
  await see(page, 'Anonymous');
  await holdLogo(page);

  await enterPin(page, '0000');
  await see(page, 'Wrong PIN. 2 tries left.');
  await checkAccessibility(page);
  await enterPin(page, '12345');
  await see(page, 'Wrong PIN. 1 try left.');
  await enterPin(page, '4321');
  await see(page, /Locked. Try again in (5:00|4:5\d)/);
  await checkAccessibility(page);

  // Left alone, the pad gives the screen back to the members.
  await page.clock.fastForward('04:15');
  await see(page, 'Anonymous');
  await holdLogo(page);
  await see(page, /Locked. Try again in 0:[1-4]\d/);
  assert.equal(await page.getByLabel('PIN', { exact: true }).count(), 0);
  assert.ok(await button(page, 'Unlock').isDisabled());

  await page.clock.fastForward('00:45');
  await enterPin(page, server.demo.pin);
  await see(page, 'Admin menu');
});
