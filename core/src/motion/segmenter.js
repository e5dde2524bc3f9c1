import { findEnd, findFoot, findStart } from './strokeEnds.js';
import { DRIFT_CM_PER_MS, MOST, REBOUND_MS, STOP, TURN_CM } from './thresholds.js';
import { findIndex } from './trace.js';

export const LIFT = 1;
export const STILL = 0;
export const LOWER = -1;

const createSegment = (direction, start, details) => ({
  direction,
  /** On the smoothed path, which decides: where it set off, and its furthest point so far. */
  fromCm: start.cm,
  toCm: start.cm,
  toMs: start.tMs,
  /** On the unsmoothed path, which measures: `{ index, cm, tMs }`. Rough until it has an `end`. */
  start,
  end: null,
  /** Where the stroke before it ended, and so the earliest that it can have begun. */
  earliestIndex: start.index,
  /** The most that it has covered in the time that makes a stop. */
  paceCm: 0,
  isFromStop: false,
  /** It may have begun in a gap, since the load has not been seen to stop or turn. */
  isCut: false,
  mayBeRebound: false,
  workJ: 0,
  unweighedCm: 0,
  ...details,
});

/**
 * The one reading of the movement: splits a trace into lifts, lowerings and the stillness between
 * them. A segment that moves is a stroke. Returns a function to call after each sample is traced,
 * which gives the segment under way. `onSegment` comes as each begins, with the last one measured.
 */
export function createSegmenter(trace, { isAfterGap, onSegment }) {
  const smooth = createMovingAverage();
  let segment = null;
  let trailingIndex = 0;
  let rebound = null;

  function advance(tMs, rawCm) {
    const cm = smooth(rawCm);
    segment ??= createSegment(STILL, { index: trace.last, cm, tMs });
    const travelCm = cm - segment.toCm;

    if (travelCm * segment.direction > 0) extend(tMs, cm);
    else if (travelCm > TURN_CM || travelCm < -TURN_CM) setOff(Math.sign(travelCm), tMs, cm);

    if (segment.direction === STILL) followDrift(tMs, travelCm);
    else if (hasStopped(tMs)) stop(tMs);
    return segment;
  }

  function extend(tMs, cm) {
    segment.toCm = cm;
    segment.toMs = tMs;
    segment.mayBeRebound &&= cm < rebound.belowCm && tMs <= rebound.untilMs;
  }

  function followDrift(tMs, travelCm) {
    const driftCm = DRIFT_CM_PER_MS * (tMs - segment.toMs);
    if (travelCm > driftCm) segment.toCm += driftCm;
    else segment.toCm += travelCm < -driftCm ? -driftCm : travelCm;
    segment.toMs = tMs;
  }

  /** Judged by its own pace, the crawl that ends a slow lift is part of it, and a sag is not. */
  function hasStopped(tMs) {
    while (trace.msAt(trailingIndex + 1) <= tMs - STOP.ms && trailingIndex < trace.last) {
      trailingIndex += 1;
    }
    const gainedCm = (segment.toCm - trace.cmAt(trailingIndex)) * segment.direction;
    if (gainedCm > segment.paceCm) segment.paceCm = gainedCm;
    return gainedCm <= STOP.shareOfPace * segment.paceCm && tMs - segment.start.tMs >= STOP.ms;
  }

  function setOff(direction, tMs, cm) {
    const before = segment;
    const isFromStop = before.direction === STILL;
    if (!isFromStop) measure(before);
    const earliestIndex = (before.end ?? before.start).index;
    const fromCm = before.toCm;
    const foot = findFoot(trace, { direction, fromCm, earliestIndex });
    const isCut =
      isAfterGap && isFromStop && earliestIndex === 0 && foot.tMs - before.start.tMs < STOP.ms;
    const mayBeRebound = before.direction === LOWER;
    if (mayBeRebound) rebound = reboundAfter(before, foot);

    segment = createSegment(direction, foot, {
      fromCm,
      earliestIndex,
      isFromStop,
      isCut,
      mayBeRebound,
    });
    trailingIndex = foot.index;
    extend(tMs, cm);
    onSegment(segment);
  }

  /** A bounce is thrown by the speed of the landing, and the landing takes most of its energy. */
  function reboundAfter(fall, foot) {
    const isEarlyEnough = (index) => trace.msAt(index) <= foot.tMs - REBOUND_MS;
    const approach = findIndex(foot.index, trace.kept(fall.start.index), isEarlyEnough);
    return {
      belowCm: fall.toCm + MOST * (trace.cmAt(approach) - foot.cm),
      untilMs: fall.toMs + REBOUND_MS,
    };
  }

  function stop(tMs) {
    segment.mayBeRebound = false;
    measure(segment);
    segment = createSegment(STILL, segment.end, { toCm: segment.toCm, toMs: tMs });
    onSegment(segment);
  }

  function measure(stroke) {
    stroke.end = findEnd(trace, stroke);
    stroke.start = findStart(trace, stroke, stroke.end);
  }

  return advance;
}

/** Returns a function that takes each value in turn and gives the mean of the last five. */
function createMovingAverage() {
  let a, b, c, d;

  return function smooth(value) {
    if (a === undefined) a = b = c = d = value;
    const mean = (a + b + c + d + value) / 5;
    a = b;
    b = c;
    c = d;
    d = value;
    return mean;
  };
}
