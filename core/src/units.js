// Loads are stored in kilograms. A unit matters only where one is shown, typed or spoken.
import { ENTERED_LOAD_KG } from './limits.js';
import { parseDecimal, round } from './numbers.js';

const UNITS = {
  kg: { kgEach: 1, step: 2.5, suffix: /\s*kgs?\.?$/i },
  lb: { kgEach: 0.45359237, step: 5, suffix: /\s*lbs?\.?$/i },
};
export const WEIGHT_UNITS = Object.keys(UNITS);

// A gram is under a quarter of 0.01 lb, so whatever is typed comes back as typed.
const SHOWN_DECIMALS = 2;
const STORED_DECIMALS = 3;

export const toKg = (amount, unit) => round(amount * UNITS[unit].kgEach, STORED_DECIMALS);

export const fromKg = (kg, unit) => round(kg / UNITS[unit].kgEach, SHOWN_DECIMALS);

/** A range of kilograms as the widest range of tenths of `unit` that lies inside it. */
function rangeIn(unit, { min, max }) {
  const tenths = (kg) => (kg / UNITS[unit].kgEach) * 10;
  return { min: Math.ceil(tenths(min)) / 10, max: Math.floor(tenths(max)) / 10 };
}

/**
 * Reads a typed load as `{ loadKg }`, which is null for a blank, or as `{ problem, min, max }`.
 * A unit typed after the number overrides `usualUnit`.
 */
export function readLoad(text, usualUnit, rangeKg = ENTERED_LOAD_KG) {
  const typed = text.trim();
  if (typed === '') return { loadKg: null };

  const unit = WEIGHT_UNITS.find((each) => UNITS[each].suffix.test(typed)) ?? usualUnit;
  const digits = typed.replace(UNITS[unit].suffix, '');
  const amount = parseDecimal(digits);
  const { min, max } = rangeIn(unit, rangeKg);
  const refuse = (problem) => ({ problem, ...rangeIn(usualUnit, rangeKg) });

  if (Number.isNaN(amount)) return refuse('not_a_number');
  // "1,000" is a thousand to one person and one to the next.
  if (/[.,]\d{3}/.test(digits)) return refuse('too_many_decimals');
  if (amount < min || amount > max) return refuse('out_of_range');
  return { loadKg: toKg(amount, unit) };
}

/** The next plate up (`direction` 1) or down (-1). Below the lightest is null: measure the load. */
export function stepLoad(loadKg, direction, unit) {
  const { step } = UNITS[unit];
  const plates = (direction > 0 ? Math.floor : Math.ceil)(fromKg(loadKg, unit) / step) + direction;
  if (plates <= 0) return null;
  return toKg(Math.min(plates * step, rangeIn(unit, ENTERED_LOAD_KG).max), unit);
}
