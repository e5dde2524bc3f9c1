import { SensorForm } from '../Technician/SensorForm.jsx';

export const SensorStep = ({ onboarding, frame }) => (
  <SensorForm
    {...frame}
    submitLabel="Finish"
    onSubmit={onboarding.finish}
    onBack={onboarding.back}
  />
);
