import { millisecondsInDay } from 'date-fns/constants';
import { expressionBuilder } from 'kysely';

const EXACT_FILTERS = ['userId', 'gymId', 'machineId', 'functionId', 'muscleGroup'];

const eb = expressionBuilder();
const isDay = (dayOrTime) => dayOrTime.length === 10;

/*
 * A day is each gym's own. Since no time zone is a whole day from UTC, the wider bounds on
 * startedAt change no answer; they let the index do the searching.
 */
function bound(dayOrTime, operator, slackMs) {
  const timeMs = Date.parse(dayOrTime);
  if (!isDay(dayOrTime)) return [eb('sessions.startedAt', operator, timeMs)];
  return [
    eb('sessions.startedAt', operator, timeMs + slackMs),
    eb('sessions.day', operator, dayOrTime),
  ];
}

/** A condition for the sessions that pass the filters and are not deleted. */
export const matching = ({ from, to, ...filters }) =>
  eb.and([
    eb('sessions.startedAt', 'is not', null),
    ...EXACT_FILTERS.filter((name) => filters[name] !== undefined).map((name) =>
      eb(`sessions.${name}`, '=', filters[name]),
    ),
    ...(from ? bound(from, '>=', -millisecondsInDay) : []),
    ...(to ? bound(to, '<=', 2 * millisecondsInDay) : []),
  ]);
