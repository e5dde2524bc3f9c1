// The screen, the Summary and the API, each held against what the simulated stack really did.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '@gym-station/core/numbers';
import { assertNear } from '../core/test/truth.js';
import { openTablet } from './support/browser.js';
import { scanQr } from './support/login.js';
import { setPlan } from './support/plan.js';
import {
  beginAnonymously,
  button,
  chooseFunction,
  hurry,
  lift,
  liftAndGoOn,
  press,
  readCount,
  readFigure,
  readRanges,
  readSetTable,
  see,
  simulate,
  startWorkout,
  stopClock,
  tap,
  uploadedWorkout,
} from './support/workout.js';

/** The work in `sets` of `[kind, reps, kg]`, lifted 30 cm. */
const trueWorkJ = (sets) => sum(sets.map(([, reps, kg]) => reps * kg * 9.81 * 0.3));

function assertSets(recorded, lifted) {
  const toNearestHalf = (kg) => Math.round(kg * 2) / 2;
  assert.deepEqual(
    recorded.map(({ kind, reps, loadKg }) => [kind, reps.length, toNearestHalf(loadKg)]),
    lifted,
  );
}

const restSeconds = (page, seconds) =>
  page.getByTestId('rest-seconds').getByText(String(seconds), { exact: true }).waitFor();

async function startAsAna(t, setup) {
  const { page, server } = await openTablet(t);
  const ana = await server.signIn('ana');
  await scanQr(page, ana);
  await chooseFunction(page);
  await startWorkout(page, setup);
  await stopClock(page);
  return { page, server, ana };
}

test('a warm-up, extra reps, an early start and a drop set are stored as lifted', async (t) => {
  const setup = { targetSets: 3, targetReps: 4, restS: 15, load: '40', warmUp: true };
  const { page, ana } = await startAsAna(t, setup);
  await see(page, 'Target 20 kg');
  await lift(page, { reps: 3, weightKg: 20 });
  await tap(page, 'Finish set');
  await see(page, 'Next set');
  await tap(page, 'Skip');

  await liftAndGoOn(page, { reps: 6, weightKg: 40 });
  assert.equal(await readCount(page), 6);
  await see(page, '2 extra reps');
  await restSeconds(page, 15);
  await see(page, 'Load 40 kg');
  assert.deepEqual(await readRanges(page), Array(6).fill(30));

  await hurry(page, 9_000);
  await lift(page, { reps: 4, weightKg: 35 });
  await see(page, 'Set 3 done');
  assert.equal(await readCount(page), 4);
  await tap(page, 'Skip');

  await liftAndGoOn(page, { reps: 2 });
  await liftAndGoOn(page, { reps: 3, weightKg: 25 });
  assert.equal(await readCount(page), 5);
  await hurry(page, 1_000);
  await see(page, '2 × 35 kg + 3 × 25 kg');

  const lifted = [
    ['warmup', 3, 20],
    ['work', 6, 40],
    ['work', 4, 35],
    ['work', 2, 35],
    ['drop', 3, 25],
  ];
  const workJ = trueWorkJ(lifted);
  const shownJ = await readFigure(page, 'Work');
  assertNear(shownJ, workJ, workJ / 100, 'work on screen');

  const stored = await uploadedWorkout(page, ana);
  assertSets(stored.sets, lifted);
  assert.equal(Math.round(stored.totalWorkJ), shownJ);
  assert.equal(await readFigure(page, 'Total reps'), 18);
  assertNear(await readFigure(page, 'Total work'), shownJ / 1000, 0.006, 'work on the Summary');
  assert.deepEqual(
    (await readSetTable(page)).map((cells) => [cells[1], cells.at(-1)].map(Number.parseFloat)),
    lifted.map(([, reps, kg]) => [reps, kg]),
  );
});

test('rest can be lengthened, a set added, and reps lifted in rest counted or left out', async (t) => {
  const { page, ana } = await startAsAna(t, { targetSets: 2, targetReps: 2, restS: 30 });
  await liftAndGoOn(page, { reps: 2 });
  await restSeconds(page, 30);
  await hurry(page, 3_400);
  await tap(page, '+30 s');
  await restSeconds(page, 56);
  await tap(page, 'One more set');

  await lift(page, { reps: 1, weightKg: 50 });
  await see(page, '1 rep in rest was not counted');
  await tap(page, 'Leave out');
  await lift(page, { reps: 3, weightKg: 25 });
  await see(page, '3 reps in rest were not counted');
  assert.equal(await readCount(page), 2);
  await tap(page, 'Count as set 2');
  await see(page, 'Set 2 done');

  await tap(page, 'Skip');
  await see(page, 'Set 3 of 3');
  await lift(page, { reps: 2 });
  const lifted = [
    ['work', 2, 20],
    ['work', 3, 25],
    ['work', 2, 25],
  ];
  const stored = await uploadedWorkout(page, ana);
  assertSets(stored.sets, lifted);
  assertNear(stored.totalWorkJ, trueWorkJ(lifted), 5, 'work');
});

test('only a finished, accepted load is stored, and one tap takes the measured one', async (t) => {
  const { page, server } = await openTablet(t);
  await beginAnonymously(page);
  await startWorkout(page, { targetSets: 4, targetReps: 2, restS: 15, load: '40' });
  await stopClock(page);
  const loadField = page.getByLabel('Load in kg');

  await lift(page, { reps: 2, weightKg: 20 });
  await see(page, 'The machine measures 20 kg, not the 40 kg entered');
  await tap(page, 'Use 20 kg');

  await loadField.fill('3');
  await hurry(page, 12_000);
  await see(page, 'Set 2 of 4');
  await lift(page, { reps: 2, weightKg: 35 });

  await loadField.fill('');
  await loadField.pressSequentially('3555');
  await see(page, 'Type a load from 0.5 to 1000 kg');
  await tap(page, 'Skip');
  await lift(page, { reps: 2 });

  await simulate(page, 'setLoadCell', false);
  await loadField.fill('13.75');
  await tap(page, 'Skip');
  await hurry(page, 1_000);
  await see(page, 'No load measured: work uses the load entered');
  await lift(page, { reps: 2 });

  const stored = await uploadedWorkout(page, await server.signIn('admin'));
  const lifted = [20, 35, 35, 13.75].map((kg) => ['work', 2, kg]);
  assertSets(stored.sets.slice(0, 3), lifted.slice(0, 3));
  assert.equal(stored.sets[3].loadKg, 13.75);
  assertNear(stored.totalWorkJ, trueWorkJ(lifted), 6, 'work');
});

test('with no load reading, one tap makes the target the load', async (t) => {
  const { page, server } = await openTablet(t);
  const ana = await server.signIn('ana');
  await setPlan(server, ana, { sets: [{ reps: 3, loadKg: 40 }] });
  await simulate(page, 'setLoadCell', false);
  await scanQr(page, ana);
  await chooseFunction(page);
  await press(page, 'Start');
  await see(page, 'No load measured: your reps still count');
  await stopClock(page);

  await lift(page, { reps: 2 });
  await see(page, 'No load measured. Is set 1 at 40 kg?');
  assert.equal(await readFigure(page, 'Work'), 0);
  await tap(page, 'Yes, 40 kg');
  await lift(page, { reps: 1 });

  const stored = await uploadedWorkout(page, ana);
  assertSets(stored.sets, [['work', 3, 40]]);
  assertNear(stored.totalWorkJ, 353, 2, 'work');
});

test("a stranger's reps do not go into the history of a member who walked away", async (t) => {
  const { page, server, ana } = await startAsAna(t, { targetReps: 4, restS: 15 });
  await lift(page, { reps: 4 });
  await button(page, 'Not me').waitFor();
  assert.equal(await page.getByTestId('owner').innerText(), 'Ana Souza');

  await hurry(page, 12_000);
  await page.clock.fastForward(70_000);
  await lift(page, { reps: 2, weightKg: 60 });
  await see(page, 'Is this still Ana?');
  await page.getByRole('button', { name: 'Finish set' }).waitFor();
  await tap(page, 'Not me');
  await see(page, 'Training anonymously');
  await lift(page, { reps: 1 });
  assert.equal(await readCount(page), 3);
  assert.equal(await page.getByText('Ana').count(), 0);
  await tap(page, 'End');

  const strangers = await uploadedWorkout(page, await server.signIn('admin'));
  assert.equal(strangers.anonymous, true);
  assertSets(strangers.sets, [['work', 3, 60]]);
  assertSets((await uploadedWorkout(page, ana)).sets, [['work', 4, 20]]);
});
