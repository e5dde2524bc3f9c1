import { notFound } from '../http/errors.js';
import { holdsRole } from './memberships.js';

/** A machine is open to its own tablets and its gym's admins, and unknown to everyone else. */
export async function requireMachine(context, { account, tablet }, machineId) {
  const machines = context.db.selectFrom('machines').where('id', '=', machineId);
  const machine = await machines.select('gymId').executeTakeFirst();
  const isOpen = tablet
    ? tablet.machineId === machineId
    : machine && (await holdsRole(context, account.userId, machine.gymId, ['admin']));
  if (!isOpen) throw notFound('machine');
}
