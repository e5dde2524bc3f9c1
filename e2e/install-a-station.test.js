import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../core/test/truth.js';
import { checkAccessibility, openTablet } from './support/browser.js';
import {
  choose,
  fillInOnboarding,
  findMachine,
  listMachines,
  onboard,
  openAdmin,
  setMachine,
  signInToGym,
  takeReadings,
  type,
  typeNewPin,
} from './support/technician.js';
import {
  beginAnonymously,
  button,
  lift,
  press,
  readFigure,
  see,
  simulate,
  startWorkout,
} from './support/workout.js';

const LEG_PRESS = { machine: 'Leg press 07', exercise: { name: 'Leg press', muscleGroup: 'Legs' } };

async function liftOneRep(page) {
  await startWorkout(page, { targetSets: 1, targetReps: 1 });
  await lift(page, { reps: 1, rangeCm: 30 });
  await see(page, 'Done');
}

test('from the box to a true 30 cm rep, with an unknown scale and a reversed encoder', async (t) => {
  const { page, server } = await openTablet(t, { unboxed: true });
  const hardware = { cmPerCount: 0.0137, kgPerRaw: 0.00043, tareRaw: -51_900, direction: -1 };
  await simulate(page, 'setHardware', hardware);
  await onboard(page, server.demo, LEG_PRESS);
  await checkAccessibility(page);

  await press(page, 'Calibrate now');
  await takeReadings(page);
  await setMachine(page, 'setWeightKg', 60);
  assertNear(await readFigure(page, 'Load'), 60, 0.2);
  assertNear(await readFigure(page, 'Above the start'), 40.5, 0.1);
  await checkAccessibility(page);
  await setMachine(page, 'moveTo', 0);
  await press(page, 'Save');

  await press(page, 'Anonymous');
  await liftOneRep(page);
  assertNear(await readFigure(page, 'Average range'), 30, 1);

  const { id } = (await listMachines(server)).find(({ name }) => name === LEG_PRESS.machine);
  const { calibration } = await findMachine(server, id);
  assert.equal(calibration.direction, -1);
  assertNear(calibration.cmPerCount / hardware.cmPerCount, 1, 0.002);
  assertNear(calibration.kgPerRaw / hardware.kgPerRaw, 1, 0.002);
});

test('each step says what is wrong, and going back loses nothing', async (t) => {
  const { page, server } = await openTablet(t, { unboxed: true });
  const { gymCode, admin, people } = server.demo;
  const member = { email: 'ana', password: people[0].password };

  await type(page, 'Server address', 'my gym');
  await press(page, 'Next');
  await see(page, 'Enter an address such as gym.example.com.');
  await checkAccessibility(page);
  await type(page, 'Server address', ` ${new URL(server.origin).host}/tablet/ `);
  await signInToGym(page, { gymCode: 'NOWHERE', admin });
  await see(page, 'No gym on this server has that code.');
  await signInToGym(page, { gymCode, admin: { ...admin, password: 'not-the-password' } });
  await see(page, 'Wrong email or password.');
  await signInToGym(page, { gymCode, admin: member });
  await see(page, 'This account is not an admin of Northside Strength.');
  await signInToGym(page, { gymCode: ' north ', admin: { ...admin, email: 'Admin@Example.com ' } });

  await type(page, 'Name of a new machine', 'chest press / row 01 ');
  await press(page, 'Next');
  await see(page, /The gym already has this machine/);
  await type(page, 'Name of a new machine', '  Poulie <b>haute</b> Nº 2 ');
  await checkAccessibility(page);
  await press(page, 'Next');
  await type(page, 'Function name', 'Tirage');
  await press(page, 'Next');
  await see(page, 'Choose a muscle group.');
  await choose(page, 'Back');
  await press(page, 'Add a second function');
  await choose(page, 'First function');
  await press(page, 'Next');
  await see(page, 'Second function: something is missing');
  await choose(page, 'Second function');
  const second = page.getByRole('group', { name: 'Second function' });
  await type(second, 'Function name', 'Squat guidé');
  for (const option of ['Legs', 'Load up', 'The other way']) await choose(second, option);
  await checkAccessibility(page);
  await press(page, 'Back');
  await see(page, 'Which machine is this?');
  await press(page, 'Next');
  await see(page, 'What does it train?');
  await press(page, 'Next');

  await typeNewPin(page, '123');
  await type(page, 'Repeat the PIN', '1234');
  await press(page, 'Next');
  await see(page, 'Enter 4 to 6 digits.');
  await see(page, 'The two PINs differ.');
  await checkAccessibility(page);
  await typeNewPin(page, '004711');
  await press(page, 'Next');

  await choose(page, 'DFS-7A21');
  const sensors = (await page.getByRole('radio').allInnerTexts()).join().match(/DFS-\w+/g);
  assert.deepEqual(sensors, ['DFS-7A21', 'DFS-3C09', 'DFS-B5E4']);
  await see(page, 'DFS-7A21 is still. Move the machine.');
  await simulate(page, 'moveTo', 10);
  await see(page, 'DFS-7A21 has moved');
  await checkAccessibility(page);

  const logout = page.waitForResponse('**/auth/logout');
  await press(page, 'Finish');
  const token = (await logout).request().headers().authorization.replace('Bearer ', '');
  await assert.rejects(server.api('GET', '/me', { token }), { status: 401 });
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const secret of [token, admin.password, '004711']) assert.ok(!stored.includes(secret));

  const made = (await listMachines(server)).find(({ name }) => name === 'Poulie <b>haute</b> Nº 2');
  assert.deepEqual(
    made.functions.map((each) => [each.name, each.muscleGroup, each.startsAt, each.reversed]),
    [
      ['Tirage', 'back', 'bottom', false],
      ['Squat guidé', 'legs', 'top', true],
    ],
  );
});

test('an attempt cut short by a lost answer and a restart makes no second machine', async (t) => {
  const { page, server } = await openTablet(t, { unboxed: true });
  const countBefore = (await listMachines(server)).length;
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await fillInOnboarding(page, server.demo, LEG_PRESS);

  await page.route(`${server.origin}/machines`, (route) => route.abort(), { times: 1 });
  await press(page, 'Finish');
  await see(page, 'The server cannot be reached.');
  await page.route(`${server.origin}/machines`, loseAnswer, { times: 1 });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/machines')),
    press(page, 'Finish'),
  ]);
  assert.equal((await listMachines(server)).length, countBefore + 1);

  await page.reload();
  await onboard(page, server.demo, { ...LEG_PRESS, machine: 'Leg press 08' });
  const names = (await listMachines(server)).map(({ name }) => name);
  assert.equal(names.length, countBefore + 1);
  assert.ok(names.includes('Leg press 08'));
});

test('a replacement tablet takes over a machine with its functions and calibration', async (t) => {
  const { page, server } = await openTablet(t);
  await openAdmin(page, server.demo);
  await see(page, /on the server/);
  const countBefore = (await listMachines(server)).length;

  // From here on the browser is a new tablet, with nothing stored.
  const unboxed = { ...server.demo, unboxed: true };
  await page.route('**/demo.json', (route) => route.fulfill({ json: unboxed }));
  await page.reload();
  await onboard(page, server.demo, { machine: 'Chest press / Row 01' });
  await press(page, 'Done');
  await beginAnonymously(page, 'Seated row');
  await liftOneRep(page);
  assertNear(await readFigure(page, 'Average range'), 30, 1);
  assert.equal((await listMachines(server)).length, countBefore);
});

test('a station that puts calibration off lets nobody train', async (t) => {
  const { page, server } = await openTablet(t, { unboxed: true });
  await onboard(page, server.demo, LEG_PRESS);
  await press(page, 'Later');
  await press(page, 'Anonymous');
  await see(page, 'Machine needs calibration');
  assert.ok(await button(page, 'Start').isDisabled());
});
