// A pretended tablet on a simulated machine, which runs a release bundle on a fake clock.
import { installFakeBlePlx } from '../../../tablet/test/sensor/fakeBlePlx.js';
import { IDLE_EXPO_MODULES, idleModules } from './idleModules.js';
import { createNetwork } from './network.js';
import { createRuntime } from './runtime.js';
import { createScreen } from './screen.js';
import { asyncStorageOn, createDisk, fileSystemOn, secureStoreOn } from './storage.js';

const STEP_MS = 50;
const TAP_GUARD_MS = 600;
const PATIENCE_MS = 5_000;

/** What outlives the app's process. `questions` are the permission prompts that it has raised. */
export const createTablet = ({ os, bundle, clock, machine }) => ({
  ...{ os, bundle, clock, machine },
  disk: createDisk(),
  wifi: { isOn: true, trustedCertificate: undefined, urls: [], tokens: new Set() },
  permissions: { willGrant: true, granted: [], questions: [] },
  spoken: [],
  errors: [],
});

const permissionsModule = (permissions) => ({
  checkPermission: async (name) => permissions.granted.includes(name),
  async requestMultiplePermissions(names) {
    permissions.questions.push([...names]);
    if (permissions.willGrant) permissions.granted.push(...names);
    return {};
  },
});

/** The tablet is in silent mode, which mutes an iPad's speech unless the app has asked otherwise. */
function voiceModules({ os, spoken }) {
  let isAudible = os === 'android';
  return {
    ExpoSpeech: { speak: (_id, words) => isAudible && spoken.push(words) },
    ...(os === 'ios' && {
      ExpoAudio: { setAudioModeAsync: async (mode) => (isAudible = mode.playsInSilentMode) },
    }),
  };
}

/** Starts the app's process, and gives what a person, or the system, can do to it. */
export function launch(tablet) {
  const { os, bundle, clock, machine, disk, wifi, permissions, errors } = tablet;
  const runtime = createRuntime();
  const { globals, emit } = runtime;
  const screen = createScreen();
  const network = createNetwork({ os, wifi, emit });
  const BlePlx = {};
  const bluetooth = installFakeBlePlx(BlePlx, { machine, os, emit });

  runtime.run(bundle, {
    fabric: screen.fabric,
    modules: {
      ...idleModules(runtime),
      ...network.modules,
      BlePlx,
      ExceptionsManager: { reportException: ({ message }) => errors.push(message) },
      PermissionsAndroid: permissionsModule(permissions),
      RNCAsyncStorage: asyncStorageOn(disk),
    },
    expoModules: {
      ...IDLE_EXPO_MODULES,
      ...voiceModules(tablet),
      ExpoNetwork: {},
      ExpoSecureStore: secureStoreOn(disk),
      FileSystem: fileSystemOn(disk),
    },
  });

  let rootTag = 1;
  const mount = () =>
    globals.RN$AppRegistry.runApplication('main', { rootTag, initialProps: {}, fabric: true });
  mount();

  /** The clock stands still while the server thinks, so a slow computer times nothing out. */
  async function pass(ms) {
    for (let leftMs = ms; leftMs > 0; leftMs -= STEP_MS) {
      await network.settled();
      await clock.tickAsync(STEP_MS);
    }
  }

  const shows = (text) => screen.texts().some((shown) => shown.includes(text));

  async function see(text) {
    for (let waitedMs = 0; !shows(text); waitedMs += STEP_MS) {
      if (waitedMs > PATIENCE_MS) {
        throw new Error(
          [`"${text}" is not among: ${screen.texts().join(' | ')}`, ...errors].join('\n'),
        );
      }
      await pass(STEP_MS);
    }
  }

  return {
    ...{ bluetooth, emit, pass, shows, see, read: screen.read },

    async tap(name) {
      await pass(TAP_GUARD_MS);
      screen.touch(name);
    },

    async fillIn(fields) {
      await pass(TAP_GUARD_MS);
      for (const [label, text] of Object.entries(fields)) {
        screen.type(label, text);
        await pass(STEP_MS);
      }
    },

    setWifi(isOn) {
      wifi.isOn = isOn;
      if (!isOn) network.dropSockets();
      globals.expo.modules.ExpoNetwork.emit('onNetworkStateChanged', { isConnected: isOn });
    },

    /** As when Android makes the Activity anew: the views go, and the runtime stays. */
    remount() {
      globals.RN$stopSurface(rootTag);
      rootTag += 10;
      mount();
    },

    kill() {
      runtime.kill();
      network.dropSockets();
    },
  };
}
