import { object } from 'yup';
import { FormScreen } from './FormScreen.jsx';
import { MovementCheck } from './MovementCheck.jsx';
import { SensorPicker } from './SensorPicker.jsx';

const schema = object({ sensor: object().required() });

/** The screen that pairs a sensor. `onSubmit` gets `{ sensor: { id, name } }`. */
export function SensorForm(props) {
  return (
    <FormScreen
      title="Pair the sensor"
      initialValues={{ sensor: null }}
      schema={schema}
      pinned={<MovementCheck />}
      {...props}
    >
      <SensorPicker />
    </FormScreen>
  );
}
