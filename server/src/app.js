import cors from '@fastify/cors';
import { ID_LENGTH, REQUEST_BODY_BYTES } from '@gym-station/core/limits';
import Fastify, { LogController } from 'fastify';
import { accountRoutes } from './accounts/routes.js';
import { challengeRoutes } from './challenges/routes.js';
import { resetRoutes } from './gyms/resetRoutes.js';
import { gymRoutes } from './gyms/routes.js';
import { keepHouse } from './housekeeping.js';
import { requireCallers } from './http/callers.js';
import { errorHandlerFor, notFound } from './http/errors.js';
import { CORS, sendStandingHeaders } from './http/headers.js';
import { acceptOnlyJson } from './http/json.js';
import { publishOpenApi } from './http/openApi.js';
import { loadCursors } from './http/pages.js';
import { serviceRoutes } from './http/serviceRoutes.js';
import { refuseUnknownInput } from './http/unknownInput.js';
import { validationError, validatorCompiler } from './http/validation.js';
import { IDENTIFY } from './identify.js';
import { loginRoutes } from './logins/routes.js';
import { calibrationRoutes } from './machines/calibrationRoutes.js';
import { machineEditRoutes } from './machines/editRoutes.js';
import { machineRoutes } from './machines/routes.js';
import { meRoutes } from './me/routes.js';
import { phoneRoutes } from './phone/routes.js';
import { planRoutes } from './plans/routes.js';
import { reportRoutes } from './reports/routes.js';
import { gymKeyRoutes } from './roster/gymKeyRoutes.js';
import { rosterRoutes } from './roster/routes.js';
import { sessionRoutes } from './sessions/routes.js';
import { tabletRoutes } from './tablets/routes.js';
import { tabletSockets } from './tablets/sockets.js';
import { trainerRoutes } from './trainers/routes.js';

const ROUTES = [
  accountRoutes,
  meRoutes,
  loginRoutes,
  gymRoutes,
  resetRoutes,
  rosterRoutes,
  gymKeyRoutes,
  trainerRoutes,
  machineRoutes,
  machineEditRoutes,
  calibrationRoutes,
  tabletRoutes,
  challengeRoutes,
  phoneRoutes,
  sessionRoutes,
  reportRoutes,
  planRoutes,
  serviceRoutes,
];

/** The whole API, not yet listening. Its parts share a `context`: the database and the clock. */
export function buildApp({ database, now = Date.now, trustProxy, https, log = false }) {
  const { db, engine } = database;
  const context = { ...database, now };
  const handleError = errorHandlerFor(engine);
  const app = Fastify({
    logger: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    https,
    bodyLimit: REQUEST_BODY_BYTES,
    requestTimeout: 60_000,
    routerOptions: { maxParamLength: ID_LENGTH.max },
    schemaErrorFormatter: validationError,
    frameworkErrors: handleError,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw notFound('route');
  });
  acceptOnlyJson(app);
  refuseUnknownInput(app);
  sendStandingHeaders(app);

  app.register(cors, CORS);
  publishOpenApi(app);
  tabletSockets(app, context);
  app.after(() => requireCallers(app, context, IDENTIFY));
  for (const routes of ROUTES) app.register(routes, { context });

  app.addHook('onReady', async () => {
    context.cursors = await loadCursors(db);
  });
  keepHouse(app, context);
  return app;
}
