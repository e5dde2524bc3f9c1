import { SENSOR_UUIDS } from '@gym-station/core/sensor';
import { fromByteArray } from 'base64-js';
import { DEMO_SENSOR } from '../../simulator/radio.js';

const CODES = {
  cancelled: 2,
  timedOut: 3,
  poweredOff: 102,
  disconnected: 201,
  notConnected: 205,
  notDiscovered: 303,
  locationOff: 601,
};
const ADVERTISE_MS = 100;
const CONNECT_MS = 300;
const DISCOVER_MS = 200;
const NEIGHBOURS = [
  { id: 'C4:7F:51:00:3C:09', name: 'DFS-3C09', localName: null, rssi: -74 },
  { id: '5D:00:00:00:00:01', name: 'Headphones', localName: 'Headphones', rssi: -50 },
  { id: '5D:00:00:00:00:02', name: null, localName: null, rssi: -60 },
];

const errorText = (name) => JSON.stringify({ errorCode: CODES[name] });
const refuse = (name) => Promise.reject(new Error(errorText(name)));

/**
 * Stands in for react-native-ble-plx's native half, between the real BleManager and `machine`.
 * It has each platform's known faults, and lists in `brokenRules` what a real radio would punish.
 */
export function installFakeBlePlx(nativeModule, { machine, os, emit }) {
  const fake = {
    state: 'PoweredOn',
    sensorId: DEMO_SENSOR.id,
    rssi: -46,
    isLocationOn: true,
    hangsInDiscovery: false,
    scanStartsMs: [],
    dials: [],
    brokenRules: [],
    isScanning: () => scanTimer !== null,
    isLinked: () => link !== null,
    setState,
    dropLink: () => endLink('disconnected'),
  };
  const seenIds = new Set();
  let scanTimer = null;
  let link = null;
  let connections = 0;

  const isAdvertising = () => machine.getState().hasPower && link?.phase !== 'up';

  function setState(state) {
    fake.state = state;
    emit('state', state);
    if (state === 'PoweredOn') return;
    seenIds.clear();
    endLink('poweredOff');
    if (fake.isScanning()) emit('scan', [errorText('poweredOff'), null]);
    stopDeviceScan();
  }

  function advertise() {
    const sensor = {
      id: fake.sensorId,
      name: 'Cached',
      localName: DEMO_SENSOR.name,
      rssi: fake.rssi,
    };
    for (const device of isAdvertising() ? [...NEIGHBOURS, sensor] : NEIGHBOURS) {
      seenIds.add(device.id);
      emit('scan', [null, device]);
    }
  }

  async function startDeviceScan() {
    if (fake.isScanning()) fake.brokenRules.push('started a scan during another');
    if (fake.state !== 'PoweredOn') return emit('scan', [errorText('poweredOff'), null]);
    if (!fake.isLocationOn) return emit('scan', [errorText('locationOff'), null]);
    fake.scanStartsMs.push(performance.now());
    if (fake.scanStartsMs.at(-6) > performance.now() - 30_000) {
      return fake.brokenRules.push('started a sixth scan within 30 s');
    }
    scanTimer = setInterval(advertise, ADVERTISE_MS);
  }

  async function stopDeviceScan() {
    clearInterval(scanTimer);
    scanTimer = null;
  }

  function connectToDevice(id, { timeout } = {}) {
    if (link) fake.brokenRules.push('dialled during another attempt');
    if (!timeout) fake.brokenRules.push('dialled with no timeout');
    fake.dials.push({ id, atMs: performance.now() });
    return new Promise((resolve, reject) => {
      const timeoutTimer = setTimeout(endLink, timeout, 'timedOut');
      const dialTimer = setInterval(() => {
        if (id !== fake.sensorId || !seenIds.has(id) || !isAdvertising()) return;
        link.timers.forEach(clearTimeout);
        link.phase = 'up';
        connections += 1;
        resolve({ id });
      }, CONNECT_MS);
      const timers = [timeoutTimer, dialTimer];
      link = { id, phase: 'dialling', timers, rejections: [reject], monitors: new Map() };
    });
  }

  function endLink(reason) {
    if (!link) return;
    const { id, timers, rejections, monitors } = link;
    link = null;
    timers.forEach(clearTimeout);
    if (os === 'ios') monitors.forEach((_, key) => emit('read', [errorText(reason), null, key]));
    [...rejections, ...[...monitors.values()].map(({ reject }) => reject)].forEach((reject) =>
      reject(new Error(errorText(reason))),
    );
    // This follows failed attempts and cancels too, and may arrive during the next attempt.
    setTimeout(emit, CONNECT_MS + DISCOVER_MS, 'disconnection', [null, { id }]);
  }

  function discoverAllServicesAndCharacteristicsForDevice(id) {
    if (link?.phase !== 'up') return refuse('notConnected');
    return new Promise((resolve, reject) => {
      link.rejections.push(reject);
      if (fake.hangsInDiscovery) return;
      const finish = () => {
        link.isDiscovered = true;
        resolve({ id });
      };
      link.timers.push(setTimeout(finish, DISCOVER_MS));
    });
  }

  function monitorCharacteristicForDevice(_id, service, uuid, transactionId) {
    if (!link?.isDiscovered || service !== SENSOR_UUIDS.service) return refuse('notDiscovered');
    return new Promise((_, reject) => link.monitors.set(transactionId, { uuid, reject }));
  }

  async function cancelTransaction(transactionId) {
    link?.monitors.get(transactionId)?.reject(new Error(errorText('cancelled')));
    link?.monitors.delete(transactionId);
  }

  async function cancelDeviceConnection(id) {
    if (link?.id !== id) return refuse('notConnected');
    endLink('cancelled');
    return { id };
  }

  // A sensor that loses power is never reported: its link just goes quiet for good.
  machine.subscribe(({ hasPower }) => {
    if (!hasPower && link?.phase === 'up') link.phase = 'silent';
  });

  machine.onFrames(({ encoder, load }) => {
    if (link?.phase !== 'up') return;
    const frames = { [SENSOR_UUIDS.encoder]: encoder, [SENSOR_UUIDS.load]: load };
    // Android delivers each notification once more for every reconnection.
    const copies = os === 'android' ? connections : 1;
    link.monitors.forEach(({ uuid }, transactionId) => {
      for (let copy = 0; frames[uuid] && copy < copies; copy += 1) {
        emit('read', [null, { value: fromByteArray(frames[uuid]) }, transactionId]);
      }
    });
  });

  Object.assign(nativeModule, {
    ScanEvent: 'scan',
    ReadEvent: 'read',
    StateChangeEvent: 'state',
    DisconnectionEvent: 'disconnection',
    addListener() {},
    removeListeners() {},
    createClient() {},
    state: async () => fake.state,
    isDeviceConnected: async () => link !== null && link.phase !== 'dialling',
    servicesForDevice: async () => [{ uuid: SENSOR_UUIDS.service }],
    // Some tablets refuse this, and the link must work all the same.
    requestConnectionPriorityForDevice: () => refuse('cancelled'),
    startDeviceScan,
    stopDeviceScan,
    connectToDevice,
    cancelDeviceConnection,
    discoverAllServicesAndCharacteristicsForDevice,
    monitorCharacteristicForDevice,
    cancelTransaction,
  });
  return fake;
}
