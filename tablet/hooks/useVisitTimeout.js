import { UNTOUCHED_SCREEN_MS } from '@gym-station/core/limits';
import { useServices } from '../context/ServicesContext.jsx';
import { useUntouched } from './useUntouched.js';

/** Returns to Login when the person has walked away, so the next one does not inherit them. */
export function useVisitTimeout() {
  const { visit } = useServices();
  useUntouched(UNTOUCHED_SCREEN_MS, () => visit.end());
}
