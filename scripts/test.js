// `npm test`: every check, one on each core. It runs them all, then says what failed or was skipped.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { findBrowser, HOW_TO_GET_A_BROWSER } from '../e2e/support/findBrowser.js';
import { isPostgresInstalled, startPostgres } from '../server/test/support/postgres.js';
import { runAside, runOrExit } from './run.js';

const check = (suite, commandLine, env) => ({ suite, name: suite, commandLine, env });

const testsIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file));

const nodeTests = (suite, files, env) =>
  files.map((file) => ({
    ...check(suite, `node --test-reporter=spec ${file}`, { TEST_DATABASE_URL: '', ...env }),
    name: `${suite}: ${file}`,
  }));

runOrExit('npm run -s build');

const postgres = isPostgresInstalled() && (await startPostgres());
const hasBrowser = Boolean(findBrowser());
const skipped = [
  !postgres && 'API on PostgreSQL: it ran on SQLite alone. Install the PostgreSQL server.',
  !hasBrowser && `Browser tests: there is no browser. ${HOW_TO_GET_A_BROWSER}`,
].filter(Boolean);

const apiTests = testsIn('server/test');
const serviceTests = testsIn('e2e/faults');
const browserTests = testsIn('e2e').filter((file) => !serviceTests.includes(file));

// The slowest come first, so that no core is left with a long one at the end.
const waiting = [
  check('ESLint', 'npx eslint --max-warnings 0 .'),
  ...nodeTests('Native', testsIn('scripts/native')),
  check('Faults', 'npm run -s test:faults'),
  ...nodeTests('Browser', hasBrowser ? browserTests : []),
  check('Tablet', 'npx jest --runInBand -c tablet/jest.config.cjs'),
  check('Prettier', 'npx prettier --check .'),
  ...nodeTests('Tablet services', serviceTests),
  ...nodeTests('API on PostgreSQL', postgres ? apiTests : [], { TEST_DATABASE_URL: postgres.url }),
  ...nodeTests('API on SQLite', apiTests),
  ...nodeTests('Translations', ['scripts/translations.test.js']),
  ...nodeTests('Core', testsIn('core/test')),
];

const results = [];
async function work() {
  for (let next = waiting.shift(); next; next = waiting.shift()) {
    const result = { ...next, ...(await runAside(next.commandLine, next)) };
    console.log(`\n▶ ${result.name}\n${result.output}`);
    results.push(result);
  }
}
await Promise.all(Array.from({ length: availableParallelism() }, work));
if (postgres) await postgres.stop();

const passedBySuite = new Map();
for (const { suite, output } of results) {
  const [, count] = output.match(/^(?:ℹ pass |Tests:.* (?=\d+ passed))(\d+)/m) ?? [];
  if (count) passedBySuite.set(suite, (passedBySuite.get(suite) ?? 0) + Number(count));
}
passedBySuite.forEach((count, suite) => console.log(`${suite}: ${count} tests passed`));

const failed = results.filter(({ hasPassed }) => !hasPassed);
const isSkipAllowed = process.env.CI !== 'true';
skipped.forEach((reason) =>
  console.log(`${isSkipAllowed ? 'Skipped' : 'Not allowed to skip in CI'}: ${reason}`),
);
failed.forEach(({ name }) => console.log(`Failed: ${name}`));
if (failed.length > 0 || (skipped.length > 0 && !isSkipAllowed)) process.exitCode = 1;
else console.log('Every check that ran passed.');
