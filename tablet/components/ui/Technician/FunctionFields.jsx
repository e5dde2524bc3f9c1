import { MUSCLE_GROUPS } from '@gym-station/core/limits';
import { useField } from 'formik';
import { capitalise } from '../../../utils/format.js';
import { ChoiceGroup } from '../ChoiceGroup.jsx';
import { FormField } from '../FormField.jsx';

export const NEW_FUNCTION = { name: '', muscleGroup: '', startsAt: 'bottom', reversed: false };

const MUSCLE_OPTIONS = MUSCLE_GROUPS.map((value) => ({ value, label: capitalise(value) }));

const START_OPTIONS = [
  { value: 'bottom', label: 'Load down: lift first' },
  { value: 'top', label: 'Load up: lower first' },
];

function FormChoice({ name, ...props }) {
  const [{ value }, { error, touched }, { setValue }] = useField(name);
  return <ChoiceGroup value={value} error={touched && error} onChange={setValue} {...props} />;
}

/** The form's function at `path`. A second function is given the machine's `first`. */
export function FunctionFields({ path, first }) {
  // The first may itself be reversed, having been the second until the other was deleted.
  const directionOptions = first && [
    { value: first.reversed, label: 'The same way' },
    { value: !first.reversed, label: 'The other way' },
  ];
  return (
    <>
      <FormField
        name={`${path}.name`}
        label="Function name"
        icon="barbell-outline"
        autoCapitalize="sentences"
      />
      <FormChoice name={`${path}.muscleGroup`} label="Muscle group" options={MUSCLE_OPTIONS} />
      <FormChoice name={`${path}.startsAt`} label="A rep starts with" options={START_OPTIONS} />
      {first && (
        <FormChoice
          name={`${path}.reversed`}
          label="Compared with the first function, lifting moves the encoder"
          options={directionOptions}
        />
      )}
    </>
  );
}
