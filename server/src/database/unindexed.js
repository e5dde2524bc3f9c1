import { sql } from 'kysely';

/**
 * A text column, written so that neither database searches an index by it. Left to choose, either
 * may go through a whole gym's sessions once for each person.
 */
export const unindexed = (column) => sql`(${sql.ref(column)} || '')`;
