import { workTotals } from '@gym-station/core/workout';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { usePolled } from '../../../hooks/usePolled.js';
import { Card } from '../Card.jsx';
import { Stat } from '../Stat.jsx';
import { RepBars } from './RepBars.jsx';

// As fast as a changing figure can still be read.
const WORK_REFRESH_MS = 200;

/** The range of each rep, then the last rep's speed and the running work. A brief one is one row. */
export const LiveFigures = memo(function LiveFigures({ set, fills, isBrief }) {
  const rep = set.reps.at(-1);
  return (
    <Card style={[styles.card, fills && styles.fill]}>
      <View style={styles.row}>
        <Figure name="range" value={rep?.rangeCm} decimals={1} unit="cm" />
        <RepBars reps={set.reps} targetReps={set.targetReps} />
        {isBrief && <RunningWork />}
      </View>
      {!isBrief && (
        <>
          <View style={styles.rule} />
          <View style={styles.row}>
            <Figure name="speed" value={rep?.meanSpeedMps} decimals={2} unit="m/s" />
            <Figure name="speedLoss" value={set.speedLossPercent} unit="%" />
            <RunningWork />
          </View>
        </>
      )}
    </Card>
  );
});

const RunningWork = memo(function RunningWork() {
  const { training } = useServices();
  const { totalWorkJ, kcal } = workTotals(usePolled(training.workJ, WORK_REFRESH_MS));
  return (
    <>
      <Figure name="work" value={totalWorkJ} unit="J" />
      <Figure name="energy" value={kcal} decimals={2} unit="kcal" />
    </>
  );
});

function Figure({ name, value = null, decimals, unit }) {
  const { t, format } = useLocale();
  const label = t(`execution.figure.${name}`);
  const shown = value === null ? '–' : format.number(value, decimals);
  return <Stat small label={label} value={shown} unit={unit} style={styles.figure} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm + space.xs, gap: space.sm },
  fill: { flexGrow: 1, justifyContent: 'space-evenly', paddingVertical: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.md,
  },
  rule: { height: 1, backgroundColor: colors.line },
  // Wide enough for any likely value, so that a new digit moves nothing.
  figure: { flexGrow: 0, minWidth: 116 },
});
