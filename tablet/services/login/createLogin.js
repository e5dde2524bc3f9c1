import { LOGIN_LOCKOUT } from '@gym-station/core/limits';
import { logIn } from '../api/loginApi.js';
import { createLockout } from '../lockout.js';
import { createStore } from '../store.js';
import { startQrLogin } from './qrLogin.js';
import { withWaitingWorkouts } from './waitingWorkouts.js';

// Long enough to look up from a phone and read; short enough not to greet the next person.
const REFUSAL_SHOWN_S = 20;

// `outage` is why there is no code, and `refusal` why the last person was turned away.
// Each is null or `{ code, cause, retryAfterS }`, where `cause` tells the ways of being offline apart.
const BLANK = { qrText: null, outage: null, refusal: null };
const REVOKED = { ...BLANK, outage: { code: 'tablet_revoked', retryAfterS: null } };

const reasonOf = ({ isOffline, code, retryAfterS }) => ({
  code: isOffline ? 'offline' : code,
  cause: code,
  retryAfterS,
});

/** The three ways in. It listens for a login only between `open()` and `close()`. */
export function createLogin({ records, station, visit, sessions, locale }) {
  const { getState, setState, subscribe } = createStore(BLANK);
  const lockout = createLockout({ records, key: 'login.lockout', ...LOGIN_LOCKOUT });
  let qr = null;
  let unfollowStation = null;
  let refusalTimer = null;

  /** A wait that the server asked for counts down, and takes the message with it when it is over. */
  function showRefusal(refusal, secondsLeft = REFUSAL_SHOWN_S) {
    clearTimeout(refusalTimer);
    const isOver = !refusal || secondsLeft === 0 || refusal.retryAfterS === 0;
    setState({ refusal: isOver ? null : refusal });
    if (isOver) return;
    const { retryAfterS } = refusal;
    const next = retryAfterS ? { ...refusal, retryAfterS: retryAfterS - 1 } : refusal;
    refusalTimer = setTimeout(showRefusal, 1_000, next, secondsLeft - 1);
  }

  function showCode(qrText) {
    // The server is back, which is news that no network event brings.
    if (getState().outage) sessions.upload();
    setState({ qrText, outage: null });
  }

  function stopListening() {
    qr?.stop();
    qr = null;
    clearTimeout(refusalTimer);
  }

  function followStation({ revoked }) {
    if (revoked) {
      stopListening();
      setState(REVOKED);
      return;
    }
    qr ??= startQrLogin(station, {
      onCode: showCode,
      onLogin: begin,
      onRefused: (error) => showRefusal(reasonOf(error)),
      onFailure: (error) => setState({ qrText: null, outage: reasonOf(error) }),
    });
  }

  function close() {
    unfollowStation?.();
    stopListening();
    setState(BLANK);
    // A language is chosen for a visit, and none began.
    if (!visit.getState().visitor) locale.choose(null);
  }

  function open() {
    close();
    station.refresh();
    unfollowStation = station.subscribe(followStation);
    followStation(station.getState());
  }

  function begin(answer) {
    const { machineId } = station.getState().config;
    const hasBegun = visit.begin(
      answer && withWaitingWorkouts(answer, sessions.getState().entries, machineId),
    );
    close();
    return hasBegun;
  }

  /** Never rejects: what went wrong shows in the state. */
  async function submitPassword(credentials) {
    if (!qr || lockout.getState().remainingMs > 0) return;
    const opening = qr;
    showRefusal(null);
    try {
      const answer = await station.call((connection) => logIn(connection, credentials));
      lockout.recordSuccess();
      // A slow answer must not log its owner in over whoever has the machine by now.
      if (qr === opening) begin(answer);
    } catch (error) {
      if (error.code === 'invalid_credentials') await lockout.recordFailure();
      if (qr !== opening) return;
      if (error.isOffline) qr.fail(error);
      else showRefusal(reasonOf(error));
    }
  }

  return {
    getState,
    subscribe,
    lockout,
    load: lockout.load,
    open,
    close,
    submitPassword,
    beginAnonymously: () => begin(),
    dismissRefusal: () => showRefusal(null),
    /** For when the code on screen may be stale or the server may be back. */
    renewCode: () => qr?.renew(),
  };
}
