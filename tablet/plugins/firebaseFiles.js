import { existsSync } from 'node:fs';

const ifPresent = (name) => (existsSync(new URL(`../${name}`, import.meta.url)) ? name : undefined);

/** The installer's own Firebase files. With neither, the app is built without Crashlytics. */
export const firebaseFiles = {
  android: ifPresent('google-services.json'),
  ios: ifPresent('GoogleService-Info.plist'),
};

export const FIREBASE_PACKAGES = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];

export const usesFirebase = Object.values(firebaseFiles).some(Boolean);
