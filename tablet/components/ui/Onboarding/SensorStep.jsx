import { useLocale } from '../../../hooks/useLocale.js';
import { SensorForm } from '../Technician/SensorForm.jsx';

export function SensorStep({ onboarding, answers, admin, frame }) {
  const { t } = useLocale();
  return (
    <SensorForm
      {...frame}
      otherMachines={admin.machines.filter(({ id }) => id !== answers.machineId)}
      submitLabel={t('onboarding.finish')}
      onSubmit={onboarding.finish}
    />
  );
}
