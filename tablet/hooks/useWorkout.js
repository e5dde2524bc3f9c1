import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { useStore } from './useStore.js';

/** The workout's snapshot, or the part of it that `select` picks. */
export function useWorkout(select = (workout) => workout) {
  const { training } = useServices();
  // A screen is drawn once more as it leaves, when its workout has already gone.
  const [atMount] = useState(training.getState().workout);
  return useStore(training, ({ workout }) => select(workout ?? atMount));
}

// An animation frame's callback runs just before that frame is drawn.
const afterNextFrame = (act) => requestAnimationFrame(() => setTimeout(act));

/** The snapshot, which after a rep waits for the frame that draws the count and its chips. */
export function useDeferredWorkout() {
  const { training } = useServices();
  const [snapshot, setSnapshot] = useState(training.getState().workout);
  useEffect(() => {
    let isWaiting = false;
    function catchUp() {
      isWaiting = false;
      const { workout } = training.getState();
      if (workout?.plan) setSnapshot(workout);
    }
    catchUp();
    return training.subscribe(({ event }) => {
      if (isWaiting) return;
      isWaiting = event === 'rep_counted';
      if (isWaiting) afterNextFrame(catchUp);
      else catchUp();
    });
  }, [training]);
  return snapshot;
}
