import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useDeferredWorkout } from '../../../hooks/useWorkout.js';
import { AppText } from '../AppText.jsx';

export function SetProgress() {
  const { sets, plan, state } = useDeferredWorkout();
  const { number, kind } = sets.at(-1);
  return (
    <Progress number={number} kind={kind} total={plan.sets.length} isDone={state !== 'active'} />
  );
}

/** Which set this is, over one segment for each set of the plan. */
const Progress = memo(function Progress({ number, kind, total, isDone }) {
  const { t } = useLocale();
  return (
    <View style={styles.progress}>
      <AppText variant="title" color={colors.onDark} role="heading" aria-level={2} align="center">
        {isDone ? t('execution.setDone', { number }) : t('execution.setOf', { number, total })}
      </AppText>
      <View style={styles.segments}>
        {Array.from({ length: total }, (_, position) => (
          <View key={position} style={[styles.segment, position < number && styles.lit]} />
        ))}
      </View>
      {kind !== 'work' && (
        <AppText variant="heading" color={colors.onDark} align="center">
          {t(`common.setKind.${kind}`)}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  progress: { gap: space.sm },
  segments: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.onDarkLine },
  lit: { backgroundColor: colors.onDark },
});
