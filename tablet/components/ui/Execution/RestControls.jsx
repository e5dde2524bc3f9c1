import { EXTRA_REST_S } from '@gym-station/core/limits';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { colors, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useTimeLeftMs } from '../../../hooks/usePolled.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { Guarded } from '../Guarded.jsx';
import { LoadStepper } from '../Setup/LoadStepper.jsx';
import { GAP_DP } from './sizes.js';

const RING_DP = { compact: 192, roomy: 224 };

/** The countdown with its two buttons, and the load for the next set. */
export function RestControls({ workout: { sets, next, restEndsAtMs, restMs } }) {
  const { training } = useServices();
  const { t } = useLocale();
  // Skip finishes what is being typed. The end of rest does not, since it can fall between digits.
  const typed = useRef(null);

  function skip() {
    if (typed.current && !typed.current.problem) training.enterLoad(typed.current.loadKg);
    training.skipRest();
  }

  return (
    <Guarded style={styles.row}>
      <Card style={styles.rest}>
        <Countdown endsAtMs={restEndsAtMs} totalMs={restMs} />
        <View style={styles.buttons}>
          <Button large icon="play-skip-forward" label={t('execution.skip')} onPress={skip} />
          <Button
            kind="secondary"
            label={t('execution.extendRest', { seconds: EXTRA_REST_S })}
            onPress={training.extendRest}
          />
        </View>
      </Card>
      <LoadStepper
        small
        title={t('execution.nextLoad')}
        loadKg={next.enteredKg}
        measuredKg={next.targetLoadKg ?? sets.at(-1).loadKg}
        onTyping={(reading) => (typed.current = reading)}
        onChange={training.enterLoad}
      />
    </Guarded>
  );
}

function Countdown({ endsAtMs, totalMs }) {
  const { t } = useLocale();
  const { isCompact, isPortrait } = useLayout();
  // The clock is read on a beat, so just after a restart it is a little behind.
  const leftMs = Math.min(totalMs, useTimeLeftMs(endsAtMs));
  return (
    <View role="timer" aria-label={t('execution.rest')} style={styles.ring}>
      <Circle
        size={isCompact && !isPortrait ? RING_DP.compact : RING_DP.roomy}
        thickness={12}
        borderWidth={0}
        strokeCap="round"
        animated={false}
        progress={leftMs / totalMs}
        color={colors.ocean}
        unfilledColor={colors.line}
      />
      <View style={styles.inside}>
        <AppText
          variant={leftMs > 99_000 ? 'display' : 'hero'}
          allowFontScaling={false}
          testID="rest-seconds"
        >
          {Math.ceil(leftMs / 1000)}
        </AppText>
        <AppText variant="label" color={colors.muted} allowFontScaling={false} style={styles.unit}>
          {t('execution.secondsOfRest')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP_DP },
  rest: {
    flex: 1.65,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    padding: space.md,
  },
  buttons: { flex: 1, maxWidth: 220, gap: space.md },
  ring: { alignItems: 'center', justifyContent: 'center' },
  inside: { position: 'absolute', alignItems: 'center', paddingBottom: space.md },
  unit: { marginTop: -space.sm },
});
