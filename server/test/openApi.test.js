import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { VERSION } from '../src/version.js';
import { startApi } from './support/api.js';

const REDOCLY = createRequire(import.meta.url).resolve('@redocly/cli/bin/cli.js');
const OFFLINE = { REDOCLY_TELEMETRY: 'off', REDOCLY_SUPPRESS_UPDATE_NOTICE: 'true' };
// The project has no licence to name, and a WebSocket's success is a 101.
const EXPECTED_WARNINGS = [
  'info-license #/info',
  'operation-2xx-response #/paths/~1ws/get/responses',
];

const api = await startApi();
const document = await api.anyone.get('/openapi.json');

test('Redocly’s linter finds no error in the document', async () => {
  const file = path.join(api.location.folder, 'openapi.json');
  await writeFile(file, JSON.stringify(document));
  const { stdout } = spawnSync(process.execPath, [REDOCLY, 'lint', file, '--format=json'], {
    env: { ...process.env, ...OFFLINE },
  });

  const { totals, problems } = JSON.parse(stdout);
  const unexpected = problems
    .map(({ ruleId, location, message }) => [`${ruleId} ${location[0].pointer}`, message])
    .filter(([where]) => !EXPECTED_WARNINGS.includes(where));
  assert.deepEqual([totals.errors, unexpected], [0, []]);
});

test('every operation has an id, and every JSON body a named schema with an example', () => {
  const lacking = [];
  for (const [route, operations] of Object.entries(document.paths)) {
    for (const [method, { operationId, requestBody, responses }] of Object.entries(operations)) {
      const schemas = [requestBody, ...Object.values(responses)].flatMap(
        (body) => body?.content?.['application/json']?.schema ?? [],
      );
      const hasExample = ({ $ref }) =>
        document.components.schemas[$ref?.split('/').at(-1)]?.examples[0];
      if (!operationId || !schemas.every(hasExample)) lacking.push(`${method} ${route}`);
    }
  }
  assert.deepEqual(lacking, []);
});

test('every answer names the server’s version, where a browser may read it', async () => {
  for (const address of ['/health', '/me', '/nowhere', '/sessions/%', '/confirm']) {
    const { headers } = await api.anyone.send('GET', address);
    assert.equal(headers.get('gym-station-version'), VERSION, address);
  }
  const { headers } = await api.anyone.send('GET', '/me');
  assert.match(headers.get('access-control-expose-headers'), /gym-station-version/);
});

test('another app’s web build may call with its tokens', async () => {
  const { headers } = await api.anyone.send('OPTIONS', '/me', undefined, {
    origin: 'https://app.example',
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization',
  });
  assert.match(headers.get('access-control-allow-methods'), /PATCH, DELETE/);
  assert.equal(headers.get('access-control-allow-headers'), 'authorization');

  const refusal = await api.anyone.send('GET', '/me', undefined, { origin: 'https://app.example' });
  assert.equal(refusal.headers.get('access-control-allow-origin'), '*');
});
