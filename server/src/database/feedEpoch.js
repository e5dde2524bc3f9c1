/*
 * A restored backup gives out positions in the change feed a second time. So a backup has no epoch
 * and gets a new one each time it is restored, which tells the feed's followers to start again.
 */
import { newSecret } from '../secrets.js';

export const NO_EPOCH = '';

export const beginEpochIfRestored = (db) =>
  db
    .updateTable('settings')
    .set({ value: newSecret() })
    .where((eb) => eb.and({ name: 'feedEpoch', value: NO_EPOCH }))
    .execute();
