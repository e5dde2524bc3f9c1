import { randomUUID } from 'node:crypto';
import { isSameName } from '@gym-station/core/names';
import { lockMachineInService } from '../access.js';
import { inTransaction } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import { announceChange } from '../tablets/tablets.js';
import { toIso } from '../time.js';
import { currentCalibrations } from './calibrations.js';
import { editFunctions, functionsOf, settingFunctions, storedName } from './functions.js';
import { noteNames } from './names.js';

export const machinesWithGyms = (db) =>
  db
    .selectFrom('machines')
    .innerJoin('gyms', 'gyms.id', 'machines.gymId')
    .selectAll('machines')
    .select(['gyms.name as gymName', 'gyms.language', 'gyms.weightUnit']);

/** Rows of `machinesWithGyms`, as the API shows them. */
export async function presentMachines(context, rows) {
  const ids = rows.map(({ id }) => id);
  const functions = await functionsOf(context, ids);
  const calibrations = await currentCalibrations(context, ids);
  return rows.map(({ language, weightUnit, ...machine }) => ({
    ...machine,
    gym: { name: machine.gymName, language, weightUnit },
    functions: functions.filter(({ machineId }) => machineId === machine.id),
    calibration: calibrations.find(({ machineId }) => machineId === machine.id) ?? null,
    retiredAt: toIso(machine.retiredAt),
  }));
}

export async function readMachine(context, id) {
  const rows = await machinesWithGyms(context.db).where('machines.id', '=', id).execute();
  return (await presentMachines(context, rows))[0];
}

/** Makes a gym's machine edits take turns, so that two at once cannot both take one name. */
const lockGym = ({ db }, gymId) =>
  db
    .updateTable('gyms')
    .set((eb) => ({ name: eb.ref('name') }))
    .where('id', '=', gymId)
    .execute();

async function requireFreeName({ db }, { id, gymId }, name) {
  const others = await db
    .selectFrom('machines')
    .select('name')
    .where('gymId', '=', gymId)
    .where('id', '!=', id)
    .where('retiredAt', 'is', null)
    .execute();
  if (others.some((other) => isSameName(other.name, name))) {
    throw new ApiError(409, 'machine_name_taken', 'The gym has a machine of that name.', {
      field: 'name',
    });
  }
}

async function writeMachine(context, id, { name, functionsEdit }) {
  const machine = await lockMachineInService(context, id);
  if (name) {
    // Twins that are stored already may keep their name.
    if (!isSameName(name, machine.name)) await requireFreeName(context, machine, name);
    const renaming = context.db.updateTable('machines').set({ name: storedName(name, 'name') });
    await renaming.where('id', '=', id).execute();
  }
  if (functionsEdit) await editFunctions(context, id, functionsEdit);
  await noteNames(context, id);
  return readMachine(context, id);
}

/** `change` has a new `name`, a `functionsEdit`, or both. */
export async function changeMachine(outer, id, change) {
  const machine = await inTransaction(outer, async (context) => {
    await lockGym(context, context.db.selectFrom('machines').select('gymId').where('id', '=', id));
    return writeMachine(context, id, change);
  });
  await announceChange(outer, id);
  return machine;
}

const hasBeenInService = ({ db }, machineId) =>
  db
    .selectFrom('tablets')
    .select('id')
    .where('machineId', '=', machineId)
    .where('lastSeenAt', 'is not', null)
    .executeTakeFirst();

/** A retry may correct the machine that the first try made, but only until a tablet has used it. */
async function repeatMachine(context, { id, gymId }, change) {
  const stored = await readMachine(context, id);
  const isUsed = await hasBeenInService(context, id);
  if (stored.gymId !== gymId || (isUsed && !isSameName(stored.name, change.name))) {
    throw new ApiError(409, 'conflict', 'Another machine has that id.', { field: 'id' });
  }
  return isUsed ? stored : writeMachine(context, id, change);
}

export const createMachine = (outer, { id = randomUUID(), gymId, name, functions }) =>
  inTransaction(outer, async (context) => {
    const change = { name, functionsEdit: settingFunctions(functions) };
    await lockGym(context, gymId);
    const created = await context.db
      .insertInto('machines')
      .values({ id, gymId, name, createdAt: context.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();

    if (!created)
      return { isNew: false, machine: await repeatMachine(context, { id, gymId }, change) };
    await requireFreeName(context, created, name);
    return { isNew: true, machine: await writeMachine(context, id, change) };
  });

/** Its rows stay, for its history and for workouts still on their way. Its tablets then retire. */
export async function retireMachine(context, id) {
  await context.db
    .updateTable('machines')
    .set({ retiredAt: context.now() })
    .where('id', '=', id)
    .where('retiredAt', 'is', null)
    .execute();
  await announceChange(context, id);
}
