import { isActive, nameAtGym, requireRole } from '../access.js';
import { findUser } from '../accounts/users.js';
import { matchesSearch } from '../database/queries.js';
import { plannedAfresh } from '../database/transaction.js';
import { notFound } from '../http/errors.js';
import { longRead } from '../http/longRead.js';
import { readPage } from '../http/pages.js';
import { presentStanding } from './memberships.js';

// Subqueries, so that a search reads other tables only for the rows that it finds.
const members = (db, gymId) =>
  db
    .selectFrom('memberships')
    .selectAll()
    .select((eb) => [
      'userId as id',
      nameAtGym('memberships.userId', 'memberships.gymId').as('name'),
      eb
        .selectFrom('users')
        .select('loginId')
        .whereRef('users.id', '=', 'memberships.userId')
        .as('loginId'),
      eb
        .selectFrom('rosterEntries as entry')
        .select('externalId')
        .whereRef('entry.userId', '=', 'memberships.userId')
        .whereRef('entry.gymId', '=', 'memberships.gymId')
        .as('externalId'),
    ])
    .where('gymId', '=', gymId);

/** The key of the membership that an admin's request speaks of, which need not exist yet. */
export async function membershipIn(context, { caller, params }) {
  await requireRole(context, caller, params.id, ['admin']);
  const user = await findUser(context, params.user);
  if (!user) throw notFound('user');
  return { gymId: params.id, userId: user.id };
}

export async function findMember(context, { gymId, userId }) {
  const row = await members(context.db, gymId).where('userId', '=', userId).executeTakeFirst();
  return row && presentStanding(context, row);
}

export const listMembers = longRead(
  import.meta,
  (outer, callerId, gymId, { role, active, pending, q, ...paging }) =>
    plannedAfresh(outer, (context) =>
      readPage(context, {
        query: members(context.db, gymId)
          .$if(role !== undefined, (query) => query.where('role', '=', role))
          .$if(active === true, (query) => query.where(isActive(context)))
          .$if(active === false, (query) => query.where((eb) => eb.not(isActive(context))))
          .$if(pending !== undefined, (query) => query.where('pending', '=', Number(pending)))
          .$if(Boolean(q), (query) => query.where(matchesSearch('memberships', q))),
        keys: ['memberships.joinedAt', 'memberships.userId'],
        paging,
        present: (rows) => rows.map((row) => presentStanding(context, row)),
      }),
    ),
);
