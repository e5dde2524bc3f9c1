// `npm test`: every check, in order of cost. It runs them all, then says what failed or was skipped.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { findBrowser, HOW_TO_GET_A_BROWSER } from '../e2e/support/findBrowser.js';
import { isPostgresInstalled, startPostgres } from '../server/test/support/postgres.js';
import { succeeds } from './run.js';

const failed = [];
const skipped = [];

function check(name, commandLine, options) {
  console.log(`\n▶ ${name}`);
  if (!succeeds(commandLine, options)) failed.push(name);
}

const testsIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(folder, file));

const nodeTests = (files, concurrency = availableParallelism()) =>
  `node --test --test-reporter=spec --test-concurrency=${concurrency} ${files.join(' ')}`;

const apiTests = nodeTests(testsIn('server/test'));
const queueTests = testsIn('e2e/faults');
const browserTests = testsIn('e2e').filter((file) => !queueTests.includes(file));

check('ESLint', 'npx eslint --max-warnings 0 .');
check('Prettier', 'npx prettier --check .');
check('Web build', 'npm run -s build');
check('Core', nodeTests(testsIn('core/test')));
check('Tablet', 'npx jest -c tablet/jest.config.cjs');
check('API on SQLite', apiTests, { env: { TEST_DATABASE_URL: '' } });

if (isPostgresInstalled()) {
  const postgres = await startPostgres();
  check('API on PostgreSQL', apiTests, { env: { TEST_DATABASE_URL: postgres.url } });
  await postgres.stop();
} else skipped.push('API on PostgreSQL: it ran on SQLite alone. Install the PostgreSQL server.');

check('Upload queue', nodeTests(queueTests));
check('Faults', 'npm run -s test:faults');
check('Native bundles and projects', 'npm run -s check:native');

// Each browser test keeps a browser and a server busy.
if (findBrowser()) check('Browser', nodeTests(browserTests, Math.ceil(availableParallelism() / 2)));
else skipped.push(`Browser tests: there is no browser. ${HOW_TO_GET_A_BROWSER}`);

const isSkipAllowed = process.env.CI !== 'true';
console.log();
skipped.forEach((reason) =>
  console.log(`${isSkipAllowed ? 'Skipped' : 'Not allowed to skip in CI'}: ${reason}`),
);
failed.forEach((name) => console.log(`Failed: ${name}`));
if (failed.length > 0 || (skipped.length > 0 && !isSkipAllowed)) process.exitCode = 1;
else console.log('Every check that ran passed.');
