import { createStore } from '../store.js';
import { keepConnected } from './keepConnected.js';
import { createScanner } from './scanner.js';

const UNPAIRED = { status: 'idle', retryCount: 0 };

/**
 * The app's one way to the sensor. The `radio` beneath it, Bluetooth or simulated, offers:
 *
 *   askPermission()                 resolves once the person has answered
 *   findObstacle()                  resolves with 'denied', 'bluetooth_off' or null
 *   scan({ onDevice, onFailure })   returns stop; a failure passes its obstacle, if it has one
 *   canRedial(id)                   whether it can reach that device without a scan
 *   open(id, { timeoutMs, onEncoderFrame, onLoadFrame, onLoss })   returns close
 */
export function createSensorLink(radio) {
  const store = createStore(UNPAIRED);
  const scanner = createScanner(radio);
  const sampleListeners = new Set();
  const scanStatuses = new Map();
  let pairing = null;
  let pairingState = UNPAIRED;
  let lastPairingEnded = Promise.resolve();

  function publishState() {
    // Someone is looking at a scan's results, so what blocks it is shown even while connected.
    const [scanStatus] = scanStatuses.values();
    const showsScan = scanStatus && (scanStatus !== 'scanning' || pairing === null);
    const next = showsScan ? { status: scanStatus, retryCount: 0 } : pairingState;
    const { status, retryCount } = store.getState();
    if (next.status !== status || next.retryCount !== retryCount) store.setState(next);
  }

  function setPairingState(state) {
    pairingState = state;
    publishState();
  }

  function scan(onDevice) {
    let stopListening;
    const listener = {
      onDevice,
      onObstacle(obstacle) {
        scanStatuses.set(listener, obstacle ?? 'scanning');
        publishState();
      },
    };
    listener.onObstacle(null);
    radio.askPermission().then(() => {
      if (!scanStatuses.has(listener)) return;
      stopListening = scanner.listen(listener);
      // A connected sensor stops advertising, but still belongs in the list.
      const linked = pairingState.status === 'connected' && scanner.lastSeen(pairing.sensor.name);
      if (linked) onDevice(linked);
    });

    return () => {
      stopListening?.();
      scanStatuses.delete(listener);
      publishState();
    };
  }

  function connect(sensor) {
    if (pairing?.sensor.id === sensor.id) return;
    pairing?.controller.abort();
    const controller = new AbortController();
    pairing = { sensor, controller };
    setPairingState({ status: 'scanning', retryCount: 0 });

    lastPairingEnded = lastPairingEnded.then(radio.askPermission).then(() =>
      keepConnected({
        radio,
        scanner,
        sensor,
        signal: controller.signal,
        onState: setPairingState,
        onSample: (sample) => sampleListeners.forEach((listener) => listener(sample)),
      }),
    );
  }

  function disconnect() {
    pairing?.controller.abort();
    pairing = null;
    setPairingState(UNPAIRED);
  }

  function onSample(listener) {
    sampleListeners.add(listener);
    return () => sampleListeners.delete(listener);
  }

  const onState = (listener) => store.subscribe(() => listener(store.getState()));

  return { scan, connect, disconnect, onSample, onState, getState: store.getState };
}
