import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../../server/test/support/api.js';
import { bearer } from '../../server/test/support/client.js';
import { fleetOf } from '../../server/test/support/machines.js';
import { FUNCTIONS, PASSWORD } from '../../server/test/support/world.js';
import { signInAdmin } from '../../tablet/services/station/signInAdmin.js';
import { createOnboarding } from '../../tablet/services/technician/createOnboarding.js';
import { holdAnswer, launch, loseAnswer, newGym, PIN, SENSOR, spoil } from './stationRig.js';

const api = await startApi();

const textOf = (store) => [...store.values()].join();
const isSignedIn = async ({ connection: { token } }) =>
  (await api.anyone.send('GET', '/me', undefined, bearer(token))).status === 200;

/** Each machine's name, its first function's, and its number of tablets. */
const outlineOf = async (gym) =>
  (await fleetOf(gym)).map(({ name, functions, tablets }) => [
    name,
    functions[0].name,
    tablets.length,
  ]);

/** A new tablet, taken through onboarding as far as Finish. */
async function onboard(gym, machineName) {
  const station = await launch();
  const onboarding = createOnboarding({ technician: { finishOnboarding: station.enrol } });
  await onboarding.signIn(gym.login);
  for (const answers of [{ machineName }, { firstFunction: FUNCTIONS[0] }, { pin: PIN }]) {
    onboarding.next(answers);
  }
  return { ...onboarding, station, finish: () => onboarding.finish({ sensor: SENSOR }) };
}

test('only the tablet’s token and a salted PIN hash are kept, and only in secure storage', async () => {
  const gym = await newGym(api);
  const { station, getState, finish } = await onboard(gym, 'Press');
  const { admin } = getState();
  await finish();

  const { plain, secure } = station.disk;
  const { tabletToken } = (await launch(station.disk)).connection();
  assert.equal(await isSignedIn(admin), false);
  assert.ok(textOf(secure).includes(tabletToken) && !textOf(plain).includes(tabletToken));
  for (const secret of [admin.connection.token, PASSWORD, `"${PIN}"`]) {
    assert.ok(!(textOf(plain) + textOf(secure)).includes(secret));
  }
  const hashOn = ({ disk }) => JSON.parse(disk.secure.get('station.pinHash')).value.hash;
  assert.notEqual(hashOn(station), hashOn(await gym.install()));
});

test('a reset or a reinstall removes the station’s own secrets and no others', async () => {
  const gym = await newGym(api);
  for (const wipe of [(station) => station.reset(), ({ disk }) => disk.plain.clear()]) {
    const station = await gym.install();
    station.disk.secure.set('a-workout-token', 'kept');
    await wipe(station);
    assert.equal((await launch(station.disk)).connection(), null);
    assert.deepEqual([...station.disk.secure.keys()], ['a-workout-token']);
  }
});

test('an onboarding that is left alone signs the admin out, and keeps nothing of theirs', async (t) => {
  const gym = await newGym(api);
  const { getState, timeOut } = await onboard(gym, 'Leg press');
  const { admin } = getState();
  const signingOut = holdAnswer(t, /logout/);
  timeOut();
  (await signingOut)();

  assert.equal(await isSignedIn(admin), false);
  assert.deepEqual([getState().step, getState().answers.machineName], ['gym', 'Leg press']);
  for (const secret of [PASSWORD, gym.admin.email, `"${PIN}"`]) {
    assert.ok(!JSON.stringify(getState()).includes(secret));
  }
});

test('every page of a large gym’s machines is offered', async () => {
  const gym = await newGym(api);
  for (let count = 0; count < 55; count += 1) await gym.newMachine();
  assert.equal((await signInAdmin(gym.login)).machines.length, 55);
});

test('a Finish that fails twice and then works leaves one machine with one tablet', async (t) => {
  const gym = await newGym(api);
  const { station, finish } = await onboard(gym, 'Press');
  for (const route of [/POST \/machines/, /POST \/tablets/]) {
    const mend = spoil(t, route, loseAnswer);
    await assert.rejects(finish(), { isOffline: true });
    mend();
  }
  await finish();
  await station.refresh();
  assert.equal(station.getState().revoked, false);
  assert.deepEqual(await outlineOf(gym), [['Press', 'Chest press', 1]]);
});

test('after a failed Finish, a try for another machine leaves the first as it is', async (t) => {
  const gym = await newGym(api);
  const { station, finish } = await onboard(gym, 'Press');
  const mend = spoil(t, /POST \/machines/, loseAnswer);
  await assert.rejects(finish(), { isOffline: true });
  mend();
  await gym.enrol(station, { name: 'Row', functions: [FUNCTIONS[1]] });
  assert.deepEqual(await outlineOf(gym), [
    ['Row', 'Seated row', 1],
    ['Press', 'Chest press', 0],
  ]);
});

test('of two tablets that onboard one machine at once, the second is sent back to choose', async () => {
  const gym = await newGym(api);
  const both = [await onboard(gym, 'Leg press'), await onboard(gym, 'leg  press')];
  await Promise.all(both.map(({ finish }) => finish()));

  const states = both.map(({ getState }) => getState());
  assert.deepEqual(states.map(({ step }) => step).sort(), ['done', 'machine']);
  assert.equal(
    states.find(({ returnReason }) => returnReason === 'name_taken').admin.machines.length,
    1,
  );
  assert.equal((await fleetOf(gym)).length, 1);
});

test('a revoked tablet stays so after a restart, until it is enrolled again', async () => {
  const gym = await newGym(api);
  const revoked = await gym.install();
  await gym.admin.delete(`/tablets/${revoked.connection().tabletId}`);
  await revoked.refresh();

  const station = await launch(revoked.disk);
  assert.equal(station.getState().revoked, true);
  let refuse;
  const lateRefusal = station.call(() => new Promise((_, reject) => (refuse = reject)));
  await station.enrolAgain(await signInAdmin(gym.login));
  await station.refresh();
  refuse({ code: 'tablet_revoked' });
  await assert.rejects(lateRefusal);
  assert.equal(station.getState().revoked, false);
});
