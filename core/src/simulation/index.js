export { loadCellKg } from './loadCell.js';
export { LIFT_STYLES, scriptSet } from './scriptSet.js';
