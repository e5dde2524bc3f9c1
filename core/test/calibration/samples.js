import { READING_MS } from '@gym-station/core/calibration';

const STEP_MS = 10;

/** Repeatable noise with a bell shape and a standard deviation of 1. */
export function createNoise(seed) {
  let state = seed;
  const uniform = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  return () => Array.from({ length: 12 }, uniform).reduce((a, b) => a + b) - 6;
}

/** One reading's samples. Each signal is a function of seconds; the load is held between reads. */
export function samplesOf({ counts = () => 0, raw = () => 0, loadHz = 80 }) {
  let loadsRead = -1;
  let heldRaw;
  return Array.from({ length: READING_MS / STEP_MS }, (_, index) => {
    const s = (index * STEP_MS) / 1000;
    if (Math.floor(s * loadHz) > loadsRead) {
      loadsRead += 1;
      heldRaw = raw(s) === null ? null : Math.round(raw(s));
    }
    return { counts: Math.round(counts(s)), raw: heldRaw, overloaded: false };
  });
}
