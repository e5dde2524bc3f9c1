import { QR_CODE } from '@gym-station/core/limits';
import { createChallenge, readChallenge } from '../api/loginApi.js';
import { openLoginSocket } from './loginSocket.js';

const RETRY_MS = 5_000;

/**
 * Keeps a fresh QR code on screen and watches for its confirmation, until stopped. It runs on
 * timers alone and never reads `expiresAt`, so the tablet's clock may say anything.
 */
export function startQrLogin(getConnection, { onCode, onLogin, onRefused, onFailure }) {
  // The code on screen, and before it the last one, which someone may have scanned as it went.
  let watchedIds = [];
  const beingRead = new Set();
  let renewal = null;
  let isRenewing = false;
  let isStopped = false;
  let isDown = false;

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
      const { id, qrText } = await createChallenge(getConnection());
      if (isStopped) return;
      watchedIds = [...watchedIds.slice(-1), id];
      renewIn(QR_CODE.refreshMs);
      onCode(qrText);
      // A confirmation may have come while nothing could be read.
      if (isDown) readAll();
      isDown = false;
    } catch (error) {
      fail(error);
    } finally {
      isRenewing = false;
    }
  }

  function forget(id) {
    if (id === watchedIds.at(-1)) renew();
    watchedIds = watchedIds.filter((watchedId) => watchedId !== id);
  }

  async function read(id) {
    beingRead.add(id);
    try {
      const answer = await readChallenge(getConnection(), id);
      if (answer.status === 'confirmed' && !isStopped) onLogin(answer);
    } catch (error) {
      if (isStopped || !watchedIds.includes(id)) return;
      if (error.code === 'not_registered') onRefused(error);
      if ([403, 404, 410].includes(error.status) && !error.isOffline) forget(id);
      else fail(error);
    } finally {
      beingRead.delete(id);
    }
  }

  const readAll = () => watchedIds.forEach(read);

  const socket = openLoginSocket(getConnection(), {
    onReady: () => (isDown ? renew() : readAll()),
    onScanned: (id) => watchedIds.includes(id) && read(id),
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
  }

  renew();
  return { renew, fail, stop };
}
