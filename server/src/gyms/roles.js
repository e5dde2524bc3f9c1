import { ROLES } from '../access.js';
import { oneOf } from '../http/schemas.js';

export const Role = oneOf(ROLES);
