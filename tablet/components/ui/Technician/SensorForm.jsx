import { FormScreen } from './FormScreen.jsx';
import { MovementCheck } from './MovementCheck.jsx';
import { sensorSchema } from './schemas.js';
import { SensorPicker } from './SensorPicker.jsx';

/** The screen that pairs a sensor. `onSubmit` gets `{ sensor: { id, name } }`. */
export function SensorForm(props) {
  return (
    <FormScreen
      title="Pair the sensor"
      initialValues={{ sensor: null }}
      schema={sensorSchema}
      pinned={<MovementCheck />}
      {...props}
    >
      <SensorPicker />
    </FormScreen>
  );
}
