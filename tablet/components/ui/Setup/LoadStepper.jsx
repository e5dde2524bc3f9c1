import { ENTERED_LOAD_KG } from '@gym-station/core/limits';
import { readLoad, stepLoad } from '@gym-station/core/workout';
import { useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, type } from '../../../constants/theme.js';
import { TouchContext } from '../../../context/TouchContext.jsx';
import { StepperCard } from './StepperCard.jsx';

export const loadText = (loadKg) => (loadKg === null ? '' : String(loadKg));

/** The load as typed or stepped. While it is blank, stepping starts from `measuredKg`. */
export function LoadStepper({ title = 'Load', text, measuredKg = 0, onChangeText, small }) {
  const touches = useContext(TouchContext);
  const { loadKg, error } = readLoad(text);
  const fromKg = loadKg ?? measuredKg;

  return (
    <StepperCard
      title={title}
      icon="barbell"
      caption={loadKg ? 'kg' : 'Measured, or type kg'}
      error={error}
      canLower={fromKg > 0}
      canRaise={fromKg < ENTERED_LOAD_KG.max}
      onStep={(direction) => onChangeText(loadText(stepLoad(fromKg, direction)))}
      small={small}
    >
      <TextInput
        aria-label="Load in kg"
        aria-invalid={Boolean(error)}
        inputMode="decimal"
        placeholder="Auto"
        placeholderTextColor={colors.muted}
        selectTextOnFocus
        disableFullscreenUI
        value={text}
        onChangeText={(typed) => {
          touches.report();
          onChangeText(typed);
        }}
        style={[
          styles.input,
          (text === '' || text.length > 3) && styles.smaller,
          small && styles.short,
        ]}
      />
    </StepperCard>
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    height: type.hero.lineHeight,
    padding: 0,
    fontFamily: type.hero.fontFamily,
    fontSize: type.hero.fontSize,
    color: colors.ink,
    textAlign: 'center',
    backgroundColor: colors.field,
    borderRadius: radius.card,
  },
  short: { height: type.display.lineHeight, fontSize: type.figure.fontSize },
  smaller: { fontSize: type.display.fontSize },
});
