import { JOIN_CODE_LIFETIME_MS } from '@gym-station/core/limits';
import { hashCode, newCode } from '../accounts/codes.js';
import { lookUpEach, matchesSearch } from '../database/queries.js';
import { inTransaction, plannedAfresh } from '../database/transaction.js';
import { lockGym, removeMembership } from '../gyms/memberships.js';
import { ApiError, notFound } from '../http/errors.js';
import { longRead } from '../http/longRead.js';
import { readPage } from '../http/pages.js';

/** A claimed entry has no terms of its own: they are its membership's. */
const termOf = (eb, column) =>
  eb
    .case()
    .when('entry.userId', 'is', null)
    .then(eb.ref(`entry.${column}`))
    .else(
      eb
        .selectFrom('memberships')
        .select(`memberships.${column}`)
        .whereRef('memberships.userId', '=', 'entry.userId')
        .whereRef('memberships.gymId', '=', 'entry.gymId'),
    )
    .end()
    .as(column);

const ENTRIES = 'rosterEntries as entry';

const ofGym = (entries, gymId) =>
  entries
    .select(['externalId', 'name', 'userId', 'createdAt'])
    .select((eb) => ['role', 'active', 'endsOn'].map((column) => termOf(eb, column)))
    .where('gymId', '=', gymId);

const presentEntries = (rows) => rows.map((row) => ({ ...row, active: row.active === 1 }));

export const findEntries = async (context, gymId, externalIds) =>
  presentEntries(
    await lookUpEach(context, ENTRIES, 'externalId', externalIds, (rows) => ofGym(rows, gymId)),
  );

export const listEntries = longRead(
  import.meta,
  (outer, callerId, gymId, { q, claimed, ...paging }) =>
    plannedAfresh(outer, (context) =>
      readPage(context, {
        query: ofGym(context.db.selectFrom(ENTRIES), gymId)
          .$if(claimed !== undefined, (query) =>
            query.where('userId', claimed ? 'is not' : 'is', null),
          )
          .$if(Boolean(q), (query) => query.where(matchesSearch('entry', q))),
        keys: ['entry.createdAt', 'entry.externalId'],
        paging,
        present: presentEntries,
      }),
    ),
);

/** Runs `change(context, entry)` in a transaction, during which nobody can claim the entry. */
const changeEntry = (outer, { gymId, externalId }, change) =>
  inTransaction(outer, async (context) => {
    await lockGym(context, gymId);
    const [entry] = await findEntries(context, gymId, [externalId]);
    if (!entry) throw notFound('roster entry');
    return change(context, entry);
  });

export const replaceJoinCode = (outer, key) =>
  changeEntry(outer, key, async ({ db, now }, { userId }) => {
    if (userId) throw new ApiError(409, 'conflict', 'Someone has already claimed that entry.');
    const joinCode = newCode();
    await db
      .updateTable('rosterEntries')
      .set({ codeHash: hashCode(joinCode), codeExpiresAt: now() + JOIN_CODE_LIFETIME_MS })
      .where((eb) => eb.and(key))
      .execute();
    return { joinCode };
  });

export const removeEntry = (outer, key) =>
  changeEntry(outer, key, (context, { userId }) =>
    userId
      ? removeMembership(context, { gymId: key.gymId, userId })
      : context.db
          .deleteFrom('rosterEntries')
          .where((eb) => eb.and(key))
          .execute(),
  );
