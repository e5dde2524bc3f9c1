import { bestsOf, keepBest } from '@gym-station/core/progress';
import { toLastSession } from '@gym-station/core/workout';
import { isQueued } from '../sessions/entries.js';

const replacing = (list, item) => [
  ...list.filter(({ functionId }) => functionId !== item.functionId),
  item,
];

/** The tablet's clock may be wrong, so its own order of workouts counts wherever it knows both. */
function isLater(waiting, last, entries) {
  const lastEntry = entries.find(({ session }) => session.id === last?.id);
  if (lastEntry) return waiting.order > lastEntry.order;
  // One that was set aside may have been here for months.
  return !last || !waiting.refusal || waiting.session.startedAt > last.startedAt;
}

/** A login's answer, brought up to date with that member's workouts here that the server lacks. */
export function withWaitingWorkouts(login, entries, machineId) {
  let { lastSessions = [], records = [] } = login;
  const theirs = entries
    .filter(isQueued)
    .filter(({ session }) => session.userId === login.user.id && session.machineId === machineId)
    .sort((a, b) => a.order - b.order);

  for (const entry of theirs) {
    const { id, functionId } = entry.session;
    const isSameFunction = (item) => item.functionId === functionId;

    const asLast = toLastSession(entry.session);
    if (asLast && isLater(entry, lastSessions.find(isSameFunction), entries)) {
      lastSessions = replacing(lastSessions, { ...asLast, id });
    }
    const record = records.find(isSameFunction) ?? { machineId, functionId, usualRangeCm: null };
    const bests = bestsOf(entry.session, record.usualRangeCm);
    records = replacing(records, { ...record, ...keepBest(record, bests) });
  }
  return { ...login, lastSessions, records };
}
