import { createStore } from './store.js';

const TICK_MS = 1_000;

/**
 * Locks a form for `lockMs` after `failures` wrong entries. Fewer are forgotten after that same
 * time, so they don't count against the next person, and waiting gains a guesser nothing. It stores
 * the time left and counts on the monotonic clock, so neither a restart nor a new date shortens it.
 */
export function createLockout({ records, key, failures, lockMs }) {
  const record = records.single(key, [
    ({ triesLeft, remainingMs }) => ({ triesLeft, clearsInMs: remainingMs }),
  ]);
  const { getState, setState, subscribe } = createStore({ remainingMs: 0, triesLeft: failures });
  let timer;

  async function keep(triesLeft, clearsInMs) {
    setState({ triesLeft, remainingMs: triesLeft === 0 ? clearsInMs : 0 });
    // With storage failing the lock still holds in memory, and the next tick writes again.
    await record.write({ triesLeft, clearsInMs }).catch(() => {});
  }

  function countDown(triesLeft, clearsInMs) {
    const clearsAtMs = performance.now() + clearsInMs;
    const tick = () => {
      const leftMs = Math.round(clearsAtMs - performance.now());
      if (leftMs <= 0) return keep(failures, 0);
      timer = setTimeout(tick, leftMs % TICK_MS || TICK_MS);
      return keep(triesLeft, leftMs);
    };
    clearTimeout(timer);
    return tick();
  }

  return {
    getState,
    subscribe,

    async load() {
      const saved = await record.read();
      if (saved?.clearsInMs > 0) await countDown(saved.triesLeft, saved.clearsInMs);
    },

    async recordFailure() {
      const { triesLeft } = getState();
      if (triesLeft > 0) await countDown(triesLeft - 1, lockMs);
    },

    recordSuccess: () => countDown(failures, 0),
  };
}
