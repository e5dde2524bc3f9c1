import { asSynced, isSynced } from './entries.js';

const MIGRATIONS = [
  // Format 1 took a gateway's answer for the server's, so what it set aside gets another try.
  (entry) => ({
    ...entry,
    session: isSynced(entry) ? asSynced(entry.session) : entry.session,
    revision: entry.order,
    refusal: null,
  }),
];

/** Gives null for a record that is damaged or from a newer app, so that it hides no other. */
async function readEach(collection) {
  const readOne = async (id) => {
    const entry = await collection.read(id).catch(() => null);
    return [id, entry?.session?.id === id ? entry : null];
  };
  return new Map(await Promise.all((await collection.ids()).map(readOne)));
}

/**
 * Where a workout rests between launches: its entry in `records`, its credentials in `secrets`, and
 * until it is synced a second entry in `copies`, since Android's AsyncStorage deletes a database
 * that it fails to open. They cannot be written together, so their order is what makes a kill at
 * any point safe: the credentials come first, and stay until no entry says that it is unsent.
 */
export function createSessionStorage({ records, copies, secrets }) {
  const firstCopies = records.collection('session', MIGRATIONS);
  const secondCopies = copies.collection('session', MIGRATIONS);
  const credentials = secrets.collection('session');
  // Held here until secure storage takes them, so that a workout can upload even if it never does.
  const unwrittenCredentials = new Map();

  async function writeCredentials(id) {
    if (!unwrittenCredentials.has(id)) return;
    await credentials.write(id, unwrittenCredentials.get(id));
    unwrittenCredentials.delete(id);
  }

  function removeCredentials(id) {
    unwrittenCredentials.delete(id);
    return credentials.remove(id);
  }

  /** Either copy is enough: at launch, the later revision wins. */
  const writeBoth = (id, entry) =>
    firstCopies.write(id, entry).then(
      () =>
        (isSynced(entry) ? secondCopies.remove(id) : secondCopies.write(id, entry)).catch(() => {}),
      () => secondCopies.write(id, entry),
    );

  async function write({ session, serverUrl, order, revision, refusal }) {
    const entry = { session, serverUrl, order, revision, refusal };
    if (isSynced(entry)) {
      await writeBoth(session.id, entry);
      await removeCredentials(session.id);
    } else {
      // The reps are worth keeping even when their credentials could not be.
      await writeCredentials(session.id).finally(() => writeBoth(session.id, entry));
    }
  }

  /** An entry whose two copies disagree comes back with `isStored` false, to be written again. */
  async function readAll() {
    const [firsts, seconds] = await Promise.all([firstCopies, secondCopies].map(readEach));
    const ids = [...new Set([...firsts.keys(), ...seconds.keys()])];
    const entries = ids.flatMap((id) => {
      const [first, second] = [firsts.get(id), seconds.get(id)];
      const entry = !first || second?.revision > first.revision ? second : first;
      if (!entry) return [];
      const isStored = isSynced(entry) ? !seconds.has(id) : first?.revision === second?.revision;
      return [{ ...entry, isStored }];
    });
    return { entries, unreadableCount: ids.length - entries.length };
  }

  async function remove(id) {
    await secondCopies.remove(id);
    await firstCopies.remove(id);
    await removeCredentials(id);
  }

  return {
    readAll,
    write,
    remove,
    holdCredentials: (id, tokens) => unwrittenCredentials.set(id, tokens),
    readCredentials: async (id) => unwrittenCredentials.get(id) ?? credentials.read(id),
    removeCredentials,
  };
}
