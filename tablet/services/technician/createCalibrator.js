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

/** One pass through calibration. A step that rejects can be tried again; only `save` stores. */
export function createCalibrator({ sensorLink, station }) {
  const { getState, setState, subscribe } = createStore({ step: 'tare', isStartLost: false });
  const [liftingFunction] = station.getState().machine.functions;
  const { reversed } = liftingFunction;
  const calibration = () => ({ ...getState().scale, ...getState().travel });

  function requireSensor(samples = []) {
    const isUnbroken = !samples.some(({ afterGap }) => afterGap);
    if (sensorLink.getState().status === 'connected' && isUnbroken) return;
    throw new CalibrationError('no_sensor', 'The sensor is not connected. Check its power.');
  }

  /** Gathers a moment of samples, and moves on with the state that `patchFor` makes of them. */
  async function read(patchFor) {
    requireSensor();
    const before = getState();
    const samples = [];
    const stop = sensorLink.onSample((sample) => samples.push(sample));
    await new Promise((resolve) => setTimeout(resolve, READING_MS));
    stop();
    requireSensor(samples);
    if (getState() === before) setState(patchFor(samples, before));
  }

  return {
    getState,
    subscribe,
    liftingFunction,

    /** Until it is stopped: a sensor that drops out loses count, and with that the marked start. */
    watchSensor: () =>
      sensorLink.onSample(({ afterGap }) => {
        if (afterGap && getState().step === 'distance') {
          setState({ step: 'start', isStartLost: true });
        }
      }),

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

    back: () =>
      setState({ step: CALIBRATION_STEPS[CALIBRATION_STEPS.indexOf(getState().step) - 1] }),

    /** What the unsaved calibration makes of a sample: `{ cm, kg }`, from the marked start. */
    preview(sample) {
      const convert = createSampleConverter(calibration(), { reversed });
      convert({ ...sample, counts: getState().start.value });
      return convert(sample);
    },

    save: () => station.saveCalibration(calibration()),
  };
}
