import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { useSensorState } from './useSensorState.js';

// Digits that change any faster cannot be read.
const SHOW_EVERY_MS = 150;

/** The sensor's latest raw sample, or null while it is not connected. */
export function useLiveSample() {
  const { sensorLink } = useServices();
  const isConnected = useSensorState().status === 'connected';
  const [shown, setShown] = useState(null);

  useEffect(() => {
    let latest = null;
    const stop = sensorLink.onSample((sample) => (latest = sample));
    const timer = setInterval(() => setShown(latest), SHOW_EVERY_MS);
    return () => {
      stop();
      clearInterval(timer);
    };
  }, [sensorLink]);

  return isConnected ? shown : null;
}
