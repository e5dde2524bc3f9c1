export const TRACE_MS = 10_000;

// 200 points are as smooth as a chart this wide can show.
const SPACING_MS = 50;
const CAPACITY = TRACE_MS / SPACING_MS;

/** The last ten seconds of samples, thinned into a ring for the live chart. */
export function createTrace() {
  const ring = [];
  let latest = null;

  return {
    /** `cm` is the position to draw, in place of the sample's own. */
    add({ tMs, kg, afterGap }, cm) {
      latest = { tMs, cm, kg, afterGap };
      const slot = Math.floor(tMs / SPACING_MS);
      const isKept = afterGap || ring[slot % CAPACITY]?.slot !== slot;
      if (isKept) ring[slot % CAPACITY] = { slot, sample: latest };
    },

    /** Oldest first, ending on the newest sample. The first after a gap has `afterGap`. */
    points() {
      if (!latest) return [];
      const newestSlot = Math.floor(latest.tMs / SPACING_MS);
      const points = [];
      for (let slot = Math.max(0, newestSlot - CAPACITY + 1); slot <= newestSlot; slot += 1) {
        const entry = ring[slot % CAPACITY];
        if (entry?.slot === slot && entry.sample !== latest) points.push(entry.sample);
      }
      points.push(latest);
      return points;
    },
  };
}
