import { toSetRecord } from '@gym-station/core/workout';
import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { formatCm, formatKg, plural } from '../../../utils/format.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';

export function EarlierSets() {
  const { state, sets } = useWorkout();
  const scroller = useRef(null);
  const done = state === 'resting' ? sets : sets.slice(0, -1);
  if (done.length === 0) return null;
  const showLatest = () => scroller.current?.scrollToEnd();

  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      onLayout={showLatest}
      onContentSizeChange={showLatest}
      style={styles.strip}
    >
      <View role="list" aria-label="Earlier sets" style={styles.sets}>
        {done.map((set) => (
          <DoneSet key={set.index} set={set} />
        ))}
      </View>
    </ScrollView>
  );
}

const DoneSet = memo(function DoneSet({ set }) {
  const { index, reps, avgRangeCm, loadKg } = toSetRecord(set);
  const figures = [
    plural(reps.length, 'rep'),
    formatCm(avgRangeCm),
    loadKg > 0 && formatKg(loadKg),
  ];
  return (
    <View role="listitem" style={styles.set}>
      <Icon name="checkmark-circle" color={colors.green} />
      <AppText variant="strong">Set {index}</AppText>
      <AppText color={colors.muted}>{figures.filter(Boolean).join(' · ')}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  sets: { flexDirection: 'row', gap: space.sm },
  set: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
});
