export { ADVICE_CODES, adviseOn, phaseShares, scoreTechnique, shortRepsOf } from './advice.js';
export { CUE_CODES } from './cues.js';
export { PLANNED_SET_FIELDS, REP_FIELDS, SET_FIELDS, TEMPO_FIELDS, toRepRecord } from './fields.js';
export { TEMPO_PATH_MS } from './guides.js';
export { compareWithLast, lastTimeFor, planFromLast, toLastSession } from './lastSession.js';
export { nearestPinKg } from './loads.js';
export { completePlan, DEFAULT_SETUP, planFromSetup, setupFromPlan, withWarmUp } from './plan.js';
export { asInterrupted, wholeSets, workTotals } from './session.js';
export { createWorkout } from './workout.js';
