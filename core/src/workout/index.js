export { ADVICE_CODES, adviseOn, phaseShares, scoreTechnique } from './advice.js';
export { PLANNED_SET_FIELDS, REP_FIELDS, SET_FIELDS, TEMPO_FIELDS, toRepRecord } from './fields.js';
export { DEFAULT_PLAN, planFrom, readLoad, stepLoad } from './formerPlan.js';
export { describeTechnique } from './formerTechnique.js';
export { compareWithLast, lastTimeFor, planFromLast, toLastSession } from './lastSession.js';
export { checkLoad } from './loadCheck.js';
export { completePlan, DEFAULT_SETUP, planFromSetup, setupFromPlan, withWarmUp } from './plan.js';
export { asInterrupted, toSetRecord, wholeSets, workTotals } from './session.js';
export { createWorkout } from './workout.js';
