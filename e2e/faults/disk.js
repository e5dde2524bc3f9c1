const forEver = new Promise(() => {});

/** A tablet's three stores, which outlive the app. */
export const createDisk = () => ({
  plain: new Map(),
  files: new Map(),
  secure: new Map(),
  isFull: false,
});

/**
 * The disk as one launch of the app sees it. Once that launch is killed, nothing that it asks of
 * the disk happens or returns, which is all that a dead process amounts to.
 */
export function mount(disk) {
  let writesLeft = Infinity;
  let isKilled = false;
  let announceKill;
  const killed = new Promise((resolve) => (announceKill = resolve));

  function kill() {
    isKilled = true;
    announceKill();
    return forEver;
  }

  async function write(change) {
    await new Promise(setImmediate);
    if (isKilled || writesLeft-- === 0) return kill();
    if (disk.isFull) throw new Error('database or disk is full');
    change();
  }

  const read = async (look) => (isKilled ? forEver : look());

  const backendOf = (store) => ({
    getItem: (key) => read(() => store.get(key) ?? null),
    getAllKeys: () => read(() => [...store.keys()]),
    setItem: (key, text) => write(() => store.set(key, text)),
    removeItem: (key) => write(() => store.delete(key)),
  });

  return {
    storage: backendOf(disk.plain),
    fileStorage: backendOf(disk.files),
    secretStorage: backendOf(disk.secure),
    killed,
    kill,
    isKilled: () => isKilled,
    /** Lets `count` more writes land, and dies at the next. */
    killAfterWrites: (count) => (writesLeft = count),
  };
}
