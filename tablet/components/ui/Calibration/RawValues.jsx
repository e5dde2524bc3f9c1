import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useLiveSample } from '../../../hooks/useLiveSample.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { Card } from '../Card.jsx';
import { Stat } from '../Stat.jsx';
import { FieldRow } from '../Technician/fields.jsx';
import { SensorChip } from '../Technician/SensorChip.jsx';

/** What the connected sensor is sending, before any calibration. */
export function RawValues({ sensorName }) {
  const { t } = useLocale();
  const sample = useLiveSample();
  const raw = sample?.overloaded ? t('calibration.overload') : sample?.raw;
  return (
    <Card title={sensorName} aside={<SensorChip />} style={styles.inset}>
      <FieldRow>
        <Stat label={t('calibration.counts')} value={sample?.counts ?? '–'} />
        <Stat label={t('calibration.raw')} value={raw ?? '–'} />
      </FieldRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: { backgroundColor: colors.page, boxShadow: 'none', padding: space.md, gap: space.sm },
});
