const PREFIX = 'session.';
const keyOf = (id) => `${PREFIX}${id}`;

/**
 * Where a workout rests between launches: its entry in `records`, its credentials in `secrets`.
 * The two cannot be written together, so their order is what makes a kill at any point safe:
 * the credentials are there before the entry, and stay until the entry says that it is synced.
 */
export function createSessionStorage({ records, secrets }) {
  // Held here until secure storage takes them, so that a workout can upload even if it never does.
  const unwrittenCredentials = new Map();

  async function writeCredentials(id) {
    if (!unwrittenCredentials.has(id)) return;
    await secrets.write(keyOf(id), unwrittenCredentials.get(id));
    unwrittenCredentials.delete(id);
  }

  const removeCredentials = (id) => secrets.remove(keyOf(id));

  async function write({ session, serverUrl, order, refusal }) {
    const writeEntry = () =>
      records.write(keyOf(session.id), { session, serverUrl, order, refusal });
    if (session.syncState === 'synced') {
      await writeEntry();
      unwrittenCredentials.delete(session.id);
      await removeCredentials(session.id);
    } else {
      // The reps are worth keeping even when their credentials could not be.
      await writeCredentials(session.id).finally(writeEntry);
    }
  }

  /** One damaged record, or one from a newer app, is left as it is and hides no other. */
  async function readAll() {
    const keys = await records.keys(PREFIX);
    const reads = await Promise.allSettled(keys.map((key) => records.read(key)));
    const entries = reads.map(({ value }) => value).filter((entry) => entry?.session?.id);
    return { entries, unreadableCount: keys.length - entries.length };
  }

  return {
    readAll,
    write,
    remove: (id) => records.remove(keyOf(id)),
    holdCredentials: (id, credentials) => unwrittenCredentials.set(id, credentials),
    readCredentials: async (id) => unwrittenCredentials.get(id) ?? secrets.read(keyOf(id)),
    removeCredentials,
  };
}
