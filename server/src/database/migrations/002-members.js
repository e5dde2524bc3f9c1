import { sql } from 'kysely';
import { searchTextOf } from '../../spelling.js';

const STATEMENTS = [
  `alter table gyms add column language text not null default 'en'`,
  `alter table gyms add column "weightUnit" text not null default 'kg'`,
  `alter table users add column language text`,
  `alter table users add column "weightUnit" text`,

  // "endsOn" is the last day at the gym, and "endsAt" the instant at which that day is over.
  `alter table memberships add column pending smallint not null default 0`,
  `alter table memberships add column "endsOn" text`,
  `alter table memberships add column "endsAt" bigint`,
  `alter table memberships add column "searchText" text not null default ''`,
  `drop index "membershipsByGym"`,
  `create index "membershipsByGym" on memberships ("gymId", "joinedAt", "userId", "searchText")`,
  `create index "membershipsByRole" on memberships ("gymId", role, "joinedAt", "userId")`,

  // Once an entry has a user, its role, "active" and "endsOn" are read from their membership.
  `create table "rosterEntries" (
     "gymId" text not null references gyms,
     "externalId" text not null,
     name text not null,
     role text not null,
     active smallint not null,
     "endsOn" text,
     "searchText" text not null,
     "createdAt" bigint not null,
     "codeHash" text unique,
     "codeExpiresAt" bigint,
     "userId" text,
     primary key ("gymId", "externalId"),
     foreign key ("userId", "gymId") references memberships on delete cascade
   )`,
  `create unique index "rosterEntriesByUser" on "rosterEntries" ("userId", "gymId")
     where "userId" is not null`,
  `create index "rosterEntriesByGym"
     on "rosterEntries" ("gymId", "createdAt", "externalId", "searchText")`,

  `create table "gymKeys" (
     id text primary key,
     "gymId" text not null references gyms,
     name text not null,
     "tokenHash" text not null unique,
     "createdAt" bigint not null
   )`,
  `create index "gymKeysByGym" on "gymKeys" ("gymId", "createdAt", id)`,

  `create table "resetCodes" (
     "userId" text primary key,
     "gymId" text not null,
     "issuerId" text not null references users on delete cascade,
     "codeHash" text not null unique,
     "expiresAt" bigint not null,
     foreign key ("userId", "gymId") references memberships on delete cascade
   )`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);

  const users = await db.selectFrom('users').select(['id', 'loginId', 'name']).execute();
  for (const { id, loginId, name } of users) {
    const searchText = searchTextOf(name, loginId);
    await db.updateTable('memberships').set({ searchText }).where('userId', '=', id).execute();
  }
}
