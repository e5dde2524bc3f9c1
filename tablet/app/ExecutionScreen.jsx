import { StyleSheet, View } from 'react-native';
import { CounterPanel } from '../components/ui/Execution/CounterPanel.jsx';
import { EarlierSets } from '../components/ui/Execution/EarlierSets.jsx';
import { ExecutionHeader } from '../components/ui/Execution/ExecutionHeader.jsx';
import { LiveChart } from '../components/ui/Execution/LiveChart.jsx';
import { LiveFigures } from '../components/ui/Execution/LiveFigures.jsx';
import { NextSet } from '../components/ui/Execution/NextSet.jsx';
import { RepBars } from '../components/ui/Execution/RepBars.jsx';
import { RestPanel } from '../components/ui/Execution/RestPanel.jsx';
import { SensorNotices } from '../components/ui/Execution/SensorNotices.jsx';
import { GradientPanel } from '../components/ui/GradientPanel.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { space } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';
import { useWorkout } from '../hooks/useWorkout.js';

/** Each part follows its own slice of the workout, so a rep redraws only what it changed. */
export function ExecutionScreen() {
  const isResting = useWorkout(({ state }) => state === 'resting');
  const { isPortrait } = useLayout();

  return (
    <Screen header={<ExecutionHeader />}>
      <View style={[styles.body, !isPortrait && styles.row]}>
        <GradientPanel style={isPortrait ? styles.above : styles.beside}>
          {isResting ? <RestPanel /> : <CounterPanel />}
        </GradientPanel>
        <View style={[styles.body, !isPortrait && styles.details]}>
          <SensorNotices />
          {isResting ? <NextSet /> : <LiveChart />}
          <RepBars />
          <LiveFigures />
        </View>
      </View>
      <EarlierSets />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.md },
  row: { flexDirection: 'row' },
  beside: { width: '33%' },
  above: { height: 340 },
  details: { flex: 1 },
});
