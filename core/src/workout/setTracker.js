import { createRepDetector, feedbackFor } from '../motion/index.js';

// After a gap the detector has seen nothing. This long shows it whether a lift is under way.
const WARM_UP_MS = 300;

/**
 * Credits the detector's reps and work to the set that is open, and to no other moment.
 * The detector watches all the time, so that it knows a lift begun before the set.
 */
export function createSetTracker({ startsAt, onCount, onSettle }) {
  let detector = newDetector();
  let reps = [];
  let rangeMark = null;
  let isOpen = false;
  let isSettling = false;
  let isCrediting = false;
  let bankedWorkJ = 0;
  let warmAtMs = null;
  let isCold = false;
  let lastEndedAtMs = null;

  function newDetector() {
    return createRepDetector({ startsAt, onCount: count, onSettle: settle });
  }

  /** A rep's `spanMs` includes the pause before it, so that spans add up to the set's duration. */
  const judged = (rep, earlierReps) => ({
    ...rep,
    index: earlierReps.length + 1,
    spanMs: rep.endedAtMs - (lastEndedAtMs ?? rep.startedAtMs),
    feedback: feedbackFor(rep, earlierReps),
  });

  function count(rep) {
    if (!isOpen || !isCrediting) return;
    isSettling = true;
    reps = [...reps, judged(rep, reps)];
    rangeMark ??= markFrom(rep);
    onCount(reps, rangeMark);
  }

  function settle(rep) {
    if (!isSettling) return;
    isSettling = false;
    const earlierReps = reps.slice(0, -1);
    reps = [...earlierReps, judged(rep, earlierReps)];
    lastEndedAtMs = rep.endedAtMs;
    if (!isOpen) bank();
    onSettle(reps);
  }

  /** The first rep's range, laid where `rep` began, since a gap can move the encoder's zero. */
  function markFrom({ lowCm, highCm }) {
    const { rangeCm } = reps[0];
    return startsAt === 'top'
      ? { lowCm: highCm - rangeCm, highCm }
      : { lowCm, highCm: lowCm + rangeCm };
  }

  function credit() {
    detector.startOver();
    isCrediting = true;
  }

  function bank() {
    if (isCrediting) bankedWorkJ += detector.workJ;
    isCrediting = false;
  }

  function warmUp(tMs) {
    warmAtMs ??= tMs + WARM_UP_MS;
    if (tMs < warmAtMs) return;
    isCold = false;
    if (isOpen) credit();
  }

  return {
    workJ: () => bankedWorkJ + (isCrediting ? detector.workJ : 0),
    settle: () => detector.settle(),

    push(tMs, cm, kg) {
      detector.push(tMs, cm, kg);
      if (isCold) warmUp(tMs);
    },

    open() {
      detector.settle();
      reps = [];
      rangeMark = lastEndedAtMs = null;
      isOpen = true;
      if (!isCold) credit();
    },

    /** A rep still settling keeps earning: on a leg press its last centimetres are work. */
    close() {
      isOpen = false;
      if (!isSettling) bank();
    },

    /** Samples were missed, so nothing before this moment joins anything after it. */
    breakOff() {
      detector.settle();
      bank();
      detector = newDetector();
      rangeMark = lastEndedAtMs = warmAtMs = null;
      isCold = true;
    },
  };
}
