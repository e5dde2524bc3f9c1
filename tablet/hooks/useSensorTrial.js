import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext.jsx';

/** Connects to `sensor`, if there is one, and on unmounting goes back to the paired sensor. */
export function useSensorTrial(sensor) {
  const { sensorLink, connectPairedSensor } = useServices();

  useEffect(() => {
    if (sensor) sensorLink.connect(sensor);
  }, [sensorLink, sensor]);

  useEffect(() => connectPairedSensor, [connectPairedSensor]);
}
