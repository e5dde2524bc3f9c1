// An entry is a session and what the tablet knows about its upload:
//   serverUrl  the server that its credentials came from, and the only one that ever sees them
//   order      rises with each new entry and each sync; the tablet's clock may jump
//   refusal    null, or the `{ code, message }` for which it was set aside
//   isStored   false while it exists only in memory, after a failed write

export const isUnderWay = ({ session }) =>
  session.state === 'active' || session.state === 'resting';

export const isSynced = ({ session }) => session.syncState === 'synced';

export const isQueued = (entry) => !isUnderWay(entry) && !isSynced(entry);

export const newestFirst = (a, b) => b.order - a.order;

/** Where a workout is, as Summary tells it. */
export function placeOf({ entries, sendingId }, sessionId) {
  const entry = entries.find(({ session }) => session.id === sessionId);
  if (!entry || isUnderWay(entry)) return 'saving';
  if (isSynced(entry)) return entry.session.anonymous ? 'anonymous' : 'history';
  if (sendingId === sessionId) return 'saving';
  if (!entry.isStored) return 'unstored';
  return entry.refusal ? 'refused' : 'waiting';
}
