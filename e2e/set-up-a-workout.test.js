import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet } from './support/browser.js';
import { logIn } from './support/login.js';
import { setPlan } from './support/plan.js';
import {
  beginAnonymously,
  button,
  chooseFunction,
  hurry,
  lift,
  press,
  readSetTable,
  see,
  startWorkout,
  stopClock,
  uploadedWorkout,
} from './support/workout.js';

const loadField = (page) => page.getByLabel(/^Load in/);

const work = (reps, loadKg, restS) => ({ kind: 'work', reps, loadKg, restS });

test('the steppers start from their defaults, stop at their limits, and fill a list of sets', async (t) => {
  const { page, server } = await openTablet(t);
  await beginAnonymously(page);
  await see(page, '3 sets of 10 reps');
  await see(page, 'Measured load · 60 s rest between sets');
  await checkAccessibility(page);

  await loadField(page).fill('7');
  const limits = [
    ['Decrease load', /^Measured load/],
    ['Increase rest', /· 300 s rest/],
    ['Decrease rest', /· 15 s rest/],
    ['Increase reps', '3 sets of 50 reps'],
    ['Increase sets', '10 sets of 50 reps'],
    ['Decrease reps', '10 sets of 1 rep'],
    ['Decrease sets', '1 set of 1 rep'],
  ];
  for (const [stepper, outline] of limits) {
    await button(page, stepper).hover();
    await page.mouse.down();
    await see(page, outline);
    await page.mouse.up();
    assert.ok(await button(page, stepper).isDisabled(), stepper);
  }

  const refusals = [
    ['heavy', 'Type a number, such as 12.5'],
    ['3555', 'Type a load from 0.5 to 1000 kg'],
  ];
  for (const [typed, message] of refusals) {
    await loadField(page).fill(typed);
    await loadField(page).press('Enter');
    await see(page, message);
    assert.ok(await button(page, 'Start').isDisabled());
  }

  await page.getByRole('switch', { name: 'Warm-up' }).click();
  await page.getByRole('radio', { name: 'Squeeze' }).click();
  await loadField(page).fill('13,75');
  await see(page, 'After a warm-up · 13.75 kg · Lift 1 s, hold 1 s, lower 3 s');
  await press(page, 'Start');
  await lift(page, { reps: 1, weightKg: 5 });
  await press(page, 'Finish set');
  await press(page, 'Skip');
  await lift(page, { reps: 1, weightKg: 14 });

  const stored = await uploadedWorkout(page, await server.signIn('admin'));
  assert.deepEqual(stored.plannedSets, [
    { ...work(10, 5, 15), kind: 'warmup' },
    work(1, 13.75, 15),
  ]);
  assert.deepEqual(stored.tempo, { liftS: 1, holdS: 1, lowerS: 3 });
  assert.equal(stored.sets[1].loadKg, 13.75);
  assert.deepEqual(
    (await readSetTable(page)).map((cells) => [cells[0], cells.at(-1)]),
    [
      ['1\nWarm-up', '5 kg'],
      ['2', '13.75 kg'],
    ],
  );
});

test('"Last time" and "Same again" go set by set, and their loads are only targets', async (t) => {
  const { page, server } = await openTablet(t);
  await logIn(page, 'tomas');
  await chooseFunction(page);
  await startWorkout(page, { targetReps: 4 });
  for (const weightKg of [20, 40]) {
    await lift(page, { reps: 4, weightKg });
    await press(page, 'Skip');
  }
  await lift(page, { reps: 1, weightKg: 80 });
  await press(page, 'End');
  await press(page, 'Done');

  const lastTime = () => page.getByRole('group', { name: 'Last time' }).innerText();
  const asLifted = 'Last time, today\n4 × 20 kg\n4 × 40 kg\n1 × 80 kg';
  await logIn(page, 'tomas');
  assert.equal(await lastTime(), asLifted);
  await chooseFunction(page);
  assert.equal(await lastTime(), asLifted);
  await press(page, 'Same again');
  assert.deepEqual(await readSetTable(page), [
    ['1', '4 × 20 kg', '60 s'],
    ['2', '4 × 40 kg', '60 s'],
    ['3', '1 × 80 kg', '–'],
  ]);

  await press(page, 'Start');
  await lift(page, { reps: 4, weightKg: 25 });
  await press(page, 'End');
  const stored = await uploadedWorkout(page, await server.signIn('admin'));
  assert.deepEqual(stored.plannedSets, [work(4, 20, 60), work(4, 40, 60), work(1, 80, 60)]);
  assert.deepEqual([stored.sets[0].targetLoadKg, stored.sets[0].loadKg], [20, 25]);
});

test("a member sees the trainer's plan first, and the steppers are one tap away", async (t) => {
  const { page, server } = await openTablet(t);
  const [diego, tomas] = await Promise.all(['diego', 'tomas'].map(server.signIn));
  const note = '<b>Seat at 4</b> & {{name}} $t(common.done)';
  const plan = {
    sets: [{ ...work(12, 20, 45), kind: 'warmup' }, work(8, 42.5, 90), work(8, 42.5, 90)],
    tempo: { liftS: 1.5, holdS: 0, lowerS: 3 },
    stopAtSpeedLossPercent: 25,
    note,
  };
  await setPlan(server, diego, plan, tomas);

  await logIn(page, 'diego');
  const marked = page.getByRole('button').filter({ hasText: 'Your plan is ready' });
  assert.match(await marked.innerText(), /Chest press/);
  await marked.click();
  for (const text of ['Plan from Tomás Ferreira', note, 'Lift 1.5 s, lower 3 s', /falls 25%/]) {
    await see(page, text);
  }
  assert.deepEqual(await readSetTable(page), [
    ['1', '12 × 20 kg\nWarm-up', '–', '45 s'],
    ['2', '8 × 42.5 kg', '10 × 42.5 kg', '90 s'],
    ['3', '8 × 42.5 kg', '10 × 42.5 kg', '–'],
  ]);
  await checkAccessibility(page);

  await press(page, 'Set up my own');
  await loadField(page).fill('heavy');
  await press(page, 'Back to the plan');
  assert.ok(await button(page, 'Start').isEnabled());
  await press(page, 'Set up my own');
  assert.equal(await loadField(page).inputValue(), '42.5');
  await page.getByRole('switch', { name: 'Warm-up', checked: true }).click();
  await press(page, 'Start');
  await see(page, 'Set 1 of 2');
  await lift(page, { reps: 2, weightKg: 35 });
  await press(page, 'End');
  const { planId, sets } = await uploadedWorkout(page, diego);
  assert.deepEqual([planId ?? null, sets[0].targetLoadKg, sets[0].loadKg], [null, 42.5, 35]);

  await press(page, 'Done');
  await beginAnonymously(page);
  await see(page, '3 sets of 10 reps');
  assert.doesNotMatch(await page.textContent('body'), /Seat at 4|Diego|Tomás|plan|Last time/);
});

test('a double tap on the second function or on Done acts once', async (t) => {
  const { page } = await openTablet(t);
  /** The second tap comes a fifth of a second later, on a button of the screen that follows. */
  async function tapTwice(control, nextName) {
    await control.waitFor();
    await hurry(page, 600);
    await control.click();
    const { x, y, width, height } = await button(page, nextName).boundingBox();
    await hurry(page, 200);
    await page.mouse.click(x + width / 2, y + height / 2);
    await hurry(page, 600);
    assert.ok(await button(page, nextName).isVisible(), nextName);
  }

  await press(page, 'Anonymous');
  await stopClock(page);
  await tapTwice(page.getByRole('button', { name: 'Seated row' }), 'Start');

  await press(page, 'Start');
  await hurry(page, 600);
  await press(page, 'End');
  await tapTwice(button(page, 'Done'), 'Anonymous');
});
