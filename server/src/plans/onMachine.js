import { loadsOf } from '@gym-station/core/progress';
import { sql } from 'kysely';
import { offeredFunctions } from '../access.js';
import { preparedQuery } from '../database/prepared.js';
import { recordsOn } from '../records/standing.js';
import { latestFirst } from '../sessions/history.js';
import { withNames } from './exercises.js';
import { plansFor, presentPlan } from './readPlans.js';

// Enough to show a stack's step, and few and small enough to read during a login.
const SAMPLED = { sessions: 20, bytes: 65_536 };

const selectFunctions = preparedQuery(({ db }, slot) =>
  offeredFunctions(db).$call(withNames).where('machineId', '=', slot('machineId')).orderBy('slot'),
);

const selectPlans = preparedQuery((context, slot) =>
  plansFor(context, slot('userId'))
    .where('plans.machineId', '=', slot('machineId'))
    .orderBy('slot'),
);

const selectLatestSessions = preparedQuery(({ db }, slot) =>
  db
    .selectFrom('sessions')
    .select('recorded')
    .where('machineId', '=', slot('machineId'))
    .where('functionId', '=', slot('functionId'))
    .where(sql`octet_length(recorded)`, '<', sql.lit(SAMPLED.bytes))
    .$call(latestFirst())
    .limit(sql.lit(SAMPLED.sessions)),
);

async function loadsLiftedOn(context, functions) {
  const rows = await Promise.all(functions.map((each) => selectLatestSessions(context, each)));
  const loadsKg = rows.flat().flatMap(({ recorded }) => loadsOf(JSON.parse(recorded)));
  return [...new Set(loadsKg)].sort((a, b) => a - b);
}

/** What a station needs to coach this person. */
export async function coachingOnMachine(context, { userId, machineId }) {
  const functions = await selectFunctions(context, { machineId });
  const [plans, records, knownLoadsKg] = await Promise.all([
    selectPlans(context, { userId, machineId }),
    recordsOn(
      context,
      functions.map((each) => ({ ...each, userId })),
    ),
    loadsLiftedOn(context, functions),
  ]);
  return { plans: plans.map(presentPlan), records, knownLoadsKg };
}
