import { adviseOn, scoreTechnique } from '@gym-station/core/workout';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Advice } from './Advice.jsx';

/** Scores for the whole workout, then its advice, `mostAdvice` at a time. One rep earns no score. */
export function TechniqueCard({ sets, usualRangeCm, mostAdvice }) {
  const { t } = useLocale();
  const scores = Object.entries(scoreTechnique(sets, usualRangeCm)).filter(
    ([, { outOf }]) => outOf > 1,
  );
  const [turns, setTurns] = useState(0);
  const allAdvice = adviseOn(sets, usualRangeCm);
  const pageCount = Math.ceil(allAdvice.length / mostAdvice);
  const shown = allAdvice.slice((turns % pageCount) * mostAdvice).slice(0, mostAdvice);

  return (
    <Card style={styles.card}>
      {scores.length > 0 && (
        <View style={styles.scores}>
          {scores.map(([name, score]) => (
            <Score key={name} label={t(`summary.score.${name}`)} {...score} />
          ))}
        </View>
      )}
      {shown.map((advice) => (
        <Advice key={advice.setNumber} advice={advice} style={styles.advice}>
          {pageCount > 1 && advice === shown.at(-1) && (
            <Button
              kind="secondary"
              label={t('summary.moreAdvice')}
              onPress={() => setTurns(turns + 1)}
              style={styles.more}
            />
          )}
        </Advice>
      ))}
    </Card>
  );
}

/** The share of reps, of those that could be judged, that got one thing right. */
function Score({ label, count, outOf, needsWork }) {
  const share = `${Math.round((100 * count) / outOf)}%`;
  const fill = { width: share, backgroundColor: needsWork ? colors.amber : colors.green };
  return (
    <View role="group" aria-label={label} style={styles.score}>
      <AppText variant="caption" color={colors.muted}>
        {label}
      </AppText>
      <View style={styles.meter}>
        <AppText variant="heading">{share}</AppText>
        <View style={styles.track}>
          <View style={[styles.fill, fill]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md - space.xs, gap: space.sm },
  scores: { flexDirection: 'row', gap: space.lg, paddingHorizontal: space.md - space.xs },
  score: { flexGrow: 1, flexShrink: 1, minWidth: 112, justifyContent: 'flex-end' },
  meter: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: { flex: 1, backgroundColor: colors.line, borderRadius: radius.pill },
  fill: { height: 10, borderRadius: radius.pill },
  advice: { paddingVertical: space.sm, paddingRight: space.sm },
  more: { marginVertical: -space.xs, paddingHorizontal: space.md },
});
