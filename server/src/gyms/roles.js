import { oneOf } from '../http/schemas.js';

export const ROLES = ['student', 'trainer', 'instructor', 'admin'];
export const STAFF_ROLES = ['instructor', 'admin'];
export const Role = oneOf(ROLES);
