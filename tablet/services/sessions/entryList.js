import { SYNCED_SESSIONS_KEPT } from '@gym-station/core/limits';
import { asSynced, isSynced, mayChange } from './entries.js';

/**
 * Every workout on the tablet, in memory and in storage. Changes are made one at a time, and show
 * only after their write, so the queue never sends a version that a kill could still take back.
 * None rejects: an entry that storage refuses lives on in memory.
 */
export function createEntryList({ storage, onChange, onWriteFailed }) {
  const entries = new Map();
  let lastRevision = 0;
  let lastChange = Promise.resolve();

  const all = () => [...entries.values()];
  const inTurn = (change) => (lastChange = lastChange.then(change));

  const idsByLatestSync = () =>
    all()
      .filter(isSynced)
      .sort((a, b) => b.revision - a.revision)
      .map(({ session }) => session.id);

  async function write(id, changes) {
    const before = entries.get(id);
    lastRevision += 1;
    const entry = { order: lastRevision, ...before, ...changes, revision: lastRevision };
    try {
      await storage.write(entry);
      entry.isStored = true;
    } catch (error) {
      entry.isStored = false;
      if (before?.isStored !== false) onWriteFailed(error, entry);
    }
    entries.set(id, entry);
    onChange(all());
  }

  async function remove(id) {
    await storage.remove(id).catch(onWriteFailed);
    entries.delete(id);
    onChange(all());
  }

  /** The server refuses a changed copy, so a workout that may have been sent stays as it is. */
  const save = (session, { isHeld, serverUrl, credentials }) =>
    inTurn(async () => {
      const before = entries.get(session.id);
      if (!before) {
        storage.holdCredentials(session.id, credentials);
        await write(session.id, { session, isHeld, serverUrl, refusal: null });
      } else if (mayChange(before)) await write(session.id, { session, isHeld });
    });

  const discard = (id) => inTurn(() => entries.has(id) && mayChange(entries.get(id)) && remove(id));

  const update = (id, changes) => inTurn(() => entries.has(id) && write(id, changes));

  async function markSynced({ session }) {
    await update(session.id, { session: asSynced(session), refusal: null });
    for (const id of idsByLatestSync().slice(SYNCED_SESSIONS_KEPT)) await inTurn(() => remove(id));
  }

  /** Resolves with the number of records that could not be read. */
  async function load() {
    const stored = await storage.readAll();
    for (const entry of stored.entries) {
      entries.set(entry.session.id, entry);
      lastRevision = Math.max(lastRevision, entry.revision);
    }
    onChange(all());
    // A kill may have come between the last sync's writes.
    const [lastSyncedId] = idsByLatestSync();
    if (entries.get(lastSyncedId)?.isStored) {
      await storage.removeCredentials(lastSyncedId).catch(onWriteFailed);
    }
    return stored.unreadableCount;
  }

  // One at a time, so that a rep's save never waits behind a whole backlog.
  async function writeUnstored() {
    for (const { session } of all().filter(({ isStored }) => !isStored)) await update(session.id);
  }

  return { all, load, save, discard, update, markSynced, writeUnstored };
}
