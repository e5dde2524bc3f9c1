import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkAccessibility, openTablet } from './support/browser.js';
import {
  choose,
  findMachine,
  onboard,
  openAdmin,
  revokeTablets,
  type,
  typeAdmin,
} from './support/technician.js';
import {
  beginAnonymously,
  button,
  chooseFunction,
  hurry,
  lift,
  press,
  see,
  simulate,
  startWorkout,
} from './support/workout.js';

/** Ana logs in, the network fails, and she leaves a workout of 2 reps on the tablet. */
async function leaveUnsentWorkout(page, server) {
  const ana = await server.signIn('ana');
  const newest = async () => (await ana.api('GET', '/sessions')).items[0];
  const { id: earlierId } = await newest();

  await type(page, 'ID or email', 'ana');
  await type(page, 'Password', server.demo.people[0].password);
  await press(page, 'Log in');
  await chooseFunction(page);
  await simulate(page, 'setNetwork', false);
  await startWorkout(page, { targetSets: 1, targetReps: 2 });
  await lift(page, { reps: 2 });
  await press(page, 'Done');
  return { hasArrived: async () => (await newest()).id !== earlierId };
}

test('the admin edits, deletes and adds functions, but never deletes the last', async (t) => {
  const { page, server } = await openTablet(t);
  const functionsOnServer = async () => (await findMachine(server)).functions;
  const [, row] = await functionsOnServer();
  const admin = await server.signIn('admin');
  const path = `/machines/${server.demo.machineId}`;
  await openAdmin(page, server.demo);
  await checkAccessibility(page);
  assert.equal(await button(page, 'Add a function').count(), 0);

  await press(page, 'Edit Seated row');
  await type(page, 'Function name', 'Low row');
  await choose(page, 'The other way');
  await checkAccessibility(page);
  await simulate(page, 'setNetwork', false);
  await press(page, 'Save');
  await press(page, 'New name');
  await see(page, 'The server cannot be reached.');
  await admin.api('PATCH', `${path}/functions/${row.id}`, { startsAt: 'top' });
  await simulate(page, 'setNetwork', true);
  await press(page, 'Save');
  await press(page, 'New name');

  await press(page, 'Delete Chest press');
  await checkAccessibility(page);
  await press(page, 'Cancel');
  assert.equal((await functionsOnServer()).length, 2);
  await press(page, 'Delete Chest press');
  const holding = new Promise((hold) => page.route('**/functions/*', hold, { times: 1 }));
  await press(page, 'Delete');
  const slowDeletion = await holding;
  assert.ok(await button(page, 'Delete Low row').isDisabled());
  await slowDeletion.continue();
  await see(page, 'A machine’s last function cannot be deleted.');
  assert.ok(await button(page, 'Delete Low row').isDisabled());
  assert.deepEqual(await functionsOnServer(), [
    { ...row, name: 'Low row', startsAt: 'top', reversed: true },
  ]);

  await press(page, 'Add a function');
  await type(page, 'Function name', 'Curl');
  await choose(page, 'Arms');
  await choose(page, 'The other way');
  await press(page, 'Save');
  await press(page, 'Close');
  await beginAnonymously(page, 'Curl');
  const [, curl] = await functionsOnServer();
  assert.deepEqual([curl.muscleGroup, curl.reversed], ['arms', false]);
});

test('a new exercise starts a new history, and a renamed machine leaves the old one', async (t) => {
  const { page, server } = await openTablet(t);
  const [ana, admin] = [await server.signIn('ana'), await server.signIn('admin')];
  const history = await ana.api('GET', '/sessions');
  const { id, gymId, functions } = await findMachine(server);
  await admin.api('POST', '/machines', { gymId, name: 'Cable 01', functions });
  await openAdmin(page, server.demo);

  await press(page, 'Edit Chest press');
  await type(page, 'Function name', 'seated  row');
  await press(page, 'Save');
  await see(page, 'The machine already has a function of that name.');
  await type(page, 'Function name', 'Biceps curl');
  await choose(page, 'Arms');
  for (const name of ['Save', 'Cancel', 'Save', 'New exercise', 'Rename']) await press(page, name);
  await type(page, 'Machine name', 'cable 01');
  await press(page, 'Save');
  await see(page, 'The gym already has a machine of that name.');
  await type(page, 'Machine name', 'Cable 02');
  await press(page, 'Save');
  await press(page, 'Close');
  await see(page, 'Anonymous');

  const changed = await findMachine(server);
  assert.deepEqual([changed.name, changed.functions[0].name], ['Cable 02', 'Biceps curl']);
  assert.notEqual(changed.functions[0].id, functions[0].id);
  assert.deepEqual(await ana.api('GET', '/sessions'), history);

  // The tablet waits on Login while the gym's app replaces the other function.
  const reading = page.waitForResponse(
    async (answer) => answer.url().endsWith(id) && (await answer.text()).includes('Shrug'),
  );
  const shrug = { name: 'Shrug', muscleGroup: 'shoulders', replaces: functions[1].id };
  await admin.api('POST', `/machines/${id}/functions`, shrug);
  await reading;
  await beginAnonymously(page, 'Shrug');
});

test('pairing another sensor asks first, and calls for a new calibration', async (t) => {
  const { page, server } = await openTablet(t);
  await openAdmin(page, server.demo);
  await press(page, 'Re-pair');
  await choose(page, 'DFS-B5E4');
  await press(page, 'Pair');
  await hurry(page, 12_000);
  await page.getByRole('alert').getByText('DFS-B5E4 does not answer').waitFor();
  await choose(page, 'DFS-3C09');
  await press(page, 'Pair');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await see(page, 'Connected');
  await see(page, 'Calibrated');

  await press(page, 'Re-pair');
  await choose(page, 'DFS-3C09');
  await press(page, 'Pair');
  await press(page, 'Change sensor');
  await see(page, 'Needs calibration');
  await page.reload();
  await see(page, 'Sensor DFS-3C09');
});

test('a revoked tablet is enrolled again, and its waiting workout uploads', async (t) => {
  const { page, server } = await openTablet(t);
  const workout = await leaveUnsentWorkout(page, server);
  await revokeTablets(server);
  await simulate(page, 'setNetwork', true);

  await openAdmin(page, server.demo);
  await see(page, 'This tablet was revoked');
  await see(page, /^1 (waiting|set aside)$/);
  await checkAccessibility(page);
  assert.equal(await workout.hasArrived(), false);

  await press(page, 'Reset the tablet');
  await see(page, /It is revoked, so its unsent workouts cannot upload/);
  await press(page, 'Cancel');
  await press(page, 'Enrol again');
  await checkAccessibility(page);
  await typeAdmin(page, server.demo.admin);
  await press(page, 'Enrol');
  await see(page, 'All uploaded');
  await see(page, 'Calibrated');
  assert.equal(await workout.hasArrived(), true);
});

test('an unsent workout survives a reset, and reaches its owner after onboarding', async (t) => {
  const { page, server } = await openTablet(t);
  const workout = await leaveUnsentWorkout(page, server);
  await openAdmin(page, server.demo);
  await press(page, 'Reset the tablet');
  await see(page, /Unsent workouts are kept, and still reach this gym/);
  await press(page, 'Reset');
  await see(page, 'Sign in to your gym');
  // Its old token would otherwise deliver the workout before the new enrolment could.
  await revokeTablets(server);
  await simulate(page, 'setNetwork', true);
  await page.reload();
  await see(page, 'Sign in to your gym');
  assert.equal(await workout.hasArrived(), false);

  await onboard(page, server.demo, { machine: 'Chest press / Row 01' });
  await press(page, 'Done');
  await openAdmin(page, server.demo);
  await see(page, 'All uploaded');
  assert.equal(await workout.hasArrived(), true);
});
