// The native modules that must exist for the app to start, and that no test has a use for.
import { getRandomValues, randomUUID } from 'node:crypto';
import { inert } from './runtime.js';
import { WINDOW } from './screen.js';

const withConstants = (constants) => inert({ getConstants: () => constants });
const each = (names, make) => Object.fromEntries(names.map((name) => [name, make()]));

const ANDROID_16 = 36;

/** Animations run in a second runtime, on the UI thread. What is sent there goes nowhere. */
const uiThread = () => new Proxy({}, { get: () => () => inert([]) });

export const idleModules = ({ globals }) => ({
  ...each(
    [
      'DeviceEventManager',
      'ImageLoader',
      'KeyboardObserver',
      'LinkingManager',
      'NativeAnimatedModule',
      'NativeAnimatedTurboModule',
      'NativeDOMCxx',
      'NativeReactNativeFeatureFlagsCxx',
      'RNGestureHandlerModule',
      'SoundManager',
    ],
    inert,
  ),
  AppState: withConstants({ initialAppState: 'active' }),
  BlobModule: withConstants({}),
  DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
  NativeMicrotasksCxx: { queueMicrotask },
  PlatformConstants: withConstants({
    Version: ANDROID_16,
    osVersion: '27.0',
    reactNativeVersion: { major: 0, minor: 86 },
  }),
  RNCSafeAreaContext: withConstants({}),
  SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
  StatusBarManager: withConstants({ HEIGHT: 0 }),
  ReanimatedModule: { installTurboModule: () => (globals.__reanimatedModuleProxy = uiThread()) },
  WorkletsModule: inert({ installTurboModule: () => (globals.__workletsModuleProxy = uiThread()) }),
});

export const IDLE_EXPO_MODULES = {
  ...each(
    ['ExpoCryptoAES', 'ExpoFetchModule', 'ExpoHaptics', 'ExpoKeepAwake', 'ExpoLinking'],
    Object,
  ),
  ExpoAsset: { downloadAsync: async (uri) => uri },
  ExpoCrypto: { getRandomValues, randomUUID },
  ExpoFontLoader: { getLoadedFonts: () => [] },
  ExpoLocalization: { getLocales: () => [{ languageCode: 'en' }] },
};
