import { Command } from 'commander';
import { databaseLocation, dataOption, portOption } from './options.js';

export const serveCommand = new Command('serve')
  .description('run the API, on PostgreSQL if DATABASE_URL is set and on SQLite otherwise')
  .addOption(portOption)
  .option('--host <address>', 'address to listen on', '127.0.0.1')
  .addOption(dataOption)
  .option('--trust-proxy <addresses>', 'proxies whose X-Forwarded-For is believed, comma-separated')
  .action(async ({ port, host, trustProxy, ...options }) => {
    const { buildApp } = await import('../app.js');
    const { openDatabase } = await import('../database/open.js');
    const { listenUntilSignalled } = await import('../listen.js');

    const database = await openDatabase(databaseLocation(options));
    const app = buildApp({ database, trustProxy, log: { level: 'info' } });
    const url = await listenUntilSignalled(app, database, { port, host });
    console.log(`Gym Station is serving ${url} from ${database.description}`);
  });
