import { readPage } from '../http/pages.js';
import { toIso } from '../time.js';

/**
 * The last one received counts, whatever the tablet's clock said. Earlier ones are kept.
 * A tablet takes up only a later calibration for its own sensor, so one that leaves out the sensor,
 * direction or date continues the current one.
 */
export async function addCalibration(context, calibration) {
  const [current] = await currentCalibrations(context, [calibration.machineId]);
  const { sensorName = null, direction = 1, updatedAt = toIso(0) } = current ?? {};
  const laterAt = toIso(Math.max(context.now(), Date.parse(updatedAt) + 1));
  return context.db
    .insertInto('calibrations')
    .values({ sensorName, direction, updatedAt: laterAt, ...calibration })
    .returningAll()
    .executeTakeFirstOrThrow();
}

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
