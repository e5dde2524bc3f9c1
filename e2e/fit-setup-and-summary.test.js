// Function select, Setup and Summary at their fullest: long names, pounds, and their messages.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTE_LENGTH } from '@gym-station/core/limits';
import { readTranslations } from '../server/src/translations.js';
import { openTablet } from './support/browser.js';
import { listClipped } from './support/clipping.js';
import { logIn } from './support/login.js';
import { setPlan } from './support/plan.js';
import { chooseFunction, lift, press, simulate } from './support/workout.js';

const PERSON = 'Maria-Auxiliadora Łukaszewicz de Albuquerque Vasconcelos';
const EXERCISE = 'Converging incline chest press with independent arms and a neutral grip';
const SET = { kind: 'work', reps: 2, loadKg: 102.4, restS: 300 };
const PLAN = {
  sets: [{ ...SET, kind: 'warmup', reps: 12 }, SET, ...Array(8).fill({ ...SET, kind: 'drop' })],
  tempo: { liftS: 1.5, holdS: 0.5, lowerS: 2.5 },
  stopAtSpeedLossPercent: 25,
  note: 'Seat at 4, elbows low.\n'.padEnd(NOTE_LENGTH.max, 'Breathe out as you push. '),
};

async function prepare(server, language) {
  const [admin, ana, tomas] = await Promise.all(['admin', 'ana', 'tomas'].map(server.signIn));
  await ana.api('PATCH', '/me', { name: PERSON, language, weightUnit: 'lb' });
  await tomas.api('PATCH', '/me', { name: PERSON });
  const { machineId, functionId } = await setPlan(server, ana, PLAN, tomas);
  await admin.api('PATCH', `/machines/${machineId}/functions/${functionId}`, { name: EXERCISE });
}

for (const [language, words] of Object.entries(readTranslations())) {
  const { setup, execution, summary } = words;

  test(`nothing is clipped before or after the lifting (${language})`, async (t) => {
    const { page } = await openTablet(t, { beforeLoad: (_, server) => prepare(server, language) });
    const faults = [];
    async function check(text) {
      await page.getByText(text).first().waitFor();
      const clipped = await listClipped(page, { names: [PERSON, EXERCISE] });
      faults.push(...clipped.map((fault) => `${text}, ${fault}`));
    }

    await logIn(page, 'ana');
    await check(setup.plan.ready);
    await chooseFunction(page, EXERCISE);
    await press(page, setup.setUpMyOwn);
    await page.getByRole('radio', { name: setup.tempo.name.squeeze }).click();
    await page.getByRole('textbox').fill('1,000');
    await check(words.format.loadProblem.too_many_decimals);

    await press(page, setup.backToPlan);
    await simulate(page, 'setPower', false);
    await check(setup.obstacle.sensorLost);
    await simulate(page, 'setPower', true);

    await press(page, setup.start);
    await lift(page, { reps: 1, weightKg: 51 });
    await press(page, execution.finishSet);
    await page.getByRole('textbox').fill('275.75');
    await press(page, execution.skip);
    await lift(page, { reps: 2, weightKg: 110, style: 'too_fast' });
    await press(page, execution.end);
    await check(summary.next.why);

    assert.deepEqual(faults, []);
  });
}
