import { sql } from 'kysely';

// A challenge's next step must come by its deadline. The row stays until "expiresAt", so that the
// phone can still ask how it ended.
const STATEMENTS = [
  `alter table challenges add column deadline bigint not null default 0`,
  `alter table challenges add column extended smallint not null default 0`,
  `alter table challenges add column "reportsOpening" smallint not null default 0`,
  `update challenges set deadline = "expiresAt"`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
