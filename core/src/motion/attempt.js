// The shape of an attempt: the list of strokes since the load left its baseline. "Out" is the way
// that the first of them went, and "back" is the other.

import { MIN_RANGE_CM, MOST, NEAR_CM } from './thresholds.js';

/** Where the first stroke set off. If a gap hid that: what came down must have gone up. */
function baselineCm(attempt) {
  const { fromCm, direction, isCut } = attempt[0];
  const { toCm } = attempt.at(-1);
  return isCut && (toCm - fromCm) * direction < 0 ? toCm : fromCm;
}

const outCm = (attempt, cm) => (cm - baselineCm(attempt)) * attempt[0].direction;

export const lengthCm = (stroke) => Math.abs(stroke.toCm - stroke.fromCm);
/** How far out it has been. */
export const reachCm = (attempt) => Math.max(...attempt.map(({ toCm }) => outCm(attempt, toCm)));
/** How far out it is now. */
export const remainingCm = (attempt) => outCm(attempt, attempt.at(-1).toCm);

const farEndCm = (attempt) => baselineCm(attempt) + attempt[0].direction * reachCm(attempt);
export const wayOut = (attempt) => [baselineCm(attempt), farEndCm(attempt)];
export const wayBack = (attempt) => [farEndCm(attempt), attempt.at(-1).toCm];

/** The share of the longer of two stretches that both cover. Less than a rep counts for nothing. */
function likeness(a, b) {
  const sharedCm =
    Math.min(Math.max(...a), Math.max(...b)) - Math.max(Math.min(...a), Math.min(...b));
  const longerCm = Math.max(Math.abs(a[1] - a[0]), Math.abs(b[1] - b[0]));
  return sharedCm < MIN_RANGE_CM ? 0 : sharedCm / longerCm;
}

export const areAlike = (a, b) => likeness(a, b) >= MOST;

const symmetry = (attempt) => likeness(wayOut(attempt), wayBack(attempt));
export const isMostlyBack = (attempt) => symmetry(attempt) >= MOST;

/** The attempt as it would be from each place where the load paused before going a rep further. */
export function fromEachPause(attempt) {
  const isSway = (stroke) => stroke !== undefined && lengthCm(stroke) <= NEAR_CM;
  // Lifters sway while they wait, and bob before they move off. One short stroke alone is a dip.
  const followsPause = (index) =>
    attempt[index].isFromStop ||
    (isSway(attempt[index - 1]) && (attempt[index - 1].isFromStop || isSway(attempt[index - 2])));

  return attempt
    .map((_, index) => index)
    .filter((index) => index > 0 && attempt[index].direction === attempt[0].direction)
    .filter(followsPause)
    .map((index) => attempt.slice(index))
    .filter((part) => reachCm(part) >= MIN_RANGE_CM);
}

/** Leaves out getting into position: the rep set off from the place that it came back to. */
export const fromWorkingPosition = (attempt) =>
  (splitEfforts(attempt).length > 1 ? [] : fromEachPause(attempt)).reduce(
    (best, part) => (symmetry(part) > symmetry(best) ? part : best),
    attempt,
  );

/**
 * Splits an attempt wherever the load came back a rep's length and went out as far again. An effort
 * that gets a rep's length beyond those before it shows that they were dips, and takes them in.
 */
export function splitEfforts(attempt) {
  let starts = [0];
  let furthestCm = 0;
  let topCm = 0;
  let turn = null;
  attempt.forEach((stroke, index) => {
    if (stroke.direction !== attempt[0].direction) return;
    const [fromCm, toCm] = [outCm(attempt, stroke.fromCm), outCm(attempt, stroke.toCm)];
    if (fromCm <= (turn?.cm ?? topCm - MIN_RANGE_CM)) turn = { index, cm: fromCm };
    if (turn && toCm - turn.cm >= MIN_RANGE_CM) {
      starts.push(turn.index);
      furthestCm = Math.max(furthestCm, topCm);
      topCm = 0;
      turn = null;
    }
    topCm = Math.max(topCm, toCm);
    if (topCm - furthestCm >= MIN_RANGE_CM) starts = [0];
  });
  return starts.map((start, index) => attempt.slice(start, starts[index + 1]));
}
