import { createStrokes, FALLING, RISING, STILL } from './strokes.js';

const BAND_CM = 3;
// Lifters who keep the tension turn well short of rest; a dip or a false start gives up less.
const MOST_OF_THE_WAY = 0.6;
const MIN_RETURN_CM = 5;
// No sticking point gives back this much, so a turn this far down may be where the lifter works.
const DEEP_TURN_CM = 15;
// The baseline and the latest three pauses: more than any one lift has.
const MAX_ORIGINS = 4;

/**
 * Finds each excursion, a trip away from rest and back, in a path on which "away" is up.
 *
 * An origin is a place that the load has set off from since it was last at rest. The first is the
 * baseline. The others are pauses and deep turns on the way, any of which may prove to be where the
 * lifter works from. `onReturn(origins, arrival)` names those it came back to, the likeliest first.
 */
export function createExcursions({ minReachCm, slackCm, onSetOff, onReturn }) {
  const stroke = createStrokes(changeDirection);
  let origins = [];
  let hasReached = false;
  let pausedCm = Infinity;
  let nowMs = 0;

  function push(tMs, cm, mayBeRebound) {
    nowMs = tMs;
    stroke.push(tMs, cm);
    if (origins.length === 0) return;
    const awayCm = cm - origins[0].cm;
    if (!hasReached) hasReached = awayCm >= minReachCm && !mayBeRebound;
    else if (awayCm <= BAND_CM) finish([origins[0], ...pausesNear(cm)], { hasLanded: false });
  }

  function changeDirection(direction) {
    const cm = stroke.toCm;
    const lengthCm = Math.abs(cm - stroke.fromCm);
    if (stroke.direction === RISING) {
      for (const origin of origins) origin.peakCm = Math.max(origin.peakCm, cm);
    }
    const isSway = stroke.direction === RISING && lengthCm <= BAND_CM;
    if (stroke.direction === STILL || isSway) pausedCm = cm;
    if (direction !== FALLING && origins.length > 0) arriveAt(cm, direction === RISING);
    // Lifters often bob before they move off from a pause. Any other shallow turn is a dip.
    const isDip = hasReached && Math.abs(cm - pausedCm) > BAND_CM && lengthCm < DEEP_TURN_CM;
    if (direction === RISING && !isDip) setOffFrom(cm);
  }

  /** The load stops here, or turns here to go out again. */
  function arriveAt(cm, isTurning) {
    const [baseline] = origins;
    if (!hasReached) {
      // Slack taken up, or a fidget: the load is at rest again, and the baseline will be here.
      if (cm - baseline.cm <= slackCm) origins = [];
      return;
    }
    const pauses = pausesNear(cm);
    // A pause less than a rep from the baseline, as after unracking, has taken its place.
    const held = pauses.find(
      (pause) => pause.cm - cm <= cm - baseline.cm || pause.cm - baseline.cm < minReachCm,
    );
    // To stop where it paused on the way out is one more pause. To turn there is to work from it.
    if (isMostlyBack(baseline, cm) || (held && isTurning)) {
      finish(held ? [held] : [baseline, ...pauses], { hasLanded: true });
    }
  }

  /** The pauses that the load has gone a whole rep beyond and now come back to, the latest first. */
  function pausesNear(cm) {
    const [, ...pauses] = origins;
    return pauses.reverse().filter((pause) => {
      const reachCm = pause.peakCm - pause.cm;
      const isNear = pause.cm - cm <= (1 - MOST_OF_THE_WAY) * reachCm;
      return reachCm >= minReachCm && isMostlyBack(pause, cm) && isNear;
    });
  }

  function setOffFrom(cm) {
    if (origins.length === MAX_ORIGINS) origins.splice(1, 1);
    origins.push({ cm, leftAtMs: nowMs, peakCm: cm });
    onSetOff();
  }

  function finish(candidates, { hasLanded }) {
    origins = [];
    hasReached = false;
    pausedCm = Infinity;
    const arrival = { returnCm: stroke.toCm, returnedAtMs: stroke.toMs, hasLanded };
    onReturn(candidates, arrival);
  }

  return { push, stroke, lastSetOffMs: () => origins[origins.length - 1]?.leftAtMs ?? -Infinity };
}

function isMostlyBack(origin, cm) {
  const returnedCm = origin.peakCm - cm;
  return returnedCm >= Math.max(MIN_RETURN_CM, MOST_OF_THE_WAY * (origin.peakCm - origin.cm));
}
