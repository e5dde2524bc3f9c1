import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { Chip } from '../Chip.jsx';

const CHIPS = {
  full_range: { label: 'Full range', tone: 'success' },
  short_range: { label: 'Short range', tone: 'warning', icon: 'resize' },
  too_fast: { label: 'Too fast', tone: 'warning', icon: 'speedometer' },
  steady: { label: 'Steady', tone: 'success', icon: 'pulse' },
};

// One chip from each pair; a correction comes before praise.
const PAIRS = [
  ['short_range', 'full_range'],
  ['too_fast', 'steady'],
];

export function FeedbackChips({ feedback }) {
  if (!feedback) {
    return (
      <View style={styles.chips}>
        <AppText variant="strong" color={colors.onDark} align="center">
          Begin when you are ready.{'\n'}The machine does the counting.
        </AppText>
      </View>
    );
  }
  const codes = PAIRS.map((pair) => pair.find((code) => feedback.includes(code)));
  return (
    <View role="status" aria-label="Last rep" style={styles.chips}>
      {codes.map(
        (code, pair) => code && <Chip key={pair} large {...CHIPS[code]} style={styles.chip} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { height: 120, justifyContent: 'flex-start', gap: space.sm },
  chip: { height: 56, justifyContent: 'center' },
});
