import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../core/test/truth.js';
import { openTablet } from './support/browser.js';
import { drawer, loadRecording, setNumber } from './support/drawer.js';
import { onboard, type } from './support/technician.js';
import {
  beginAnonymously,
  hurry,
  press,
  readCount,
  readFigure,
  readRanges,
  readSetTable,
  see,
  startWorkout,
  stopClock,
  tap,
} from './support/workout.js';

async function openMidWorkout(t, setup) {
  const { page } = await openTablet(t, { drawer: true });
  await beginAnonymously(page);
  await startWorkout(page, setup);
  await stopClock(page);
  await page.clock.runFor(500);
  return page;
}

test('dragging the handle up and letting go is a rep of the distance dragged', async (t) => {
  const page = await openMidWorkout(t);
  const handle = drawer(page).getByRole('slider', { name: 'Handle' });
  const { x, y } = await handle.boundingBox();

  await page.mouse.move(x + 20, y + 10);
  await page.mouse.down();
  for (let px = 5; px <= 90; px += 5) {
    await page.mouse.move(x + 20, y + 10 - px);
    await page.clock.runFor(40);
  }
  await page.clock.runFor(400);
  assertNear((await handle.boundingBox()).y, y - 90, 1);
  const draggedCm = Number(await handle.getAttribute('aria-valuenow'));
  await page.mouse.up();
  await page.clock.runFor(2500);

  assert.equal(await readCount(page), 1);
  assertNear(await readFigure(page, 'Range'), draggedCm, 1);
  assert.equal(await handle.getAttribute('aria-valuenow'), '0');
});

test('a played set has the weight and range typed, and stops when pressed again', async (t) => {
  const page = await openMidWorkout(t);
  await setNumber(page, 'Weight', '32,5');
  await setNumber(page, 'Rep range', '50');
  await setNumber(page, 'Rep range', '500');
  await see(page, 'Enter 1 to 60');

  await press(page, 'Clean');
  await hurry(page, 3500);
  await press(page, 'Clean');
  await hurry(page, 8000);

  assert.equal(await readCount(page), 2);
  assert.equal((await readRanges(page))[0], 50);
  assertNear(await readFigure(page, 'Work'), 2 * 32.5 * 9.81 * 0.5, 5);
});

test('each style of lifting gets its own word in the rest that follows', async (t) => {
  const wordFor = {
    'Constant tension': 'Full range on all 5 reps',
    Tiring: 'Short range on reps 4, 5',
    Squeeze: 'Lowered under control.',
    'Let go': 'The load was dropped on reps 1–5',
    'Drop set': '3 × 20 kg + 2 × 15 kg',
  };
  const page = await openMidWorkout(t, { targetSets: 6, targetReps: 5 });
  for (const [style, word] of Object.entries(wordFor)) {
    await press(page, style);
    const playing = drawer(page).getByRole('button', { name: style, pressed: true });
    while (await playing.count()) await hurry(page, 1000);
    await hurry(page, 3600);
    await see(page, word);
    await tap(page, 'Skip');
  }
});

test('one button lifts a whole workout: a warm-up, extra reps and a drop set', async (t) => {
  const setup = { targetSets: 2, targetReps: 3, restS: 15, load: '40', warmUp: true };
  const page = await openMidWorkout(t, setup);
  const [warmUpReps] = (await page.getByText(/^of \d+ reps$/).innerText()).match(/\d+/);
  await press(page, 'Whole workout');
  await hurry(page, 95_000);

  await see(page, 'Workout complete');
  assert.deepEqual(
    (await readSetTable(page)).map((cells) => [cells[1], cells.at(-1)].map(Number.parseFloat)),
    [
      [Number(warmUpReps), 20],
      [5, 40],
      [3, 40],
      [3, 30],
    ],
  );
});

test('a set follows a function that starts at the top and turns the encoder back', async (t) => {
  async function beforeLoad(_page, server) {
    const admin = await server.signIn('admin');
    const functions = [{ name: 'Leg press', muscleGroup: 'legs', startsAt: 'top', reversed: true }];
    await admin.api('PUT', `/machines/${server.demo.machineId}`, { name: 'Sled', functions });
  }
  const { page } = await openTablet(t, { drawer: true, beforeLoad });
  await press(page, 'Anonymous');
  await startWorkout(page, { targetSets: 1, targetReps: 2 });
  await page.clock.runFor(500);
  await press(page, 'Clean');
  await hurry(page, 9000);

  assert.equal(await readFigure(page, 'Total reps'), 2);
  assertNear(await readFigure(page, 'Average range'), 40, 1);
});

test('a recording plays with its own load, and a bad one names its line', async (t) => {
  const page = await openMidWorkout(t);
  await loadRecording(page, ['t_ms,cm,kg', '0,0,10', '20,high,10']);
  await see(page, /set\.csv: Line 3/);

  const cmAt = (tMs) => 100 + 12.5 * (1 - Math.cos((Math.PI * tMs) / 1000));
  const rows = Array.from(
    { length: 301 },
    (_, i) => `${5000 + i * 20},${cmAt(i * 20).toFixed(2)},60`,
  );
  await loadRecording(page, ['t_ms,cm,kg', ...rows]);
  await drawer(page).getByRole('button', { name: 'Recording', pressed: true }).waitFor();
  await hurry(page, 7500);

  assert.equal(await readCount(page), 3);
  assertNear(await readFigure(page, 'Work'), 3 * 60 * 9.81 * 0.25, 9);
  assert.equal(await drawer(page).getByRole('alert').count(), 0);
});

test('the drawer alone is enough to calibrate an unboxed tablet', async (t) => {
  const { page, server } = await openTablet(t, { drawer: true, unboxed: true });
  async function set(label, text) {
    await setNumber(page, label, text);
    await page.clock.runFor(1000);
  }
  const exercise = { name: 'Curl', muscleGroup: 'Arms' };
  await onboard(page, server.demo, { machine: 'Curl 01', exercise });
  await press(page, 'Calibrate now');
  await see(page, 'Connected');

  await set('Weight', '0');
  await press(page, 'Read the tare');
  await type(page, 'Known weight', '20');
  await set('Weight', '20');
  await press(page, 'Read the weight');
  await press(page, 'Mark the start');
  await type(page, 'Distance lifted', '50');
  await set('Hold at', '50');
  await press(page, 'Read the distance');
  await press(page, 'Save');

  await press(page, 'Anonymous');
  await startWorkout(page, { targetSets: 1, targetReps: 1 });
  await press(page, 'Clean');
  await hurry(page, 8000);
  const stillPlaying = drawer(page).getByRole('button', { name: 'Clean', pressed: true });
  assert.equal(await stillPlaying.count(), 0, 'The set has the one rep that Setup asked for.');
  // The set began by lowering the handle, which calibration had left at 50 cm.
  assert.equal(await drawer(page).getByLabel('Hold at').inputValue(), '0');
  assertNear(await readFigure(page, 'Average range'), 40, 1);
});
