import { TurboModuleRegistry } from 'react-native';

const record = TurboModuleRegistry.get('NativeRNFBTurboCrashlytics') ? startCrashlytics() : null;

/** Sends a non-fatal error to Crashlytics. Does nothing in a build made without Firebase. */
export const reportError = (error) => record?.(error);

function startCrashlytics() {
  // Required here and not imported, because it throws in a build that does not link it.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  const recordSafely = (error) => recordError(crashlytics, withoutDetails(error));

  // Crashlytics has just made itself the handler of crashes, and would send their messages whole.
  const handleCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleCrash(__DEV__ ? error : withoutDetails(error), isFatal),
  );
  // Its own tracker of unhandled rejections does not see the promises of Hermes.
  if (!__DEV__) {
    globalThis.HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => recordSafely(error),
    });
  }
  return recordSafely;
}

/**
 * Keeps an error's kind and where it was thrown. Its message may quote a token, a password or a
 * user's id, and no filter could recognise them all, so the message is left behind.
 */
function withoutDetails(thrown) {
  if (!(thrown instanceof Error)) return new Error(`A value of type ${typeof thrown} was thrown`);
  const error = new Error(thrown.name);
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  error.stack = [thrown.name, ...frames].join('\n');
  return error;
}
