import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12 = 31;

/** iOS is not listed: it asks by itself when the radio is first used. */
function neededPermissions() {
  if (Platform.OS !== 'android') return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

export async function hasBluetoothPermission() {
  const granted = await Promise.all(
    neededPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return granted.every(Boolean);
}

let openQuestion = null;

/** Callers share an open question, since Android cancels a request made while another shows. */
export function askBluetoothPermission() {
  openQuestion ??= ask().finally(() => (openQuestion = null));
  return openQuestion;
}

async function ask() {
  if (await hasBluetoothPermission()) return;
  // With no activity on screen the request rejects, which leaves the permission as denied.
  await PermissionsAndroid.requestMultiple(neededPermissions()).catch(() => {});
}
