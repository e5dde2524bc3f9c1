const MAX_ROWS = 32;

/**
 * Gives `insert(row)`, which resolves once the row has committed: to true, or to false if a unique
 * index turned it away. Rows that arrive in the same turn of the event loop share one statement,
 * and so one wait for the disk. The `key` columns tell which rows of a batch went in.
 */
export function batchedInsert({ db, engine }, { table, columns, key }) {
  const statementsBySize = new Map();
  const keyOf = (row) => JSON.stringify(key.map((column) => row[column]));
  const waiting = [];

  function statementFor(size) {
    if (!statementsBySize.has(size)) {
      const placeholders = Object.fromEntries(columns.map((column) => [column, column]));
      const query = db
        .insertInto(table)
        .values(Array(size).fill(placeholders))
        .onConflict((conflict) => conflict.doNothing())
        .returning(key);
      statementsBySize.set(size, engine.prepare(query.compile()));
    }
    return statementsBySize.get(size);
  }

  async function write(batch) {
    try {
      const values = batch.flatMap(({ row }) => columns.map((column) => row[column] ?? null));
      const inserted = new Set((await statementFor(batch.length)(values)).map(keyOf));
      // Of several rows with one key, the first went in.
      for (const { row, resolve } of batch) resolve(inserted.delete(keyOf(row)));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }

  function flush() {
    while (waiting.length > 0) write(waiting.splice(0, MAX_ROWS));
  }

  return (row) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ row, resolve, reject }) === 1) setImmediate(flush);
    });
}
