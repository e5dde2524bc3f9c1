// What the movement of a lifter and a stack is like. docs/measurement.md shows each at work.

/** A rep goes at least this far from where it sets off. */
export const MIN_RANGE_CM = 5;
/** Within this of a place, the load is back there. */
export const NEAR_CM = 3;
/** The shortest is a free fall of 5 cm and back: anything quicker is a jolt to the sensor. */
export const REP_MS = { min: 200, max: 15_000 };
/** Lifters who keep the tension on give back this share of a stroke. A dip or a bounce does not. */
export const MOST = 0.6;
/** Reps of one set follow each other within this, even with a squeeze between them. */
export const IN_A_ROW_MS = 5_000;
/** A pause within this share of either end of the range is at that end. */
export const END_SHARE = 0.1;

/** Noise and tremor stay under this, so travel beyond it is a stroke. */
export const TURN_CM = 1;
/** A stretching cable creeps more slowly than this, and no lift does. */
export const DRIFT_CM_PER_MS = 0.0002;
/** A turn takes under half a second. That long at a twentieth of its pace, a stroke has ended. */
export const STOP = { ms: 500, shareOfPace: 0.05 };
/** Even a stack that bounces 30 cm high is at the top by then. */
export const REBOUND_MS = 250;
/** Enough for the last 3 cm of a 6-second lowering. */
export const LANDING_MS = 1_500;

export const GRAVITY_MPS2 = 9.81;
export const G_CM_PER_MS2 = GRAVITY_MPS2 / 10_000;
/** No lifter speeds a stack up or slows it down harder than this. Only its stops do. */
export const MAX_LIFTER_G = 2;

/** No working encoder is further off than this. */
export const NOISE_CM = 0.4;
/** The slowest load cells read ten times a second, and the slowest encoders show it 50 ms later. */
export const LOAD_READING_MS = 150;

/**
 * By where a machine starts: the way that a rep sets off, and the range from which a dip
 * cannot be the lifter unracking or racking the load.
 */
export const MACHINES = {
  bottom: { outward: 1, sureRangeCm: MIN_RANGE_CM },
  top: { outward: -1, sureRangeCm: 12 },
};
