import { giveWay } from '../database/transaction.js';
import { DEFAULT_TERMS } from '../gyms/memberships.js';
import { problemFinder } from '../http/validation.js';
import { findEntries } from './entries.js';
import { RosterEntryChange } from './schemas.js';

// About two milliseconds of work, after which other requests get their turn.
const BATCH_SIZE = 100;
const FIELDS = ['role', 'name', 'active', 'endsOn'];

const problemsOfShape = problemFinder(RosterEntryChange);

export function* inBatches(items) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

/** Why a change is not the sender's to make, as `{ field, problem }`, if it is not. */
function objectionTo({ before, after }, changedField, isGymKey) {
  const roles = [before?.role ?? after.role, after.role];
  if (after.name === undefined) return { field: 'name', problem: 'is required for a new entry' };
  if (roles.includes('admin')) {
    return { field: changedField, problem: 'would make or change an admin, which a roster cannot' };
  }
  if (isGymKey && roles.some((role) => role !== 'student')) {
    return { field: changedField, problem: 'is not open to a gym key, which keeps students only' };
  }
}

/**
 * Holds a batch of rows, each `{ index, sent }`, against the stored roster. Gives those that would
 * change it, with the entry `before` (unless it is new) and `after`, and any `objection`.
 */
export async function changesIn(context, { gymId, isGymKey }, rows) {
  const externalIds = rows.map(({ sent }) => sent.externalId);
  const stored = await findEntries(context, gymId, externalIds);
  const storedById = new Map(stored.map((entry) => [entry.externalId, entry]));

  return rows.flatMap((row) => {
    const before = storedById.get(row.sent.externalId);
    const after = { ...DEFAULT_TERMS, ...before, ...row.sent, userId: before?.userId ?? null };
    const changedField = FIELDS.find((field) => after[field] !== before?.[field]);
    if (!changedField) return [];
    const change = { ...row, before, after };
    return [{ ...change, objection: objectionTo(change, changedField, isGymKey) }];
  });
}

export const objectionsTo = (changes) =>
  changes.flatMap(({ index, objection }) => (objection ? [{ index, ...objection }] : []));

/**
 * Checks entries as they were sent, and writes nothing. Gives the `changes` that they would make,
 * and all their `problems`, each `{ index, field, problem }`.
 */
export async function reviewRoster(context, sender, entries) {
  const [changes, problems, seenIds] = [[], [], new Set()];

  function isWellFormed({ index, sent }) {
    const found = problemsOfShape(sent);
    if (sent?.externalId && seenIds.has(sent.externalId)) {
      found.push({ field: 'externalId', problem: 'is the same as in an earlier row' });
    }
    seenIds.add(sent?.externalId);
    problems.push(...found.map((problem) => ({ index, ...problem })));
    return found.length === 0;
  }

  for (const rows of inBatches(entries.map((sent, index) => ({ index, sent })))) {
    changes.push(...(await changesIn(context, sender, rows.filter(isWellFormed))));
    await giveWay();
  }
  const all = [...problems, ...objectionsTo(changes)];
  return { changes, problems: all.sort((a, b) => a.index - b.index) };
}

export function countChanges(changes, entryCount) {
  const updated = changes.filter(({ before }) => before).length;
  return { created: changes.length - updated, updated, unchanged: entryCount - changes.length };
}
