import { useFormikContext } from 'formik';
import { object, string } from 'yup';
import { AppText } from '../AppText.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { LastField } from '../Technician/LastField.jsx';
import { PickList } from '../Technician/PickList.jsx';
import { nameSchema } from '../Technician/schemas.js';

/** A tablet that was reset belongs on its old machine, and not on a twin with the same name. */
function schemaFor(machines) {
  const names = machines.map(({ name }) => name.toLowerCase());
  const newName = nameSchema('Name the machine, such as Leg press 02.').test({
    message: 'The gym already has this machine. Choose it below, or use another name.',
    test: (name = '') => !names.includes(name.toLowerCase()),
  });
  return object({ machineName: string().when('machineId', ([id], any) => (id ? any : newName)) });
}

export function MachineStep({ onboarding, answers, admin, frame }) {
  const { machineId, machineName = '' } = answers;
  return (
    <FormScreen
      {...frame}
      title="Which machine is this?"
      initialValues={{ machineId, machineName }}
      schema={schemaFor(admin.machines)}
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
      <LastField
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
