import { EMAIL_LENGTH, LOGIN_ID_LENGTH, PASSWORD_LENGTH } from '@gym-station/core/limits';
import { WEIGHT_UNITS } from '@gym-station/core/units';
import { refusal } from '../http/refusals.js';
import {
  described,
  EXAMPLE_IDS,
  Id,
  Name,
  named,
  object,
  oneOf,
  orNull,
  string,
  text,
  trimmed,
} from '../http/schemas.js';
import { LANGUAGES } from '../translations.js';

// With no @ and never the shape of an id, a login ID cannot be mistaken for either.
export const LoginId = {
  ...described(trimmed(text(LOGIN_ID_LENGTH)), 'Letters and digits of any script, and . _ + -'),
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

export const NewUser = named(
  'NewUser',
  object({ loginId: LoginId, name: Name, password: NewPassword }, { email: orNull(Email) }),
  { loginId: 'ana', name: 'Ana Souza', password: 'her own secret', email: 'ana@example.com' },
);

export const DeviceKey = described(
  Id,
  'Keep it and send it with later sign-ins, so that others’ wrong guesses cannot hold them up',
);

export const Login = named(
  'Login',
  object(
    { id: trimmed(text({ min: 1, max: EMAIL_LENGTH.max })), password: TypedPassword },
    { tabletId: orNull(Id), deviceKey: orNull(DeviceKey) },
  ),
  { id: 'ana', password: 'her own secret' },
);

export const Code = {
  ...described(trimmed(Id), 'Case, spaces and dashes are ignored'),
  example: '7KQ2-M9XD-04TB-HZ6R',
};
export const CodeExpired = refusal({ code_expired: 'The code is wrong, used or expired' });

export const PasswordChange = named(
  'PasswordChange',
  object({ currentPassword: TypedPassword, newPassword: NewPassword }),
  { currentPassword: 'her own secret', newPassword: 'a longer secret' },
);

/** All that anyone learns of another person. */
export const personProperties = {
  id: string,
  loginId: string,
  name: described(orNull(string), 'Null at a gym that the person has not accepted'),
};
export const Person = named('Person', object(personProperties), {
  id: EXAMPLE_IDS.user,
  loginId: 'ana',
  name: 'Ana Souza',
});

export const Language = oneOf(LANGUAGES);
export const WeightUnit = described(oneOf(WEIGHT_UNITS), 'For display. The API is in kilograms');

export const preferences = {
  language: described(orNull(Language), 'Null follows the gym'),
  weightUnit: described(orNull(WeightUnit), 'Null follows the gym'),
};

/** A person as their own login shows them. */
export const Visitor = named(
  'Visitor',
  object({ ...personProperties, name: string, ...preferences }),
  {
    ...Person.example,
    language: 'pt',
    weightUnit: null,
  },
);
