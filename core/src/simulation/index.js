export { loadCellKg } from './loadCell.js';
export { readRecording } from './readRecording.js';
export { LIFT_STYLES, scriptSet } from './scriptSet.js';
