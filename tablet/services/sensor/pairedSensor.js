/** Keeps the link on the station's sensor. Gives what brings it back there after trying another. */
export function followPairedSensor({ station, visit, sensorLink }) {
  let followedId;

  // A sensor takes one connection, so a tablet that is out of service leaves it to its successor.
  function wantedSensor() {
    const { config, retirement } = station.getState();
    if (!config || (retirement && !visit.getState().visitor)) return null;
    return { id: config.sensorDeviceId, name: config.sensorName };
  }

  function connectPairedSensor() {
    const sensor = wantedSensor();
    followedId = sensor?.id;
    if (sensor) sensorLink.connect(sensor);
    else sensorLink.disconnect();
  }

  const follow = () => wantedSensor()?.id !== followedId && connectPairedSensor();
  station.subscribe(follow);
  visit.subscribe(follow);
  return connectPairedSensor;
}
