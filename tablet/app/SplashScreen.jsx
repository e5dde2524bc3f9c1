import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText.jsx';
import { GradientPanel } from '../components/ui/GradientPanel.jsx';
import { Notice } from '../components/ui/Notice.jsx';
import { PlateRings } from '../components/ui/PlateRings.jsx';
import { Screen } from '../components/ui/Screen.jsx';
import { BluetoothBlocked, isBlocked } from '../components/ui/Technician/BluetoothBlocked.jsx';
import { SensorChip } from '../components/ui/Technician/SensorChip.jsx';
import { TechnicianLogo } from '../components/ui/Technician/TechnicianLogo.jsx';
import { colors, radius, space } from '../constants/theme.js';
import { useServices } from '../context/ServicesContext.jsx';
import { useLocale } from '../hooks/useLocale.js';
import { useSensorState } from '../hooks/useSensorState.js';
import { useStore } from '../hooks/useStore.js';

export function SplashScreen() {
  const { config, machine, retirement } = useStore(useServices().station);
  if (!config) return null;

  return (
    <Screen style={styles.page}>
      <View style={styles.logo}>
        <TechnicianLogo size={72} />
      </View>
      <GradientPanel style={styles.panel}>
        <PlateRings />
        <View style={styles.names}>
          <AppText
            variant="figure"
            role="heading"
            aria-level={1}
            color={colors.onDark}
            align="center"
          >
            {machine.name}
          </AppText>
          <AppText variant="heading" color={colors.onDark} align="center">
            {machine.gym.name}
          </AppText>
        </View>
        <View style={styles.sensor}>
          <StationState sensor={config.sensorName} retirement={retirement} />
        </View>
      </GradientPanel>
    </Screen>
  );
}

function StationState({ sensor, retirement }) {
  const { t } = useLocale();
  const { status } = useSensorState();
  if (retirement) {
    const reason = t(`technician.problem.${retirement}`);
    return <Notice tone="warning" title={t('splash.outOfService')} detail={reason} />;
  }
  if (isBlocked(status)) return <BluetoothBlocked status={status} />;
  return (
    <View role="status" style={styles.link}>
      <SensorChip large />
      <AppText color={colors.onDark} align="center">
        {status === 'lost' ? t('splash.sensorLost', { sensor }) : t('splash.sensor', { sensor })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: space.lg },
  logo: { alignSelf: 'center', marginVertical: space.xl },
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    borderRadius: radius.dialog,
    overflow: 'hidden',
  },
  names: { width: '100%', maxWidth: 960, gap: space.sm },
  // Its height is kept, so that nothing jumps as the state changes.
  sensor: { width: '100%', maxWidth: 760, minHeight: 120 },
  link: { alignItems: 'center', gap: space.md },
});
