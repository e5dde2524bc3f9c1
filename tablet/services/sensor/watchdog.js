import { SENSOR_SILENCE_MS } from '@gym-station/core/limits';

const TICK_MS = 250;

/**
 * Calls `onSilence` unless it is fed within `firstFeedMs`, and then often enough for a live sensor.
 * It counts ticks and reads no clock, so a stall of the app, with frames queued behind it, costs
 * one tick and is not taken for silence.
 */
export function startWatchdog({ firstFeedMs, onSilence }) {
  let patienceMs = firstFeedMs;
  const timer = setInterval(() => {
    patienceMs -= TICK_MS;
    if (patienceMs <= 0) onSilence();
  }, TICK_MS);

  return {
    feed: () => (patienceMs = SENSOR_SILENCE_MS),
    stop: () => clearInterval(timer),
  };
}
