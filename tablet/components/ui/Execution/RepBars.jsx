import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useSize } from '../../../hooks/useSize.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';

const TALLEST_DP = 38;
// Two digits, and the gap to the next bar.
const NARROWEST_SLOT_DP = 32;

/** A bar for each rep of the set. A long set shows its latest reps, so each figure stays legible. */
export function RepBars({ reps, targetReps }) {
  const { t } = useLocale();
  const [room, onLayout] = useSize();
  const mostSlots = room ? Math.floor((room.width + space.sm) / NARROWEST_SLOT_DP) : Infinity;
  const slots = Math.min(Math.max(targetReps, reps.length), mostSlots);
  const shown = reps.slice(-slots);
  const firstShown = reps.length - shown.length;
  const tallestCm = Math.max(...shown.map((rep) => rep.rangeCm));
  return (
    <View
      role="list"
      aria-label={t('execution.rangeOfEachRep')}
      onLayout={onLayout}
      style={styles.bars}
    >
      {shown.map(({ rangeCm, feedback }, position) => (
        <Bar
          key={firstShown + position}
          rangeCm={Math.round(rangeCm)}
          heightDp={Math.round((TALLEST_DP * rangeCm) / tallestCm)}
          isShort={feedback.includes('short_range')}
        />
      ))}
      {Array.from({ length: slots - shown.length }, (_, slot) => (
        <BarToCome key={slot} />
      ))}
    </View>
  );
}

const BarToCome = memo(function BarToCome() {
  return <View aria-hidden style={[styles.slot, styles.bar, styles.toCome]} />;
});

const Bar = memo(function Bar({ rangeCm, heightDp, isShort }) {
  return (
    <View role="listitem" style={styles.slot}>
      <AppText variant="strong" align="center" color={isShort ? colors.amberDeep : colors.ink}>
        {rangeCm}
      </AppText>
      <View style={[styles.bar, isShort && styles.short, { height: heightDp }]}>
        {isShort && <Icon name="caret-down" size={16} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    height: TALLEST_DP + 28,
    marginRight: space.sm,
  },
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
