import { sql } from 'kysely';

const statementsFor = ({ storedByKey }) => [
  // A plan that is replaced or deleted keeps its sets, for a workout that is still on its way.
  `create table plans (
     id text primary key,
     "userId" text not null references users on delete cascade,
     "gymId" text not null references gyms,
     "machineId" text not null references machines,
     "functionId" text not null,
     "authorId" text references users on delete set null,
     sets text not null,
     guidance text,
     "updatedAt" bigint not null,
     "withdrawnAt" bigint
   )`,
  `create unique index "plansInForce" on plans ("userId", "machineId", "functionId")
     where "withdrawnAt" is null`,
  `create index "plansByUser" on plans ("userId", "withdrawnAt", "updatedAt", id)`,
  `create index "plansByAuthor" on plans ("authorId") where "authorId" is not null`,

  /*
   * What each identified session achieved. "isBest" marks those that beat all that began before
   * them, which are few, and "isNewRecord" those that did so by more than a reading's error.
   */
  `create table results (
     "userId" text not null,
     "machineId" text not null,
     "functionId" text not null,
     "startedAt" bigint not null,
     position bigint not null,
     "sessionId" text not null,
     "gymId" text not null,
     reps integer not null,
     "avgRangeCm" double precision not null,
     "heaviestKg" double precision,
     "heaviestReps" integer,
     "oneRepMaxKg" double precision,
     "isBest" smallint not null,
     "isNewRecord" smallint not null,
     "planId" text,
     "plannedReps" integer,
     "doneReps" integer,
     "metTargets" smallint,
     primary key ("userId", "machineId", "functionId", "startedAt", position)
   ) ${storedByKey}`,
  // With fewer columns, SQLite would rather go through the whole history by the primary key.
  `create index "bestResults" on results
     ("userId", "machineId", "functionId", "isBest", "startedAt", position, "sessionId",
      "avgRangeCm", "heaviestKg", "heaviestReps", "oneRepMaxKg", "isNewRecord")
     where "isBest" = 1`,
  `create index "resultsByTime" on results
     ("userId", "gymId", "startedAt", position, reps, "metTargets", "isNewRecord")`,
  `create index "plannedResults" on results ("userId", "gymId", "startedAt", position, "metTargets")
     where "metTargets" is not null`,
  `create index "resultsByPlan" on results ("planId", "userId", "startedAt", position)
     where "planId" is not null`,
];

export async function up(db, engine) {
  for (const statement of statementsFor(engine)) await sql.raw(statement).execute(db);
}
