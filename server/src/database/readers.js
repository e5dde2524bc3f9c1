import { availableParallelism } from 'node:os';
import { createRoundRobin } from './roundRobin.js';

// Half the cores at most, so that logins, uploads and a database on this computer keep theirs.
const THREADS = Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2)));
const TIME_LIMIT_MS = 8_000;

export class TimeLimitError extends Error {}

async function startPool(location) {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('readerThread.js', import.meta.url).href,
    workerData: location,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: Infinity,
    // Otherwise an idle thread sleeps, and does not notice that its connection was closed.
    atomics: 'disabled',
    recordTiming: false,
  });
}

/** Threads for long reads, each with a connection of its own. They start when first needed. */
export function createReaders({ url, folder }, engine, timeLimitMs = TIME_LIMIT_MS) {
  const inTurn = createRoundRobin(THREADS);
  let pool;
  let lastOutage;

  async function runOnThread(task) {
    pool ??= startPool({ url, folder });
    const { result, failure } = await (await pool).run(task);
    if (!failure) return result;

    const error = Object.assign(new Error(), failure);
    if (engine.isSilent(error)) lastOutage = error;
    throw error;
  }

  return {
    /** In the caller's turn, calls the export `name` of `moduleUrl` with a database and `input`. */
    run: (caller, task) =>
      new Promise((resolve, reject) => {
        const outageOnArrival = lastOutage;
        inTurn(caller, async () => {
          // Those who waited behind a database that does not answer need not each find that out.
          if (lastOutage !== outageOnArrival) throw lastOutage;
          // SQLite's driver cannot interrupt a statement, so the turn lasts until the thread is free.
          const timer = setTimeout(() => reject(new TimeLimitError()), timeLimitMs);
          return runOnThread(task).finally(() => clearTimeout(timer));
        }).then(resolve, reject);
      }),

    close: async () => (await pool)?.close(),
  };
}
