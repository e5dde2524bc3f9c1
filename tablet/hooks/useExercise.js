import { useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { historyOn } from '../services/visit/historyOn.js';
import { useStore } from './useStore.js';

/** Who is training on which function, and their history on it. */
export function useExercise() {
  const current = useStore(useServices().visit);
  // A screen is drawn once more as it leaves, when its visit has already ended.
  const [kept, keep] = useState(current);
  if (current.machineFunction && current !== kept) keep(current);

  const { visitor, machineFunction } = kept;
  const { user, knownLoadsKg } = visitor;
  return { user, knownLoadsKg, machineFunction, ...historyOn(machineFunction, visitor) };
}
