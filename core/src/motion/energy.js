export const GRAVITY_MPS2 = 9.81;
const JOULES_PER_KCAL = 4184;
const MUSCLE_EFFICIENCY = 0.25;

export const joulesToLift = (kg, cm) => (kg * GRAVITY_MPS2 * cm) / 100;

/** An estimate of what the body spends to do this much mechanical work. */
export const kcalFor = (workJ) => workJ / JOULES_PER_KCAL / MUSCLE_EFFICIENCY;
