import { ApiError, notFound } from '../http/errors.js';
import { holdsRole } from './memberships.js';

/** A machine is open to its own tablets and its gym's admins, and unknown to everyone else. */
async function isOpenTo(context, { account, tablet }, machineId) {
  if (tablet) return tablet.machineId === machineId;
  const machines = context.db.selectFrom('machines').where('id', '=', machineId);
  const machine = await machines.select('gymId').executeTakeFirst();
  return machine && holdsRole(context, account.userId, machine.gymId, ['admin']);
}

export async function requireMachine(context, caller, machineId) {
  if (!(await isOpenTo(context, caller, machineId))) throw notFound('machine');
}

/** A replaced tablet may still hand in what it holds, but the machine is no longer its to edit. */
export async function requireMachineEditor(context, caller, machineId) {
  await requireMachine(context, caller, machineId);
  if (caller.tablet?.replacedAt) {
    throw new ApiError(403, 'tablet_replaced', 'Another tablet has replaced this one.');
  }
}

/** An enrolment can be ended by the tablet itself, and by its gym's admins. */
export async function requireTablet(context, caller, tabletId) {
  const enrolled = await context.db
    .selectFrom('tablets')
    .select('machineId')
    .where('id', '=', tabletId)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  const isOpen = caller.tablet
    ? caller.tablet.id === tabletId
    : enrolled && (await isOpenTo(context, caller, enrolled.machineId));
  if (!isOpen) throw notFound('tablet');
}

/** Makes changes to one machine take turns, until the transaction ends. Gives its row. */
export const lockMachine = ({ db }, id) =>
  db
    .updateTable('machines')
    .set((eb) => ({ name: eb.ref('name') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export async function lockMachineInService(context, id) {
  const machine = await lockMachine(context, id);
  if (machine.retiredAt) throw new ApiError(409, 'machine_retired', 'The machine is retired.');
  return machine;
}

/** Functions joined to their machines, also those that are deleted or retired. */
export const allFunctions = (db) =>
  db.selectFrom('functions').innerJoin('machines', 'machines.id', 'functions.machineId');

/** Those that can be trained on today. */
export const offeredFunctions = (db) =>
  allFunctions(db).where('functions.slot', 'is not', null).where('machines.retiredAt', 'is', null);
