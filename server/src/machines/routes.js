import { requireMachine, requireMachineEditor, requireRole, ROLES } from '../access.js';
import { Forbidden, NotFound, refusal } from '../http/refusals.js';
import { Id, IdParams, NoContent, object, pageOf, PageQuery } from '../http/schemas.js';
import { retirementOf } from '../tablets/tablets.js';
import { addCalibration, listCalibrations } from './calibrations.js';
import { listFleet } from './fleet.js';
import {
  addingFunction,
  changingFunction,
  listExercises,
  removingFunction,
  settingFunctions,
} from './functions.js';
import { changeMachine, createMachine, readMachine, retireMachine } from './machines.js';
import {
  Calibration,
  Exercise,
  FunctionChange,
  Machine,
  MachineChange,
  MachineName,
  MachineStatus,
  NewCalibration,
  NewFunction,
  NewMachine,
} from './schemas.js';

const tags = ['Machines'];
const MachineIdParams = object({ machineId: Id });
const FunctionParams = object({ id: Id, functionId: Id });

const RETIRED = { machine_retired: 'The machine is retired' };
const MACHINE_NAME_TAKEN = { machine_name_taken: 'The gym has a machine of that name' };
const FUNCTION_NAME_TAKEN = { function_name_taken: 'Two functions would share a name' };

export async function machineRoutes(app, { context }) {
  fleetRoutes(app, context);
  editingRoutes(app, context);
  calibrationRoutes(app, context);
}

function fleetRoutes(app, context) {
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
          ...MACHINE_NAME_TAKEN,
          ...FUNCTION_NAME_TAKEN,
          ...RETIRED,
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

function editingRoutes(app, context) {
  /** A route by which an admin or the machine's tablet makes the change `changeFor(request)`. */
  const editing = ({ conflicts, status = 200, changeFor, ...schema }) => ({
    config: { caller: 'accountOrTablet' },
    schema: {
      tags,
      params: IdParams,
      ...schema,
      response: {
        [status]: Machine,
        403: refusal({ tablet_replaced: 'Another tablet has replaced the caller' }),
        404: NotFound,
        409: refusal({ ...conflicts, ...RETIRED }),
      },
    },
    async handler(request, reply) {
      await requireMachineEditor(context, request.caller, request.params.id);
      reply.code(status);
      return changeMachine(context, request.params.id, changeFor(request));
    },
  });

  app.put(
    '/machines/:id',
    editing({
      operationId: 'setMachine',
      summary: 'Set a machine’s name and all its functions',
      description: 'A function sent with its `id`, or under the same name, keeps its history.',
      body: MachineChange,
      conflicts: { ...MACHINE_NAME_TAKEN, ...FUNCTION_NAME_TAKEN },
      changeFor: ({ body }) => ({
        name: body.name,
        functionsEdit: settingFunctions(body.functions),
      }),
    }),
  );

  app.patch(
    '/machines/:id',
    editing({
      operationId: 'renameMachine',
      summary: 'Rename a machine',
      body: MachineName,
      conflicts: MACHINE_NAME_TAKEN,
      changeFor: ({ body }) => ({ name: body.name }),
    }),
  );

  app.post(
    '/machines/:id/functions',
    editing({
      operationId: 'addFunction',
      summary: 'Add a function, which starts a history of its own',
      body: NewFunction,
      status: 201,
      conflicts: { ...FUNCTION_NAME_TAKEN, too_many_functions: 'The machine has two already' },
      changeFor: ({ body }) => ({ functionsEdit: addingFunction(body) }),
    }),
  );

  app.patch(
    '/machines/:id/functions/:functionId',
    editing({
      operationId: 'changeFunction',
      summary: 'Change a function, which keeps its history',
      params: FunctionParams,
      body: FunctionChange,
      conflicts: FUNCTION_NAME_TAKEN,
      changeFor: ({ params, body }) => ({
        functionsEdit: changingFunction(params.functionId, body),
      }),
    }),
  );

  app.delete(
    '/machines/:id/functions/:functionId',
    editing({
      operationId: 'removeFunction',
      summary: 'Stop offering a function. Its history stays',
      params: FunctionParams,
      conflicts: { last_function: 'The machine would be left with none' },
      changeFor: ({ params }) => ({ functionsEdit: removingFunction(params.functionId) }),
    }),
  );
}

function calibrationRoutes(app, context) {
  app.put('/calibrations/:machineId', {
    config: { caller: 'accountOrTablet' },
    schema: {
      operationId: 'saveCalibration',
      tags,
      summary: 'Save a machine’s calibration',
      description:
        'Left out, `sensorName` means the paired sensor, and `direction` stays as it was: at ' +
        'first 1. One that a tablet made before the current one is kept, but not as current.',
      params: MachineIdParams,
      body: NewCalibration,
      response: { 200: Calibration, 404: NotFound },
    },
    async handler({ caller, params: { machineId }, body }) {
      await requireMachine(context, caller, machineId);
      return addCalibration(context, { machineId, tablet: caller.tablet, sent: body });
    },
  });

  app.get('/calibrations/:machineId', {
    config: { caller: 'accountOrTablet' },
    schema: {
      operationId: 'listCalibrations',
      tags,
      summary: 'A machine’s calibrations, the current one first',
      params: MachineIdParams,
      querystring: PageQuery,
      response: { 200: pageOf(Calibration), 404: NotFound },
    },
    async handler({ caller, params, query }) {
      await requireMachine(context, caller, params.machineId);
      return listCalibrations(context, params.machineId, query);
    },
  });
}
