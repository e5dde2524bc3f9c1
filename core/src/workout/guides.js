// What the live chart draws besides the movement itself, in the detector's centimetres and time.
import { fullRangeCm } from '../motion/index.js';
import { clamp } from '../numbers.js';

export const TEMPO_PATH_MS = 4_000;

// For the first rep of someone with no history.
const TYPICAL_RANGE_CM = 30;
// Just over the time that the detector takes to see a stop, so that arriving is not falling behind.
const MOST_DRIFT_MS = 600;

/** The range that the chips judge by, laid where a set's first rep went. */
export function rangeMarkOf(firstRep, startsAt) {
  const { lowCm, highCm } = firstRep;
  const rangeCm = fullRangeCm(firstRep);
  return startsAt === 'top'
    ? { lowCm, highCm: lowCm + rangeCm }
    : { lowCm: highCm - rangeCm, highCm };
}

/** A rep at this tempo as its three legs: out, hold and back. */
function legsOf({ liftS, holdS, lowerS }, nearCm, farCm) {
  const [outS, backS] = farCm > nearCm ? [liftS, lowerS] : [lowerS, liftS];
  return [
    { durationMs: outS * 1000, toCm: farCm },
    { durationMs: holdS * 1000, toCm: farCm },
    { durationMs: backS * 1000, toCm: nearCm },
  ];
}
const [OUT, HOLD, BACK] = [0, 1, 2];

/** From `start`, through what is left of one leg, and on through those that follow it. */
function waypoints(start, legs, { leg, leftMs }) {
  const legEndMs = start.tMs + leftMs;
  const points = [start, { tMs: legEndMs, cm: leg === HOLD ? start.cm : legs[leg].toCm }];
  for (let next = leg + 1; points.at(-1).tMs < legEndMs + 2 * TEMPO_PATH_MS; next += 1) {
    const { durationMs, toCm } = legs[next % legs.length];
    if (durationMs > 0) points.push({ tMs: points.at(-1).tMs + durationMs, cm: toCm });
  }
  return points;
}

export function createGuides({ detector, sensorMs }, startsAt) {
  const outward = startsAt === 'top' ? -1 : 1;
  let restCm = 0;
  let drawn = null;

  /** To the centimetre, so that a line laid from it stays still. */
  function restingCm() {
    if (detector.phase === 'rest' && Math.abs(detector.positionCm - restCm) > 2) {
      restCm = Math.round(detector.positionCm);
    }
    return restCm;
  }

  function endsOf({ rangeMark, usualRangeCm }) {
    if (!rangeMark) return [restingCm(), restCm + outward * (usualRangeCm || TYPICAL_RANGE_CM)];
    const { lowCm, highCm } = rangeMark;
    return outward > 0 ? [lowCm, highCm] : [highCm, lowCm];
  }

  /** The leg that the lifter is on, or is about to begin, and how long the tempo leaves for it. */
  function progressOn(legs, nearCm, farCm) {
    const { phase, positionCm, phaseStartedAtMs } = detector;
    const outShare = clamp((positionCm - nearCm) / (farCm - nearCm), 0, 1);
    const on = (leg, leftShare) => ({ leg, leftMs: leftShare * legs[leg].durationMs });
    const before = (leg, leftShare) => ({ ...on(leg, leftShare), isWaiting: true });

    if (detector.isMoving) {
      return (phase === 'lift') === outward > 0 ? on(OUT, 1 - outShare) : on(BACK, outShare);
    }
    if (phase === 'rest' || outShare < 0.5) return before(OUT, 1 - outShare);
    const leftMs = phaseStartedAtMs + legs[HOLD].durationMs - sensorMs();
    return leftMs > 0 ? { leg: HOLD, leftMs } : before(BACK, 1);
  }

  return {
    /** Where a rep of the member's usual range reaches. */
    usualMarkCm({ usualRangeCm, sets }) {
      if (usualRangeCm === null) return null;
      const [firstRep] = sets.at(-1).reps;
      const fromCm = (outward > 0 ? firstRep?.lowCm : firstRep?.highCm) ?? restingCm();
      return fromCm + outward * usualRangeCm;
    },

    /**
     * The path to follow, laid from where the load is. It is laid again at each phase and whenever
     * the lifter drifts from it, and is the same object in between. While it waits for the lifter
     * to move, its times count from now.
     */
    tempoPath(snapshot) {
      const { state, isRunOn, plan } = snapshot;
      if (!(state === 'active' || isRunOn) || !plan.tempo) return null;
      const [nearCm, farCm] = endsOf(snapshot);
      const legs = legsOf(plan.tempo, nearCm, farCm);
      const progress = progressOn(legs, nearCm, farCm);
      const { leg, leftMs, isWaiting = false } = progress;
      const start = { tMs: isWaiting ? 0 : sensorMs(), cm: detector.positionCm };

      const key = [leg, isWaiting, nearCm, farCm].join();
      const driftMs = start.tMs + leftMs - drawn?.path.points[1].tMs;
      if (drawn?.key !== key || Math.abs(driftMs) > MOST_DRIFT_MS) {
        drawn = { key, path: { isWaiting, points: waypoints(start, legs, progress) } };
      }
      return drawn.path;
    },
  };
}
