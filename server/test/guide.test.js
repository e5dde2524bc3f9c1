import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { clientFor } from './support/client.js';
import { startServer } from './support/command.js';
import { emptyDatabase } from './support/database.js';
import { worldAt } from './support/world.js';

const AsyncFunction = (async () => {}).constructor;

async function qrOnDemoTablet(origin) {
  const { anyone, signIn } = worldAt(origin);
  const { admin, machineId } = await anyone.get('/tablet/demo.json');
  const enrolled = await (
    await signIn(admin.email, admin.password)
  ).post('/tablets', { machineId });
  const tablet = clientFor(origin, { 'x-tablet-token': enrolled.token });
  const { id, nonce } = await tablet.post('/challenges', { tabletId: enrolled.id });
  return `${origin}/confirm#challenge=${id}&nonce=${nonce}`;
}

/** Runs a page's examples on a new demo: what they `printed`, and what their comments `promised`. */
async function runExamples(t, page) {
  const guide = await readFile(new URL(page, import.meta.url), 'utf8');
  const program = [...guide.matchAll(/```js\n(.*?)```/gs)].map(([, code]) => code).join('\n');
  const promised = [...program.matchAll(/^console\.log.*; \/\/ (.*)$/gm)].map(([, line]) => line);
  assert.notEqual(promised.length, 0);

  const location = await emptyDatabase();
  const demo = await startServer(location, ['demo']);
  t.after(() => demo.stop().then(location.remove));

  const printed = [];
  const run = new AsyncFunction('server', 'scanned', 'console', program);
  const log = (...values) => printed.push(values.map(String).join(' '));
  await run(demo.origin, await qrOnDemoTablet(demo.origin), { log });
  return { printed, promised };
}

test('the examples in docs/api.md print what their comments say', async (t) => {
  const { printed, promised } = await runExamples(t, '../../docs/api.md');
  assert.deepEqual(printed, promised);
});

test('those of release 1.1.0 still do, but for the name of a member who is pending', async (t) => {
  const { printed, promised } = await runExamples(t, 'fixtures/api-program-1.1.0.md');
  assert.deepEqual(printed, promised.with(promised.indexOf('Eva Rocha trainer'), 'null trainer'));
});
