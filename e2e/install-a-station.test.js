import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertNear } from '../core/test/truth.js';
import { checkAccessibility, openTablet } from './support/browser.js';
import {
  choose,
  fillInOnboarding,
  findMachine,
  listMachines,
  pressGoTwice,
  setMachine,
  signInToGym,
  takeReadings,
  tapTwice,
  type,
  typeAdmin,
  typeNewPin,
} from './support/technician.js';
import {
  beginAnonymously,
  button,
  hurry,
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
  await fillInOnboarding(page, server.demo, LEG_PRESS);
  await see(page, /is still/);
  await tapTwice(page, 'Finish', 'The tablet is enrolled');
  await checkAccessibility(page);

  // The stack's 20 kg hang on the load cell, and a second tap would take them for the tare.
  await tapTwice(page, 'Calibrate now', 'Read the tare');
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

test('each step says what is wrong, going back loses nothing, and training awaits calibration', async (t) => {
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

  const posts = [];
  page.on(
    'request',
    (call) => call.method() === 'POST' && posts.push(new URL(call.url()).pathname),
  );
  await type(page, 'Gym code', ' north ');
  await typeAdmin(page, { ...admin, email: 'Admin@Example.com ' });
  await pressGoTwice(page);

  await type(page, 'Name of a new machine', 'chest press  / row 01 ');
  await press(page, 'Next');
  await see(page, /The gym already has this machine/);
  await type(page, 'Name of a new machine', '  Poulie <b>haute</b> Nº 2 ');
  await checkAccessibility(page);
  await pressGoTwice(page);
  await type(page, 'Function name', 'Tirage');
  await press(page, 'Next');
  await see(page, 'Choose a muscle group.');
  await choose(page, 'Back');
  await tapTwice(page, 'Add a second function', 'Second function');
  await type(page, 'Function name', ' tirage');
  await press(page, 'Next');
  await see(page, 'The machine already has a function of that name.');
  await type(page, 'Function name', 'Squat guidé');
  for (const option of ['Legs', 'Load up', 'The other way']) await choose(page, option);
  await checkAccessibility(page);
  for (const name of ['Back', 'Back', 'Next', 'Next', 'Next']) await press(page, name);

  await typeNewPin(page, '123');
  await type(page, 'Repeat the PIN', '1234');
  await press(page, 'Next');
  await see(page, 'Enter 4 to 6 digits.');
  await see(page, 'The two PINs differ.');
  await checkAccessibility(page);
  await typeNewPin(page, '004711');
  await pressGoTwice(page);

  await choose(page, 'DFS-B5E4');
  await press(page, 'Finish');
  await hurry(page, 12_000);
  await page.getByRole('alert').getByText('DFS-B5E4 does not answer').waitFor();
  await choose(page, 'DFS-3C09');
  await see(page, 'DFS-3C09 is still. Move the machine.');
  await setMachine(page, 'moveTo', 5);
  await see(page, 'DFS-3C09 is still. Move the machine.');
  await choose(page, 'DFS-7A21');
  const sensors = (await page.getByRole('radio').allInnerTexts()).join().match(/DFS-\w+/g);
  assert.deepEqual(sensors, ['DFS-7A21', 'DFS-3C09', 'DFS-B5E4']);
  await see(page, 'DFS-7A21 is still. Move the machine.');
  await simulate(page, 'moveTo', 10);
  await see(page, 'DFS-7A21 has moved');
  await checkAccessibility(page);

  const logout = page.waitForResponse('**/auth/logout');
  await button(page, 'Finish').dblclick();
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
  assert.deepEqual(posts, ['/gyms/lookup', '/auth/login', '/machines', '/tablets', '/auth/logout']);

  await press(page, 'Later');
  await beginAnonymously(page, 'Tirage');
  await see(page, 'Machine needs calibration');
  assert.ok(await button(page, 'Start').isDisabled());
});

test('the admin’s password is left neither by a failure nor by walking away', async (t) => {
  const { page, server } = await openTablet(t, { unboxed: true });
  const { admin } = server.demo;
  const emptied = (label, kind) =>
    page.locator(`[aria-label="${label}"][type=${kind}][value=""]`).waitFor();

  await simulate(page, 'setNetwork', false);
  await press(page, 'Show what is typed');
  await signInToGym(page, server.demo);
  await see(page, 'The server cannot be reached.');
  await emptied('Admin password', 'password');

  await type(page, 'Admin password', admin.password);
  await press(page, 'Show what is typed');
  await page.clock.fastForward('01:00');
  await emptied('Admin password', 'password');

  await simulate(page, 'setNetwork', true);
  await signInToGym(page, server.demo);
  await see(page, 'Which machine is this?');
  await page.clock.fastForward('05:00');
  await see(page, /You were signed out/);
  await emptied('Admin email', 'email');
});

test('a replacement finds its machine and takes it over, and the old tablet retires', async (t) => {
  const { page: old, server } = await openTablet(t);
  const admin = await server.signIn('admin');
  const { gymId } = await findMachine(server);
  for (const name of ['Polia 10', 'Pólia 1', 'polia 2']) {
    const functions = [{ name: 'Pulldown', muscleGroup: 'back' }];
    await admin.api('POST', '/machines', { gymId, name, functions });
  }
  await see(old, 'Anonymous');

  const unboxed = { ...server.demo, unboxed: true };
  const beforeLoad = (page) =>
    page.route('**/demo.json', (route) => route.fulfill({ json: unboxed }));
  const { page } = await openTablet(t, { server, beforeLoad });
  await signInToGym(page, server.demo);
  await type(page, 'Search the gym’s machines', 'POLIA ');
  const found = (await page.getByRole('radio').allInnerTexts()).map((row) => row.match(/\d+/)[0]);
  assert.deepEqual(found, ['1', '2', '10']);
  await press(page, 'Back');

  await fillInOnboarding(page, server.demo, { machine: 'Chest press / Row 01' });
  const retiring = old.waitForResponse((answer) => /tablets\/[^/]+$/.test(answer.url()));
  await press(page, 'Finish');
  await see(old, 'Another tablet has replaced this one.');
  await retiring;
  const { tablets } = (await listMachines(server)).find(({ id }) => id === server.demo.machineId);
  assert.deepEqual(
    tablets.map(({ replacedAt }) => replacedAt),
    [null],
  );
  await old.close();

  await press(page, 'Done');
  await beginAnonymously(page, 'Seated row');
  await liftOneRep(page);
  assertNear(await readFigure(page, 'Average range'), 30, 1);
});
