/*
 * The database adds sessions up into a report's finest groups, in one pass. The coarser totals are
 * added up from those groups here.
 */

/** For `select`: the number of sessions in a group, and the sum of each column. */
export const subtotals = (columns) => (eb) => [
  eb.fn.countAll().as('sessions'),
  ...columns.map((column) => eb.fn.sum(column).as(column)),
];

export const total = (groups, name) => groups.reduce((sum, group) => sum + group[name], 0);

/** A Map from each value of `key` to its groups, in the order of first appearance. */
export function groupedBy(groups, key) {
  const byValue = new Map(groups.map((group) => [group[key], []]));
  for (const group of groups) byValue.get(group[key]).push(group);
  return byValue;
}

export const totalsBy = (groups, key, totalsOf) =>
  Array.from(groupedBy(groups, key), ([value, members]) => ({
    [key]: value,
    ...totalsOf(members),
  }));
