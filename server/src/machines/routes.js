import { requireMachine, requireRole, ROLES } from '../access.js';
import { Forbidden, NotFound, refusal } from '../http/refusals.js';
import { IdParams, NoContent, pageOf, PageQuery } from '../http/schemas.js';
import { retirementOf } from '../tablets/tablets.js';
import { listFleet } from './fleet.js';
import { listExercises } from './functions.js';
import { createMachine, readMachine, retireMachine } from './machines.js';
import { CONFLICTS, Exercise, Machine, MachineStatus, NewMachine } from './schemas.js';

const tags = ['Machines'];

export async function machineRoutes(app, { context }) {
  app.post('/machines', {
    config: { caller: 'account' },
    schema: {
      operationId: 'createMachine',
      tags,
      summary: 'Add a machine, as an admin',
      description: 'Send an `id` of your own to make a retry safe. A repeat answers 200.',
      body: NewMachine,
      response: {
        200: Machine,
        201: Machine,
        403: Forbidden,
        409: refusal({
          ...CONFLICTS.machineName,
          ...CONFLICTS.functionName,
          ...CONFLICTS.retired,
          conflict: 'Another machine has that id',
        }),
      },
    },
    async handler({ caller, body }, reply) {
      await requireRole(context, caller, body.gymId, ['admin']);
      const { isNew, machine } = await createMachine(context, body);
      reply.code(isNew ? 201 : 200);
      return machine;
    },
  });

  app.get('/machines/:id', {
    config: { caller: 'accountOrTablet' },
    schema: {
      operationId: 'getMachine',
      tags,
      summary: 'A machine and its calibration, for its tablet or an admin',
      params: IdParams,
      response: { 200: Machine, 404: NotFound },
    },
    async handler({ caller, params }) {
      await requireMachine(context, caller, params.id);
      const machine = await readMachine(context, params.id);
      return { ...machine, retirement: caller.tablet && retirementOf(caller.tablet, machine) };
    },
  });

  app.delete('/machines/:id', {
    config: { caller: 'account' },
    schema: {
      operationId: 'retireMachine',
      tags,
      summary: 'Retire a machine, as an admin',
      description: 'Its history stays, and the workouts that wait on its tablet still arrive.',
      params: IdParams,
      response: { 204: NoContent, 404: NotFound },
    },
    async handler({ caller, params }, reply) {
      await requireMachine(context, caller, params.id);
      await retireMachine(context, params.id);
      reply.code(204);
    },
  });

  app.get('/gyms/:id/machines', {
    config: { caller: 'account' },
    schema: {
      operationId: 'listMachines',
      tags,
      summary: 'A gym’s machines, their tablets and their problems, for its admins',
      params: IdParams,
      querystring: PageQuery,
      response: { 200: pageOf(MachineStatus), 403: Forbidden },
    },
    async handler({ caller, params, query }) {
      await requireRole(context, caller, params.id, ['admin']);
      return listFleet(context, params.id, query);
    },
  });

  app.get('/gyms/:id/exercises', {
    config: { caller: 'account' },
    schema: {
      operationId: 'listExercises',
      tags,
      summary: 'What can be trained at a gym, for its members',
      params: IdParams,
      querystring: PageQuery,
      response: { 200: pageOf(Exercise), 403: Forbidden },
    },
    async handler({ caller, params, query }) {
      await requireRole(context, caller, params.id, ROLES);
      return listExercises(context, params.id, query);
    },
  });
}
