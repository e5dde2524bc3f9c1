import { createStore } from '../services/store.js';
import { createHandle } from './handle.js';
import { bootSensorBoard, ENCODER_STEP_MS } from './sensorBoard.js';

export const FACTORY_HARDWARE = {
  cmPerCount: 0.025,
  kgPerRaw: 0.0001,
  tareRaw: 84_210,
  direction: 1,
};

// Bluetooth delivers frames in bursts, once each connection interval.
const BURST_MS = 15;
// A tab that the browser froze for longer than this skips ahead, and does not replay the wait.
const LONGEST_CATCH_UP_MS = 600_000;

/** A weight machine with a sensor on it. While it has power it gives frames at 100 Hz. */
export function createMachine(hardware = FACTORY_HARDWARE) {
  const store = createStore({ weightKg: 20, hasPower: true, hasLoadCell: true, hardware });
  const handle = createHandle();
  const frameListeners = new Set();
  let readFrames = bootSensorBoard({ atCm: 0 });
  let steppedToMs = performance.now();
  let powerBackAtMs = Infinity;
  let jump = { cm: 0, untilMs: 0 };

  function step() {
    handle.step(ENCODER_STEP_MS);
    if (steppedToMs >= powerBackAtMs) setPower(true);
    const { weightKg, hasPower, hasLoadCell, hardware } = store.getState();
    if (!hasPower) return;
    const kg = hasLoadCell ? (handle.getPlayedKg() ?? weightKg) : null;
    const cm = handle.getCm() + (steppedToMs <= jump.untilMs ? jump.cm : 0);
    const frames = readFrames({ cm, kg, hardware });
    frameListeners.forEach((listener) => listener(frames));
  }

  setInterval(() => {
    const nowMs = performance.now();
    steppedToMs = Math.max(steppedToMs, nowMs - LONGEST_CATCH_UP_MS);
    while (steppedToMs + ENCODER_STEP_MS <= nowMs) {
      steppedToMs += ENCODER_STEP_MS;
      step();
    }
  }, BURST_MS);

  function setPower(hasPower) {
    powerBackAtMs = Infinity;
    if (hasPower && !store.getState().hasPower) {
      readFrames = bootSensorBoard({ atCm: handle.getCm() });
    }
    store.setState({ hasPower });
  }

  function dropOut(forMs) {
    setPower(false);
    powerBackAtMs = steppedToMs + forMs;
  }

  /** The encoder misreads by `cm` for a moment, as with a loose wire. */
  function glitch({ cm, ms }) {
    jump = { cm, untilMs: steppedToMs + ms };
  }

  function onFrames(listener) {
    frameListeners.add(listener);
    return () => frameListeners.delete(listener);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    handle,
    onFrames,
    setPower,
    dropOut,
    glitch,
    setWeightKg: (weightKg) => store.setState({ weightKg }),
    setLoadCell: (hasLoadCell) => store.setState({ hasLoadCell }),
    setHardware: (changes) =>
      store.setState({ hardware: { ...store.getState().hardware, ...changes } }),
  };
}
