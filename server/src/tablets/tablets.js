import { randomUUID } from 'node:crypto';
import { hashSecret, newSecret } from '../secrets.js';
import { toIso } from '../time.js';

export async function enrolTablet({ db, now }, machineId) {
  const [id, token] = [randomUUID(), newSecret()];
  await db
    .insertInto('tablets')
    .values({ id, machineId, tokenHash: hashSecret(token), enrolledAt: now() })
    .execute();
  return { id, token };
}

/** Tablets that are not revoked, joined to their machine and gym. */
export const enrolledTablets = (db) =>
  db
    .selectFrom('tablets')
    .innerJoin('machines', 'machines.id', 'tablets.machineId')
    .innerJoin('gyms', 'gyms.id', 'machines.gymId')
    .where('tablets.revokedAt', 'is', null);

export const findTablet = ({ db }, id) =>
  enrolledTablets(db).select('machines.gymId').where('tablets.id', '=', id).executeTakeFirst();

export async function tabletsOf({ db }, machineIds) {
  const rows = await enrolledTablets(db)
    .select(['tablets.id', 'machineId', 'enrolledAt', 'lastSeenAt', 'queueLength'])
    .where('machineId', 'in', machineIds)
    .orderBy('enrolledAt', 'desc')
    .execute();
  return rows.map((row) => ({
    ...row,
    enrolledAt: toIso(row.enrolledAt),
    lastSeenAt: toIso(row.lastSeenAt),
  }));
}

export async function revokeTablet({ db, engine, now }, id) {
  await db.updateTable('tablets').set({ revokedAt: now() }).where('id', '=', id).execute();
  await engine.publish({ tabletId: id, isRevoked: true });
}
