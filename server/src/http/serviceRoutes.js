import { sql } from 'kysely';
import { object, oneOf } from './schemas.js';

export async function serviceRoutes(app, { context }) {
  app.get(
    '/health',
    {
      config: { caller: 'anyone' },
      schema: {
        tags: ['Service'],
        summary: 'Check that the server reaches its database',
        response: { 200: object({ status: oneOf(['ok']) }) },
      },
    },
    async () => {
      await sql`select 1`.execute(context.db);
      return { status: 'ok' };
    },
  );

  app.get(
    '/openapi.json',
    {
      config: { caller: 'anyone' },
      schema: {
        tags: ['Service'],
        summary: 'This description, as OpenAPI 3',
        response: { 200: { type: 'object', additionalProperties: true } },
      },
    },
    async () => app.swagger(),
  );
}
