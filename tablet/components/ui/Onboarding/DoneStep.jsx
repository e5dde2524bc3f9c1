import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Icon } from '../Icon.jsx';
import { Notice } from '../Notice.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';

export function DoneStep({ frame }) {
  const { t } = useLocale();
  const { station, technician } = useServices();
  const { config, machine, calibration } = useStore(station);
  const calibrate = {
    label: calibration ? t('onboarding.done.calibrateAgain') : t('onboarding.done.calibrateNow'),
    onPress: technician.openCalibration,
  };
  const leave = {
    label: calibration ? t('common.done') : t('onboarding.done.later'),
    onPress: technician.close,
  };
  const [main, other] = calibration ? [leave, calibrate] : [calibrate, leave];

  return (
    <FormScreen
      {...frame}
      title={t('onboarding.done.title')}
      subtitle={machine.gym.name}
      submitLabel={main.label}
      onSubmit={main.onPress}
      onBack={null}
      otherAction={<Button kind="secondary" {...other} />}
      pinned={
        calibration ? (
          <Notice tone="success" title={t('onboarding.done.ready')} />
        ) : (
          <Notice title={t('onboarding.done.needsCalibration')} />
        )
      }
    >
      <View style={styles.station}>
        <Icon name="checkmark-circle" color={colors.green} size={96} />
        <AppText variant="title" align="center">
          {machine.name}
        </AppText>
        <AppText variant="strong" align="center">
          {machine.functions.map(({ name }) => name).join(' · ')}
        </AppText>
        <AppText color={colors.muted} align="center">
          {t('onboarding.done.paired', { sensor: config.sensorName })}
        </AppText>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  station: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
