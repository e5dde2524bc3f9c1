import { createBluetoothRadio } from '../native/bluetooth.js';
import { createSensorLink } from './sensorLink.js';

export const createBleLink = () => createSensorLink(createBluetoothRadio());
