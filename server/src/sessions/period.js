// `from` and `to` as conditions on sessions. A day is each gym's own.
import { expressionBuilder, sql } from 'kysely';
import { firstInstant, isDay, lastInstant } from '../totals/calendar.js';

const eb = expressionBuilder();

function edgeAt(instantOf, dayOrTime, timeZones) {
  const byZone = timeZones.map((timeZone) => ({ timeZone, at: instantOf(dayOrTime, timeZone) }));
  const instants = byZone.map(({ at }) => at);
  return { earliest: Math.min(...instants), latest: Math.max(...instants), byZone };
}

/** The instants at which the period begins and ends, in each time zone that matters. */
export async function periodOf({ db }, { from, to }) {
  const hasDay = [from, to].some((edge) => edge && isDay(edge));
  const gyms = hasDay ? await db.selectFrom('gyms').select('timeZone').distinct().execute() : [];
  const timeZones = gyms.length > 0 ? gyms.map(({ timeZone }) => timeZone) : ['UTC'];
  return {
    from: from && edgeAt(firstInstant, from, timeZones),
    to: to && edgeAt(lastInstant, to, timeZones),
  };
}

/** An index is searched by the loosest instant, and only a session near it needs its gym's own. */
function passing(operator, [loosest, tightest], byZone) {
  const passes = (instant) => eb('sessions.startedAt', operator, instant);
  if (byZone.length === 1) return [passes(loosest)];

  const cases = byZone.map(({ timeZone, at }) => sql`when ${timeZone} then cast(${at} as bigint)`);
  const atItsGym = sql`(select case "timeZone" ${sql.join(cases, sql` `)} end
    from gyms where gyms.id = sessions."gymId")`;
  return [passes(loosest), eb.or([passes(tightest), passes(atItsGym)])];
}

/** A condition for the sessions that are not deleted and began in such a period. */
export const beganIn = ({ from, to }) =>
  eb.and([
    eb('sessions.startedAt', 'is not', null),
    ...(from ? passing('>=', [from.earliest, from.latest], from.byZone) : []),
    ...(to ? passing('<=', [to.latest, to.earliest], to.byZone) : []),
  ]);
