import { ID_LENGTH, MUSCLE_GROUPS, NAME_LENGTH, PAGE_SIZE } from '@gym-station/core/limits';

/** Other properties are dropped, from requests and responses alike. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

export const arrayOf = (items, { min, max } = {}) => ({
  type: 'array',
  items,
  ...(max && { minItems: min, maxItems: max }),
});

export const string = { type: 'string' };
export const boolean = { type: 'boolean' };
export const number = { type: 'number' };
export const integer = { type: 'integer' };

export const within = (schema, { min, max }) => ({ ...schema, minimum: min, maximum: max });
export const oneOf = (values) => ({ type: 'string', enum: values });
export const orNull = (schema) => ({ ...schema, nullable: true });
export const described = (schema, description) => ({ ...schema, description });

/** One line as a person types it. PostgreSQL cannot store NUL or half a surrogate pair. */
export const text = ({ min, max }) => ({
  type: 'string',
  minLength: min,
  maxLength: max,
  pattern: '^[^\\p{Cc}\\p{Cs}]*$',
  'x-rule': 'must not contain control characters',
});

export const trimmed = (schema) => ({ ...schema, 'x-trim': true });

export const Id = text(ID_LENGTH);
export const Name = trimmed(text(NAME_LENGTH));
export const MuscleGroup = oneOf(MUSCLE_GROUPS);

export const Time = {
  type: 'string',
  format: 'date-time',
  maxLength: 40,
  'x-calendar': true,
  'x-rule': 'must be a time such as 2026-03-01T18:30:00Z',
};

export const IdParams = object({ id: Id });
export const UserRef = described(trimmed(Id), 'A user’s id or login ID');
export const NoContent = { type: 'null', description: 'Done' };

export const pagingParameters = {
  limit: { ...within(integer, PAGE_SIZE), default: PAGE_SIZE.initial },
  cursor: { type: 'string', maxLength: 1_000, description: 'An earlier answer’s `nextCursor`' },
};
export const PageQuery = object({}, pagingParameters);
export const pageOf = (item) => object({ items: arrayOf(item), nextCursor: orNull(string) });

export const ErrorBody = described(
  object({ error: string, message: string }, { field: string }),
  'A refusal or failure. `error` is a stable code, and `field` names bad input.',
);
