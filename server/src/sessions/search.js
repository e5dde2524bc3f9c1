// Finds a page of the sessions that someone may read, at a cost that follows the page and not the table.
import { expressionBuilder } from 'kysely';
import { readingScopes } from '../access.js';
import { unindexed } from '../database/unindexed.js';

const FILTERS = ['userId', 'gymId', 'machineId', 'functionId', 'muscleGroup'];

const eb = expressionBuilder();
const given = (filters, names) => names.filter((name) => filters[name] !== undefined);

export const filtersIn = (query) => Object.fromEntries(FILTERS.map((name) => [name, query[name]]));

/** A condition for the sessions with these values. An index is searched by the `indexed` ones only. */
export const having = (filters, indexed) =>
  eb.and(
    given(filters, FILTERS).map((name) => {
      const column = `sessions.${name}`;
      return eb(indexed.includes(name) ? column : unindexed(column), '=', filters[name]);
    }),
  );

/** A scope of whole gyms as their functions, which have an index that a machine alone does not. */
const asFunctions = ({ db }, { rows }) => ({
  columns: ['gymId', 'machineId', 'functionId'],
  rows: db
    .selectFrom(rows.as('gyms'))
    .innerJoin('machines', 'machines.gymId', 'gyms.gymId')
    .innerJoin('functions', 'functions.machineId', 'machines.id')
    .select(['machines.gymId', 'machineId', 'functions.id as functionId']),
});

/** Each scope, with the columns of its rows that a session must `match`, and the index to search. */
function searchesFor(context, readerId, filters) {
  const { own, staff, coached } = readingScopes(context, readerId);
  const byPerson = (scope) => ({ ...scope, match: scope.columns, indexed: ['userId'] });
  const byFunction = ['machineId', 'functionId'];
  return [
    byPerson(own),
    byPerson(coached),
    given(filters, byFunction).length > 0
      ? { ...asFunctions(context, staff), match: byFunction, indexed: byFunction }
      : { ...staff, match: staff.columns, indexed: ['gymId', 'muscleGroup'] },
  ];
}

/**
 * A query for the positions of the first readable sessions that have the values in `filters` and
 * meet `condition`, where `narrow` orders by `keys` and limits.
 */
export function firstReadable(context, readerId, { filters = {}, condition, keys, narrow }) {
  const { db, engine } = context;
  const firstOf = (query, columns) => narrow(db.selectFrom(query.as('sessions')).select(columns));

  function search({ columns, rows, match, indexed }) {
    // A filter on one of the scope's own columns chooses among its rows, not among sessions.
    const scopes = db
      .selectFrom(rows.as('scope'))
      .select(match)
      .where(eb.and(given(filters, columns).map((name) => eb(name, '=', filters[name]))));
    const values = { ...filters };
    for (const name of columns)
      values[name] = match.includes(name) ? eb.ref(`scope.${name}`) : undefined;

    const found = engine.firstRowsOfEach(db, scopes.as('scope'), 'sessions', (sessions) =>
      narrow(sessions.select(keys).where(having(values, indexed)).where(condition)),
    );
    return db.selectFrom(firstOf(found, keys).as('found')).selectAll();
  }

  const [first, ...others] = searchesFor(context, readerId, filters).map(search);
  return firstOf(first.union(others), 'position');
}
