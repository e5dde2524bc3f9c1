import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const COMMAND = fileURLToPath(new URL('../../bin/gym-station.js', import.meta.url));

const invocation = ({ folder, url = '' }, args, env) => [
  process.execPath,
  [COMMAND, ...args, '--data', folder],
  { env: { ...process.env, GYM_STATION_PASSWORD: '', DATABASE_URL: url, ...env } },
];

/** Runs `gym-station` to its end on a database: `{ status, stdout, stderr }`. */
export function runCommand(location, args, env) {
  const [program, allArgs, options] = invocation(location, args, env);
  return spawnSync(program, allArgs, { ...options, encoding: 'utf8' });
}

/** Starts `gym-station serve`, or `demo`, in a process of its own and on a free port. */
export const startServer = (location, args = ['serve'], env = {}) =>
  startListener(...invocation(location, [...args, '--port', '0'], env));

/** Starts a program and waits for it to print the address that it listens on. */
export async function startListener(program, args, options) {
  const child = spawn(program, args, options);
  const exited = once(child, 'close');
  let output = '';

  const origin = await new Promise((resolve, reject) => {
    function collect(chunk) {
      output += chunk;
      const address = /https?:\/\/127\.0\.0\.1:\d+/.exec(output);
      if (address) resolve(address[0]);
    }
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exited.then(() => reject(new Error(`It stopped before it listened: ${output}`)));
  });

  return {
    origin,
    pid: child.pid,
    output: () => output,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
