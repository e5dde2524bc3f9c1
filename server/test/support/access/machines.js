import {
  ACCOUNTS,
  ACTIVE_HERE,
  gymRoute,
  only,
  open,
  OWN_TABLET,
  TABLETS,
} from '../accessRules.js';
import { HEALTHY, SCALE } from '../machines.js';
import { FUNCTIONS, uniqueName } from '../world.js';

const machineRoute = (request) =>
  only(['admin', ...OWN_TABLET], 404, [...ACCOUNTS, ...TABLETS], request);

export default ({ gym, tablet }) => {
  const { machine } = tablet;
  const [first] = machine.functions;
  const onMachine = (body) => () => ({ params: [machine.id], body });
  const setFunctions = (functions) =>
    gym.admin.put(`/machines/${machine.id}`, { name: machine.name, functions });

  return {
    'GET /ws': { ...open(), success: 426 },
    'GET /gyms/:id/machines': gymRoute(['admin'], () => ({ params: [gym.id] })),
    'GET /gyms/:id/exercises': gymRoute(ACTIVE_HERE, () => ({ params: [gym.id] })),
    'POST /machines': gymRoute(['admin'], () => ({
      body: { gymId: gym.id, name: uniqueName('Press'), functions: FUNCTIONS },
    })),
    'GET /machines/:id': machineRoute(onMachine()),
    'PATCH /machines/:id': machineRoute(onMachine({ name: machine.name })),
    'POST /machines/:id/functions': machineRoute(async () => {
      await setFunctions([first]);
      return { params: [machine.id], body: FUNCTIONS[1] };
    }),
    'PATCH /machines/:id/functions/:functionId': machineRoute(() => ({
      params: [machine.id, first.id],
      body: { name: first.name },
    })),
    'DELETE /machines/:id/functions/:functionId': machineRoute(async () => {
      const { functions } = await setFunctions(machine.functions);
      return { params: [machine.id, functions[1].id] };
    }),
    // This one also leaves the machine as it was found.
    'PUT /machines/:id': machineRoute(
      onMachine({ name: machine.name, functions: machine.functions }),
    ),
    'DELETE /machines/:id': only(['admin'], 404, ACCOUNTS, async () => ({
      params: [(await gym.newMachine()).id],
    })),
    'GET /calibrations/:machineId': machineRoute(onMachine()),
    'PUT /calibrations/:machineId': machineRoute(onMachine(SCALE)),
    'POST /tablets': only(['admin'], 404, ACCOUNTS, () => ({ body: { machineId: machine.id } })),
    'PUT /tablets/:id/report': only(OWN_TABLET, 403, TABLETS, () => ({
      params: [tablet.id],
      body: HEALTHY,
    })),
    'DELETE /tablets/:id': only(['admin'], 404, [...ACCOUNTS, ...TABLETS], async () => ({
      params: [(await gym.newTablet(machine)).id],
    })),
  };
};
