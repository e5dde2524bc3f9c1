import { UPLOAD_RETRY } from '@gym-station/core/limits';
import { ApiError } from '../api/ApiError.js';
import { isQueued, newestFirst } from './entries.js';

// A backlog sent flat out would compete with the live set for the one JavaScript thread.
const PAUSE_DURING_WORKOUT_MS = 500;

const isRefusal = (error) => error instanceof ApiError && !error.isOffline && !error.retryAfterS;

/** Sends the ledger's finished workouts one by one, and keeps trying those that get no verdict. */
export function createUploadQueue({ ledger, courier, isSomeoneTraining, onSending, onRefused }) {
  const failureCounts = new Map();
  let running = null;
  let isAskedAgain = false;
  let endPause = null;
  let retryTimer = null;
  let backoffMs = UPLOAD_RETRY.firstMs;

  const queued = () => ledger.all().filter(isQueued);
  const failuresOf = ({ session }) => failureCounts.get(session.id) ?? 0;

  // Newest first, as its owner may be looking at Summary. One that keeps failing goes to the back.
  const nextWhere = (isWorthTrying) =>
    queued()
      .filter((entry) => isWorthTrying(entry) && courier.canSend(entry))
      .sort((a, b) => failuresOf(a) - failuresOf(b) || newestFirst(a, b))[0];

  const pause = () =>
    new Promise((resolve) => {
      endPause = resolve;
      setTimeout(resolve, PAUSE_DURING_WORKOUT_MS);
    });

  /** Rejects when there was no verdict. */
  async function deliver(entry) {
    const { id } = entry.session;
    try {
      await courier.send(entry, queued().length - 1);
      await ledger.markSynced(entry);
      backoffMs = UPLOAD_RETRY.firstMs;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await ledger.update(id, { refusal: { code: error.code, message: error.message } });
      onRefused(id, error);
    }
    failureCounts.delete(id);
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
      await deliver(entry).catch((error) => {
        failureCounts.set(entry.session.id, failuresOf(entry) + 1);
        silentServers.add(entry.serverUrl);
        askedWaitMs = Math.max(askedWaitMs, (error.retryAfterS ?? 0) * 1000);
      });
      onSending(null);
      if (isSomeoneTraining()) await pause();
    }
    return askedWaitMs;
  }

  async function run() {
    clearTimeout(retryTimer);
    let askedWaitMs;
    do {
      isAskedAgain = false;
      await ledger.retryFailedWrites();
      askedWaitMs = await sendAll();
    } while (isAskedAgain);
    running = null;

    const isAllStored = ledger.all().every(({ isStored }) => isStored);
    if (isAllStored && !queued().some(courier.canSend)) return;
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
