import { UNTOUCHED_TECHNICIAN_MS } from '@gym-station/core/limits';
import { useEffect, useState } from 'react';
import { AppText } from '../components/ui/AppText.jsx';
import { Button } from '../components/ui/Button.jsx';
import { CalibratedValues } from '../components/ui/Calibration/CalibratedValues.jsx';
import { RawValues } from '../components/ui/Calibration/RawValues.jsx';
import { STEPS } from '../components/ui/Calibration/steps.js';
import { Dialog } from '../components/ui/Dialog.jsx';
import { Notice } from '../components/ui/Notice.jsx';
import { FormScreen } from '../components/ui/Technician/FormScreen.jsx';
import { LastField } from '../components/ui/Technician/LastField.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useStore } from '../hooks/useStore.js';
import { useUntouched } from '../hooks/useUntouched.js';
import { CALIBRATION_STEPS, createCalibrator } from '../services/technician/createCalibrator.js';
import { toast } from '../services/toast.js';

const LABELS = CALIBRATION_STEPS.map((step) => STEPS[step].label);

export function CalibrationScreen() {
  const services = useServices();
  const { station, technician } = services;
  const [calibrator] = useState(() => createCalibrator(services));
  const [isLeaving, setIsLeaving] = useState(false);
  const { step, isStartLost } = useStore(calibrator);
  const { config, machine } = useStore(station);
  useEffect(() => calibrator.watchSensor(), [calibrator]);
  useUntouched(UNTOUCHED_TECHNICIAN_MS, technician.close);

  const { title, instruction, field, submitLabel, submit } = STEPS[step];
  const doneCount = CALIBRATION_STEPS.indexOf(step);
  const isFirst = doneCount === 0;
  const isLast = step === CALIBRATION_STEPS.at(-1);
  const cancel = () => (isFirst ? technician.leaveCalibration() : setIsLeaving(true));

  async function takeStep({ amount }) {
    await submit(calibrator, amount);
    if (!isLast) return;
    toast.success('Calibration saved');
    technician.leaveCalibration();
  }

  return (
    <FormScreen
      key={step}
      title={title}
      subtitle={machine.name}
      progress={{ title: 'Calibration', steps: LABELS, doneCount }}
      aside={<Button kind="quiet" label="Cancel" onPress={cancel} />}
      initialValues={{ amount: '' }}
      schema={field?.schema}
      submitLabel={submitLabel}
      onSubmit={takeStep}
      onBack={isFirst ? undefined : calibrator.back}
    >
      {isStartLost && step === 'start' && (
        <Notice
          tone="warning"
          title="The sensor dropped out and lost count. Mark the start again."
        />
      )}
      <AppText variant="strong">{instruction(calibrator.liftingFunction)}</AppText>
      {field && (
        <LastField name="amount" label={field.label} unit={field.unit} inputMode="decimal" />
      )}
      {isLast && <CalibratedValues calibrator={calibrator} />}
      <RawValues sensorName={config.sensorName} />
      {isLeaving && (
        <Dialog
          title="Leave without saving?"
          message="These readings will be lost, and the machine stays as it was."
          confirmLabel="Leave"
          onConfirm={technician.leaveCalibration}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </FormScreen>
  );
}
