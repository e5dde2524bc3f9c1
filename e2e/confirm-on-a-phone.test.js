import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startApi } from '../server/test/support/api.js';
import { times } from '../server/test/support/client.js';
import { PASSWORD } from '../server/test/support/world.js';
import { checkAccessibility, launchBrowser } from './support/browser.js';

const api = await startApi();
const browser = await launchBrowser();
after(() => browser.close());

async function scanWithPhone(t, { id, nonce }) {
  const page = await browser.newPage({ viewport: { width: 360, height: 640 } });
  t.after(() => page.close());
  await page.goto(`${api.origin}/confirm#challenge=${id}&nonce=${nonce}`);
  return page;
}

async function logIn(page, loginId, password) {
  await page.getByLabel('Login ID or email').fill(loginId);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Log in on this machine' }).click();
}

const seeHeading = (page, name) => page.getByRole('heading', { name }).waitFor();

test('a member with no app logs in on the page, where names stay text', async (t) => {
  const gym = await api.newGym({ name: '<i>Iron & Co</i>' });
  const ana = await gym.setMember(await api.newPerson('<b>Zoë</b>'), {});
  const tablet = await gym.newTablet(await gym.newMachine('<img src=x> Press'));
  const code = await tablet.showCode();
  const page = await scanWithPhone(t, code);

  await seeHeading(page, '<img src=x> Press');
  await page.getByText('<i>Iron & Co</i>').waitFor();
  await logIn(page, ana.loginId, 'a slip of the thumb');
  await page.getByRole('alert').getByText('Wrong ID or password').waitFor();
  await checkAccessibility(page);

  const signedOut = page.waitForResponse('**/auth/logout');
  await logIn(page, ` ${ana.email.toUpperCase()} `, PASSWORD);
  await seeHeading(page, 'You’re in, <b>Zoë</b>');
  assert.equal((await tablet.get(`/challenges/${code.id}`)).userId, ana.id);
  assert.equal((await signedOut).status(), 204);

  await page.reload();
  await seeHeading(page, 'This code has expired');
});

test('a phone that has logged in before is not held up by a guesser at its address', async (t) => {
  const { ana, tablet } = await api.newStation();
  const page = await scanWithPhone(t, await tablet.showCode());
  await logIn(page, ana.loginId, PASSWORD);
  await seeHeading(page, 'You’re in');

  const guess = () => api.anyone.send('POST', '/auth/login', { id: ana.loginId, password: 'no' });
  await times(10, guess);
  assert.equal((await guess()).status, 429);

  const { id, nonce } = await tablet.showCode();
  await page.goto(`${api.origin}/confirm#challenge=${id}&nonce=${nonce}`);
  await seeHeading(page, 'Press 01');
  await logIn(page, ana.loginId, PASSWORD);
  await seeHeading(page, 'You’re in');
});

test('someone from another gym is told that they are not registered', async (t) => {
  const { tablet } = await api.newStation();
  const { ana: visitor } = await api.newStation();
  const page = await scanWithPhone(t, await tablet.showCode());

  await logIn(page, visitor.loginId, PASSWORD);
  await seeHeading(page, 'Not registered at this gym');

  const { id, nonce } = await tablet.showCode();
  await page.goto(`${api.origin}/confirm#challenge=${id}&nonce=${nonce}`);
  await seeHeading(page, 'Press 01');
});
