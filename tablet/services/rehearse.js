import { createWorkout, DEFAULT_SETUP, planFromSetup } from '@gym-station/core/workout';

const STEP_MS = 100;
const PATH_CM = [0, 0, 0, 2, 8, 15, 22, 28, 30, 28, 22, 15, 8, 2, 0, 0, 0, 0];

/**
 * Counts a made-up rep and words a date, for nobody. Code is slow when it is first run, and neither
 * the day's first login nor its first rep should wait for that.
 */
export function rehearse({ format }) {
  format.date(Date.now());
  const workout = createWorkout({
    identity: { userId: null },
    machineFunction: { startsAt: 'bottom' },
    clock: { nowMs: () => 0, dateMs: () => 0 },
    onChange() {},
  });
  workout.start(planFromSetup(DEFAULT_SETUP));
  PATH_CM.forEach((cm, step) => workout.push({ tMs: step * STEP_MS, cm, kg: 20 }));
}
