import { asInterrupted } from '@gym-station/core/workout';
import { createStore } from '../store.js';
import { createCourier } from './courier.js';
import { isQueued, isUnderWay } from './entries.js';
import { createLedger } from './ledger.js';
import { createSessionStorage } from './sessionStorage.js';
import { createUploadQueue } from './uploadQueue.js';

const WRITE_FAILED = 'This tablet could not store the workout. Please tell the staff.';
const NOT_ACCEPTED =
  'The server did not accept your workout. It is kept here: please tell the staff.';

/**
 * The tablet's workouts, from the first rep until the server has them. There is no way to delete
 * one. `onProblem(message, error?)` is for what the person at the machine must be told.
 */
export function createSessions({ records, secrets, station, visit, onProblem }) {
  const { getState, setState, subscribe } = createStore({
    entries: [],
    sendingId: null,
    unreadableCount: 0,
  });
  let latestId = null;
  // Who made the latest workout, once it is over. While they stay, they are looking at Summary.
  let finisher = null;

  const storage = createSessionStorage({ records, secrets });
  const ledger = createLedger({
    storage,
    onChange: (entries) => setState({ entries }),
    onWriteFailed: (error) => onProblem(WRITE_FAILED, error),
  });
  const { upload } = createUploadQueue({
    ledger,
    courier: createCourier({ storage, station }),
    isSomeoneTraining,
    onSending: (sendingId) => setState({ sendingId }),
    onRefused,
  });

  function isSomeoneTraining() {
    const { visitor } = visit.getState();
    return visitor !== null && visitor !== finisher;
  }

  // A 401 leads back to Login only for the person whose workout it was, never the one after them.
  function onRefused(sessionId, { status }) {
    const isOnSummary = finisher !== null && finisher === visit.getState().visitor;
    if (status !== 401 || sessionId !== latestId || !isOnSummary) return;
    visit.end();
    onProblem(NOT_ACCEPTED);
  }

  async function load() {
    setState({ unreadableCount: await ledger.load() });
    for (const { session } of ledger.all().filter(isUnderWay)) {
      await ledger.update(session.id, { session: asInterrupted(session) });
    }
    station.subscribe(upload);
    upload();
  }

  /** Call after every rep, and once more when the workout is over. Never rejects. */
  async function save(workout, workoutToken) {
    const session = { ...workout, syncState: 'pending' };
    const isOver = !isUnderWay({ session });
    finisher = isOver ? visit.getState().visitor : null;
    if (session.id === latestId) {
      await ledger.update(session.id, { session });
    } else {
      latestId = session.id;
      const { serverUrl, tabletToken } = station.connection();
      await ledger.add(session, { serverUrl, credentials: { tabletToken, workoutToken } });
    }
    if (isOver) upload();
  }

  /** Gives the workouts that were set aside another try, along with those that wait. */
  async function retryAll() {
    const refused = ledger.all().filter(({ refusal }) => refusal);
    await Promise.all(refused.map(({ session }) => ledger.update(session.id, { refusal: null })));
    await upload();
  }

  const queueLength = () => ledger.all().filter(isQueued).length;

  return { getState, subscribe, load, save, upload, retryAll, queueLength };
}
