import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useStore } from '../../../hooks/useStore.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { plural } from '../../../utils/format.js';
import { AppText } from '../AppText.jsx';
import { FeedbackChips } from './FeedbackChips.jsx';
import { PanelLayout } from './PanelLayout.jsx';
import { SetProgress } from './SetProgress.jsx';

const LARGEST_COUNT_DP = 270;
const PULSE = { scale: 1.12, durationMs: 220 };

export function CounterPanel() {
  const { index, reps } = useWorkout(({ sets }) => sets.at(-1));
  const { targetSets, targetReps } = useWorkout(({ plan }) => plan);
  const count = reps.length;

  // The pulse stands in for the buzz on tablets that have no motor.
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (count === 0) return;
    scale.set(PULSE.scale);
    scale.set(withTiming(1, { duration: PULSE.durationMs }));
  }, [count, scale]);

  return (
    <PanelLayout
      top={
        <SetProgress
          title={`Set ${index} of ${targetSets}`}
          setIndex={index}
          targetSets={targetSets}
        />
      }
      figure={
        <View role="status" aria-label="Rep count" style={styles.counter}>
          <Animated.View style={pulse}>
            <Count />
          </Animated.View>
          <AppText variant="title" color={colors.onDark} style={styles.target}>
            of {plural(targetReps, 'rep')}
          </AppText>
        </View>
      }
      bottom={
        <View style={styles.feedback}>
          {count > 0 ? (
            <FeedbackChips large feedback={reps.at(-1).feedback} />
          ) : (
            <AppText variant="strong" color={colors.onDark} align="center">
              Begin when you are ready.{'\n'}The machine does the counting.
            </AppText>
          )}
        </View>
      }
    />
  );
}

/** On its own, because it is drawn ahead of everything else that a rep changes. */
function Count() {
  const repCount = useStore(useServices().training, (state) => state.repCount);
  const { width, isPortrait } = useLayout();
  // As large as lets the widest two digits fit the panel.
  const fontSize = Math.min(LARGEST_COUNT_DP, width * (isPortrait ? 0.32 : 0.21));
  return (
    <AppText
      variant="hero"
      style={{ fontSize, lineHeight: fontSize * 1.04 }}
      color={colors.onDark}
      allowFontScaling={false}
      testID="rep-count"
    >
      {repCount}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { alignItems: 'center' },
  feedback: { height: 120, justifyContent: 'center' },
  target: { marginTop: -space.md },
});
