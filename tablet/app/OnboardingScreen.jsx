import { UNTOUCHED_TECHNICIAN_MS } from '@gym-station/core/limits';
import { useState } from 'react';
import { DoneStep } from '../components/ui/Onboarding/DoneStep.jsx';
import { FunctionsStep } from '../components/ui/Onboarding/FunctionsStep.jsx';
import { GymStep } from '../components/ui/Onboarding/GymStep.jsx';
import { MachineStep } from '../components/ui/Onboarding/MachineStep.jsx';
import { PinStep } from '../components/ui/Onboarding/PinStep.jsx';
import { SensorStep } from '../components/ui/Onboarding/SensorStep.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useStore } from '../hooks/useStore.js';
import { useUntouched } from '../hooks/useUntouched.js';
import { createOnboarding, onboardingStepsFor } from '../services/technician/createOnboarding.js';

const STEPS = {
  gym: GymStep,
  machine: MachineStep,
  functions: FunctionsStep,
  pin: PinStep,
  sensor: SensorStep,
  done: DoneStep,
};

const LABELS = {
  gym: 'Gym',
  machine: 'Machine',
  functions: 'Functions',
  pin: 'PIN',
  sensor: 'Sensor',
};

export function OnboardingScreen() {
  const services = useServices();
  const [onboarding] = useState(() => createOnboarding(services));
  const { step, ...state } = useStore(onboarding);
  useUntouched(UNTOUCHED_TECHNICIAN_MS, onboarding.timeOut);

  const Step = STEPS[step];
  const steps = onboardingStepsFor(state.answers);
  const frame = {
    subtitle: state.admin?.gym.name ?? 'With its code and its admin’s login',
    progress: {
      title: 'Set up this tablet',
      steps: steps.map((each) => LABELS[each]),
      doneCount: step === 'done' ? steps.length : steps.indexOf(step),
    },
  };
  return <Step onboarding={onboarding} frame={frame} {...state} />;
}
