export { feedbackFor, fullRangeCm } from './feedback.js';
export { createRepDetector } from './repDetector.js';
export { GRAVITY_MPS2 } from './thresholds.js';
export { joulesToLift, kcalFor } from './work.js';
