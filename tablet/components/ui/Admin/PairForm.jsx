import { useState } from 'react';
import { useServices } from '../../../context/ServicesContext.jsx';
import { toast } from '../../../services/toast.js';
import { Dialog } from '../Dialog.jsx';
import { SensorForm } from '../Technician/SensorForm.jsx';

export function PairForm({ sensorName, isCalibrated, onClose }) {
  const { station } = useServices();
  const [toConfirm, setToConfirm] = useState(null);

  const pair = (sensor) =>
    station
      .pairSensor(sensor)
      .then(onClose, ({ message }) => toast.error(`The pairing was not saved. ${message}`));

  const askOrPair = ({ sensor }) =>
    isCalibrated && sensor.name !== sensorName ? setToConfirm(sensor) : pair(sensor);

  return (
    <>
      <SensorForm
        subtitle={`Now paired with ${sensorName}`}
        submitLabel="Pair"
        onSubmit={askOrPair}
        onBack={onClose}
      />
      {toConfirm && (
        <Dialog
          title={`Pair ${toConfirm.name}?`}
          message={`The calibration was made for ${sensorName}. Nobody can train until you calibrate again.`}
          confirmLabel="Change sensor"
          onConfirm={() => pair(toConfirm)}
          onCancel={() => setToConfirm(null)}
        />
      )}
    </>
  );
}
