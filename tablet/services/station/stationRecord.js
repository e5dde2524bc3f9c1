import { withGym } from '../api/stationApi.js';
import { createStore } from '../store.js';
import { createSerialQueue } from './serialQueue.js';

export const NOT_ENROLLED = {
  config: null,
  machine: null,
  // Each holds one for each sensor at most, so that pairing the wrong sensor loses nothing.
  calibrations: [],
  unsentCalibrations: [],
  revoked: false,
  retirement: null,
};

function fromFormat1({ config, machine, calibration, isCalibrationUnsent, revoked }) {
  if (!config) return NOT_ENROLLED;
  const { gymName, ...lasting } = config;
  return {
    ...NOT_ENROLLED,
    config: lasting,
    machine: withGym({ gymName, ...machine }),
    [isCalibrationUnsent ? 'unsentCalibrations' : 'calibrations']: calibration ? [calibration] : [],
    revoked,
  };
}

/** What screens see. `calibration` is only ever one that was made for the paired sensor. */
function stateOf({ calibrations, unsentCalibrations, ...shown }) {
  const isForPairedSensor = ({ sensorName }) => sensorName === shown.config.sensorName;
  return {
    ...shown,
    calibration: [...unsentCalibrations, ...calibrations].find(isForPairedSensor) ?? null,
    isCalibrationUnsent: unsentCalibrations.length > 0,
  };
}

/** What the tablet knows of its station. It is one record, so a power cut leaves no half of it. */
export function createStationRecord(records) {
  const record = records.single('station', [fromFormat1]);
  const { getState, setState, subscribe } = createStore(stateOf(NOT_ENROLLED));
  const enqueue = createSerialQueue();
  let stored = NOT_ENROLLED;

  function show(value) {
    stored = value;
    setState(stateOf(stored));
  }

  async function apply(patchFor) {
    // Most check-ins bring no news, and must neither write nor redraw.
    const changes = Object.entries(patchFor(stored) || {}).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(stored[field]),
    );
    if (changes.length === 0) return;
    const changed = { ...stored, ...Object.fromEntries(changes) };
    await record.write(changed);
    show(changed);
  }

  return {
    getState,
    subscribe,
    getStored: () => stored,
    load: async () => show((await record.read()) ?? NOT_ENROLLED),
    /** Stores `patchFor(stored)`, if any, after earlier changes. A failed write changes nothing. */
    change: (patchFor) => enqueue(() => apply(patchFor)),
  };
}
