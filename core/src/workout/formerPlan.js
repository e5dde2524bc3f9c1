import { ENTERED_LOAD_KG, REST_S, TARGET_REPS, TARGET_SETS } from '../limits.js';
import { clamp, parseDecimal, round } from '../numbers.js';

export const DEFAULT_PLAN = {
  targetSets: TARGET_SETS.initial,
  targetReps: TARGET_REPS.initial,
  restS: REST_S.initial,
  loadKg: null,
};

/** Reads a typed load as `{ loadKg }`, where blank means "measure it", or as `{ error }`. */
export function readLoad(text) {
  if (text.trim() === '') return { loadKg: null };
  const loadKg = parseDecimal(text.replace(/kg\s*$/i, ''));
  const { min, max } = ENTERED_LOAD_KG;
  if (Number.isNaN(loadKg)) return { error: 'Type a number, such as 12.5' };
  if (loadKg < min || loadKg > max) return { error: `Type a load from ${min} to ${max} kg` };
  return { loadKg };
}

/** The next plate up (`direction` 1) or down (-1). Below the lightest, the load is measured. */
export function stepLoad(loadKg, direction) {
  const { step, max } = ENTERED_LOAD_KG;
  const plates = (direction > 0 ? Math.floor : Math.ceil)(loadKg / step) + direction;
  return plates > 0 ? Math.min(plates * step, max) : null;
}

const within = (value, { min, max, step }) => clamp(Math.round(value / step) * step, min, max);

/** The plan that repeats a person's last session. */
export const planFrom = ({ targetSets, targetReps, restS, loadKg }) => ({
  targetSets: within(targetSets, TARGET_SETS),
  targetReps: within(targetReps, TARGET_REPS),
  restS: within(restS, REST_S),
  loadKg: readLoad(String(round(loadKg, 1))).loadKg ?? null,
});
