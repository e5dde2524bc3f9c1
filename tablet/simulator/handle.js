// A dragged handle eases towards the pointer, as a real one could not jump there.
const FOLLOW_SHARE_PER_MS = 0.03;
const ARRIVED_CM = 0.001;

/** The moving part of the machine. It follows a target or plays a motion, and `step` moves it. */
export function createHandle() {
  let cm = 0;
  let targetCm = 0;
  let playing = null;

  function stop() {
    playing?.resolve();
    playing = null;
    targetCm = cm;
  }

  function moveTo(nextCm) {
    stop();
    targetCm = nextCm;
  }

  /** Plays `{ durationMs, cmAt, kgAt? }` from where the handle is; resolves when it ends. */
  function play(motion) {
    stop();
    return new Promise((resolve) => {
      playing = { motion, fromCm: cm, elapsedMs: 0, resolve };
    });
  }

  function step(stepMs) {
    if (playing === null) {
      const remainingCm = targetCm - cm;
      const hasArrived = Math.abs(remainingCm) < ARRIVED_CM;
      cm = hasArrived ? targetCm : cm + remainingCm * FOLLOW_SHARE_PER_MS * stepMs;
      return;
    }
    const { motion, fromCm } = playing;
    playing.elapsedMs = Math.min(playing.elapsedMs + stepMs, motion.durationMs);
    cm = fromCm + motion.cmAt(playing.elapsedMs);
    if (playing.elapsedMs === motion.durationMs) stop();
  }

  return {
    moveTo,
    play,
    stop,
    step,
    getCm: () => cm,
    getPlayedKg: () => playing?.motion.kgAt?.(playing.elapsedMs) ?? null,
  };
}
