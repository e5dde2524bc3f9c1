import { STATUS_CODES } from 'node:http';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { VERSION } from '../version.js';
import { CALLERS, openToAnyone } from './callers.js';
import { forGenerators } from './forGenerators.js';
import { describeRefusal, refusalsOf } from './refusals.js';

const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

const openapi = {
  openapi: '3.1.0',
  info: {
    title: 'Gym Station API',
    version: VERSION,
    description:
      'Tablets write workouts here. Members’, trainers’ and gyms’ apps read them. ' +
      'An unknown field in a request is a 400, unless that route’s own answer carries it. ' +
      'Answers may gain fields in later releases.',
  },
  servers: [{ url: '/', description: 'The server that gave out this document' }],
  components: {
    securitySchemes: {
      accountToken: bearer('From POST /auth/login without a tabletId.'),
      workoutToken: bearer('From a login on a tablet. Uploads one session as that user.'),
      gymKey: bearer('From POST /gyms/{id}/keys. Reads and writes that gym’s roster.'),
      tabletToken: {
        type: 'apiKey',
        in: 'header',
        name: 'X-Tablet-Token',
        description: 'From POST /tablets.',
      },
    },
  },
};

const docsPage = {
  routePrefix: '/docs',
  theme: { title: openapi.info.title },
  uiConfig: { layout: 'BaseLayout', tagsSorter: 'alpha' },
};

function withCallerAndErrors({ schema = {}, url, route }) {
  const { security, badCredentials } = CALLERS[route.config?.caller] ?? {};
  const response = {};
  for (const [status, answer] of Object.entries(schema.response ?? {})) {
    response[status] = { description: STATUS_CODES[status], ...answer };
  }
  for (const [status, meanings] of Object.entries(refusalsOf(route, badCredentials))) {
    response[status] = describeRefusal(status, meanings);
  }
  return { url, schema: { security, ...schema, response } };
}

/** Describes the routes added after it, at /openapi.json and, for people, at /docs. */
export function publishOpenApi(app) {
  app.register(swagger, {
    openapi,
    transform: withCallerAndErrors,
    transformObject: ({ openapiObject }) => forGenerators(openapiObject),
  });
  app.register(openToAnyone(swaggerUi, docsPage));
}
