import { useLiveSample } from '../../../hooks/useLiveSample.js';
import { Card } from '../Card.jsx';
import { FieldRow } from '../Technician/FieldRow.jsx';
import { Readout } from './Readout.jsx';
import { SensorChip } from '../Technician/SensorChip.jsx';

/** What the connected sensor is sending, before any calibration. */
export function RawValues({ sensorName }) {
  const sample = useLiveSample();
  return (
    <Card title={sensorName} aside={<SensorChip />}>
      <FieldRow>
        <Readout label="Encoder counts" value={sample?.counts} />
        <Readout label="Raw load" value={sample?.overloaded ? 'Overload' : sample?.raw} />
      </FieldRow>
    </Card>
  );
}
