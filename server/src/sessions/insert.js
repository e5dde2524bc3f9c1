import { groupCommit } from '../database/groupCommit.js';
import { preparedForRows } from '../database/prepared.js';
import { inTransaction } from '../database/transaction.js';
import { addToTotals } from '../totals/totals.js';

// For fewer rows, handing them to another thread costs more than it saves.
const ROWS_WORTH_A_THREAD = 4;

const insertUnlessKnown = preparedForRows(({ db }, rows) =>
  db
    .insertInto('sessions')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'workoutTokenHash', 'position']),
);

const keyOf = ({ id, workoutTokenHash }) => `${workoutTokenHash} ${id}`;

/** `sessions` are the rows' uploads, where they are at hand and so need no parsing. */
export const insertAll = (outer, rows, sessions = []) =>
  inTransaction(outer, async (context) => {
    const inserted = await insertUnlessKnown(context, rows);
    const positions = new Map(inserted.map((row) => [keyOf(row), row.position]));
    const stored = [];
    const wentIn = rows.map((row, n) => {
      const position = positions.get(keyOf(row));
      if (position && row.recorded) {
        stored.push({ position, session: sessions[n] ?? JSON.parse(row.recorded), ...row });
      }
      return positions.delete(keyOf(row)); // Of several rows with one key, the first went in.
    });
    await addToTotals(context, stored);
    return wentIn;
  });

/**
 * Gives `insert({ row, session })`, which resolves once the row and its share of the totals are on
 * disk: to true, or to false if a unique index turned it away.
 */
export const createSessionInserter = (context) =>
  groupCommit(context.engine, (uploads) => {
    const rows = uploads.map(({ row }) => row);
    return rows.length >= ROWS_WORTH_A_THREAD && !context.db.isTransaction
      ? context.writer.run({ moduleUrl: import.meta.url, name: insertAll.name, input: rows })
      : insertAll(
          context,
          rows,
          uploads.map(({ session }) => session),
        );
  });
