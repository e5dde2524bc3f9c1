import { retireTablet } from '../api/stationApi.js';
import { isFromGymOf } from './entries.js';

// It was revoked already, or its server is too old to let a tablet retire.
function ignoreRefusal(error) {
  if (!error.isRefusal) throw error;
}

/**
 * Every enrolment of this tablet that a server may still list. Waiting workouts need a former one's
 * token, so it is retired only after them. They are kept in secure storage, which outlives a reset
 * and the loss of AsyncStorage.
 */
export function createEnrolments({ secrets, station, unsentEntries }) {
  // Secure storage cannot list its keys, and one value is too small for many tokens.
  const tabletIds = secrets.single('enrolments');
  const connections = secrets.collection('enrolment');
  const unwritten = new Map();

  function notePresent() {
    const present = station.connection();
    if (present?.tabletToken) unwritten.set(present.tabletId, present);
  }

  async function write(connection, storedIds) {
    const { tabletId } = connection;
    if (!storedIds.has(tabletId)) {
      await connections.write(tabletId, connection);
      await tabletIds.write([...storedIds.add(tabletId)]);
    }
    unwritten.delete(tabletId);
  }

  async function retireIfFree(tabletId, storedIds) {
    if (tabletId === station.connection()?.tabletId) return;
    const connection = await connections.read(tabletId);
    if (unsentEntries().some((entry) => isFromGymOf(connection, entry))) return;
    if (connection) await retireTablet(connection).catch(ignoreRefusal);
    await connections.remove(tabletId);
    storedIds.delete(tabletId);
    await tabletIds.write([...storedIds]);
  }

  /** Rejects if a server gave no verdict, after trying the others. */
  async function retireFormer() {
    const storedIds = new Set(await tabletIds.read());
    for (const connection of unwritten.values()) await write(connection, storedIds);
    let failure = null;
    for (const id of storedIds) await retireIfFree(id, storedIds).catch((e) => (failure = e));
    if (failure) throw failure;
  }

  return { notePresent, retireFormer };
}
