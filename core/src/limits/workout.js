export const TARGET_SETS = { min: 1, max: 10, step: 1, initial: 3 };
export const TARGET_REPS = { min: 1, max: 50, step: 1, initial: 10 };
export const REST_S = { min: 15, max: 300, step: 15, initial: 60 };
export const ENTERED_LOAD_KG = { min: 0.5, max: 1000, step: 2.5 };

export const FEEDBACK_CODES = ['full_range', 'short_range', 'too_fast', 'steady'];
export const END_REASONS = ['completed', 'ended', 'idle', 'sensor_lost', 'interrupted'];
export const IDLE_SET_MS = 180_000;

// Far beyond any real workout, so that a badly calibrated machine's upload is still kept.
export const UPLOAD = {
  sets: { min: 1, max: 50 },
  repsPerSet: { min: 0, max: 200 },
  rangeCm: { min: 0, max: 100_000 },
  loadKg: { min: 0, max: 100_000 },
  durationMs: { min: 0, max: 604_800_000 },
  figure: { min: 0, max: 100_000_000 },
  year: { min: 1900, max: 2999 },
};
