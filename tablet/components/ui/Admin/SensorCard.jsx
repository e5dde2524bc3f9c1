import { format } from 'date-fns/format';
import { useServices } from '../../../context/ServicesContext.jsx';
import { Button } from '../Button.jsx';
import { Card } from '../Card.jsx';
import { SensorChip } from '../Technician/SensorChip.jsx';
import { Row } from './Row.jsx';

function calibrationRow(calibration, isUnsent) {
  if (!calibration) return { title: 'Needs calibration', detail: 'Nobody can train until then' };
  const date = format(calibration.updatedAt, 'd MMM yyyy, HH:mm');
  return {
    title: 'Calibrated',
    detail: `${date} · ${isUnsent ? 'waiting to upload' : 'on the server'}`,
  };
}

export function SensorCard({ sensorName, calibration, isCalibrationUnsent, onPair }) {
  const { technician } = useServices();
  return (
    <Card title="Sensor" aside={<SensorChip />}>
      <Row {...calibrationRow(calibration, isCalibrationUnsent)}>
        <Button label="Calibrate" onPress={technician.openCalibration} />
      </Row>
      <Row title={sensorName} detail="Another sensor needs a new calibration">
        <Button kind="secondary" label="Re-pair" onPress={onPair} />
      </Row>
    </Card>
  );
}
