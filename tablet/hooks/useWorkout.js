import { useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { useStore } from './useStore.js';

/** The workout's snapshot, or the part of it that `select` picks. */
export function useWorkout(select = (workout) => workout) {
  const { training } = useServices();
  // A screen is drawn once more as it leaves, when its workout has already gone.
  const [atMount] = useState(training.getState().workout);
  return useStore(training, ({ workout }) => select(workout ?? atMount));
}
