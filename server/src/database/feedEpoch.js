/*
 * A restored database gives out positions in the change feed a second time. So it gets a new epoch,
 * which tells the feed's followers to start again. Our backups have no epoch, and a database that
 * pg_restore made is known by its tables' new identity.
 */
import { newSecret } from '../secrets.js';
import { inTransaction } from './transaction.js';

const NO_EPOCH = '';

const epoch = (db) => db.updateTable('settings').where('name', '=', 'feedEpoch');

export const endEpoch = ({ db }) => epoch(db).set({ value: NO_EPOCH }).execute();

export const beginEpochIfRestored = (database) =>
  inTransaction(database, async ({ db, engine }) => {
    await db
      .insertInto('settings')
      .values({ name: 'identity', value: engine.identity })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const moved = await db
      .updateTable('settings')
      .set({ value: engine.identity })
      .where('name', '=', 'identity')
      .where('value', '<>', engine.identity)
      .returning('name')
      .executeTakeFirst();

    await epoch(db)
      .set({ value: newSecret() })
      .$if(!moved, (query) => query.where('value', '=', NO_EPOCH))
      .execute();
  });
