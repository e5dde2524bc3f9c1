/** Listens until SIGINT or SIGTERM, then finishes the requests under way and closes. */
export async function listenUntilSignalled(app, database, { port, host }) {
  let closing;
  const close = () => (closing ??= app.close().then(database.close));

  try {
    await app.listen({ port, host });
  } catch (error) {
    await close();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Choose another with --port.`, { cause: error });
  }
  process.once('SIGINT', close).once('SIGTERM', close);
  return app.listeningOrigin;
}
