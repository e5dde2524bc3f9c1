import { memo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space, target } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useDeferredWorkout } from '../../../hooks/useWorkout.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Guarded } from '../Guarded.jsx';
import { Icon } from '../Icon.jsx';
import { describeSet } from '../Setup/wording.js';

/** The sets that are done, then those to come, and a way to add one. */
export function SetList() {
  const { t } = useLocale();
  const { state, sets, plan, canAddSet } = useDeferredWorkout();
  const scroller = useRef(null);
  const done = state === 'active' ? sets.slice(0, -1) : sets;
  const show = ({ nativeEvent }) => scroller.current?.scrollTo({ x: nativeEvent.layout.x });

  return (
    <View style={styles.row}>
      <ScrollView ref={scroller} horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
        <View role="list" aria-label={t('execution.earlierSets')} style={styles.row}>
          {done.map((set) => (
            <View key={set.number} role="listitem" onLayout={show}>
              <DoneSet set={set} />
            </View>
          ))}
        </View>
        <SetsToCome plannedSets={plan.sets} doneCount={done.length} />
      </ScrollView>
      <AddSet setCount={plan.sets.length} canAddSet={canAddSet} />
    </View>
  );
}

const DoneSet = memo(function DoneSet({ set: { number, parts } }) {
  const locale = useLocale();
  const { t, format } = locale;
  const describeWhole = ({ reps, avgRangeCm, loadKg }) =>
    [
      describeSet(locale, { reps: reps.length, loadKg: null }),
      format.cm(avgRangeCm),
      loadKg && format.load(loadKg),
    ]
      .filter(Boolean)
      .join(' · ');
  const describePart = ({ reps, loadKg }) => describeSet(locale, { reps: reps.length, loadKg });

  return (
    <View style={[styles.set, styles.done]}>
      <Icon name="checkmark-circle" color={colors.green} />
      <AppText variant="strong">{t('execution.set', { number })}</AppText>
      <AppText color={colors.muted}>
        {parts.map(parts.length > 1 ? describePart : describeWhole).join(' + ')}
      </AppText>
    </View>
  );
});

const SetsToCome = memo(function SetsToCome({ plannedSets, doneCount }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <View role="list" aria-label={t('execution.setsToCome')} style={styles.row}>
      {plannedSets.slice(doneCount).map((planned, position) => (
        <View key={position} role="listitem" style={styles.set}>
          <AppText variant="strong" color={colors.muted}>
            {t('execution.set', { number: doneCount + position + 1 })}
          </AppText>
          <AppText color={colors.muted}>{describeSet(locale, planned)}</AppText>
        </View>
      ))}
    </View>
  );
});

const AddSet = memo(function AddSet({ setCount, canAddSet }) {
  const { training } = useServices();
  const { t } = useLocale();
  return (
    <Guarded step={setCount} style={styles.add}>
      <Button
        kind="secondary"
        icon="add"
        label={t('execution.addSet')}
        disabled={!canAddSet}
        onPress={training.addSet}
      />
    </Guarded>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  set: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    height: target.regular,
    marginRight: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  done: { backgroundColor: colors.card },
  add: { marginLeft: space.md },
});
