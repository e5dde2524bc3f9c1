import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTranslations } from '../server/src/translations.js';
import { openTablet } from './support/browser.js';
import {
  idField,
  logIn,
  qrCode,
  scanQr,
  storedSessions,
  trainBriefly,
  untilNewCode,
} from './support/login.js';
import { button, chooseFunction, press, see, simulate, startWorkout } from './support/workout.js';

test('the next person inherits neither the login, the plan nor the figures', async (t) => {
  const { page, server } = await openTablet(t);
  const { user } = await server.signIn('ana');
  await logIn(page, 'ana');
  await trainBriefly(page);
  await see(page, 'Saved to your history');
  await press(page, 'Done');
  assert.equal(await idField(page).inputValue(), '');

  await press(page, 'Anonymous');
  await chooseFunction(page);
  await button(page, 'Start').waitFor();
  assert.doesNotMatch(await page.locator('body').innerText(), new RegExp(`${user.name}|Last time`));
  // This steps from the defaults, and so fails on a plan that was left behind.
  await startWorkout(page, { targetSets: 2 });
  await press(page, 'End');
  await press(page, 'Done');

  await press(page, 'Anonymous');
  await trainBriefly(page);
  await see(page, 'Saved anonymously');
  const admin = await server.signIn('admin');
  const ownerOf = async ({ id }) => (await admin.api('GET', `/sessions/${id}`)).userId;
  const owners = await Promise.all((await storedSessions(page)).map(ownerOf));
  assert.deepEqual(owners.sort(), [user.id, null].sort());
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  assert.doesNotMatch(stored, new RegExp(`${user.id}|${user.name}`));
});

test('someone who walks away is logged out after 60 s', async (t) => {
  const { page } = await openTablet(t);
  const places = {
    'Choose your exercise': async () => {},
    Start: () => chooseFunction(page),
    'Saved to your history': () => trainBriefly(page),
  };
  for (const [landmark, goThere] of Object.entries(places)) {
    await logIn(page, 'ana');
    await goThere();
    await see(page, landmark);
    await page.clock.fastForward(60_000);
    await qrCode(page).waitFor();
    assert.equal(await idField(page).inputValue(), '');
  }
});

test('a member’s next visit offers their last workout in one tap', async (t) => {
  const { page } = await openTablet(t);
  await logIn(page, 'diego');
  await trainBriefly(page);
  await see(page, 'Saved to your history');
  await press(page, 'Done');

  await logIn(page, 'diego');
  await see(page, '2 × 20 kg');
  await chooseFunction(page);
  await press(page, 'Same again');
  await press(page, 'Start');
  await see(page, 'Set 1 of 1');
});

test('the gym’s language, a member’s own and one chosen on Login each last their time', async (t) => {
  const { en, es, pt } = readTranslations();
  const { page, server } = await openTablet(t);
  const [admin, ana, bruno] = await Promise.all(['admin', 'ana', 'bruno'].map(server.signIn));
  const { gymId } = await admin.api('GET', `/machines/${server.demo.machineId}`);
  await admin.api('PATCH', `/gyms/${gymId}`, { language: 'pt' });
  await ana.api('PATCH', '/me', { language: 'es' });
  const seeLogin = (words) => see(page, words.login.anonymous);
  await seeLogin(pt);

  await untilNewCode(page, () => assert.rejects(scanQr(page, bruno)));
  await see(page, pt.errors.not_registered);

  await scanQr(page, ana);
  await press(page, es.setup.visitor.notMe);
  await seeLogin(pt);

  await page.getByRole('radio', { name: 'English' }).click();
  await seeLogin(en);
  await scanQr(page, ana);
  await press(page, en.setup.visitor.notMe);
  await seeLogin(pt);

  await simulate(page, 'setNetwork', false);
  await page.reload();
  await see(page, pt.login.closed.title.offline);
});
