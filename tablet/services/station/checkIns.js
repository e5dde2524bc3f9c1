import { CHECK_IN_EVERY_MS, UPLOADS_STUCK_AFTER_MS } from '@gym-station/core/limits';
import { retireTablet, sendReport } from '../api/stationApi.js';
import { coalesced } from './serialQueue.js';

const CHECK_HEALTH_EVERY_MS = 2_000;

/**
 * Keeps the tablet in touch with its server on any screen: on a timer, and soon after its health
 * changes. A tablet that is no longer wanted retires here, once that can lose nothing.
 */
export function startCheckIns({ station, sensorLink, sessions, visit, appVersion }) {
  let hasLoadReading = true;
  let lastStatus = null;
  let queue = { length: 0, movedAtMs: 0 };

  /** Whether a workout was refused, or the queue has not got shorter for a long time. */
  function areUploadsStuck() {
    const [length, nowMs] = [sessions.waitingCount(), performance.now()];
    const isMoving = queue.length === 0 || length < queue.length;
    queue = { length, movedAtMs: isMoving ? nowMs : queue.movedAtMs };
    return sessions.setAsideCount() > 0 || nowMs - queue.movedAtMs >= UPLOADS_STUCK_AFTER_MS;
  }

  function health() {
    const { config, calibration } = station.getState();
    return {
      appVersion,
      sensorName: config.sensorName,
      sensorState: sensorLink.getState().status,
      hasLoadReading,
      isCalibrated: calibration !== null,
      queueLength: sessions.waitingCount(),
      areUploadsStuck: areUploadsStuck(),
    };
  }

  function isReadyToRetire() {
    const { retirement, revoked, isCalibrationUnsent } = station.getState();
    const isBusy = isCalibrationUnsent || sessions.queueLength() > 0 || visit.getState().visitor;
    return retirement !== null && !revoked && !isBusy;
  }

  async function report() {
    await station.call((connection) => sendReport(connection, health()));
    if (isReadyToRetire()) await station.call(retireTablet, () => ({ revoked: true }));
  }

  /** Never rejects: the next one makes up for it. */
  const checkIn = coalesced(async () => {
    await station.refresh();
    const { config, revoked } = station.getState();
    if (config && !revoked) await report().catch(() => {});
  });

  function checkInIfChanged() {
    const { config } = station.getState();
    const status = config && JSON.stringify([config.tabletId, health(), isReadyToRetire()]);
    if (status !== lastStatus) checkIn();
    lastStatus = status;
  }

  const stopListening = sensorLink.onSample(({ raw, overloaded }) => {
    hasLoadReading = raw !== null && !overloaded;
  });
  const timers = [
    setInterval(checkIn, CHECK_IN_EVERY_MS),
    setInterval(checkInIfChanged, CHECK_HEALTH_EVERY_MS),
  ];
  checkInIfChanged();

  function stop() {
    stopListening();
    timers.forEach(clearInterval);
  }

  return { checkIn, stop };
}
