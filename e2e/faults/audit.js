const FILED_UNDER = ['gymId', 'machineId', 'functionId', 'muscleGroup'];

/** Holds the server's sessions against the workouts that really happened. */
export function audit(workouts, serverSessions) {
  const copiesOf = ({ identity }) =>
    serverSessions.filter(({ totalWorkJ }) => totalWorkJ === identity.totalWorkJ);

  // Only a rep whose save had not returned when the app died may be missing.
  const isLost = (workout) => (copiesOf(workout)[0]?.totalReps ?? 0) < workout.savedReps;

  const isDoubled = (workout) =>
    copiesOf(workout).length > 1 || copiesOf(workout)[0]?.totalReps > workout.liftedReps;

  const isMisfiled = (workout) =>
    copiesOf(workout).some(
      (copy) =>
        copy.userId !== workout.ownerId ||
        FILED_UNDER.some((field) => copy[field] !== workout.identity[field]),
    );

  return {
    lost: workouts.filter(isLost).length,
    doubled: workouts.filter(isDoubled).length,
    misfiled: workouts.filter(isMisfiled).length,
  };
}
