import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useSize } from '../../../hooks/useSize.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { Chip } from '../Chip.jsx';
import { lookOf } from './verdicts.js';

const CHIP_DP = 44;
const MOST_CHIPS = 3;

/** One code each for the range, the pace and the control. A correction comes before praise. */
function chipsFor({ feedback, tempo }) {
  const firstOf = (...codes) => codes.find((code) => feedback.includes(code));
  return [
    firstOf('short_range', 'full_range'),
    firstOf('too_fast', 'steady'),
    firstOf('dropped') ?? tempo,
  ].filter(Boolean);
}

/** They float in room for all of them, so that new chips move nothing else. */
export function FeedbackChips() {
  const { t } = useLocale();
  const [room, onLayout] = useSize();
  return (
    <View style={styles.room} onLayout={onLayout}>
      <View
        role="status"
        aria-label={t('execution.lastRep')}
        testID="chips"
        style={[styles.chips, room]}
      >
        <Verdicts />
      </View>
    </View>
  );
}

function Verdicts() {
  const rep = useWorkout(({ sets }) => sets.at(-1).reps.at(-1));
  return rep && chipsFor(rep).map((code, position) => <Verdict key={position} code={code} />);
}

/** Praise sinks into the panel, so that only a correction draws the eye. */
const Verdict = memo(function Verdict({ code }) {
  const { t } = useLocale();
  const { tone, icon } = lookOf(code);
  return (
    <Chip
      large
      tone={tone === 'success' ? 'successOnDark' : tone}
      icon={icon}
      label={t(`execution.chip.${code}`)}
      style={styles.chip}
    />
  );
});

const styles = StyleSheet.create({
  room: { height: MOST_CHIPS * (CHIP_DP + space.sm) - space.sm },
  chips: { position: 'absolute', overflow: 'hidden', justifyContent: 'flex-end', gap: space.sm },
  chip: { height: CHIP_DP, justifyContent: 'center', paddingVertical: 0 },
});
