/** Gives `enqueue(job)`, which starts each job once the one before it has settled. */
export function createSerialQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}

/** `job`, which runs once more for all the calls that come while it is running. */
export function coalesced(job) {
  const enqueue = createSerialQueue();
  let waiting = null;
  return () =>
    (waiting ??= enqueue(() => {
      waiting = null;
      return job();
    }));
}
