import { UNTOUCHED_TECHNICIAN_MS } from '@gym-station/core/limits';
import { useState } from 'react';
import { DoneStep } from '../components/ui/Onboarding/DoneStep.jsx';
import {
  FirstFunctionStep,
  SecondFunctionStep,
} from '../components/ui/Onboarding/FunctionSteps.jsx';
import { GymStep } from '../components/ui/Onboarding/GymStep.jsx';
import { MachineStep } from '../components/ui/Onboarding/MachineStep.jsx';
import { PinStep } from '../components/ui/Onboarding/PinStep.jsx';
import { SensorStep } from '../components/ui/Onboarding/SensorStep.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useLocale } from '../hooks/useLocale.js';
import { useStore } from '../hooks/useStore.js';
import { useUntouched } from '../hooks/useUntouched.js';
import { createOnboarding, onboardingStepsFor } from '../services/technician/createOnboarding.js';

const STEPS = {
  gym: GymStep,
  machine: MachineStep,
  firstFunction: FirstFunctionStep,
  secondFunction: SecondFunctionStep,
  pin: PinStep,
  sensor: SensorStep,
  done: DoneStep,
};

/** The rail lists both functions as one step. */
const listedAs = (step) => (step.endsWith('Function') ? 'functions' : step);

export function OnboardingScreen() {
  const { t } = useLocale();
  const services = useServices();
  const [onboarding] = useState(() => createOnboarding(services));
  const { step, ...state } = useStore(onboarding);
  useUntouched(UNTOUCHED_TECHNICIAN_MS, onboarding.timeOut);

  const Step = STEPS[step];
  const listed = [...new Set(onboardingStepsFor(state.answers).map(listedAs))];
  const frame = {
    subtitle: state.admin?.gym.name ?? t('onboarding.gym.subtitle'),
    progress: {
      title: t('onboarding.title'),
      steps: listed.map((each) => t(`onboarding.step.${each}`)),
      doneCount: step === 'done' ? listed.length : listed.indexOf(listedAs(step)),
    },
    submitLabel: t('common.next'),
    onSubmit: onboarding.next,
    onBack: onboarding.back,
  };
  return <Step onboarding={onboarding} frame={frame} {...state} />;
}
