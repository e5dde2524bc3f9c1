// The product's limits and fixed choices. Forms and API schemas are both built from these.
export * from './limits/accounts.js';
export * from './limits/requests.js';
export * from './limits/station.js';
export * from './limits/visit.js';
export * from './limits/workout.js';
