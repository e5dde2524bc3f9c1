import { sql } from 'kysely';

const STATEMENTS = [
  `alter table machines add column "retiredAt" bigint`,
  `alter table tablets add column "replacedAt" bigint`,
  // The tablet's last report, as JSON.
  `alter table tablets add column report text`,
  `alter table calibrations add column "madeAt" bigint not null default 0`,
  `drop index "calibrationsByMachine"`,
  `create index "calibrationsByMachine" on calibrations ("machineId", "madeAt", number)`,
];

/** Each machine's calibrations keep the order in which they arrived, whatever their dates say. */
async function dateCalibrations(db) {
  const calibrations = await db.selectFrom('calibrations').selectAll().orderBy('number').execute();
  const latest = new Map();
  for (const { number, machineId, updatedAt } of calibrations) {
    const statedAt = Math.min(Date.parse(updatedAt), Date.now());
    const madeAt = Math.max(statedAt, latest.get(machineId) ?? 0);
    latest.set(machineId, madeAt);
    await db.updateTable('calibrations').set({ madeAt }).where('number', '=', number).execute();
  }
}

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  await dateCalibrations(db);
}
