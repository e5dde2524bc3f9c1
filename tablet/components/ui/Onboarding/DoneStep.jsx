import { colors } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { Notice } from '../Notice.jsx';
import { FormScreen } from '../Technician/FormScreen.jsx';

export function DoneStep({ frame }) {
  const { station, technician } = useServices();
  const { config, machine, calibration } = useStore(station);
  const calibrate = {
    label: calibration ? 'Calibrate again' : 'Calibrate now',
    onPress: technician.openCalibration,
  };
  const leave = { label: calibration ? 'Done' : 'Later', onPress: technician.close };
  const [main, other] = calibration ? [leave, calibrate] : [calibrate, leave];

  return (
    <FormScreen
      {...frame}
      title="The tablet is enrolled"
      subtitle={config.gymName}
      submitLabel={main.label}
      onSubmit={main.onPress}
      otherAction={<Button kind="secondary" {...other} />}
    >
      <Notice
        tone="success"
        title={machine.name}
        detail={`Paired with ${config.sensorName}. The admin is signed out.`}
      />
      <AppText color={colors.muted}>
        {calibration
          ? 'This machine’s calibration was made for this sensor, so it is ready to train on.'
          : 'Nobody can train here until the machine is calibrated. That takes a few minutes, a known weight and a tape measure.'}
      </AppText>
    </FormScreen>
  );
}
