import { round } from '@gym-station/core/numbers';
import { compareWithLast } from '@gym-station/core/workout';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { AppText } from '../AppText.jsx';
import { GradientPanel } from '../GradientPanel.jsx';
import { Stat } from '../Stat.jsx';

function describeChange(change, decimals) {
  const shown = round(change, decimals);
  if (shown === 0) return 'Same as last time';
  return `${shown > 0 ? '+' : '−'}${Math.abs(shown).toFixed(decimals)} on last time`;
}

export function Totals({ session, lastSession }) {
  const { isPortrait } = useLayout();
  const change = lastSession && compareWithLast(session, lastSession);
  const totals = [
    { label: 'Total reps', value: session.totalReps, change: change?.reps, decimals: 0 },
    { label: 'Sets', value: session.sets.length, change: change?.sets, decimals: 0 },
    {
      label: 'Average range',
      value: session.avgRangeCm,
      change: change?.rangeCm,
      decimals: 1,
      unit: 'cm',
    },
    {
      label: 'Total work',
      value: session.totalWorkJ / 1000,
      change: change && change.workJ / 1000,
      decimals: 2,
      unit: 'kJ',
    },
    {
      label: 'Energy, estimate',
      value: session.kcal,
      change: change?.kcal,
      decimals: 2,
      unit: 'kcal',
    },
  ];

  return (
    <GradientPanel style={styles.totals}>
      {totals.map(({ value, change: difference, decimals, ...stat }) => (
        <Stat
          key={stat.label}
          {...stat}
          onDark
          value={value.toFixed(decimals)}
          style={isPortrait && styles.third}
        >
          {change && (
            <AppText variant="caption" color={colors.onDark}>
              {describeChange(difference, decimals)}
            </AppText>
          )}
        </Stat>
      ))}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, paddingVertical: space.md },
  third: { flexGrow: 0, width: '33%' },
});
