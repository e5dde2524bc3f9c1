import { NAME_LENGTH, PIN_DIGITS } from '@gym-station/core/limits';
import { isSameName, tidyName } from '@gym-station/core/names';
import { object, ref, string } from 'yup';

/** A name that none of the `others` has. */
const nameSchema = (t, others, { whenEmpty, whenTaken }) =>
  string()
    .transform(tidyName)
    .required(whenEmpty)
    .max(NAME_LENGTH.max, t('technician.rule.nameLength', NAME_LENGTH))
    .test('free', whenTaken, (typed = '') => !others.some(({ name }) => isSameName(name, typed)));

export const machineNameSchema = (t, otherMachines = []) =>
  nameSchema(t, otherMachines, {
    whenEmpty: t('technician.rule.machineName'),
    whenTaken: t('technician.rule.machineNameTaken'),
  });

export const functionSchema = (t, otherFunctions) =>
  object({
    name: nameSchema(t, otherFunctions, {
      whenEmpty: t('technician.rule.functionName'),
      whenTaken: t('technician.problem.function_name_taken'),
    }),
    muscleGroup: string().required(t('technician.rule.muscleGroup')),
  });

export const adminSchema = (t) =>
  object({
    email: string().trim().required(t('technician.rule.email')),
    password: string().required(t('technician.rule.password')),
  });

const PIN = new RegExp(`^\\d{${PIN_DIGITS.min},${PIN_DIGITS.max}}$`);

export function pinSchema(t) {
  const rule = t('pin.rule', PIN_DIGITS);
  return object({ pin: string().required(rule).matches(PIN, rule) });
}

export const newPinSchema = (t) =>
  pinSchema(t).shape({
    pinAgain: string()
      .required(t('pin.repeatMissing'))
      .oneOf([ref('pin')], t('pin.repeatDiffers')),
  });
