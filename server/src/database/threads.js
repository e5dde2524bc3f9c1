import { availableParallelism } from 'node:os';
import { createRoundRobin } from './roundRobin.js';

// Half the cores at most, so that logins, uploads and a database on this computer keep theirs.
const READERS = Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2)));
const TIME_LIMIT_MS = 8_000;

export class TimeLimitError extends Error {}

/**
 * Threads that start when first needed, each with a connection of its own for `purpose`.
 * `run({ moduleUrl, name, input })` calls that export with the thread's database and the input.
 */
export function createThreads({ url, folder }, purpose, count) {
  let pool;

  async function startPool() {
    const { Piscina } = await import('piscina');
    return new Piscina({
      filename: new URL('thread.js', import.meta.url).href,
      workerData: { url, folder, purpose },
      minThreads: 0,
      maxThreads: count,
      idleTimeout: Infinity,
      // Otherwise an idle thread sleeps, and does not notice that its connection was closed.
      atomics: 'disabled',
      recordTiming: false,
    });
  }

  return {
    async run(task) {
      pool ??= startPool();
      const { result, failure } = await (await pool).run(task);
      if (failure) throw Object.assign(new Error(), failure);
      return result;
    },
    close: async () => (await pool)?.close(),
  };
}

/** Threads for long reads, where `run(caller, task)` waits for that caller's turn. */
export function createReaders(location, engine, timeLimitMs = TIME_LIMIT_MS) {
  const threads = createThreads(location, 'longReads', READERS);
  const inTurn = createRoundRobin(READERS);
  let lastOutage;

  // SQLite's driver cannot interrupt a statement, so a turn lasts until its thread is free.
  async function runTimed(task, onTimeUp) {
    const timer = setTimeout(onTimeUp, timeLimitMs);
    try {
      return await threads.run(task);
    } catch (error) {
      if (engine.isSilent(error)) lastOutage = error;
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  const run = (caller, task) =>
    new Promise((resolve, reject) => {
      const outageOnArrival = lastOutage;
      inTurn(caller, async () => {
        // Those who waited behind a database that does not answer need not each find that out.
        if (lastOutage !== outageOnArrival) throw lastOutage;
        return runTimed(task, () => reject(new TimeLimitError()));
      }).then(resolve, reject);
    });
  return { run, close: threads.close };
}
