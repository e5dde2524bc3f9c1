import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const COMMAND = fileURLToPath(new URL('../../server/bin/gym-station.js', import.meta.url));

/** Runs `gym-station serve` or `demo` on a free port, with a database of its own. */
export async function startCommand(args, command = COMMAND) {
  const dataDir = await mkdtemp(join(tmpdir(), 'gym-station-'));
  const server = spawn(process.execPath, [command, ...args, '--port', '0', '--data', dataDir], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, DATABASE_URL: undefined },
  });
  const exited = once(server, 'exit');
  const origin = await new Promise((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      const address = line.match(/http:\/\/127\.0\.0\.1:\d+/);
      if (address) resolve(address[0]);
    });
    exited.then(() => reject(new Error('The server stopped before it gave its address.')));
  });

  async function stop() {
    server.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  }

  return { origin, dataDir, stop };
}

export async function startDemo({ unboxed = false, command } = {}) {
  const server = await startCommand(unboxed ? ['demo', '--unboxed'] : ['demo'], command);

  /** Calls the API as another app would. A refusal throws. */
  async function api(method, path, { token, body } = {}) {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const response = await fetch(server.origin + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (response.ok) return text ? JSON.parse(text) : null;
    const failure = new Error(`${method} ${path} gave ${response.status}: ${text}`);
    throw Object.assign(failure, { status: response.status });
  }

  const demo = await api('GET', '/tablet/demo.json');

  /** A seeded person, signed in to their own app: `{ user, token, api }`. */
  async function signIn(loginId) {
    const { password } = demo.people.find((person) => person.loginId === loginId) ?? demo.admin;
    const { token, user } = await api('POST', '/auth/login', { body: { id: loginId, password } });
    return { user, token, api: (method, path, body) => api(method, path, { token, body }) };
  }

  return { ...server, demo, api, signIn };
}
