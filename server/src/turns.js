/** Gives `inTurn(key, work)`, which runs at most `width` jobs of one key at a time, in order. */
export function createTurns(width) {
  const queues = new Map();

  return async function inTurn(key, work) {
    if (!queues.has(key)) queues.set(key, { size: 0, waiting: [] });
    const queue = queues.get(key);
    queue.size += 1;
    if (queue.size > width) await new Promise((resolve) => queue.waiting.push(resolve));
    try {
      return await work();
    } finally {
      queue.size -= 1;
      if (queue.size === 0) queues.delete(key);
      queue.waiting.shift()?.();
    }
  };
}
