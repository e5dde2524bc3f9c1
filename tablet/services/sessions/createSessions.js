import { asInterrupted } from '@gym-station/core/workout';
import { serverVersions } from '../api/http.js';
import { createStore } from '../store.js';
import { createEnrolments } from './enrolments.js';
import { isQueued, isUnderWay, isUnsent } from './entries.js';
import { createEntryList } from './entryList.js';
import { createSessionStorage } from './sessionStorage.js';
import { createUploader } from './uploader.js';
import { createUploadQueue } from './uploadQueue.js';

/** The tablet's workouts, from the first rep until the server has them. */
export function createSessions({ station, visit, locale, toast, reportError, ...stores }) {
  const { getState, setState, subscribe } = createStore({
    entries: [],
    sendingId: null,
    // By a server's address: why the last upload to it got no verdict, or null.
    outages: {},
    unreadableCount: 0,
  });
  let lastFinished = null;
  let hideStorageWarning = null;

  const unsentEntries = () => entries.all().filter(isUnsent);
  const storage = createSessionStorage(stores);
  const enrolments = createEnrolments({ secrets: stores.secrets, station, unsentEntries });
  const entries = createEntryList({
    storage,
    onChange: (all) => setState({ entries: all }),
    onWriteFailed,
  });
  const { upload } = createUploadQueue({
    entries,
    uploader: createUploader({ storage, station }),
    isSomeoneTraining: () => visit.getState().visitor !== null && idOnSummary() === null,
    onSending: (sendingId) => setState({ sendingId }),
    onRefused,
    onTried: (serverUrl, outage) =>
      setState({ sendingId: null, outages: { ...getState().outages, [serverUrl]: outage } }),
    afterSending: enrolments.retireFormer,
  });

  /** While the person who finished a workout stays, they are looking at its Summary. */
  function idOnSummary() {
    return lastFinished?.visitor === visit.getState().visitor ? lastFinished.id : null;
  }

  // Once a workout is over, the Summary alone says where it is.
  function onWriteFailed(error, entry) {
    reportError(error);
    if (!entry || !isUnderWay(entry)) return;
    hideStorageWarning = toast.error(locale.getState().t('uploads.writeFailed'));
  }

  // A 401 leads back to Login only for the person whose workout it was, never the one after them.
  function onRefused(sessionId, { status }) {
    if (status !== 401 || sessionId !== idOnSummary()) return;
    const message = locale.getState().t('uploads.notAccepted');
    visit.end();
    toast.error(message);
  }

  function followStation() {
    enrolments.notePresent();
    upload();
  }

  async function load() {
    setState({ unreadableCount: await entries.load() });
    for (const { session } of entries.all().filter(isUnderWay)) {
      await entries.update(session.id, { session: asInterrupted(session) });
    }
    visit.subscribe(() => idOnSummary() === null && (lastFinished = null));
    serverVersions.subscribe(upload);
    station.subscribe(followStation);
    followStation();
  }

  /**
   * Call after every rep, and once more when the workout is over. One that `isHeld` is not sent
   * until it is saved again without, or the app restarts. Never rejects.
   */
  async function save(workout, workoutToken, { isHeld = false } = {}) {
    const session = { ...workout, syncState: 'pending' };
    const isOver = !isUnderWay({ session });
    const { visitor } = visit.getState();
    lastFinished = isOver && visitor?.token === workoutToken ? { id: session.id, visitor } : null;

    const { serverUrl, tabletToken } = station.connection();
    await entries.save(session, { isHeld, serverUrl, credentials: { tabletToken, workoutToken } });
    if (!isOver) return;
    hideStorageWarning?.();
    upload();
  }

  const setAside = () => entries.all().filter(({ refusal }) => refusal);

  /** Gives the workouts that were set aside another try, along with those that wait. */
  async function retryAll() {
    for (const { session } of setAside()) await entries.update(session.id, { refusal: null });
    await upload();
  }

  return {
    getState,
    subscribe,
    load,
    save,
    /** Only for a workout that is under way or held. Nothing deletes one that is ready to send. */
    discard: entries.discard,
    upload,
    retryAll,
    queueLength: () => unsentEntries().length,
    waitingCount: () => entries.all().filter(isQueued).length,
    setAsideCount: () => setAside().length + getState().unreadableCount,
  };
}
