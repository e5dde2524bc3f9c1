import { round } from '@gym-station/core/numbers';
import { fromKg } from '@gym-station/core/units';
import { colors } from '../../../constants/theme.js';
import { useLiveSample } from '../../../hooks/useLiveSample.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useStore } from '../../../hooks/useStore.js';
import { AppText } from '../AppText.jsx';
import { Stat } from '../Stat.jsx';
import { FieldRow } from '../Technician/fields.jsx';

// One raw unit is far less than the hundredths that loads are converted to.
const RAW_UNITS = 1e9;

/** The live position and load by the calibration that is about to be saved. */
export function CalibratedValues({ calibrator }) {
  const { t, format } = useLocale();
  const { scale, travel } = useStore(calibrator);
  const sample = useLiveSample();
  const { cm, kg } = sample ? calibrator.preview(sample) : { cm: null, kg: null };
  const unit = format.weightUnit;

  const tenths = (value) => format.number(round(value, 1) || 0, 1);
  const fourDigits = (value) =>
    format.number(value, Math.max(0, 3 - Math.floor(Math.log10(value))));

  return (
    <>
      <FieldRow>
        <Stat label={t('calibration.position')} value={cm === null ? '–' : tenths(cm)} unit="cm" />
        <Stat
          label={t('calibration.load')}
          value={kg === null ? '–' : tenths(fromKg(kg, unit))}
          unit={unit}
        />
      </FieldRow>
      <AppText variant="caption" color={colors.muted}>
        {t('calibration.scales', {
          cmPerCount: fourDigits(travel.cmPerCount),
          loadPerRaw: fourDigits(fromKg(scale.kgPerRaw * RAW_UNITS, unit) / RAW_UNITS),
          unit,
          tareRaw: scale.tareRaw,
        })}
      </AppText>
    </>
  );
}
