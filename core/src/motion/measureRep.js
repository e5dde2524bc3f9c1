import { round, sum } from '../numbers.js';
import { highestForceN } from './load.js';
import { LIFT } from './segmenter.js';
import { predictEnds, predictRest } from './strokeEnds.js';
import { END_SHARE, NEAR_CM, NOISE_CM } from './thresholds.js';

// The ends of a gentle stroke are only known to this share of its time, so a shorter hold is a turn.
const TIMING_SHARE = 0.05;

const msOf = ({ start, end }) => end.tMs - start.tMs;
const cmOf = ({ start, end }) => Math.abs(end.cm - start.cm);

/** The figures of the rep that these strokes make, with its ends measured from `zeroCm`. */
export function measureRep(strokes, { trace, weigh, zeroCm }) {
  const { out, hold, back, farCm } = findPhases(trace, strokes);
  const liftsFirst = strokes[0].direction === LIFT;
  const [lift, lowering] = liftsFirst ? [out, back] : [back, out];

  const rangeCm = Math.abs(farCm - out.start.cm);
  const returnedCm = Math.abs(farCm - back.end.cm);
  const startedAtMs = Math.round(out.start.tMs);
  const concentricMs = Math.max(1, Math.round(msOf(lift)));
  const eccentricMs = Math.max(1, Math.round(back.end.tMs) - startedAtMs - concentricMs);
  const isHeld = msOf(hold) > TIMING_SHARE * (msOf(out) + msOf(back));
  const workJ = sum(strokes.map((stroke) => stroke.workJ));
  const unseenCm = Math.max(0, strokes[0].start.cm - out.start.cm);

  return {
    rangeCm: round(rangeCm, 1),
    sharedCm: round(rangeCm - returnedCm <= NEAR_CM ? rangeCm : returnedCm, 1),
    loweredCm: round(cmOf(lowering), 1),
    concentricMs,
    eccentricMs,
    holdMs: isHeld ? Math.round(msOf(hold)) : 0,
    peakKg: round(weigh({ lift, lowering }), 1),
    peakForceN: round(highestForceN(trace, out.start, back.end), 1),
    workJ: round(workJ, 1),
    unweighedCm: round(unseenCm + sum(strokes.map((stroke) => stroke.unweighedCm)), 2),
    /** The part of that which was lifted in a gap. */
    unseenCm: round(unseenCm, 2),
    meanSpeedMps: round(cmOf(lift) / 100 / (concentricMs / 1000), 2),
    meanPowerW: round(workJ / (concentricMs / 1000), 1),
    lowCm: round(Math.min(out.start.cm, farCm) - zeroCm, 1),
    highCm: round(Math.max(out.start.cm, farCm) - zeroCm, 1),
    startedAtMs,
    endedAtMs: startedAtMs + concentricMs + eccentricMs,
  };
}

/** The way out, the hold at the far end and the way back, each with its `start` and `end`. */
function findPhases(trace, strokes) {
  const [first] = strokes;
  const outward = first.direction;
  const whole = strokes.map((stroke) =>
    stroke.end ? stroke : predictEnds(trace, stroke, first.start.cm),
  );
  const { end } = whole.at(-1);
  // What came down must have gone up.
  const isFromBeyond = first.isCut && (first.start.cm - end.cm) * outward > NOISE_CM;
  const start = isFromBeyond
    ? predictRest(trace, first.end, first.start.index, end.cm)
    : first.start;

  const outCm = ({ cm }) => (cm - start.cm) * outward;
  const ends = whole.flatMap((stroke) => [stroke.start, stroke.end]).slice(1, -1);
  const reachCm = Math.max(...ends.map(outCm));
  const isFar = (point) => outCm(point) >= reachCm - END_SHARE * Math.abs(reachCm);
  const leaves = ends.findLastIndex(isFar);
  const staysFrom = ends.slice(0, leaves).findLastIndex((point) => !isFar(point)) + 1;

  return {
    out: { start, end: ends.find(isFar) },
    hold: { start: ends[staysFrom], end: ends[leaves] },
    back: { start: ends[leaves], end },
    farCm: start.cm + outward * reachCm,
  };
}
