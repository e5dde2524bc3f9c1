// Local days such as 2026-03-01, and months such as 2026-03.
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { preparedForRows } from '../database/prepared.js';
import { localTime, offsetMsAt, toIso } from '../time.js';

export const isDay = (dayOrTime) => dayOrTime.length === 10;
export const monthOf = (day) => day.slice(0, 7);
export const firstDayOf = (month) => `${month}-01`;

export const addDays = (day, count) =>
  toIso(Date.parse(day) + count * millisecondsInDay).slice(0, 10);

export function addMonths(month, count) {
  const date = new Date(month);
  return monthOf(toIso(date.setUTCMonth(date.getUTCMonth() + count)));
}

/** A day's first instant. When the clocks change, its midnight may come twice or not at all. */
export function startOfDay(day, timeZone) {
  const utcMidnight = Date.parse(day);
  const midnights = [-millisecondsInDay, millisecondsInDay].map(
    (shiftMs) => utcMidnight - offsetMsAt(utcMidnight + shiftMs, timeZone),
  );
  const [earlier, later] = midnights.sort((a, b) => a - b);
  return localTime(earlier, timeZone).day < day ? later : earlier;
}

/** The instant at which a day is over. */
export const endOfDay = (day, timeZone) => startOfDay(addDays(day, 1), timeZone);

/** The first and the last millisecond of a local day, or of a time. */
export const firstInstant = (dayOrTime, timeZone) =>
  isDay(dayOrTime) ? startOfDay(dayOrTime, timeZone) : Date.parse(dayOrTime);

export const lastInstant = (dayOrTime, timeZone) =>
  isDay(dayOrTime) ? endOfDay(dayOrTime, timeZone) - 1 : Date.parse(dayOrTime);

const findGyms = preparedForRows(({ db }, gyms) =>
  db
    .selectFrom('gyms')
    .select(['id', 'timeZone'])
    .where(sql`id in (${sql.join(gyms.map(({ id }) => id))})`),
);

/** A Map from the id of each of these sessions' gyms to its time zone. */
export async function timeZonesOf(context, sessions) {
  const gyms = Array.from(new Set(sessions.map(({ gymId }) => gymId)), (id) => ({ id }));
  return new Map((await findGyms(context, gyms)).map(({ id, timeZone }) => [id, timeZone]));
}
