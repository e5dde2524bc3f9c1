// The simulated lifter, following whatever workout is on the tablet.

const EXTRA_REPS = 2;
const DROP = { reps: 3, share: 0.75 };
const WARM_UP_SHARE = 0.5;

/** The set that the tablet waits for: in rest the next one. */
export const setAskedBy = (workout) => workout?.next ?? workout?.sets.at(-1);

/** That set as `{ weightKg, reps, tempo }`. With no target load, it is lifted at `usualKg`. */
export function asPlanned(workout, usualKg) {
  const { kind, targetReps, targetLoadKg } = setAskedBy(workout);
  return {
    weightKg: targetLoadKg ?? usualKg * (kind === 'warmup' ? WARM_UP_SHARE : 1),
    reps: targetReps,
    tempo: workout.plan.tempo,
  };
}

/** A keen lifter goes past the first work set's target, and ends on a drop set. */
function withExtras(workout, usualKg) {
  const planned = asPlanned(workout, usualKg);
  const { number } = setAskedBy(workout);
  const { sets } = workout.plan;
  const isFirstWork = number === sets.findIndex(({ kind }) => kind === 'work') + 1;
  const main = { ...planned, reps: planned.reps + (isFirstWork ? EXTRA_REPS : 0) };
  const drop = { ...planned, reps: DROP.reps, weightKg: planned.weightKg * DROP.share };
  return number === sets.length ? [main, drop] : [main];
}

/** Resolves with the workout once a set after `number` has begun, or with null if none will. */
const nextSetBegun = (training, number) =>
  new Promise((resolve) => {
    const unsubscribe = training.subscribe(look);
    function look({ workout }) {
      const isUnderWay = ['active', 'resting'].includes(workout?.state);
      if (isUnderWay && (workout.next || workout.sets.at(-1).number <= number)) return;
      unsubscribe();
      resolve(isUnderWay ? workout : null);
    }
    look(training.getState());
  });

/** Yields each run of reps in the rest of the workout, when the tablet is ready for it. */
export async function* wholeWorkout(training, usualKg) {
  let workout = await nextSetBegun(training, 0);
  while (workout) {
    yield* withExtras(workout, usualKg);
    workout = await nextSetBegun(training, setAskedBy(workout).number);
  }
}
