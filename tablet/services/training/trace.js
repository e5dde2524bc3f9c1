export const TRACE_MS = 10_000;

// 200 points are as smooth as a chart this wide can show.
const SPACING_MS = 50;
const CAPACITY = TRACE_MS / SPACING_MS;

/** The last ten seconds of samples, thinned into a ring for the live chart. */
export function createTrace() {
  let ring = [];
  let latest = null;

  return {
    add(sample) {
      if (sample.afterGap) ring = [];
      const slot = Math.floor(sample.tMs / SPACING_MS);
      if (ring[slot % CAPACITY]?.slot !== slot) ring[slot % CAPACITY] = { slot, sample };
      latest = sample;
    },

    /** Oldest first, ending on the newest sample. */
    points() {
      if (!latest) return [];
      const newestSlot = Math.floor(latest.tMs / SPACING_MS);
      const points = [];
      for (let slot = Math.max(0, newestSlot - CAPACITY + 1); slot < newestSlot; slot += 1) {
        const entry = ring[slot % CAPACITY];
        if (entry?.slot === slot) points.push(entry.sample);
      }
      points.push(latest);
      return points;
    },
  };
}
