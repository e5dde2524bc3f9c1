import { LOGIN_LOCKOUT } from '@gym-station/core/limits';
import { logIn } from '../api/loginApi.js';
import { createLockout } from '../lockout.js';
import { createStore } from '../store.js';
import { startQrLogin } from './qrLogin.js';

// Long enough to look up from a phone and read; short enough not to greet the next person.
const REFUSAL_SHOWN_MS = 20_000;

// `outage` is why there is no code, and `refusal` why the last person was turned away.
// Each is null or `{ code, message, retryAfterS }`.
const BLANK = { qrText: null, outage: null, refusal: null };

const reasonOf = ({ isOffline, code, message, retryAfterS }) => ({
  code: isOffline ? 'offline' : code,
  message,
  retryAfterS,
});

/** The three ways in. It listens for a login only between `open()` and `close()`. */
export function createLogin({ records, station, visit, sessions }) {
  const { getState, setState, subscribe } = createStore(BLANK);
  const lockout = createLockout({ records, key: 'login.lockout', ...LOGIN_LOCKOUT });
  let qr = null;
  let refusalTimer = null;

  // The queue's length goes with each new code, so the gym's list of tablets stays current.
  const connection = () => ({ ...station.connection(), queueLength: sessions.queueLength() });

  function showRefusal(refusal) {
    clearTimeout(refusalTimer);
    if (refusal) refusalTimer = setTimeout(showRefusal, REFUSAL_SHOWN_MS, null);
    setState({ refusal });
  }

  function showCode(qrText) {
    // The server is back, which is news that no network event brings.
    if (getState().outage) sessions.upload();
    setState({ qrText, outage: null });
  }

  function showOutage(error) {
    setState({ qrText: null, outage: reasonOf(error) });
    if (error.code !== 'tablet_revoked') return;
    qr.stop();
    station.markRevoked();
  }

  function close() {
    qr?.stop();
    qr = null;
    clearTimeout(refusalTimer);
    setState(BLANK);
  }

  function begin(answer) {
    close();
    visit.begin(answer);
  }

  function open() {
    close();
    station.refresh();
    qr = startQrLogin(connection, {
      onCode: showCode,
      onLogin: begin,
      onRefused: (error) => showRefusal(reasonOf(error)),
      onFailure: showOutage,
    });
  }

  /** Never rejects: what went wrong shows in the state. */
  async function submitPassword(credentials) {
    if (!qr || lockout.getState().remainingMs > 0) return;
    const opening = qr;
    showRefusal(null);
    try {
      const answer = await logIn(connection(), credentials);
      lockout.recordSuccess();
      // A slow answer must not log its owner in over whoever has the machine by now.
      if (qr === opening) begin(answer);
    } catch (error) {
      if (error.code === 'invalid_credentials') await lockout.recordFailure();
      if (qr !== opening) return;
      if (error.isOffline || error.code === 'tablet_revoked') qr.fail(error);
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
