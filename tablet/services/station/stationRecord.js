import { createStore } from '../store.js';

const KEY = 'station';

export const UNBOXED = {
  config: null,
  machine: null,
  calibration: null,
  isCalibrationUnsent: false,
  revoked: false,
};

/** What the tablet knows of its station. It is one record, so a power cut leaves no half of it. */
export function createStationRecord(records) {
  const { getState, setState, subscribe } = createStore(UNBOXED);
  let lastChange = Promise.resolve();

  async function apply(patchFor) {
    const patch = patchFor(getState());
    if (!patch) return;
    await records.write(KEY, { ...getState(), ...patch });
    setState(patch);
  }

  return {
    getState,
    subscribe,

    async load() {
      setState((await records.read(KEY)) ?? UNBOXED);
    },

    /** Stores `patchFor(state)`, if any, after earlier changes. A failed write changes nothing. */
    change(patchFor) {
      const change = lastChange.then(() => apply(patchFor));
      lastChange = change.catch(() => {});
      return change;
    },
  };
}
