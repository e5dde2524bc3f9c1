/**
 * Gives `inTurn(caller, job)`. At most `places` jobs run at once, and only one of each caller's.
 * A caller who has been served goes to the back, however many more jobs they have waiting.
 */
export function createRoundRobin(places) {
  const waitingByCaller = new Map();
  const beingServed = new Set();

  function fillPlaces() {
    for (const [caller, jobs] of waitingByCaller) {
      if (beingServed.size === places) return;
      if (!beingServed.has(caller)) serve(caller, jobs);
    }
  }

  async function serve(caller, jobs) {
    beingServed.add(caller);
    await jobs.shift()();
    beingServed.delete(caller);
    waitingByCaller.delete(caller);
    if (jobs.length > 0) waitingByCaller.set(caller, jobs);
    fillPlaces();
  }

  return (caller, job) =>
    new Promise((resolve, reject) => {
      if (!waitingByCaller.has(caller)) waitingByCaller.set(caller, []);
      waitingByCaller.get(caller).push(() => job().then(resolve, reject));
      fillPlaces();
    });
}
