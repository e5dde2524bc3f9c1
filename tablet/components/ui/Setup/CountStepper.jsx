import { AppText } from '../AppText.jsx';
import { StepperCard } from './StepperCard.jsx';

export function CountStepper({ limits: { min, max, step }, value, onChange, ...card }) {
  return (
    <StepperCard
      {...card}
      canLower={value > min}
      canRaise={value < max}
      onStep={(direction) => onChange(value + direction * step)}
    >
      <AppText variant="hero" align="center" aria-live="polite">
        {value}
      </AppText>
    </StepperCard>
  );
}
