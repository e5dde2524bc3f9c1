import { MUSCLE_GROUPS, START_POSITIONS } from '@gym-station/core/limits';
import { useField } from 'formik';
import { useLocale } from '../../../hooks/useLocale.js';
import { ChoiceGroup } from '../ChoiceGroup.jsx';
import { FormField } from '../FormField.jsx';

export const NEW_FUNCTION = { name: '', muscleGroup: '', startsAt: 'bottom', reversed: false };

function FormChoice({ name, ...props }) {
  const [{ value }, { error, touched }, { setValue }] = useField(name);
  return <ChoiceGroup value={value} error={touched && error} onChange={setValue} {...props} />;
}

/** The form's function at `path`. A second function is given the machine's `first`. */
export function FunctionFields({ path, first }) {
  const { t } = useLocale();
  return (
    <>
      <FormField
        name={`${path}.name`}
        label={t('technician.function.name')}
        icon="barbell-outline"
        autoCapitalize="sentences"
      />
      <FormChoice
        name={`${path}.muscleGroup`}
        label={t('technician.function.muscleGroup')}
        options={MUSCLE_GROUPS.map((value) => ({ value, label: t(`common.muscleGroup.${value}`) }))}
      />
      <FormChoice
        name={`${path}.startsAt`}
        label={t('technician.function.start')}
        options={START_POSITIONS.map((value) => ({
          value,
          label: t(`technician.function.startsAt.${value}`),
        }))}
      />
      {first && (
        <FormChoice
          name={`${path}.reversed`}
          label={t('technician.function.direction')}
          // The first may itself be reversed, having been the second until the other was deleted.
          options={[
            { value: first.reversed, label: t('technician.function.sameWay') },
            { value: !first.reversed, label: t('technician.function.otherWay') },
          ]}
        />
      )}
    </>
  );
}
