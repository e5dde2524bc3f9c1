import { expressionBuilder, sql } from 'kysely';
import { firstInstant, isDay, lastInstant } from '../totals/calendar.js';

const eb = expressionBuilder();

/** An index is searched by the loosest of the instants, and each gym is then held to its own. */
function bound(operator, timeZones, instantIn) {
  const instants = timeZones.map(instantIn);
  const extremes = [Math.min(...instants), Math.max(...instants)];
  const [loosest, tightest] = operator === '>=' ? extremes : extremes.reverse();
  const passes = (instant) => eb('sessions.startedAt', operator, instant);
  if (loosest === tightest) return [passes(loosest)];

  const cases = timeZones.map(
    (timeZone, n) => sql`when ${timeZone} then cast(${instants[n]} as bigint)`,
  );
  const atItsGym = sql`(select case "timeZone" ${sql.join(cases, sql` `)} end
    from gyms where gyms.id = sessions."gymId")`;
  return [passes(loosest), eb.or([passes(tightest), passes(atItsGym)])];
}

/** A condition for the sessions that are not deleted and began in the period. A day is each gym's own. */
export async function beganIn({ db }, { from, to }) {
  const hasDay = [from, to].some((edge) => edge && isDay(edge));
  const gyms = hasDay ? await db.selectFrom('gyms').select('timeZone').distinct().execute() : [];
  const timeZones = gyms.length > 0 ? gyms.map(({ timeZone }) => timeZone) : ['UTC'];
  return eb.and([
    eb('sessions.startedAt', 'is not', null),
    ...(from ? bound('>=', timeZones, (timeZone) => firstInstant(from, timeZone)) : []),
    ...(to ? bound('<=', timeZones, (timeZone) => lastInstant(to, timeZone)) : []),
  ]);
}
