import { spawnSync } from 'node:child_process';

const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command line in view of the user, and says whether it succeeded. */
export function succeeds(commandLine, { cwd, env } = {}) {
  const options = { cwd, env: { ...process.env, ...EXPO_SETTINGS, ...env } };
  return spawnSync(commandLine, { ...options, shell: true, stdio: 'inherit' }).status === 0;
}

export function runOrExit(commandLine, options) {
  if (!succeeds(commandLine, options)) process.exit(1);
}
