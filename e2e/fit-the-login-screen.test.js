import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTranslations } from '../server/src/translations.js';
import { openTablet, VIEWPORTS } from './support/browser.js';
import { checkClipping } from './support/clipping.js';
import { confirmQr, readQr, untilNewCode } from './support/login.js';
import { press, see, simulate } from './support/workout.js';

const GYM = 'Associação Desportiva e Recreativa dos Trabalhadores do Porto de São Sebastião';
const MACHINE = 'Dual adjustable pulley with lat pulldown and low row, beside the north window 12';

test('Login fits every tablet in every language, with long names and its messages', async (t) => {
  const { page, server } = await openTablet(t, { viewport: VIEWPORTS.small });
  const [admin, bruno] = await Promise.all(['admin', 'bruno'].map(server.signIn));
  const { config } = await page.evaluate(() => JSON.parse(localStorage.station).value);
  await admin.api('PATCH', `/gyms/${config.gymId}`, { name: GYM });
  await admin.api('PATCH', `/machines/${config.machineId}`, { name: MACHINE });
  await see(page, MACHINE);

  async function checkEachLanguage(bringUp) {
    for (const words of Object.values(readTranslations())) {
      await page.getByRole('radio', { name: words.format.languageName }).click();
      await bringUp(words);
      await checkClipping(page, { names: [GYM, MACHINE] });
    }
  }

  await checkEachLanguage(async ({ login }) => {
    const code = await readQr(page);
    await untilNewCode(page, () => assert.rejects(confirmQr(code, bruno)));
    await press(page, login.logIn);
    await see(page, login.askAtDesk);
    await see(page, login.passwordMissing);
  });

  await simulate(page, 'setNetwork', false);
  await checkEachLanguage(({ login }) => see(page, login.closed.title.offline));

  await admin.api('DELETE', `/tablets/${config.tabletId}`);
  await simulate(page, 'setNetwork', true);
  await checkEachLanguage(({ login }) => see(page, login.closed.title.tablet_revoked));
});
