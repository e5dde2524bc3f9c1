import { holdsRole, requireMachine } from '../access.js';
import { notFound } from '../http/errors.js';
import { described, Id, IdParams, NoContent, object, string } from '../http/schemas.js';
import { enrolTablet, findTablet, revokeTablet } from './tablets.js';

const tags = ['Tablets'];

export async function tabletRoutes(app, { context }) {
  app.post('/tablets', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'Enrol a tablet on a machine, as an admin',
      body: object({ machineId: Id }),
      response: { 201: object({ id: string, token: described(string, 'Shown only this once') }) },
    },
    async handler({ caller, body }, reply) {
      await requireMachine(context, caller, body.machineId);
      reply.code(201);
      return enrolTablet(context, body.machineId);
    },
  });

  app.delete('/tablets/:id', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'Revoke a tablet and close its socket, as an admin',
      params: IdParams,
      response: { 204: NoContent },
    },
    async handler({ caller: { account }, params }, reply) {
      const tablet = await findTablet(context, params.id);
      if (!tablet || !(await holdsRole(context, account.userId, tablet.gymId, ['admin']))) {
        throw notFound('tablet');
      }
      await revokeTablet(context, params.id);
      reply.code(204);
    },
  });
}
