import { KNOWN_DISTANCE_CM, KNOWN_WEIGHT_KG } from '@gym-station/core/limits';
import { parseDecimal } from '@gym-station/core/numbers';
import { number, object } from 'yup';

/** A step's one typed figure, with a decimal point or comma. */
function amount(label, unit, { min, max }) {
  const rule = `Enter a number from ${min} to ${max} ${unit}.`;
  const figure = number()
    .transform((_, typed) => (typeof typed === 'string' ? parseDecimal(typed) : typed))
    .typeError(rule)
    .required(rule)
    .min(min, rule)
    .max(max, rule);
  return { label, unit, schema: object({ amount: figure }) };
}

export const STEPS = {
  tare: {
    label: 'Tare',
    title: 'Tare',
    instruction: () => 'Take all weight off the load cell, and let the machine settle.',
    submitLabel: 'Read the tare',
    submit: (calibrator) => calibrator.readTare(),
  },
  weight: {
    label: 'Weight',
    title: 'Known weight',
    instruction: () => 'Put a weight that you know on the load cell. A heavier one is more exact.',
    field: amount('Known weight', 'kg', KNOWN_WEIGHT_KG),
    submitLabel: 'Read the weight',
    submit: (calibrator, kg) => calibrator.readWeight(kg),
  },
  start: {
    label: 'Start',
    title: 'Encoder start',
    instruction: () => 'Leave the load at rest, at its lowest, and mark where it stands.',
    submitLabel: 'Mark the start',
    submit: (calibrator) => calibrator.readStart(),
  },
  distance: {
    label: 'Distance',
    title: 'Encoder distance',
    instruction: ({ name }) =>
      `Lift the load as in “${name}”. Measure how far it rose, and hold it there while it reads.`,
    field: amount('Distance lifted', 'cm', KNOWN_DISTANCE_CM),
    submitLabel: 'Read the distance',
    submit: (calibrator, cm) => calibrator.readDistance(cm),
  },
  check: {
    label: 'Check',
    title: 'Check and save',
    instruction: () => 'Move the machine, or change the weight. These should match what you see.',
    submitLabel: 'Save',
    submit: (calibrator) => calibrator.save(),
  },
};
