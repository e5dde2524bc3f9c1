import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';

/** A question that the workout left unanswered. Its answer changes the record. */
export function OpenQuestion({ question, ownerName }) {
  const { training } = useServices();
  const { t, format } = useLocale();
  const { isCompact } = useLayout();
  const { id, code, setNumber, repCount, loadKg, enteredKg, measuredKg } = question;
  const values = {
    name: ownerName?.split(' ')[0],
    number: setNumber,
    count: repCount,
    load: format.load(loadKg ?? measuredKg ?? 0),
    entered: format.load(enteredKg ?? 0),
  };

  const answer = (label, isYes) => (
    <Button
      kind="secondary"
      label={label}
      onPress={() => training.answer(id, isYes)}
      style={styles.answer}
    />
  );

  return (
    <Card role="status" style={[styles.card, !isCompact && styles.row]}>
      <AppText variant="strong" color={colors.blueDeep} style={!isCompact && styles.fill}>
        {t(`summary.question.${code}`, values)}
      </AppText>
      <View style={styles.row}>
        {answer(t(`summary.yes.${code}`, values), true)}
        {answer(t(`summary.no.${code}`, values), false)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.blueTint,
    borderWidth: 2,
    borderColor: colors.blue,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  answer: { flexGrow: 1 },
});
