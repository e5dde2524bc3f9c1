import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTablet } from '../support/browser.js';
import { beginAnonymously, see, simulate, startWorkout, stopClock } from '../support/workout.js';

test('4. Rest counts down from 15, then set 2 shows with set 1 still listed', async (t) => {
  const { page } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page, { targetSets: 2, targetReps: 3, restS: 15 });
  await stopClock(page);

  // The third rep is back down 6.6 s after the first began.
  await simulate(page, 'playSet', { reps: 3, rangeCm: 30 });
  await page.clock.runFor(6_600);
  const seconds = page.getByTestId('rest-seconds');
  assert.equal(await seconds.innerText(), '15');
  await page.clock.runFor(14_300);
  await seconds.getByText('1', { exact: true }).waitFor();

  await page.clock.runFor(1_000);
  await see(page, 'Set 2 of 2');
  assert.equal(await page.getByTestId('rep-count').innerText(), '0');
  const earlier = await page.getByRole('list', { name: 'Sets of this workout' }).innerText();
  assert.match(earlier, /Set 1\s+3 reps · 30\.0 cm · 20 kg/);
});
