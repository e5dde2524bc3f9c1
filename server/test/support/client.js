import assert from 'node:assert/strict';

/**
 * Calls the API over HTTP with fixed headers. `send` gives `{ status, headers, text, body }`, and
 * `get`, `post`, `put`, `patch` and `delete` give the body of an answer that must be a success.
 */
export function clientFor(origin, fixedHeaders = {}) {
  async function send(method, path, body, headers) {
    const response = await fetch(origin + path, {
      method,
      headers: { 'content-type': 'application/json', ...fixedHeaders, ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type').startsWith('application/json');
    const { status } = response;
    return { status, headers: response.headers, text, body: isJson ? JSON.parse(text) : null };
  }

  const succeeding = (method) => async (path, body, headers) => {
    const answer = await send(method, path, body, headers);
    assert.ok(answer.status < 300, `${method} ${path} gave ${answer.status}: ${answer.text}`);
    return answer.body;
  };

  return {
    headers: fixedHeaders,
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}

export const bearer = (token) => ({ authorization: `Bearer ${token}` });

export async function assertRefused(request, status, error, field) {
  const answer = await request;
  assert.deepEqual([answer.status, answer.body?.error], [status, error], answer.text);
  if (field) {
    assert.equal(answer.body.field, field);
    assert.ok(answer.body.message.includes(field), answer.text);
  }
}

export const idsOf = ({ items }) => items.map(({ id }) => id);

/** Follows a list's cursors to its end. `path` already has a query. */
export async function allPages(client, path) {
  const pages = [await client.get(path)];
  while (pages.at(-1).nextCursor) {
    pages.push(await client.get(`${path}&cursor=${pages.at(-1).nextCursor}`));
  }
  return pages;
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

/** How many answers had each status. */
export function countStatuses(answers) {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
