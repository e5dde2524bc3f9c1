import { preparedForRows } from '../database/prepared.js';
import { lookUpEach, replacing } from '../database/queries.js';
import { inTransaction } from '../database/transaction.js';
import { notFound } from '../http/errors.js';
import { searchTextOf } from '../spelling.js';
import { toIso } from '../time.js';
import { endOfDay } from '../totals/calendar.js';
import { isLastingAdmin, requireAnotherAdmin } from './admins.js';

export const DEFAULT_TERMS = { role: 'student', active: true, endsOn: null };

/** Inside a transaction, makes changes to one gym's members take turns. Gives the gym. */
export const lockGym = ({ db, engine }, gymId) =>
  engine.lockRows(db.selectFrom('gyms').selectAll().where('id', '=', gymId)).executeTakeFirst();

const isRowOf =
  ({ userId, gymId }) =>
  (eb) =>
    eb.and({ userId, gymId });

export const findMembership = ({ db }, key) =>
  db.selectFrom('memberships').selectAll().where(isRowOf(key)).executeTakeFirst();

export const presentStanding = ({ now }, row) => ({
  ...row,
  active: row.active === 1,
  ended: row.endsAt !== null && row.endsAt <= now(),
  pending: row.pending === 1,
  joinedAt: toIso(row.joinedAt),
});

export async function membershipsOf(context, userId) {
  const rows = await context.db
    .selectFrom('memberships')
    .innerJoin('gyms', 'gyms.id', 'memberships.gymId')
    .selectAll('memberships')
    .select(['name as gymName', 'code as gymCode', 'timeZone'])
    .where('userId', '=', userId)
    .orderBy('joinedAt', 'desc')
    .orderBy('code')
    .execute();
  return rows.map((row) => presentStanding(context, row));
}

/** Each gym finds a person by what it may know of them, so not by a pending member's name. */
export async function refreshSearchText({ db }, userId) {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('rosterEntries as entry', (join) =>
      join.onRef('entry.userId', '=', 'users.id').onRef('entry.gymId', '=', 'memberships.gymId'),
    )
    .select(['memberships.gymId', 'memberships.searchText', 'pending'])
    .select(['users.name', 'loginId', 'externalId'])
    .where('users.id', '=', userId)
    .execute();

  for (const { gymId, pending, name, loginId, externalId, searchText: before } of rows) {
    const searchText = searchTextOf(!pending && name, loginId, externalId);
    if (searchText === before) continue;
    await db
      .updateTable('memberships')
      .set({ searchText })
      .where(isRowOf({ userId, gymId }))
      .execute();
  }
}

/** The row that a membership becomes. `revision` counts changes of rights, for the change feed. */
function withTerms(before, { role, active, endsOn }, timeZone) {
  const isChanged = role !== before.role || Number(active) !== before.active;
  const { userId, gymId, pending, joinedAt } = before;
  return {
    userId,
    gymId,
    pending,
    joinedAt,
    role,
    active: Number(active),
    endsOn,
    endsAt: endsOn && endOfDay(endsOn, timeZone),
    revision: before.revision + Number(isChanged),
  };
}

const writeMemberships = preparedForRows(({ db }, rows) =>
  db
    .insertInto('memberships')
    .values(rows)
    .onConflict(replacing(['userId', 'gymId'], ['role', 'active', 'endsOn', 'endsAt', 'revision'])),
);

/** Terms that are left out stay as they were. `pending` applies only to someone new. */
export async function saveMembership(context, { gymId, userId, pending = false, ...terms }) {
  const gym = await lockGym(context, gymId);
  const before = (await findMembership(context, { gymId, userId })) ?? {
    ...DEFAULT_TERMS,
    gymId,
    userId,
    pending: Number(pending),
    revision: 0,
    joinedAt: context.now(),
  };
  const after = withTerms(before, { ...before, ...terms }, gym.timeZone);
  if (isLastingAdmin(before) && !isLastingAdmin(after)) {
    await requireAnotherAdmin(context, gym, userId);
  }
  await writeMemberships(context, [after]);
  await refreshSearchText(context, userId);
}

/** Sets the terms of many members of a locked gym, none of whom is an admin. */
export async function changeTerms(context, gym, members) {
  const termsOf = new Map(members.map((member) => [member.userId, member]));
  const rows = await lookUpEach(context, 'memberships', 'userId', [...termsOf.keys()], (query) =>
    query.selectAll('memberships').where('gymId', '=', gym.id),
  );
  await writeMemberships(
    context,
    rows.map((row) => withTerms(row, termsOf.get(row.userId), gym.timeZone)),
  );
}

/** Each of the gym's memberships keeps its last day, which now ends by another clock. */
export async function moveEndsTo({ db }, gymId, timeZone) {
  const days = await db
    .selectFrom('memberships')
    .select('endsOn')
    .distinct()
    .where('gymId', '=', gymId)
    .where('endsOn', 'is not', null)
    .execute();
  for (const { endsOn } of days) {
    await db
      .updateTable('memberships')
      .set({ endsAt: endOfDay(endsOn, timeZone) })
      .where((eb) => eb.and({ gymId, endsOn }))
      .execute();
  }
}

export async function markAccepted(context, key) {
  await context.db.updateTable('memberships').set({ pending: 0 }).where(isRowOf(key)).execute();
  await refreshSearchText(context, key.userId);
}

export async function acceptMembership(outer, key) {
  if (!(await findMembership(outer, key))?.pending) return;
  await inTransaction(outer, (context) => markAccepted(context, key));
}

/** Only the pending membership kept its holder's name off the plans that they wrote there. */
const unsignPlans = ({ db }, { userId, gymId }) =>
  db
    .updateTable('plans')
    .set({ authorId: null })
    .where((eb) => eb.and({ authorId: userId, gymId }))
    .execute();

/** The person's roster entry goes with it. Their sessions stay. */
export const removeMembership = (outer, key) =>
  inTransaction(outer, async (context) => {
    const gym = await lockGym(context, key.gymId);
    const membership = await findMembership(context, key);
    if (!membership) throw notFound('membership');
    if (isLastingAdmin(membership)) await requireAnotherAdmin(context, gym, key.userId);
    await context.db.deleteFrom('memberships').where(isRowOf(key)).execute();
    if (membership.pending) await unsignPlans(context, key);
  });
