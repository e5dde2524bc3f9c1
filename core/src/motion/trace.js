// A power of two. At the fastest rate that the glitch filter passes, it holds over half a minute.
const CAPACITY = 8192;
const SLOT_MASK = CAPACITY - 1;

/** The recent samples, unsmoothed, in a ring. Indexes count from the first sample ever added. */
export function createTrace() {
  const times = new Float64Array(CAPACITY);
  const positions = new Float64Array(CAPACITY);
  const loads = new Float64Array(CAPACITY);
  const works = new Float64Array(CAPACITY);

  const trace = {
    last: -1,
    first: () => Math.max(0, trace.last - SLOT_MASK),
    msAt: (index) => times[index & SLOT_MASK],
    cmAt: (index) => positions[index & SLOT_MASK],
    kgAt: (index) => loads[index & SLOT_MASK],
    workJAt: (index) => works[index & SLOT_MASK],
    add(tMs, cm, kg, workJ) {
      trace.last += 1;
      const slot = trace.last & SLOT_MASK;
      times[slot] = tMs;
      positions[slot] = cm;
      loads[slot] = kg;
      works[slot] = workJ;
    },
  };
  return trace;
}

/** The first index that passes, going from `from` to `to` in either direction; else `to`. */
export function findIndex(from, to, passes) {
  const step = Math.sign(to - from);
  let index = from;
  while (!passes(index) && index !== to) index += step;
  return index;
}

export function indexOfMax(from, to, valueAt) {
  let best = from;
  let max = -Infinity;
  for (let index = from; index <= to; index += 1) {
    const value = valueAt(index);
    if (value > max) {
      best = index;
      max = value;
    }
  }
  return best;
}
