export { readRecording } from './readRecording.js';
export { LIFT_STYLES, scriptSet } from './scriptSet.js';
