const EVERY_MS = 60_000;
const EXPIRING_TABLES = ['accountTokens', 'workoutTokens', 'challenges', 'attempts', 'resetCodes'];

export async function clearExpired({ db, now }) {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where('expiresAt', '<=', now()).execute();
  }
}

/** Clears expired rows at start and then every minute. Each read also checks expiry itself. */
export function keepHouse(app, context) {
  let timer;
  const tidy = () =>
    clearExpired(context).catch((error) => app.log.warn({ cause: error.stack }, 'tidying failed'));

  app.addHook('onReady', async () => {
    await tidy();
    timer = setInterval(tidy, EVERY_MS).unref();
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
