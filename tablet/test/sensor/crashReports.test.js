import { AxiosError } from 'axios';

const SECRETS = ['gs_9f8a7b6c5d4e', 'lift-heavy', 'user-4711'];

const errorFullOfSecrets = () =>
  new AxiosError(`Refused ${SECRETS[0]}\n    at ${SECRETS[2]}`, 'ERR_BAD_REQUEST', {
    headers: { Authorization: `Bearer ${SECRETS[0]}` },
    data: { id: SECRETS[2], password: SECRETS[1] },
  });

function expectPlaceButNoSecret(error) {
  const everything = Object.getOwnPropertyNames(error).map((key) => JSON.stringify(error[key]));
  SECRETS.forEach((secret) => expect(everything.join()).not.toContain(secret));
  expect(error.message).toBe('AxiosError');
  expect(error.stack).toContain('errorFullOfSecrets');
}

/** Loads the module as a release build would, with Crashlytics linked or not. */
function launch({ isLinked }) {
  const sent = [];
  let globalHandler;
  let rejectionTracker;
  jest.replaceProperty(global, '__DEV__', false);
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  global.HermesInternal = {
    enablePromiseRejectionTracker: (tracker) => (rejectionTracker = tracker),
  };
  jest.resetModules();
  jest.doMock('react-native', () => ({
    TurboModuleRegistry: { get: () => (isLinked ? {} : null) },
  }));
  jest.doMock('@react-native-firebase/crashlytics', () => {
    if (!isLinked) throw new Error('The native module is missing.');
    return {
      getCrashlytics: () => ErrorUtils.setGlobalHandler((error) => sent.push(error)),
      recordError: (_crashlytics, error) => sent.push(error),
    };
  });

  return {
    sent,
    reportError: require('../../services/native/crashReports').reportError,
    crash: (error) => globalHandler(error, true),
    rejectUnhandled: (error) => rejectionTracker.onUnhandled(1, error),
  };
}

afterEach(() => jest.restoreAllMocks());

test.each(['reportError', 'crash', 'rejectUnhandled'])(
  '%s sends the place and no secret',
  (way) => {
    const app = launch({ isLinked: true });
    app[way](errorFullOfSecrets());

    expect(app.sent).toHaveLength(1);
    expectPlaceButNoSecret(app.sent[0]);
  },
);

test('a thrown value that is no Error is reported without its content', () => {
  const app = launch({ isLinked: true });
  app.reportError(SECRETS[1]);

  expect(app.sent.map(({ message }) => message)).toEqual(['A value of type string was thrown']);
});

test('a build without Firebase starts, and sends nothing', () => {
  const app = launch({ isLinked: false });
  app.reportError(errorFullOfSecrets());

  expect(app.sent).toEqual([]);
});
