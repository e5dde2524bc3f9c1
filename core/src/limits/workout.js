export const TARGET_SETS = { min: 1, max: 10, step: 1, initial: 3 };
export const TARGET_REPS = { min: 1, max: 50, step: 1, initial: 10 };
export const REST_S = { min: 15, max: 300, step: 15, initial: 60 };
export const ENTERED_LOAD_KG = { min: 0.5, max: 1000, step: 2.5 };

// A plan's sets, with a warm-up and whatever is added on the day.
export const WORKOUT_SETS = { min: 1, max: 20 };
// More changes of load than this in one set come from a faulty load cell.
export const LOADS_PER_SET = 10;
export const EXTRA_REST_S = 30;
export const IDLE_SET_MS = 180_000;

export const NOTE_LENGTH = { min: 0, max: 280 };
export const TEMPO_S = {
  liftS: { min: 0.5, max: 13.5, step: 0.5, initial: 1 },
  holdS: { min: 0, max: 13, step: 0.5, initial: 1 },
  lowerS: { min: 0.5, max: 13.5, step: 0.5, initial: 2 },
};
// A rep over 15 s is discarded.
export const TEMPO_TOTAL_S = 14;
export const SPEED_LOSS_PERCENT = { min: 1, max: 99 };

// The lightest add-on weight of a stack. Loads no further apart than this are the same load.
export const SMALL_PLATE_KG = 1.25;
export const USUAL_RANGE_SHARE = 0.85;

export const SET_KINDS = ['work', 'warmup', 'drop'];
export const LOAD_SOURCES = ['entered', 'measured', 'unknown'];
export const FEEDBACK_CODES = ['full_range', 'short_range', 'too_fast', 'dropped', 'steady'];
export const TEMPO_CODES = [
  'lift_fast',
  'lift_slow',
  'hold_short',
  'hold_long',
  'lower_fast',
  'lower_slow',
  'on_tempo',
];
export const END_REASONS = ['completed', 'ended', 'idle', 'sensor_lost', 'interrupted'];

// Far beyond any real workout, so that a badly calibrated machine's upload is still kept.
export const UPLOAD = {
  sets: { min: 1, max: 250 },
  repsPerSet: { min: 0, max: 200 },
  totalReps: { min: 1, max: 10_000 },
  // Holds that many reps with every field, each number written in full.
  bodyBytes: 5 * 1_048_576,
  rangeCm: { min: 0, max: 100_000 },
  loadKg: { min: 0, max: 100_000 },
  durationMs: { min: 0, max: 604_800_000 },
  figure: { min: 0, max: 100_000_000 },
  year: { min: 1900, max: 2999 },
};
