import { lockMachine } from '../access.js';
import { inTransaction } from '../database/transaction.js';
import { readPage } from '../http/pages.js';
import { announceChange, tabletsOf } from '../tablets/tablets.js';
import { toIso } from '../time.js';

const present = (row) => ({ ...row, madeAt: toIso(row.madeAt) });

const calibrationsOf = (db, machineId) =>
  db.selectFrom('calibrations').selectAll().where('machineId', '=', machineId);

/** A machine's current calibration is the one that was made last, whenever it arrived. */
export async function currentCalibrations({ db }, machineIds) {
  const newest = db
    .selectFrom('calibrations')
    .select('number')
    .whereRef('machineId', '=', 'machines.id')
    .orderBy('madeAt', 'desc')
    .orderBy('number', 'desc')
    .limit(1);
  const numbers = db.selectFrom('machines').select(newest.as('number'));
  const rows = await db
    .selectFrom('calibrations')
    .selectAll()
    .where('number', 'in', numbers.where('id', 'in', machineIds))
    .execute();
  return rows.map(present);
}

export const listCalibrations = (context, machineId, paging) =>
  readPage(context, {
    query: calibrationsOf(context.db, machineId),
    keys: ['calibrations.madeAt', 'calibrations.number'],
    paging,
    present: (rows) => rows.map(present),
  });

/** From the enrolment under which a calibration was made until the machine's next one, or now. */
async function timeInService({ db, now }, tablet, byTabletId) {
  const enrolments = await db
    .selectFrom('tablets')
    .select(['id', 'enrolledAt'])
    .where('machineId', '=', tablet.machineId)
    .orderBy('enrolledAt')
    .execute();
  const enrolledAtOf = (tabletId) => enrolments.find(({ id }) => id === tabletId)?.enrolledAt;
  const fromMs = enrolledAtOf(byTabletId) ?? enrolledAtOf(tablet.id);
  const next = enrolments.find(({ enrolledAt }) => enrolledAt > fromMs);
  return { fromMs, toMs: next ? next.enrolledAt - 1 : now() };
}

/**
 * When a tablet made a calibration, by the server's clock. It may have waited offline for days, and
 * the tablet's clock may say anything, so its date counts only if it falls in that tablet's time on
 * the machine, once corrected by how wrong that clock is now.
 */
async function estimateMadeAt(context, tablet, { updatedAt, sentAt, byTabletId }) {
  const clockErrorMs = sentAt ? Date.parse(sentAt) - context.now() : 0;
  const statedMs = Date.parse(updatedAt) - clockErrorMs;
  const { fromMs, toMs } = await timeInService(context, tablet, byTabletId);
  return statedMs >= fromMs && statedMs <= toMs ? statedMs : toMs;
}

async function madeAtOf(context, { tablet, sent, current }) {
  const estimateMs = tablet ? await estimateMadeAt(context, tablet, sent) : context.now();
  const isSurelyLater =
    current && (!tablet || tablet.id === current.byTabletId || sent.replaces === current.updatedAt);
  return isSurelyLater ? Math.max(estimateMs, Date.parse(current.madeAt)) : estimateMs;
}

/** What a tablet sends again, because the answer never reached it. */
function findRepeated({ db }, machineId, { updatedAt, tareRaw, kgPerRaw, cmPerCount }) {
  if (!updatedAt) return undefined;
  return calibrationsOf(db, machineId)
    .where((eb) => eb.and({ updatedAt, tareRaw, kgPerRaw, cmPerCount }))
    .executeTakeFirst();
}

async function insertCalibration(context, { machineId, tablet, sent }) {
  const [current] = await currentCalibrations(context, [machineId]);
  const [newestTablet] = await tabletsOf(context, [machineId]);
  const {
    sensorName = newestTablet?.report?.sensorName ?? current?.sensorName ?? null,
    direction = current?.direction ?? 1,
    updatedAt = toIso(Math.max(context.now(), current ? Date.parse(current.updatedAt) + 1 : 0)),
  } = sent;
  const { tareRaw, kgPerRaw, cmPerCount } = sent;
  const madeAt = await madeAtOf(context, { tablet, sent, current });
  const origin = { machineId, sensorName, updatedAt, madeAt, byTabletId: tablet?.id ?? null };

  return context.db
    .insertInto('calibrations')
    .values({ tareRaw, kgPerRaw, cmPerCount, direction, ...origin })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Keeps a calibration that an admin or a `tablet` has `sent`. Earlier ones are kept too. */
export async function addCalibration(outer, { machineId, tablet, sent }) {
  const stored = await inTransaction(outer, async (context) => {
    await lockMachine(context, machineId);
    const repeated = tablet && (await findRepeated(context, machineId, sent));
    return repeated ?? insertCalibration(context, { machineId, tablet, sent });
  });
  await announceChange(outer, machineId);
  return present(stored);
}
