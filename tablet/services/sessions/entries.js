// An entry is a session and what the tablet knows about its upload:
//   serverUrl  the server that its credentials came from, and the only one that ever sees them
//   order      rises with each new entry; the tablet's clock may jump
//   revision   rises with each write of any entry
//   refusal    null, or the `{ code, field, serverVersion }` for which it was set aside
// and, in memory only:
//   isHeld     true while a question on the Summary may still change it
//   isStored   false after a failed write

export const isUnderWay = ({ session }) =>
  session.state === 'active' || session.state === 'resting';

export const mayChange = (entry) => isUnderWay(entry) || Boolean(entry.isHeld);

export const isSynced = ({ session }) => session.syncState === 'synced';

export const isUnsent = (entry) => !isSynced(entry);

export const isQueued = (entry) => !mayChange(entry) && !isSynced(entry);

export const newestFirst = (a, b) => b.order - a.order;

/** The copy that stays on the tablet names nobody, as its owner may delete their account. */
export const asSynced = ({ userId, planId, ...session }) => ({ ...session, syncState: 'synced' });

export const isFromGymOf = (enrolment, { serverUrl, session }) =>
  enrolment?.serverUrl === serverUrl && enrolment.gymId === session.gymId;

/** A revoked tablet sends nothing of its gym's, so each such workout is as good as refused. */
export const refusalOf = (entry, { config, revoked }) =>
  revoked && isFromGymOf(config, entry) ? { code: 'tablet_revoked' } : entry.refusal;

export function saveStatusOf({ entries, sendingId }, sessionId, stationState) {
  const entry = entries.find(({ session }) => session.id === sessionId);
  if (!entry || isUnderWay(entry)) return 'saving';
  if (isSynced(entry)) return entry.session.anonymous ? 'anonymous' : 'history';
  if (sendingId === sessionId) return 'saving';
  if (!entry.isStored) return 'unstored';
  if (entry.isHeld) return 'held';
  return refusalOf(entry, stationState) ? 'refused' : 'waiting';
}
