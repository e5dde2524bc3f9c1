/** Resolves after `ms`, or as soon as `signal` aborts. */
export function wait(ms, signal) {
  return untilFinished(signal, (finish) => {
    const timer = setTimeout(finish, ms);
    return () => clearTimeout(timer);
  });
}

/**
 * Runs `begin(finish)` until it calls `finish(result)` or `signal` aborts. It then calls the
 * clean-up that `begin` returned, and resolves with the result.
 */
export async function untilFinished(signal, begin) {
  if (signal.aborted) return undefined;
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const onAbort = () => finish();
  signal.addEventListener('abort', onAbort);
  const cleanUp = begin(finish);
  const result = await finished;
  signal.removeEventListener('abort', onAbort);
  await cleanUp();
  return result;
}
