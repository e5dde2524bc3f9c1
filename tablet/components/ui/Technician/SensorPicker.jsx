import { SENSOR_NAME_PREFIX } from '@gym-station/core/limits';
import { useField } from 'formik';
import { colors } from '../../../constants/theme.js';
import { useNearbySensors } from '../../../hooks/useNearbySensors.js';
import { useSensorState } from '../../../hooks/useSensorState.js';
import { useSensorTrial } from '../../../hooks/useSensorTrial.js';
import { AppText } from '../AppText.jsx';
import { Notice } from '../Notice.jsx';
import { BluetoothBlocked, isBlocked } from './BluetoothBlocked.jsx';
import { PickList } from './PickList.jsx';

function signalOf(rssi) {
  if (rssi >= -60) return 'Strong';
  return rssi >= -75 ? 'Fair' : 'Weak';
}

/** Sets the form's `sensor` to one that is nearby, and connects to it so that it can be tried. */
export function SensorPicker() {
  const [{ value: chosen }, { error, touched }, { setValue }] = useField('sensor');
  const sensors = useNearbySensors();
  const { status } = useSensorState();
  useSensorTrial(chosen);

  if (isBlocked(status)) return <BluetoothBlocked status={status} />;
  return (
    <>
      <AppText color={colors.muted}>
        The nearest is first. Choose one, then move the machine to be sure that it is this one.
      </AppText>
      {touched && error && <Notice tone="error" title={error} />}
      {sensors.length === 0 ? (
        <Notice
          icon="bluetooth"
          title={`Looking for sensors named ${SENSOR_NAME_PREFIX}…`}
          detail="Check that the sensor is on, and not connected to another tablet."
        />
      ) : (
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
      )}
    </>
  );
}
