import { round } from '@gym-station/core/numbers';
import { colors } from '../../../constants/theme.js';
import { useLiveSample } from '../../../hooks/useLiveSample.js';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { FieldRow } from '../Technician/FieldRow.jsx';
import { Readout } from './Readout.jsx';

const inUnit = (value, unit) => (value == null ? null : `${round(value, 1).toFixed(1)} ${unit}`);

/** The live position and load by the calibration that is about to be saved. */
export function CalibratedValues({ calibrator }) {
  const { scale, travel } = useStore(calibrator);
  const sample = useLiveSample();
  const live = sample && calibrator.preview(sample);
  return (
    <>
      <FieldRow>
        <Readout label="Above the start" value={inUnit(live?.cm, 'cm')} />
        <Readout label="Load" value={inUnit(live?.kg, 'kg')} />
      </FieldRow>
      <AppText variant="caption" color={colors.muted}>
        {[
          `${travel.cmPerCount.toPrecision(4)} cm per count`,
          `${scale.kgPerRaw.toPrecision(4)} kg per raw unit`,
          `tare ${scale.tareRaw}`,
        ].join(' · ')}
      </AppText>
    </>
  );
}
