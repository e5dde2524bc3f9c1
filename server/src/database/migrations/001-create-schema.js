import { sql } from 'kysely';
import { newSecret } from '../../secrets.js';

// Times are milliseconds since 1970 and flags are 0 or 1, so both databases return the same rows.
const statementsFor = ({ serialType, feed }) => [
  `create table settings (name text primary key, value text not null)`,

  `create table users (
     id text primary key,
     "loginId" text not null unique,
     email text unique,
     name text not null,
     "passwordHash" text not null,
     "createdAt" bigint not null
   )`,

  `create table "accountTokens" (
     "tokenHash" text primary key,
     "userId" text not null references users on delete cascade,
     "expiresAt" bigint not null
   )`,
  `create index "accountTokensByUser" on "accountTokens" ("userId")`,
  `create index "accountTokensByExpiry" on "accountTokens" ("expiresAt")`,

  `create table attempts (
     "keyHash" text primary key,
     count integer not null,
     "expiresAt" bigint not null
   )`,

  `create table gyms (
     id text primary key,
     name text not null,
     code text not null unique,
     "timeZone" text not null,
     "createdAt" bigint not null
   )`,

  `create table memberships (
     "userId" text not null references users on delete cascade,
     "gymId" text not null references gyms,
     role text not null,
     active smallint not null,
     revision integer not null,
     "joinedAt" bigint not null,
     primary key ("userId", "gymId")
   )`,
  `create index "membershipsByGym" on memberships ("gymId", "joinedAt", "userId")`,

  `create table grants (
     "studentId" text not null references users on delete cascade,
     "trainerId" text not null references users on delete cascade,
     "grantedAt" bigint not null,
     primary key ("studentId", "trainerId")
   )`,
  `create index "grantsByTrainer" on grants ("trainerId", "grantedAt", "studentId")`,

  `create table machines (
     id text primary key,
     "gymId" text not null references gyms,
     name text not null,
     "createdAt" bigint not null
   )`,
  `create index "machinesByGym" on machines ("gymId", "createdAt", id)`,

  // A removed function keeps its row, with no slot: old sessions and late uploads still name it.
  `create table functions (
     "machineId" text not null references machines,
     id text not null,
     name text not null,
     "muscleGroup" text not null,
     "startsAt" text not null,
     reversed smallint not null,
     slot smallint,
     primary key ("machineId", id)
   )`,

  `create table tablets (
     id text primary key,
     "machineId" text not null references machines,
     "tokenHash" text not null unique,
     "enrolledAt" bigint not null,
     "lastSeenAt" bigint,
     "queueLength" integer,
     "revokedAt" bigint
   )`,
  `create index "tabletsByMachine" on tablets ("machineId")`,

  `create table calibrations (
     number ${serialType} primary key,
     "machineId" text not null references machines,
     "tareRaw" bigint not null,
     "kgPerRaw" double precision not null,
     "cmPerCount" double precision not null,
     direction smallint not null,
     "sensorName" text,
     "updatedAt" text not null,
     "byTabletId" text references tablets
   )`,
  `create index "calibrationsByMachine" on calibrations ("machineId", number)`,

  `create table challenges (
     id text primary key,
     "tabletId" text not null references tablets,
     "nonceHash" text not null,
     "userId" text references users on delete cascade,
     status text not null,
     "expiresAt" bigint not null
   )`,

  // A token with no user is a deleted account's: its upload is acknowledged and not kept.
  `create table "workoutTokens" (
     "tokenHash" text primary key,
     "userId" text references users on delete set null,
     "gymId" text not null references gyms,
     "expiresAt" bigint not null
   )`,
  `create index "workoutTokensByUser" on "workoutTokens" ("userId")`,
  `create index "workoutTokensByExpiry" on "workoutTokens" ("expiresAt")`,

  ...feed.definitions,

  /*
   * "position" is the row's place in the change feed. "recorded" is the upload as JSON, and the
   * columns before it are what lists and reports need from it. Deleting a session empties every
   * column from "receivedAt" on, and moves the row to the end of the feed.
   */
  `create table sessions (
     position ${feed.positionColumn},
     id text not null unique,
     "gymId" text not null,
     "userId" text references users,
     "workoutTokenHash" text,
     "receivedAt" bigint,
     "startedAt" bigint,
     "machineId" text,
     "functionId" text,
     "muscleGroup" text,
     day text,
     week text,
     hour smallint,
     sets integer,
     reps integer,
     "fullRangeReps" integer,
     "workJ" double precision,
     "activeMs" double precision,
     "maxLoadKg" double precision,
     "loadKgSum" double precision,
     "rangeCmSum" double precision,
     "speedMpsSum" double precision,
     recorded text
   )`,
  `create unique index "sessionsByWorkoutToken" on sessions ("workoutTokenHash")
     where "workoutTokenHash" is not null`,
  `create index "sessionsByUser" on sessions ("userId", "startedAt", position, "gymId")
     where "userId" is not null`,
  `create index "sessionsByGym" on sessions ("gymId", "startedAt", position)`,
  `create index "changesByUser" on sessions ("userId", position, "gymId")
     where "userId" is not null`,
  `create index "changesByGym" on sessions ("gymId", position)`,
];

export async function up(db, engine) {
  for (const statement of statementsFor(engine)) await sql.raw(statement).execute(db);

  const settings = ['cursorKey', 'feedEpoch'].map((name) => ({ name, value: newSecret() }));
  await db.insertInto('settings').values(settings).execute();
}
