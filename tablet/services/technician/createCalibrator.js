import {
  CalibrationError,
  measureScale,
  measureStart,
  measureTare,
  measureTravel,
  READING_MS,
} from '@gym-station/core/calibration';
import { createSampleConverter } from '@gym-station/core/sensor';
import { createStore } from '../store.js';

export const CALIBRATION_STEPS = ['tare', 'weight', 'start', 'distance', 'check'];

/**
 * One pass through calibration, until `stop`. A step that rejects can be tried again, and only
 * `save` stores.
 */
export function createCalibrator({ sensorLink, station }) {
  const { getState, setState, subscribe } = createStore({ step: 'tare', isStartLost: false });
  const [liftingFunction] = station.getState().machine.functions;
  const { reversed } = liftingFunction;
  const calibration = () => ({ ...getState().scale, ...getState().travel });

  function requireSensor(samples = []) {
    const isUnbroken = !samples.some(({ afterGap }) => afterGap);
    if (sensorLink.getState().status === 'connected' && isUnbroken) return;
    throw new CalibrationError('no_sensor');
  }

  /** Gathers a moment of samples, and moves on with the state that `patchFor` makes of them. */
  async function read(patchFor) {
    requireSensor();
    const before = getState();
    const samples = [];
    const stopGathering = sensorLink.onSample((sample) => samples.push(sample));
    await new Promise((resolve) => setTimeout(resolve, READING_MS));
    stopGathering();
    requireSensor(samples);
    if (getState() === before) setState(patchFor(samples, before));
  }

  // A sensor that drops out loses count, and with that the marked start. A finished scale holds.
  const stop = sensorLink.onSample(({ afterGap }) => {
    const { step, start } = getState();
    if (!afterGap || !start) return;
    setState({ step: step === 'distance' ? 'start' : step, start: null, isStartLost: true });
  });

  function back() {
    const { step, start } = getState();
    const previous = CALIBRATION_STEPS[CALIBRATION_STEPS.indexOf(step) - 1];
    setState({ step: previous === 'distance' && !start ? 'start' : previous });
  }

  return {
    getState,
    subscribe,
    liftingFunction,
    back,
    stop,

    readTare: () => read((samples) => ({ step: 'weight', tare: measureTare(samples) })),

    readWeight: (knownKg) =>
      read((samples, { tare }) => ({ step: 'start', scale: measureScale(tare, samples, knownKg) })),

    readStart: () =>
      read((samples) => ({ step: 'distance', start: measureStart(samples), isStartLost: false })),

    readDistance: (distanceCm) =>
      read((samples, { start }) => ({
        step: 'check',
        travel: measureTravel(start, samples, { distanceCm, reversed }),
      })),

    /** What the unsaved calibration makes of a sample: `kg`, and `cm` if the start is known. */
    preview(sample) {
      const convert = createSampleConverter(calibration(), { reversed });
      const { start } = getState();
      if (!start) return { ...convert(sample), cm: null };
      convert({ ...sample, counts: start.value });
      return convert(sample);
    },

    save: () => station.saveCalibration(calibration()),
  };
}
