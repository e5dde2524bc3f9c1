import { createStrokes, FALLING, RISING, STILL } from './strokes.js';

const BAND_CM = 3;
// Lifters who keep the tension turn well short of rest; a dip or a false start gives up less.
const MOST_OF_THE_WAY = 0.6;
const MIN_RETURN_CM = 5;
const MAX_ORIGINS = 4;

/**
 * Finds each trip away from rest and back, in a smoothed path on which "away" is up.
 *
 * An origin is a place that the load has set off from since it was last at rest. The first is the
 * baseline. The others are pauses and dips on the way, any of which may prove to be the position
 * that the lifter works from. `onReturn(origin, cm)` names the one that a trip came back to.
 */
export function createExcursions({ minReachCm, slackCm, beganMidway, onReturn }) {
  const stroke = createStrokes(changeDirection);
  let origins = [];
  let hasReached = false;
  let nowMs = 0;

  function push(tMs, cm, restingCm, mayBeRebound) {
    nowMs = tMs;
    stroke.push(tMs, cm, restingCm);
    if (origins.length === 0) return;
    const baseline = origins[0];
    if (!hasReached) hasReached = cm - baseline.cm >= minReachCm && !mayBeRebound;
    else if (cm - baseline.cm <= BAND_CM && !baseline.isGuess) finish(baseline, cm);
  }

  function changeDirection(direction) {
    const cm = stroke.toCm;
    if (stroke.direction === RISING) {
      for (const origin of origins) origin.peakCm = Math.max(origin.peakCm, cm);
    }
    if (direction === FALLING) return;
    if (origins.length > 0) arriveAt(cm, direction === RISING);
    if (direction === RISING) setOffFrom(cm);
  }

  /** The load stops here, or turns to go out again. */
  function arriveAt(cm, isTurning) {
    const baseline = origins[0];
    if (!hasReached) {
      // It was only slack being taken up, or a fidget: this is rest again.
      if (cm - baseline.cm <= slackCm) origins = [];
    } else if (baseline.isGuess && cm < baseline.cm - BAND_CM) {
      // Rest lies below the first sample, so the start of this trip was never seen.
      finish(null, cm);
    } else {
      const nearest = nearestOrigin(cm);
      // Stopping where it paused before is only another pause. Turning there is working from it.
      if (isMostlyBack(baseline, cm) || (isTurning && isBackAt(nearest, cm))) finish(nearest, cm);
    }
  }

  function setOffFrom(cm) {
    const isSmallDip = stroke.direction === FALLING && stroke.fromCm - cm < MIN_RETURN_CM;
    if (hasReached && isSmallDip) return;
    if (origins.length === MAX_ORIGINS) origins.splice(1, 1);
    const isGuess = stroke.direction === STILL && beganMidway();
    origins.push({ cm, leftAtMs: nowMs, peakCm: cm, isGuess });
  }

  /** Of two places that are as good as the same, the later one is where this trip began. */
  function nearestOrigin(cm) {
    const distanceCm = (origin) => Math.abs(origin.cm - cm);
    return origins.reduce((best, origin) =>
      origin.peakCm - origin.cm >= minReachCm && distanceCm(origin) < distanceCm(best)
        ? origin
        : best,
    );
  }

  function finish(origin, cm) {
    origins = [];
    hasReached = false;
    if (origin) onReturn(origin, cm);
  }

  return { push, stroke, lastOrigin: () => origins[origins.length - 1] };
}

function isMostlyBack(origin, cm) {
  const returnedCm = origin.peakCm - cm;
  return returnedCm >= Math.max(MIN_RETURN_CM, MOST_OF_THE_WAY * (origin.peakCm - origin.cm));
}

function isBackAt(origin, cm) {
  const leewayCm = Math.max(BAND_CM, (1 - MOST_OF_THE_WAY) * (origin.peakCm - origin.cm));
  return isMostlyBack(origin, cm) && cm >= origin.cm - leewayCm;
}
