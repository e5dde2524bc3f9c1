export { feedbackFor, fullRangeCm } from './feedback.js';
export { createRepDetector } from './repDetector.js';
export { GRAVITY_MPS2, joulesToLift, kcalFor } from './work.js';
