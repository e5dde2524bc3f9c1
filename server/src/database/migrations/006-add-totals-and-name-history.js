import { sql } from 'kysely';

const YEAR_2020_MS = Date.parse('2020-01-01');
const DAY_MS = 86_400_000;

/*
 * A session's day follows its gym's time zone, so the columns day, week and hour are not written
 * from here on. They stay, since SQLite would copy every session to drop them.
 */
const statementsFor = ({ serialType, storedByKey }) => [
  // Where this is 1, "startedAt" holds the time of arrival.
  `alter table sessions add column "wrongClock" smallint`,
  `update sessions set "startedAt" = "receivedAt", "wrongClock" = 1
     where "startedAt" < ${YEAR_2020_MS} or "startedAt" > "receivedAt" + ${DAY_MS}`,

  // "recorded" without its sets, for lists of many people. Older sessions do without.
  `alter table sessions add column summary text`,

  // Whatever the filters, a page is found in one of these or in sessionsByGym, not in the rows.
  `drop index "sessionsByUser"`,
  `create index "sessionsByUser" on sessions
     ("userId", "startedAt", position, "gymId", "machineId", "functionId", "muscleGroup")
     where "userId" is not null`,
  `create index "sessionsByMuscleGroup" on sessions ("gymId", "muscleGroup", "startedAt", position)`,
  `create index "sessionsByFunction" on sessions
     ("machineId", "functionId", "startedAt", position, "muscleGroup")`,

  `create table "nameHistory" (
     number ${serialType} primary key,
     "machineId" text not null references machines,
     "functionId" text not null,
     "machineName" text not null,
     "functionName" text not null,
     "muscleGroup" text not null,
     since bigint not null
   )`,
  `create index "nameHistoryByMachine" on "nameHistory" ("machineId")`,
  `insert into "nameHistory"
     ("machineId", "functionId", "machineName", "functionName", "muscleGroup", since)
     select machines.id, functions.id, machines.name, functions.name, "muscleGroup", machines."createdAt"
     from functions join machines on machines.id = functions."machineId"`,

  // Work is in millijoules, since only whole numbers can be added and taken away without drift.
  `create table "usageTotals" (
     "gymId" text not null,
     span text not null,
     period text not null,
     facet text not null,
     part text not null,
     sessions integer not null,
     "anonymousSessions" integer not null,
     sets integer not null,
     reps bigint not null,
     "workMilliJ" bigint not null,
     "activeMs" bigint not null,
     primary key ("gymId", span, period, facet, part)
   ) ${storedByKey}`,

  `create table attendance (
     "gymId" text not null,
     "userId" text not null,
     "firstAt" bigint not null,
     "lastAt" bigint not null,
     primary key ("gymId", "userId")
   ) ${storedByKey}`,

  `create table "staleMonths" (
     "gymId" text not null references gyms,
     month text not null,
     primary key ("gymId", month)
   )`,
  `insert into settings (name, value)
     select 'totalsMissing', '' where exists (select 1 from sessions)`,
];

export async function up(db, engine) {
  for (const statement of statementsFor(engine)) await sql.raw(statement).execute(db);
}
