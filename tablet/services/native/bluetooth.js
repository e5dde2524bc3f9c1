import { SENSOR_UUIDS } from '@gym-station/core/sensor';
import { toByteArray } from 'base64-js';
import {
  BleErrorCode,
  BleManager,
  ConnectionPriority,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import { askBluetoothPermission, hasBluetoothPermission } from './bluetoothPermissions.js';

const STATE_OBSTACLES = {
  [State.PoweredOn]: null,
  [State.PoweredOff]: 'bluetooth_off',
  [State.Unsupported]: 'bluetooth_off',
  [State.Unauthorized]: 'denied',
};

const SCAN_OBSTACLES = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

// Android's default mode listens a tenth of the time; iOS reports a device once unless told.
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

// What iOS gives for a signal that it could not measure. Another sighting follows at once.
const UNMEASURED_RSSI = 127;

// The next attempt waits for a hang-up, which iOS may never confirm.
const HANG_UP_MS = 2_000;

const ignore = () => {};

/** The tablet's own radio, in the shape that `createSensorLink` describes. */
export function createBluetoothRadio() {
  const manager = new BleManager();
  let lastLinkedId = null;

  // A radio that has been off has forgotten how to reach its devices.
  manager.onStateChange((state) => {
    if (state !== State.PoweredOn) lastLinkedId = null;
  });

  /** Never rejects, as the library does when the link is down already. */
  const hangUp = (id) =>
    new Promise((resolve) => {
      setTimeout(resolve, HANG_UP_MS);
      manager.cancelDeviceConnection(id).then(resolve, resolve);
    });

  /** Waits through Unknown and Resetting, which are on the way to some other state. */
  const settledState = () =>
    new Promise((resolve) => {
      const subscription = manager.onStateChange((state) => {
        if (!(state in STATE_OBSTACLES)) return;
        subscription.remove();
        resolve(state);
      }, true);
    });

  const findObstacle = async () =>
    (await hasBluetoothPermission()) ? STATE_OBSTACLES[await settledState()] : 'denied';

  function scan({ onDevice, onFailure }) {
    const fail = (error) => onFailure(SCAN_OBSTACLES[error.errorCode]);
    manager
      .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
        if (error) fail(error);
        else if (device.rssi !== UNMEASURED_RSSI) {
          onDevice({ id: device.id, name: device.localName ?? device.name, rssi: device.rssi });
        }
      })
      .catch(fail);
    return () => manager.stopDeviceScan().catch(ignore);
  }

  function open(id, { timeoutMs, onEncoderFrame, onLoadFrame, onLoss }) {
    const monitors = [];
    let isClosed = false;

    // A monitor's error tells of a loss. Disconnection events are not used, because one from an
    // earlier attempt can arrive during this one.
    const monitor = (uuid, onFrame) =>
      manager.monitorCharacteristicForDevice(id, SENSOR_UUIDS.service, uuid, (error, update) => {
        if (isClosed) return;
        if (error) onLoss();
        else onFrame(toByteArray(update.value ?? ''));
      });

    async function subscribe() {
      await manager.connectToDevice(id, { timeout: timeoutMs });
      // On Android the library dials a moment after it is asked, so a cancel can come too early.
      if (isClosed) {
        await hangUp(id);
        return;
      }
      lastLinkedId = id;
      await manager.discoverAllServicesAndCharacteristicsForDevice(id);
      if (isClosed) return;
      monitors.push(monitor(SENSOR_UUIDS.load, onLoadFrame));
      monitors.push(monitor(SENSOR_UUIDS.encoder, onEncoderFrame));
      manager.requestConnectionPriorityForDevice(id, ConnectionPriority.High).catch(ignore);
    }
    subscribe().catch(() => onLoss());

    return () => {
      isClosed = true;
      monitors.forEach((each) => each.remove());
      return hangUp(id);
    };
  }

  const canRedial = (id) => id === lastLinkedId;

  return { askPermission: askBluetoothPermission, findObstacle, scan, canRedial, open };
}
