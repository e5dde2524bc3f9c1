import { requireRole } from '../access.js';
import { Forbidden, NotFound } from '../http/refusals.js';
import { Id, IdParams, NoContent, object, pageOf, PageQuery } from '../http/schemas.js';
import { issueGymKey, listGymKeys, revokeGymKey } from './gymKeys.js';
import { GymKey, IssuedGymKey, NewGymKey } from './schemas.js';

const tags = ['Roster'];

export async function gymKeyRoutes(app, { context }) {
  app.addHook('preHandler', async ({ caller, params }) => {
    await requireRole(context, caller, params.id, ['admin']);
  });

  app.post('/gyms/:id/keys', {
    config: { caller: 'account' },
    schema: {
      operationId: 'createGymKey',
      tags,
      summary: 'Make a key with which a billing system keeps the roster, as an admin',
      description:
        'As a bearer token it lists and saves this gym’s roster, and opens nothing else.',
      params: IdParams,
      body: NewGymKey,
      response: { 201: IssuedGymKey, 403: Forbidden },
    },
    async handler({ params, body }, reply) {
      reply.code(201);
      return issueGymKey(context, params.id, body.name);
    },
  });

  app.get('/gyms/:id/keys', {
    config: { caller: 'account' },
    schema: {
      operationId: 'listGymKeys',
      tags,
      summary: 'A gym’s keys, without their tokens, for its admins',
      params: IdParams,
      querystring: PageQuery,
      response: { 200: pageOf(GymKey), 403: Forbidden },
    },
    handler: ({ params, query }) => listGymKeys(context, params.id, query),
  });

  app.delete('/gyms/:id/keys/:key', {
    config: { caller: 'account' },
    schema: {
      operationId: 'revokeGymKey',
      tags,
      summary: 'Revoke a key by its id, as an admin',
      params: object({ id: Id, key: Id }),
      response: { 204: NoContent, 403: Forbidden, 404: NotFound },
    },
    async handler({ params }, reply) {
      await revokeGymKey(context, params.id, params.key);
      reply.code(204);
    },
  });
}
