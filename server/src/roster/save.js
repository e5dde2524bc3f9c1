import { JOIN_CODE_LIFETIME_MS } from '@gym-station/core/limits';
import { hashCode, newCode } from '../accounts/codes.js';
import { preparedForRows } from '../database/prepared.js';
import { replacing } from '../database/queries.js';
import { giveWay, inTransaction } from '../database/transaction.js';
import { changeTerms, lockGym } from '../gyms/memberships.js';
import { invalidFields } from '../http/errors.js';
import { searchTextOf } from '../spelling.js';
import { createTurns } from '../turns.js';
import { changesIn, countChanges, inBatches, objectionsTo, reviewRoster } from './review.js';

// An entry that exists keeps its code, its date and its user.
const writeEntries = preparedForRows(({ db }, rows) =>
  db
    .insertInto('rosterEntries')
    .values(rows)
    .onConflict(
      replacing(['gymId', 'externalId'], ['name', 'role', 'active', 'endsOn', 'searchText']),
    ),
);

function refuseAny(problems) {
  if (problems.length === 0) return;
  throw invalidFields(
    problems.map(({ index, field, problem }) => {
      const path = field ? `members[${index}].${field}` : `members[${index}]`;
      return { field: path, message: `${path} ${problem}.` };
    }),
  );
}

function withCode(change) {
  const joinCode = newCode();
  return { ...change, joinCode, codeHash: hashCode(joinCode) };
}

async function write(context, gym, changes) {
  const createdAt = context.now();
  const rows = changes.map(({ after: { externalId, name, role, active, endsOn }, codeHash }) => ({
    gymId: gym.id,
    externalId,
    name,
    role,
    active: Number(active),
    endsOn,
    searchText: searchTextOf(name, externalId),
    createdAt,
    codeHash,
    codeExpiresAt: createdAt + JOIN_CODE_LIFETIME_MS,
  }));
  await writeEntries(context, rows);

  const claimed = changes.map(({ after }) => after).filter(({ userId }) => userId);
  if (claimed.length > 0) await changeTerms(context, gym, claimed);
}

/**
 * Stores reviewed changes, all or none, and gives those that it made. They are judged again with
 * the gym locked, since a member may have joined or been promoted since the review.
 */
export async function storeChanges(outer, sender, reviewed) {
  // Codes are made beforehand, since on SQLite every other write waits for the transaction.
  const batches = [];
  for (const batch of inBatches(reviewed)) {
    batches.push(batch.map(withCode));
    await giveWay();
  }

  return inTransaction(outer, async (context) => {
    const gym = await lockGym(context, sender.gymId);
    const made = [];
    for (const batch of batches) {
      const changes = await changesIn(context, sender, batch);
      refuseAny(objectionsTo(changes));
      await write(context, gym, changes);
      made.push(...changes);
    }
    return made;
  });
}

/** The entries that stored changes created, each with its `joinCode`. */
export const newEntriesIn = (made) =>
  made.filter(({ before }) => !before).map(({ after, joinCode }) => ({ ...after, joinCode }));

// Calls that waited for the gym's lock instead would each hold a connection that other gyms need.
const inGymsTurn = createTurns(1);

/** `sender` is `{ gymId, isGymKey }`. A field that is left out keeps its value, as does an entry. */
export const saveRoster = (context, sender, { members, dryRun }) =>
  inGymsTurn(sender.gymId, async () => {
    const { changes, problems } = await reviewRoster(context, sender, members);
    refuseAny(problems);
    if (dryRun) return { ...countChanges(changes, members.length), items: [] };

    const made = await storeChanges(context, sender, changes);
    return { ...countChanges(made, members.length), items: newEntriesIn(made) };
  });
