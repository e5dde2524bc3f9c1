import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useLiveSample } from '../../../hooks/useLiveSample.js';
import { Card } from '../Card.jsx';
import { Stat } from '../Stat.jsx';
import { FieldRow } from '../Technician/FieldRow.jsx';
import { SensorChip } from '../Technician/SensorChip.jsx';

/** What the connected sensor is sending, before any calibration. */
export function RawValues({ sensorName }) {
  const sample = useLiveSample();
  return (
    <Card title={sensorName} aside={<SensorChip />} style={styles.inset}>
      <FieldRow>
        <Stat label="Encoder counts" value={sample?.counts ?? '–'} />
        <Stat label="Raw load" value={sample?.overloaded ? 'Overload' : (sample?.raw ?? '–')} />
      </FieldRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: { backgroundColor: colors.page, boxShadow: 'none', padding: space.md, gap: space.sm },
});
