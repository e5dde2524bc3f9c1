import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors, shadow, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { Button } from '../Button.jsx';
import { Guarded } from '../Guarded.jsx';
import { Notice } from '../Notice.jsx';
import { Band } from './Band.jsx';
import { unbrokenLoad } from './verdicts.js';

/** Something that only the lifter can settle. The count goes on while it waits. */
export const Question = memo(function Question({ question, ownerName, isLarge, isQuiet }) {
  const { training } = useServices();
  const { t, format } = useLocale();
  const { id, code, setNumber, repCount, loadKg, enteredKg, measuredKg } = question;
  const values = {
    name: ownerName?.split(' ')[0],
    number: setNumber,
    count: repCount,
    load: unbrokenLoad(loadKg, format),
    entered: unbrokenLoad(enteredKg, format),
    measured: unbrokenLoad(measuredKg, format),
  };
  const Frame = isLarge ? Band : Notice;

  return (
    <Guarded step={id} style={null}>
      <Frame
        tone={isQuiet ? 'neutral' : 'warning'}
        style={isQuiet && styles.quiet}
        icon="help-circle"
        title={t(`execution.question.${code}`, values)}
      >
        <Button
          kind="secondary"
          label={t(`execution.yes.${code}`, values)}
          onPress={() => training.answer(id, true)}
          style={styles.answer}
        />
        <Button
          kind={isLarge ? 'secondary' : 'quiet'}
          label={t(`execution.no.${code}`, values)}
          onPress={() => training.answer(id, false)}
          style={isLarge ? styles.answer : styles.refusal}
        />
      </Frame>
    </Guarded>
  );
});

const styles = StyleSheet.create({
  quiet: { backgroundColor: colors.card, ...shadow },
  answer: { maxWidth: '30%', paddingHorizontal: space.md },
  refusal: { maxWidth: '20%', paddingHorizontal: space.xs },
});
