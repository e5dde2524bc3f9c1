import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createBleLink } from '../../services/sensor/bleLink.js';
import { createSensorLink } from '../../services/sensor/sensorLink.js';
import { createMachine } from '../../simulator/machine.js';
import { createSimulatedRadio, DEMO_SENSOR } from '../../simulator/radio.js';
import { installFakeBlePlx } from './fakeBlePlx.js';

// The library keeps the native module that it finds at import, so each test refills this same one.
jest.mock('react-native-ble-plx', () => {
  jest.requireActual('react-native').NativeModules.BlePlx = {};
  return jest.requireActual('react-native-ble-plx');
});

const IOS_STATES = { on: 'PoweredOn', off: 'PoweredOff', denied: 'Unauthorized' };

export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }));
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
  DeviceEventEmitter.removeAllListeners();
  BleManager.sharedInstance = null;
});

function observe(link) {
  const samples = [];
  const statuses = [];
  link.onSample((sample) => samples.push(sample));
  link.onState(({ status }) => status !== statuses.at(-1) && statuses.push(status));
  return { link, samples, statuses, status: () => link.getState().status };
}

export function simulatedRig() {
  const machine = createMachine();
  const radio = createSimulatedRadio({ [DEMO_SENSOR.id]: machine });
  const link = createSensorLink(radio);
  return { ...observe(link), machine, setBluetooth: radio.setBluetooth, brokenRules: [] };
}

/** The Bluetooth link and the real BleManager on a pretended tablet, where nothing is granted yet. */
export function bluetoothRig({ os, version }) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const machine = createMachine();
  const emit = (...event) => DeviceEventEmitter.emit(...event);
  const native = installFakeBlePlx(NativeModules.BlePlx, { machine, os, emit });

  const questions = [];
  let answer = 'granted';
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (name) => answer === 'granted' && questions.flat().includes(name));
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    questions.push(names);
    return Object.fromEntries(names.map((name) => [name, answer]));
  });

  function setBluetooth(choice) {
    if (os === 'ios') return native.setState(IOS_STATES[choice]);
    answer = choice === 'denied' ? 'denied' : 'granted';
    return native.setState(choice === 'off' ? 'PoweredOff' : 'PoweredOn');
  }

  const { brokenRules } = native;
  return { ...observe(createBleLink()), machine, native, questions, setBluetooth, brokenRules };
}
