// A station's first day, for what a browser cannot reach. Each step builds on those before it.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { scriptSet } from '@gym-station/core/simulation';
import FakeTimers from '@sinonjs/fake-timers';
import { newCertificate } from '../../server/test/support/certificate.js';
import { deploy } from '../../server/test/support/deployment.js';
import { PASSWORD } from '../../server/test/support/world.js';
import { createMachine, FACTORY_HARDWARE } from '../../tablet/simulator/machine.js';
import { DEMO_SENSOR } from '../../tablet/simulator/radio.js';
import { createTablet, launch } from './host/tablet.js';

const PIN = '907153';
const CLOCKS = [
  'Date',
  'performance',
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
];

/** A gym with a calibrated machine. The tablet reaches it by HTTPS, and the test by HTTP. */
async function openGym(t) {
  const { location, serve } = await deploy(t);
  const gym = await (await serve()).newGym();
  const press = await gym.newMachine();
  const { tareRaw, kgPerRaw, cmPerCount } = FACTORY_HARDWARE;
  await gym.admin.put(`/calibrations/${press.id}`, { tareRaw, kgPerRaw, cmPerCount });

  const { cert, key } = newCertificate(location, 'gym');
  const { origin } = await serve(['serve', '--tls-cert', cert, '--tls-key', key]);
  return { gym, press, member: await gym.newMember(), origin, certificate: readFileSync(cert) };
}

export async function liveFirstDay(t, { os, bundle }) {
  const { gym, press, member, origin, certificate } = await openGym(t);
  const clock = FakeTimers.install({
    now: Date.now(),
    toFake: CLOCKS,
    shouldClearNativeTimers: true,
  });
  t.after(() => clock.uninstall());
  const machine = createMachine();
  const tablet = createTablet({ os, bundle, clock, machine });
  const { disk, permissions, wifi } = tablet;
  let app = launch(tablet);

  async function startWorkout() {
    await app.see('Seated row');
    await app.tap('Chest press');
    await app.tap('Start');
    await app.see('Set 1 of 3');
    await app.pass(500);
  }

  async function logIn() {
    await app.see('Scan to log in');
    await app.fillIn({ 'ID or email': member.loginId, Password: PASSWORD });
    await app.tap('Log in');
  }

  function lift(reps) {
    const set = scriptSet({ reps, rangeCm: 30 });
    machine.handle.play(set);
    return app.pass(set.durationMs);
  }

  async function endWorkout() {
    await app.tap('End');
    await app.see('Done');
  }

  async function uploads() {
    const { items } = await gym.admin.get('/sessions');
    return items.map(({ userId, totalReps }) => [userId, totalReps]).reverse();
  }

  await t.test('plain HTTP is refused before anything is sent', async () => {
    await app.fillIn({
      'Server address': origin.replace('https', 'http'),
      'Gym code': gym.code,
      'Admin email': gym.admin.email,
      'Admin password': PASSWORD,
    });
    await app.tap('Next');
    await app.see('Use https');
    assert.deepEqual(wifi.urls, []);
  });

  await t.test('a certificate that the tablet does not trust is given as the cause', async () => {
    await app.fillIn({ 'Server address': origin });
    await app.tap('Next');
    await app.see('does not trust the server’s certificate');
  });

  await t.test(
    'Bluetooth is asked for at pairing, and a refusal is mended in Settings',
    async () => {
      wifi.trustedCertificate = certificate;
      await app.fillIn({ 'Admin password': PASSWORD });
      await app.tap('Next');
      await app.tap(press.name);
      await app.tap('Next');
      await app.fillIn({ 'New PIN': PIN, 'Repeat the PIN': PIN });
      assert.deepEqual(permissions.questions, []);

      permissions.willGrant = false;
      if (os === 'ios') app.bluetooth.setState('Unauthorized');
      await app.tap('Next');
      await app.see('Locked: Bluetooth permission is needed');
      const nearbyDevices = ['SCAN', 'CONNECT'].map((use) => `android.permission.BLUETOOTH_${use}`);
      assert.deepEqual(permissions.questions, os === 'android' ? [nearbyDevices] : []);

      permissions.granted = nearbyDevices;
      app.bluetooth.setState('PoweredOn');
      app.emit('appStateDidChange', { app_state: 'active' });
      await app.see(DEMO_SENSOR.name);
      await app.tap(DEMO_SENSOR.name);
      await app.see('Move the machine');
      await app.tap('Finish');
      await app.see('The tablet is enrolled');
      await app.tap('Done');
    },
  );

  await t.test('the keyboard takes the logo’s room on Login, and gives it back', async () => {
    await app.see('Scan to log in');
    const showsLogoAfter = async (event) => {
      app.emit(event, { endCoordinates: { screenY: 400, height: 400 } });
      await app.pass(100);
      return app.shows('Gym Station');
    };
    assert.equal(await showsLogoAfter('keyboardDidShow'), false);
    assert.equal(await showsLogoAfter('keyboardDidHide'), true);
  });

  await t.test('ten reps through a remount are counted, spoken and uploaded once', async () => {
    await logIn();
    await startWorkout();
    await lift(4);
    app.remount();
    await lift(5);
    assert.equal(app.read('rep-count'), '9');
    assert.deepEqual(await uploads(), []);

    await lift(1);
    await endWorkout();
    await app.see('Saved to your history');
    assert.deepEqual(await uploads(), [[member.id, 10]]);
    assert.equal(tablet.spoken.filter((words) => /^\d$/.test(words)).join(''), '123456789');

    const [{ id }] = (await member.get('/sessions')).items;
    const [{ loadKg, avgRangeCm }] = (await member.get(`/sessions/${id}`)).sets;
    assert.deepEqual([loadKg, Math.round(avgRangeCm)], [20, 30]);
    await app.tap('Done');
  });

  await t.test('tokens go only to the keychain, and no password or PIN goes anywhere', async () => {
    await logIn();
    await startWorkout();
    await lift(3);

    const keychain = [...disk.keychain].join();
    const elsewhere = [...disk.database, ...disk.files].join();
    const secrets = keychain.match(/(?<=(token|hash)":")[^"]+/gi);
    // The tablet's token, the member's for this workout, and the PIN's hash.
    assert.ok(new Set(secrets).size >= 3, keychain);
    for (const secret of [...secrets, ...wifi.tokens]) assert.ok(!elsewhere.includes(secret));
    for (const typed of [PASSWORD, `"${PIN}"`]) assert.ok(!(keychain + elsewhere).includes(typed));
  });

  await t.test('after a kill in mid-set, the reps so far reach the member’s history', async () => {
    app.kill();
    app = launch(tablet);
    await app.see('Scan to log in');
    assert.deepEqual((await uploads()).slice(1), [[member.id, 3]]);
  });

  await t.test('a workout done offline goes as soon as the system reports a network', async () => {
    app.setWifi(false);
    await app.tap('Anonymous');
    await startWorkout();
    await lift(2);
    await endWorkout();
    await app.see('waiting for the network');
    await app.pass(20_000);

    app.setWifi(true);
    await app.pass(200);
    assert.deepEqual((await uploads()).slice(2), [[null, 2]]);
    await app.tap('Done');
  });

  await t.test('a waiting workout outlives the loss of AsyncStorage’s database', async () => {
    await logIn();
    await startWorkout();
    app.setWifi(false);
    await lift(1);
    await endWorkout();
    await app.see('waiting for the network');

    app.kill();
    disk.database.clear();
    wifi.isOn = true;
    app = launch(tablet);
    await app.pass(1_000);
    assert.deepEqual((await uploads()).slice(3), [[member.id, 1]]);
  });

  await t.test('all day, everything went encrypted and nothing threw', () => {
    app.kill();
    const schemes = new Set(wifi.urls.map((url) => new URL(url).protocol));
    assert.deepEqual([...schemes], ['https:', 'wss:']);
    assert.deepEqual(tablet.errors, []);
  });
}
