import { requireMachine, requireRole } from '../access.js';
import { Id, IdParams, object, pageOf, PageQuery } from '../http/schemas.js';
import { addCalibration, listCalibrations } from './calibrations.js';
import { changeMachine, createMachine, listMachines, readMachine } from './machines.js';
import {
  Calibration,
  Machine,
  MachineChange,
  MachineStatus,
  NewCalibration,
  NewMachine,
} from './schemas.js';

const tags = ['Machines'];
const MachineIdParams = object({ machineId: Id });

export async function machineRoutes(app, { context }) {
  app.post('/machines', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'Add a machine, as an admin',
      description: 'Send an `id` of your own to make a retry safe. A repeat answers 200.',
      body: NewMachine,
      response: { 200: Machine, 201: Machine },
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
      tags,
      summary: 'A machine and its calibration, for its tablet or an admin',
      params: IdParams,
      response: { 200: Machine },
    },
    async handler({ caller, params }) {
      await requireMachine(context, caller, params.id);
      return readMachine(context, params.id);
    },
  });

  app.put('/machines/:id', {
    config: { caller: 'accountOrTablet' },
    schema: {
      tags,
      summary: 'Rename a machine and set its functions',
      description: 'A function sent with its `id`, or under the same name, keeps its history.',
      params: IdParams,
      body: MachineChange,
      response: { 200: Machine },
    },
    async handler({ caller, params, body }) {
      await requireMachine(context, caller, params.id);
      return changeMachine(context, params.id, body);
    },
  });

  app.put('/calibrations/:machineId', {
    config: { caller: 'accountOrTablet' },
    schema: {
      tags,
      summary: 'Save a machine’s calibration',
      description: 'Left out, `sensorName` and `direction` stay as they were: at first null and 1.',
      params: MachineIdParams,
      body: NewCalibration,
      response: { 200: Calibration },
    },
    async handler({ caller, params: { machineId }, body }) {
      await requireMachine(context, caller, machineId);
      return addCalibration(context, { ...body, machineId, byTabletId: caller.tablet?.id ?? null });
    },
  });

  app.get('/calibrations/:machineId', {
    config: { caller: 'accountOrTablet' },
    schema: {
      tags,
      summary: 'A machine’s calibrations, the current one first',
      params: MachineIdParams,
      querystring: PageQuery,
      response: { 200: pageOf(Calibration) },
    },
    async handler({ caller, params, query }) {
      await requireMachine(context, caller, params.machineId);
      return listCalibrations(context, params.machineId, query);
    },
  });

  app.get('/gyms/:id/machines', {
    config: { caller: 'account' },
    schema: {
      tags,
      summary: 'A gym’s machines and the health of their tablets, for its admins',
      params: IdParams,
      querystring: PageQuery,
      response: { 200: pageOf(MachineStatus) },
    },
    async handler({ caller, params, query }) {
      await requireRole(context, caller, params.id, ['admin']);
      return listMachines(context, params.id, query);
    },
  });
}
