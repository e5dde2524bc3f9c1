import { colors } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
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
    >
      <Notice
        tone="success"
        title={machine.name}
        detail={t('onboarding.done.paired', { sensor: config.sensorName })}
      />
      <AppText color={colors.muted}>
        {calibration ? t('onboarding.done.ready') : t('onboarding.done.needsCalibration')}
      </AppText>
    </FormScreen>
  );
}
