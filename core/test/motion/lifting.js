import assert from 'node:assert/strict';
import { createRepDetector } from '@gym-station/core/motion';

/** How far a move has got, from 0 to 1, at each share of its time. */
const PROFILES = {
  smooth: (share) => Math.sin((share * Math.PI) / 2) ** 2,
  minimumJerk: (share) => share ** 3 * (10 - 15 * share + 6 * share ** 2),
  // Two efforts that overlap, between which the load slows to a tenth of its top speed.
  stickingPoint: (share) =>
    0.4 * PROFILES.minimumJerk(Math.min(1, share / 0.55)) +
    0.6 * PROFILES.minimumJerk(Math.max(0, (share - 0.45) / 0.55)),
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

/** What a sensor reports of a path that starts at 0 cm. Noise is even within ±`noiseCm`. */
export function record(path, { hz = 100, kg = 20, noiseCm = 0, stepCm = 0.001, seed = 1 } = {}) {
  const samples = [];
  let state = seed;
  const noise = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return noiseCm * (state / 2 ** 31 - 1);
  };
  let from = { ms: 0, cm: 0 };
  for (const { cm, ms, profile } of path.flat(Infinity)) {
    const to = { ms: from.ms + ms, cm: cm ?? from.cm };
    for (let tMs; (tMs = Math.round((samples.length * 1000) / hz)) < to.ms;) {
      const trueCm = from.cm + (to.cm - from.cm) * PROFILES[profile]((tMs - from.ms) / ms);
      samples.push({ tMs, cm: Math.round((trueCm + noise()) / stepCm) * stepCm, kg });
    }
    from = to;
  }
  return samples;
}

/** Runs samples through a detector. `afterEach(detector, sample)` may watch or interfere. */
export function detect(samples, { startsAt, afterEach } = {}) {
  const counted = [];
  const reps = [];
  const detector = createRepDetector({
    startsAt,
    onCount(countedRep) {
      assert.equal(reps.length, counted.length, 'the rep before has settled');
      counted.push(countedRep);
    },
    onSettle: (settledRep) => reps.push(settledRep),
  });
  for (const sample of samples) {
    detector.push(sample.tMs, sample.cm, sample.kg);
    afterEach?.(detector, sample);
  }
  return { counted, reps, workJ: detector.workJ, detector };
}

/** Lifts along a path, with a second of rest before it and two after. */
export const lift = (path, options) =>
  detect(record([hold(1000), path, hold(2000)], options), options);
