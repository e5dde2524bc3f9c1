// A JavaScript runtime as React Native's native half prepares it.
import { createContext, runInContext } from 'node:vm';
import { HERMES_GAPS } from '../hermesGaps.js';

const FRAME_MS = 16;

/** Has `members`, and for any other name a method that does nothing. */
export const inert = (members = {}) =>
  new Proxy(members, {
    get: (known, name) => (name in known || name === 'then' ? known[name] : function () {}),
  });

class ExpoEmitter {
  #listeners = {};
  addListener(event, listener) {
    (this.#listeners[event] ??= new Set()).add(listener);
    return { remove: () => this.#listeners[event].delete(listener) };
  }
  removeAllListeners = (event) => this.#listeners[event]?.clear();
  listenerCount = (event) => this.#listeners[event]?.size ?? 0;
  emit = (event, payload) => this.#listeners[event]?.forEach((listener) => listener(payload));
}

function expoModule(members) {
  const emitter = new ExpoEmitter();
  return inert({ ...emitter, addListener: emitter.addListener.bind(emitter), ...members });
}

/** One life of the app's process. Nothing of it runs after `kill()`. */
export function createRuntime() {
  const callableModules = {};
  let isAlive = true;
  const whileAlive =
    (callback) =>
    (...args) =>
      isAlive && callback(...args);
  const timer =
    (start) =>
    (callback, ...rest) =>
      Number(start(whileAlive(callback), ...rest));

  const globals = createContext({
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule: (name, get) => (callableModules[name] = get),
    HermesInternal: inert({ hasPromise: () => true, getRuntimeProperties: () => ({}) }),
    nativePerformanceNow: () => performance.now(),
    __nativeComponentRegistry__hasComponent: () => true,
    setTimeout: timer(setTimeout),
    setInterval: timer(setInterval),
    requestAnimationFrame: (draw) => timer(setTimeout)(() => draw(performance.now()), FRAME_MS),
    cancelAnimationFrame: clearTimeout,
    ...{ clearTimeout, clearInterval, Date, TextEncoder, atob, btoa },
  });
  for (const path of HERMES_GAPS) runInContext(`delete globalThis.${path}`, globals);

  function run(bundle, { fabric, modules, expoModules }) {
    const byName = Object.entries(expoModules).map(([name, each]) => [name, expoModule(each)]);
    Object.assign(globals, {
      nativeFabricUIManager: fabric,
      nativeModuleProxy: modules,
      expo: {
        EventEmitter: ExpoEmitter,
        NativeModule: ExpoEmitter,
        SharedObject: ExpoEmitter,
        getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
        modules: Object.fromEntries(byName),
      },
    });
    bundle.runInContext(globals);
  }

  return {
    globals,
    run,
    emit: whileAlive((...event) => callableModules.RCTDeviceEventEmitter().emit(...event)),
    kill: () => (isAlive = false),
  };
}
