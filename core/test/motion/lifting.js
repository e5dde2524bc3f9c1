import assert from 'node:assert/strict';
import { createRepDetector, feedbackFor } from '@gym-station/core/motion';
import { loadCellKg } from '@gym-station/core/simulation';

/** How far a move has got, from 0 to 1, at each share of its time. */
const PROFILES = {
  smooth: (share) => Math.sin((share * Math.PI) / 2) ** 2,
  minimumJerk: (share) => share ** 3 * (10 - 15 * share + 6 * share ** 2),
  // Two efforts that overlap, between which the load slows to a tenth of its top speed.
  stickingPoint: (share) =>
    0.4 * PROFILES.minimumJerk(Math.min(1, share / 0.55)) +
    0.6 * PROFILES.minimumJerk(Math.max(0, (share - 0.45) / 0.55)),
  // A steady push for the first quarter, a steady speed, and steady braking for the last quarter.
  trapezoid: (share) =>
    share > 0.5
      ? 1 - PROFILES.trapezoid(1 - share)
      : (8 / 3) * (share ** 2 - Math.max(0, share - 0.25) ** 2),
  constantSpeed: (share) => share,
  accelerating: (share) => share ** 2,
  decelerating: (share) => 1 - (1 - share) ** 2,
};

// A path is a list of moves, in which lists may nest.
export const move = (cm, ms, profile = 'smooth') => ({ cm, ms, profile });
export const hold = (ms) => move(null, ms);
export const rep = (cm, backToCm = 0) => [move(cm, 1000), move(backToCm, 1000)];
export const repeat = (times, moves) => Array(times).fill(moves);

/** The load falls freely from `cm` to 0. */
export const drop = (cm) => move(0, 1000 * Math.sqrt((2 * cm) / 981), 'accelerating');
export const bounce = (cm) => [move(cm, drop(cm).ms, 'decelerating'), drop(cm)];

/**
 * What a sensor reports of a path that starts at 0 cm. Noise is even within ±`noiseCm`. The load
 * cell answers on every `loadEvery`-th sample, and feels inertia if the load `hasMass`.
 */
export function record(path, sensor = {}) {
  const { hz = 100, noiseCm = 0, stepCm = 0.001, seed = 1 } = sensor;
  const { kg: weightKg = 20, hasMass = false, loadEvery = 1 } = sensor;
  const samples = [];
  let state = seed;
  const noise = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return noiseCm * (state / 2 ** 31 - 1);
  };
  let from = { ms: 0, cm: 0 };
  let kg = weightKg;
  for (const { cm, ms, profile } of path.flat(Infinity)) {
    const to = { ms: from.ms + ms, cm: cm ?? from.cm };
    const trueCm = (tMs) => from.cm + (to.cm - from.cm) * PROFILES[profile]((tMs - from.ms) / ms);
    for (let tMs; (tMs = Math.round((samples.length * 1000) / hz)) < to.ms;) {
      if (hasMass && samples.length % loadEvery === 0) {
        kg = loadCellKg(weightKg, [tMs - 1, tMs, tMs + 1].map(trueCm), 1);
      }
      samples.push({ tMs, cm: Math.round((trueCm(tMs) + noise()) / stepCm) * stepCm, kg });
    }
    from = to;
  }
  return samples;
}

/** Runs samples through a detector. `afterEach(detector, sample)` may watch or interfere. */
export function detect(samples, { startsAt, afterEach } = {}) {
  const [counted, reps, discards, faults] = [[], [], [], []];
  const detector = createRepDetector({
    startsAt,
    onCount(countedRep) {
      assert.equal(reps.length, counted.length, 'the rep before has settled');
      counted.push(countedRep);
    },
    onSettle: (settledRep) => reps.push(settledRep),
    onDiscard: (discard) => discards.push(discard),
    onFault: (fault) => faults.push(fault),
  });
  for (const sample of samples) {
    if (sample.afterGap) detector.markGap();
    detector.push(sample.tMs, sample.cm, sample.kg);
    afterEach?.(detector, sample);
  }
  return { counted, reps, discards, faults, workJ: detector.workJ, detector };
}

/** A path's samples, with a second of rest before it and two after. */
export const recordAtRest = (path, sensor) => record([hold(1000), path, hold(2000)], sensor);

export const lift = (path, options) => detect(recordAtRest(path, options), options);
export const press = (path, options) => lift(path, { ...options, startsAt: 'top' });

/** The feedback codes of each rep of a set. */
export const feedbackOn = (reps) =>
  reps.map((each, index) => feedbackFor(each, reps.slice(0, index)));
