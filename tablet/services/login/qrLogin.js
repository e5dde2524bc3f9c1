import { QR_CODE } from '@gym-station/core/limits';
import {
  createChallenge,
  readChallenge,
  reportOpened,
  withdrawChallenge,
} from '../api/loginApi.js';
import { openLoginSocket } from './loginSocket.js';

const RETRY_MS = 5_000;

/**
 * Keeps a fresh QR code on screen and watches for its confirmation, until stopped. It runs on
 * timers alone and never reads `expiresAt`, so the tablet's clock may say anything.
 * `onLogin` says whether the visit began, which the member's phone is waiting to hear.
 */
export function startQrLogin(station, { onCode, onLogin, onRefused, onFailure }) {
  // The code on screen comes last. Someone may still be typing on a phone for an earlier one.
  let watchedIds = [];
  const beingRead = new Set();
  const refusedIds = new Set();
  let renewal = null;
  let isRenewing = false;
  let isStopped = false;
  let isDown = false;

  const call = (apiCall, id) => station.call((connection) => apiCall(connection, id));
  // If this is lost, the code runs out by itself and the phone sends its owner to the tablet.
  const tell = (apiCall, id) => call(apiCall, id).catch(() => {});

  function renewIn(delayMs) {
    clearTimeout(renewal);
    renewal = setTimeout(renew, delayMs);
  }

  /** Reports a failed call, and tries for a new code to learn when the trouble is over. */
  function fail(error) {
    if (isStopped) return;
    if (!isDown || isRenewing) renewIn(error.retryAfterS ? error.retryAfterS * 1000 : RETRY_MS);
    isDown = true;
    onFailure(error);
  }

  async function renew() {
    if (isRenewing || isStopped) return;
    isRenewing = true;
    try {
      const { id, qrText } = await call(createChallenge);
      if (isStopped) return;
      // This drops the codes that have run out, and finds a confirmation made during an outage.
      readAll();
      watchedIds = [...watchedIds, id];
      isDown = false;
      renewIn(QR_CODE.refreshMs);
      onCode(qrText);
    } catch (error) {
      fail(error);
    } finally {
      isRenewing = false;
    }
  }

  const replaceIfShown = (id) => id === watchedIds.at(-1) && renew();

  function forget(id) {
    watchedIds = watchedIds.filter((watchedId) => watchedId !== id);
    refusedIds.delete(id);
  }

  function takeConfirmation(id, answer, askedAtMs) {
    // By now a slow answer's owner has been told that the tablet missed it, and may have left.
    const isStale = performance.now() - askedAtMs > (answer.expiresInMs ?? Infinity);
    if (isStale) replaceIfShown(id);
    forget(id);
    tell(!isStale && onLogin(answer) ? reportOpened : withdrawChallenge, id);
  }

  // The code stays watched, since its scanner may join the gym on their phone and confirm again.
  function takeRefusal(id, error) {
    if (refusedIds.has(id)) return;
    refusedIds.add(id);
    onRefused(error);
    replaceIfShown(id);
  }

  async function read(id) {
    const askedAtMs = performance.now();
    const isWatched = () => watchedIds.includes(id);
    beingRead.add(id);
    try {
      const answer = await call(readChallenge, id);
      if (answer.status === 'confirmed' && isWatched()) takeConfirmation(id, answer, askedAtMs);
    } catch (error) {
      if (!isWatched()) return;
      if (error.code === 'not_registered') takeRefusal(id, error);
      else if (error.isRefusal) {
        replaceIfShown(id);
        forget(id);
      } else fail(error);
    } finally {
      beingRead.delete(id);
    }
  }

  const readAll = () => watchedIds.forEach(read);

  const socket = openLoginSocket(station.connection(), {
    onReady: () => (isDown ? renew() : readAll()),
    onScanned: (id) => watchedIds.includes(id) && read(id),
    onMachineChanged: station.refresh,
    onRevoked: renew,
  });

  const polling = setInterval(() => {
    if (socket.isReady() || isDown) return;
    watchedIds.filter((id) => !beingRead.has(id)).forEach(read);
  }, QR_CODE.pollMs);

  function stop() {
    isStopped = true;
    clearTimeout(renewal);
    clearInterval(polling);
    socket.close();
    watchedIds.forEach((id) => tell(withdrawChallenge, id));
    watchedIds = [];
  }

  renew();
  return { renew, fail, stop };
}
