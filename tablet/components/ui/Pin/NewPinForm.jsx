import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { toast } from '../../../services/toast.js';
import { AdminFields, NewPinFields, NO_ADMIN } from '../Technician/fields.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { adminSchema, newPinSchema } from '../Technician/schemas.js';

export function NewPinForm({ onBack }) {
  const { t } = useLocale();
  const { technician } = useServices();

  async function replacePin(values) {
    await technician.replacePin(values);
    toast.success(t('pin.replace.done'));
  }

  return (
    <FormScreen
      title={t('pin.replace.title')}
      subtitle={t('pin.replace.needs')}
      initialValues={{ ...NO_ADMIN, pin: '', pinAgain: '' }}
      schema={adminSchema(t).concat(newPinSchema(t))}
      submitLabel={t('pin.replace.submit')}
      onSubmit={replacePin}
      onBack={onBack}
    >
      <AdminFields />
      <NewPinFields />
    </FormScreen>
  );
}
