import { nearestPinKg } from '@gym-station/core/workout';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, space, type } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useSize } from '../../../hooks/useSize.js';
import { useDeferredWorkout, useWorkout } from '../../../hooks/useWorkout.js';
import { AppText } from '../AppText.jsx';
import { FeedbackChips } from './FeedbackChips.jsx';
import { SetProgress } from './SetProgress.jsx';

// The room that the widest digit needs, with a margin for the pulse.
const DIGIT_EMS = { width: 0.66, height: 0.88 };
const PULSE = { scale: 1.12, durationMs: 220 };

const countOf = ({ sets }) => sets.at(-1).reps.length;

/** What is read from across the machine: the set, the count and the last rep's chips. */
export function CounterPanel() {
  const { t } = useLocale();
  const { isPortrait } = useLayout();
  const [room, onLayout] = useSize();
  const counter = (
    <View role="status" aria-label={t('execution.repCount')} style={styles.counter}>
      <View style={styles.room} onLayout={onLayout}>
        {room && <PulsingCount room={room} />}
      </View>
      <Target />
      <Load />
    </View>
  );

  return (
    <View style={styles.row}>
      {isPortrait && counter}
      <View style={styles.column}>
        <SetProgress />
        {!isPortrait && counter}
        <FeedbackChips />
      </View>
    </View>
  );
}

/** It floats in its room, so that a new count moves nothing else. */
function PulsingCount({ room }) {
  const count = countOf(useDeferredWorkout());

  // The pulse stands in for the buzz on tablets that have no motor.
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (count === 0) return;
    scale.set(PULSE.scale);
    scale.set(withTiming(1, { duration: PULSE.durationMs }));
  }, [count, scale]);

  return (
    <Animated.View style={[styles.count, room, pulse]}>
      <Count room={room} />
    </Animated.View>
  );
}

/** As large as the room allows. */
const Count = memo(function Count({ room }) {
  const count = useWorkout(countOf);
  const digits = Math.max(2, String(count).length);
  const fontSize = Math.floor(
    Math.min(room.height / DIGIT_EMS.height, room.width / (digits * DIGIT_EMS.width)),
  );
  return (
    <AppText
      variant="hero"
      align="center"
      style={{ fontSize, lineHeight: room.height }}
      color={colors.onDark}
      allowFontScaling={false}
      testID="rep-count"
    >
      {count}
    </AppText>
  );
});

/** An open set shows the load that it asks. In rest, that would be taken for the next set's. */
function describeLoad({ isClosed, targetLoadKg, enteredKg, measuredKg }, { t, format }) {
  if (!isClosed && targetLoadKg !== null) {
    return t('execution.targetLoad', { load: format.load(targetLoadKg) });
  }
  const loadKg = enteredKg ?? (measuredKg && nearestPinKg(measuredKg, format.weightUnit));
  return loadKg ? t('execution.liftedLoad', { load: format.load(loadKg) }) : null;
}

function Target() {
  const { t } = useLocale();
  const targetReps = useWorkout(({ sets }) => sets.at(-1).targetReps);
  return (
    <AppText variant="title" color={colors.onDark} align="center">
      {t('execution.ofReps', { count: targetReps })}
    </AppText>
  );
}

function Load() {
  const locale = useLocale();
  const { sets } = useDeferredWorkout();
  return (
    <AppText variant="heading" color={colors.onDark} align="center" style={styles.load}>
      {describeLoad(sets.at(-1), locale)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: space.lg },
  column: { flex: 1, justifyContent: 'space-between', gap: space.md },
  counter: { flex: 1 },
  room: { flex: 1, minHeight: 140, justifyContent: 'center' },
  load: { minHeight: type.heading.lineHeight },
  count: { position: 'absolute', overflow: 'hidden' },
});
