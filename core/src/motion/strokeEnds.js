// Where and when a stroke left rest and reached it, each as `{ index, cm, tMs }`. Its first and last
// millimetres are lost in noise, so the moment is extrapolated from travel that stands clear.
// The samples from `inner` to `outer` approach an end, forwards or backwards in time.

import { clamp } from '../numbers.js';
import {
  DRIFT_CM_PER_MS,
  END_SHARE,
  G_CM_PER_MS2,
  MAX_LIFTER_G,
  NEAR_CM,
  STOP,
  TURN_CM,
} from './thresholds.js';
import { findIndex } from './trace.js';

// An encoder at rest flickers by less than this.
const CLEAR_CM = 0.1;
// Once it has slowed to a creep, even the gentlest stroke has only this share of its length to go.
const TAIL_SHARE = 0.003;
// Three bands of phase, each twice as far out as the last, and all in the nearer 80% of the stroke.
const BANDS = { starts: [1, 2, 4], end: 8, maxPhase: 1.1 };
// The ratio of the gaps between the bands' times: 2 under a steady force, about 1.7 when the force
// builds gently, as in a minimum-jerk lift, and 4 at constant speed.
const GAP_RATIO = { min: 1.7, max: 4 };

/** A first guess at the start of a stroke that has only just shown itself. */
export function findFoot(trace, { direction, fromCm, earliestIndex }) {
  const travelAt = (index) => (trace.cmAt(index) - fromCm) * direction;
  const speedAt = (index) =>
    (travelAt(index) - travelAt(index - 1)) / (trace.msAt(index) - trace.msAt(index - 1));
  const isFoot = (index) => travelAt(index) <= CLEAR_CM && speedAt(index) <= DRIFT_CM_PER_MS;
  const index = findIndex(trace.last, trace.kept(earliestIndex), isFoot);
  return { index, cm: travelAt(index) < 0 ? trace.cmAt(index) : fromCm, tMs: trace.msAt(index) };
}

/** The start is found as a stop is, but backwards in time, so a creep before it is left out. */
export function findStart(trace, stroke, end) {
  const { cmAt, msAt } = trace;
  const earliest = trace.kept(stroke.earliestIndex);
  const nearCm = Math.min(NEAR_CM, END_SHARE * Math.abs(end.cm - stroke.start.cm));
  const travelAt = (index) => (cmAt(index) - stroke.start.cm) * stroke.direction;
  const near = findIndex(trace.kept(stroke.start.index), end.index, (i) => travelAt(i) > nearCm);

  let outer = near;
  findIndex(near, earliest, (index) => {
    while (outer > earliest && msAt(index) - msAt(outer) < STOP.ms) outer -= 1;
    return travelAt(index) - travelAt(outer) <= STOP.shareOfPace * stroke.paceCm;
  });
  const heading = -stroke.direction;
  return findRest(trace, stroke, { inner: end.index, outer, heading, farCm: end.cm });
}

/** The end of a lowering also has its `brakingG`. */
export function findEnd(trace, stroke) {
  const { direction: heading, start } = stroke;
  const inner = trace.kept(start.index);
  const end = findRest(trace, stroke, { inner, outer: trace.last, heading, farCm: start.cm });
  return heading < 0 ? findLanding(trace, inner, end) : end;
}

/**
 * To stop from a speed v within a distance d takes v² / 2d. A load that came in faster than any
 * lifter could stop it ran into its stops at that speed, however long it then took to settle.
 */
function findLanding({ cmAt, msAt }, inner, end) {
  const landing = { ...end, brakingG: 0 };
  let to = inner;
  for (let from = inner; cmAt(from) - end.cm > TURN_CM; from += 1) {
    // Over less than this, a speed would be mostly noise.
    while (to < end.index && (to <= from || cmAt(from) - cmAt(to) < TURN_CM)) to += 1;
    const fromCm = cmAt(from) - end.cm;
    const toCm = cmAt(to) - end.cm;
    const cmPerMs = (fromCm - toCm) / (msAt(to) - msAt(from));
    const brakingG = cmPerMs ** 2 / (fromCm + toCm) / G_CM_PER_MS2;
    if (brakingG > landing.brakingG) landing.brakingG = brakingG;
    if (brakingG > MAX_LIFTER_G) landing.tMs = Math.min(landing.tMs, msAt(from) + fromCm / cmPerMs);
  }
  return landing;
}

/** The `start` and `end` of a stroke that is still on its way to `restCm`, or has passed it. */
export function predictEnds(trace, stroke, restCm) {
  const index = findFurthest(trace, stroke.start.index, trace.last, stroke.direction);
  const cm = (trace.cmAt(index) - restCm) * stroke.direction > 0 ? trace.cmAt(index) : restCm;
  const start = findStart(trace, stroke, { index, cm });
  return { start, end: predictRest(trace, start, index, cm) };
}

/** For an end that was not seen: from `outer`, the stroke runs on to `cm` at the pace it had. */
export function predictRest({ cmAt, msAt }, otherEnd, outer, cm) {
  const phaseAt = (index) => phaseOf(cmAt(index) - cm, otherEnd.cm - cm);
  const left = phaseAt(outer);
  const inner = findIndex(outer, otherEnd.index, (index) => phaseAt(index) > 2 * left);
  const covered = phaseAt(inner) - left;
  const leftMs = covered > 0 ? (left * (msAt(outer) - msAt(inner))) / covered : 0;
  return { index: outer, cm, tMs: msAt(outer) + leftMs, isPredicted: true };
}

function findRest(trace, { paceCm }, { inner, outer, heading, farCm }) {
  const index = findFurthest(trace, inner, outer, heading);
  const scatterCm = measureScatterCm(trace, inner, index);
  // The furthest reading is the edge of the scatter, and the load itself is in the middle of it.
  const cm = trace.cmAt(index) - (heading * scatterCm) / 2;
  const approach = { inner, outer: index, cm, farCm, scatterCm };
  const restMs = extrapolateRestMs(trace, withoutCreep(trace, approach, paceCm));
  const [fromMs, toMs] = [Math.min(inner, outer), Math.max(inner, outer)].map(trace.msAt);
  return { index, cm, tMs: Number.isNaN(restMs) ? trace.msAt(index) : clamp(restMs, fromMs, toMs) };
}

/** A held load sags or creeps on. That travel belongs to the stroke, but its time to the hold. */
function withoutCreep({ cmAt, msAt }, approach, paceCm) {
  const { inner, outer, cm, farCm } = approach;
  const lengthCm = Math.abs(farCm - cm);
  const creepCmPerMs = (STOP.shareOfPace * paceCm) / STOP.ms;
  const shortCmAt = (index) => Math.abs(cmAt(index) - cm);

  // The creep ends where the load is furthest behind one that keeps to the fastest pace of a creep.
  const knee = { index: outer, behindCm: 0 };
  findIndex(outer, inner, (index) => {
    const behindCm = creepCmPerMs * Math.abs(msAt(index) - msAt(outer)) - shortCmAt(index);
    if (behindCm > knee.behindCm) Object.assign(knee, { index, behindCm });
    return shortCmAt(index) > END_SHARE * lengthCm;
  });
  const creepCm = shortCmAt(knee.index) - TAIL_SHARE * lengthCm;
  if (creepCm <= 0) return approach;
  return { ...approach, outer: knee.index, cm: cm + Math.sign(farCm - cm) * creepCm };
}

function findFurthest({ cmAt }, inner, outer, heading) {
  const step = outer < inner ? -1 : 1;
  let furthest = inner;
  let furthestCm = -Infinity;
  for (let index = inner; index !== outer + step; index += step) {
    const cm = cmAt(index) * heading;
    if (cm <= furthestCm) continue;
    furthest = index;
    furthestCm = cm;
  }
  return furthest;
}

/** The most ground lost and won again in a stroke's last centimetre: noise, flicker or tremor. */
function measureScatterCm({ cmAt }, inner, furthest) {
  let lostCm = 0;
  let scatterCm = 0;
  findIndex(furthest, inner, (index) => {
    const shortCm = Math.abs(cmAt(index) - cmAt(furthest));
    lostCm = Math.max(lostCm, shortCm);
    scatterCm = Math.max(scatterCm, lostCm - shortCm);
    return shortCm > TURN_CM;
  });
  return scatterCm;
}

/** The phase of a cosine stroke of this length, which grows evenly with time from 0 at rest. */
const phaseOf = (distanceCm, lengthCm) => Math.asin(Math.sqrt(clamp(distanceCm / lengthCm, 0, 1)));

/** The gaps between the bands' times shrink as a geometric series, whose sum leads to rest. */
function extrapolateRestMs({ cmAt, msAt }, { inner, outer, cm, farCm, scatterCm }) {
  const phaseAt = (index) => phaseOf(cmAt(index) - cm, farCm - cm);
  // A coarse or slow encoder shows nothing finer than its last step.
  const lastStepCm = Math.abs(cmAt(outer) - cmAt(outer - Math.sign(outer - inner)));
  const clearPhase = phaseOf(Math.max(CLEAR_CM, scatterCm, lastStepCm), Math.abs(farCm - cm));
  const unit = Math.min(clearPhase, Math.min(BANDS.maxPhase, phaseAt(inner)) / BANDS.end);

  // From the last sample at rest to the first beyond the bands.
  const path = [];
  findIndex(outer, inner, (index) => {
    const phase = phaseAt(index);
    if (phase === 0) path.length = 0;
    path.push({ phase, tMs: msAt(index) });
    return phase > BANDS.end * unit;
  });
  const [nearMs, middleMs, farMs] = BANDS.starts.map((start) =>
    meanCrossingMs(path, start * unit, 2 * start * unit),
  );
  const ratio = clamp((middleMs - farMs) / (nearMs - middleMs), GAP_RATIO.min, GAP_RATIO.max);
  return middleMs + (middleMs - farMs) / (ratio - 1);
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
