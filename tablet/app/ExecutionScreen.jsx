import { StyleSheet, View } from 'react-native';
import { CounterPanel } from '../components/ui/Execution/CounterPanel.jsx';
import { ExecutionHeader } from '../components/ui/Execution/ExecutionHeader.jsx';
import { GAP_DP } from '../components/ui/Execution/sizes.js';
import { SetDetails } from '../components/ui/Execution/SetDetails.jsx';
import { SetList } from '../components/ui/Execution/SetList.jsx';
import { GradientPanel } from '../components/ui/GradientPanel.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { space } from '../constants/theme.js';
import { useLayout } from '../hooks/useLayout.js';

/**
 * Each part follows the workout by itself, so a rep redraws only what it changed. The counter
 * stays where it is through rest, since a lifter may go on past the target.
 */
export function ExecutionScreen() {
  const { isPortrait } = useLayout();

  return (
    <Screen header={<ExecutionHeader />} footer={<SetList />} style={styles.screen}>
      <View style={[styles.body, !isPortrait && styles.row]}>
        <GradientPanel style={isPortrait ? styles.above : styles.beside}>
          <CounterPanel />
        </GradientPanel>
        <View testID="set-details" style={[styles.body, !isPortrait && styles.details]}>
          <SetDetails />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { paddingVertical: space.sm },
  body: { flexGrow: 1, gap: GAP_DP },
  row: { flexDirection: 'row' },
  beside: { width: '32%', padding: space.md },
  above: { height: 340, paddingVertical: space.md },
  details: { flex: 1 },
});
