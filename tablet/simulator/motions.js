const LOWERING_MS = 900;

/** A handle that is let go travels `byCm` smoothly, as a lifter would lower it. */
export const glide = (byCm) => ({
  durationMs: LOWERING_MS,
  cmAt: (elapsedMs) => (byCm * (1 - Math.cos((Math.PI * elapsedMs) / LOWERING_MS))) / 2,
});

/** A recording's samples as a motion from 0 cm. Like any motion, it is played forwards, once. */
export function recordedMotion(samples) {
  const [first] = samples;
  let index = 0;

  function sampleBefore(elapsedMs) {
    while (samples[index + 1]?.tMs <= first.tMs + elapsedMs) index += 1;
    return samples[index];
  }

  function cmAt(elapsedMs) {
    const from = sampleBefore(elapsedMs);
    const to = samples[index + 1];
    if (!to) return from.cm - first.cm;
    const share = (first.tMs + elapsedMs - from.tMs) / (to.tMs - from.tMs);
    return from.cm + (to.cm - from.cm) * share - first.cm;
  }

  return {
    durationMs: samples.at(-1).tMs - first.tMs,
    cmAt,
    recordedKgAt: (elapsedMs) => sampleBefore(elapsedMs).kg,
  };
}

/** One motion and then another, which begins where the first ended. */
export function oneAfterAnother(first, second) {
  const intoSecond = (elapsedMs) => Math.max(0, elapsedMs - first.durationMs);
  return {
    durationMs: first.durationMs + second.durationMs,
    cmAt: (elapsedMs) =>
      first.cmAt(Math.min(elapsedMs, first.durationMs)) + second.cmAt(intoSecond(elapsedMs)),
    pinShareAt: (elapsedMs) => second.pinShareAt?.(intoSecond(elapsedMs)),
    recordedKgAt: (elapsedMs) => second.recordedKgAt?.(intoSecond(elapsedMs)),
  };
}
