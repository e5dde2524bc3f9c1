import { readLoad, stepLoad } from '@gym-station/core/units';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, type } from '../../../constants/theme.js';
import { TouchContext } from '../../../context/TouchContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { StepperCard } from './StepperCard.jsx';

/** As large as the other steppers' figures, for as long as the text fits. */
function sizeFor({ length }, small) {
  const [usual, smaller] = small ? [type.display, type.figure] : [type.hero, type.display];
  const fitting = length <= 5 ? smaller : type.figure;
  return { height: usual.lineHeight, fontSize: (length <= 3 ? usual : fitting).fontSize };
}

/**
 * A load, stepped or typed; null means measured, and steps then start from `measuredKg`.
 * Text reaches `onChange` only once it is finished and accepted. Until then `onTyping` gets how it
 * reads so far, and null when the typing is over.
 */
export function LoadStepper({ loadKg, measuredKg, isTarget, onChange, onTyping, small, title }) {
  const { t, format } = useLocale();
  const touches = useContext(TouchContext);
  const [draft, setDraft] = useState(null);

  const unit = format.weightUnit;
  const text = draft ?? (loadKg === null ? '' : format.loadAmount(loadKg));
  const reading = draft === null ? { loadKg } : readLoad(draft, unit);
  const fromKg = (reading.problem ? loadKg : reading.loadKg) ?? measuredKg ?? 0;
  const stepped = (direction) => stepLoad(fromKg, direction, unit);

  function edit(typed) {
    touches.report();
    setDraft(typed);
    onTyping?.(readLoad(typed, unit));
  }

  function take(chosenKg) {
    setDraft(null);
    onTyping?.(null);
    onChange(chosenKg);
  }

  function finishTyping() {
    if (draft !== null && !reading.problem) take(reading.loadKg);
  }

  function caption() {
    if (reading.loadKg === null) return t('setup.load.measuredOrType', { unit });
    return isTarget && draft === null ? t('setup.load.target', { unit }) : unit;
  }

  return (
    <StepperCard
      name="load"
      title={title}
      icon="barbell"
      caption={caption()}
      error={reading.problem && format.loadProblem(reading)}
      // Under the lightest plate lies "measured". Where that is a load, going there would wrap round.
      canLower={measuredKg > 0 ? stepped(-1) !== null : fromKg > 0}
      canRaise={stepped(1) > fromKg}
      onStep={(direction) => take(stepped(direction))}
      small={small}
    >
      <TextInput
        aria-label={t('setup.load.field', { unit })}
        aria-invalid={Boolean(reading.problem)}
        inputMode="decimal"
        enterKeyHint="done"
        placeholder={t('setup.load.auto')}
        placeholderTextColor={colors.muted}
        selectTextOnFocus
        disableFullscreenUI
        allowFontScaling={false}
        value={text}
        onChangeText={edit}
        // The keyboard's Done leaves the field too.
        onBlur={finishTyping}
        style={[styles.input, sizeFor(text || t('setup.load.auto'), small)]}
      />
    </StepperCard>
  );
}

const styles = StyleSheet.create({
  input: {
    width: '100%',
    padding: 0,
    fontFamily: type.hero.fontFamily,
    color: colors.ink,
    textAlign: 'center',
    backgroundColor: colors.field,
    borderRadius: radius.card,
  },
});
