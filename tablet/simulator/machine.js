import { loadCellKg } from '@gym-station/core/simulation';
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

/** A machine for each `hardware` given. They share one timer, as they would one radio. */
export function createMachines(hardwareOfEach) {
  const machines = hardwareOfEach.map(buildMachine);
  setInterval(() => machines.forEach(({ catchUp }) => catchUp()), BURST_MS);
  return machines;
}

export const createMachine = () => createMachines([FACTORY_HARDWARE])[0];

/** A stack that has mass, with a sensor on it. While it has power it gives frames at 100 Hz. */
function buildMachine(builtWith) {
  const store = createStore({
    weightKg: 20,
    hasPower: true,
    hasLoadCell: true,
    hardware: builtWith,
  });
  const handle = createHandle();
  const frameListeners = new Set();
  let readFrames = bootSensorBoard({ atCm: 0 });
  let steppedToMs = performance.now();
  let powerBackAtMs = Infinity;
  let jump = { cm: 0, untilMs: 0 };
  let liftSign = 1;
  // The sensor reports the middle one, whose acceleration the other two give.
  let lastThreeCm = [0, 0, 0];

  function readLoadCell(weightKg) {
    const heightsCm = lastThreeCm.map((cm) => cm * liftSign);
    const pinKg = weightKg * handle.getPinShare();
    return handle.getRecordedKg() ?? loadCellKg(pinKg, heightsCm, ENCODER_STEP_MS);
  }

  function step() {
    handle.step(ENCODER_STEP_MS);
    lastThreeCm = [lastThreeCm[1], lastThreeCm[2], handle.getCm()];
    if (steppedToMs >= powerBackAtMs) setPower(true);
    const { weightKg, hasPower, hasLoadCell, hardware } = store.getState();
    if (!hasPower) return;
    const cm = lastThreeCm[1] + (steppedToMs <= jump.untilMs ? jump.cm : 0);
    const frames = readFrames({ cm, kg: hasLoadCell ? readLoadCell(weightKg) : null, hardware });
    frameListeners.forEach((listener) => listener(frames));
  }

  function catchUp() {
    const nowMs = performance.now();
    steppedToMs = Math.max(steppedToMs, nowMs - LONGEST_CATCH_UP_MS);
    while (steppedToMs + ENCODER_STEP_MS <= nowMs) {
      steppedToMs += ENCODER_STEP_MS;
      step();
    }
  }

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
    catchUp,
    onFrames,
    setPower,
    dropOut,
    glitch,
    /** On a reversed function the stack rises as the encoder turns back. */
    setReversed: (reversed) => (liftSign = reversed ? -1 : 1),
    setWeightKg: (weightKg) => store.setState({ weightKg }),
    setLoadCell: (hasLoadCell) => store.setState({ hasLoadCell }),
    setHardware: (changes) =>
      store.setState({ hardware: { ...store.getState().hardware, ...changes } }),
  };
}
