import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openTablet } from './support/browser.js';
import { logIn, scanQr, storedSessions, trainBriefly } from './support/login.js';
import { see } from './support/workout.js';

/** Has the demo install a second tablet, on a new machine at the other gym. */
async function installAtHarbour(page, server) {
  const gymCode = 'HARBOUR';
  const admin = await server.signIn('admin');
  const gym = await server.api('POST', '/gyms/lookup', { body: { code: gymCode } });
  const machine = await admin.api('POST', '/machines', {
    gymId: gym.id,
    name: 'Leg station',
    functions: [
      { name: 'Leg press', muscleGroup: 'legs' },
      { name: 'Calf raise', muscleGroup: 'legs' },
    ],
  });
  const json = { ...server.demo, gymCode, machineId: machine.id };
  await page.route('**/demo.json', (route) => route.fulfill({ json }));
}

async function finishWorkout(page, functionName) {
  await trainBriefly(page, functionName);
  await see(page, 'Saved to your history');
  return (await storedSessions(page))[0].id;
}

test('a member of two gyms has both workouts, and their trainer sees only one', async (t) => {
  const { page: northside, server } = await openTablet(t);
  const { page: harbour } = await openTablet(t, { server, beforeLoad: installAtHarbour });
  const [ana, tomas] = await Promise.all(['ana', 'tomas'].map(server.signIn));

  await scanQr(northside, ana);
  const ids = [await finishWorkout(northside, 'Chest press')];
  await logIn(harbour, 'diego');
  await see(harbour, 'Not registered at this gym');
  await logIn(harbour, 'ana');
  ids.push(await finishWorkout(harbour, 'Leg press'));

  async function gymsSeenBy(reader) {
    const { items } = await reader.api('GET', `/sessions?userId=${ana.user.id}`);
    const todays = items.filter(({ id }) => ids.includes(id));
    return todays.map(({ gymName }) => gymName).sort();
  }
  assert.deepEqual(await gymsSeenBy(ana), ['Harbour Fitness', 'Northside Strength']);
  // Tomas trains Ana, but works at Northside alone.
  assert.deepEqual(await gymsSeenBy(tomas), ['Northside Strength']);
  await assert.rejects(tomas.api('GET', `/sessions/${ids[1]}`), { status: 404 });

  await ana.api('DELETE', '/me/trainers/tomas');
  await assert.rejects(tomas.api('GET', `/sessions/${ids[0]}`), { status: 404 });
});
