import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

export const toIso = (timeMs) => (timeMs === null ? null : new Date(timeMs).toISOString());

/** Gives `compute(key)`, which it calls once for each key. */
function remembering(compute) {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, compute(key)).get(key);
}

export const offsetMsAt = (timeMs, timeZone) =>
  Math.round(tzOffset(timeZone, new Date(timeMs)) * millisecondsInMinute);

// Asking Intl, and writing a date, would be a third of a report's work.
const dayNumbered = remembering((days) => toIso(days * millisecondsInDay).slice(0, 10));
const weeklyOffsetsIn = remembering((timeZone) =>
  remembering((weeks) => offsetMsAt(weeks * millisecondsInWeek, timeZone)),
);

/** Clocks never change twice in a week, so most weeks have one offset from end to end. */
function toWallMs(timeMs, timeZone) {
  const [weeks, offsetOn] = [Math.floor(timeMs / millisecondsInWeek), weeklyOffsetsIn(timeZone)];
  const isSteady = offsetOn(weeks) === offsetOn(weeks + 1);
  return timeMs + (isSteady ? offsetOn(weeks) : offsetMsAt(timeMs, timeZone));
}

/** The day, the week (named by its Monday) and the hour on a wall clock in that time zone. */
export function localTime(timeMs, timeZone) {
  const wall = new Date(toWallMs(timeMs, timeZone));
  const days = Math.floor(wall / millisecondsInDay);
  const daysSinceMonday = (wall.getUTCDay() + 6) % 7;
  return {
    day: dayNumbered(days),
    week: dayNumbered(days - daysSinceMonday),
    hour: wall.getUTCHours(),
  };
}

/** Undefined where it has no name, as with TZ=:/etc/localtime. */
export function computerTimeZone() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return timeZone === 'Etc/Unknown' ? undefined : timeZone;
}
