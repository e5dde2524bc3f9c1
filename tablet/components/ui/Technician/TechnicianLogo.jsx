import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { Wordmark } from '../Wordmark.jsx';

// Long enough that a member who leans on the screen does not find it.
const HOLD_MS = 1_000;
const HELD_SCALE = 0.88;
const FINGER_DRIFT_DP = 40;

/** The wordmark. It sinks while it is held, and then opens the technician's PIN pad. */
export function TechnicianLogo({ size }) {
  const { technician } = useServices();
  const { t } = useLocale();
  const scale = useSharedValue(1);
  const sinking = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .maxDistance(FINGER_DRIFT_DP)
    .onBegin(() => scale.set(withTiming(HELD_SCALE, { duration: HOLD_MS })))
    .onStart(() => technician.askForPin())
    .onFinalize(() => scale.set(withTiming(1)));

  return (
    <GestureDetector gesture={hold}>
      <Animated.View
        accessible
        role="button"
        aria-label={t('technician.holdLogo')}
        accessibilityActions={[{ name: 'longpress' }]}
        onAccessibilityAction={technician.askForPin}
        style={sinking}
      >
        <Wordmark size={size} />
      </Animated.View>
    </GestureDetector>
  );
}
