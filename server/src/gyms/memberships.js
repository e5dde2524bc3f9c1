import { inTransaction } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import { readPage } from '../http/pages.js';
import { toIso } from '../time.js';

const NEW_MEMBERSHIP = { role: 'student', active: 1, revision: 0 };

const members = (db, gymId) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['id', 'loginId', 'name', 'userId', 'gymId', 'role', 'active', 'revision', 'joinedAt'])
    .where('gymId', '=', gymId);

const findMember = (db, gymId, userId) =>
  members(db, gymId).where('userId', '=', userId).executeTakeFirst();

const presentMember = (row) => ({
  ...row,
  active: row.active === 1,
  joinedAt: toIso(row.joinedAt),
});

export const listMembers = (context, gymId, { role, active, ...paging }) =>
  readPage(context, {
    query: members(context.db, gymId)
      .$if(role !== undefined, (query) => query.where('role', '=', role))
      .$if(active !== undefined, (query) => query.where('active', '=', Number(active))),
    keys: ['memberships.joinedAt', 'memberships.userId'],
    paging,
    present: (rows) => rows.map(presentMember),
  });

export async function membershipsOf({ db }, userId) {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('gyms', 'gyms.id', 'memberships.gymId')
    .select(['gymId', 'name as gymName', 'code as gymCode', 'timeZone', 'role', 'active'])
    .where('userId', '=', userId)
    .orderBy('joinedAt', 'desc')
    .orderBy('code')
    .execute();
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
}

/** What is left out stays as it was. `revision` counts real changes, for the change feed. */
export async function saveMembership({ db, now }, { gymId, userId, role, active }) {
  const before = (await findMember(db, gymId, userId)) ?? NEW_MEMBERSHIP;
  const after = { role: role ?? before.role, active: Number(active ?? before.active) };
  const isChanged = after.role !== before.role || after.active !== before.active;
  const fields = { ...after, revision: before.revision + Number(isChanged) };

  await db
    .insertInto('memberships')
    .values({ gymId, userId, joinedAt: now(), ...fields })
    .onConflict((conflict) => conflict.columns(['userId', 'gymId']).doUpdateSet(fields))
    .execute();
}

export const changeMembership = (outer, membership) =>
  inTransaction(outer, async (context) => {
    const { gymId, userId } = membership;
    await keepingAnAdmin(context, [gymId], () => saveMembership(context, membership));
    return presentMember(await findMember(context.db, gymId, userId));
  });

/**
 * Makes a change inside a transaction, and fails it if one of the gyms is left with no admin.
 * The gyms are locked first, or two admins could each step down counting on the other.
 */
export async function keepingAnAdmin({ db, engine }, gymIds, change) {
  const gyms = [];
  for (const gymId of gymIds.toSorted()) {
    const gym = db.selectFrom('gyms').select(['id', 'name']).where('id', '=', gymId);
    gyms.push(await engine.lockRows(gym).executeTakeFirstOrThrow());
  }

  await change();

  for (const { id, name } of gyms) {
    const admins = members(db, id).where('role', '=', 'admin').where('active', '=', 1);
    if (!(await admins.executeTakeFirst())) {
      throw new ApiError(409, 'last_admin', `${name} needs another active admin first.`);
    }
  }
}
