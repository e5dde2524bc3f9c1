import { useServices } from '../context/ServicesContext.jsx';
import { usePolled } from './usePolled.js';

const REFRESH_MS = 100;

/** Counts down to a deadline on the workout's clock. */
export function useTimeLeftMs(deadlineMs) {
  const { training } = useServices();
  return usePolled(() => Math.max(0, deadlineMs - training.nowMs()), REFRESH_MS);
}
