export const MUSCLE_GROUPS = ['chest', 'back', 'shoulders', 'legs', 'arms', 'core'];
export const START_POSITIONS = ['bottom', 'top'];
export const FUNCTIONS_PER_MACHINE = { min: 1, max: 2 };

export const CM_PER_COUNT = { min: 0.001, max: 1 };
export const KNOWN_WEIGHT_KG = { min: 1, max: 200 };
export const KNOWN_DISTANCE_CM = { min: 5, max: 300 };

export const SENSOR_NAME_PREFIX = 'DFS-';
export const SENSOR_RETRY = { everyMs: 2_000, giveUpMs: 30_000 };
// A sensor streams at rest too, so this long without a frame means that it is gone.
export const SENSOR_SILENCE_MS = 1_500;

export const PIN_DIGITS = { min: 4, max: 6 };
export const PIN_LOCKOUT = { failures: 3, lockMs: 300_000 };
export const UNTOUCHED_TECHNICIAN_MS = 300_000;

export const CHECK_IN_EVERY_MS = 30_000;
// Many check-ins and retries long, so that a restart or a Wi-Fi hiccup sends nobody to the machine.
export const TABLET_SILENT_AFTER_MS = 300_000;
export const UPLOADS_STUCK_AFTER_MS = 300_000;
