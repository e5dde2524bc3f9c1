import { SENSOR_NAME_PREFIX } from '@gym-station/core/limits';
import { useFormikContext } from 'formik';
import { object } from 'yup';
import { colors } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useNearbySensors } from '../../../hooks/useNearbySensors.js';
import { useSensorState } from '../../../hooks/useSensorState.js';
import { useSensorTrial } from '../../../hooks/useSensorTrial.js';
import { AppText } from '../AppText.jsx';
import { BluetoothBlocked, isBlocked } from './BluetoothBlocked.jsx';
import { FormScreen } from './FormScreen.jsx';
import { MovementCheck } from './MovementCheck.jsx';
import { PickList } from './PickList.jsx';

const schema = object({ sensor: object().required() });

function strengthOf(rssi) {
  if (rssi >= -60) return 'strong';
  return rssi >= -75 ? 'fair' : 'weak';
}

const sensorNameOf = ({ tablets, calibration }) =>
  tablets[0]?.sensorName ?? calibration?.sensorName;

/**
 * The screen that pairs a sensor. `onSubmit` gets `{ sensor: { id, name } }`. A sensor that is known
 * to be on one of the gym's `otherMachines` is listed as such.
 */
export function SensorForm({ otherMachines = [], ...props }) {
  const { t } = useLocale();
  return (
    <FormScreen
      title={t('technician.pairing.title')}
      initialValues={{ sensor: null }}
      schema={schema}
      pinned={<MovementCheck />}
      hasList
      {...props}
    >
      <SensorPicker otherMachines={otherMachines} />
    </FormScreen>
  );
}

/** Sets the form's `sensor` to one that is nearby, and connects to it so that it can be tried. */
function SensorPicker({ otherMachines }) {
  const { t } = useLocale();
  const { values, isSubmitting, setValues, setStatus } = useFormikContext();
  const sensors = useNearbySensors();
  const { status } = useSensorState();
  useSensorTrial(values.sensor);

  function rowOf({ id, name, rssi }) {
    const machine = otherMachines.find((each) => sensorNameOf(each) === name);
    const detail = machine
      ? t('technician.pairing.onOtherMachine', { machine: machine.name })
      : t(`technician.pairing.signal.${strengthOf(rssi)}`, { rssi });
    return { id, name, detail };
  }

  function choose({ id, name }) {
    // Another sensor's answer must not pass for that of the one being paired.
    if (isSubmitting) return;
    setStatus(null);
    setValues({ sensor: { id, name } });
  }

  if (isBlocked(status)) return <BluetoothBlocked status={status} />;
  if (sensors.length === 0) {
    return (
      <AppText role="status" color={colors.muted}>
        {t('technician.pairing.looking', { prefix: SENSOR_NAME_PREFIX })}
      </AppText>
    );
  }
  return (
    <PickList
      label={t('technician.pairing.nearby')}
      rows={sensors.map(rowOf)}
      chosenId={values.sensor?.id}
      onChoose={choose}
    />
  );
}
