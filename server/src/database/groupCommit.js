import { setImmediate as nextTurn } from 'node:timers/promises';
import { inTransaction } from './transaction.js';

const MAX_GROUP = 64;

/**
 * Gives `write(item)`, which resolves once the item has committed. Items that arrive together, or
 * while others are being written, share one transaction and so one wait for the disk.
 * `writeAll(context, items)` gives a result for each.
 */
export function groupCommit(outer, writeAll) {
  const waiting = [];
  let isWriting = false;

  async function writeGroup() {
    const group = waiting.splice(0, MAX_GROUP);
    const items = group.map(({ item }) => item);
    try {
      const results = await inTransaction(outer, (context) => writeAll(context, items));
      group.forEach(({ resolve }, n) => resolve(results[n]));
    } catch (error) {
      // Another wait for a database that does not answer would outlast the tablets' patience.
      if (outer.engine.isSilent(error)) group.push(...waiting.splice(0));
      for (const { reject } of group) reject(error);
    }
  }

  async function writeUntilIdle() {
    isWriting = true;
    while (waiting.length > 0) {
      await nextTurn();
      await writeGroup();
    }
    isWriting = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!isWriting) writeUntilIdle();
    });
}
