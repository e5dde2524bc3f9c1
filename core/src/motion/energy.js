export { joulesToLift } from './work.js';
