import { AjvCompiler } from '@fastify/ajv-compiler';
import { UPLOAD } from '@gym-station/core/limits';
import { invalidField } from './errors.js';

const MOST_PROBLEMS_PER_INPUT = 10;

const trimKeyword = {
  keyword: 'x-trim',
  type: 'string',
  modifying: true,
  before: 'maxLength',
  validate(_, text, __, { parentData, parentDataProperty }) {
    parentData[parentDataProperty] = text.trim();
    return true;
  },
};

const calendarKeyword = {
  keyword: 'x-calendar',
  type: 'string',
  error: { message: `must be a time from ${UPLOAD.year.min} to ${UPLOAD.year.max}` },
  errors: false,
  validate(_, text) {
    const year = new Date(text).getUTCFullYear();
    return year >= UPLOAD.year.min && year <= UPLOAD.year.max;
  },
};

const ignoredKeyword = {
  keyword: 'x-ignored',
  type: 'object',
  modifying: true,
  validate(names, fields) {
    for (const name of names) delete fields[name];
    return true;
  },
};

function compilerWith(options) {
  const keywords = [trimKeyword, calendarKeyword, ignoredKeyword, 'x-rule', 'example'];
  const customOptions = { keywords, verbose: true, removeAdditional: false, ...options };
  return AjvCompiler()({}, { customOptions });
}

// JSON has types of its own, so a null or a "3" in a body is a mistake and not a number.
const compileForJson = compilerWith({ coerceTypes: false });
// With strictNumbers, "1e999" would be coerced to Infinity and then skip its maximum.
const compileForText = compilerWith({ coerceTypes: true, strictNumbers: false });

const compileForOptions = compilerWith({ coerceTypes: false, removeAdditional: true });

export const validatorCompiler = (route) =>
  route.httpPart === 'body' ? compileForJson(route) : compileForText(route);

export const UNKNOWN = 'is not known to this route';

function problemOf({ keyword, params, message, parentSchema }) {
  if (keyword === 'required') return 'is required';
  if (keyword === 'additionalProperties') return UNKNOWN;
  if (keyword === 'enum') return `must be one of ${params.allowedValues.map(String).join(', ')}`;
  if (keyword === 'minLength' && params.limit === 1) return 'must not be empty';
  if (['pattern', 'not', 'format'].includes(keyword)) return parentSchema['x-rule'] ?? message;
  return message.replace('NOT', 'not');
}

/** As in `sets[0].loadKg`, or '' for the input as a whole. */
function fieldOf({ instancePath, params: { missingProperty, additionalProperty } }) {
  const parent = instancePath.replace(/\/(\d+)/g, '[$1]').split('/');
  return [...parent, missingProperty ?? additionalProperty].filter(Boolean).join('.');
}

export const validationError = ([complaint], part) =>
  invalidField(fieldOf(complaint) || part, problemOf(complaint));

/** Gives a function that lists a `{ field, problem }` for each bad field of a small, flat input. */
export function problemFinder(schema) {
  const validate = compilerWith({ coerceTypes: false, allErrors: true })({ schema });
  return (input) =>
    (validate(input) ? [] : validate.errors.slice(0, MOST_PROBLEMS_PER_INPUT))
      .map((complaint) => ({ field: fieldOf(complaint), problem: problemOf(complaint) }))
      .filter(({ field }, index, all) => field !== all[index - 1]?.field);
}

/** Holds input that arrives outside a request, such as a command's options, to the same rules. */
export function checked(schema, input) {
  const validate = compileForOptions({ schema });
  if (!validate(input)) throw validationError(validate.errors, 'input');
  return input;
}
