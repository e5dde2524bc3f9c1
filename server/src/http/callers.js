import { forbidden } from './errors.js';

/** A header that is present and malformed gives '', which fails as a token rather than vanishing. */
const bearerOf = ({ authorization }) =>
  authorization === undefined ? undefined : (/^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? '');

export const credentialsOf = ({ headers }) => ({
  headers,
  bearer: bearerOf(headers),
  tabletToken: headers['x-tablet-token'],
  queueLength: /^\d{1,9}$/.test(headers['x-queue-length'])
    ? Number(headers['x-queue-length'])
    : undefined,
});

const BAD_BEARER = { invalid_token: 'The bearer token is missing or no longer valid' };
const BAD_TABLET = { tablet_revoked: 'The tablet token is missing, unknown or revoked' };

/** Every route names one of these as `config.caller`. `security` is how OpenAPI describes it. */
export const CALLERS = {
  anyone: { security: [] },
  account: { security: [{ accountToken: [] }], badCredentials: BAD_BEARER },
  accountOrNobody: { security: [{ accountToken: [] }, {}], badCredentials: BAD_BEARER },
  accountOrGymKey: { security: [{ accountToken: [] }, { gymKey: [] }], badCredentials: BAD_BEARER },
  tablet: { security: [{ tabletToken: [] }], badCredentials: BAD_TABLET },
  accountOrTablet: {
    security: [{ accountToken: [] }, { tabletToken: [] }],
    badCredentials: { ...BAD_BEARER, ...BAD_TABLET },
  },
  uploader: {
    security: [{ tabletToken: [] }, { tabletToken: [], workoutToken: [] }],
    badCredentials: { ...BAD_BEARER, ...BAD_TABLET },
  },
};

/**
 * Finds each request's caller before its body is read, with the function that `identify` has for
 * that kind of caller. A route that names none is closed.
 */
export function requireCallers(app, context, identify) {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request) => {
    if (request.is404) return;
    const identifyCaller = identify[request.routeOptions.config.caller];
    if (!identifyCaller) throw forbidden('This route is open to nobody.');
    request.caller = await identifyCaller(context, credentialsOf(request));
  });
}

/** For the routes that a library's plugin adds, which cannot name a caller themselves. */
export const openToAnyone = (plugin, options) => async (scope) => {
  scope.addHook('onRoute', (route) => {
    route.config = { ...route.config, caller: 'anyone' };
  });
  await scope.register(plugin, options);
};
