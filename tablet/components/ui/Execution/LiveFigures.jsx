import { workTotals } from '@gym-station/core/workout';
import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { usePolled } from '../../../hooks/usePolled.js';
import { useWorkout } from '../../../hooks/useWorkout.js';
import { Card } from '../Card.jsx';
import { Stat } from '../Stat.jsx';

// As fast as a changing figure can still be read.
const WORK_REFRESH_MS = 200;

export function LiveFigures() {
  return (
    <Card style={styles.figures}>
      <LastRep />
      <RunningWork />
    </Card>
  );
}

function LastRep() {
  const rep = useWorkout(({ sets }) => sets.at(-1).reps.at(-1));
  return (
    <>
      <Stat label="Range" value={rep?.rangeCm.toFixed(1) ?? '–'} unit="cm" style={styles.figure} />
      <Stat
        label="Speed"
        value={rep?.meanSpeedMps.toFixed(2) ?? '–'}
        unit="m/s"
        style={styles.figure}
      />
    </>
  );
}

function RunningWork() {
  const { training } = useServices();
  const { totalWorkJ, kcal } = workTotals(usePolled(training.workJ, WORK_REFRESH_MS));
  return (
    <>
      <Stat label="Work" value={Math.round(totalWorkJ)} unit="J" style={styles.figure} />
      <Stat label="Energy, estimate" value={kcal.toFixed(2)} unit="kcal" style={styles.wide} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.sm, paddingVertical: space.md },
  wide: { flexBasis: 0, flexGrow: 1.3 },
  figure: { flexBasis: 0 },
});
