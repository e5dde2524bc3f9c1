import { setImmediate as nextTurn } from 'node:timers/promises';

const MAX_GROUP = 64;

/**
 * Gives `write(item)`, which resolves to the item's result among those of `commitAll(items)`. Items
 * that arrive together, or while others are being written, share one wait for the disk.
 */
export function groupCommit(engine, commitAll) {
  const waiting = [];
  let isWriting = false;

  async function writeGroup(group) {
    try {
      const results = await commitAll(group.map(({ item }) => item));
      group.forEach(({ resolve }, n) => resolve(results[n]));
    } catch (error) {
      // Another wait for a database that does not answer would outlast the tablets' patience.
      const alsoFailed = engine.isSilent(error) ? waiting.splice(0) : [];
      for (const { reject } of [...group, ...alsoFailed]) reject(error);
    }
  }

  async function writeUntilIdle() {
    isWriting = true;
    await nextTurn();
    let group = [];
    while (waiting.length > 0) {
      // Half the senders at a time, so that the other half's next requests are read meanwhile.
      const half = Math.ceil((group.length + waiting.length) / 2);
      group = waiting.splice(0, Math.min(half, MAX_GROUP));
      await writeGroup(group);
    }
    isWriting = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!isWriting) writeUntilIdle();
    });
}
