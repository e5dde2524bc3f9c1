// Execution at its fullest: long names, pounds, every chip, and each kind of message.
import { test } from 'node:test';
import { readTranslations } from '../server/src/translations.js';
import { checkAccessibility, openTablet } from './support/browser.js';
import { checkClipping } from './support/clipping.js';
import { scanQr } from './support/login.js';
import { setPlan } from './support/plan.js';
import { chooseFunction, lift, press } from './support/workout.js';

const NAME = 'Maria-Auxiliadora Łukaszewicz de Albuquerque Vasconcelos';
const SET = { kind: 'work', reps: 12, loadKg: 102.5, restS: 120 };
const PLAN = {
  sets: [{ ...SET, kind: 'warmup', reps: 3 }, { ...SET, kind: 'drop' }, ...Array(8).fill(SET)],
  tempo: { liftS: 1.5, holdS: 0.5, lowerS: 2.5 },
};

for (const [language, { setup, execution }] of Object.entries(readTranslations())) {
  test(`nothing on the live screen is clipped (${language})`, async (t) => {
    const { page, server } = await openTablet(t);
    async function check(text) {
      await page.getByText(text).first().waitFor();
      await checkClipping(page, { names: [NAME] });
    }
    const ana = await server.signIn('ana');
    await ana.api('PATCH', '/me', { name: NAME, language, weightUnit: 'lb' });
    await setPlan(server, ana, PLAN);
    await scanQr(page, ana);
    await chooseFunction(page);
    await press(page, setup.start);
    await check(execution.begin);

    await lift(page, { reps: 1, weightKg: 51 });
    await check(execution.cueDetail.wrong_load);
    await checkAccessibility(page);
    await lift(page, { reps: 2 });
    await page.getByRole('textbox').fill('1,000');
    await check(execution.next.drop);
    await checkAccessibility(page);
    await lift(page, { reps: 2 });
    await check(execution.no.uncounted_run);

    await page.getByRole('textbox').fill('225.75');
    await press(page, execution.skip);
    await lift(page, { reps: 1 });
    await check(execution.cueDetail.wrong_load);
  });
}
