const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Beside those in Expo's template, these are all that Android has.
const CHANGES = [
  ...['colorMode', 'density', 'fontScale', 'fontWeightAdjustment', 'grammaticalGender'],
  ...['layoutDirection', 'locale', 'mcc', 'mnc', 'navigation', 'touchscreen'],
];

/** Android destroys the Activity for any change that is not listed, and expo-speech's voice with it. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const listed = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [...new Set([...listed, ...CHANGES])].join('|');
    return mod;
  });
