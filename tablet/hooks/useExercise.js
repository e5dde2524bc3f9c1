import { useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';

/** Who is training on which function, and their last session on it. Fixed for a screen's life. */
export function useExercise() {
  const { visit } = useServices();
  const [{ visitor, machineFunction }] = useState(visit.getState);
  const lastSession = visitor.lastSessions.find((last) => last.functionId === machineFunction.id);
  return { user: visitor.user, machineFunction, lastSession };
}
