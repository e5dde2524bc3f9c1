import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../core/test/truth.js';
import { checkAccessibility, openTablet } from './support/browser.js';
import {
  beginAnonymously,
  button,
  hurry,
  lift,
  press,
  readChips,
  readCount,
  readFigure,
  readSetTable,
  recordSpeech,
  see,
  simulate,
  startWorkout,
  stopClock,
} from './support/workout.js';

async function openMidWorkout(t, setup, options) {
  const tablet = await openTablet(t, options);
  await beginAnonymously(tablet.page);
  await startWorkout(tablet.page, setup);
  await stopClock(tablet.page);
  return tablet;
}

test('each rep is judged and counted aloud until muted, and scored after 3 idle minutes', async (t) => {
  const { page } = await openMidWorkout(t, {}, { beforeLoad: recordSpeech });
  await lift(page, { reps: 2 });
  assert.deepEqual(await readChips(page), ['Full range', 'Steady']);
  await see(page, '8 to go');

  await press(page, 'Mute the count');
  await lift(page, { reps: 1, rangeCm: 20, style: 'too_fast' });
  assert.deepEqual(await readChips(page), ['Short range', 'Too fast']);
  await see(page, 'Go all the way');
  await lift(page, { reps: 1, style: 'let_go' });
  assert.deepEqual(await readChips(page), ['Full range', 'Dropped']);
  await see(page, 'Control the way down');
  assert.deepEqual((await page.evaluate(() => window.spoken)).slice(1), ['1', '2']);

  const shownKcal = await readFigure(page, 'Energy, estimate');
  assertNear(shownKcal, (20 * 9.81 * 1.1) / 4184 / 0.25, 0.01, 'calories');
  await page.clock.fastForward('03:00');
  await page.clock.resume();
  await see(page, 'Workout ended: no rep for 3 minutes');
  assert.equal(await readFigure(page, 'Full range'), 75);
  assert.equal(await readFigure(page, 'Not too fast'), 75);
  assert.equal(await readFigure(page, 'Energy, estimate'), shownKcal);
});

test('the lifter is told of each fault, and loses at most the rep that it cut', async (t) => {
  const { page } = await openMidWorkout(t, { targetSets: 1, targetReps: 6 });
  async function duringRep(afterMs, fault, value) {
    await simulate(page, 'playSet', { reps: 1, rangeCm: 30 });
    await hurry(page, afterMs);
    await simulate(page, fault, value);
  }
  await lift(page, { reps: 2 });

  await duringRep(300, 'glitch', { cm: 20, ms: 120 });
  await hurry(page, 600);
  await see(page, 'The sensor slipped');
  await hurry(page, 3000);
  assert.equal(await readCount(page), 3);

  await duringRep(750, 'dropOut', 500);
  await hurry(page, 5000);
  await see(page, 'That rep was not counted');
  await lift(page, { reps: 1 });
  await see(page, '2 to go');

  await duringRep(1000, 'dropOut', 6000);
  await hurry(page, 4000);
  await see(page, 'Reconnecting…');
  await hurry(page, 6000);
  await see(page, 'That rep was not counted');
  await lift(page, { reps: 1 });
  assert.equal(await readCount(page), 5);

  await lift(page, { reps: 1, tempo: { liftS: 10, holdS: 0, lowerS: 10 } });
  await see(page, 'Too slow to count');
  await lift(page, { reps: 1 });
  await see(page, 'Workout complete');
  const [[, reps, range]] = await readSetTable(page);
  assert.equal(Number.parseInt(reps), 6);
  assertNear(Number.parseFloat(range), 30, 0.5, 'range');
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

  await stopClock(page);
  await page.clock.fastForward(1_000);
  await page.getByText('Nothing was recorded').click();
  await page.clock.fastForward(50_000);
  await page.getByText('Nothing was recorded').click();
  await page.clock.fastForward(50_000);
  await see(page, 'Nothing was recorded');
  await page.clock.runFor(11_000);
  await button(page, 'Anonymous').waitFor();
});

test('a screen that throws gives way to Login, with the workout saved', async (t) => {
  const { page, server } = await openMidWorkout(t);
  await lift(page, { reps: 2 });
  const uploaded = page.waitForResponse((response) => response.url().endsWith('/sessions'));

  // Breaks the formatting of figures, for as long as Execution is on screen.
  await page.evaluate(() => {
    const { get } = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        if (document.querySelector('[data-testid="rep-count"]')) throw new Error('Broken');
        return get.call(this);
      },
    });
  });
  await simulate(page, 'moveTo', 30);
  await page.clock.resume();
  await button(page, 'Anonymous').waitFor();

  await uploaded;
  const admin = await server.signIn('admin');
  const [newest] = (await admin.api('GET', '/sessions?limit=1')).items;
  assert.deepEqual([newest.state, newest.totalReps, newest.anonymous], ['aborted', 2, true]);
});
