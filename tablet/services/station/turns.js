/** Gives `inTurn(job)`, which starts each job once the one before it has settled. */
export function createTurns() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}

/** `job`, which runs once more for all the calls that come while it is running. */
export function joined(job) {
  const inTurn = createTurns();
  let waiting = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return job();
    }));
}
