import { createRepDetector, feedbackFor, kcalFor } from '@gym-station/core/motion';
import { round } from '@gym-station/core/numbers';
import { createRecordingReader, RECORDING_LAYOUT } from '@gym-station/core/tables';
import { toRepRecord } from '@gym-station/core/workout';
import { readTable } from '../readTable.js';

/** What someone should know about the load behind the work figures. */
function noticesAboutLoad({ isMeasured, isGiven }) {
  if (isMeasured !== isGiven) return [];
  return isMeasured
    ? ['the file has its own kg, so --kg fills only the rows without.']
    : ['the file has no kg, so work is 0. Give the load with --kg.'];
}

/** Runs a recording through the detector as one set. `kg` stands in where no load was measured. */
export async function replay(file, { startsAt, kg = null }) {
  const reps = [];
  const notices = [];
  let firstMs = null;
  const at = (tMs) => `at ${((tMs - firstMs) / 1000).toFixed(2)} s`;

  const detector = createRepDetector({
    startsAt,
    onSettle: (rep) => reps.push({ ...rep, feedback: feedbackFor(rep, reps) }),
    onDiscard: ({ startedAtMs }) =>
      notices.push(`the rep begun ${at(startedAtMs)} took over 15 s, and is not counted.`),
    onFault: ({ atMs }) =>
      notices.push(`the position jumps ${at(atMs)} as no stack can. The jump is left out.`),
  });

  // A load cell is often slower than the encoder, so each reading holds until the next.
  let heldKg = kg;
  let isMeasured = false;
  function push(sample) {
    firstMs ??= sample.tMs;
    isMeasured ||= sample.kg !== null;
    heldKg = sample.kg ?? kg ?? heldKg;
    detector.push(sample.tMs, sample.cm, heldKg);
  }
  await readTable(file, RECORDING_LAYOUT, (header) => createRecordingReader(header, push));
  detector.settle();

  const result = {
    reps: reps.map((rep) => ({
      ...toRepRecord(rep),
      countedAtMs: Math.round(rep.countedAtMs - firstMs),
    })),
    totalWorkJ: round(detector.workJ, 1),
    kcal: round(kcalFor(detector.workJ), 3),
  };
  return {
    result,
    notices: [...noticesAboutLoad({ isMeasured, isGiven: kg !== null }), ...notices],
  };
}
