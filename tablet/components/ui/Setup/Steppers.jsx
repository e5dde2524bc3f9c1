import { REST_S, TARGET_REPS, TARGET_SETS } from '@gym-station/core/limits';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { LoadStepper } from './LoadStepper.jsx';
import { StepperCard } from './StepperCard.jsx';

/** Sets, reps, rest and load. `onChange` gets the part of `setup` that changed. */
export function Steppers({ setup, small, onChange, onTypingLoad }) {
  const { isPortrait } = useLayout();
  const count = (name) => ({
    name,
    small,
    value: setup[name],
    onChange: (value) => onChange({ [name]: value }),
  });

  return (
    <View style={[styles.steppers, !isPortrait && styles.row]}>
      <View style={[styles.pair, !isPortrait && styles.half]}>
        <CountStepper icon="layers" limits={TARGET_SETS} {...count('targetSets')} />
        <CountStepper icon="repeat" limits={TARGET_REPS} {...count('targetReps')} />
      </View>
      <View style={[styles.pair, !isPortrait && styles.half]}>
        <CountStepper icon="timer" limits={REST_S} {...count('restS')} />
        <LoadStepper
          small={small}
          loadKg={setup.loadKg}
          isTarget={!setup.isLoadEntered}
          onChange={(loadKg) => onChange({ loadKg, isLoadEntered: true })}
          onTyping={onTypingLoad}
        />
      </View>
    </View>
  );
}

function CountStepper({ name, limits: { min, max, step }, value, onChange, small, icon }) {
  const { t } = useLocale();
  return (
    <StepperCard
      name={name}
      icon={icon}
      small={small}
      caption={t(`setup.caption.${name}`)}
      canLower={value > min}
      canRaise={value < max}
      onStep={(direction) => onChange(value + direction * step)}
    >
      <AppText variant={small ? 'display' : 'hero'} align="center" aria-live="polite">
        {value}
      </AppText>
    </StepperCard>
  );
}

const styles = StyleSheet.create({
  steppers: { flexGrow: 1, gap: space.md },
  row: { flexDirection: 'row' },
  pair: { flexGrow: 1, flexDirection: 'row', gap: space.md },
  half: { flexBasis: 0 },
});
