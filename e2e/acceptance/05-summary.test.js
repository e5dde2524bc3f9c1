import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTablet } from '../support/browser.js';
import {
  beginAnonymously,
  lift,
  press,
  readFigure,
  readSetTable,
  see,
  startWorkout,
} from '../support/workout.js';

test('5. Two sets of three at 20 kg and 0.3 m sum to 0.35 kJ and 0.34 kcal', async (t) => {
  const { page } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page, { targetSets: 2, targetReps: 3 });
  await lift(page, { reps: 3 });
  await press(page, 'Skip');
  await lift(page, { reps: 3 });
  await see(page, 'Workout complete');

  const totals = {
    'Total reps': 6,
    Sets: 2,
    'Average range': 30,
    'Total work': 0.35,
    'Energy, estimate': 0.34,
  };
  for (const [label, value] of Object.entries(totals)) {
    assert.equal(await readFigure(page, label), value, label);
  }
  assert.deepEqual(await readSetTable(page), [
    ['1', '3', '30.0 cm', '50% / 50%', '0:07', '20 kg'],
    ['2', '3', '30.0 cm', '50% / 50%', '0:07', '20 kg'],
  ]);
});
