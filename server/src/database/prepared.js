// For the queries of every upload, poll and page, where building the SQL costs more than running it.
import { sql } from 'kysely';

const MAX_ROWS = 100;

class Slot {
  constructor(valueIn) {
    this.valueIn = valueIn;
  }
}

const slotFor = (valueIn) => sql.val(new Slot(valueIn));
const isValue = (part) => part !== undefined && !(part instanceof Object);

/** A copy of `part` in which an expression stands for each value. */
function slotsLike(part, partIn = (input) => input) {
  if (isValue(part)) return slotFor(partIn);
  const inner = (key) => slotsLike(part[key], (input) => partIn(input)[key]);
  if (Array.isArray(part)) return part.map((_, index) => inner(index));
  return part && Object.fromEntries(Object.keys(part).map((key) => [key, inner(key)]));
}

/** Builds a query once for each database and each `shapeOf(input)`. */
function compiledByShape(shapeOf, build) {
  const byEngine = new WeakMap();
  return async (context, input) => {
    if (!byEngine.has(context.engine)) byEngine.set(context.engine, new Map());
    const [queries, shape] = [byEngine.get(context.engine), shapeOf(input)];
    if (!queries.has(shape)) queries.set(shape, build(context, input).compile());

    const query = queries.get(shape);
    const parameters = query.parameters.map((each) =>
      each instanceof Slot ? (each.valueIn(input) ?? null) : each,
    );
    return (await context.db.executeQuery({ ...query, parameters })).rows;
  };
}

/**
 * Gives `run(context, values)`. `build(context, slot)` is called once, and `slot(name)` stands for
 * the value that each call passes under that name.
 */
export const preparedQuery = (build) =>
  compiledByShape(
    () => null,
    (context) => build(context, (name) => slotFor((values) => values[name])),
  );

/**
 * Gives `run(context, input)`, for a query with optional parts. `build(context, input)` is called
 * once for each shape of input, with an expression for each of its values and for `context.now()`.
 */
export function preparedByShape(build) {
  const run = compiledByShape(
    (input) => JSON.stringify(input, (_, part) => (isValue(part) ? 0 : part)),
    (context, input) => {
      const slots = slotsLike(input);
      return build({ ...context, now: () => slots.nowMs }, slots);
    },
  );
  return (context, input) => run(context, { ...input, nowMs: context.now() });
}

/**
 * Gives `run(context, rows)`, for any number of rows that always have the same keys.
 * `build(context, rows)` is called once for each size of batch, with an expression for each value.
 */
export function preparedForRows(build) {
  const run = compiledByShape(
    (rows) => rows.length,
    (context, rows) => {
      const blank = Object.fromEntries(Object.keys(rows[0]).map((name) => [name, null]));
      return build(context, slotsLike(rows.map(() => blank)));
    },
  );
  return async (context, rows) => {
    const returned = [];
    for (let first = 0; first < rows.length; first += MAX_ROWS) {
      returned.push(await run(context, rows.slice(first, first + MAX_ROWS)));
    }
    return [].concat(...returned);
  };
}
