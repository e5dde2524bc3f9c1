/** Runs `work` with a context whose queries commit together or not at all. */
export const inTransaction = (context, work) =>
  context.db.transaction().execute((db) => work({ ...context, db }));
