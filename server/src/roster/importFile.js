import { quote } from '@gym-station/core/tables';
import { countChanges, inBatches, reviewRoster } from './review.js';
import { COLUMN_OF, readRosterFile } from './rosterFile.js';
import { newEntriesIn, storeChanges } from './save.js';

function describe({ line, cells }, { field, problem }) {
  const column = COLUMN_OF[field];
  const words = [column, cells[column] && quote(cells[column]), problem].filter(Boolean);
  return `Line ${line}: ${words.join(' ')}.`;
}

/**
 * Reads and checks a whole file, and throws one error that lists every bad row. Gives the `counts`
 * that importing it would have, the `otherTitles` of columns that it ignores, and `store`.
 */
export async function prepareImport(context, gymId, file, dateOrder) {
  const { rows, entries, problems: unread, otherTitles } = await readRosterFile(file, dateOrder);
  const { changes, problems } = await reviewRoster(context, { gymId }, entries);

  const faults = [...unread, ...problems].sort((a, b) => a.index - b.index);
  if (faults.length > 0) {
    const lines = faults.map((fault) => describe(rows[fault.index], fault));
    throw new Error([`Nothing was imported from ${file}.`, ...lines].join('\n'));
  }

  /**
   * One long transaction would hold up every gym's logins on SQLite. So each batch commits alone
   * and hands on its new entries at once, and an import that is cut short can be run again.
   */
  async function store(onNewEntries) {
    const made = [];
    for (const batch of inBatches(changes)) {
      const stored = await storeChanges(context, { gymId }, batch);
      await onNewEntries(newEntriesIn(stored));
      made.push(...stored);
    }
    return countChanges(made, entries.length);
  }

  return { counts: countChanges(changes, entries.length), otherTitles, store };
}
