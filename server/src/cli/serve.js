import { createPrivateKey, X509Certificate } from 'node:crypto';
import { lookup } from 'node:dns/promises';
import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import ipaddr from 'ipaddr.js';
import { databaseLocation, dataOption, portOption } from './options.js';

function readCertificate({ tlsCert, tlsKey }) {
  if (tlsCert === undefined && tlsKey === undefined) return undefined;
  if (!tlsCert || !tlsKey) throw new Error('HTTPS needs both --tls-cert and --tls-key.');
  try {
    const [cert, key] = [readFileSync(tlsCert), readFileSync(tlsKey)];
    if (new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))) return { cert, key };
    throw new Error('they do not match');
  } catch (cause) {
    const files = `--tls-cert ${tlsCert} and --tls-key ${tlsKey}`;
    throw new Error(`${files} must be a PEM certificate and its key: ${cause.message}`, { cause });
  }
}

/** Only this computer can reach a server on loopback, so whatever forwards to it is its own proxy. */
export async function defaultProxyFor(host) {
  const { address } = await lookup(host);
  return ipaddr.process(address).range() === 'loopback' && 'loopback';
}

export const serveCommand = new Command('serve')
  .description('run the API, on PostgreSQL if DATABASE_URL is set and on SQLite otherwise')
  .addOption(portOption)
  .option('--host <address>', 'address to listen on', '127.0.0.1')
  .addOption(dataOption)
  .option('--tls-cert <file>', 'serve HTTPS and WSS with this PEM certificate chain')
  .option('--tls-key <file>', 'the certificate’s private key')
  .option(
    '--trust-proxy <addresses>',
    'proxies whose X-Forwarded-For is believed, comma-separated (default: loopback, if --host is)',
  )
  .option('--no-trust-proxy', 'believe no X-Forwarded-For')
  .action(async (options) => {
    const https = readCertificate(options);
    const trustProxy = options.trustProxy ?? (await defaultProxyFor(options.host));
    const { buildApp } = await import('../app.js');
    const { openDatabase } = await import('../database/open.js');
    const { listenUntilSignalled } = await import('../listen.js');

    const database = await openDatabase(databaseLocation(options));
    const app = buildApp({ database, https, trustProxy, log: { level: 'info' } });
    const url = await listenUntilSignalled(app, database, options);
    console.log(`Gym Station is serving ${url} from ${database.description}`);
  });
