// Exports the release bundles, compiles them as a build does, and runs them on a pretended tablet.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { Script } from 'node:vm';
import { liveFirstDay } from './firstDay.js';
import { PLATFORMS, ROOT, run, scratchFolder } from './tools.js';

const HERMESC = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
}[`${process.platform} ${process.arch}`];
const BYTECODE_MAGIC = 'c61fbc03c103191f';

const output = scratchFolder();
const readJson = (file) => JSON.parse(readFileSync(join(output, file), 'utf8'));

await run(
  'expo',
  [
    ...['export', '--source-maps', '--output-dir', output],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // This leaves the text that a build hands to the compiler.
    ...['--no-bytecode', '--no-minify'],
  ],
  join(ROOT, 'tablet'),
);

for (const platform of PLATFORMS) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const file = join(output, bundle);

  test(`the ${platform} release bundle has the Bluetooth link and no simulator`, () => {
    const { sources } = readJson(`${bundle}.map`);
    const matching = (pattern) => sources.filter((source) => pattern.test(source));

    assert.equal(matching(/tablet\/services\/sensor\/bleLink\.js$/).length, 1);
    assert.deepEqual(matching(/tablet\/simulator\/|core\/src\/simulation\/|tablet\/.*\.web\./), []);
  });

  const skip = !HERMESC && 'React Native has no hermesc for this kind of computer.';
  test(`Hermes compiles the ${platform} release bundle`, { skip }, async () => {
    const hermesc = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC);
    await promisify(execFile)(hermesc, ['-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file]);
    assert.equal(readFileSync(`${file}.hbc`).toString('hex', 0, 8), BYTECODE_MAGIC);
  });

  test(`the ${platform} release bundle gets through a station’s first day`, (t) => {
    const script = new Script(readFileSync(file, 'utf8'), { filename: file });
    return liveFirstDay(t, { os: platform, bundle: script });
  });
}
