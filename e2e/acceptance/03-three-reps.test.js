import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../../core/test/truth.js';
import { openTablet } from '../support/browser.js';
import {
  beginAnonymously,
  lift,
  readFigure,
  readRanges,
  startWorkout,
} from '../support/workout.js';

test('3. Three anonymous reps of 30 cm are counted and measured, and work increases', async (t) => {
  const { page } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page);
  assert.equal(await readFigure(page, 'Work'), 0);

  for (const count of [1, 2, 3]) {
    await lift(page, { reps: 1 });
    assert.equal(await page.getByTestId('rep-count').innerText(), String(count));
    const [rangeCm, workJ] = [await readFigure(page, 'Range'), await readFigure(page, 'Work')];
    assertNear(rangeCm, 30, 1, 'range');
    assertNear(workJ, count * 20 * 9.81 * 0.3, 2, 'work');
  }
  assert.deepEqual(await readRanges(page), [30, 30, 30]);
});
