import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../core/test/truth.js';
import { checkAccessibility, openTablet, VIEWPORTS } from './support/browser.js';
import {
  beginAnonymously,
  button,
  lift,
  press,
  readFigure,
  readSetTable,
  see,
  simulate,
  startWorkout,
} from './support/workout.js';

const recordSpeech = (page) =>
  page.addInitScript(() => {
    window.spoken = [];
    window.speechSynthesis.speak = ({ text }) => window.spoken.push(text);
  });

const chips = async (page) =>
  (await page.getByRole('status', { name: 'Last rep' }).innerText()).match(/[A-Za-z ]+/g);

test('Setup starts from its defaults, stops at its limits, and explains a bad load', async (t) => {
  const { page } = await openTablet(t);
  await beginAnonymously(page);
  await see(page, '3 sets of 10 reps');
  await see(page, 'Measured load · 60 s rest between sets');

  const limits = [
    ['Decrease reps', '3 sets of 1 rep'],
    ['Increase reps', '3 sets of 50 reps'],
    ['Decrease sets', '1 set of 50 reps'],
    ['Increase sets', '10 sets of 50 reps'],
    ['Decrease rest', /· 15 s rest/],
    ['Increase rest', /· 300 s rest/],
  ];
  for (const [stepper, plan] of limits) {
    await button(page, stepper).hover();
    await page.mouse.down();
    await see(page, plan);
    await page.mouse.up();
    assert.ok(await button(page, stepper).isDisabled());
  }

  await page.getByLabel('Load in kg').fill('heavy');
  await see(page, 'Type a number, such as 12.5');
  assert.ok(await button(page, 'Start').isDisabled());
  await page.getByLabel('Load in kg').fill('12,5');
  await see(page, '12.5 kg · 300 s rest between sets');
});

test('each rep is judged on screen and counted aloud, until the voice is muted', async (t) => {
  const { page } = await openTablet(t, { beforeLoad: recordSpeech });
  await beginAnonymously(page);
  await startWorkout(page);

  await lift(page, { reps: 2 });
  assert.deepEqual(await chips(page), ['Full range', 'Steady']);
  await press(page, 'Mute the count');
  await lift(page, { reps: 1, rangeCm: 20, style: 'too_fast' });
  assert.deepEqual(await chips(page), ['Short range', 'Too fast']);
  assert.deepEqual(await page.evaluate(() => window.spoken), ['Set 1', '1', '2']);
});

test('after 3 minutes with no rep, the summary scores the reps that were done', async (t) => {
  const { page } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page);
  await lift(page, { reps: 2 });
  await lift(page, { reps: 1, rangeCm: 20 });
  await lift(page, { reps: 1, rangeCm: 20, style: 'too_fast' });
  await page.clock.fastForward('03:00');

  await see(page, 'Workout ended: no rep for 3 minutes');
  assert.equal(await readFigure(page, 'Full range'), 50);
  assert.equal(await readFigure(page, 'Not too fast'), 75);
  assert.equal(await readFigure(page, 'Steady tempo'), 67);
});

test('someone who fails a set rests, lowers the load and goes on', async (t) => {
  const { page } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page, { targetSets: 2, load: '20' });
  await lift(page, { reps: 3 });
  await press(page, 'Finish set');
  await see(page, '3 of 10 reps');

  await press(page, 'Decrease next load');
  await simulate(page, 'setWeightKg', 17.5);
  await press(page, 'Skip');
  await lift(page, { reps: 2 });
  const shownJ = await readFigure(page, 'Work');
  await press(page, 'End');

  await see(page, 'Workout ended early');
  const sets = (await readSetTable(page)).map((cells) => [cells[1], cells.at(-1)]);
  assert.deepEqual(sets, [
    ['3', '20 kg'],
    ['2', '17.5 kg'],
  ]);
  assertNear(shownJ, (3 * 20 + 2 * 17.5) * 9.81 * 0.3, 2, 'work');
  assert.equal(await readFigure(page, 'Total work'), 0.28);
});

test('the calories on the live screen are those of the summary', async (t) => {
  const { page } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page);
  // 235.44 J is 0.2251 kcal, which a whole number of joules would round down.
  await lift(page, { reps: 4 });
  assert.equal(await readFigure(page, 'Energy, estimate'), 0.23);
  await press(page, 'End');
  await see(page, 'Workout ended early');
  assert.equal(await readFigure(page, 'Energy, estimate'), 0.23);
});

test('a load that is not the entered one, or is not measured, is pointed out', async (t) => {
  const { page } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page, { load: '40' });
  await lift(page, { reps: 1 });
  await see(page, 'The machine measures 20 kg, not the 40 kg entered');

  await simulate(page, 'setLoadCell', false);
  await see(page, /^No load measured/);
});

test('a set goes on after a short loss of the sensor', async (t) => {
  const { page } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page, { targetSets: 1, targetReps: 3 });
  await lift(page, { reps: 2 });
  await simulate(page, 'setPower', false);
  await page.clock.runFor(10_000);
  await see(page, 'Reconnecting…');

  await simulate(page, 'setPower', true);
  await page.getByText('Reconnecting…').waitFor({ state: 'detached' });
  await lift(page, { reps: 1 });
  await see(page, 'Workout complete');
  assert.deepEqual(await readSetTable(page), [['1', '3', '30.0 cm', '50% / 50%', '0:06', '20 kg']]);
});

test('a workout with no rep records nothing, and its summary gives way to Login', async (t) => {
  const { page } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page);
  await press(page, 'End');
  await see(page, 'Nothing was recorded');
  await checkAccessibility(page);
  const keys = await page.evaluate(() => Object.keys(localStorage));
  assert.deepEqual(
    keys.filter((key) => key.startsWith('session.')),
    [],
  );

  await page.clock.runFor(40_000);
  await page.getByText('Nothing was recorded').click();
  await page.clock.runFor(40_000);
  await see(page, 'Nothing was recorded');
  await checkAccessibility(page);
  await page.clock.runFor(21_000);
  await button(page, 'Anonymous').waitFor();
});

test('a screen that throws gives way to Login, with the workout saved', async (t) => {
  const { page, server } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page);
  await lift(page, { reps: 2 });

  // Breaks the formatting of figures, for as long as Execution is on screen.
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    // eslint-disable-next-line no-extend-native
    Number.prototype.toFixed = function (digits) {
      if (document.querySelector('[data-testid="rep-count"]')) throw new Error('Broken');
      return toFixed.call(this, digits);
    };
  });
  await lift(page, { reps: 1 });
  await button(page, 'Anonymous').waitFor();

  const admin = await server.signIn('admin');
  const [newest] = (await admin.api('GET', '/sessions?limit=1')).items;
  assert.deepEqual([newest.state, newest.totalReps, newest.anonymous], ['aborted', 2, true]);
});

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test(`every workout screen is accessible, with its controls in view (${name})`, async (t) => {
    const { page } = await openTablet(t, { viewport });
    async function check(control) {
      const { y, height } = await button(page, control).boundingBox();
      assert.ok(height >= 56 && y + height <= viewport.height, `${control} at ${y}`);
      await checkAccessibility(page);
    }
    await beginAnonymously(page);
    await check('Start');
    await startWorkout(page, { targetSets: 2, targetReps: 3, load: '40' });
    await lift(page, { reps: 2 });
    await check('End');
    await lift(page, { reps: 1 });
    await check('Skip');
    await press(page, 'End');
    await check('Done');
  });
}
