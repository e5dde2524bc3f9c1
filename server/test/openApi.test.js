import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';

const api = await startApi();

test('every operation states its purpose, credentials, answer and errors', async () => {
  const { paths } = await api.anyone.get('/openapi.json');
  assert.ok('/sessions/{id}' in paths && '/ws' in paths);

  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { summary, security, responses }] of Object.entries(operations)) {
      const successes = Object.entries(responses).filter(([status]) => status < 300);
      assert.ok(summary && security && responses[400] && successes.length, `${method} ${path}`);
      for (const [status, { content }] of successes) {
        assert.ok(content || ['101', '204'].includes(status), `${method} ${path} ${status}`);
      }
    }
  }
});

test('another app’s web build may call with its tokens', async () => {
  const { headers } = await api.anyone.send('OPTIONS', '/me', undefined, {
    origin: 'https://app.example',
    'access-control-request-method': 'DELETE',
    'access-control-request-headers': 'authorization',
  });
  assert.match(headers.get('access-control-allow-methods'), /DELETE/);
  assert.equal(headers.get('access-control-allow-headers'), 'authorization');

  const refusal = await api.anyone.send('GET', '/me', undefined, { origin: 'https://app.example' });
  assert.equal(refusal.headers.get('access-control-allow-origin'), '*');
});
