import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../core/test/truth.js';
import { openTablet } from './support/browser.js';
import { scanQr } from './support/login.js';
import { setPlan } from './support/plan.js';
import {
  chooseFunction,
  hurry,
  lift,
  liftAndGoOn,
  press,
  readChips,
  readCount,
  readFigure,
  readSetTable,
  recordSpeech,
  see,
  stopClock,
  tap,
  uploadedWorkout,
} from './support/workout.js';

const LB_KG = 0.45359237;

const planned = (kind, reps, loadKg) => ({ kind, reps, loadKg, restS: 60 });
const group = (page, name) => page.getByRole('group', { name, exact: true });
const spoken = async (page) => (await page.evaluate(() => window.spoken)).join('\n');

test("a trainer's plan is coached at the machine, and its result comes back", async (t) => {
  const { page, server } = await openTablet(t, { beforeLoad: recordSpeech });
  const [ana, tomas] = await Promise.all(['ana', 'tomas'].map(server.signIn));
  const tempo = { liftS: 1, holdS: 1, lowerS: 2 };
  const plan = await setPlan(
    server,
    ana,
    {
      sets: [planned('warmup', 2, 20), planned('work', 3, 42.5), planned('work', 5, 42.5)],
      tempo,
      stopAtSpeedLossPercent: 25,
      note: 'Seat at <b>4</b>',
    },
    tomas,
  );

  await scanQr(page, ana);
  await chooseFunction(page);
  await see(page, /Tomás Ferreira/);
  await see(page, /Seat at <b>4<\/b>/);
  await press(page, 'Start');
  await see(page, 'Target 20 kg');
  await see(page, 'Usual range');
  await page.getByTestId('tempo-path').waitFor();
  await stopClock(page);

  await liftAndGoOn(page, { reps: 1, tempo, weightKg: 15, rangeCm: 18 });
  await see(page, 'Pin is at 15 kg; the plan says 20 kg');
  await liftAndGoOn(page, { reps: 1, tempo, rangeCm: 18 });
  await see(page, 'Short of your usual range');
  assert.deepEqual(await readChips(page), ['Full range', 'Steady', 'On tempo']);
  await hurry(page, 4_000);
  await group(page, 'Next set').getByText('3 × 42.5 kg').waitFor();
  await group(page, 'Last time').waitFor();
  await tap(page, 'Skip');

  await liftAndGoOn(page, { reps: 2, tempo: { ...tempo, lowerS: 1 }, weightKg: 42.5 });
  assert.equal((await readChips(page)).at(-1), 'Quick lowering');
  await see(page, 'Lower more slowly');
  await lift(page, { reps: 1, tempo });
  await tap(page, 'Skip');

  // The same distance in 1.6 times as long is 37.5% slower.
  await liftAndGoOn(page, { reps: 3, tempo });
  await lift(page, { reps: 1, tempo: { ...tempo, liftS: 1.6 } });
  await see(page, 'A good time to stop');
  assertNear(await readFigure(page, 'Speed loss'), 37.5, 3, 'speed loss');
  await see(page, 'Set 3 of 3');
  assert.equal(await readCount(page), 4);
  assert.match(await spoken(page), /1\. Pin is at 15 kilos; the plan says 20 kilos/);
  await tap(page, 'Finish set');

  const stored = await uploadedWorkout(page, ana);
  assert.equal(stored.planId, plan.id);
  await group(page, 'New record').getByText('4 × 42.5 kg').waitFor();
  await see(page, 'Not every target met');
  assert.deepEqual(
    (await readSetTable(page)).map(([, reps]) => reps.match(/\d+/g).join(' of ')),
    ['2 of 2', '3 of 3', '4 of 5'],
  );

  const { items: plans } = await tomas.api('GET', `/users/${ana.user.id}/plans`);
  assert.deepEqual(plans.find(({ id }) => id === plan.id).lastResult, {
    sessionId: stored.id,
    plannedReps: 8,
    doneReps: 7,
    metTargets: false,
  });
  const { items: students } = await tomas.api('GET', '/me/students');
  const { flags } = students.find(({ name }) => name === ana.user.name);
  assert.deepEqual(flags.sort(), ['missed_targets', 'new_record']);
});

test('a plan runs in Portuguese and pounds, and the next member has their own', async (t) => {
  const { page, server } = await openTablet(t, { beforeLoad: recordSpeech });
  const [ana, diego] = await Promise.all(['ana', 'diego'].map(server.signIn));
  await ana.api('PATCH', '/me', { language: 'pt', weightUnit: 'lb' });
  await diego.api('PATCH', '/me', { language: 'es', weightUnit: 'kg' });
  const set = planned('work', 2, 135 * LB_KG);
  await setPlan(server, ana, { sets: [set, set] });
  await setPlan(server, diego, { sets: [planned('work', 8, 42.5)] });

  await scanQr(page, ana);
  await chooseFunction(page);
  await press(page, 'Começar');
  await see(page, 'Série 1 de 2');
  await see(page, 'Meta: 135 lb');
  await see(page, 'Carga, lb');
  await stopClock(page);
  await lift(page, { reps: 2, weightKg: 135 * LB_KG });
  assert.deepEqual(await readChips(page), ['Amplitude total', 'Constante']);
  await see(page, /2 reps · 30,0 cm · 13[45](,\d+)? lb/);

  await page.getByLabel('Carga em lb').fill('137,5');
  await tap(page, 'Pular');
  await tap(page, 'Silenciar a contagem');
  await lift(page, { reps: 2, weightKg: 137.5 * LB_KG });
  const stored = await uploadedWorkout(page, ana, 'Salvo no seu histórico');
  assertNear(stored.sets[1].loadKg, 137.5 * LB_KG, 0.001, 'the stored load');
  assert.match((await readSetTable(page))[1].at(-1), /^137,5 lb/);
  assert.match(await spoken(page), /^Série 1\. 2 repetições com 135 libras/);
  await press(page, 'Concluir');

  await see(page, 'Anonymous');
  await scanQr(page, diego);
  await chooseFunction(page);
  await press(page, 'Empezar');
  await see(page, 'Objetivo: 42,5 kg');
  assert.match(await spoken(page), /Serie 1\. 8 repeticiones con 42,5 kilos$/);
});
