import { requireMachine, requireTablet } from '../access.js';
import { Forbidden, NotFound, refusal } from '../http/refusals.js';
import { IdParams, NoContent } from '../http/schemas.js';
import { Enrolment, NewTablet, TabletReport } from './schemas.js';
import { enrolTablet, keepReport, revokeTablet } from './tablets.js';
import { requireOwnTablet } from './tabletTokens.js';

const tags = ['Tablets'];

export async function tabletRoutes(app, { context }) {
  app.post('/tablets', {
    config: { caller: 'account' },
    schema: {
      operationId: 'enrolTablet',
      tags,
      summary: 'Enrol a tablet on a machine, as an admin',
      body: NewTablet,
      response: {
        201: Enrolment,
        404: NotFound,
        409: refusal({ machine_retired: 'The machine is retired', conflict: 'The id is in use' }),
      },
    },
    async handler({ caller, body }, reply) {
      await requireMachine(context, caller, body.machineId);
      reply.code(201);
      return enrolTablet(context, body);
    },
  });

  app.put('/tablets/:id/report', {
    config: { caller: 'tablet' },
    schema: {
      operationId: 'sendTabletReport',
      tags,
      summary: 'Report a tablet’s health, as that tablet',
      params: IdParams,
      body: TabletReport,
      response: { 204: NoContent, 403: Forbidden },
    },
    async handler({ caller: { tablet }, params, body }, reply) {
      requireOwnTablet(tablet, params.id);
      await keepReport(context, tablet.id, body);
      reply.code(204);
    },
  });

  app.delete('/tablets/:id', {
    config: { caller: 'accountOrTablet' },
    schema: {
      operationId: 'revokeTablet',
      tags,
      summary: 'Revoke a tablet and close its socket, as an admin or that tablet',
      params: IdParams,
      response: { 204: NoContent, 404: NotFound },
    },
    async handler({ caller, params }, reply) {
      await requireTablet(context, caller, params.id);
      await revokeTablet(context, params.id);
      reply.code(204);
    },
  });
}
