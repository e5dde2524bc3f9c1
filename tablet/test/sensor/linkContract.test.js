import { mean } from '@gym-station/core/numbers';
import { createSampleConverter } from '@gym-station/core/sensor';
import { scriptSet } from '@gym-station/core/simulation';
import { FACTORY_HARDWARE } from '../../simulator/machine.js';
import { DEMO_SENSOR } from '../../simulator/radio.js';
import { bluetoothRig, pass, simulatedRig } from './rigs.js';

const stepsOf = (samples) => new Set(samples.slice(1).map(({ tMs }, i) => tMs - samples[i].tMs));

describe.each([
  ['the simulator', simulatedRig],
  ['Bluetooth on Android', () => bluetoothRig({ os: 'android', version: 35 })],
  ['Bluetooth on an iPad', () => bluetoothRig({ os: 'ios', version: '18.0' })],
])('a SensorLink over %s', (_name, createRig) => {
  let rig;
  beforeEach(() => (rig = createRig()));
  afterEach(() => expect(rig.brokenRules).toEqual([]));

  async function connect() {
    rig.link.connect(DEMO_SENSOR);
    await pass(3000);
    expect(rig.status()).toBe('connected');
  }

  test('lists sensors with their signal strength until the scan is stopped', async () => {
    const found = new Map();
    const stop = rig.link.scan((device) => found.set(device.name, device));
    await pass(1000);
    expect(found.get('DFS-7A21')).toEqual({ ...DEMO_SENSOR, rssi: -46 });
    expect(found.has('DFS-3C09')).toBe(true);
    expect([...found.keys()].filter((name) => !name.startsWith('DFS-'))).toEqual([]);

    stop();
    found.clear();
    await pass(1000);
    expect(found.size).toBe(0);
    expect(rig.statuses).toEqual(['scanning', 'idle']);
  });

  test('a 30 cm lift of 20 kg arrives as that, at 100 samples a second', async () => {
    await connect();
    rig.samples.length = 0;
    rig.machine.handle.play(scriptSet({ reps: 1, rangeCm: 30 }));
    await pass(3000);

    const lift = rig.samples.map(createSampleConverter(FACTORY_HARDWARE));
    expect(Math.max(...lift.map(({ cm }) => cm))).toBeCloseTo(30, 0);
    // From rest to rest, the stack's inertia adds nothing to the mean.
    expect(mean(lift.map(({ kg }) => kg))).toBeCloseTo(20, 1);
    expect(stepsOf(lift)).toEqual(new Set([10]));
    expect(rig.statuses).toEqual(['scanning', 'connected']);
  });

  test('asking for the same sensor again changes nothing', async () => {
    await connect();
    const state = rig.link.getState();
    rig.link.connect({ ...DEMO_SENSOR });
    await pass(5000);

    expect(rig.link.getState()).toBe(state);
    expect(stepsOf(rig.samples)).toEqual(new Set([10]));
  });

  test('1.5 s of silence is a loss, and the retries then count up every 2 s', async () => {
    await connect();
    rig.machine.setPower(false);
    await pass(1200);
    expect(rig.status()).toBe('connected');
    await pass(400);

    for (let retryCount = 1; retryCount <= 15; retryCount += 1) {
      expect(rig.link.getState()).toEqual({ status: 'lost', retryCount });
      await pass(2000);
    }
  });

  test('after each power cut it resumes with one gap, no jump and no repeats', async () => {
    await connect();
    rig.machine.handle.moveTo(25);
    for (let cut = 0; cut < 3; cut += 1) {
      await pass(1000);
      rig.machine.setPower(false);
      await pass(5000);
      const before = rig.samples.splice(0).at(-1);
      rig.machine.setPower(true);
      await pass(2000);

      const [first, ...rest] = rig.samples;
      expect(rig.link.getState()).toEqual({ status: 'connected', retryCount: 0 });
      expect(first).toMatchObject({ afterGap: true, counts: before.counts });
      expect(first.tMs).toBeGreaterThan(before.tMs);
      expect(rest.some(({ afterGap }) => afterGap)).toBe(false);
      expect(stepsOf(rig.samples)).toEqual(new Set([10]));
    }
  });

  test('recovers by itself from a long power cut, and never takes a neighbour', async () => {
    rig.machine.setPower(false);
    rig.link.connect(DEMO_SENSOR);
    await pass(180_000);
    expect(rig.statuses).toEqual(['scanning', 'lost']);

    rig.machine.setPower(true);
    await pass(7000);
    expect(rig.status()).toBe('connected');
  });

  describe.each([
    ['denied', 'denied'],
    ['off', 'bluetooth_off'],
  ])('with Bluetooth %s', (choice, status) => {
    test('says so, and connects once that is put right', async () => {
      rig.setBluetooth(choice);
      rig.link.connect(DEMO_SENSOR);
      await pass(10_000);
      expect(rig.status()).toBe(status);

      rig.setBluetooth('on');
      await pass(3000);
      expect(rig.statuses).toEqual(['scanning', status, 'scanning', 'connected']);
    });

    test('says so for a scan, which goes on once that is put right', async () => {
      const onDevice = jest.fn();
      rig.setBluetooth(choice);
      rig.link.scan(onDevice);
      await pass(1000);
      expect(rig.status()).toBe(status);
      expect(onDevice).not.toHaveBeenCalled();

      rig.setBluetooth('on');
      await pass(3000);
      expect(rig.status()).toBe('scanning');
      expect(onDevice).toHaveBeenCalled();
    });
  });

  test('comes back after the radio is switched off and on', async () => {
    await connect();
    rig.setBluetooth('off');
    await pass(3000);
    expect(rig.status()).toBe('bluetooth_off');

    rig.setBluetooth('on');
    await pass(3000);
    expect(rig.status()).toBe('connected');
  });

  test('connects while a scan for the list is running, as onboarding does', async () => {
    const stop = rig.link.scan(() => {});
    await pass(1000);
    await connect();
    stop();
    await pass(1000);

    expect(rig.statuses).toEqual(['scanning', 'connected']);
  });

  test('lists the sensor that it is connected to, as pairing again needs', async () => {
    await connect();
    const onDevice = jest.fn();
    rig.link.scan(onDevice);
    await pass(1000);

    expect(onDevice).toHaveBeenCalledWith({ ...DEMO_SENSOR, rssi: -46 });
  });

  test('goes quiet at once when disconnected or given another sensor', async () => {
    const another = { id: 'C4:7F:51:00:3C:09', name: 'DFS-3C09' };
    for (const leave of [rig.link.disconnect, () => rig.link.connect(another)]) {
      await connect();
      leave();
      rig.samples.length = 0;
      await pass(10_000);

      expect(rig.samples).toEqual([]);
      expect(rig.status()).not.toBe('connected');
    }
  });
});
