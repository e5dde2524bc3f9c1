import { readPage } from '../http/pages.js';
import { toIso } from '../time.js';

/** The last one received counts, whatever the tablet's clock said. Earlier ones are kept. */
export const addCalibration = ({ db, now }, calibration) =>
  db
    .insertInto('calibrations')
    .values({ updatedAt: toIso(now()), ...calibration })
    .returningAll()
    .executeTakeFirstOrThrow();

export const currentCalibrations = ({ db }, machineIds) =>
  db
    .selectFrom('calibrations')
    .selectAll()
    .where('number', 'in', (eb) =>
      eb
        .selectFrom('calibrations')
        .select(eb.fn.max('number').as('number'))
        .where('machineId', 'in', machineIds)
        .groupBy('machineId'),
    )
    .execute();

export const listCalibrations = (context, machineId, paging) =>
  readPage(context, {
    query: context.db.selectFrom('calibrations').selectAll().where('machineId', '=', machineId),
    keys: ['calibrations.number'],
    paging,
  });
