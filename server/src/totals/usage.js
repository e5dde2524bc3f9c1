/*
 * A gym's use, added up for each day and each month (the `span` and its `period`), and within each
 * by day, hour and machine (the `facet` and its `part`). A report reads its whole months and the
 * days at either end, so its cost hardly follows the number of sessions.
 */
import { sql } from 'kysely';
import { preparedForRows } from '../database/prepared.js';
import { localTime } from '../time.js';
import {
  addDays,
  addMonths,
  firstDayOf,
  lastInstant,
  monthOf,
  startOfDay,
  timeZonesOf,
} from './calendar.js';

const KEY = ['gymId', 'span', 'period', 'facet', 'part'];
export const AMOUNTS = ['sessions', 'anonymousSessions', 'sets', 'reps', 'workMilliJ', 'activeMs'];

const noUse = (gymId, span, period, facet, part) => ({
  gymId,
  span,
  period,
  facet,
  part,
  sessions: 0,
  anonymousSessions: 0,
  sets: 0,
  reps: 0,
  workMilliJ: 0,
  activeMs: 0,
});

/** Sessions as rows of totals. A `sign` of -1 takes them away. */
async function totalsOf(context, sessions, sign = 1) {
  const timeZones = await timeZonesOf(context, sessions);
  const rows = new Map();

  function count(session, span, period, facet, part) {
    const key = `${session.gymId} ${span} ${period} ${facet} ${part}`;
    const row = rows.get(key) ?? noUse(session.gymId, span, period, facet, part);
    row.sessions += sign;
    row.anonymousSessions += session.userId === null ? sign : 0;
    row.sets += sign * session.sets;
    row.reps += sign * session.reps;
    row.workMilliJ += sign * Math.round(session.workJ * 1_000);
    row.activeMs += sign * Math.round(session.activeMs);
    rows.set(key, row);
  }

  for (const session of sessions) {
    const { day, hour } = localTime(session.startedAt, timeZones.get(session.gymId));
    for (const span of ['day', 'month']) {
      const period = span === 'day' ? day : monthOf(day);
      count(session, span, period, 'day', day);
      count(session, span, period, 'hour', String(hour));
      count(session, span, period, 'machine', session.machineId);
    }
  }
  // Two transactions that lock rows in the same order cannot deadlock.
  return [...rows.keys()].sort().map((key) => rows.get(key));
}

const SUMS = Object.fromEntries(
  AMOUNTS.map((name) => [name, sql`"usageTotals".${sql.id(name)} + excluded.${sql.id(name)}`]),
);

const addRows = preparedForRows(({ db }, rows) =>
  db
    .insertInto('usageTotals')
    .values(rows)
    .onConflict((conflict) => conflict.columns(KEY).doUpdateSet(SUMS)),
);

export const addUsage = async (context, sessions) =>
  addRows(context, await totalsOf(context, sessions));

export const removeUsage = async (context, sessions) =>
  addRows(context, await totalsOf(context, sessions, -1));

const storedTotals = (gymId, span, first, last) => (eb) =>
  eb.and([eb.and({ gymId, span }), eb.between('period', first, last)]);

const sessionsBetween = ({ db }, gymId, fromMs, toMs) =>
  fromMs > toMs
    ? []
    : db
        .selectFrom('sessions')
        .select(['gymId', 'userId', 'machineId', 'startedAt', 'sets', 'reps', 'workJ', 'activeMs'])
        .where('gymId', '=', gymId)
        .where((eb) => eb.between('startedAt', fromMs, toMs))
        .execute();

/** Replaces a month's totals, and its days', with what its sessions add up to. */
export async function recountMonth(context, { gymId, timeZone, month }) {
  const [first, last] = [firstDayOf(month), addDays(firstDayOf(addMonths(month, 1)), -1)];
  const totals = context.db.deleteFrom('usageTotals');
  await totals.where(storedTotals(gymId, 'day', first, last)).execute();
  await totals.where(storedTotals(gymId, 'month', month, month)).execute();

  const [fromMs, toMs] = [startOfDay(first, timeZone), lastInstant(last, timeZone)];
  await addUsage(context, await sessionsBetween(context, gymId, fromMs, toMs));
}

export async function rebuildUsage(context) {
  const { db } = context;
  await db.deleteFrom('usageTotals').execute();
  const edge = (extreme) =>
    db
      .selectFrom('sessions')
      .select(extreme('startedAt').as('at'))
      .whereRef('gymId', '=', 'gyms.id');
  const gyms = await db
    .selectFrom('gyms')
    .select([
      'id as gymId',
      'timeZone',
      edge(db.fn.min).as('firstAt'),
      edge(db.fn.max).as('lastAt'),
    ])
    .execute();

  for (const gym of gyms.filter(({ firstAt }) => firstAt !== null)) {
    const monthAt = (timeMs) => monthOf(localTime(timeMs, gym.timeZone).day);
    for (
      let month = monthAt(gym.firstAt);
      month <= monthAt(gym.lastAt);
      month = addMonths(month, 1)
    ) {
      await recountMonth(context, { ...gym, month });
    }
  }
}

/** The whole months between two days, and the days left over at either end. */
function spansBetween(firstDay, lastDay) {
  const firstMonth = addMonths(monthOf(addDays(firstDay, -1)), 1);
  const monthAfter = monthOf(addDays(lastDay, 1));
  if (firstMonth >= monthAfter) return [['day', firstDay, lastDay]];
  return [
    ['day', firstDay, addDays(firstDayOf(firstMonth), -1)],
    ['month', firstMonth, addMonths(monthAfter, -1)],
    ['day', firstDayOf(monthAfter), lastDay],
  ];
}

function usageOnDays({ db }, gymId, firstDay, lastDay) {
  const [first, ...others] = spansBetween(firstDay, lastDay).map((span) =>
    db
      .selectFrom('usageTotals')
      .select(['facet', 'part', ...AMOUNTS])
      .where(storedTotals(gymId, ...span)),
  );
  return db
    .selectFrom(first.unionAll(others).as('totals'))
    .select(['facet', 'part', ...AMOUNTS.map((name) => db.fn.sum(name).as(name))])
    .groupBy(['facet', 'part'])
    .execute();
}

/**
 * A gym's use between two instants, as rows of `facet`, `part` and AMOUNTS, in which a part may come
 * twice. Only a day that the range cuts through is counted from its sessions.
 */
export async function usageBetween(context, { gymId, timeZone, fromMs, toMs }) {
  const firstDay = addDays(localTime(fromMs - 1, timeZone).day, 1);
  const lastDay = addDays(localTime(toMs + 1, timeZone).day, -1);
  const headEndMs = Math.min(toMs, startOfDay(firstDay, timeZone) - 1);
  const tailStartMs = Math.max(headEndMs, lastInstant(lastDay, timeZone)) + 1;
  const onCutDays = [
    ...(await sessionsBetween(context, gymId, fromMs, headEndMs)),
    ...(await sessionsBetween(context, gymId, tailStartMs, toMs)),
  ];
  return [
    ...(await usageOnDays(context, gymId, firstDay, lastDay)),
    ...(await totalsOf(context, onCutDays)).filter(({ span }) => span === 'day'),
  ];
}
