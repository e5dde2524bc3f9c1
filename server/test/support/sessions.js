import { randomUUID } from 'node:crypto';

const count = (length, make) => Array.from({ length }, (_, index) => make(index + 1));

/** A Session with only the basic fields. Each rep takes 1 s up and 1 s down. */
export function sessionOn(machine, options = {}) {
  const { setCount = 2, repCount = 3, loadKg = 20, rangeCm = 30, repFields, ...fields } = options;
  const workJ = Math.round(loadKg * 9.81 * rangeCm) / 100;
  const rep = { rangeCm, concentricMs: 1000, eccentricMs: 1000, peakKg: loadKg, workJ };
  const totalReps = setCount * repCount;

  return {
    id: randomUUID(),
    gymId: machine.gymId,
    machineId: machine.id,
    functionId: machine.functions[0].id,
    muscleGroup: machine.functions[0].muscleGroup,
    userId: null,
    anonymous: true,
    targetSets: setCount,
    targetReps: repCount,
    restS: 60,
    sets: count(setCount, (index) => ({
      index,
      reps: count(repCount, (repIndex) => ({ index: repIndex, ...rep, ...repFields })),
      durationMs: repCount * 2000,
      loadKg,
      avgRangeCm: rangeCm,
    })),
    totalWorkJ: totalReps * workJ,
    kcal: (totalReps * workJ) / 4184 / 0.25,
    avgRangeCm: rangeCm,
    totalReps,
    startedAt: '2025-03-04T18:00:00.000Z',
    endedAt: '2025-03-04T18:05:00.000Z',
    state: 'finished',
    syncState: 'pending',
    ...fields,
  };
}

/** The fields that our own tablet adds to each rep. */
export const TABLET_REP_FIELDS = {
  meanSpeedMps: 0.312,
  meanPowerW: 58.9,
  feedback: ['full_range', 'steady'],
};
