import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toKg } from '@gym-station/core/units';
import { checkAccessibility, openTablet } from './support/browser.js';
import { logIn } from './support/login.js';
import { setPlan } from './support/plan.js';
import {
  beginAnonymously,
  chooseFunction,
  lift,
  press,
  readFigure,
  readSetTable,
  see,
  startWorkout,
  uploadedWorkout,
} from './support/workout.js';

const group = (page, name) => page.getByRole('group', { name, exact: true });

/** A group's lines of text, without its icons. */
const linesOf = async (page, name) => (await group(page, name).innerText()).match(/^.*\w.*$/gm);

const setsRepsAndLoads = async (page) =>
  (await readSetTable(page)).map((cells) => [cells[0], cells[1], cells.at(-1)]);

test('a planned workout is shown against its plan, last time and the records, in pounds', async (t) => {
  const { page, server } = await openTablet(t);
  const tomas = await server.signIn('tomas');
  await tomas.api('PATCH', '/me', { weightUnit: 'lb' });
  const set = { kind: 'work', reps: 3, loadKg: toKg(200, 'lb'), restS: 120 };
  const plan = await setPlan(server, tomas, { sets: [set, set, set] });

  const liftPounds = (reps, pounds) => lift(page, { reps, weightKg: toKg(pounds, 'lb') });
  async function start() {
    await logIn(page, 'tomas');
    await chooseFunction(page);
    await press(page, 'Start');
  }

  await start();
  await liftPounds(3, 200);
  await press(page, 'Skip');
  await liftPounds(1, 210);
  await liftPounds(2, 150);
  await press(page, 'End');
  await see(page, 'Saved to your history');
  assert.deepEqual(await setsRepsAndLoads(page), [
    ['1', '3\nof 3', '200 lb\nplan 200 lb'],
    ['2', '1\nof 3', '210 lb\nplan 200 lb'],
    ['2\nDrop set', '2', '150 lb'],
    ['3', '0\nof 3', '–\nplan 200 lb'],
  ]);
  assert.deepEqual(await linesOf(page, 'Plan'), ['Plan', '4 of 9 reps', 'Not every target met']);
  assert.deepEqual(await linesOf(page, 'New record'), [
    'New record!',
    'Your heaviest set',
    '1 × 210 lb',
    'Your first on this exercise',
    'Estimated one-rep max: 220 lb',
  ]);
  assert.equal(await group(page, 'Next time').count(), 0);
  await checkAccessibility(page);
  await press(page, 'Done');

  await start();
  await liftPounds(6, 200);
  for (let later = 0; later < 2; later += 1) {
    await press(page, 'Skip');
    await liftPounds(3, 200);
  }
  await see(page, 'Saved to your history');
  assert.deepEqual(await linesOf(page, 'Plan'), ['Plan', '12 of 9 reps', 'Every target met']);
  assert.deepEqual(await linesOf(page, 'Total reps'), ['Total reps', '12', '+6 on last time']);
  assert.deepEqual((await linesOf(page, 'New record')).slice(1), [
    'Your estimated one-rep max',
    '240 lb',
    'Before: 220 lb',
  ]);
  await see(page, 'Next time, try 210 lb');
  const { items } = await tomas.api('GET', `/users/${tomas.user.id}/plans`);
  assert.deepEqual([items[0].id, items[0].sets], [plan.id, plan.sets]);
  await press(page, 'Done');

  await start();
  await lift(page, { reps: 3, rangeCm: 20, weightKg: toKg(250, 'lb') });
  await press(page, 'End');
  await see(page, 'Set 1 · 20 cm, short of your usual 30 cm');
  assert.equal(await group(page, 'New record').count(), 0);
});

test('questions left open are offered again, and their answers change the record', async (t) => {
  const { page, server } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page, { targetReps: 9, load: '40' });
  await lift(page, { reps: 2, weightKg: 20 });
  await press(page, 'Finish set');
  await lift(page, { reps: 3 });
  await press(page, 'End');

  await see(page, '3 reps lifted in rest were not counted.');
  assert.deepEqual(await setsRepsAndLoads(page), [['1', '2\nof 9', '40 kg']]);
  await checkAccessibility(page);
  await press(page, 'Count as set 2');
  await see(page, 'In set 1 the machine measured 20 kg, not the 40 kg entered.');
  await press(page, 'Use 20 kg');

  const stored = await uploadedWorkout(page, await server.signIn('admin'));
  assert.deepEqual(
    stored.sets.map(({ reps, loadKg }) => `${reps.length} × ${loadKg}`),
    ['2 × 20', '3 × 20'],
  );
  assert.deepEqual(await setsRepsAndLoads(page), [
    ['1', '2\nof 9', '20 kg'],
    ['2', '3\nof 9', '20 kg'],
  ]);

  await lift(page, { reps: 2 });
  await see(page, '2 reps after the end were not counted');
  assert.equal(await readFigure(page, 'Total reps'), 5);
});

test('any number of sets is scored, and the advice names the short reps and their set', async (t) => {
  const { page } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page, { targetSets: 7, targetReps: 3 });
  for (let set = 1; set <= 7; set += 1) {
    if (set > 1) await press(page, 'Skip');
    await lift(page, { reps: set === 6 ? 1 : 3 });
    if (set === 6) await lift(page, { reps: 2, rangeCm: 15 });
  }

  await see(page, 'Set 6 · Short range on reps 2, 3');
  assert.equal(await readFigure(page, 'Full range'), 90);
  assert.equal(await readFigure(page, 'Not too fast'), 100);
  assert.equal((await readSetTable(page)).length, 7);
  assert.equal(await group(page, 'Next time').count(), 0);

  await press(page, 'Rep by rep');
  await page.getByRole('img', { name: 'Range and speed of each rep' }).getByText('Set 7').waitFor();
  await checkAccessibility(page);
});
