import { openSettingsFor } from '../../../services/native/settings';
import { toast } from '../../../services/toast.js';
import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';

const BLOCKS = {
  denied: {
    icon: 'lock-closed',
    title: 'Locked: Bluetooth permission is needed',
    detail: 'The sensor is read over Bluetooth. Allow it in Settings.',
  },
  bluetooth_off: {
    icon: 'bluetooth',
    title: 'Bluetooth is switched off',
    detail: 'Switch it on, and the sensor connects by itself.',
  },
  location_off: {
    icon: 'location',
    title: 'Location is switched off',
    detail: 'This version of Android finds Bluetooth sensors only while Location is on.',
  },
};

/** Whether a sensor status is one that only the tablet's settings can mend. */
export const isBlocked = (status) => status in BLOCKS;

export function BluetoothBlocked({ status }) {
  const openSettings = () =>
    openSettingsFor(status).catch(({ message }) =>
      toast.error(`Settings did not open. ${message}`),
    );
  return (
    <Notice tone="error" {...BLOCKS[status]}>
      <Button kind="secondary" label="Open settings" onPress={openSettings} />
    </Notice>
  );
}
