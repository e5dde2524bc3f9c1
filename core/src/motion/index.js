export { GRAVITY_MPS2, joulesToLift, kcalFor } from './energy.js';
export { feedbackFor } from './feedback.js';
export { createRepDetector } from './repDetector.js';
