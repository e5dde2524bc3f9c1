import { KNOWN_DISTANCE_CM, KNOWN_WEIGHT_KG } from '@gym-station/core/limits';
import { parseDecimal } from '@gym-station/core/numbers';
import { readLoad } from '@gym-station/core/units';
import { object, string } from 'yup';

/** A step's one typed figure. `read` makes `{ amount }` of its text, or `{ problem }` in words. */
function figure({ label, unit, read }) {
  const typed = string().test((text = '', { createError }) => {
    const { problem } = read(text);
    return !problem || createError({ message: problem });
  });
  return { label, unit, read, schema: object({ typed }) };
}

const knownWeight = ({ t, format }) =>
  figure({
    label: t('calibration.knownWeight'),
    unit: format.weightUnit,
    read(text) {
      const load = readLoad(text.trim() || '0', format.weightUnit, KNOWN_WEIGHT_KG);
      return load.problem ? { problem: format.loadProblem(load) } : { amount: load.loadKg };
    },
  });

const knownDistance = ({ t }) =>
  figure({
    label: t('calibration.knownDistance'),
    unit: 'cm',
    read(text) {
      const amount = parseDecimal(text.replace(/cm\s*$/i, ''));
      const isInRange = amount >= KNOWN_DISTANCE_CM.min && amount <= KNOWN_DISTANCE_CM.max;
      return isInRange ? { amount } : { problem: t('calibration.distanceRule', KNOWN_DISTANCE_CM) };
    },
  });

export const STEPS = {
  tare: { submit: (calibrator) => calibrator.readTare() },
  weight: { figureFor: knownWeight, submit: (calibrator, kg) => calibrator.readWeight(kg) },
  start: { submit: (calibrator) => calibrator.readStart() },
  distance: { figureFor: knownDistance, submit: (calibrator, cm) => calibrator.readDistance(cm) },
  check: { submit: (calibrator) => calibrator.save() },
};
