// `npm run test:install`: installs the committed project outside the checkout, as a stranger would.
// It compiles SQLite's driver several times, so it is apart from `npm test`.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { scriptSet } from '@gym-station/core/simulation';
import { openTablet } from '../support/browser.js';
import { startCommand, startDemo } from '../support/station.js';
import { beginAnonymously, lift, see, startWorkout } from '../support/workout.js';

const run = (command, args, cwd) => execFileSync(command, args, { cwd, encoding: 'utf8' });

function pack(folder) {
  const tarball = run('npm', ['pack', '--silent', '--pack-destination', folder]);
  return join(folder, tarball.trim().split('\n').at(-1));
}

function writeRecording(file) {
  const { durationMs, cmAt } = scriptSet({ reps: 4, rangeCm: 30 });
  const rows = Array.from({ length: durationMs / 20 }, (_, i) => `${i * 20},${cmAt(i * 20)},20`);
  writeFileSync(file, ['t_ms,cm,kg', ...rows].join('\n'));
}

const SOURCES = { tarball: pack, 'git URL': () => `git+${pathToFileURL('.')}` };

for (const [route, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from a ${route}, the commands work without the Expo toolchain`, async (t) => {
    const folder = mkdtempSync(join(tmpdir(), 'gym-station-install-'));
    t.after(() => rmSync(folder, { recursive: true, force: true }));
    writeFileSync(join(folder, 'package.json'), '{}');
    const install = ['install', '--loglevel=warn', sourceIn(folder)];
    const { status, stderr } = spawnSync('npm', install, { cwd: folder, encoding: 'utf8' });
    assert.equal(status, 0, stderr);
    // Fastify's light-my-request wants Node 22 from 6.8 on. That is why package.json pins it, and
    // as a dependency, since overrides do not travel with a package.
    assert.doesNotMatch(stderr, /EBADENGINE/);
    const command = join(folder, 'node_modules/.bin/gym-station');
    assert.ok(!existsSync(join(folder, 'node_modules/expo')));

    await t.test('replay', () => {
      writeRecording(join(folder, 'set.csv'));
      assert.equal(
        JSON.parse(run(command, ['replay', 'set.csv', '--json'], folder)).reps.length,
        4,
      );
    });

    await t.test('serve', async (each) => {
      const server = await startCommand(['serve'], command);
      each.after(server.stop);
      assert.equal((await fetch(`${server.origin}/health`)).status, 200);
      assert.equal((await fetch(`${server.origin}/tablet/`)).status, 404);
    });

    await t.test('demo', async (each) => {
      const server = await startDemo({ command });
      const { page } = await openTablet(each, { server });
      each.after(server.stop);
      await beginAnonymously(page);
      await startWorkout(page, { targetSets: 1, targetReps: 2 });
      await lift(page, { reps: 2 });
      await see(page, 'Saved anonymously');
    });
  });
}
