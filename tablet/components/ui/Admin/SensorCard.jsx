import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { Button } from '../Button.jsx';
import { SensorChip } from '../Technician/SensorChip.jsx';
import { MenuCard, Row } from './MenuCard.jsx';

function calibrationRow({ calibration, isCalibrationUnsent }, { t, format }) {
  if (!calibration) {
    return { title: t('admin.sensor.needsCalibration'), detail: t('admin.sensor.nobodyCanTrain') };
  }
  const date = format.dateAndTime(calibration.madeAt ?? calibration.updatedAt);
  return {
    title: t('admin.sensor.calibrated'),
    detail: isCalibrationUnsent
      ? t('admin.sensor.unsent', { date })
      : t('admin.sensor.sent', { date }),
  };
}

export function SensorCard({ state, onOpen }) {
  const { t, format } = useLocale();
  const { technician } = useServices();
  return (
    <MenuCard title={t('admin.sensor.title')} aside={<SensorChip />}>
      <Row {...calibrationRow(state, { t, format })}>
        <Button label={t('admin.sensor.calibrate')} onPress={technician.openCalibration} />
      </Row>
      <Row title={state.config.sensorName} detail={t('admin.pair.needsCalibration')}>
        <Button
          kind="secondary"
          label={t('admin.pair.open')}
          onPress={() => onOpen({ form: 'pair' })}
        />
      </Row>
    </MenuCard>
  );
}
