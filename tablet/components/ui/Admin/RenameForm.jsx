import { object } from 'yup';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { toast } from '../../../services/toast.js';
import { LastField } from '../Technician/fields.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { machineNameSchema } from '../Technician/schemas.js';

export function RenameForm({ state: { machine }, onClose }) {
  const { t } = useLocale();
  const { station } = useServices();

  async function rename({ name }) {
    await station.renameMachine(name);
    toast.success(t('admin.saved', { name }));
    onClose();
  }

  return (
    <FormScreen
      title={t('admin.rename.title')}
      subtitle={t('admin.rename.historyKeepsName')}
      initialValues={{ name: machine.name }}
      schema={object({ name: machineNameSchema(t) })}
      submitLabel={t('common.save')}
      onSubmit={rename}
      onBack={onClose}
    >
      <LastField
        name="name"
        label={t('admin.rename.label')}
        icon="pricetag-outline"
        autoCapitalize="sentences"
      />
    </FormScreen>
  );
}
