import { SENSOR_NAME_PREFIX, SENSOR_RETRY } from '@gym-station/core/limits';
import { untilFinished, wait } from './wait.js';

// Android refuses a sixth scan within 30 s, and quietly weakens one that runs for many minutes.
const SCAN_STARTS = { max: 5, withinMs: 31_000 };
const LONGEST_SCAN_MS = 240_000;
// A scan that cannot run says so at once; one that has lasted this long is running.
const RUNNING_AFTER_MS = 500;

/**
 * Shares the radio's one scan between its listeners, `{ onDevice, onObstacle }`, and keeps it
 * going for as long as there are any. `onObstacle(null)` means that the way is clear.
 */
export function createScanner(radio) {
  const listeners = new Set();
  const devicesByName = new Map();
  let startsLeft = SCAN_STARTS.max;
  let scanning = null;
  let lastScanEnded = Promise.resolve();

  const tellObstacle = (obstacle) => listeners.forEach((each) => each.onObstacle(obstacle));

  function tellDevice(device) {
    if (!device.name?.startsWith(SENSOR_NAME_PREFIX)) return;
    devicesByName.set(device.name, device);
    listeners.forEach((each) => each.onDevice(device));
  }

  function spendStart() {
    startsLeft -= 1;
    const timer = setTimeout(refund, SCAN_STARTS.withinMs);
    function refund() {
      clearTimeout(timer);
      startsLeft += 1;
    }
    return refund;
  }

  async function scanOnce(signal) {
    const refund = spendStart();
    const obstacle = await untilFinished(signal, (finish) => {
      const running = setTimeout(() => tellObstacle(null), RUNNING_AFTER_MS);
      const tooLong = setTimeout(finish, LONGEST_SCAN_MS);
      const stop = radio.scan({ onDevice: tellDevice, onFailure: finish });
      return () => {
        clearTimeout(running);
        clearTimeout(tooLong);
        return stop();
      };
    });
    // The library turns this scan down before Android hears of it, so it does not count.
    if (obstacle === 'location_off') refund();
    return obstacle;
  }

  async function keepScanning(signal) {
    while (!signal.aborted) {
      let obstacle = await radio.findObstacle();
      if (signal.aborted) return;
      if (obstacle === null && startsLeft > 0) obstacle = await scanOnce(signal);
      if (signal.aborted) return;
      tellObstacle(obstacle ?? null);
      await wait(SENSOR_RETRY.everyMs, signal);
    }
  }

  function listen(listener) {
    listeners.add(listener);
    if (listeners.size === 1) {
      scanning = new AbortController();
      const { signal } = scanning;
      lastScanEnded = lastScanEnded.then(() => keepScanning(signal));
    }
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) scanning.abort();
    };
  }

  return { listen, lastSeen: (name) => devicesByName.get(name) };
}
