// Closer samples are repeats, or come from a sensor faster than lifting can make use of.
const MIN_INTERVAL_MS = 4;

const NOISE_CM = 0.4;
// About 2 g and 5 m/s: beyond any lifter, and beyond a falling stack.
const MAX_ACCELERATION_CM_PER_MS2 = 0.002;
const MAX_SPEED_CM_PER_MS = 0.5;

const middleOf = (a, b, c) => Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));

/**
 * Passes on the samples that a mass could have produced. Each waits for the next one, since only
 * that tells a wild reading from a sudden move. An absent or negative load becomes 0 kg.
 */
export function createGlitchFilter(onSample) {
  const passed = { tMs: NaN, cm: NaN, kg: 0, cmPerMs: 0 };
  const waiting = { tMs: -Infinity, cm: NaN, kg: 0 };

  function passFirst(nextMs, nextCm, nextKg) {
    const isInReach = Math.abs(nextCm - waiting.cm) <= MAX_SPEED_CM_PER_MS * (nextMs - waiting.tMs);
    if (isInReach) pass(0, Math.min(waiting.kg, nextKg));
  }

  /** A wild sample is off the course that the load was on, and beyond both of its neighbours. */
  function passUnlessWild(nextMs, nextCm, nextKg) {
    const { tMs, cm, kg } = waiting;
    const sinceMs = tMs - passed.tMs;
    const leewayCm = NOISE_CM + (MAX_ACCELERATION_CM_PER_MS2 * sinceMs * (nextMs - tMs)) / 2;
    const isWild =
      Math.abs(cm - passed.cm - passed.cmPerMs * sinceMs) > leewayCm &&
      Math.abs(cm - middleOf(passed.cm, cm, nextCm)) > leewayCm;
    if (isWild) return;
    pass((cm - passed.cm) / sinceMs, kg === nextKg ? kg : middleOf(passed.kg, kg, nextKg));
  }

  function pass(cmPerMs, kg) {
    passed.tMs = waiting.tMs;
    passed.cm = waiting.cm;
    passed.kg = kg;
    passed.cmPerMs = cmPerMs;
    onSample(passed.tMs, passed.cm, kg);
  }

  return function push(tMs, cm, measuredKg) {
    if (!(tMs - waiting.tMs >= MIN_INTERVAL_MS && Number.isFinite(cm))) return;
    const kg = measuredKg > 0 ? measuredKg : 0;
    if (Number.isNaN(passed.tMs)) passFirst(tMs, cm, kg);
    else passUnlessWild(tMs, cm, kg);
    waiting.tMs = tMs;
    waiting.cm = cm;
    waiting.kg = kg;
  };
}
