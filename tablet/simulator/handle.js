import { clamp } from '@gym-station/core/numbers';

// A dragged handle has mass, so it speeds up and brakes on its way to the pointer: at under 1 g,
// which keeps the cable taut.
const MOST_ACCELERATION_CM_MS2 = 0.0009;
const BRAKING_CM_MS2 = 0.0007;
const CREEP_CM_MS = 0.02;
const ARRIVED_CM = 0.001;

/** The speed from which the handle can still stop, softly, within `distanceCm`. */
const approachSpeed = (distanceCm) =>
  Math.sqrt(2 * BRAKING_CM_MS2 * distanceCm + CREEP_CM_MS ** 2) - CREEP_CM_MS;

/** The moving part of the machine. It follows a target or plays a motion, and `step` moves it. */
export function createHandle() {
  let cm = 0;
  let speedCmMs = 0;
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

  /**
   * Plays `{ durationMs, cmAt, pinShareAt?, recordedKgAt? }` from where the handle is, and resolves
   * when it ends.
   */
  function play(motion) {
    stop();
    speedCmMs = 0;
    return new Promise((resolve) => {
      playing = { motion, fromCm: cm, elapsedMs: 0, resolve };
    });
  }

  function followTarget(stepMs) {
    const remainingCm = targetCm - cm;
    if (Math.abs(remainingCm) < ARRIVED_CM) {
      [cm, speedCmMs] = [targetCm, 0];
      return;
    }
    const wantedCmMs = Math.sign(remainingCm) * approachSpeed(Math.abs(remainingCm));
    const mostChange = MOST_ACCELERATION_CM_MS2 * stepMs;
    speedCmMs += clamp(wantedCmMs - speedCmMs, -mostChange, mostChange);
    cm += speedCmMs * stepMs;
  }

  function followMotion(stepMs) {
    const { motion, fromCm } = playing;
    playing.elapsedMs = Math.min(playing.elapsedMs + stepMs, motion.durationMs);
    cm = fromCm + motion.cmAt(playing.elapsedMs);
    if (playing.elapsedMs === motion.durationMs) stop();
  }

  return {
    moveTo,
    play,
    step: (stepMs) => (playing ? followMotion(stepMs) : followTarget(stepMs)),
    getCm: () => cm,
    getPinShare: () => playing?.motion.pinShareAt?.(playing.elapsedMs) ?? 1,
    getRecordedKg: () => playing?.motion.recordedKgAt?.(playing.elapsedMs) ?? null,
  };
}
