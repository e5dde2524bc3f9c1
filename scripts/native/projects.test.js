// Generates the Android and Xcode projects from a copy of the app, and reads what they ask for.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { PLATFORMS, ROOT, run, scratchFolder } from './tools.js';

const NOT_COPIED = /^(\.|dist|node_modules$|android$|ios$|google-?service)/i;
// Prebuild only copies these into place, so their content does not matter.
const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict></dict></plist>',
};

const TABLET = join(ROOT, 'tablet');

async function prebuild(extraFiles) {
  const app = scratchFolder();
  const filter = (path) => !NOT_COPIED.test(basename(path));
  cpSync(TABLET, app, { recursive: true, filter });
  symlinkSync(join(ROOT, 'node_modules'), join(app, 'node_modules'), 'junction');
  Object.entries(extraFiles).forEach(([name, text]) => writeFileSync(join(app, name), text));

  async function linkedPackages(platform) {
    const json = await run('autolinking', ['react-native-config', '--json', '-p', platform], app);
    return Object.keys(JSON.parse(json).dependencies);
  }
  const template = join(ROOT, 'node_modules/expo/template.tgz');
  await run('expo', ['prebuild', '--no-install', '--template', template], app);
  return {
    linked: await Promise.all(PLATFORMS.map(linkedPackages)),
    has: (path) => existsSync(join(app, path)),
    read: (path) => readFileSync(join(app, path), 'utf8'),
  };
}

const [plain, withFirebase] = await Promise.all([prebuild({}), prebuild(FIREBASE_FILES)]);

for (const [name, { read, linked }] of Object.entries({ without: plain, with: withFirebase })) {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const plist = read('ios/GymStation/Info.plist');

  test(`${name} Firebase, Android asks for Bluetooth, and for location only up to 11`, () => {
    const tags = manifest.match(/<uses-permission[^>]*>/g);
    const asked = Object.fromEntries(
      tags
        .filter((tag) => !tag.includes('tools:node="remove"'))
        .map((tag) => [tag.match(/android\.permission\.(\w+)/)[1], tag]),
    );

    assert.deepEqual(Object.keys(asked).sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'VIBRATE',
    ]);
    assert.match(asked.BLUETOOTH_SCAN, /usesPermissionFlags="neverForLocation"/);
    assert.match(asked.ACCESS_FINE_LOCATION, /maxSdkVersion="30"/);
    assert.match(asked.ACCESS_COARSE_LOCATION, /maxSdkVersion="30"/);
  });

  test(`${name} Firebase, an iPad asks for Bluetooth and the local network, and says why`, () => {
    const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g)];

    assert.deepEqual(reasons.map(([, what]) => what).sort(), ['BluetoothAlways', 'LocalNetwork']);
    reasons.forEach(([, , why]) => assert.match(why, /^Gym Station /));
  });

  test(`${name} Firebase, the app is a station: no bars, no backup, room for workouts`, () => {
    const styles = read('android/app/src/main/res/values/styles.xml');

    assert.match(styles, /"expoStatusBarHidden">true/);
    assert.match(styles, /"expoNavigationBarHidden">true/);
    assert.match(plist, /UIStatusBarHidden<\/key>\s*<true/);
    assert.match(manifest, /allowBackup="false"/);
    assert.doesNotMatch(manifest, /usesCleartextTraffic/);
    assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=1024$/m);
    linked.forEach((packages) => assert.ok(packages.includes('react-native-ble-plx')));
  });

  test(`${name} Firebase, an iPad has the scene life cycle that Xcode 27 demands`, () => {
    assert.match(plist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
    assert.match(read('ios/GymStation/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
  });
}

test('Crashlytics is linked and set up exactly when its files are there', () => {
  const signsOfFirebase = ({ read, has, linked }) => [
    ...linked.map((packages) => packages.includes('@react-native-firebase/app')),
    ...linked.map((packages) => packages.includes('@react-native-firebase/crashlytics')),
    has('android/app/google-services.json'),
    read('android/app/build.gradle').includes('com.google.firebase.crashlytics'),
    has('ios/GymStation/GoogleService-Info.plist'),
    read('ios/GymStation/AppDelegate.swift').includes('FirebaseApp.configure()'),
    JSON.parse(read('ios/Podfile.properties.json'))['ios.useFrameworks'] === 'dynamic',
  ];

  assert.deepEqual(signsOfFirebase(plain), Array(9).fill(false));
  assert.deepEqual(signsOfFirebase(withFirebase), Array(9).fill(true));
});

test('Android keeps the Activity through a change of text size, density or language', () => {
  const manifest = plain.read('android/app/src/main/AndroidManifest.xml');
  const kept = manifest.match(/configChanges="(.*?)"/)[1].split('|');
  const changes = [
    'fontScale',
    'density',
    'locale',
    'layoutDirection',
    'navigation',
    'orientation',
  ];

  assert.deepEqual(
    changes.filter((change) => !kept.includes(change)),
    [],
  );
});

test('Android trusts the gym’s own authority, and allows plain HTTP only to a debug build', () => {
  const configOf = (variant) =>
    plain.read(`android/app/src/${variant}/res/xml/network_security_config.xml`);

  assert.match(
    plain.read('android/app/src/main/AndroidManifest.xml'),
    /networkSecurityConfig="@xml\/network_security_config"/,
  );
  assert.match(configOf('main'), /cleartextTrafficPermitted="false".*src="system".*src="user"/s);
  assert.match(configOf('debug'), /cleartextTrafficPermitted="true"/);
});

test('the build number rises with the app’s version', () => {
  const { version } = JSON.parse(readFileSync(join(TABLET, 'package.json')));
  const [major, minor, patch] = version.split('.');
  const expected = `${major}${minor.padStart(2, '0')}${patch.padStart(2, '0')}00`;

  assert.equal(plain.read('android/app/build.gradle').match(/versionCode (\d+)/)[1], expected);
  assert.equal(
    plain.read('ios/GymStation/Info.plist').match(/CFBundleVersion<\/key>\s*<string>(\d+)/)[1],
    expected,
  );
});

test('autolinking finds one copy of each native module', async () => {
  const { dependencies, duplicates } = JSON.parse(
    await run('autolinking', ['verify', '--json'], TABLET),
  );

  assert.ok(dependencies.some(({ name }) => name === 'react-native-ble-plx'));
  assert.deepEqual(duplicates, []);
});

for (const platform of PLATFORMS) {
  test(`codegen writes the libraries’ interfaces for ${platform}`, async () => {
    const output = scratchFolder();
    await run(
      'codegen',
      ['--path', TABLET, '--targetPlatform', platform, '--outputPath', output],
      TABLET,
    );
    const written = readdirSync(output, { recursive: true }).map((path) => basename(path));

    for (const library of ['rnasyncstorage', 'rnreanimated', 'rnscreens', 'rnsvg']) {
      assert.ok(written.includes(`${library}JSI.h`), library);
    }
  });
}
