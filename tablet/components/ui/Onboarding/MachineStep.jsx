import { useFormikContext } from 'formik';
import { object, string } from 'yup';
import { AppText } from '../AppText.jsx';
import { FormField } from '../FormField.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { PickList } from '../Technician/PickList.jsx';
import { nameSchema } from '../Technician/schemas.js';

const schema = object({
  machineName: string().when('machineId', ([machineId], anything) =>
    machineId ? anything : nameSchema('Name the machine, such as Leg press 02.'),
  ),
});

export function MachineStep({ onboarding, answers, admin, subtitle }) {
  const { machineId, machineName = '' } = answers;
  return (
    <FormScreen
      title="Which machine is this?"
      subtitle={subtitle}
      initialValues={{ machineId, machineName }}
      schema={schema}
      submitLabel="Next"
      onSubmit={onboarding.next}
      onBack={onboarding.back}
    >
      <MachineFields machines={admin.machines} />
    </FormScreen>
  );
}

function MachineFields({ machines }) {
  const { values, setValues } = useFormikContext();
  const rows = machines
    .map(({ id, name, functions }) => ({
      id,
      name,
      detail: functions.map((each) => each.name).join(', '),
    }))
    .sort((a, b) => a.name.localeCompare(b.name));

  return (
    <>
      <FormField
        name="machineName"
        label="Name of a new machine"
        icon="pricetag-outline"
        autoCapitalize="sentences"
        onChangeText={(machineName) => setValues({ machineId: '', machineName })}
      />
      {rows.length > 0 && (
        <>
          <AppText variant="label">Or replace the tablet of an existing machine</AppText>
          <PickList
            label="Existing machines"
            rows={rows}
            chosenId={values.machineId}
            onChoose={({ id }) => setValues({ machineId: id, machineName: '' })}
          />
        </>
      )}
    </>
  );
}
