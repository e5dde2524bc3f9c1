import { SENSOR_RETRY } from '@gym-station/core/limits';
import { createStreamDecoder } from '@gym-station/core/sensor';
import { untilFinished, wait } from './wait.js';
import { startWatchdog } from './watchdog.js';

const REDIALS = SENSOR_RETRY.giveUpMs / SENSOR_RETRY.everyMs;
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
  let redialsLeft = 0;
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
    if (status !== 'connected') {
      redialsLeft = REDIALS;
      report('connected');
    }
    onSample(sample);
  });

  /** Resolves when the sensor is seen or time is up, or with the obstacle that the scan met. */
  const search = () =>
    untilFinished(signal, (finish) => {
      const timer = setTimeout(finish, SEARCH_MS);
      const stop = scanner.listen({
        onObstacle: (obstacle) => obstacle && finish(obstacle),
        onDevice({ id, name }) {
          // The name counts too, since an iPad's id for a sensor can change.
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

  /** Resolves when the link could not be made, or was made and has been lost. */
  const stream = ({ timeoutMs, scanObstacle }) =>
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
        report(scanObstacle && status !== 'connected' ? scanObstacle : 'lost');
        return close();
      };
    });

  async function attempt() {
    const obstacle = await radio.findObstacle();
    if (obstacle !== null) return report(obstacle);
    if (status === 'denied' || status === 'bluetooth_off') report('scanning');

    if (redialsLeft > 0 && radio.canRedial(deviceId)) {
      redialsLeft -= 1;
      return stream({ timeoutMs: SENSOR_RETRY.everyMs });
    }
    // An unseen sensor is dialled all the same: that needs no Location switch.
    return stream({ timeoutMs: PATIENT_CONNECT_MS, scanObstacle: await search() });
  }

  // Android holds timers in the background, so a return from Settings brings an attempt at once.
  while (!signal.aborted) {
    await Promise.all([attempt(), wait(SENSOR_RETRY.everyMs, signal)]);
  }
}
