import { SensorForm } from '../Technician/SensorForm.jsx';

export const SensorStep = ({ onboarding, subtitle }) => (
  <SensorForm
    subtitle={subtitle}
    submitLabel="Finish"
    onSubmit={onboarding.finish}
    onBack={onboarding.back}
  />
);
