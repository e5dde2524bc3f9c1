import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../../server/test/support/api.js';
import { fleetOf } from '../../server/test/support/machines.js';
import { startCheckIns } from '../../tablet/services/station/checkIns.js';
import { createDisk } from './disk.js';
import { sampleSession } from './sampleSession.js';
import { goOffline, holdAnswer, newGym, SCALES, spoil, unreachable } from './stationRig.js';
import { launchTablet } from './tablet.js';

const api = await startApi();

/** A calibrated tablet, alone in a new gym. Its timers move only with `pass`. */
async function setUp(t) {
  const gym = await newGym(api);
  const tablet = launchTablet(createDisk());
  await tablet.load();
  await gym.enrol(tablet.station);
  await tablet.station.saveCalibration(SCALES);

  const sensor = { status: 'connected' };
  const sensorLink = {
    getState: () => sensor,
    onSample(listener) {
      sensor.send = listener;
      return () => {};
    },
  };
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { checkIn, stop } = startCheckIns({ ...tablet, sensorLink, appVersion: '1.2.3' });
  t.after(stop);
  await checkIn();

  /** Resolves once a report has been made in that time. */
  async function pass(ms) {
    const reporting = holdAnswer(t, /report$/);
    t.mock.timers.tick(ms);
    (await reporting)();
    await checkIn();
  }

  async function train() {
    await tablet.admit();
    await tablet.save(sampleSession(tablet.identify()));
    await tablet.sessions.upload();
    tablet.visit.end();
  }

  const status = async () => (await fleetOf(gym))[0];
  return { ...tablet, gym, sensor, checkIn, pass, train, status };
}

test('the gym hears of a lost load reading or sensor within seconds', async (t) => {
  const { sensor, pass, status } = await setUp(t);
  assert.deepEqual((await status()).problems, []);
  assert.equal((await status()).tablets[0].appVersion, '1.2.3');

  sensor.send({ raw: null, overloaded: false });
  await pass(2_000);
  assert.deepEqual((await status()).problems, ['no_load_reading']);
  sensor.status = 'lost';
  await pass(2_000);
  assert.deepEqual((await status()).problems, ['sensor_lost']);
});

test('with the sensor away, a waiting calibration is still sent by the timer', async (t) => {
  const { station, sensor, pass, status } = await setUp(t);
  sensor.status = 'lost';
  await pass(2_000);
  const reconnect = goOffline(t);
  await station.saveCalibration({ ...SCALES, cmPerCount: 0.05 });
  await station.refresh();
  reconnect();
  await pass(30_000);
  assert.equal((await status()).calibration.cmPerCount, 0.05);
});

test('a queue that stands for five minutes is stuck, and a long workout is not', async (t) => {
  const tablet = await setUp(t);
  const { checkIn, sessions, status } = tablet;
  const realNow = performance.now.bind(performance);
  let skippedMs = 0;
  t.mock.method(performance, 'now', () => realNow() + skippedMs);
  async function problemsAfter(minutes) {
    await checkIn();
    skippedMs += minutes * 60_000;
    await checkIn();
    return (await status()).problems;
  }

  const mend = spoil(t, /POST \/sessions/, unreachable);
  await tablet.admit();
  const identity = tablet.identify();
  await tablet.save(sampleSession(identity, { state: 'active' }));
  assert.deepEqual(await problemsAfter(20), []);
  await tablet.save(sampleSession(identity));
  assert.deepEqual(await problemsAfter(3), []);
  assert.deepEqual(await problemsAfter(2), ['uploads_stuck']);
  mend();
  await sessions.upload();
  assert.deepEqual(await problemsAfter(0), []);
});

const WAYS_OUT = {
  tablet_replaced: (gym, machine) => gym.install(machine),
  machine_retired: (gym, { id }) => gym.admin.delete(`/machines/${id}`),
};

for (const [retirement, bringAbout] of Object.entries(WAYS_OUT)) {
  test(`${retirement}: it retires once its queue is empty and its last visitor has left`, async (t) => {
    const { gym, station, sessions, visit, checkIn, train } = await setUp(t);
    const { machine } = station.getState();
    const token = { 'x-tablet-token': station.connection().tabletToken };
    async function isEnrolledAfterCheckIn() {
      await checkIn();
      return (
        (await api.anyone.send('GET', `/machines/${machine.id}`, undefined, token)).status === 200
      );
    }

    const mend = spoil(t, /POST \/sessions/, unreachable);
    await train();
    await bringAbout(gym, machine);
    assert.equal(await isEnrolledAfterCheckIn(), true);
    assert.equal(station.getState().retirement, retirement);

    mend();
    await sessions.upload();
    visit.begin();
    assert.equal(await isEnrolledAfterCheckIn(), true);
    await train();
    assert.equal(await isEnrolledAfterCheckIn(), false);
    assert.equal((await gym.admin.get(`/sessions?machineId=${machine.id}`)).items.length, 2);
  });
}
