import { useServices } from '../../../context/ServicesContext.jsx';
import { toast } from '../../../services/toast.js';
import { AdminFields, NO_ADMIN } from '../Technician/AdminFields.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { NewPinFields } from '../Technician/NewPinFields.jsx';
import { adminSchema, newPinSchema } from '../Technician/schemas.js';

const schema = adminSchema.concat(newPinSchema);

export function NewPinForm({ onBack }) {
  const { technician } = useServices();

  async function replacePin(values) {
    await technician.replacePin(values);
    toast.success('The new PIN is set');
  }

  return (
    <FormScreen
      title="Set a new PIN"
      subtitle="This needs the gym’s admin, and the network"
      initialValues={{ ...NO_ADMIN, pin: '', pinAgain: '' }}
      schema={schema}
      submitLabel="Set the PIN"
      onSubmit={replacePin}
      onBack={onBack}
    >
      <AdminFields />
      <NewPinFields />
    </FormScreen>
  );
}
