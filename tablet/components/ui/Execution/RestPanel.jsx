import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { colors, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useTimeLeftMs } from '../../../hooks/useTimeLeftMs.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { PanelLayout } from './PanelLayout.jsx';
import { SetProgress } from './SetProgress.jsx';

const RING_DP = 248;

export function RestPanel() {
  const { training } = useServices();
  const { sets, plan, restEndsAtMs } = useWorkout();
  const { index, reps } = sets.at(-1);
  const { targetSets, targetReps, restS } = plan;

  return (
    <PanelLayout
      top={
        <View style={styles.top}>
          <SetProgress title={`Set ${index} done`} setIndex={index} targetSets={targetSets} />
          <AppText variant="heading" color={colors.onDark} align="center" testID="reps-done">
            {reps.length} of {targetReps} reps
          </AppText>
        </View>
      }
      figure={<Countdown endsAtMs={restEndsAtMs} totalMs={restS * 1000} />}
      bottom={<Button large icon="play-skip-forward" label="Skip" onPress={training.skipRest} />}
    />
  );
}

function Countdown({ endsAtMs, totalMs }) {
  const leftMs = useTimeLeftMs(endsAtMs);
  return (
    <View role="timer" aria-label="Rest" style={styles.ring}>
      <Circle
        size={RING_DP}
        thickness={16}
        borderWidth={0}
        strokeCap="round"
        animated={false}
        progress={leftMs / totalMs}
        color={colors.onDark}
        unfilledColor={colors.onDarkLine}
      />
      <View style={styles.inside}>
        <AppText
          variant="hero"
          color={colors.onDark}
          allowFontScaling={false}
          testID="rest-seconds"
        >
          {Math.ceil(leftMs / 1000)}
        </AppText>
        <AppText variant="strong" color={colors.onDark}>
          seconds of rest
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md },
  ring: { alignItems: 'center', justifyContent: 'center' },
  inside: { position: 'absolute', alignItems: 'center' },
});
