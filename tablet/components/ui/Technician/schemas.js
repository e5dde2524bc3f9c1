import { NAME_LENGTH, PIN_DIGITS } from '@gym-station/core/limits';
import { object, ref, string } from 'yup';

export const nameSchema = (whenEmpty) =>
  string()
    .trim()
    .required(whenEmpty)
    .max(NAME_LENGTH.max, `Use ${NAME_LENGTH.max} characters or fewer.`);

export const adminSchema = object({
  email: string().trim().required('Enter the admin’s email.'),
  password: string().required('Enter the admin’s password.'),
});

const PIN_RULE = `Enter ${PIN_DIGITS.min} to ${PIN_DIGITS.max} digits.`;

export const pinSchema = object({
  pin: string()
    .required(PIN_RULE)
    .matches(new RegExp(`^\\d{${PIN_DIGITS.min},${PIN_DIGITS.max}}$`), PIN_RULE),
});

export const newPinSchema = pinSchema.shape({
  pinAgain: string()
    .required('Enter the PIN again.')
    .oneOf([ref('pin')], 'The two PINs differ.'),
});

export const functionSchema = object({
  name: nameSchema('Name the exercise, such as Chest press.'),
  muscleGroup: string().required('Choose a muscle group.'),
});
