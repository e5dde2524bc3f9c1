import { VERSION } from '../version.js';
import { extensible, named, object, oneOf, string } from './schemas.js';

const HEALTHY = { status: 'ok', version: VERSION };
const Health = named('Health', object({ status: oneOf(['ok']), version: string }), HEALTHY);
const OpenApiDocument = named('OpenApiDocument', extensible(object({})), { openapi: '3.1.0' });

export async function serviceRoutes(app, { context }) {
  app.get(
    '/health',
    {
      config: { caller: 'anyone' },
      schema: {
        tags: ['Service'],
        operationId: 'checkHealth',
        summary: 'Check that the server can write to its database',
        response: { 200: Health },
      },
    },
    async () => {
      await context.checkHealth();
      return HEALTHY;
    },
  );

  app.get(
    '/openapi.json',
    {
      config: { caller: 'anyone' },
      schema: {
        tags: ['Service'],
        operationId: 'getOpenApiDocument',
        summary: 'This description, as OpenAPI 3.1',
        response: { 200: OpenApiDocument },
      },
    },
    async () => app.swagger(),
  );
}
