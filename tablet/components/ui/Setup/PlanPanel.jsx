import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { formatKg, plural } from '../../../utils/format.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { GradientPanel } from '../GradientPanel.jsx';

/** The plan in words, and Start. */
export function PlanPanel({ plan, canStart, onStart }) {
  const { targetSets, targetReps, restS, loadKg } = plan;
  const details = [
    loadKg ? formatKg(loadKg) : 'Measured load',
    targetSets > 1 && `${restS} s rest between sets`,
  ];
  return (
    <GradientPanel style={styles.panel}>
      <View style={styles.words}>
        <AppText variant="title" color={colors.onDark}>
          {plural(targetSets, 'set')} of {plural(targetReps, 'rep')}
        </AppText>
        <AppText variant="strong" color={colors.onDark}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Button
        large
        icon="play"
        label="Start"
        disabled={!canStart}
        onPress={onStart}
        style={styles.start}
      />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
  start: { width: '34%', minHeight: 88 },
});
