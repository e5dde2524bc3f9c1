import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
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

export function FeedbackChips({ feedback, large = false }) {
  const codes = PAIRS.map((pair) => pair.find((code) => feedback.includes(code))).filter(Boolean);
  return (
    <View role="status" aria-label="Last rep" style={[styles.chips, !large && styles.row]}>
      {codes.map((code, position) => (
        <Chip key={position} large={large} {...CHIPS[code]} style={large && styles.large} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm },
  row: { flexDirection: 'row' },
  large: { height: 56, justifyContent: 'center' },
});
