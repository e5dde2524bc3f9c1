import { randomUUID } from 'node:crypto';
import { lockMachineInService } from '../access.js';
import { inTransaction } from '../database/transaction.js';
import { ApiError } from '../http/errors.js';
import { hashSecret, newSecret } from '../secrets.js';

/** Tablets that are not revoked, joined to their machine and gym. */
export const enrolledTablets = (db) =>
  db
    .selectFrom('tablets')
    .innerJoin('machines', 'machines.id', 'tablets.machineId')
    .innerJoin('gyms', 'gyms.id', 'machines.gymId')
    .where('tablets.revokedAt', 'is', null);

export async function tabletsOf({ db }, machineIds) {
  const rows = await enrolledTablets(db)
    .select(['tablets.id', 'machineId', 'enrolledAt', 'replacedAt'])
    .select(['lastSeenAt', 'queueLength', 'report'])
    .where('machineId', 'in', machineIds)
    .orderBy('enrolledAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, report: JSON.parse(row.report) }));
}

/** Cues a machine's tablets to read it again. Call it once the change is committed. */
export async function announceChange(context, machineId) {
  for (const { id } of await tabletsOf(context, [machineId])) {
    await context.engine.publish({ tabletId: id, message: { type: 'machine.changed' } });
  }
}

/** A repeat under the id of one of the gym's tablets that never called starts that one afresh. */
async function writeTablet({ db, now }, { id, machineId, gymId, token }) {
  const enrolment = { machineId, tokenHash: hashSecret(token), enrolledAt: now() };
  const gymMachines = db.selectFrom('machines').select('id').where('gymId', '=', gymId);
  const written = await db
    .insertInto('tablets')
    .values({ id, ...enrolment })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...enrolment, replacedAt: null, revokedAt: null })
        .where('tablets.lastSeenAt', 'is', null)
        .where('tablets.machineId', 'in', gymMachines),
    )
    .returning('id')
    .executeTakeFirst();
  if (!written) throw new ApiError(409, 'conflict', 'Another tablet has that id.', { field: 'id' });
}

const replaceOthers = ({ db, now }, { id, machineId }) =>
  db
    .updateTable('tablets')
    .set({ replacedAt: now() })
    .where('machineId', '=', machineId)
    .where('id', '!=', id)
    .where('replacedAt', 'is', null)
    .execute();

export async function enrolTablet(outer, { id = randomUUID(), machineId, replace }) {
  const token = newSecret();
  await inTransaction(outer, async (context) => {
    const { gymId } = await lockMachineInService(context, machineId);
    await writeTablet(context, { id, machineId, gymId, token });
    if (replace) await replaceOthers(context, { id, machineId });
  });
  if (replace) await announceChange(outer, machineId);
  return { id, token };
}

export async function revokeTablet({ db, engine, now }, id) {
  await db.updateTable('tablets').set({ revokedAt: now() }).where('id', '=', id).execute();
  await engine.publish({ tabletId: id, isRevoked: true });
}

/** Most reports repeat the last one, and then write nothing. */
export function keepReport({ db }, id, sent) {
  const [report, { queueLength }] = [JSON.stringify(sent), sent];
  const isNews = (eb) =>
    eb('report', 'is distinct from', report).or('queueLength', '!=', queueLength);
  return db
    .updateTable('tablets')
    .set({ report, queueLength })
    .where('id', '=', id)
    .where(isNews)
    .execute();
}

/**
 * Why a tablet should retire, if it should. The server cannot do that for it: only the tablet knows
 * that no workout is under way or still to come.
 */
export function retirementOf({ replacedAt }, machine) {
  if (machine.retiredAt) return 'machine_retired';
  return replacedAt ? 'tablet_replaced' : undefined;
}
