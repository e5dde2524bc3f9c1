import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { BluetoothBlocked, isBlocked } from '../components/ui/Technician/BluetoothBlocked.jsx';
import { SensorChip } from '../components/ui/Technician/SensorChip.jsx';
import { TechnicianLogo } from '../components/ui/Technician/TechnicianLogo.jsx';
import { colors, space } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.jsx';
import { useSensorState } from '../hooks/useSensorState.js';
import { useStore } from '../hooks/useStore.js';

export function SplashScreen() {
  const { config, machine } = useStore(useServices().station);
  const { status } = useSensorState();
  if (!config) return null;

  return (
    <Screen style={styles.page}>
      <TechnicianLogo size={72} />
      <View style={styles.names}>
        <AppText variant="figure" role="heading" aria-level={1} align="center">
          {machine.name}
        </AppText>
        <AppText variant="heading" color={colors.muted} align="center">
          {config.gymName}
        </AppText>
      </View>
      <View style={styles.sensor}>
        {isBlocked(status) ? (
          <BluetoothBlocked status={status} />
        ) : (
          <View role="status" style={styles.link}>
            <SensorChip large />
            <AppText color={colors.muted} align="center">
              {status === 'lost'
                ? `Sensor ${config.sensorName} does not answer. Ask the staff to check its power.`
                : `Sensor ${config.sensorName}`}
            </AppText>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', gap: space.xxl },
  names: { width: '100%', maxWidth: 960, gap: space.sm },
  // Its height is kept, so that the logo stays under a technician's finger as the state changes.
  sensor: { width: '100%', maxWidth: 760, minHeight: 120 },
  link: { alignItems: 'center', gap: space.md },
});
