export { checkLoad } from './loadCheck.js';
export { DEFAULT_PLAN, planFrom, readLoad, stepLoad } from './plan.js';
export { asInterrupted, toSetRecord, workTotals } from './session.js';
export { compareWithLast, phaseShares } from './summary.js';
export { describeTechnique, scoreTechnique } from './technique.js';
export { createWorkout } from './workout.js';
