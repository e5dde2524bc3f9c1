import { round } from '@gym-station/core/numbers';
import { colors } from '../../../constants/theme.js';
import { useLiveSample } from '../../../hooks/useLiveSample.js';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { Stat } from '../Stat.jsx';
import { FieldRow } from '../Technician/FieldRow.jsx';

const figureOf = (value) => (value === null ? '–' : round(value, 1).toFixed(1));

/** The live position and load by the calibration that is about to be saved. */
export function CalibratedValues({ calibrator }) {
  const { scale, travel } = useStore(calibrator);
  const sample = useLiveSample();
  const { cm, kg } = sample ? calibrator.preview(sample) : { cm: null, kg: null };
  return (
    <>
      <FieldRow>
        <Stat label="Above the start" value={figureOf(cm)} unit="cm" />
        <Stat label="Load" value={figureOf(kg)} unit="kg" />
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
