import { createSchema } from './001-createSchema.js';

/** Run at start, in the order of their names. A released migration is never edited. */
export const migrationsFor = (engine) => ({
  '001-create-schema': { up: (db) => createSchema(db, engine) },
});
