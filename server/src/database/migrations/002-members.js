import { sql } from 'kysely';
import { loginKeyOf, searchTextOf } from '../../spelling.js';

const STATEMENTS = [
  `alter table gyms add column language text not null default 'en'`,
  `alter table gyms add column "weightUnit" text not null default 'kg'`,
  `alter table users add column language text`,
  `alter table users add column "weightUnit" text`,

  // Look-alike IDs made before there were keys share one, and "twin" numbers them from 0.
  `alter table users add column "loginKey" text`,
  `alter table users add column twin integer not null default 0`,
  `create unique index "usersByLoginKey" on users ("loginKey", twin)`,

  // "endsOn" is the last day at the gym, and "endsAt" the instant at which that day is over.
  `alter table memberships add column pending smallint not null default 0`,
  `alter table memberships add column "endsOn" text`,
  `alter table memberships add column "endsAt" bigint`,
  `alter table memberships add column "searchText" text not null default ''`,
  `drop index "membershipsByGym"`,
  `create index "membershipsByGym" on memberships ("gymId", "joinedAt", "userId", "searchText")`,
  `create index "membershipsByRole" on memberships ("gymId", role, "joinedAt", "userId")`,
  `create index "membershipsByEnd" on memberships ("gymId", "endsOn") where "endsOn" is not null`,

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

  const users = db.selectFrom('users').select(['id', 'loginId', 'name']).orderBy('createdAt');
  const holdersOfKey = new Map();
  for (const { id, loginId, name } of await users.execute()) {
    const loginKey = loginKeyOf(loginId);
    const twin = holdersOfKey.get(loginKey) ?? 0;
    holdersOfKey.set(loginKey, twin + 1);
    await db.updateTable('users').set({ loginKey, twin }).where('id', '=', id).execute();

    const searchText = searchTextOf(name, loginId);
    await db.updateTable('memberships').set({ searchText }).where('userId', '=', id).execute();
  }
}
