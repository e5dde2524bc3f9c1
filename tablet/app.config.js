import { readFileSync } from 'node:fs';
import { colors } from './constants/theme.js';
import { FIREBASE_PACKAGES, firebaseFiles, usesFirebase } from './plugins/firebaseFiles.js';

const appId = process.env.GYM_STATION_APP_ID ?? 'com.gymstation.tablet';

const { version } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));
const rebuild = process.env.GYM_STATION_REBUILD ?? '0';
if (!/^\d{1,2}$/.test(rebuild)) throw new Error('GYM_STATION_REBUILD must be from 0 to 99.');
// Device management installs only a higher number: 1.2.0 is 1020000, and its third rebuild 1020003.
const buildNumber = [...version.split('.'), rebuild].reduce(
  (sum, part) => sum * 100 + Number(part),
  0,
);

const iosBuild = {
  // Without the scene life cycle, an app built with Xcode 27 stops at launch.
  enableSceneSupport: true,
  // Firebase comes through Swift Package Manager, which cannot be linked statically.
  ...(usesFirebase && { useFrameworks: 'dynamic' }),
};

export default {
  name: 'Gym Station',
  slug: 'gym-station',
  version,
  icon: './assets/icon.png',
  // A station may be mounted either way up, and Android 16 ignores a lock anyway.
  orientation: 'default',

  android: {
    package: appId,
    versionCode: buildNumber,
    // A backup restored on a second tablet would make it this station too.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colors.night },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    googleServicesFile: firebaseFiles.android,
  },

  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
    isTabletOnly: true,
    requireFullScreen: true,
    googleServicesFile: firebaseFiles.ios,
    infoPlist: {
      NSLocalNetworkUsageDescription: "Gym Station saves workouts to your gym's server.",
    },
  },

  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  // Set only for the web build: Expo would put it in the paths of native assets too.
  experiments: { baseUrl: process.env.GYM_STATION_WEB_PATH },

  plugins: [
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Gym Station reads the sensor on this machine to count reps.',
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 280, backgroundColor: colors.night },
    ],
    ['expo-status-bar', { hidden: true }],
    ['expo-navigation-bar', { hidden: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    './plugins/withStorageCap.cjs',
    './plugins/withLastingActivity.cjs',
    './plugins/withGymCertificates.cjs',
    ...(usesFirebase ? FIREBASE_PACKAGES : []),
    ['expo-build-properties', { ios: iosBuild }],
  ],
};
