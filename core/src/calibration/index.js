export { CalibrationError } from './CalibrationError.js';
export { measureStart, measureTravel } from './encoder.js';
export { measureScale, measureTare } from './loadCell.js';
export { READING_MS } from './reading.js';
