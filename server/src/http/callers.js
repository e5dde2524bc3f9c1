import { authenticateAccount } from '../accounts/accountTokens.js';
import { authenticateTablet, authenticateUploader } from '../tablets/tabletTokens.js';
import { forbidden } from './errors.js';

/** A header that is present and malformed gives '', which fails as a token rather than vanishing. */
const bearerOf = ({ authorization }) =>
  authorization === undefined ? undefined : (/^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '');

export const credentialsOf = ({ headers }) => ({
  bearer: bearerOf(headers),
  tabletToken: headers['x-tablet-token'],
  queueLength: /^\d{1,9}$/.test(headers['x-queue-length'])
    ? Number(headers['x-queue-length'])
    : undefined,
});

const asAccount = async (context, { bearer }) => ({
  account: await authenticateAccount(context, bearer),
});

const asTablet = async (context, credentials) => ({
  tablet: await authenticateTablet(context, credentials),
});

/** Every route names one of these as `config.caller`. `security` is how OpenAPI describes it. */
export const CALLERS = {
  anyone: { security: [], identify: () => ({}) },
  account: { security: [{ accountToken: [] }], identify: asAccount },
  tablet: { security: [{ tabletToken: [] }], identify: asTablet },
  accountOrTablet: {
    security: [{ accountToken: [] }, { tabletToken: [] }],
    identify: (context, credentials) =>
      (credentials.tabletToken ? asTablet : asAccount)(context, credentials),
  },
  uploader: {
    security: [{ tabletToken: [] }, { tabletToken: [], workoutToken: [] }],
    identify: authenticateUploader,
  },
};

/** Identifies each request's caller before its body is read. A route that names none is closed. */
export function requireCallers(app, context) {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    if (request.is404) return;
    const expected = CALLERS[request.routeOptions.config.caller];
    if (!expected) throw forbidden('This route is open to nobody.');
    request.caller = await expected.identify(context, credentialsOf(request));
  });
}

/** For the routes that a library's plugin adds, which cannot name a caller themselves. */
export const openToAnyone = (plugin, options) => async (scope) => {
  scope.addHook('onRoute', (route) => {
    route.config = { ...route.config, caller: 'anyone' };
  });
  await scope.register(plugin, options);
};
