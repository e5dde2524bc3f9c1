import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { useQuestion } from '../../../hooks/useQuestion.js';
import { Dialog } from '../Dialog.jsx';
import { SensorForm } from '../Technician/SensorForm.jsx';

export function PairForm({ state: { config, calibration }, onClose }) {
  const { t } = useLocale();
  const { station, technician } = useServices();
  const [question, ask] = useQuestion();

  async function pair({ sensor }) {
    await technician.verifySensor(sensor);
    const stopsTraining = calibration !== null && !station.hasCalibrationFor(sensor);
    if (stopsTraining && !(await ask(sensor))) return;
    await station.pairSensor(sensor);
    onClose();
  }

  return (
    <>
      <SensorForm
        subtitle={t('admin.pair.now', { sensor: config.sensorName })}
        submitLabel={t('admin.pair.submit')}
        onSubmit={pair}
        onBack={onClose}
      />
      {question && (
        <Dialog
          title={t('admin.pair.ask', { sensor: question.about.name })}
          message={t('admin.pair.askDetail', { sensor: config.sensorName })}
          confirmLabel={t('admin.pair.confirm')}
          onConfirm={() => question.answer(true)}
          onCancel={() => question.answer(false)}
        />
      )}
    </>
  );
}
