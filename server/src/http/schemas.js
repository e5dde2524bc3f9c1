import { ID_LENGTH, MUSCLE_GROUPS, NAME_LENGTH, PAGE_SIZE } from '@gym-station/core/limits';

/** Other properties are refused in a request, and left out of an answer. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

/** A body with no required field may be left out. */
export const isOptional = (body) => body !== undefined && !body.required?.length;

/** An object that keeps properties which it does not know, but for those in `except`. */
export const extensible = (schema, { except } = {}) => ({
  ...schema,
  additionalProperties: true,
  ...(except && { 'x-ignored': except }),
});

/** The OpenAPI document lists it once under this name, which generated clients give its type. */
export const named = (title, schema, example) => ({ ...schema, title, example });

export const EXAMPLE_IDS = {
  gym: '7c1d4f0e-52a8-4b3e-9d61-0f8a2c5e7b94',
  user: '2e9b6a13-c47d-4f85-a0b2-6d3e1f9c8a57',
  machine: 'b5f08c62-1e3a-47d9-8c44-a97d20e6f1b3',
  function: '49a3e7d1-6b05-4c2f-b8e9-3c1f5a7d0e26',
  tablet: 'd80c2b74-9f61-4a3d-85e7-1b4a6c9f2d08',
  session: '63f7a9c5-0d2e-48b1-97a3-e5c8b1d4f670',
  plan: 'f14e8d39-7a5c-4e60-b2d8-94c0a3e6b715',
};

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
export const orNull = (schema) => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});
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

export const Day = { ...Time, format: 'date', 'x-rule': 'must be a day such as 2026-03-01' };

export const IdParams = object({ id: Id });
export const UserRef = described(trimmed(Id), 'A user’s id or login ID');
export const NoContent = { type: 'null', description: 'Done' };

export const pagingParameters = {
  limit: { ...within(integer, PAGE_SIZE), default: PAGE_SIZE.initial },
  cursor: { type: 'string', maxLength: 1_000, description: 'An earlier answer’s `nextCursor`' },
};
export const PageQuery = object({}, pagingParameters);

export function pageOf(item) {
  const page = object({ items: arrayOf(item), nextCursor: orNull(string) });
  if (!item.title) return page;
  return named(`${item.title}Page`, page, { items: [item.example], nextCursor: null });
}
