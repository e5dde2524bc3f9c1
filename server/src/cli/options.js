import { InvalidArgumentError, Option } from 'commander';

const MAX_PORT = 65_535;

function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new InvalidArgumentError(`A port is a whole number from 0 to ${MAX_PORT}.`);
  }
  return Number(text);
}

export const portOption = new Option('--port <number>', 'port to listen on; 0 picks a free one')
  .argParser(parsePort)
  .default(8080);

export const dataOption = new Option('--data <dir>', 'folder of the SQLite database').default(
  'gym-station-data',
);

/** Where a command finds the real database, as opposed to the demo's. */
export const databaseLocation = ({ data }) => ({ folder: data, url: process.env.DATABASE_URL });
