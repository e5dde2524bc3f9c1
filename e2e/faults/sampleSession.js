import { kcalFor } from '@gym-station/core/motion';

// 20 kg over 30 cm, a second each way.
const REP = {
  rangeCm: 30,
  concentricMs: 1_000,
  eccentricMs: 1_000,
  peakKg: 20,
  workJ: 58.86,
  meanSpeedMps: 0.3,
  meanPowerW: 58.86,
  feedback: ['full_range'],
};

/** A session of `repCount` reps a set. `identity` has its ids, and may override any field. */
export function sampleSession(identity, { setCount = 1, repCount = 3, state = 'finished' } = {}) {
  const reps = Array.from({ length: repCount }, (_, index) => ({ ...REP, index: index + 1 }));
  const totalWorkJ = setCount * repCount * REP.workJ;
  const now = new Date().toISOString();
  return {
    anonymous: identity.userId === null,
    targetSets: setCount,
    targetReps: repCount,
    restS: 60,
    sets: Array.from({ length: setCount }, (_, index) => ({
      index: index + 1,
      reps,
      durationMs: repCount * 2_300,
      loadKg: REP.peakKg,
      avgRangeCm: REP.rangeCm,
    })),
    totalWorkJ,
    kcal: kcalFor(totalWorkJ),
    avgRangeCm: REP.rangeCm,
    totalReps: setCount * repCount,
    startedAt: now,
    endedAt: now,
    state,
    ...(state === 'finished' && { endReason: 'completed' }),
    syncState: 'pending',
    ...identity,
  };
}
