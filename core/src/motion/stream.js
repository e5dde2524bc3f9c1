import { createScale } from './load.js';
import { measureRep } from './measureRep.js';
import { createRepCounter } from './repCounter.js';
import { createSampleFilter } from './sampleFilter.js';
import { createSegmenter, LIFT, STILL } from './segmenter.js';
import { LOAD_READING_MS } from './thresholds.js';
import { createTrace, findIndex } from './trace.js';
import { createWorkMeter } from './work.js';

/**
 * Follows one unbroken stream of samples. Nothing but the `totals` outlives a gap.
 *
 *   sample filter ── trace ── segmenter ─┬─ REP_STATES ── measureRep ── reps
 *                                        └─ work meter ──────────────── joules
 */
export function followStream({ machine, totals, isAfterGap, onFault, ...listeners }) {
  const trace = createTrace();
  const zero = createZero(machine.outward);
  const weigh = createScale(trace);
  const meter = createWorkMeter(trace, totals);
  const advance = createSegmenter(trace, { isAfterGap, onSegment: beginSegment });
  const counter = createRepCounter({ ...listeners, machine, measure, onSettle: settleRep });
  let segment = { direction: STILL, start: { tMs: 0 } };

  function takeSample(tMs, cm, kg) {
    trace.add(tMs, cm, kg);
    if (!zero.isKnown) zero.follow(cm);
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
    return measureRep(strokes, { trace, weigh, zeroCm: zero.cm });
  }

  function settleRep(rep) {
    zero.land({ cm: segment.start.cm, isStill: segment.direction === STILL });
    listeners.onSettle(rep);
  }

  function isHomeWithin(ms) {
    const { last, msAt, cmAt } = trace;
    const earlier = findIndex(last, trace.kept(0), (index) => msAt(index) <= msAt(last) - ms);
    return counter.cmToHome(segment) <= Math.abs(cmAt(last) - cmAt(earlier));
  }

  function takeJump({ atMs, isJumpBack }) {
    zero.hasSlipped = !isJumpBack;
    if (!isJumpBack) onFault({ reason: 'jump', atMs });
  }

  return {
    push: createSampleFilter({ onSample: takeSample, onJump: takeJump }),
    settle() {
      meter.payUntil(Infinity);
      counter.settle();
    },
    isHomeWithin,
    nowMs: () => trace.msAt(trace.last),
    positionCm: () => (trace.last < 0 ? 0 : trace.cmAt(trace.last) - zero.cm),
    segment: () => segment,
    attempt: counter.attempt,
  };
}

/**
 * Where the load rests. A stream may begin with the load anywhere, so until it has stopped after a
 * rep, that is taken to be the furthest back that it has been. So too after the encoder slips.
 */
function createZero(outward) {
  const unknown = { cm: Infinity * outward, isKnown: false, hasSlipped: false };
  const zero = {
    ...unknown,
    follow(cm) {
      if ((cm - zero.cm) * outward < 0) zero.cm = cm;
    },
    land({ cm, isStill }) {
      if (zero.hasSlipped) Object.assign(zero, unknown, { cm });
      else zero.isKnown ||= isStill;
    },
  };
  return zero;
}
