import { SYNCED_SESSIONS_KEPT } from '@gym-station/core/limits';
import { isSynced, newestFirst } from './entries.js';

/**
 * Every workout on the tablet, in memory and in storage. Changes are made one at a time, and show
 * only after their write, so the queue never sends a version that a kill could still take back.
 */
export function createLedger({ storage, onChange, onWriteFailed }) {
  const entries = new Map();
  let lastOrder = 0;
  let lastChange = Promise.resolve();

  const all = () => [...entries.values()];
  const syncedIds = () =>
    all()
      .filter(isSynced)
      .sort(newestFirst)
      .map(({ session }) => session.id);

  /** Never rejects: an entry that storage refuses lives on in memory. */
  function update(id, changes) {
    lastChange = lastChange.then(async () => {
      const before = entries.get(id);
      const entry = { ...before, ...changes, isStored: true };
      try {
        await storage.write(entry);
      } catch (error) {
        entry.isStored = false;
        if (before?.isStored !== false) onWriteFailed(error);
      }
      entries.set(id, entry);
      onChange(all());
    });
    return lastChange;
  }

  function add(session, { serverUrl, credentials }) {
    storage.holdCredentials(session.id, credentials);
    lastOrder += 1;
    return update(session.id, { session, serverUrl, order: lastOrder, refusal: null });
  }

  async function markSynced({ session }) {
    lastOrder += 1;
    const synced = { ...session, syncState: 'synced' };
    await update(session.id, { session: synced, order: lastOrder, refusal: null });
    for (const id of syncedIds().slice(SYNCED_SESSIONS_KEPT)) {
      await storage.remove(id).then(() => entries.delete(id), onWriteFailed);
    }
  }

  /** Resolves with the number of records that could not be read. */
  async function load() {
    const stored = await storage.readAll();
    for (const entry of stored.entries) {
      entries.set(entry.session.id, { ...entry, isStored: true });
      lastOrder = Math.max(lastOrder, entry.order);
    }
    onChange(all());
    // A kill may have come between the last sync's two writes.
    const [lastSyncedId] = syncedIds();
    if (lastSyncedId) await storage.removeCredentials(lastSyncedId).catch(onWriteFailed);
    return stored.unreadableCount;
  }

  const retryFailedWrites = () =>
    Promise.all(
      all()
        .filter(({ isStored }) => !isStored)
        .map(({ session }) => update(session.id)),
    );

  return { all, load, add, update, markSynced, retryFailedWrites };
}
