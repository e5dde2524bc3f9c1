import { requireMachine } from '../access.js';
import { NotFound } from '../http/refusals.js';
import { Id, object, pageOf, PageQuery } from '../http/schemas.js';
import { addCalibration, listCalibrations } from './calibrations.js';
import { Calibration, NewCalibration } from './schemas.js';

const tags = ['Machines'];
const MachineIdParams = object({ machineId: Id });

export async function calibrationRoutes(app, { context }) {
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
