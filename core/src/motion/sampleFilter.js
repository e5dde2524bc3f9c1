import { G_CM_PER_MS2, MAX_LIFTER_G, NEAR_CM, NOISE_CM } from './thresholds.js';

// Closer samples are repeats, or come from a sensor faster than lifting can make use of.
const MIN_INTERVAL_MS = 4;
// No muscle's force rises and falls by this much between three samples.
const LOAD_NOISE_SHARE = 0.1;
const MAX_ACCELERATION_CM_PER_MS2 = MAX_LIFTER_G * G_CM_PER_MS2;
// A stack that has fallen a whole metre is slower.
const MAX_SPEED_CM_PER_MS = 0.5;

const middleOf = (a, b, c) => Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));

/**
 * Passes on the path that a mass could have taken. A single wild reading is dropped, and a jump
 * that lasts is taken out and reported. Each sample waits for the next, since only that tells the
 * two from a sudden move. A missing load becomes NaN, and a negative one 0.
 */
export function createSampleFilter({ onSample, onJump }) {
  const passed = { tMs: NaN, cm: NaN, kg: NaN, cmPerMs: 0, earlierCmPerMs: 0 };
  let waiting = { tMs: -Infinity, cm: NaN, kg: NaN };
  let next = { ...waiting };
  let jumpedCm = 0;

  function judgeFirst() {
    const cmPerMs = (next.cm - waiting.cm) / (next.tMs - waiting.tMs);
    if (Math.abs(cmPerMs) <= MAX_SPEED_CM_PER_MS) pass(cmPerMs);
  }

  function judge() {
    const sinceMs = waiting.tMs - passed.tMs;
    const stepCm = waiting.cm - passed.cm;
    const offCourseCm = stepCm - passed.cmPerMs * sinceMs;
    const leewayCm =
      NOISE_CM + (MAX_ACCELERATION_CM_PER_MS2 * sinceMs * (next.tMs - waiting.tMs)) / 2;

    if (Math.abs(offCourseCm) <= leewayCm) pass(stepCm / sinceMs);
    else if (Math.abs(stepCm) > longestStepCm(sinceMs)) {
      const lasts = Math.abs(next.cm - waiting.cm) < Math.abs(next.cm - passed.cm);
      if (lasts) jump(offCourseCm);
    } else {
      const isWild = Math.abs(waiting.cm - middleOf(passed.cm, waiting.cm, next.cm)) > leewayCm;
      if (!isWild) pass(stepCm / sinceMs);
    }
  }

  /** A stack can stop dead, or bounce between two samples, but it needs time to gather speed. */
  function longestStepCm(ms) {
    const cmPerMs = Math.max(Math.abs(passed.cmPerMs), Math.abs(passed.earlierCmPerMs));
    return NEAR_CM + cmPerMs * ms + MAX_ACCELERATION_CM_PER_MS2 * ms * ms;
  }

  function jump(byCm) {
    const isJumpBack = Math.abs(jumpedCm + byCm) < NEAR_CM;
    jumpedCm = isJumpBack ? 0 : jumpedCm + byCm;
    onJump({ atMs: waiting.tMs, isJumpBack });
    pass(passed.cmPerMs);
  }

  /** A wild load is well beyond both of its neighbours, and the nearer of them takes its place. */
  function tameKg() {
    const middleKg = middleOf(passed.kg, waiting.kg, next.kg);
    return Math.abs(waiting.kg - middleKg) > LOAD_NOISE_SHARE * middleKg ? middleKg : waiting.kg;
  }

  function pass(cmPerMs) {
    const isLoadSteady = Math.abs(waiting.kg - passed.kg) <= LOAD_NOISE_SHARE * passed.kg;
    passed.tMs = waiting.tMs;
    passed.cm = waiting.cm;
    passed.kg = isLoadSteady ? waiting.kg : tameKg();
    passed.earlierCmPerMs = passed.cmPerMs;
    passed.cmPerMs = cmPerMs;
    onSample(passed.tMs, passed.cm - jumpedCm, passed.kg);
  }

  return function push(tMs, cm, kg) {
    if (!(tMs - waiting.tMs >= MIN_INTERVAL_MS && Number.isFinite(cm))) return;
    next.tMs = tMs;
    next.cm = cm;
    next.kg = kg < 0 ? 0 : (kg ?? NaN);
    if (Number.isNaN(passed.tMs)) judgeFirst();
    else judge();

    const judged = waiting;
    waiting = next;
    next = judged;
  };
}
