import { completeTotals } from './totals/rebuild.js';

const SHUTDOWN_GRACE_MS = 2_000;

/** Listens until SIGINT or SIGTERM, then finishes the requests under way and closes. */
export async function listenUntilSignalled(app, database, { port, host }) {
  let closing;
  function close() {
    // A browser opens spare connections, and Node would wait a minute for their first request.
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    closing ??= app.close().then(database.close);
    return closing;
  }

  try {
    await completeTotals(database, () => console.log('Adding up the stored workouts, once.'));
    await app.listen({ port, host });
  } catch (error) {
    await close();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Choose another with --port.`, { cause: error });
  }
  process.once('SIGINT', close).once('SIGTERM', close);
  return app.listeningOrigin;
}
