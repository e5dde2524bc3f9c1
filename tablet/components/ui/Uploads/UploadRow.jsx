import { format } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { plural } from '../../../utils/format.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';

function standingOf({ refusal, isStored }) {
  if (refusal?.code === 'tablet_revoked')
    return { isProblem: true, text: 'Set aside until the tablet is enrolled again.' };
  if (refusal) return { isProblem: true, text: `Set aside: ${refusal.message}` };
  if (!isStored)
    return { isProblem: true, text: 'Not stored: keep the app open until it uploads.' };
  return { isProblem: false, text: 'Waiting for the server.' };
}

/** One workout in the queue. It names nobody: the PIN gives no right to people's history. */
export function UploadRow({ entry }) {
  const { startedAt, totalReps, anonymous } = entry.session;
  const { isProblem, text } = standingOf(entry);
  const color = isProblem ? colors.coralDeep : colors.muted;
  const facts = [
    format(startedAt, 'd MMM, HH:mm'),
    plural(totalReps, 'rep'),
    anonymous ? 'anonymous' : 'logged in',
  ];
  return (
    <View style={styles.row}>
      <Icon name={isProblem ? 'alert-circle' : 'time-outline'} size={28} color={color} />
      <View style={styles.words}>
        <AppText variant="strong">{facts.join(' · ')}</AppText>
        <AppText variant="caption" color={color}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
