import { measureRep } from './measureRep.js';
import { createRepCounter } from './repCounter.js';
import { createSampleFilter } from './sampleFilter.js';
import { createSegmenter, LIFT, LOWER, STILL } from './segmenter.js';
import { LOAD_READING_MS, MACHINES } from './thresholds.js';
import { createTrace } from './trace.js';
import { createWorkMeter } from './work.js';

const MOVING_PHASES = { [LIFT]: 'lift', [LOWER]: 'lower' };

/**
 * Turns samples into reps and work, live and in constant memory, by the sensor's clock alone:
 *
 *   sample filter ── trace ── segmenter ─┬─ REP_STATES ── measureRep ── reps
 *                                        └─ work meter ──────────────── joules
 *
 *   onCount(rep)                              as the load returns, with the rep's end predicted
 *   onSettle(rep)                             once it has landed, and before the next count
 *   onDiscard({ reason, startedAtMs, atMs })  a rep will not count: 'too_slow', or cut by a 'gap'
 *   onFault({ reason, atMs })                 the position made a 'jump', which was taken out
 */
export function createRepDetector({ startsAt = 'bottom', ...listeners }) {
  const shared = { machine: MACHINES[startsAt], totals: { workJ: 0, unweighedCm: 0 }, listeners };
  let stream = followStream({ ...shared, isAfterGap: false });

  return {
    /** `kg` is null when there is no reading. */
    push: (tMs, cm, kg) => stream.push(tMs, cm, kg),
    /** Makes the figures so far final, without waiting for the load to land. */
    settle: () => stream.settle(),

    /** Samples were missed, and the encoder may have lost its place. */
    markGap() {
      stream.breakOff();
      stream = followStream({ ...shared, isAfterGap: true });
    },

    startOver() {
      stream.settle();
      shared.totals.workJ = 0;
    },

    get workJ() {
      return shared.totals.workJ;
    },
    /** The height lifted with no load reading, which `workJ` leaves out. */
    get unweighedCm() {
      return shared.totals.unweighedCm;
    },
    /** From where the load rests, with any jump taken out. */
    get positionCm() {
      return stream.positionCm();
    },
    get phase() {
      return (
        MOVING_PHASES[stream.segment().direction] ??
        (stream.repStartedAtMs() === null ? 'rest' : 'hold')
      );
    },
    get phaseStartedAtMs() {
      return Math.round(stream.segment().start.tMs);
    },
    /** Null unless a rep is under way. */
    get repStartedAtMs() {
      return stream.repStartedAtMs();
    },
    get isMoving() {
      return stream.segment().direction !== STILL;
    },
  };
}

/** Follows one unbroken stream of samples. Nothing but the totals outlives a gap. */
function followStream({ machine, totals, listeners, isAfterGap }) {
  const trace = createTrace();
  const meter = createWorkMeter(trace, totals);
  const advance = createSegmenter(trace, { isAfterGap, onSegment: beginSegment });
  const counter = createRepCounter({ machine, measure, ...listeners, onSettle: settleRep });
  let segment = { direction: STILL, start: { tMs: 0 } };
  // A stream may begin with the load anywhere. Until it has rested after a rep, its resting place
  // is taken to be the furthest back that it has been.
  let zeroCm = Infinity * machine.outward;
  let isZeroKnown = false;

  function takeSample(tMs, cm, kg) {
    trace.add(tMs, cm, kg);
    if (!isZeroKnown && (cm - zeroCm) * machine.outward < 0) zeroCm = cm;
    segment = advance(tMs, cm);
    meter.payUntil(tMs - LOAD_READING_MS);
    counter.advance(tMs, segment);
  }

  function beginSegment(next) {
    segment = next;
    meter.follow(segment);
    counter.follow(segment);
  }

  function measure(strokes) {
    meter.payUntil(Infinity);
    return measureRep(trace, strokes, zeroCm);
  }

  function settleRep(rep) {
    isZeroKnown ||= segment.direction === STILL;
    totals.unweighedCm += rep.unseenCm;
    listeners.onSettle?.(rep);
  }

  function settle() {
    meter.payUntil(Infinity);
    counter.settle();
  }

  return {
    push: createSampleFilter({
      onSample: takeSample,
      onJump: (atMs) => listeners.onFault?.({ reason: 'jump', atMs }),
    }),
    settle,
    breakOff() {
      settle();
      counter.breakOff();
    },
    positionCm: () => (trace.last < 0 ? 0 : trace.cmAt(trace.last) - zeroCm),
    segment: () => segment,
    repStartedAtMs: counter.repStartedAtMs,
  };
}
