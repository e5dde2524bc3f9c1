// The product's limits and fixed choices. Forms and API schemas are both built from these.

export const TARGET_SETS = { min: 1, max: 10, step: 1, initial: 3 };
export const TARGET_REPS = { min: 1, max: 50, step: 1, initial: 10 };
export const REST_S = { min: 15, max: 300, step: 15, initial: 60 };
export const ENTERED_LOAD_KG = { min: 0.5, max: 1000, step: 2.5 };

export const MUSCLE_GROUPS = ['chest', 'back', 'shoulders', 'legs', 'arms', 'core'];
export const START_POSITIONS = ['bottom', 'top'];
export const FUNCTIONS_PER_MACHINE = { min: 1, max: 2 };
export const NAME_LENGTH = { min: 1, max: 80 };

export const FEEDBACK_CODES = ['full_range', 'short_range', 'too_fast', 'steady'];
export const END_REASONS = ['completed', 'ended', 'idle', 'sensor_lost', 'interrupted'];

export const CM_PER_COUNT = { min: 0.001, max: 1 };
export const KNOWN_WEIGHT_KG = { min: 1, max: 200 };
export const KNOWN_DISTANCE_CM = { min: 5, max: 300 };

export const SENSOR_NAME_PREFIX = 'DFS-';
export const SENSOR_RETRY = { everyMs: 2_000, giveUpMs: 30_000 };
export const IDLE_SET_MS = 180_000;
export const UNTOUCHED_SCREEN_MS = 60_000;
export const UNTOUCHED_TECHNICIAN_MS = 300_000;

export const PIN_DIGITS = { min: 4, max: 6 };
export const PIN_LOCKOUT = { failures: 3, lockMs: 300_000 };
export const LOGIN_LOCKOUT = { failures: 5, lockMs: 60_000 };

// A code outlives its time on screen, so a scan in its last second still has time to confirm.
export const QR_CODE = { refreshMs: 60_000, lifetimeMs: 75_000, pollMs: 2_000 };
export const REQUEST_TIMEOUT_MS = 10_000;

// A sensor streams at rest too, so this long without a frame means that it is gone.
export const SENSOR_SILENCE_MS = 1_500;

export const UPLOAD_RETRY = { firstMs: 2_000, longestMs: 30_000 };
export const SYNCED_SESSIONS_KEPT = 500;

export const LOGIN_ID_LENGTH = { min: 2, max: 64 };
export const PASSWORD_LENGTH = { min: 8, max: 256 };
export const EMAIL_LENGTH = { min: 3, max: 254 };
export const GYM_CODE_LENGTH = { min: 2, max: 32 };
export const ID_LENGTH = { min: 1, max: 128 };

export const REQUEST_BODY_BYTES = 1_048_576;
export const SOCKET_MESSAGE_BYTES = 4_096;
export const PAGE_SIZE = { min: 1, max: 200, initial: 50 };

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

export const ACCOUNT_TOKEN_IDLE_MS = 30 * 86_400_000;
export const WORKOUT_TOKEN_LIFETIME_MS = 365 * 86_400_000;
export const CONFIRMED_CHALLENGE_MS = 30_000;

export const GUESSES_PER_LOGIN = { attempts: 10, windowMs: 300_000 };
export const GUESSES_PER_SOURCE = { attempts: 100, windowMs: 300_000 };
export const SIGN_UPS_PER_SOURCE = { attempts: 1_000, windowMs: 3_600_000 };
