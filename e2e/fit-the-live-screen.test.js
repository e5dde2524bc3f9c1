// Execution at its fullest: long names, pounds, every chip, and each kind of message.
import { test } from 'node:test';
import { readTranslations } from '../server/src/translations.js';
import { checkAccessibility, openTablet } from './support/browser.js';
import { checkClipping } from './support/clipping.js';
import { scanQr } from './support/login.js';
import { setPlan } from './support/plan.js';
import { chooseFunction, hurry, lift, press, simulate } from './support/workout.js';

const NAME = 'Maria-Auxiliadora Łukaszewicz de Albuquerque Vasconcelos';
const SET = { kind: 'work', reps: 50, loadKg: 102.5, restS: 300 };
const PLAN = {
  sets: [{ ...SET, kind: 'warmup', reps: 3 }, SET, { ...SET, kind: 'drop' }, ...Array(7).fill(SET)],
  tempo: { liftS: 1.5, holdS: 0.5, lowerS: 2.5 },
};

for (const [language, { setup, execution }] of Object.entries(readTranslations())) {
  test(`nothing on the live screen is clipped (${language})`, async (t) => {
    const { page, server } = await openTablet(t);
    async function check(...texts) {
      for (const text of texts) await page.getByText(text, { exact: true }).first().waitFor();
      await checkClipping(page, { names: [NAME] });
      if (language === 'en') await checkAccessibility(page);
    }
    const loadField = page.getByRole('textbox');
    const ana = await server.signIn('ana');
    await ana.api('PATCH', '/me', { name: NAME, language, weightUnit: 'lb' });
    await setPlan(server, ana, PLAN);
    await scanQr(page, ana);
    await chooseFunction(page);
    await press(page, setup.start);
    await check(execution.begin, execution.notMe);

    await simulate(page, 'setLoadCell', false);
    await hurry(page, 1_000);
    await lift(page, { reps: 3, style: 'tiring' });
    await check(execution.lastTime, execution.no.load_unknown);
    await simulate(page, 'setLoadCell', true);
    await press(page, execution.no.load_unknown);
    await loadField.fill('1,000');
    await check(execution.chip.short_range);

    await loadField.fill('225.75');
    await press(page, execution.skip);
    await lift(page, { reps: 1, weightKg: 51 });
    await check(execution.cueDetail.wrong_load);

    await press(page, execution.finishSet);
    await lift(page, { reps: 2 });
    await check(execution.next.drop, execution.no.uncounted_run);
    await simulate(page, 'setPower', false);
    await check(execution.setsSafe, execution.no.uncounted_run);
    await simulate(page, 'setPower', true);
    await page.getByText(execution.next.drop).waitFor();

    await press(page, execution.skip);
    await page.clock.fastForward(61_000);
    await lift(page, { reps: 2, weightKg: 80 });
    await check(execution.yes.still_you);
    await press(page, execution.finishSet);
    await check(execution.yes.still_you, execution.skip);

    await press(page, execution.skip);
    await simulate(page, 'setPower', false);
    await check(execution.reconnecting, execution.chart.tempo);
  });
}
