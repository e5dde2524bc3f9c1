import { UNTOUCHED_TECHNICIAN_MS } from '@gym-station/core/limits';
import { useState } from 'react';
import { AppText } from '../components/ui/AppText.jsx';
import { Button } from '../components/ui/Button.jsx';
import { CalibratedValues } from '../components/ui/Calibration/CalibratedValues.jsx';
import { RawValues } from '../components/ui/Calibration/RawValues.jsx';
import { STEPS } from '../components/ui/Calibration/steps.js';
import { Dialog } from '../components/ui/Dialog.jsx';
import { Notice } from '../components/ui/Notice.jsx';
import { LastField } from '../components/ui/Technician/fields.jsx';
import { FormScreen } from '../components/ui/Technician/FormScreen.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useLocale } from '../hooks/useLocale.js';
import { useStore } from '../hooks/useStore.js';
import { useUntouched } from '../hooks/useUntouched.js';
import { CALIBRATION_STEPS } from '../services/technician/createCalibrator.js';
import { toast } from '../services/toast.js';

export function CalibrationScreen() {
  const { t, format } = useLocale();
  const { station, technician } = useServices();
  // Held here, since the screen is still drawn while it fades out.
  const [calibrator] = useState(technician.getState().calibrator);
  const [isLeaving, setIsLeaving] = useState(false);
  const { step, tare, isStartLost } = useStore(calibrator);
  const { config, machine } = useStore(station);
  useUntouched(UNTOUCHED_TECHNICIAN_MS, technician.pauseCalibration);

  const figure = STEPS[step].figureFor?.({ t, format });
  const doneCount = CALIBRATION_STEPS.indexOf(step);
  const steps = CALIBRATION_STEPS.map((each) => t(`calibration.step.${each}`));
  const cancel = () => (tare ? setIsLeaving(true) : technician.leaveCalibration());

  async function takeStep({ typed }) {
    await STEPS[step].submit(calibrator, figure?.read(typed).amount);
    if (step !== 'check') return;
    toast.success(t('calibration.saved'));
    technician.leaveCalibration();
  }

  return (
    <FormScreen
      key={step}
      title={t(`calibration.heading.${step}`)}
      subtitle={machine.name}
      progress={{ title: t('calibration.title'), steps, doneCount }}
      aside={<Button kind="quiet" label={t('common.cancel')} onPress={cancel} />}
      initialValues={{ typed: '' }}
      schema={figure?.schema}
      submitLabel={t(`calibration.submit.${step}`)}
      onSubmit={takeStep}
      onBack={doneCount > 0 ? calibrator.back : null}
    >
      {isStartLost && ['start', 'check'].includes(step) && (
        <Notice tone="warning" title={t(`calibration.startLost.${step}`)} />
      )}
      {!(isStartLost && step === 'check') && (
        <AppText variant="strong">
          {t(`calibration.instruction.${step}`, { name: calibrator.liftingFunction.name })}
        </AppText>
      )}
      {figure && (
        <LastField name="typed" label={figure.label} unit={figure.unit} inputMode="decimal" />
      )}
      {step === 'check' && <CalibratedValues calibrator={calibrator} />}
      <RawValues sensorName={config.sensorName} />
      {isLeaving && (
        <Dialog
          title={t('calibration.leave.ask')}
          message={t('calibration.leave.askDetail')}
          confirmLabel={t('calibration.leave.confirm')}
          onConfirm={technician.leaveCalibration}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </FormScreen>
  );
}
