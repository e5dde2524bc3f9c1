import { sql } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

/**
 * For the few queries that run on every upload or poll, where building the SQL costs more than
 * running it. `build(context, slot)` is called once per database, and `slot(name)` stands for the
 * value that each call passes under that name. These queries never join a transaction.
 */
export function preparedQuery(build) {
  const byEngine = new WeakMap();

  function prepare(context) {
    const query = build(context, (name) => sql.val(new Slot(name))).compile();
    const prepared = { parameters: query.parameters, run: context.engine.prepare(query) };
    byEngine.set(context.engine, prepared);
    return prepared;
  }

  return (context, values) => {
    const { parameters, run } = byEngine.get(context.engine) ?? prepare(context);
    return run(parameters.map((value) => (value instanceof Slot ? values[value.name] : value)));
  };
}
