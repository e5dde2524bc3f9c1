// When a stroke left rest, or reached it. Its first and last millimetres are lost in noise, so the
// moment is extrapolated from travel that stands clear. A stroke is `{ inner, outer, cm, farCm }`:
// it joins `farCm` to rest at `cm`, and the samples from `inner` to `outer` approach that rest,
// forwards or backwards in time.

import { clamp } from '../numbers.js';
import { findIndex } from './trace.js';

const CLEAR_CM = 0.15;
// Three bands of phase, each twice as far out as the last, end 8 times as far out as they begin.
const BANDS = { starts: [1, 2, 4], end: 8 };
// This keeps them within the nearer 80% of the stroke.
const MAX_CLEAR_PHASE = 0.14;
// The ratio of the gaps between the bands' times: 2 under a steady force, about 1.7 when the force
// builds gently, as in a minimum-jerk lift, and more at constant speed or a sticking point.
const GAP_RATIO = { min: 1.7, max: 3 };

/** The phase of a cosine stroke of this length, which grows evenly with time from 0 at rest. */
const phaseOf = (distanceCm, lengthCm) => Math.asin(Math.sqrt(clamp(distanceCm / lengthCm, 0, 1)));

const phasesOf =
  ({ cmAt }, { cm, farCm }) =>
  (index) =>
    phaseOf(cmAt(index) - cm, farCm - cm);

/** The gaps between the bands' times shrink as a geometric series, whose sum leads to rest. */
export function extrapolateRestMs(trace, stroke, scatterCm) {
  const { inner, outer, cm, farCm } = stroke;
  const phaseAt = phasesOf(trace, stroke);
  const step = Math.sign(outer - inner);
  // A coarse or slow encoder shows nothing finer than its last step.
  const lastStepCm = Math.abs(trace.cmAt(outer) - trace.cmAt(outer - step));
  const clearPhase = phaseOf(Math.max(CLEAR_CM, scatterCm, lastStepCm), Math.abs(farCm - cm));
  const unit = Math.min(clearPhase, MAX_CLEAR_PHASE, phaseAt(inner) / BANDS.end);

  // From the last sample at rest to the first beyond the bands.
  const path = [];
  findIndex(outer, inner, (index) => {
    const phase = phaseAt(index);
    if (phase === 0) path.length = 0;
    path.push({ phase, tMs: trace.msAt(index) });
    return phase > BANDS.end * unit;
  });
  const [nearMs, middleMs, farMs] = BANDS.starts.map((start) =>
    meanCrossingMs(path, start * unit, 2 * start * unit),
  );

  const farGapMs = Math.abs(middleMs - farMs);
  // A near gap longer than the far one allows is a hesitation, and no guide to the pace.
  const nearGapMs = Math.min(Math.abs(nearMs - middleMs), farGapMs / GAP_RATIO.min);
  const ratio = Math.min(farGapMs / nearGapMs, GAP_RATIO.max);
  return nearMs + (step * nearGapMs) / (ratio - 1);
}

/** For a stroke that has not arrived: its phase runs out at its recent pace. */
export function predictRestMs(trace, stroke) {
  const { inner, outer } = stroke;
  const phaseAt = phasesOf(trace, stroke);
  const left = phaseAt(outer);
  const earlier = findIndex(outer, inner, (index) => phaseAt(index) > 2 * left);
  const pace = (trace.msAt(outer) - trace.msAt(earlier)) / (phaseAt(earlier) - left);
  return trace.msAt(outer) + left * pace;
}

/** The time of crossing, averaged over every phase in a band, which evens out noise and steps. */
function meanCrossingMs(path, low, high) {
  let weightedMs = 0;
  for (let index = 1; index < path.length; index += 1) {
    const from = path[index - 1];
    const to = path[index];
    const enters = clamp(from.phase, low, high);
    const leaves = clamp(to.phase, low, high);
    if (enters === leaves) continue;
    const share = ((enters + leaves) / 2 - from.phase) / (to.phase - from.phase);
    weightedMs += (leaves - enters) * (from.tMs + share * (to.tMs - from.tMs));
  }
  return weightedMs / (high - low);
}
