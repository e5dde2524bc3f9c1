import { DEMO_SENSOR } from '../../simulator/radio.js';
import { bluetoothRig, pass } from './rigs.js';

const ANDROID_11 = { os: 'android', version: 30 };
const ANDROID_12 = { os: 'android', version: 31 };
const IPAD = { os: 'ios', version: '18.0' };

let rig;
afterEach(() => expect(rig.brokenRules).toEqual([]));

async function connectOn(tablet) {
  rig = bluetoothRig(tablet);
  rig.link.connect(DEMO_SENSOR);
  await pass(3000);
  expect(rig.status()).toBe('connected');
}

test.each([
  [ANDROID_12, [['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']]],
  [ANDROID_11, [['android.permission.ACCESS_FINE_LOCATION']]],
  [IPAD, []],
])('%j asks once, for just what it needs', async (tablet, questions) => {
  rig = bluetoothRig(tablet);
  rig.link.scan(() => {});
  rig.link.connect(DEMO_SENSOR);
  await pass(3000);

  expect(rig.questions).toEqual(questions);
  expect(rig.status()).toBe('connected');
});

test('someone who refused is not asked again and again', async () => {
  rig = bluetoothRig(ANDROID_12);
  rig.setBluetooth('denied');
  rig.link.connect(DEMO_SENSOR);
  await pass(60_000);

  expect(rig.questions).toHaveLength(1);
  expect(rig.native.scanStartsMs).toEqual([]);
});

test('Android 11 says that Location is off, and connects soon after it is on', async () => {
  rig = bluetoothRig(ANDROID_11);
  rig.native.isLocationOn = false;
  rig.link.connect(DEMO_SENSOR);
  await pass(60_000);
  expect(rig.statuses).toEqual(['scanning', 'location_off']);

  rig.native.isLocationOn = true;
  await pass(7000);
  expect(rig.status()).toBe('connected');
});

test('an iPad waits through Unknown and Resetting without blaming anyone', async () => {
  rig = bluetoothRig(IPAD);
  rig.native.setState('Unknown');
  rig.link.connect(DEMO_SENSOR);
  await pass(5000);
  rig.native.setState('Resetting');
  await pass(5000);
  rig.native.setState('PoweredOn');
  await pass(1000);

  expect(rig.statuses).toEqual(['scanning', 'connected']);
});

test('an iPad finds its sensor by name when the id has changed', async () => {
  rig = bluetoothRig(IPAD);
  rig.native.sensorId = '0D6F1C1E-5B7A-4E0B-9C55-2F6A7E3D9B10';
  rig.link.connect(DEMO_SENSOR);
  await pass(1000);

  expect(rig.status()).toBe('connected');
});

test('an iPad’s 127, for a signal that it could not measure, is not the strongest', async () => {
  rig = bluetoothRig(IPAD);
  const signals = new Set();
  rig.link.scan(({ name, rssi }) => name === DEMO_SENSOR.name && signals.add(rssi));
  for (const rssi of [127, -80]) {
    rig.native.rssi = rssi;
    await pass(500);
  }

  expect([...signals]).toEqual([-80]);
});

test('for 30 s after a loss it dials the saved id every 2 s, with no scan', async () => {
  await connectOn(ANDROID_12);
  rig.native.dials.length = 0;
  rig.machine.setPower(false);
  await pass(31_000);

  const [{ atMs: firstMs }] = rig.native.dials;
  expect(rig.native.dials).toEqual(
    Array.from({ length: 15 }, (_, i) => ({ id: DEMO_SENSOR.id, atMs: firstMs + 2000 * i })),
  );
  expect(rig.native.scanStartsMs).toHaveLength(1);
});

test.each([ANDROID_12, IPAD])('a reported loss on %j is mended within a second', async (tablet) => {
  await connectOn(tablet);
  rig.native.dropLink();
  await pass(1000);

  expect(rig.statuses).toEqual(['scanning', 'connected', 'lost', 'connected']);
  expect(rig.samples.filter(({ afterGap }) => afterGap)).toHaveLength(1);
});

test('a radio switched off and on between two retries is scanned again at once', async () => {
  await connectOn(ANDROID_12);
  rig.machine.setPower(false);
  await pass(2000);
  rig.setBluetooth('off');
  await pass(500);
  rig.setBluetooth('on');
  rig.machine.setPower(true);
  await pass(5000);

  expect(rig.status()).toBe('connected');
});

test('a discovery that never ends is given up and tried again', async () => {
  rig = bluetoothRig(ANDROID_12);
  rig.native.hangsInDiscovery = true;
  rig.link.connect(DEMO_SENSOR);
  await pass(5000);
  rig.native.hangsInDiscovery = false;
  await pass(7000);

  expect(rig.statuses).toEqual(['scanning', 'lost', 'connected']);
});

test('opening and closing the list of sensors stays within the limit on scans', async () => {
  rig = bluetoothRig(ANDROID_12);
  for (let visit = 0; visit < 20; visit += 1) {
    const stop = rig.link.scan(() => {});
    await pass(500);
    stop();
  }
  const onDevice = jest.fn();
  rig.link.scan(onDevice);
  await pass(30_000);

  expect(onDevice).toHaveBeenCalled();
});

test('disconnecting at any moment of an attempt leaves the radio idle', async () => {
  rig = bluetoothRig(ANDROID_12);
  for (let afterMs = 0; afterMs <= 900; afterMs += 50) {
    rig.link.connect(DEMO_SENSOR);
    await pass(afterMs);
    rig.link.disconnect();
    await pass(7000);

    expect([rig.native.isScanning(), rig.native.isLinked()]).toEqual([false, false]);
    expect(rig.status()).toBe('idle');
  }
});
