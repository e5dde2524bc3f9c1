import { colors } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { toast } from '../../../services/toast.js';
import { AppText } from '../AppText.jsx';
import { AdminFields, NO_ADMIN } from '../Technician/fields.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';
import { adminSchema } from '../Technician/schemas.js';

export function EnrolAgainForm({ state: { machine }, onClose }) {
  const { t } = useLocale();
  const { technician } = useServices();

  async function enrol(credentials) {
    await technician.enrolAgain(credentials);
    toast.success(t('admin.enrol.done'));
    onClose();
  }

  return (
    <FormScreen
      title={t('admin.enrol.title')}
      subtitle={t('admin.enrol.signIn', { gym: machine.gym.name })}
      initialValues={NO_ADMIN}
      schema={adminSchema(t)}
      submitLabel={t('admin.enrol.submit')}
      onSubmit={enrol}
      onBack={onClose}
    >
      <AppText color={colors.muted}>{t('admin.enrol.replacesOthers')}</AppText>
      <AdminFields />
    </FormScreen>
  );
}
