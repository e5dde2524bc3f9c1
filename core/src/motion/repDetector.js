import { reachCm } from './attempt.js';
import { measureRep } from './measureRep.js';
import { createRepCounter } from './repCounter.js';
import { createSampleFilter } from './sampleFilter.js';
import { createSegmenter, LIFT, STILL } from './segmenter.js';
import { LOAD_READING_MS, MACHINES } from './thresholds.js';
import { createTrace } from './trace.js';
import { createWorkMeter } from './work.js';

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
export function createRepDetector({ startsAt = 'bottom', onCount, onSettle, onDiscard, onFault }) {
  const totals = { workJ: 0, unweighedCm: 0 };
  const parts = {
    machine: MACHINES[startsAt],
    totals,
    onCount: (rep) => onCount?.(rep),
    onSettle: settleRep,
    onDiscard: (discarded) => onDiscard?.(discarded),
    onJump: (atMs) => onFault?.({ reason: 'jump', atMs }),
  };
  let stream = followStream({ ...parts, isAfterGap: false });
  let cutLiftCm = 0;

  function settleRep(rep) {
    // The lift that a gap cut may be this same one, and its height is in the totals already.
    totals.unweighedCm += Math.max(0, rep.unseenCm - cutLiftCm);
    cutLiftCm = 0;
    onSettle?.(rep);
  }

  const detector = {
    /** `kg` is null when there is no reading. */
    push: (tMs, cm, kg) => stream.push(tMs, cm, kg),
    /** Makes the figures so far final, without waiting for the load to land. */
    settle: () => stream.settle(),

    /** Samples were missed, and the encoder may have lost its place. */
    markGap() {
      stream.settle();
      const [cut, startedAtMs, atMs] = [stream.attempt(), detector.repStartedAtMs, stream.nowMs()];
      stream = followStream({ ...parts, isAfterGap: true });
      if (!cut) return;
      cutLiftCm += reachCm(cut);
      parts.onDiscard({ reason: 'gap', startedAtMs, atMs });
    },

    get workJ() {
      return totals.workJ;
    },
    /** The height lifted with no load reading, which `workJ` leaves out. */
    get unweighedCm() {
      return totals.unweighedCm;
    },
    /** From where the load rests, with any jump taken out. */
    get positionCm() {
      return stream.positionCm();
    },
    get isMoving() {
      return stream.segment().direction !== STILL;
    },
    get phase() {
      if (detector.isMoving) return stream.segment().direction === LIFT ? 'lift' : 'lower';
      return stream.attempt() ? 'hold' : 'rest';
    },
    get phaseStartedAtMs() {
      return Math.round(stream.segment().start.tMs);
    },
    /** Null unless a rep is under way. */
    get repStartedAtMs() {
      return stream.attempt() && Math.round(stream.attempt()[0].start.tMs);
    },
  };
  return detector;
}

/** Follows one unbroken stream of samples. Nothing but the totals outlives a gap. */
function followStream({ machine, totals, isAfterGap, onJump, ...listeners }) {
  const trace = createTrace();
  const meter = createWorkMeter(trace, totals);
  const advance = createSegmenter(trace, { isAfterGap, onSegment: beginSegment });
  const counter = createRepCounter({ ...listeners, machine, measure, onSettle: settleRep });
  let segment = { direction: STILL, start: { tMs: 0 } };
  // A stream may begin with the load anywhere. Until it has stopped after a rep, its resting place
  // is taken to be the furthest back that it has been.
  let zeroCm = Infinity * machine.outward;
  let isZeroKnown = false;

  function takeSample(tMs, cm, kg) {
    trace.add(tMs, cm, kg);
    if (!isZeroKnown && (cm - zeroCm) * machine.outward < 0) zeroCm = cm;
    segment = advance(tMs, cm);
    // Work waits for the load cell's next reading.
    if (segment.direction === LIFT) meter.payUntil(tMs - LOAD_READING_MS);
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
    listeners.onSettle(rep);
  }

  return {
    push: createSampleFilter({ onSample: takeSample, onJump }),
    settle() {
      meter.payUntil(Infinity);
      counter.settle();
    },
    nowMs: () => trace.msAt(trace.last),
    positionCm: () => (trace.last < 0 ? 0 : trace.cmAt(trace.last) - zeroCm),
    segment: () => segment,
    attempt: counter.attempt,
  };
}
