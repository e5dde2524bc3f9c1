import { createStore } from './store.js';

const TICK_MS = 1_000;

/**
 * Locks a form for `lockMs` after `failures` wrong entries in a row. It stores the time remaining
 * and counts it down on the monotonic clock, so neither a restart nor a new date lifts the lock.
 */
export function createLockout({ records, key, failures, lockMs }) {
  const unlocked = { remainingMs: 0, triesLeft: failures };
  const { getState, setState, subscribe } = createStore(unlocked);
  let timer;

  async function keep(state) {
    setState(state);
    // With storage failing the lock still holds in memory, and the next tick writes again.
    await records.write(key, state).catch(() => {});
  }

  function countDown(remainingMs) {
    const endsAtMs = performance.now() + remainingMs;
    const tick = () => {
      const leftMs = Math.round(endsAtMs - performance.now());
      if (leftMs <= 0) return keep(unlocked);
      timer = setTimeout(tick, leftMs % TICK_MS || TICK_MS);
      return keep({ remainingMs: leftMs, triesLeft: 0 });
    };
    clearTimeout(timer);
    return tick();
  }

  return {
    getState,
    subscribe,

    async load() {
      const saved = (await records.read(key)) ?? unlocked;
      if (saved.remainingMs > 0) await countDown(saved.remainingMs);
      else setState(saved);
    },

    recordFailure() {
      const triesLeft = getState().triesLeft - 1;
      return triesLeft > 0 ? keep({ remainingMs: 0, triesLeft }) : countDown(lockMs);
    },

    recordSuccess() {
      clearTimeout(timer);
      return keep(unlocked);
    },
  };
}
