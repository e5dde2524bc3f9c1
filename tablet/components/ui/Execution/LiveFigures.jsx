import { workTotals } from '@gym-station/core/workout';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { usePolled } from '../../../hooks/usePolled.js';
import { Card } from '../Card.jsx';
import { Stat } from '../Stat.jsx';
import { RepBars } from './RepBars.jsx';

// As fast as a changing figure can still be read.
const WORK_REFRESH_MS = 200;

/** The last rep's figures and the running work, under the range of each rep if there is room. */
export const LiveFigures = memo(function LiveFigures({ set, hasBars, fills }) {
  const rep = set.reps.at(-1);
  return (
    <Card style={[styles.card, fills && styles.fill]}>
      {hasBars && (
        <View style={styles.row}>
          <Figure name="range" value={rep?.rangeCm} decimals={1} unit="cm" style={styles.range} />
          <RepBars reps={set.reps} targetReps={set.targetReps} />
        </View>
      )}
      <View style={styles.row}>
        <Figure name="speed" value={rep?.meanSpeedMps} decimals={2} unit="m/s" />
        <Figure name="speedLoss" value={set.speedLossPercent} unit="%" style={styles.wide} />
        <RunningWork />
      </View>
    </Card>
  );
});

const RunningWork = memo(function RunningWork() {
  const { training } = useServices();
  const { totalWorkJ, kcal } = workTotals(usePolled(training.workJ, WORK_REFRESH_MS));
  return (
    <>
      <Figure name="work" value={totalWorkJ} unit="J" />
      <Figure name="energy" value={kcal} decimals={2} unit="kcal" style={styles.wide} />
    </>
  );
});

function Figure({ name, value = null, decimals, unit, style = styles.narrow }) {
  const { t, format } = useLocale();
  const shown = value === null ? '–' : format.number(value, decimals);
  return (
    <Stat small label={t(`execution.figure.${name}`)} value={shown} unit={unit} style={style} />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm + space.xs, gap: space.sm },
  fill: { flexGrow: 1, justifyContent: 'space-evenly', paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  range: { flexGrow: 0, width: '22%' },
  narrow: { width: '22%' },
  wide: { width: '28%' },
});
