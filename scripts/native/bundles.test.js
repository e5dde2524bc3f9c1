// Exports the release bundles, which catches any import that only a browser accepts.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { PLATFORMS, ROOT, run, scratchFolder } from './expo.js';

const output = scratchFolder();
const readJson = (file) => JSON.parse(readFileSync(join(output, file), 'utf8'));

await run(
  'cli',
  [
    ...['export', '--source-maps', '--output-dir', output],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // These two steps take most of the time, and change nothing about what a bundle holds.
    ...['--no-bytecode', '--no-minify'],
  ],
  join(ROOT, 'tablet'),
);

for (const platform of PLATFORMS) {
  test(`the ${platform} release bundle has the Bluetooth link and no simulator`, () => {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);
    const matching = (pattern) => sources.filter((source) => pattern.test(source));

    assert.equal(matching(/tablet\/services\/sensor\/bleLink\.js$/).length, 1);
    assert.deepEqual(matching(/tablet\/simulator\/|core\/src\/simulation\/|tablet\/.*\.web\./), []);
  });
}
