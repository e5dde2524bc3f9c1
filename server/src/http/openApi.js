import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { VERSION } from '../version.js';
import { CALLERS, openToAnyone } from './callers.js';
import { ErrorBody } from './schemas.js';

const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

const openapi = {
  info: {
    title: 'Gym Station API',
    version: VERSION,
    description: 'Tablets write workouts here. Members’, trainers’ and gyms’ apps read them.',
  },
  components: {
    securitySchemes: {
      accountToken: bearer('From POST /auth/login without a tabletId.'),
      workoutToken: bearer('From a login on a tablet. Uploads one session as that user.'),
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

const withCallerAndErrors = ({ schema = {}, url, route }) => ({
  url,
  schema: {
    security: CALLERS[route.config?.caller]?.security,
    ...schema,
    response: { ...schema.response, '4xx': ErrorBody, '5xx': ErrorBody },
  },
});

/** Describes the routes added after it, at /openapi.json and, for people, at /docs. */
export function publishOpenApi(app) {
  app.register(swagger, { openapi, transform: withCallerAndErrors });
  app.register(openToAnyone(swaggerUi, docsPage));
}
