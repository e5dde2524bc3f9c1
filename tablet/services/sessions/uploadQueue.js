import { UPLOAD_RETRY } from '@gym-station/core/limits';
import { versionOf } from '../api/http.js';
import { isQueued, isUnsent, newestFirst } from './entries.js';

// A backlog sent flat out would compete with the live set for the one JavaScript thread.
const PAUSE_DURING_WORKOUT_MS = 1_000;

/**
 * Sends finished workouts one by one, and keeps trying those that get no verdict. `afterSending` is
 * part of each round, and is tried again like them if it rejects.
 */
export function createUploadQueue({
  entries,
  uploader,
  isSomeoneTraining,
  onSending,
  onRefused,
  onTried,
  afterSending,
}) {
  const failureCounts = new Map();
  let running = null;
  let isAskedAgain = false;
  let endPause = null;
  let retryTimer = null;
  let backoffMs = UPLOAD_RETRY.firstMs;

  const queued = () => entries.all().filter(isQueued);
  const failuresOf = ({ session }) => failureCounts.get(session.id) ?? 0;

  // Newest first, as its owner may be looking at Summary. One that keeps failing goes to the back.
  const nextWhere = (isWorthTrying) =>
    queued()
      .filter((entry) => isWorthTrying(entry) && uploader.canSend(entry))
      .sort((a, b) => failuresOf(a) - failuresOf(b) || newestFirst(a, b))[0];

  const pause = () =>
    new Promise((resolve) => {
      endPause = resolve;
      setTimeout(resolve, PAUSE_DURING_WORKOUT_MS);
    });

  /** Resolves with null after a verdict, and otherwise with the error that came in its place. */
  async function deliver(entry) {
    const { id } = entry.session;
    try {
      await uploader.send(entry, entries.all().filter(isUnsent).length - 1);
      await entries.markSynced(entry);
      backoffMs = UPLOAD_RETRY.firstMs;
    } catch (error) {
      if (!error.isRefusal) return error;
      const { code, field } = error;
      const refusal = { code, field, serverVersion: versionOf(entry.serverUrl) };
      await entries.update(id, { refusal });
      onRefused(id, error);
    }
    failureCounts.delete(id);
    return null;
  }

  /** Resolves with the longest wait that a server asked for, in ms. */
  async function sendAll() {
    const silentServers = new Set();
    const triedIds = new Set();
    const isWorthTrying = ({ serverUrl, session }) =>
      !silentServers.has(serverUrl) && !triedIds.has(session.id);
    let askedWaitMs = 0;
    for (let entry = nextWhere(isWorthTrying); entry; entry = nextWhere(isWorthTrying)) {
      triedIds.add(entry.session.id);
      // Only a first try shows, so that Summary doesn't flicker through the retries.
      if (failuresOf(entry) === 0) onSending(entry.session.id);
      const outage = await deliver(entry);
      if (outage) {
        failureCounts.set(entry.session.id, failuresOf(entry) + 1);
        silentServers.add(entry.serverUrl);
        askedWaitMs = Math.max(askedWaitMs, (outage.retryAfterS ?? 0) * 1000);
      }
      onTried(entry.serverUrl, outage);
      if (isSomeoneTraining()) await pause();
    }
    return askedWaitMs;
  }

  async function run() {
    clearTimeout(retryTimer);
    let askedWaitMs, isRoundDone;
    do {
      isAskedAgain = false;
      await entries.writeUnstored();
      askedWaitMs = await sendAll();
      isRoundDone = await afterSending().then(
        () => entries.all().every(({ isStored }) => isStored),
        () => false,
      );
    } while (isAskedAgain);
    running = null;

    uploader.askFormerServers(queued());
    if (isRoundDone && !queued().some(uploader.canSend)) return;
    retryTimer = setTimeout(upload, Math.max(backoffMs, askedWaitMs));
    backoffMs = Math.min(backoffMs * 2, UPLOAD_RETRY.longestMs);
  }

  /** Tries now. Resolves when nothing more can be sent for the moment, and never rejects. */
  function upload() {
    isAskedAgain = true;
    endPause?.();
    running ??= run();
    return running;
  }

  return { upload };
}
