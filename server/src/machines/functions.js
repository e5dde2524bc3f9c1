import { randomUUID } from 'node:crypto';
import { FUNCTIONS_PER_MACHINE } from '@gym-station/core/limits';
import { isSameName, tidyName } from '@gym-station/core/names';
import { sql } from 'kysely';
import { offeredFunctions } from '../access.js';
import { ApiError, invalidField, notFound } from '../http/errors.js';
import { readPage } from '../http/pages.js';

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

export function listExercises(context, gymId, paging) {
  const exercises = offeredFunctions(context.db)
    .where('machines.gymId', '=', gymId)
    .select(['machineId', 'machines.name as machineName', 'createdAt', 'muscleGroup'])
    .select(['functions.id as functionId', 'functions.name as functionName'])
    // Pages run from high to low, and a machine's first function comes first.
    .select(sql`-slot`.as('priority'));
  return readPage(context, {
    query: context.db.selectFrom(exercises.as('exercises')).selectAll(),
    keys: ['exercises.createdAt', 'exercises.machineId', 'exercises.priority'],
    paging,
  });
}

export function storedName(typed, field) {
  const name = tidyName(typed);
  if (name === '') throw invalidField(field, 'must not be empty');
  return name;
}

const newFunction = (sent) => ({ id: randomUUID(), startsAt: 'bottom', reversed: false, ...sent });
const withId = (functions, wantedId) => functions.find(({ id }) => id === wantedId);

function requireFunction(functions, id) {
  const found = withId(functions, id);
  if (!found) throw notFound('function');
  return found;
}

// Each of these four gives an edit for `editFunctions`: from the current functions to the new ones.

/** A function with no id continues the one of its name, so a repeat does not split its history. */
export const settingFunctions = (wanted) => (current) => {
  const sentIds = wanted.map(({ id }) => id).filter(Boolean);
  if (new Set(sentIds).size < sentIds.length) throw invalidField('functions', 'repeat an id');

  let unclaimed = current.filter(({ id }) => !sentIds.includes(id));
  return wanted.map((sent) => {
    const old = sent.id
      ? withId(current, sent.id)
      : unclaimed.find(({ name }) => isSameName(name, sent.name));
    unclaimed = unclaimed.filter((each) => each !== old);
    return newFunction({ ...old, ...sent });
  });
};

export const addingFunction =
  ({ replaces, ...sent }) =>
  (current) => {
    if (replaces) {
      const replaced = requireFunction(current, replaces);
      return current.map((each) => (each === replaced ? newFunction(sent) : each));
    }
    if (current.length >= FUNCTIONS_PER_MACHINE.max) {
      throw new ApiError(
        409,
        'too_many_functions',
        'The machine has no room for another function.',
      );
    }
    return [...current, newFunction(sent)];
  };

export const changingFunction = (id, changes) => (current) => {
  const changed = requireFunction(current, id);
  return current.map((each) => (each === changed ? { ...each, ...changes } : each));
};

export const removingFunction = (id) => (current) => {
  const others = current.filter((each) => each.id !== id);
  if (others.length < FUNCTIONS_PER_MACHINE.min) {
    throw new ApiError(409, 'last_function', 'A machine’s last function cannot be deleted.');
  }
  return others;
};

/** Twins that are stored already may stay, so that they can still be edited and told apart. */
function refuseNewTwins(functions, before) {
  const keepsItsName = ({ id, name }) => isSameName(name, withId(before, id)?.name ?? '');
  const hasTwin = (one) =>
    functions.some((other) => other !== one && isSameName(other.name, one.name));
  if (functions.some((each) => hasTwin(each) && !keepsItsName(each))) {
    throw new ApiError(409, 'function_name_taken', 'A machine’s functions need different names.');
  }
}

/** The machine must be locked. */
export async function editFunctions(context, machineId, edit) {
  const { db } = context;
  const before = await functionsOf(context, [machineId]);
  const functions = edit(before);
  refuseNewTwins(functions, before);

  await db
    .updateTable('functions')
    .set({ slot: null })
    .where('machineId', '=', machineId)
    .execute();
  for (const [slot, { id, name, muscleGroup, startsAt, reversed }] of functions.entries()) {
    const fields = {
      name: storedName(name, `functions[${slot}].name`),
      muscleGroup,
      startsAt,
      reversed: Number(reversed),
      slot,
    };
    await db
      .insertInto('functions')
      .values({ machineId, id, ...fields })
      .onConflict((conflict) => conflict.columns(['machineId', 'id']).doUpdateSet(fields))
      .execute();
  }
}
