import { useServices } from '../../../context/ServicesContext.jsx';
import { toast } from '../../../services/toast.js';
import { AdminFields, NO_ADMIN } from '../Technician/AdminFields.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { adminSchema } from '../Technician/schemas.js';

export function EnrolAgainForm({ gymName, onClose }) {
  const { technician } = useServices();

  async function enrol(credentials) {
    await technician.enrolAgain(credentials);
    toast.success('The tablet is enrolled again');
    onClose();
  }

  return (
    <FormScreen
      title="Enrol this tablet again"
      subtitle={`Sign in as an admin of ${gymName}`}
      initialValues={NO_ADMIN}
      schema={adminSchema}
      submitLabel="Enrol"
      onSubmit={enrol}
      onBack={onClose}
    >
      <AdminFields />
    </FormScreen>
  );
}
