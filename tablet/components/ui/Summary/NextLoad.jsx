import { suggestNextLoad } from '@gym-station/core/progress';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, target } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';

/** The load to try next time, if this workout earned a step up. It changes no plan. */
export function NextLoad({ session, exercise: { records, knownLoadsKg } }) {
  const { t, format } = useLocale();
  const next = suggestNextLoad(session, {
    usualRangeCm: records?.usualRangeCm,
    knownLoadsKg,
    weightUnit: format.weightUnit,
  });
  if (!next) return null;

  return (
    <View role="group" aria-label={t('summary.next.label')} style={styles.next}>
      <Icon name="trending-up" size={32} color={colors.blueDeep} />
      <View style={styles.words}>
        <AppText variant="heading" color={colors.blueDeep}>
          {next.loadKg
            ? t('summary.next.load', { load: format.load(next.loadKg) })
            : t('summary.next.plate')}
        </AppText>
        <AppText variant="caption" color={colors.blueDeep}>
          {t('summary.next.why')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md - space.xs,
    minHeight: target.large,
    paddingHorizontal: space.md,
    backgroundColor: colors.blueTint,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
