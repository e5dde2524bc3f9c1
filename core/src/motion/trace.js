import { LOAD_READING_MS } from './thresholds.js';

// A power of two. At the fastest rate that the sample filter passes, it holds over half a minute.
const CAPACITY = 8192;
const SLOT_MASK = CAPACITY - 1;

/** The recent samples, unsmoothed, in a ring. Indexes count from the first sample ever added. */
export function createTrace() {
  const times = new Float64Array(CAPACITY);
  const positions = new Float64Array(CAPACITY);
  const loads = new Float64Array(CAPACITY);
  let readIndex = 0;
  let readKg = NaN;

  const trace = {
    last: -1,
    /** This index, or the oldest one still held. */
    kept: (index) => Math.max(index, trace.last - SLOT_MASK),
    msAt: (index) => times[index & SLOT_MASK],
    cmAt: (index) => positions[index & SLOT_MASK],
    kgAt: (index) => loads[index & SLOT_MASK],
    add(tMs, cm, kg) {
      trace.last += 1;
      const slot = trace.last & SLOT_MASK;
      times[slot] = tMs;
      positions[slot] = cm;
      loads[slot] = kg;
      if (kg === readKg) return;
      if (trace.last - readIndex > 1) joinReadings(tMs, kg);
      readIndex = trace.last;
      readKg = kg;
    },
  };

  /**
   * A slow load cell's reading is repeated until its next, so the force seems to lag the movement,
   * which inflates the work of a quick lift. A line between the two readings has no lag.
   */
  function joinReadings(tMs, kg) {
    const readMs = trace.msAt(readIndex);
    if (tMs - readMs > LOAD_READING_MS || Number.isNaN(kg)) return;
    for (let index = readIndex + 1; index < trace.last; index += 1) {
      const share = (trace.msAt(index) - readMs) / (tMs - readMs);
      loads[index & SLOT_MASK] = readKg + share * (kg - readKg);
    }
  }

  return trace;
}

/** The first index that passes, going from `from` to `to` in either direction; else `to`. */
export function findIndex(from, to, passes) {
  const step = Math.sign(to - from);
  let index = from;
  while (!passes(index) && index !== to) index += step;
  return index;
}
