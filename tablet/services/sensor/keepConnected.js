import { SENSOR_RETRY } from '@gym-station/core/limits';
import { createStreamDecoder } from '@gym-station/core/sensor';
import { untilFinished, wait } from './wait.js';
import { startWatchdog } from './watchdog.js';

const QUICK_RETRIES = SENSOR_RETRY.giveUpMs / SENSOR_RETRY.everyMs;
// Long enough that one search after another stays within Android's limit on scans.
const SEARCH_MS = 6_500;
const PATIENT_CONNECT_MS = 5_000;
// From connecting, through discovery and both subscriptions, to the first frame.
const SET_UP_MS = 5_000;

/**
 * Streams one sensor's samples until `signal` aborts, whatever becomes of the link.
 *
 * After a loss it redials the same id every 2 s for as long as a set would wait. At any other time
 * it searches first, because a radio that has restarted can only reach what it has seen since.
 */
export async function keepConnected({ radio, scanner, sensor, onSample, onState, signal }) {
  let deviceId = sensor.id;
  let quickRetriesLeft = 0;
  let status = 'scanning';
  let retryCount = 0;
  let watchdog;

  function report(nextStatus) {
    status = nextStatus;
    retryCount = status === 'lost' ? retryCount + 1 : 0;
    if (!signal.aborted) onState({ status, retryCount });
  }

  const decoder = createStreamDecoder((sample) => {
    if (signal.aborted) return;
    watchdog.feed();
    if (status !== 'connected') report('connected');
    onSample(sample);
  });

  // The name counts too, since an iPad's id for a sensor can change.
  const search = () =>
    untilFinished(signal, (finish) => {
      const timer = setTimeout(finish, SEARCH_MS);
      const stop = scanner.listen({
        onObstacle: (obstacle) => obstacle && finish(obstacle),
        onDevice({ id, name }) {
          if (id !== sensor.id && name !== sensor.name) return;
          deviceId = id;
          finish();
        },
      });
      return () => {
        clearTimeout(timer);
        stop();
      };
    });

  const streamUntilLost = (timeoutMs) =>
    untilFinished(signal, (onLoss) => {
      watchdog = startWatchdog({ firstFeedMs: timeoutMs + SET_UP_MS, onSilence: onLoss });
      const close = radio.open(deviceId, {
        timeoutMs,
        onEncoderFrame: decoder.pushEncoderFrame,
        onLoadFrame: decoder.pushLoadFrame,
        onLoss,
      });
      return () => {
        watchdog.stop();
        decoder.markLinkLost();
        if (status === 'connected') {
          quickRetriesLeft = QUICK_RETRIES;
          report('lost');
        }
        return close();
      };
    });

  async function attempt() {
    const obstacle = await radio.findObstacle();
    if (obstacle !== null) {
      quickRetriesLeft = 0;
      report(obstacle);
      return;
    }
    if (status === 'denied' || status === 'bluetooth_off') report('scanning');

    const isQuick = quickRetriesLeft > 0;
    if (isQuick) quickRetriesLeft -= 1;
    // An unseen sensor is dialled all the same: that needs no Location switch.
    const scanObstacle = isQuick ? null : await search();
    await streamUntilLost(isQuick ? SENSOR_RETRY.everyMs : PATIENT_CONNECT_MS);
    const wasStreaming = quickRetriesLeft === QUICK_RETRIES;
    if (!wasStreaming) report(scanObstacle ?? 'lost');
  }

  while (!signal.aborted) {
    await Promise.all([attempt(), wait(SENSOR_RETRY.everyMs, signal)]);
  }
}
