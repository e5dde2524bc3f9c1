import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');
export const PLATFORMS = ['android', 'ios'];

const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

const TOOLS = {
  expo: 'expo/bin/cli',
  autolinking: 'expo/bin/autolinking',
  codegen: 'react-native/scripts/generate-codegen-artifacts.js',
};

/** Runs one of the tools of a native build, and resolves with what it printed. */
export async function run(tool, args, cwd) {
  const script = join(ROOT, 'node_modules', TOOLS[tool]);
  const { stdout } = await promisify(execFile)(process.execPath, [script, ...args], { cwd, env });
  return stdout;
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'gym-station-native-'));
  after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}
