export * from './recording.js';
export * from './table.js';
