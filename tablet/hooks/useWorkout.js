import { startTransition, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { useStore } from './useStore.js';

/** The workout's snapshot, or the part of it that `select` picks. */
export function useWorkout(select = (workout) => workout) {
  const { training } = useServices();
  // A screen is drawn once more as it leaves, when its workout has already gone.
  const [atMount] = useState(training.getState().workout);
  return useStore(training, ({ workout }) => select(workout ?? atMount));
}

/** The snapshot at React's low priority, so that drawing it never holds up the count. */
export function useDeferredWorkout() {
  const { training } = useServices();
  const [snapshot, setSnapshot] = useState(training.getState().workout);
  useEffect(() => {
    function follow({ workout }) {
      if (workout?.plan) startTransition(() => setSnapshot(workout));
    }
    follow(training.getState());
    return training.subscribe(follow);
  }, [training]);
  return snapshot;
}
