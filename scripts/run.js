import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const optionsFor = ({ cwd, env } = {}) => ({
  cwd,
  env: { ...process.env, ...EXPO_SETTINGS, ...env },
  shell: true,
});

/** Runs a command line in view of the user. */
export function runOrExit(commandLine, options) {
  const { status } = spawnSync(commandLine, { ...optionsFor(options), stdio: 'inherit' });
  if (status !== 0) process.exit(1);
}

/** Runs a command line and keeps its output, so that several at once do not talk over each other. */
export async function runAside(commandLine, options) {
  const child = spawn(commandLine, { ...optionsFor(options), stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const [status] = await once(child, 'close');
  return { hasPassed: status === 0, output };
}
