import { bestsOf, newRecords } from '@gym-station/core/progress';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { describeSet } from '../Setup/wording.js';

const STARS = [
  { size: 28, place: { top: 2, left: 4 } },
  { size: 14, place: { top: 26, left: 34 } },
  { size: 20, place: { top: -2, right: 24 } },
  { size: 16, place: { top: 22, right: 2 } },
];
const LONGEST_LARGE_FIGURE = 12;

/** The records that a member's session set, each as `{ name, best, before }`. */
export function recordsSetBy(session, { user, records, lastSession }) {
  // A history with no records comes from an older server, which cannot say what there is to beat.
  if (!user || (lastSession && !records)) return [];
  const bests = bestsOf(session, records?.usualRangeCm);
  return newRecords(bests, records).map((name) => ({
    name,
    best: bests[name],
    before: records?.[name],
  }));
}

/** The first of `records` large, and any second under it. */
export function NewRecord({ records: [main, other], style }) {
  const locale = useLocale();
  const { t, format } = locale;
  const figureOf = (best) =>
    'reps' in best ? describeSet(locale, best) : format.load(best.oneRepMaxKg, 1);
  const figure = figureOf(main.best);

  return (
    <View role="group" aria-label={t('summary.record.label')} style={[styles.record, style]}>
      {STARS.map(({ size, place }) => (
        <View key={size} style={[styles.star, place]}>
          <Icon name="star" size={size} color={colors.gold} />
        </View>
      ))}
      <AppText variant="title" color={colors.onDark} align="center">
        {t('summary.record.title')}
      </AppText>
      <View style={styles.well}>
        <AppText variant="label" color={colors.onDark} align="center">
          {t(`summary.record.name.${main.name}`)}
        </AppText>
        <AppText
          variant={figure.length <= LONGEST_LARGE_FIGURE ? 'figure' : 'title'}
          color={colors.gold}
        >
          {figure}
        </AppText>
        <AppText variant="caption" color={colors.onDark} align="center">
          {main.before
            ? t('summary.record.before', { figure: figureOf(main.before) })
            : t('summary.record.first')}
        </AppText>
        {other && (
          <AppText variant="caption" color={colors.onDark} align="center">
            {t('summary.record.estimate', { load: figureOf(other.best) })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  record: { gap: space.sm },
  star: { position: 'absolute' },
  well: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    backgroundColor: colors.onDarkWell,
    borderRadius: radius.dialog,
    borderWidth: 2,
    borderColor: colors.onDarkLine,
  },
});
