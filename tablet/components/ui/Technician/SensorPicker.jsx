import { SENSOR_NAME_PREFIX } from '@gym-station/core/limits';
import { useField } from 'formik';
import { colors } from '../../../constants/theme.js';
import { useNearbySensors } from '../../../hooks/useNearbySensors.js';
import { useSensorState } from '../../../hooks/useSensorState.js';
import { useSensorTrial } from '../../../hooks/useSensorTrial.js';
import { AppText } from '../AppText.jsx';
import { BluetoothBlocked, isBlocked } from './BluetoothBlocked.jsx';
import { PickList } from './PickList.jsx';

function signalOf(rssi) {
  if (rssi >= -60) return 'Strong';
  return rssi >= -75 ? 'Fair' : 'Weak';
}

/** Sets the form's `sensor` to one that is nearby, and connects to it so that it can be tried. */
export function SensorPicker() {
  const [{ value: chosen }, , { setValue }] = useField('sensor');
  const sensors = useNearbySensors();
  const { status } = useSensorState();
  useSensorTrial(chosen);

  if (isBlocked(status)) return <BluetoothBlocked status={status} />;
  if (sensors.length === 0) {
    return (
      <AppText role="status" color={colors.muted}>
        {`Looking for sensors named ${SENSOR_NAME_PREFIX}… Check that the sensor is on, and is not connected to another tablet.`}
      </AppText>
    );
  }
  return (
    <PickList
      label="Sensors nearby"
      rows={sensors.map(({ id, name, rssi }) => ({
        id,
        name,
        detail: `${signalOf(rssi)} signal, ${rssi} dBm`,
      }))}
      chosenId={chosen?.id}
      onChoose={({ id, name }) => setValue({ id, name })}
    />
  );
}
