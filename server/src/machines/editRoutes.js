import { requireMachineEditor } from '../access.js';
import { NotFound, refusal } from '../http/refusals.js';
import { Id, IdParams, object } from '../http/schemas.js';
import {
  addingFunction,
  changingFunction,
  removingFunction,
  settingFunctions,
} from './functions.js';
import { changeMachine } from './machines.js';
import {
  CONFLICTS,
  FunctionChange,
  Machine,
  MachineChange,
  MachineName,
  NewFunction,
} from './schemas.js';

const tags = ['Machines'];
const FunctionParams = object({ id: Id, functionId: Id });

export async function machineEditRoutes(app, { context }) {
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
        409: refusal({ ...conflicts, ...CONFLICTS.retired }),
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
      conflicts: { ...CONFLICTS.machineName, ...CONFLICTS.functionName },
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
      conflicts: CONFLICTS.machineName,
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
      conflicts: { ...CONFLICTS.functionName, too_many_functions: 'The machine has two already' },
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
      conflicts: CONFLICTS.functionName,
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
