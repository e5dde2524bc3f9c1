import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useExercise } from '../../../hooks/useExercise.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { useDeferredWorkout } from '../../../hooks/useWorkout.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Guarded } from '../Guarded.jsx';

export function ExecutionHeader() {
  const { ownerName, isWaiting, state } = useDeferredWorkout();
  const canFinishSet = state === 'active' && !isWaiting;
  return <Bar ownerName={ownerName} isWaiting={isWaiting} canFinishSet={canFinishSet} />;
}

/** While a set waits, the member's name is the large one, so that a stranger cannot miss it. */
const Bar = memo(function Bar({ ownerName, isWaiting, canFinishSet }) {
  const { training, coach } = useServices();
  const { t } = useLocale();
  const isMuted = useStore(coach, (state) => state.isMuted);
  const { machineFunction } = useExercise();
  const asksWho = isWaiting && ownerName !== null;
  const small = { variant: 'label', color: colors.muted };

  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        <AppText
          {...(asksWho ? small : { variant: 'title' })}
          role="heading"
          aria-level={1}
          numberOfLines={1}
        >
          {machineFunction.name}
        </AppText>
        <AppText {...(asksWho ? { variant: 'figure' } : small)} numberOfLines={1} testID="owner">
          {ownerName ?? t('execution.anonymous')}
        </AppText>
      </View>
      <Guarded step={asksWho} style={[styles.choice, !asksWho && styles.atEnd]}>
        {asksWho && (
          <Button
            kind="secondary"
            icon="swap-horizontal"
            label={t('execution.notMe')}
            onPress={training.notMe}
          />
        )}
        {canFinishSet && (
          <Button
            kind="secondary"
            icon="checkmark-done"
            label={t('execution.finishSet')}
            onPress={training.finishSet}
          />
        )}
      </Guarded>
      <Button
        kind="secondary"
        iconOnly
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        label={isMuted ? t('execution.unmute') : t('execution.mute')}
        onPress={() => coach.setMuted(!isMuted)}
      />
      <Button kind="danger" icon="stop" label={t('execution.end')} onPress={training.end} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md, height: 68 },
  titles: { flexShrink: 1 },
  choice: { flexGrow: 1, alignItems: 'flex-start' },
  atEnd: { alignItems: 'flex-end' },
});
