import { reachCm } from './attempt.js';
import { LIFT, STILL } from './segmenter.js';
import { followStream } from './stream.js';
import { MACHINES } from './thresholds.js';

/**
 * Turns samples into reps and work, live and in constant memory, by the sensor's clock alone.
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
    onFault: (fault) => onFault?.(fault),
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

    /** Whether, at its present speed, the load will have come back to its baseline by then. */
    isHomeWithin: (ms) => stream.isHomeWithin(ms),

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
