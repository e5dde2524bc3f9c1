import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext.jsx';

/** The sensor link's `{ status, retryCount }`. */
export function useSensorState() {
  const { sensorLink } = useServices();
  return useSyncExternalStore(sensorLink.onState, sensorLink.getState);
}
