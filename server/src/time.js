import { TZDate, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

export const toIso = (timeMs) => (timeMs === null ? null : new Date(timeMs).toISOString());

const toDay = (timeMs) => toIso(timeMs).slice(0, 10);

/** The day, the week (named by its Monday) and the hour on a wall clock in that time zone. */
export function localTime(timeMs, timeZone) {
  const wallMs = timeMs + tzOffset(timeZone, new Date(timeMs)) * millisecondsInMinute;
  const wall = new Date(wallMs);
  const daysSinceMonday = (wall.getUTCDay() + 6) % 7;
  return {
    day: toDay(wallMs),
    week: toDay(wallMs - daysSinceMonday * millisecondsInDay),
    hour: wall.getUTCHours(),
  };
}

/** The instant at which a day, such as 2026-03-01, is over in that time zone. */
export function endOfLocalDay(day, timeZone) {
  const [year, month, date] = day.split('-').map(Number);
  return new TZDate(year, month - 1, date + 1, timeZone).getTime();
}

/** Undefined where it has no name, as with TZ=:/etc/localtime. */
export function computerTimeZone() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return timeZone === 'Etc/Unknown' ? undefined : timeZone;
}
