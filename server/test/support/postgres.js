import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export function programPath(name) {
  const binFolder = spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim();
  return binFolder ? path.join(binFolder, name) : null;
}

export const isPostgresInstalled = () => existsSync(programPath('initdb') ?? '');

/** PostgreSQL refuses to run as root, so root runs it as the package's own user. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a throwaway cluster on loopback, with PostgreSQL's default, durable settings. */
export async function startPostgres() {
  const owner = clusterOwner();
  const folder = await mkdtemp(path.join(tmpdir(), 'gym-station-postgres-'));
  if (owner.uid) await chown(folder, owner.uid, owner.gid);

  const run = (name, ...args) =>
    promisify(execFile)(programPath(name), ['-D', 'data', ...args], { cwd: folder, ...owner });
  const port = await freePort();
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', settings);
  const halt = () => run('pg_ctl', 'stop', '-m', 'immediate');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,

    /** As after a crash. `whileDown` runs in between. */
    async restart(whileDown) {
      await halt();
      try {
        await whileDown?.();
      } finally {
        await start();
      }
    },

    async stop() {
      await halt();
      await rm(folder, { recursive: true });
    },
  };
}
