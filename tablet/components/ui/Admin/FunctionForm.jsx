import { object } from 'yup';
import { useServices } from '../../../context/ServicesContext.jsx';
import { toast } from '../../../services/toast.js';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { FunctionFields, NEW_FUNCTION } from '../Technician/FunctionFields.jsx';
import { functionSchema } from '../Technician/schemas.js';

const schema = object({ edited: functionSchema });

/** Edits `machineFunction`, or adds a function when there is none. */
export function FunctionForm({ machine, machineFunction, onClose }) {
  const { station } = useServices();
  const { functions } = machine;
  const [first] = functions;

  async function save({ edited }) {
    await station.saveFunctions(
      machineFunction
        ? functions.map((each) => (each.id === edited.id ? edited : each))
        : [...functions, edited],
    );
    toast.success(`${edited.name} is saved`);
    onClose();
  }

  return (
    <FormScreen
      title={machineFunction ? 'Edit the function' : 'Add a function'}
      subtitle={machine.name}
      initialValues={{ edited: machineFunction ?? { ...NEW_FUNCTION, reversed: first.reversed } }}
      schema={schema}
      submitLabel="Save"
      onSubmit={save}
      onBack={onClose}
    >
      <FunctionFields path="edited" first={machineFunction?.id !== first.id && first} />
    </FormScreen>
  );
}
