import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { AppText } from '../AppText.jsx';
import { FeedbackChips } from './FeedbackChips.jsx';
import { SetProgress } from './SetProgress.jsx';

const LARGEST_COUNT_DP = 260;
const PULSE = { scale: 1.12, durationMs: 220 };

/** What is read from across the machine: the set, the count and the last rep's chips. */
export function CounterPanel() {
  const { t } = useLocale();
  const { isPortrait } = useLayout();
  const counter = (
    <View role="status" aria-label={t('execution.repCount')} style={styles.counter}>
      <Count />
      <Target />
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

function Count() {
  const count = useWorkout(({ sets }) => sets.at(-1).reps.length);
  const { width, isPortrait } = useLayout();
  // As large as lets the widest two digits fit the panel.
  const lineHeight = Math.min(LARGEST_COUNT_DP, width * (isPortrait ? 0.3 : 0.21));
  const fontSize = count < 100 ? lineHeight : (lineHeight * 2) / 3;

  // The pulse stands in for the buzz on tablets that have no motor.
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (count === 0) return;
    scale.set(PULSE.scale);
    scale.set(withTiming(1, { duration: PULSE.durationMs }));
  }, [count, scale]);

  return (
    <Animated.View style={pulse}>
      <AppText
        variant="hero"
        style={{ fontSize, lineHeight }}
        color={colors.onDark}
        allowFontScaling={false}
        testID="rep-count"
      >
        {count}
      </AppText>
    </Animated.View>
  );
}

function Target() {
  const { t, format } = useLocale();
  const targetReps = useWorkout(({ sets }) => sets.at(-1).targetReps);
  const targetLoadKg = useWorkout(({ sets }) => sets.at(-1).targetLoadKg);
  return (
    <View style={styles.target}>
      <AppText variant="title" color={colors.onDark} align="center">
        {t('execution.ofReps', { count: targetReps })}
      </AppText>
      {targetLoadKg !== null && (
        <AppText variant="heading" color={colors.onDark} align="center">
          {t('execution.targetLoad', { load: format.load(targetLoadKg) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: space.lg },
  column: { flex: 1, justifyContent: 'space-between', gap: space.sm },
  counter: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  target: { marginTop: -space.md },
});
