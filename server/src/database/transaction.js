import { setTimeout as sleep } from 'node:timers/promises';

const GIVE_WAY_MS = 5;

/** Runs `work` with a context whose queries commit together or not at all, or joins such a one. */
export const inTransaction = (context, work) =>
  context.db.isTransaction
    ? work(context)
    : context.db.transaction().execute((db) => work({ ...context, db }));

/** Runs `work` with a context whose queries all see the database as it was at one moment. */
export const inSnapshot = (context, work) =>
  context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => work({ ...context, db }));

/** Runs `read` with queries that are planned for their own values, and not for an average gym. */
export const plannedAfresh = (outer, read) =>
  inSnapshot(outer, async (context) => {
    await context.engine.planAfresh(context.db);
    return read(context);
  });

/** A transaction during which no other stores or erases a session. */
export const withSessionsHeld = (outer, work) =>
  inTransaction(outer, async (context) => {
    await context.db.selectNoFrom(context.engine.feed.settledPosition.as('settled')).execute();
    return work(context);
  });

/** A pause between the short transactions of a long job, in which waiting requests are served. */
export const giveWay = () => sleep(GIVE_WAY_MS);
