import { EMAIL_LENGTH, LOGIN_ID_LENGTH, PASSWORD_LENGTH } from '@gym-station/core/limits';
import { Role } from '../gyms/roles.js';
import {
  arrayOf,
  boolean,
  described,
  Id,
  Name,
  object,
  orNull,
  string,
  text,
  trimmed,
} from '../http/schemas.js';

// With no @ and never the shape of an id, a login ID cannot be mistaken for either.
const LoginId = {
  ...trimmed(text(LOGIN_ID_LENGTH)),
  pattern: '^[\\p{L}\\p{N}][\\p{L}\\p{M}\\p{N}._+-]*$',
  not: { type: 'string', pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' },
  'x-rule': 'may hold letters, digits and . _ + - only, and must not look like a user id',
};

export const Email = {
  ...trimmed(text(EMAIL_LENGTH)),
  pattern: '^[^@\\s\\p{C}]+@[^@\\s\\p{C}]+$',
  'x-rule': 'must be an address such as ana@example.com',
};

export const NewPassword = text(PASSWORD_LENGTH);
export const TypedPassword = { type: 'string', minLength: 1, maxLength: PASSWORD_LENGTH.max };

export const NewUser = object(
  { loginId: LoginId, name: Name, password: NewPassword },
  { email: orNull(Email) },
);

export const DeviceKey = described(
  Id,
  'Keep it and send it with later sign-ins, so that others’ wrong guesses cannot hold them up',
);

export const Login = object(
  { id: trimmed(text({ min: 1, max: EMAIL_LENGTH.max })), password: TypedPassword },
  { tabletId: orNull(Id), deviceKey: orNull(DeviceKey) },
);

/** All that anyone learns of another person. */
export const personProperties = { id: string, loginId: string, name: string };
export const Person = object(personProperties);

export const Me = object({
  ...personProperties,
  email: orNull(string),
  memberships: arrayOf(
    object({
      gymId: string,
      gymName: string,
      gymCode: string,
      timeZone: string,
      role: Role,
      active: boolean,
    }),
  ),
});
