export { encodeFrame, RAW_LOAD, SENSOR_UUIDS } from './frames.js';
export { createSampleConverter } from './sampleConverter.js';
export { createStreamDecoder } from './streamDecoder.js';
