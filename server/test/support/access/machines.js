import { randomUUID } from 'node:crypto';
import { ACCOUNTS, gymRoute, only, open, OWN_TABLET, TABLETS } from '../accessRules.js';
import { FUNCTIONS } from '../world.js';

const machineRoute = (request) =>
  only(['admin', ...OWN_TABLET], 404, [...ACCOUNTS, ...TABLETS], request);

export default ({ gym, tablet: { machine }, session }) => {
  const onMachine = (body) => () => ({ params: [machine.id], body });

  return {
    'GET /ws': { ...open(), success: 426 },
    'GET /gyms/:id/machines': gymRoute(['admin'], () => ({ params: [gym.id] })),
    'POST /machines': gymRoute(['admin'], () => ({
      body: { id: randomUUID(), gymId: gym.id, name: 'New', functions: FUNCTIONS },
    })),
    'GET /machines/:id': machineRoute(onMachine()),
    'PUT /machines/:id': machineRoute(
      onMachine({ name: machine.name, functions: machine.functions }),
    ),
    'GET /calibrations/:machineId': machineRoute(onMachine()),
    'PUT /calibrations/:machineId': machineRoute(
      onMachine({
        tareRaw: 0,
        kgPerRaw: 0.01,
        cmPerCount: 0.1,
        direction: 1,
        sensorName: 'DFS-1',
        updatedAt: session.startedAt,
      }),
    ),
    'POST /tablets': only(['admin'], 404, ACCOUNTS, () => ({ body: { machineId: machine.id } })),
    'DELETE /tablets/:id': only(['admin'], 404, ACCOUNTS, async () => ({
      params: [(await gym.newTablet(machine)).id],
    })),
  };
};
