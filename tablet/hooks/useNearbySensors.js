import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';

/** Scans while mounted. Gives the sensors found, `{ id, name, rssi }`, the strongest first. */
export function useNearbySensors() {
  const { sensorLink } = useServices();
  const [sensors, setSensors] = useState([]);

  useEffect(
    () => sensorLink.scan((found) => setSensors((known) => withSighting(known, found))),
    [sensorLink],
  );

  return sensors;
}

// Each keeps its best signal. That settles quickly, so rows do not swap places under a finger.
function withSighting(sensors, found) {
  const known = sensors.find(({ id }) => id === found.id);
  if (known && known.rssi >= found.rssi) return sensors;
  return [...sensors.filter((each) => each !== known), found].sort((a, b) => b.rssi - a.rssi);
}
