// Who may see and change what. Every rule reads the memberships as they are at that moment.
export * from './access/machines.js';
export * from './access/memberships.js';
export * from './access/plans.js';
export * from './access/sessions.js';
