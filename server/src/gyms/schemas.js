import { GYM_CODE_LENGTH, NAME_LENGTH } from '@gym-station/core/limits';
import { Email, personProperties } from '../accounts/schemas.js';
import { boolean, Name, object, string, text, Time, trimmed } from '../http/schemas.js';
import { Role } from './roles.js';

export const NewGym = object({
  name: Name,
  code: trimmed(text(GYM_CODE_LENGTH)),
  timeZone: trimmed(text(NAME_LENGTH)),
  adminEmail: Email,
});

export const Gym = object({ id: string, name: string, code: string, timeZone: string });

export const Member = object({
  ...personProperties,
  userId: string,
  gymId: string,
  role: Role,
  active: boolean,
  joinedAt: Time,
});
