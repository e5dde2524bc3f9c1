import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';

const TALLEST_DP = 56;

/** A bar for each rep of the set. A long set shows its latest reps, so each figure stays legible. */
export function RepBars() {
  const reps = useWorkout(({ sets }) => sets.at(-1).reps);
  const targetReps = useWorkout(({ plan }) => plan.targetReps);
  const { isCompact } = useLayout();
  const slots = Math.min(targetReps, isCompact ? 12 : 15);
  const shown = reps.slice(-slots);
  const tallestCm = Math.max(...shown.map((rep) => rep.rangeCm));
  return (
    <Card style={styles.card}>
      <AppText variant="label" color={colors.muted}>
        {shown.length < reps.length
          ? `Range of the last ${slots} reps, cm`
          : 'Range of each rep, cm'}
      </AppText>
      <View role="list" aria-label="Range of each rep" style={styles.bars}>
        {shown.map(({ index, rangeCm, feedback }) => (
          <Bar
            key={index}
            rangeCm={rangeCm}
            heightDp={Math.round((TALLEST_DP * rangeCm) / tallestCm)}
            isShort={feedback.includes('short_range')}
          />
        ))}
        {Array.from({ length: slots - shown.length }, (_, slot) => (
          <View key={slot} aria-hidden style={[styles.slot, styles.bar, styles.toCome]} />
        ))}
      </View>
    </Card>
  );
}

const Bar = memo(function Bar({ rangeCm, heightDp, isShort }) {
  return (
    <View role="listitem" style={styles.slot}>
      <AppText variant="strong" align="center" color={isShort ? colors.amberDeep : colors.ink}>
        {Math.round(rangeCm)}
      </AppText>
      <View style={[styles.bar, isShort && styles.short, { height: heightDp }]}>
        {isShort && <Icon name="caret-down" size={16} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: space.md, gap: 0 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, height: TALLEST_DP + 28 },
  slot: { flex: 1 },
  bar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    backgroundColor: colors.blue,
  },
  short: { backgroundColor: colors.amber },
  toCome: { height: space.sm, backgroundColor: colors.line },
});
