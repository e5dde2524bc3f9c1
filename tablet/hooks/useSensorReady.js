import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { useSensorState } from './useSensorState.js';
import { useStore } from './useStore.js';

const SHOW_CONNECTED_MS = 1_500;
// A short dropout mends itself, and must not take the form from someone who is typing.
const FORGIVE_LOSS_MS = 5_000;

/** True once Splash has shown "Connected" for a moment, and false again after a loss that lasts. */
export function useSensorReady() {
  const { station, technician } = useServices();
  const isConnected = useSensorState().status === 'connected';
  const isEnrolled = useStore(station, ({ config, retirement }) => config !== null && !retirement);
  const isBeingServiced = useStore(technician, ({ screen }) => screen !== null);
  const isInService = isEnrolled && !isBeingServiced;
  const [isReady, setIsReady] = useState(false);

  // Whoever has just worked on the station sees Splash next, and so the state they left it in.
  if (isReady && !isInService) setIsReady(false);

  useEffect(() => {
    if (!isInService) return undefined;
    const delayMs = isConnected ? SHOW_CONNECTED_MS : FORGIVE_LOSS_MS;
    const timer = setTimeout(() => setIsReady(isConnected), delayMs);
    return () => clearTimeout(timer);
  }, [isConnected, isInService]);

  return isReady;
}
