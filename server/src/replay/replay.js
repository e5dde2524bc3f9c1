import { createRepDetector, feedbackFor, kcalFor } from '@gym-station/core/motion';
import { round } from '@gym-station/core/numbers';

/** Runs a recording through the detector as one set. `kg` stands in where no load was measured. */
export function replay(samples, { startsAt, kg = null }) {
  const reps = [];
  const detector = createRepDetector({
    startsAt,
    onCount() {},
    onSettle(rep) {
      const { rangeCm, concentricMs, eccentricMs, peakKg, workJ, meanSpeedMps, meanPowerW } = rep;
      reps.push({
        rangeCm,
        concentricMs,
        eccentricMs,
        peakKg,
        workJ,
        meanSpeedMps,
        meanPowerW,
        feedback: feedbackFor(rep, reps),
        countedAtMs: Math.round(rep.countedAtMs - samples[0].tMs),
      });
    },
  });

  // A load cell is often slower than the encoder, so each reading holds until the next.
  let heldKg = kg;
  for (const sample of samples) {
    heldKg = sample.kg ?? kg ?? heldKg;
    detector.push(sample.tMs, sample.cm, heldKg);
  }
  detector.settle();

  return { reps, totalWorkJ: round(detector.workJ, 1), kcal: round(kcalFor(detector.workJ), 3) };
}

/** What someone should know about the load behind the work figures, or null. */
export function noticeAboutLoad(samples, kg) {
  const isMeasured = samples.some((sample) => sample.kg !== null);
  const isGiven = kg !== undefined;
  if (!isMeasured && !isGiven) return 'the file has no kg, so work is 0. Give the load with --kg.';
  if (isMeasured && isGiven) return 'the file has its own kg, so --kg fills only the rows without.';
  return null;
}
