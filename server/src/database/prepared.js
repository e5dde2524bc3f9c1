// For the queries that run on every upload or poll, where building the SQL costs more than running it.
import { sql } from 'kysely';

const MAX_ROWS = 100;

class Slot {
  constructor(valueIn) {
    this.valueIn = valueIn;
  }
}

const slotFor = (valueIn) => sql.val(new Slot(valueIn));

function compiledOnce(build) {
  const byEngine = new WeakMap();
  return async (context, values) => {
    if (!byEngine.has(context.engine)) byEngine.set(context.engine, build(context).compile());
    const query = byEngine.get(context.engine);
    const parameters = query.parameters.map((each) =>
      each instanceof Slot ? each.valueIn(values) : each,
    );
    return (await context.db.executeQuery({ ...query, parameters })).rows;
  };
}

/**
 * Gives `run(context, values)`. `build(context, slot)` is called once per database, and
 * `slot(name)` stands for the value that each call passes under that name.
 */
export const preparedQuery = (build) =>
  compiledOnce((context) => build(context, (name) => slotFor((values) => values[name])));

/**
 * Gives `run(context, rows)`, for any number of rows that always have the same keys.
 * `build(context, rows)` is called once for each size of batch, with an expression for each value.
 */
export function preparedForRows(build) {
  const bySize = new Map();

  function statementFor(batch) {
    if (!bySize.has(batch.length)) {
      const names = Object.keys(batch[0]);
      const slots = batch.map((_, n) =>
        Object.fromEntries(names.map((name) => [name, slotFor((rows) => rows[n][name] ?? null)])),
      );
      bySize.set(
        batch.length,
        compiledOnce((context) => build(context, slots)),
      );
    }
    return bySize.get(batch.length);
  }

  return async (context, rows) => {
    const returned = [];
    for (let first = 0; first < rows.length; first += MAX_ROWS) {
      const batch = rows.slice(first, first + MAX_ROWS);
      returned.push(await statementFor(batch)(context, batch));
    }
    return returned.flat();
  };
}
