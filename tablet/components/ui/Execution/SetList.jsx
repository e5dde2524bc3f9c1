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
import { GAP_DP } from './sizes.js';

/** The sets that are done, then those to come, and a way to add one. */
export function SetList() {
  const { t } = useLocale();
  const { state, sets, plan, canAddSet } = useDeferredWorkout();
  const scroller = useRef(null);
  const doneCount = sets.length - (state === 'active' ? 1 : 0);

  return (
    <View style={styles.row}>
      <ScrollView ref={scroller} horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
        <View role="list" aria-label={t('execution.sets')} style={styles.row}>
          {plan.sets.map((planned, position) =>
            position < doneCount ? (
              <DoneSet key={position} set={sets[position]} scroller={scroller} />
            ) : (
              <SetToCome
                key={position}
                number={position + 1}
                planned={planned}
                isNext={position === doneCount}
              />
            ),
          )}
        </View>
      </ScrollView>
      <AddSet setCount={plan.sets.length} canAddSet={canAddSet} />
    </View>
  );
}

const DoneSet = memo(function DoneSet({ set: { number, parts }, scroller }) {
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

  const scrollHere = ({ nativeEvent }) => scroller.current?.scrollTo({ x: nativeEvent.layout.x });

  return (
    <View role="listitem" onLayout={scrollHere} style={[styles.set, styles.done]}>
      <Icon name="checkmark-circle" color={colors.green} />
      <AppText variant="strong">{t('execution.set', { number })}</AppText>
      <AppText color={colors.muted}>
        {parts.map(parts.length > 1 ? describePart : describeWhole).join(' + ')}
      </AppText>
    </View>
  );
});

const SetToCome = memo(function SetToCome({ number, planned, isNext }) {
  const locale = useLocale();
  const { t } = locale;
  const color = isNext ? colors.blueDeep : colors.muted;
  return (
    <View role="listitem" style={[styles.set, isNext && styles.next]}>
      <AppText variant="strong" color={color}>
        {t('execution.set', { number })}
      </AppText>
      <AppText color={color}>{describeSet(locale, planned)}</AppText>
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
    gap: GAP_DP,
    height: target.regular,
    marginRight: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  done: { backgroundColor: colors.card },
  next: { backgroundColor: colors.blueTint, borderColor: colors.blueSoft },
  add: { marginLeft: space.md },
});
