import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startApi } from '../server/test/support/api.js';
import { times } from '../server/test/support/client.js';
import { rosterOf } from '../server/test/support/roster.js';
import { connectTablet } from '../server/test/support/socket.js';
import { PASSWORD } from '../server/test/support/world.js';
import { checkAccessibility, launchBrowser } from './support/browser.js';
import { logInOnPhone, openOnPhone, seeHeading, submit } from './support/login.js';
import { button, press, see } from './support/workout.js';

const browser = await launchBrowser();
after(() => browser.close());
const api = await startApi();

const open = (path, options) => openOnPhone(browser, api.origin + path, options);
const pathOf = ({ id, nonce }) => `/confirm#challenge=${id}&nonce=${nonce}`;
const seeProblem = (phone, text) => phone.getByRole('alert').getByText(text).waitFor();

async function scanAgain(phone, code) {
  const reloaded = phone.waitForResponse(`**/${code.id}/preview`);
  await phone.goto(api.origin + pathOf(code));
  await reloaded;
}

/** Has a tablet take each confirmation, and gives the ids of the people whom it let in. */
async function attend(tablet) {
  const socket = await connectTablet(api.origin, tablet);
  const userIds = [];
  const listen = async () => {
    const { type, challengeId, userId } = await socket.next();
    if (type === 'challenge.confirmed') {
      userIds.push(userId);
      await tablet.get(`/challenges/${challengeId}`);
    }
    await listen();
  };
  listen().catch(() => 'The socket closes with the server.');
  return userIds;
}

const joinCodeFor = async (gym, name) => (await rosterOf(api, gym).newEntry({ name })).joinCode;

test('a member with no app logs in on the page, where names stay text', async () => {
  const gym = await api.newGym({ name: '<i>Iron & Co</i>' });
  const ana = await gym.setMember(await api.newPerson('<b>Zoë</b> $& {{name}}'), {});
  const tablet = await gym.newTablet(await gym.newMachine('<img src=x> Press'));
  const admitted = await attend(tablet);
  const phone = await open(pathOf(await tablet.showCode()));

  await seeHeading(phone, '<img src=x> Press');
  await see(phone, '<i>Iron & Co</i>');
  for (const id of [ana.loginId, '   ']) {
    await logInOnPhone(phone, id, 'a slip of the thumb');
    await seeProblem(phone, 'Wrong ID or password');
  }
  await checkAccessibility(phone);

  const signedOut = phone.waitForResponse('**/auth/logout');
  await logInOnPhone(phone, ` ${ana.email.toUpperCase()} `, PASSWORD);
  await seeHeading(phone, `You’re in, ${ana.name}`);
  assert.deepEqual(admitted, [ana.id]);
  assert.equal((await signedOut).status(), 204);

  await phone.reload();
  await seeHeading(phone, 'This code has expired');
});

test('the page says what the tablet did, and not "You’re in" before', async () => {
  const { ana, tablet } = await api.newStation();
  const tabletDoes = {
    'The tablet did not log you in': (path) => tablet.delete(path),
    'The tablet did not answer': () => api.skipTime(12_000),
    'Look at the tablet': (path) => tablet.get(path).then(() => api.skipTime(12_000)),
  };
  for (const [heading, act] of Object.entries(tabletDoes)) {
    const code = await tablet.post('/challenges', { tabletId: tablet.id, reportsOpening: true });
    const phone = await open(pathOf(code));
    const asked = phone.waitForResponse('**/outcome');
    await logInOnPhone(phone, ana.loginId, PASSWORD);
    await asked;
    await see(phone, 'Waiting for the tablet…');
    await act(`/challenges/${code.id}`);
    await seeHeading(phone, heading);
  }
});

test('a silent server times out with the typing kept, and a lost answer is asked after', async () => {
  const { ana, tablet } = await api.newStation();
  await attend(tablet);
  const phone = await open(pathOf(await tablet.showCode()));
  await phone.clock.install();

  const hanging = new Promise((resolve) => phone.route('**/auth/login', resolve, { times: 1 }));
  await logInOnPhone(phone, ana.loginId, PASSWORD);
  await hanging;
  await phone.clock.fastForward(10_000);
  await seeProblem(phone, 'The server cannot be reached');

  await phone.route(/\/(confirm|outcome)$/, (route) => route.fetch().then(() => route.abort()));
  await press(phone, 'Log in on this machine');
  await seeHeading(phone, 'No answer from the server');
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await press(phone, 'Try again');
  await seeHeading(phone, 'You’re in');
});

test('staying signed in makes the next scan one tap, until the password changes', async () => {
  const { ana, tablet } = await api.newStation();
  await attend(tablet);
  const phone = await open(pathOf(await tablet.showCode()));
  await phone.getByLabel('Stay signed in on this phone').check();
  await logInOnPhone(phone, ana.loginId, PASSWORD);
  await seeHeading(phone, 'You’re in');

  await scanAgain(phone, await tablet.showCode());
  await press(phone, `Log in as ${ana.name}`);
  await seeHeading(phone, 'You’re in');

  await ana.put('/me/password', { currentPassword: PASSWORD, newPassword: 'another secret' });
  await scanAgain(phone, await tablet.showCode());
  await press(phone, `Log in as ${ana.name}`);
  await seeProblem(phone, 'You were signed out');
  await phone.getByLabel('Stay signed in on this phone').check();
  await logInOnPhone(phone, ana.loginId, 'another secret');
  await seeHeading(phone, 'You’re in');

  await scanAgain(phone, await tablet.showCode());
  await press(phone, 'Not you? Sign out');
  await phone.reload();
  await button(phone, 'Log in on this machine').waitFor();
});

test('a phone that has logged in before is not held up by a guesser at its address', async () => {
  const { ana, tablet } = await api.newStation();
  await attend(tablet);
  const phone = await open(pathOf(await tablet.showCode()));
  await logInOnPhone(phone, ana.loginId, PASSWORD);
  await seeHeading(phone, 'You’re in');

  const guess = () => api.anyone.send('POST', '/auth/login', { id: ana.loginId, password: 'no' });
  await times(10, guess);
  assert.equal((await guess()).status, 429);

  await scanAgain(phone, await tablet.showCode());
  await logInOnPhone(phone, ana.loginId, PASSWORD);
  await seeHeading(phone, 'You’re in');
});

test('someone from another gym is offered the code field, and gets in with no new scan', async () => {
  const { gym, tablet } = await api.newStation();
  const { ana: visitor } = await api.newStation();
  const admitted = await attend(tablet);
  const phone = await open(pathOf(await tablet.showCode()));

  await logInOnPhone(phone, visitor.loginId, PASSWORD);
  await seeHeading(phone, 'Not registered at this gym');
  await submit(phone, { 'Join code': 'AAAA-BBBB' }, 'Join and log in');
  await seeProblem(phone, 'That code is wrong, used or too old');
  await submit(phone, { 'Join code': await joinCodeFor(gym, 'Ana') }, 'Join and log in');
  await seeHeading(phone, 'You’re in');
  assert.deepEqual(admitted, [visitor.id]);
});

test('a newcomer who outlasts the scanned code is told that they have joined', async () => {
  const { gym, tablet } = await api.newStation({ name: 'Riverside' });
  const phone = await open(pathOf(await tablet.showCode()));
  await press(phone, 'New here? Use your join code');
  const password = phone.getByLabel('Choose a password');
  await password.fill(PASSWORD);
  assert.equal(await password.getAttribute('type'), 'password');
  await press(phone, 'Show what is typed');
  assert.equal(await password.getAttribute('type'), 'text');

  api.skipTime(195_000);
  const typed = { 'Join code': await joinCodeFor(gym, 'Rui Costa'), 'Choose a login ID': 'rui' };
  await submit(phone, typed, 'Join');
  await seeHeading(phone, 'This code has expired');
  await see(phone, 'You have joined Riverside. Your login ID is rui.');
  await api.signIn('rui');
});

test('the join page speaks the browser’s language, and names what is wrong', async () => {
  const { gym, ana } = await api.newStation();
  const code = await joinCodeFor(gym, 'João Silva');
  const phone = await open(`/join#code=${code}`, { locale: 'pt-BR' });
  const join = (loginId, password) =>
    submit(
      phone,
      { 'Escolha um ID de login': loginId, 'Escolha uma senha': password },
      'Matricular',
    );

  await join('joão silva', PASSWORD);
  await seeProblem(phone, 'de 2 a 64 letras ou números');
  await join('joao', 'curta');
  await seeProblem(phone, 'de 8 a 256 caracteres');
  await join(ana.loginId, PASSWORD);
  await seeProblem(phone, 'já está em uso');
  assert.equal(await phone.locator('[aria-invalid=true]').inputValue(), ana.loginId);
  await checkAccessibility(phone);
  await join('joao', PASSWORD);
  await seeHeading(phone, 'Boas-vindas, João Silva');
  assert.equal((await (await api.signIn('joao')).get('/me')).memberships[0].gymId, gym.id);
});

test('someone with an account joins a second gym, and is told of a lost answer', async () => {
  const { ana } = await api.newStation();
  const phone = await open('/join', { locale: 'de-DE' });
  await phone.getByLabel('Join code').fill(await joinCodeFor(await api.newGym(), 'Ana'));
  await press(phone, 'I already have an account');

  await phone.route('**/join', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await submit(phone, { 'Login ID or email': ana.loginId, Password: PASSWORD }, 'Join');
  await seeProblem(phone, 'The server cannot be reached');
  await press(phone, 'Join');
  await seeProblem(phone, 'Your last try may have worked');
  assert.equal((await ana.get('/me')).memberships.length, 2);
});

test('a reset code sets a password, on its own page or on the way to a machine', async () => {
  const { gym, ana, tablet } = await api.newStation();
  await attend(tablet);
  async function reset(phone, password) {
    const { code } = await gym.admin.post(`/gyms/${gym.id}/members/${ana.id}/reset-code`);
    await submit(phone, { 'Reset code': code, 'Choose a password': password }, 'Set the password');
  }

  const phone = await open('/reset');
  await reset(phone, 'her second secret');
  await see(phone, new RegExp(`Log in as ${ana.loginId}`));
  await api.signIn(ana.loginId, 'her second secret');

  await scanAgain(phone, await tablet.showCode());
  await press(phone, 'Forgot your password?');
  await reset(phone, 'her third secret');
  await seeHeading(phone, 'You’re in');
});
