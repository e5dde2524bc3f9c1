import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

const ANDROID_PAGES = {
  bluetooth_off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Opens the system page that mends this sensor status. iOS lets an app open only its own. */
export function openSettingsFor(status) {
  const page = Platform.OS === 'android' && ANDROID_PAGES[status];
  return page ? sendIntent(page) : openSettings();
}
