import { randomUUID } from 'node:crypto';
import { inTransaction } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import { readPage } from '../http/pages.js';
import { tabletsOf } from '../tablets/tablets.js';
import { currentCalibrations } from './calibrations.js';
import { functionsOf, replaceFunctions } from './functions.js';

const machines = (db) =>
  db
    .selectFrom('machines')
    .innerJoin('gyms', 'gyms.id', 'machines.gymId')
    .selectAll('machines')
    .select('gyms.name as gymName');

const idsOf = (rows) => rows.map(({ id }) => id);
const isOn = (machine) => (part) => part.machineId === machine.id;

async function withParts(context, rows) {
  const functions = await functionsOf(context, idsOf(rows));
  const calibrations = await currentCalibrations(context, idsOf(rows));
  return rows.map((machine) => ({
    ...machine,
    functions: functions.filter(isOn(machine)),
    calibration: calibrations.find(isOn(machine)) ?? null,
  }));
}

async function withPartsAndTablets(context, rows) {
  const tablets = await tabletsOf(context, idsOf(rows));
  return (await withParts(context, rows)).map((machine) => ({
    ...machine,
    tablets: tablets
      .filter(isOn(machine))
      .map((tablet) => ({ ...tablet, calibratedAt: machine.calibration?.updatedAt ?? null })),
  }));
}

export async function readMachine(context, id) {
  const rows = await machines(context.db).where('machines.id', '=', id).execute();
  return (await withParts(context, rows))[0];
}

export const listMachines = (context, gymId, paging) =>
  readPage(context, {
    query: machines(context.db).where('machines.gymId', '=', gymId),
    keys: ['machines.createdAt', 'machines.id'],
    paging,
    present: (rows) => withPartsAndTablets(context, rows),
  });

async function writeMachine(context, id, { name, functions }) {
  // Updating the row first also makes simultaneous edits take turns.
  await context.db.updateTable('machines').set({ name }).where('id', '=', id).execute();
  await replaceFunctions(context, id, functions);
  return readMachine(context, id);
}

export const changeMachine = (outer, id, change) =>
  inTransaction(outer, (context) => writeMachine(context, id, change));

/** A repeat under the same id updates that machine instead of making a second one. */
export const createMachine = (outer, { id = randomUUID(), gymId, ...details }) =>
  inTransaction(outer, async (context) => {
    const created = await context.db
      .insertInto('machines')
      .values({ id, gymId, name: details.name, createdAt: context.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();

    if (!created && (await readMachine(context, id)).gymId !== gymId) {
      throw new ApiError(409, 'conflict', 'Another gym’s machine has that id.', { field: 'id' });
    }
    return { isNew: Boolean(created), machine: await writeMachine(context, id, details) };
  });
