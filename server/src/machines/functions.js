import { randomUUID } from 'node:crypto';
import { invalidField } from '../http/errors.js';

const DEFAULTS = { startsAt: 'bottom', reversed: false };

export async function functionsOf({ db }, machineIds) {
  const rows = await db
    .selectFrom('functions')
    .selectAll()
    .where('machineId', 'in', machineIds)
    .where('slot', 'is not', null)
    .orderBy('slot')
    .execute();
  return rows.map((row) => ({ ...row, reversed: row.reversed === 1 }));
}

/**
 * Finds the current function that each wanted one continues: by id, or else by name, so that a
 * repeated request does not split a function's history in two.
 */
function matched(wanted, current) {
  const sentIds = wanted.map(({ id }) => id).filter(Boolean);
  if (new Set(sentIds).size < sentIds.length) throw invalidField('functions', 'repeat an id');

  const unclaimed = new Map(
    current.filter(({ id }) => !sentIds.includes(id)).map((old) => [old.name, old]),
  );
  return wanted.map((sent) => {
    const old = sent.id ? current.find(({ id }) => id === sent.id) : unclaimed.get(sent.name);
    if (!sent.id) unclaimed.delete(sent.name);
    return { id: randomUUID(), ...DEFAULTS, ...old, ...sent };
  });
}

export async function replaceFunctions(context, machineId, wanted) {
  const { db } = context;
  const functions = matched(wanted, await functionsOf(context, [machineId]));

  await db
    .updateTable('functions')
    .set({ slot: null })
    .where('machineId', '=', machineId)
    .execute();
  for (const [slot, { id, name, muscleGroup, startsAt, reversed }] of functions.entries()) {
    const fields = { name, muscleGroup, startsAt, reversed: Number(reversed), slot };
    await db
      .insertInto('functions')
      .values({ machineId, id, ...fields })
      .onConflict((conflict) => conflict.columns(['machineId', 'id']).doUpdateSet(fields))
      .execute();
  }
}
