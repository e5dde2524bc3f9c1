import { planResult, topLoadKg } from '@gym-station/core/progress';
import { compareWithLast } from '@gym-station/core/workout';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { GradientPanel } from '../GradientPanel.jsx';
import { Stat } from '../Stat.jsx';
import { NewRecord, recordsSetBy } from './NewRecord.jsx';

// By their names in `compareWithLast`.
const TOTALS = {
  reps: { read: (session) => session.totalReps },
  sets: { read: (session) => session.sets.length },
  rangeCm: { read: (session) => session.avgRangeCm, decimals: 1, unit: 'cm' },
  workJ: { read: (session) => session.totalWorkJ, decimals: 2, unit: 'kJ', each: 1000 },
  kcal: { read: (session) => session.kcal, decimals: 2, unit: 'kcal' },
};

// The panel holds three rows of two.
const MOST_STATS = 6;

function describeChange({ t }, change, write) {
  const amount = write(Math.abs(change));
  if (amount === write(0)) return t('summary.change.none');
  return change > 0 ? t('summary.change.up', { amount }) : t('summary.change.down', { amount });
}

function describeTotals(locale, session, lastSession) {
  const change = lastSession && compareWithLast(session, lastSession);
  return Object.entries(TOTALS).map(([name, { read, decimals = 0, unit, each = 1 }]) => {
    const write = (amount) => locale.format.number(amount / each, decimals);
    return {
      label: locale.t(`summary.total.${name}`),
      value: write(read(session)),
      unit,
      caption: change && describeChange(locale, change[name], write),
    };
  });
}

function describeLoadChange(locale, session, lastSession) {
  const { t, format } = locale;
  const [loadKg, lastKg] = [session, lastSession].map(topLoadKg);
  if (loadKg === 0 || lastKg === 0) return null;
  return {
    label: t('summary.total.load'),
    value: format.loadAmount(loadKg),
    unit: format.weightUnit,
    caption: describeChange(locale, loadKg - lastKg, format.loadAmount),
  };
}

function describePlan({ t }, session) {
  const { plannedReps, doneReps, metTargets } = planResult(session);
  return {
    label: t('summary.plan.label'),
    value: doneReps,
    unit: t('summary.plan.ofReps', { count: plannedReps }),
    caption: metTargets ? t('summary.plan.met') : t('summary.plan.missed'),
  };
}

/** The workout's totals and their change since last time, under a new record or else the reps. */
export function Totals({ session, exercise, style }) {
  const locale = useLocale();
  const { isPortrait, isCompact } = useLayout();
  const { lastSession } = exercise;
  const records = recordsSetBy(session, exercise);
  const [reps, ...others] = describeTotals(locale, session, lastSession);
  const stats = [
    records.length > 0 && reps,
    session.planId && describePlan(locale, session),
    ...others,
    lastSession && describeLoadChange(locale, session, lastSession),
  ]
    .filter(Boolean)
    .slice(0, MOST_STATS);
  const leadStyle = isPortrait ? styles.leadBeside : styles.leadAbove;

  return (
    <GradientPanel
      style={[styles.panel, isPortrait ? styles.row : isCompact && styles.tight, style]}
    >
      {records.length > 0 ? (
        <NewRecord records={records} style={leadStyle} />
      ) : (
        <TotalReps
          {...reps}
          style={[leadStyle, isPortrait ? styles.lineBeside : styles.lineBelow]}
        />
      )}
      <View style={[styles.stats, isPortrait && styles.fill]}>
        {stats.map(({ caption, ...stat }) => (
          <Stat key={stat.label} {...stat} small={stats.length > 4} onDark style={styles.half}>
            {caption && (
              <AppText variant="caption" color={colors.onDark}>
                {caption}
              </AppText>
            )}
          </Stat>
        ))}
      </View>
    </GradientPanel>
  );
}

function TotalReps({ label, value, caption, style }) {
  return (
    <View role="group" aria-label={label} style={[styles.reps, style]}>
      <AppText variant="heading" color={colors.onDark}>
        {label}
      </AppText>
      <AppText variant="hero" color={colors.onDark}>
        {value}
      </AppText>
      {caption && (
        <AppText variant="strong" color={colors.onDark}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.md, gap: space.md - space.xs },
  tight: { paddingHorizontal: space.md },
  row: { flexDirection: 'row', gap: space.xl },
  fill: { flex: 1 },
  leadAbove: { flexGrow: 1 },
  leadBeside: { width: 320 },
  reps: { alignItems: 'center', justifyContent: 'center', borderColor: colors.onDarkLine },
  lineBelow: { borderBottomWidth: 1 },
  lineBeside: { borderRightWidth: 1, width: 260 },
  stats: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    rowGap: space.sm,
  },
  half: { flexGrow: 0, width: '50%', paddingLeft: space.xs },
});
